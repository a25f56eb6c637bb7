import { addDays } from '@timesheet/domain/calendar/dates';
import { Cash, movementsOf } from './pages/cash';
import { expect, test } from './support/fixtures';

test('an account takes income, expense and a transfer, and warns of going below zero', async ({ app, owner }) => {
  const cash = new Cash(app);
  await app.open(owner, '/cash');
  await app.button('Add account').last().click();
  await cash.saveAndClose({ Name: 'Kasa', 'Opening balance': '1.000,50' });
  await app.press(/^Kasa/);

  await app.press('Income');
  await cash.saveAndClose({ Amount: '200', Description: 'Scrap' });
  await expect(cash.balance).toHaveText('₺1,200.50');

  await app.press('Transfer');
  await app.pick('To account', 'Kasa');
  await cash.save({ Amount: '1000' });
  await expect(app.text('Choose two different accounts.')).toBeVisible();
  await app.pick('To account', 'Add account');
  await cash.save({ Name: 'Bank' });
  await expect(app.button('To account: Bank')).toBeVisible();
  await cash.saveAndClose();

  await app.press('Expense');
  await app.fill({ Amount: '300' });
  await expect(app.text('Kasa will be ₺99.50 below zero.')).toBeVisible();
  await cash.saveAndClose();
  await expect(cash.balance).toHaveText('−₺99.50');

  await app.press('Edit account');
  await expect(app.text('so it cannot be deleted')).toBeVisible();
  await cash.saveAndClose({ Name: 'Site box' });
  await app.press('Back');
  await expect(cash.line('Site box')).toContainText('Below zero');
  await expect(cash.balance).toHaveText('₺900.50');

  await app.press('Add account');
  await cash.saveAndClose({ Name: 'Spare' });
  await app.press(/^Spare/);
  await app.press('Edit account');
  await app.press('Delete');
  await expect(app.text('Delete Spare?')).toBeVisible();
  await app.press('Delete');
  await expect(app.title).toHaveText('Cash');
  await expect(cash.line('Spare')).toHaveCount(0);
});

test('each bad input gets its own message, and stays', async ({ app, owner }) => {
  const cash = new Cash(app);
  const kasa = await owner.addAccount();
  await owner.patch('/company', { closed_through: '2026-09-30' });
  await app.open(owner, `/cash/${kasa.id}`);
  await app.press('Expense');
  await app.fill({ Description: 'Cement' });

  for (const [values, message] of [
    [{ Amount: '' }, 'This is needed.'],
    [{ Amount: '0' }, 'Enter an amount above zero.'],
    [{ Amount: '1250.505' }, 'This has too many decimals.'],
    [{ Amount: '-5' }, 'Enter an amount above zero.'],
    [{ Amount: '5', Date: addDays(owner.today, 1) }, 'This date is after today.'],
    [{ Date: '2026-09-29' }, /^The books are closed through 30 Sept? 2026/],
  ]) {
    await cash.save(values);
    await expect(app.text(message)).toBeVisible();
  }
  await expect(app.field('Description')).toHaveValue('Cement');
  expect(await movementsOf(owner)).toEqual([]);
});

test("an edit warns below zero and meets someone else's, and a delete names both balances", async ({ app, owner }) => {
  const cash = new Cash(app);
  const [kasa, ahmet] = [await owner.addAccount({ opening_balance: '1000' }), await owner.addStaff()];
  await owner.mark(ahmet);
  const paid = await owner.pay(kasa, ahmet, '400');
  await app.open(owner, `/cash/${kasa.id}`);

  await cash.openMovement('Ahmet');
  await app.fill({ Amount: '1100' });
  await expect(cash.preview('after')).toHaveText('Paid ahead ₺100.00');
  await expect(app.text('Kasa will be ₺100.00 below zero.')).toBeVisible();
  await owner.patch(`/cash-movements/${paid.id}`, { amount: '450', description: 'Advance' });
  await cash.save();
  await expect(app.text('Someone else changed this to: ₺450.00')).toBeVisible();
  await expect(app.field('Amount')).toHaveValue('1,100.00');
  await cash.saveAndClose();
  expect(await owner.get(`/cash-movements/${paid.id}`)).toMatchObject({ amount: '1100.00', description: 'Advance' });

  await cash.openMovement('Ahmet');
  await expect(app.field('Amount')).toHaveValue('1,100.00');
  await expect(cash.preview('now')).toHaveText('Paid ahead ₺100.00');
  await app.press('Delete');
  await expect(app.text('Ahmet Paid ahead ₺100.00 → Owed ₺1,000.00')).toBeVisible();
  await expect(app.text('Kasa −₺100.00 → ₺1,000.00')).toBeVisible();
  await app.press('Delete');
  await expect(cash.balance).toHaveText('₺1,000');
  expect(await movementsOf(owner)).toEqual([]);
});

test('a transfer is edited from the receiving side, and only shown to a reader', async ({ app, owner }) => {
  const cash = new Cash(app);
  const [kasa, bank] = [await owner.addAccount(), await owner.addAccount({ name: 'Bank' })];
  await owner.addAccount({ name: 'Safe' });
  await owner.post('/transfers', {
    from_account_id: kasa.id,
    to_account_id: bank.id,
    amount: '300',
    date: owner.today,
  });

  await app.open(owner, `/cash/${bank.id}`);
  await cash.openMovement('₺300.00');
  await app.pick('From account', 'Safe');
  await cash.saveAndClose({ Amount: '250' });
  expect((await owner.get('/cash-accounts')).items.map(({ balance }) => balance)).toEqual([
    '0.00',
    '250.00',
    '-250.00',
  ]);

  await app.open(await owner.addSubuser({ cash: 'view' }), `/cash/${bank.id}`);
  await expect(app.button('Expense')).toHaveCount(0);
  await cash.line('₺250.00').click();
  await expect(app.text('From account')).toBeVisible();
  await expect(app.top.getByRole('textbox').or(app.button('Delete'))).toHaveCount(0);
});

test("a contractor's payment that is moved off its assignment leaves the project too", async ({ app, owner }) => {
  const cash = new Cash(app);
  const [kasa, usta, project] = [await owner.addAccount(), await owner.addContractor(), await owner.addProject()];
  const job = await owner.assign(usta, '3000', { taken_project_id: project.id });
  const paid = await owner.pay(kasa, usta, '1000', { kind: 'contractor_payment', assignment_id: job.id });
  await app.open(owner, `/cash/${kasa.id}`);

  await cash.openMovement(usta.name);
  await app.pick('For', 'No particular job');
  await cash.saveAndClose();
  expect(await owner.get(`/cash-movements/${paid.id}`)).toMatchObject({ assignment_id: null, project_id: null });
});
