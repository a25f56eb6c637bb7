import { addDays } from '@timesheet/domain/calendar/dates';
import { Cash, movementsOf } from './pages/cash';
import { expect, test } from './support/fixtures';

async function owedOneDay(owner) {
  const ahmet = await owner.addStaff();
  await owner.mark(ahmet);
  return { ahmet, kasa: await owner.addAccount({ opening_balance: '1000' }) };
}

const onSave = (mode) => ({ mode, method: 'POST', path: '/cash-movements' });

test('the first account is made on the spot, the last one used is offered, and money can come back', async ({
  app,
  owner,
}) => {
  const cash = new Cash(app);
  await app.open(owner, `/staff/${(await owner.addStaff()).id}`);
  await app.press('Pay');
  await cash.save({ Amount: '3000' });
  await expect(app.text('This is needed.')).toBeVisible();
  await expect(app.text('This is ₺3,000.00 more than is owed.')).toBeVisible();
  await app.pick('Account', 'Add account');
  await cash.save({ Name: 'Kasa' });
  await expect(app.button('Account: Kasa')).toBeVisible();
  await cash.saveAndClose();

  await owner.addAccount({ name: 'Bank' });
  await app.page.reload();
  await expect(cash.balance).toHaveText('₺3,000');
  await app.press('Pay');
  await expect(app.button('Account: Kasa')).toBeVisible();
  await app.press('More');
  await app.control('radio', 'Came back').click();
  await cash.saveAndClose({ Amount: '1000' });
  await expect(cash.balance).toHaveText('₺2,000');
  expect(await movementsOf(owner)).toEqual(['out 3000.00 Ahmet', 'in 1000.00 Ahmet']);

  // The account that wages leave says nothing about expenses.
  await app.mainTab('Home').click();
  await app.press('Expense');
  await expect(app.button('Account: Choose…')).toBeVisible();
});

test('"pay it all" is refused once the balance has moved, even if the form has refreshed since', async ({
  app,
  owner,
}) => {
  const cash = new Cash(app);
  const { ahmet, kasa } = await owedOneDay(owner);
  await cash.startPayment(owner, ahmet);
  await app.press('Pay it all: ₺1,000.00');
  await owner.pay(kasa, ahmet, '400');
  await cash.refreshInBackground();
  await expect(cash.preview('now')).toHaveText('Owed ₺600.00');

  await cash.save();
  await expect(app.text('The balance is now: Owed ₺600.00')).toBeVisible();
  await expect(app.field('Amount')).toHaveValue('1,000.00');
  await app.press('Pay it all: ₺600.00');
  await cash.saveAndClose();
  expect(await movementsOf(owner)).toEqual(['out 400.00 Ahmet', 'out 600.00 Ahmet']);
});

test('a double tap pays once, and waits for no read', async ({ app, owner, page }) => {
  await new Cash(app).startPayment(owner, (await owedOneDay(owner)).ahmet);
  await app.fill({ Amount: '500' });
  await page.route('**/api/**', (route) => route.request().method() === 'POST' && route.continue());
  await app.button('Save').dblclick();
  await expect(app.text('Ahmet: ₺500.00 paid.')).toBeVisible();
  expect(await movementsOf(owner)).toEqual(['out 500.00 Ahmet']);
});

test('a timeout and then a lost reply pay once, although the balance has refreshed', async ({ app, owner }) => {
  const cash = new Cash(app);
  await cash.startPayment(owner, (await owedOneDay(owner)).ahmet);
  await app.press('Pay it all: ₺1,000.00');
  await owner.fault(onSave('timeout'));
  await cash.save();
  await expect(app.text('took too long')).toBeVisible({ timeout: 30_000 });

  await owner.fault(onSave('lost-reply'));
  await app.press('Retry');
  await expect(app.text('did not answer')).toBeVisible();
  await expect(cash.balance).toHaveText('₺0');
  await expect(cash.preview('after')).toHaveText('Settled');
  await expect(app.text(/below zero|more than is owed/)).toHaveCount(0);

  await app.press('Retry');
  await expect(app.text('Ahmet: ₺1,000.00 paid.')).toBeVisible();
  expect(await movementsOf(owner)).toEqual(['out 1000.00 Ahmet']);
});

test('a form that is changed after a lost reply says that the first was saved', async ({ app, owner }) => {
  const cash = new Cash(app);
  await cash.startPayment(owner, (await owedOneDay(owner)).ahmet);
  await owner.fault(onSave('lost-reply'));
  await cash.save({ Amount: '500' });
  await expect(app.button('Retry')).toBeVisible();

  await cash.save({ Amount: '600' });
  await expect(app.text('Your earlier attempt was saved.')).toBeVisible();
  await expect(cash.preview('now')).toHaveText('Owed ₺500.00');
  await cash.save();
  await expect(app.button('Save as a second one')).toBeVisible();
  expect(await movementsOf(owner)).toEqual(['out 500.00 Ahmet']);
});

test("a contractor's form asks for the work, offers the lesser balance, and keeps both for a retry", async ({
  app,
  owner,
}) => {
  const cash = new Cash(app);
  const [kasa, usta] = [await owner.addAccount({ opening_balance: '9000' }), await owner.addContractor()];
  const walls = await owner.assign(usta, '3000', { description: 'Walls' });
  await owner.assign(usta, '1000', { description: 'Roof' });
  await owner.pay(kasa, usta, '1500', { kind: 'contractor_payment', date: addDays(owner.today, -1) });
  await app.open(owner, `/contractors/${usta.id}`);
  await app.press('Pay');
  await cash.save({ Amount: '1200' });
  await expect(app.text('This is needed.')).toBeVisible();

  await app.pick('For', 'Roof');
  await expect(app.text('This is ₺200.00 more than is owed.')).toBeVisible();
  await app.pick('For', 'Walls');
  await app.press('Pay it all: ₺1,500.00');
  await owner.fault(onSave('lost-reply'));
  await cash.save();
  await expect(cash.balance).toHaveText('₺1,000');
  await app.press('Retry');
  await expect(app.sheets).toHaveCount(0);
  expect((await owner.get(`/assignments/${walls.id}`)).paid).toBe('1500.00');
});
