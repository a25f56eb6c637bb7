import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { addCrew, Crew, savedEntries } from '../pages/timesheet';
import { expect, test } from '../support/fixtures';

test(
  '10. Offline the crew form opens and fills, and saves once the connection is back',
  { tag: '@desktop' },
  async ({ app, owner, context }) => {
    await addCrew(owner, 'Ali', 'Barış');
    await app.open(owner);
    await app.page.waitForFunction(() => localStorage['user/roster']);
    await context.setOffline(true);

    const crew = new Crew(app);
    await crew.open();
    await app.press('Previous day');
    await crew.tick('Everyone');
    await crew.mark('Barış', 'Half day');
    await expect(app.text("No connection — changes can't be saved")).toBeVisible();
    await expect(app.button('Save')).toBeDisabled();

    await context.setOffline(false);
    await expect(app.text(wholeAmounts('₺1,500'))).toBeVisible();
    await expect(crew.dayType('Barış', 'Half day')).toBeChecked();
    await app.press('Save');
    await expect(app.text('2 written, 0 skipped.')).toBeVisible();
    expect(await savedEntries(owner)).toEqual([
      ['Ali', '1000.00'],
      ['Barış', '500.00'],
    ]);
  },
);
