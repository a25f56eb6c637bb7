import { expect } from '@playwright/test';
import type { App } from './app';

export const offlineBanner = "No connection — changes can't be saved";

/** Users and permissions, Settings, and the ways in and out. */
export class Members {
  constructor(readonly app: App) {}

  async shownCode() {
    return (await this.app.top.getByTestId('code').textContent()) ?? '';
  }

  level(module, level) {
    return this.app.control('radiogroup', module).getByRole('radio', { name: level });
  }

  async startInvitation(name) {
    await this.app.press('Invite a user');
    await this.app.fill({ Name: name });
  }

  async signIn(email, password) {
    await this.app.fill({ 'E-mail': email, Password: password });
    await this.app.press('Sign in');
  }

  async join(code, email, password) {
    await this.app.fill({ 'Invitation code': code, 'E-mail': email, Password: password });
    await this.app.press('Join');
  }

  async setPassword(code, email, password) {
    await this.app.fill({ Code: code, 'E-mail': email, 'New password': password });
    await this.app.press('Save and sign in');
  }

  async signOut() {
    await this.app.press(/^Sign out/);
    await this.app.press('Sign out');
    await expect(this.app.title).toHaveText('Sign in');
  }

  /** Presses a button that asks first, and says yes. */
  async pressAndConfirm(name) {
    const open = await this.app.sheets.count();
    await this.app.press(name);
    await this.app.page.getByRole('button', { name: 'Cancel' }).waitFor();
    await this.app.press(name);
    await expect(this.app.sheets).toHaveCount(open - 1);
  }

  /** Everything that the app keeps in this browser. */
  stored() {
    return this.app.page.evaluate(() => ({ ...localStorage, ...sessionStorage }));
  }

  async storedText() {
    return JSON.stringify(await this.stored());
  }
}
