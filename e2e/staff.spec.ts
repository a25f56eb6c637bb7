import { addDays, addMonths, dayIn, monthOf, weekdayOf } from '@timesheet/domain/calendar/dates';
import { signUp } from '@timesheet/server/testing/api-client';
import { Staff } from './pages/staff';
import { expect, test } from './support/fixtures';

const september = ['2025-09-01', '2025-09-02', '2025-09-03'];

test('a crew is added name by name from the keyboard, and a namesake is pointed out', async ({ app, owner, page }) => {
  const staff = new Staff(app);
  await app.open(owner, '/staff');
  await app.press('Add your first staff member');
  await app.control('checkbox', 'Add another after saving').click();
  await app.fill({ 'Daily wage': '1.250,5', 'Opening balance': '-300', Name: 'Işık' });
  await page.keyboard.press('Enter');
  await expect(app.text('Işık was added at ₺1,250.50 a day.')).toBeVisible();

  await page.keyboard.type('isik');
  await expect(app.text('There is already someone called Işık.')).toBeVisible();
  await page.keyboard.type(' Usta');
  await page.keyboard.press('Enter');
  await expect(app.text('isik Usta was added')).toBeVisible();

  await page.keyboard.type('Half-typed');
  await app.press('Close');
  await app.press('Discard');
  await expect(staff.rows).toHaveText([/^isik Usta.*Settled/, /^Işık₺1,250.50 a day₺300Paid ahead/]);
});

test('the list sorts by alphabet, keeps the inactive apart, and searches everyone', async ({ app, owner }) => {
  const staff = new Staff(app);
  for (const name of ['Demir', 'Çelik', 'Can']) await owner.addStaff({ name });
  await owner.addStaff({ name: 'IŞIK', active: false, opening_balance: '900' });
  await app.open(owner, '/staff');
  await expect(staff.rows).toHaveText([/^Can/, /^Çelik/, /^Demir/]);

  await app.fill({ Search: 'isik' });
  await expect(staff.rows).toHaveText([/^IŞIKInactive.*₺900Owed/]);
  await app.press('Clear');
  await app.press('Filters');
  await staff.choose('Inactive (1)');
  await expect(staff.rows).toHaveText([/^IŞIK/]);
});

test('someone with days can be made inactive but not deleted; someone without can', async ({ app, owner }) => {
  const staff = new Staff(app);
  await owner.mark(await owner.addStaff());
  await owner.addStaff({ name: 'Barış' });
  await app.open(owner, '/staff');
  const remove = async (name) => {
    await app.press(new RegExp(`^${name}`));
    await app.press('Edit');
    await app.press('Delete');
    await expect(app.text(`Delete ${name}?`)).toBeVisible();
    await app.press('Delete');
  };

  await remove('Barış');
  await expect(staff.rows).toHaveText([/^Ahmet/]);
  await remove('Ahmet');
  await expect(app.text('This cannot be deleted: it has timesheet entries.')).toBeVisible();
  await app.control('checkbox', /^Active/).click();
  await app.press('Save');
  await expect(app.text(/^Inactive · /)).toBeVisible();
  await expect(staff.balance).toHaveText('₺1,000');
});

test('a calendar day is added by keyboard, changed and deleted, and the totals follow', async ({
  app,
  owner,
  page,
}) => {
  const staff = new Staff(app);
  const person = await owner.addStaff();
  const lastMonth = addMonths(monthOf(owner.today), -1);
  await owner.mark(person, `${lastMonth}-10`, { overtime_hours: 2, overtime_rate: 2 });
  await staff.openPerson(owner, person);
  await expect(app.button('Next month')).toBeDisabled();
  await app.press('Previous month');
  await expect(staff.day(`${lastMonth}-10`)).toHaveAccessibleName(/Full day · 2 h OT × 2$/);

  const day = staff.day(`${lastMonth}-11`);
  await staff.day(`${lastMonth}-10`).press('Tab');
  await page.keyboard.press('Enter');
  await staff.saveAndClose();
  await expect(staff.figure('Earned')).toHaveText('₺2,500');

  await day.click();
  await staff.choose(/^Half/);
  await staff.saveAndClose();
  await expect(staff.figure('Days')).toHaveText('1.5');

  await day.click();
  await app.press('Delete');
  await expect(app.sheets).toHaveCount(2);
  await app.press('Delete');
  await expect(day).toHaveAccessibleName(/Not entered$/);
  await expect(staff.balance).toHaveText('₺1,500');
});

test('correcting a mistyped wage leads to Reprice, which can be undone', async ({ app, owner }) => {
  const staff = new Staff(app);
  const person = await owner.addStaff({ daily_wage: '10000', start_date: september[0] });
  await owner.mark(person, september);
  await staff.openPerson(owner, person);

  await staff.editWage('1000');
  await staff.choose('Correct a mistake');
  await app.press('Save');
  await expect(app.text('Owed ₺3,000.00')).toBeVisible();
  await expect(staff.balance).toHaveText('₺30,000');
  await staff.saveAndClose('Reprice');
  await expect(staff.balance).toHaveText('₺3,000');
  expect((await owner.get('/wages')).items).toMatchObject([{ amount: '1000.00', from_date: september[0] }]);

  await app.press('Undo');
  await expect(staff.balance).toHaveText('₺30,000');
});

