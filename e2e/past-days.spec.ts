import { addDays } from '@timesheet/domain/calendar/dates';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { addCrew, PastDays, savedEntries } from './pages/timesheet';
import { expect, test } from './support/fixtures';

test('past days are previewed at their own wages, narrowed, and saved without those before the start', async ({
  app,
  owner,
}) => {
  const person = await owner.addStaff({ start_date: '2024-03-02' });
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1200', wage_from: '2024-03-05' });
  await owner.mark(person, '2024-03-02', { day_type: 'half' });
  await app.open(owner, '/timesheet/past-days');
  const pastDays = new PastDays(app);

  await pastDays.choose('Ahmet', '2023-01-01', '2024-03-05');
  await expect(app.top.getByRole('alert')).toHaveText('The dates may span at most 366 days.');
  await app.fill({ To: addDays(owner.today, 1) });
  await expect(app.top.getByRole('alert')).toHaveText('This date is after today.');
  await expect(app.button('Save')).toBeDisabled();

  await app.fill({ From: '2024-03-01', To: '2024-03-05' });
  await expect(pastDays.date('1 Mar')).toContainText('Before the start date');
  await expect(pastDays.date('5 Mar')).toContainText('₺1,200 a day');
  await app.control('checkbox', 'Sun').click();
  await pastDays.date('4 Mar').click();
  await app.control('checkbox', /^Change/).click();
  await owner.fault({ mode: 'lost-reply', method: 'POST' });
  await app.press('Save');
  await app.press('Leave them out');
  await expect(pastDays.date('5 Mar')).toContainText('Already entered');
  await app.press('Retry');

  await expect(app.text('2 written, 0 skipped.')).toBeVisible();
  expect(await savedEntries(owner, 'date')).toEqual([
    ['2024-03-02', '1000.00'],
    ['2024-03-05', '1200.00'],
  ]);
});

test('closed dates are not promised, unticked ones belong to one person, a new day is on the usual project, and an overwritten one keeps its own', async ({
  app,
  owner,
}) => {
  const [ali] = await addCrew(owner, 'Ali', 'Barış');
  await owner.mark(ali, '2024-03-03', { project_id: (await owner.addProject()).id, day_type: 'half' });
  await owner.mark(ali, '2024-02-28', { project_id: (await owner.addProject({ name: 'Depo' })).id });
  await owner.patch('/company', { closed_through: '2024-03-01' });
  await app.open(owner, '/timesheet/past-days');
  const pastDays = new PastDays(app);
  await pastDays.choose('Barış', '2024-03-01', '2024-03-03');
  await pastDays.date('2 Mar').click();
  await app.pick('Staff member', 'Ali');
  await app.control('checkbox', /^Change/).click();
  await expect(app.text(/2 entries/)).toBeVisible();
  await app.press('Save');
  await expect
    .poll(() => savedEntries(owner, 'date', 'project_name'))
    .toEqual([
      ['2024-02-28', 'Depo'],
      ['2024-03-02', 'Depo'],
      ['2024-03-03', 'Block A'],
    ]);
});

test('Change leaves alone what someone else enters after it was chosen', async ({ app, owner, page }) => {
  const [ali] = await addCrew(owner, 'Ali');
  await owner.mark(ali, ['2024-03-01', '2024-03-02']);
  await page.clock.install();
  await app.open(owner, '/timesheet/past-days');
  const pastDays = new PastDays(app);
  await pastDays.choose('Ali', '2024-03-01', '2024-03-03');
  await app.control('radio', 'Half day').click();
  await app.control('checkbox', /^Change/).click();
  await expect(pastDays.date('2 Mar')).toContainText(wholeAmounts('₺500'));

  await owner.mark(ali, ['2024-03-02', '2024-03-03'], { day_type: 'double', replaces_version: 1 });
  await page.clock.fastForward(30_000);
  await expect(pastDays.date('3 Mar')).toContainText('Already entered: Double day');
  await expect(app.text('1 date already has an entry, which will be replaced.')).toBeVisible();
  await app.press('Save');
  await expect(app.text('1 written, 2 skipped.')).toBeVisible();
  expect((await savedEntries(owner, 'date')).map(([, amount]) => amount)).toEqual(['500.00', '2000.00', '2000.00']);
});
