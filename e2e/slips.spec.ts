import { undo } from '@timesheet/server/testing/api-client';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Cash, movementsOf } from './pages/cash';
import { History } from './pages/history';
import { Staff } from './pages/staff';
import { addCrew, Crew } from './pages/timesheet';
import { downloadFrom, readPdf } from './support/downloads';
import { expect, test } from './support/fixtures';

const december = [1, 2, 3, 4, 5].map((day) => `2025-12-0${day}`);

const payDay = (member, account, people, amount, more = {}) =>
  member.post('/cash-movements/bulk', {
    up_to: '2025-12-31',
    movements: people.map(({ id }) => ({
      ...{ cash_account_id: account.id, kind: 'staff_payment', direction: 'out', date: member.today },
      ...{ ref_id: id, amount, ...more },
    })),
  });

test('a foreman changes paid days: he is told, the owner sees it, and only the next slip lists it', async ({
  app,
  owner,
  page,
}) => {
  const [cash, crew, staff] = [new Cash(app), new Crew(app), new Staff(app)];
  const [[ali], kasa] = [await addCrew(owner, 'Ali'), await owner.addAccount()];
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  await owner.mark(ali, december);
  await payDay(owner, kasa, [ali], '5000', { date: '2026-01-02' });

  await app.open(foreman, '/timesheet?date=2025-12-06');
  await crew.tick('Ali');
  await crew.mark('Ali', 'Double');
  await expect(app.text('Already paid up to 31 Dec 2025.')).toBeVisible();
  await expect(app.top).not.toContainText('₺');
  await app.press('Save');
  await expect.poll(async () => (await owner.get(`/staff/${ali.id}`)).balance).toBe('2000.00');
  const entries = [{ staff_id: ali.id, date: december[1], day_type: 'double' }];
  await foreman.post('/timesheet/bulk', { entries, overwrite: true });

  await app.open(owner, '/pay-day');
  await expect(app.text(`+₺3,000 on paid days, by ${foreman.email}`)).toBeVisible();
  await cash.payAfterReview();
  const { pages } = readPdf(await downloadFrom(page, () => app.press(/^Pay slips/)));
  expect(pages[0]).toMatch(
    /Changed late.*₺1,000.00[^]*Added late.*₺2,000.00[^]*Late changes ₺3,000.00[^]*Remaining ₺0.00/,
  );

  await app.open(await owner.addViewer(ali));
  await expect(staff.figure('Brought forward (Owed)')).toHaveText('₺3,000');
  await app.press('Pay slips');
  await app.press(/^2 Jan 2026/);
  await expect(app.top).toContainText(/5 days.*Earned in this period₺5,000.00.*Remaining₺0.00/);
});

test('a second user is told of the first pay day, and neither Put back pays twice unseen', async ({ app, owner }) => {
  const history = new History(app);
  const people = await addCrew(owner, 'Ali', 'Barış');
  const bank = await owner.addAccount({ name: 'Ziraat', type: 'bank', opening_balance: '50000' });
  const accountant = await owner.addSubuser({ cash: 'edit', staff: 'edit' });
  for (const person of people) await owner.mark(person, december, { day_type: 'double' });
  await undo(owner, await payDay(owner, bank, people, '4000'));
  await payDay(owner, bank, people, '4000');

  await app.open(accountant, '/pay-day');
  await expect(new Cash(app).amountFor('Ali')).toHaveValue('6,000.00');
  await app.pick('Amounts', 'Same, up to what is owed');
  await app.fill({ 'Owed up to': '2025-12-31' });
  await app.fill({ 'Amount each': '4000' });
  await app.press('Pay');
  await expect(app.text(`2 of them were paid ₺8,000 from Ziraat today by ${owner.email}.`)).toBeVisible();
  await expect(app.top).toContainText('Owed up to31 Dec 2025');
  await expect(app.button('Pay ₺8,000.00 as well')).toBeEnabled();

  await owner.delete(`/cash-movements/${(await owner.pay(bank, people[0], '5000')).id}`);
  await owner.pay(bank, people[0], '5000');
  await app.open(accountant, '/history');
  await history.askToPutBack('taken back');
  await expect(app.page.getByText('This pay day cannot be put back')).toBeVisible();
  await history.askToPutBack('Staff payment deleted');
  await expect(app.top).toContainText(/Pay this twice\?.*is already there.*Ali would be paid ₺4,000.00 ahead/s);
  expect(await movementsOf(owner)).toHaveLength(3);
});

