import { addDays, daysOf } from '@timesheet/domain/calendar/dates';
import { History } from './pages/history';
import { expect, test } from './support/fixtures';

test("a payment's history gives old and new values, and puts it back", async ({ app, owner }) => {
  const history = new History(app);
  const [person, cash, bank] = [
    await owner.addStaff(),
    await owner.addAccount(),
    await owner.addAccount({ name: 'Banka' }),
  ];
  const payment = await owner.pay(cash, person, '500');
  await owner.patch(`/cash-movements/${payment.id}`, { amount: '650', cash_account_id: bank.id });
  await owner.delete(`/cash-movements/${payment.id}`);
  await app.open(owner, `/history?row_id=${payment.id}`);
  await expect(history.changes).toContainText([
    /Staff payment deleted.*Ahmet.*₺650\.00 · Banka/,
    /Staff payment changed.*Amount: ₺500\.00 → ₺650\.00.*Account: Kasa → Banka/,
    owner.email,
  ]);

  await history.putBack('deleted');
  await expect(history.changes.first()).toContainText('Staff payment put back');
  await expect(app.button('Put back')).toHaveCount(0);
  expect((await owner.get(`/staff/${person.id}`)).balance).toBe('-650.00');
});

test('a large save is one item, and a foreman sees no money in it', async ({ app, owner }) => {
  const history = new History(app);
  const person = await owner.addStaff();
  await owner.mark(person, daysOf({ from: addDays(owner.today, -299), to: owner.today }));
  await owner.pay(await owner.addAccount(), person, '500');
  await app.open(await owner.addSubuser({ timesheet: 'edit' }), '/history');
  await expect(history.changes).toContainText(['300 timesheet entries added']);
  await expect(history.changes).toHaveCount(1);

  await app.press('Show all 300');
  await expect(app.text(/^Ahmet/).nth(5)).toBeVisible();
  await expect(app.page.getByText('₺')).toHaveCount(0);
});

test('the filter finds one kind, and closed books refuse to put back', async ({ app, owner }) => {
  const history = new History(app);
  const expense = await owner.pay(await owner.addAccount(), undefined, '80', { kind: 'other_expense' });
  await owner.delete(`/cash-movements/${expense.id}`);
  await owner.patch('/company', { closed_through: owner.today });
  await app.open(owner, '/history');
  await expect(history.changes.first()).toContainText('Books closed');

  await app.pick('Show', 'Payments');
  await expect(history.changes).toHaveText([/Expense deleted/, /Expense added/]);
  await history.putBack('deleted');
  await expect(app.text('The books are closed through')).toBeVisible();
});
