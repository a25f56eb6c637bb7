import { addDays } from '@timesheet/domain/calendar/dates';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Cash, movementsOf } from './pages/cash';
import { downloadFrom, readPdf, readWorkbook } from './support/downloads';
import { expect, test } from './support/fixtures';

async function crew(owner) {
  const kasa = await owner.addAccount({ opening_balance: '4000' });
  const [ahmet, baris] = [await owner.addStaff(), await owner.addStaff({ name: 'Barış', daily_wage: '2000' })];
  for (const person of [ahmet, baris]) await owner.mark(person, ['2026-09-30', '2026-10-01']);
  return { kasa, ahmet, baris };
}

test('pay day fills in what is owed up to a day, takes changes, and can be undone', async ({ app, owner }) => {
  const cash = new Cash(app);
  const { baris } = await crew(owner);
  await owner.patch(`/staff/${baris.id}`, { active: false });
  await owner.addStaff({ name: 'Cemal' });
  await app.open(owner, '/cash');
  await app.press('Pay day');
  await expect(cash.amountFor('Barış')).toHaveValue('4,000.00');
  await expect(app.text('Kasa will be ₺2,000.00 below zero.')).toBeVisible();

  await app.fill({ 'Owed up to': '2026-09-30' });
  await expect(cash.amountFor('Barış')).toHaveValue('2,000.00');
  await cash.amountFor('Ahmet').fill('750,5');
  await cash.person('Cemal').click();
  await app.press('Pay');
  await expect(app.text('Check the amount for Cemal.')).toBeVisible();
  await cash.amountFor('Cemal').fill('100');
  await app.button('Pay').dblclick();
  await expect(app.top).toContainText(/Kasa.*People3.*Total₺2,850.50.*Cemal₺100.00 more than is owed/);
  expect(await movementsOf(owner)).toEqual([]);
  await app.button('Pay ₺2,850.50').dblclick();

  await expect(app.text('₺2,850.50 paid to 3 people.')).toBeVisible();
  expect(await movementsOf(owner)).toEqual(['out 750.50 Ahmet', 'out 2000.00 Barış', 'out 100.00 Cemal']);
  await app.press('Undo');
  await expect(app.text('All 3 payments')).toBeVisible();
  await app.press('Undo');
  await expect(cash.balance).toHaveText('₺4,000');
});

test('what another phone paid meanwhile is not paid again, and typed amounts stay', async ({ app, owner }) => {
  const cash = new Cash(app);
  const { kasa, ahmet, baris } = await crew(owner);
  await app.open(owner, '/pay-day');
  await cash.amountFor('Ahmet').fill('1500');
  await owner.pay(kasa, ahmet, '1500');
  await owner.pay(kasa, baris, '1000');
  await cash.refreshInBackground();
  await expect(app.text('Some balances have changed')).toBeVisible();
  await expect(cash.amountFor('Barış')).toHaveValue('4,000.00');

  await cash.payAfterReview();
  await expect(app.text('Check the fresh amount.')).toBeVisible();
  await expect(app.text('Balance changed: Ahmet (not ticked), Barış')).toBeVisible();
  await expect(cash.amountFor('Barış')).toHaveValue('3,000.00');
  await expect(cash.amountFor('Ahmet')).toHaveValue('1,500.00');
  await expect(cash.person('Ahmet')).not.toBeChecked();
  await cash.payAfterReview();
  await expect(app.text('₺3,000 paid to 1 person.')).toBeVisible();
  expect(await movementsOf(owner)).toEqual(['out 1500.00 Ahmet', 'out 1000.00 Barış', 'out 3000.00 Barış']);
});

test('after a lost reply, Retry pays once and still offers Undo', async ({ app, owner }) => {
  await crew(owner);
  await app.open(owner, '/pay-day');
  await expect(app.button(/^From: Kasa/)).toBeVisible();
  await owner.fault({ mode: 'lost-reply', method: 'POST' });
  await new Cash(app).payAfterReview();

  await app.press('Retry');
  await expect(app.button('Undo')).toBeVisible();
  expect(await movementsOf(owner)).toEqual(['out 2000.00 Ahmet', 'out 4000.00 Barış']);
});