test('the rest of a past pay day keeps its date and its answer', async ({ app, owner }) => {
  const [ali] = await addCrew(owner, 'Ali');
  const bank = await owner.addAccount({ name: 'Ziraat', type: 'bank', opening_balance: '9000' });
  await owner.addAccount({ opening_balance: '9000' });
  await owner.mark(ali, december);
  const run = await payDay(owner, bank, [ali], '3000', { date: '2026-01-02', already_counted: true });
  await app.open(owner, `/pay-day/${run.pay_run_id}`);
  await app.press('Pay the rest from another account');
  await expect(new Cash(app).amountFor('Ali')).toHaveValue('2,000.00');
  await new Cash(app).payAfterReview();
  await app.press('Keep 2 Jan 2026');
  await expect(app.text('₺2,000 paid to 1 person.')).toBeVisible();
  await expect(app.top).toContainText('Date2 Jan 2026');
  expect((await owner.get('/home')).total_cash).toBe('18000.00');
});

test('a raise knows who was there and what came later, and its Undo offers Reprice', async ({ app, owner }) => {
  const [ali, leaver] = await addCrew(owner, 'Ali', 'Barış');
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  await owner.addStaff({ name: 'Cem', start_date: '2026-01-04' });
  await owner.patch(`/staff/${ali.id}`, { daily_wage: '1200', wage_from: '2026-01-01' });
  await owner.mark(leaver, '2025-12-16');
  await owner.patch(`/staff/${leaver.id}`, { active: false });

  await app.open(owner, '/raise');
  await app.fill({ 'Applies from': '2025-12-15', 'Raise in percent': '%15' });
  await expect(app.control('checkbox', /^Cem/)).not.toBeChecked();
  await expect(app.text(wholeAmounts(/₺1,200 → ₺1,380/))).toBeVisible();
  await app.fill({ 'New wage of Barış': 'x' });
  await app.press('Save');
  await expect(app.text('Check the new wage of Barış.')).toBeVisible();
  await app.fill({ 'New wage of Barış': '1150' });
  await expect(app.text('Check the')).toHaveCount(0);
  await app.press('Save');
  await app.press('Save without repricing');
  await expect(app.page.getByText('2 wages changed')).toBeVisible();

  await foreman.post('/timesheet/bulk', { entries: [{ staff_id: ali.id, date: '2026-01-05', day_type: 'full' }] });
  expect((await owner.get(`/staff/${ali.id}`)).balance).toBe('1380.00');
  await app.open(owner, '/history');
  await expect(await new History(app).askToUndo('wages added')).toContainText('1 saved day would stay at another wage');
  await app.press('Undo');
  await app.press('Reprice');
  await expect.poll(async () => (await owner.get(`/staff/${ali.id}`)).balance).toBe('1200.00');
});

test('a closed day says who entered it, and its difference is added today; History names what stops an Undo', async ({
  app,
  owner,
}) => {
  const staff = new Staff(app);
  const [ali] = await addCrew(owner, 'Ali');
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const entry = { staff_id: ali.id, date: '2025-12-02', day_type: 'full' };
  await foreman.post('/timesheet/bulk', { entries: [entry] });
  await owner.post('/timesheet/bulk', { entries: [{ ...entry, day_type: 'half' }], overwrite: true });
  await owner.patch('/company', { closed_through: '2025-12-31' });

  await staff.openPerson(owner, ali, 'summary');
  await app.press(/^Half day/);
  await expect(app.top).toContainText(new RegExp(`Entered by ${foreman.email}.*Changed by ${owner.email}`, 's'));
  await app.press('Add the difference today');
  await staff.choose(/^Double/);
  await staff.saveAndClose();
  expect((await owner.get('/staff-adjustments')).items).toMatchObject([
    { kind: 'bonus', amount: '1500.00', date: owner.today },
  ]);
  await app.open(foreman, '/history');
  await app.press(/^Timesheet entry added/);
  await expect(app.text('Cannot be undone: Ali · 2 Dec 2025 has changed since.')).toBeVisible();
});
