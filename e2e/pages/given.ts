import { expect } from '@playwright/test';
import type { App } from './app';

/** What a user does with contractors and the work given to them. */
export class Given {
  constructor(private readonly app: App) {}

  get balance() {
    return this.app.top.getByTestId('balance');
  }

  /** A contractor, a given project or a job in a list. */
  row(title) {
    return this.app.button(new RegExp(`^${title}`));
  }

  showTab(name) {
    return this.app.control('tab', name).click();
  }

  /** A ticked work item's or a typed job's part of the assign form. */
  job(name) {
    return this.app.control('group', name);
  }

  async tickItem(description, amount) {
    await this.app.control('checkbox', new RegExp(`^${description},`)).click();
    await this.job(description).getByLabel('Agreed amount').fill(amount);
  }

  async typeJob(number, description, amount) {
    const job = this.job(`Job ${number}`);
    await job.getByLabel('Job', { exact: true }).fill(description);
    await job.getByLabel('Agreed amount').fill(amount);
  }

  async saveSheet() {
    await this.app.press('Save');
    await expect(this.app.sheets).toHaveCount(0);
  }

  async confirmDelete() {
    await this.app.press('Delete');
    await expect(this.app.sheets).toHaveCount(2);
    await this.app.press('Delete');
  }

  async pay(amount) {
    await this.app.press('Pay');
    await this.app.fill({ Amount: amount });
    await expect(this.app.button(/^Account: Kasa/)).toBeVisible();
    await this.saveSheet();
  }
}