test('wages are listed, added and removed, and the days after closed books are repriced', async ({ app, owner }) => {
  const staff = new Staff(app);
  const person = await owner.addStaff({ start_date: september[0] });
  await owner.patch(`/staff/${person.id}`, { daily_wage: '5000', wage_from: september[1] });
  await owner.mark(person, september);
  await owner.patch('/company', { closed_through: september[0] });
  await staff.openPerson(owner, person);

  await app.press('Wages');
  await app.press('New wage');
  await app.fill({ 'Daily wage': '1300' });
  await app.press('Save');
  await expect(staff.rows).toHaveText([/₺1,300 a dayCurrent/, /₺5,000 a day2 Sept? 2025 – /, /₺1,000 a day/]);

  await app.press(/^₺5,000 /);
  await app.press('Delete');
  await expect(app.text('₺1,000.00 will apply in its place')).toBeVisible();
  await app.press('Delete');
  await app.press('Reprice');
  await expect(staff.rows).toHaveCount(2);
  await expect(staff.balance).toHaveText('₺3,000');
});

test("a form that was open during someone else's wage change says so, and keeps its input", async ({ app, owner }) => {
  const staff = new Staff(app);
  const person = await owner.addStaff();
  await staff.openPerson(owner, person);
  await app.press('Edit');
  await app.fill({ Name: 'Ahmet Usta' });
  await owner.patch(`/wages/${(await owner.get('/wages')).items[0].id}`, { amount: '1100' });

  await app.press('Save');
  await expect(app.text('Someone else changed this to: ₺1,100.00')).toBeVisible();
  await staff.saveAndClose();
  expect(await owner.get(`/staff/${person.id}`)).toMatchObject({ name: 'Ahmet Usta', daily_wage: '1100.00' });
});

test('a deduction is added, turned into a bonus and deleted on the Payments tab', async ({ app, owner }) => {
  const staff = new Staff(app);
  await staff.openPerson(owner, await owner.addStaff({ opening_balance: '1000' }), 'payments');
  await app.press('Add bonus or deduction');
  await staff.choose('Deduction');
  await app.fill({ Amount: '0', Description: 'Drill' });
  await app.press('Save');
  await expect(app.text('Enter an amount above zero.')).toBeVisible();
  await app.fill({ Amount: '250' });
  await staff.saveAndClose();
  await expect(staff.balance).toHaveText('₺750');

  await app.press(/Drill/);
  await staff.choose('Bonus');
  await expect(app.text('Balance afterwards: Owed ₺1,250.00')).toBeVisible();
  await staff.saveAndClose();

  await app.press(/Drill/);
  await app.press('Delete');
  await expect(app.text('The balance of Ahmet will become: Owed ₺1,000.00.')).toBeVisible();
  await app.press('Delete');
  await expect(staff.balance).toHaveText('₺1,000');
});

test('view on staff alone gives two tabs and nothing that changes', async ({ app, owner }) => {
  const staff = new Staff(app);
  const person = await owner.addStaff({ opening_balance: '1000' });
  await staff.openPerson(await owner.addSubuser({ staff: 'view' }), person);
  await expect(app.control('tablist', 'Sections').getByRole('tab')).toHaveText(['Payments', 'Summary']);
  await expect(app.top.getByRole('button')).toHaveText([/.?/, /Wages/, /Opening balance/]);

  await app.press('Wages');
  await expect(app.text('₺1,000 a day')).toBeVisible();
  await expect(app.top.getByRole('button')).toHaveAccessibleName('Close');
});

const hour = 3_600_000;

/** A minute after today began in a time zone, and a minute before it ends. */
function edgesOfToday(zone, today) {
  const thisHour = Math.floor(Date.now() / hour) * hour;
  const hours = Array.from({ length: 51 }, (_, index) => thisHour + (index - 25) * hour);
  const todays = hours.filter((instant) => dayIn(zone, new Date(instant)) === today);
  return [todays[0] + 60_000, todays.at(-1) + hour - 60_000];
}

for (const [device, company] of [
  ['Europe/Istanbul', 'Europe/Istanbul'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['Pacific/Kiritimati', 'Pacific/Kiritimati'],
  ['Pacific/Kiritimati', 'America/Los_Angeles'],
]) {
  test.describe(`near midnight in ${company}, on a device in ${device}`, () => {
    test.use({ timezoneId: device });

    test('the calendar and the start date show the right day', async ({ app, baseURL, page }) => {
      const staff = new Staff(app);
      const owner = await signUp(baseURL, { time_zone: company });
      const { today } = owner;
      const first = `${monthOf(today)}-01`;

      for (const instant of edgesOfToday(company, today)) {
        await page.clock.setFixedTime(instant);
        await app.open(owner, '/staff');
        await app.press('Add staff member');
        await expect(app.field('Start date')).toHaveValue(today);
        await app.fill({ Name: `At ${instant}`, 'Daily wage': '1000', 'Start date': first });
        await staff.saveAndClose();

        await app.press(new RegExp(`^At ${instant}`));
        await staff.day(today).click();
        await staff.saveAndClose();
        await expect(staff.day(today)).toHaveAccessibleName(/^Today, .*Full day$/);
        await expect(staff.day(today)).toHaveText(`${Number(today.slice(8))}1`);
        await expect(staff.day(addDays(today, 1)).and(page.getByRole('button'))).toHaveCount(0);

        const [cell, monday] = [await staff.day(first).boundingBox(), await app.text(/^Mon$/).boundingBox()];
        expect(Math.round((cell.x - monday.x) / monday.width) + 1).toBe(weekdayOf(first));
      }
      expect((await owner.get('/staff')).items).toMatchObject([{ start_date: first }, { start_date: first }]);
      expect((await owner.get('/timesheet')).items).toMatchObject([{ date: today }, { date: today }]);
    });
  });
}
