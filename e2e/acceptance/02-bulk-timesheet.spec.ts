import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { addCrew, Crew, savedEntries } from '../pages/timesheet';
import { expect, test } from '../support/fixtures';

test(
  '2. A full day with overtime and a double day are priced, and listed on Home',
  { tag: '@desktop' },
  async ({ app, owner }) => {
    await addCrew(owner, 'Ali', 'Barış');
    await app.open(owner);
    const crew = new Crew(app);
    await crew.open();
    await crew.addOvertime('Ali', '2', 2);
    await crew.mark('Barış', 'Double day');
    await expect(app.text(wholeAmounts('₺3,500'))).toBeVisible();
    await app.press('Save');

    await expect(app.title).toHaveText('Home');
    await expect(app.button(wholeAmounts(/Ali.*₺1,500/))).toBeVisible();
    await expect(app.button(wholeAmounts(/Barış.*₺2,000/))).toBeVisible();
    expect(await savedEntries(owner)).toEqual([
      ['Ali', '1500.00'],
      ['Barış', '2000.00'],
    ]);
  },
);
