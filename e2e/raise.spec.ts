import { addDays } from '@timesheet/domain/calendar/dates';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { addCrew, Crew } from './pages/timesheet';
import { expect, test } from './support/fixtures';

const standing = async (owner) =>
  (await owner.get('/staff')).items.map(({ daily_wage, balance }) => `${daily_wage} ${balance}`);

test('a raise takes one percentage, one typed figure and one Reprice, also over a lost reply', async ({
  app,
  owner,
}) => {
  const [ali] = await addCrew(owner, 'Ali', 'Barış', 'Cem');
  await owner.mark(ali, ['2024-03-14', '2024-03-15']);
  await app.open(owner, '/staff');
  await app.press('Raise');
  await app.fill({ 'Applies from': '2024-03-15', 'Raise in percent': '12,5' });
  await app.fill({ 'New wage of Barış': '1300' });
  await app.control('checkbox', /^Cem/).click();
  await app.press('Save');
  await expect(app.top).toContainText(wholeAmounts(/₺1,000.*₺1,125/));
  await owner.fault({ mode: 'lost-reply', method: 'POST' });
  await app.press('Save and reprice');
  await app.press('Retry');
  await expect(app.text('2 wages changed')).toBeVisible();
  expect(await standing(owner)).toEqual(['1125.00 2125.00', '1300.00 0.00', '1000.00 0.00']);
});

test('a raise that someone else gave meanwhile is not given twice', async ({ app, owner }) => {
  const [ali] = await addCrew(owner, 'Ali', 'Barış');
  await app.open(owner, '/raise');
  await expect(app.field('New wage of Ali')).toBeVisible();
  await app.fill({ 'Raise in percent': '10' });
  await owner.patch(`/staff/${ali.id}`, { daily_wage: '1100', wage_from: owner.today });
  await app.press('Save');
  await expect(app.control('checkbox', /^Ali/)).not.toBeChecked();
  await expect(app.text(wholeAmounts(/Already ₺1,100 from this date/))).toBeVisible();
  await app.press('Save');
  await expect.poll(() => standing(owner)).toEqual(['1100.00 0.00', '1100.00 0.00']);
});

test('Save waits while the days to reprice are looked up', async ({ app, owner }) => {
  await addCrew(owner, 'Ali');
  await app.open(owner, '/raise');
  await expect(app.field('New wage of Ali')).toBeVisible();
  await app.fill({ 'Raise in percent': '10' });
  await owner.fault({ mode: 'timeout', method: 'POST' });
  await app.press('Save');
  await expect(app.button('Save')).toBeDisabled();
});

test('Reprice does not apply a total that its preview did not show', async ({ app, owner }) => {
  const [ali] = await addCrew(owner, 'Ali');
  await owner.mark(ali, '2024-03-14');
  await owner.patch(`/staff/${ali.id}`, { daily_wage: '1200', wage_from: '2024-03-01' });
  await app.open(owner, `/staff/${ali.id}`);
  await app.press('Wages');
  await app.press(/^Reprice/);
  await expect(app.top).toContainText('₺1,200.00');
  await owner.patch(`/staff/${ali.id}`, { daily_wage: '9000', wage_from: '2024-03-01' });
  await app.press('Reprice');
  await expect(app.top).toContainText(/₺9,000.00.*changed since the preview/);
  expect(await standing(owner)).toEqual(['9000.00 1000.00']);
});

test('days before an opening balance ask once whether it includes them', async ({ app, owner, page }) => {
  await owner.addStaff({ name: 'Ali', start_date: owner.today, opening_balance: '5000' });
  await app.open(owner, `/timesheet?date=${addDays(owner.today, -3)}`);
  await new Crew(app).tick('Everyone');
  await app.press('Save');
  await app.press('Move the start date');
  await app.control('radio', 'Yes, correct it').click();
  await expect(app.field('Right opening balance of Ali')).toHaveValue('4,000.00');
  await app.fill({ 'Right opening balance of Ali': '4000' });
  await app.press('Close');
  await app.press('Keep editing');
  await app.press('Save');
  await expect.poll(() => standing(owner)).toEqual(['1000.00 5000.00']);
  await page.reload();
  await expect(app.text('Owed to staff')).toBeVisible();
  await expect(app.text('opening balance')).toHaveCount(0);
});
