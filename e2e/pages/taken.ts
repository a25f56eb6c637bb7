import { expect } from '@playwright/test';
import { downloadFrom } from '../support/downloads';
import type { App } from './app';

/** Taken projects, their items and their offer letters. */
export class Taken {
  constructor(readonly app: App) {}

  get balance() {
    return this.app.page.getByTestId('balance').filter({ visible: true });
  }

  async saveAndClose(values = {}) {
    await this.app.fill(values);
    await this.app.press('Save');
    await expect(this.app.sheets).toHaveCount(0);
  }

  async addItem(description, quantity, price) {
    await this.app.press('Add work item');
    await this.saveAndClose({ Description: description, Quantity: quantity, Unit: 'm²', 'Unit price': price });
  }

  /** Leaves the list of letters open, or the question on a first letter. */
  async issueLetter(values = {}) {
    await this.app.press('Offer letter');
    await this.app.press('New offer letter');
    await this.app.fill(values);
    await this.app.press('Issue letter');
  }

  exportLetter(number, format: 'PDF' | 'Excel') {
    return downloadFrom(this.app.page, () => this.app.press(`${format}: ${number}`));
  }

  /** Waits for the account on offer, so the company must have only one. */
  async collect(amount) {
    await this.app.press('Collect');
    await expect(this.app.button('Account: Kasa')).toBeVisible();
    await this.app.fill({ Amount: amount });
    await this.app.press('Save');
  }
}
