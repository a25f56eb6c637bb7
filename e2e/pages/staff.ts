import { expect } from '@playwright/test';
import type { App } from './app';

const dayName = (date) =>
  new Intl.DateTimeFormat('en-GB', { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' }).format(
    new Date(date),
  );

/** The staff list, a person's page, and My account. */
export class Staff {
  constructor(private readonly app: App) {}

  openPerson(member, person, tab = 'timesheet') {
    return this.app.open(member, `/staff/${person.id}?tab=${tab}`);
  }

  /** The rows of the staff list, and of a person's wages. */
  get rows() {
    return this.app.button(/ a day/);
  }

  get balance() {
    return this.app.page.getByTestId('balance').filter({ visible: true });
  }

  /** One of the small cards under the calendar. */
  figure(label) {
    return this.app.top.getByText(label, { exact: true }).first().locator('xpath=following-sibling::*[1]');
  }

  day(date) {
    return this.app.top.getByLabel(new RegExp(`^(Today, )?${dayName(date)}(,|$)`));
  }

  choose(name) {
    return this.app.control('radio', name).click();
  }

  async editWage(wage) {
    await this.app.press('Edit');
    await this.app.fill({ 'Daily wage': wage });
  }

  async saveAndClose(label = 'Save') {
    await this.app.press(label);
    await expect(this.app.sheets).toHaveCount(0);
  }
}