test('changed after a lost reply, it says that the first was saved and leaves nobody ticked', async ({
  app,
  owner,
}) => {
  const cash = new Cash(app);
  await crew(owner);
  await app.open(owner, '/pay-day');
  await cash.amountFor('Ahmet').fill('500');
  await owner.fault({ mode: 'lost-reply', method: 'POST' });
  await cash.payAfterReview();
  await expect(app.button('Retry')).toBeVisible();
  await app.press('Close');

  await cash.amountFor('Ahmet').fill('600');
  await cash.payAfterReview();
  await expect(app.text('Your earlier attempt was saved.')).toBeVisible();
  await expect(cash.person('Ahmet')).toHaveAccessibleName(wholeAmounts(/Owed ₺1,500/));
  await expect(app.button('Pay')).toBeDisabled();
  expect(await movementsOf(owner)).toEqual(['out 500.00 Ahmet', 'out 4000.00 Barış']);
});

test('a fixed sum goes by bank and the rest in cash, with a list and slips that can be made again', async ({
  app,
  owner,
  page,
}) => {
  const cash = new Cash(app);
  const { baris } = await crew(owner);
  await owner.patch(`/staff/${baris.id}`, { iban: 'tr33 0006 1005 1978 6457 8413 26' });
  await owner.mark(baris, '2026-10-02', { day_type: 'half', overtime_hours: 0.5 });
  await owner.addAccount({ name: 'Bank', type: 'bank', opening_balance: '9000' });
  await app.open(owner, '/pay-day');
  await app.pick('From', 'Bank');
  await app.fill({ 'Owed up to': '2026-10-01' });
  await expect(app.text('₺1,125 is for after 1 Oct')).toBeVisible();
  await app.pick('Amounts', 'Same, up to what is owed');
  await app.fill({ 'Amount each': '2.525,50' });
  await cash.payAfterReview();
  await expect(app.text('₺1,474.50 is still owed to 1 person up to 1 Oct 2026.')).toBeVisible();

  await app.press('Pay the rest from another account');
  await expect(app.button(/^From: Kasa/)).toBeVisible();
  await app.pick('Amounts', 'Rounded down to 50');
  await cash.payAfterReview();
  await expect(app.text('₺1,450 paid to 1 person.')).toBeVisible();

  await app.open(owner, '/pay-day');
  await app.press('Earlier pay days');
  await app.press(/Bank · 2 payments/);
  const [list] = readWorkbook(await downloadFrom(page, () => app.press(/^List as Excel/)));
  expect(list.rows.slice(1, 3).map((row) => row.slice(0, 3))).toEqual([
    ['Ahmet', null, 2000],
    ['Barış', 'TR330006100519786457841326', 2525.5],
  ]);
  const { pages } = readPdf(await downloadFrom(page, () => app.press(/^Pay slips/)));
  expect(pages.map((text) => [text.includes('Ahmet'), text.includes('Barış')])).toEqual([
    [true, false],
    [false, true],
  ]);
  expect(pages[1]).toMatch(/₺2,525.50\s+Remaining ₺1,474.50/);
});

test("last month's advances, already counted, leave today's cash alone", async ({ app, owner }) => {
  const cash = new Cash(app);
  await owner.addAccount({ opening_balance: '50000' });
  for (const name of ['Ahmet', 'Barış']) await owner.addStaff({ name });
  await app.open(owner, '/pay-day');
  await app.fill({ Date: addDays(owner.today, -17) });
  await app.pick('Amounts', 'Same, as an advance');
  await app.fill({ 'Amount each': '4000' });
  await app.control('checkbox', 'Everyone').click();
  await expect(app.button('Pay')).toBeDisabled();
  await app.control('radio', /^Yes/).click();
  await cash.payAfterReview();
  await expect(app.text('₺8,000 paid to 2 people.')).toBeVisible();
  expect(await owner.get('/home')).toMatchObject({ total_cash: '50000.00', staff_paid_ahead: '8000.00' });
});
