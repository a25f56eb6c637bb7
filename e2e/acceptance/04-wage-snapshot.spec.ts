import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Staff } from '../pages/staff';
import { expect, test } from '../support/fixtures';

test('4. A new wage leaves a saved entry at its amount', { tag: '@desktop' }, async ({ app, owner }) => {
  const staff = new Staff(app);
  const a = await owner.addStaff({ name: 'A' });
  await owner.mark(a, owner.today, { overtime_hours: 2, overtime_rate: 2 });
  await staff.openPerson(owner, a);

  await staff.editWage('1,200');
  await expect(app.text('Saved days keep their amounts.')).toBeVisible();
  await app.press('Save');
  await staff.saveAndClose('Keep as saved');

  await expect(app.text('₺1,200 a day')).toBeVisible();
  await expect(staff.balance).toHaveText('₺1,500');
  await staff.day(owner.today).click();
  await expect(app.text(wholeAmounts('₺1,500'))).toBeVisible();
  expect((await owner.get('/timesheet')).items).toMatchObject([{ wage_snapshot: '1000.00', amount: '1500.00' }]);
});
