import { expect } from '@playwright/test';
import type { App } from './app';

/** The cash book, the payment form and pay day. */
export class Cash {
  constructor(readonly app: App) {}

  get balance() {
    return this.app.page.getByTestId('balance').filter({ visible: true });
  }

  /** The other party's balance in the open form. */
  preview(when: 'now' | 'after') {
    return this.app.top.getByTestId(`balance-${when}`);
  }

  /** Waits for the account on offer, so the company must have only one. */
  async startPayment(member, person) {
    await this.app.open(member, `/staff/${person.id}`);
    await this.app.press('Pay');
    await expect(this.app.button('Account: Kasa')).toBeVisible();
  }

  async save(values = {}) {
    await this.app.fill(values);
    await this.app.press('Save');
  }

  async saveAndClose(values = {}) {
    await this.save(values);
    await expect(this.app.sheets).toHaveCount(0);
  }

  /** Comes back to the app a minute later, which reloads what is on screen. */
  async refreshInBackground() {
    await this.app.page.clock.setSystemTime(Date.now() + 60_000);
    await this.app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  }

  line(text) {
    return this.app.top.getByRole('button').filter({ hasText: text });
  }

  async openMovement(text) {
    await this.line(text).click();
    await expect(this.app.field('Amount')).toBeVisible();
  }

  /** Pay day's Pay, and the one on its review. */
  async payAfterReview() {
    await this.app.press('Pay');
    await this.app.press(/^Pay ₺/);
  }

  amountFor(name) {
    return this.app.field(`Amount for ${name}`);
  }

  person(name) {
    return this.app.control('checkbox', new RegExp(`^${name},`));
  }
}

/** The company's movements as `direction amount party`, oldest first. */
export const movementsOf = async (owner) =>
  (await owner.get('/cash-movements?limit=1000')).items
    .map(({ direction, amount, party_name }) => `${direction} ${amount} ${party_name ?? ''}`.trim())
    .reverse();
