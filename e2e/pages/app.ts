import { expect, type Page } from '@playwright/test';

/** What a user does on any screen. Only what is in view, in the topmost sheet or screen, can be found. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens a URL as a member who has signed in on this device before. */
  async open(member, path = '/') {
    await this.page.goto(path.replace(/^(http:\/\/[^/]+)?.*/, '$1/api/health'));
    await this.page.evaluate(
      ({ token, me }) => {
        localStorage.clear();
        localStorage.setItem('token', token);
        localStorage.setItem('user/session', JSON.stringify({ me }));
      },
      { token: member.token, me: await member.get('/me') },
    );
    await this.page.goto(path);
    await expect(this.title).toBeVisible();
  }

  /** Waits until the other tabs have loaded too, which rewrites the address and refreshes the screen in view. */
  async openSettled(owner, path) {
    await this.open(owner, path);
    await expect(this.page.locator('[role=main]').nth(4)).toBeAttached();
    await expect(this.page.locator('[role=progressbar]')).toHaveCount(0);
  }

  /** The topmost sheet or question, else the screen. */
  get top() {
    return this.page.locator('[role=main], [aria-modal=true]').filter({ visible: true }).last();
  }

  get title() {
    return this.page.getByRole('heading', { level: 1 });
  }

  get sheets() {
    return this.page.locator('[aria-modal=true]');
  }

  /** A string is a whole accessible name; use a pattern for part of one. */
  control(role, name) {
    return this.top.getByRole(role, { name, exact: true });
  }

  text(text) {
    return this.top.getByText(text).filter({ visible: true });
  }

  field(label) {
    return this.top.getByLabel(label, { exact: true });
  }

  button(name) {
    return this.control('button', name);
  }

  mainTab(name) {
    return this.page.getByRole('navigation').getByRole('tab', { name, exact: true });
  }

  press(name) {
    return this.button(name).click();
  }

  /** Types into the fields with these labels. */
  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Opens the picker with this label, and takes the option that starts with this text. */
  async pick(label, option) {
    await this.press(new RegExp(`^${label}:`));
    await this.press(new RegExp(`^${option}`));
  }
}
