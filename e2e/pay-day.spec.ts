import { Cash, movementsOf } from './pages/cash';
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

  await expect(app.text('₺2,850.50 paid to 3 people.')).toBeVisible();
  await expect(cash.balance).toHaveText('₺1,149.50');
  expect(await movementsOf(owner)).toEqual(['out 750.50 Ahmet', 'out 2000.00 Barış', 'out 100.00 Cemal']);
  await app.press('Undo');
  await expect(cash.balance).toHaveText('₺4,000.00');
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

  await app.press('Pay');
  await expect(app.text('Check the fresh amount.')).toBeVisible();
  await expect(cash.amountFor('Barış')).toHaveValue('3,000.00');
  await expect(cash.amountFor('Ahmet')).toHaveValue('1,500.00');
  await expect(cash.person('Ahmet')).not.toBeChecked();
  await app.press('Pay');
  await expect(app.text('₺3,000.00 paid to 1 person.')).toBeVisible();
  expect(await movementsOf(owner)).toEqual(['out 1500.00 Ahmet', 'out 1000.00 Barış', 'out 3000.00 Barış']);
});

test('after a lost reply, Retry pays once and still offers Undo', async ({ app, owner }) => {
  await crew(owner);
  await app.open(owner, '/pay-day');
  await expect(app.button(/^From: Kasa/)).toBeVisible();
  await owner.fault({ mode: 'lost-reply', method: 'POST' });
  await app.press('Pay');
  await expect(app.button('From: Kasa · −₺2,000.00')).toBeVisible();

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
  await app.press('Pay');
  await expect(app.button('Retry')).toBeVisible();

  await cash.amountFor('Ahmet').fill('600');
  await app.press('Pay');
  await expect(app.text('Your earlier attempt was saved.')).toBeVisible();
  await expect(cash.person('Ahmet')).toHaveAccessibleName(/Owed ₺1,500.00/);
  await expect(app.button('Pay')).toBeDisabled();
  expect(await movementsOf(owner)).toEqual(['out 500.00 Ahmet', 'out 4000.00 Barış']);
});
