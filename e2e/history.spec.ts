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

  await app.press(/^300 timesheet entries/);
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

  await app.press('Filters');
  await app.pick('Show', 'Payments');
  await expect(history.changes).toHaveText([/Expense deleted/, /Expense added/]);
  await history.askToPutBack('deleted');
  await expect(app.text('The books are closed through')).toBeVisible();
});

test('a deleted project returns with its items, after the client that it needs', async ({ app, owner }) => {
  const history = new History(app);
  const project = await owner.addProject();
  await owner.addWorkItem(project, { description: 'Wall', quantity: '10', unit: 'm²', unit_price: '250' });
  await owner.delete(`/taken-projects/${project.id}`);
  await owner.delete(`/clients/${project.client_id}`);
  await app.open(owner, '/history');
  await app.press('Filters');
  await app.page.getByRole('checkbox', { name: 'Deletions' }).click();
  await expect(history.changes).toHaveText([/Client deleted/, /Project deleted.*Wall.*10 m².*₺2,500\.00/]);

  await history.askToPutBack('Project deleted');
  await expect(app.text('This needs “Deniz Konut”')).toBeVisible();
  await history.putBack('Client deleted');
  await expect(history.changes.first()).toContainText('since put back');
  await history.putBack('Project deleted');
  await expect(history.changes.last()).toContainText('since put back');
  expect((await owner.get(`/taken-projects/${project.id}`)).total).toBe('2500.00');
});

test('a note shows its author, and its history who rewrote it', async ({ app, owner }) => {
  const foreman = await owner.addSubuser({ notes: 'edit' });
  const note = await owner.post('/notes', { body: 'Order cement' });
  await foreman.patch(`/notes/${note.id}`, { body: 'Order sand' });
  await app.open(foreman, '/notes');
  await expect(app.button(/Order sand/)).toContainText(owner.email);

  await app.press(/Order sand/);
  await app.press('History');
  await expect(new History(app).changes).toContainText([
    new RegExp(`Note: Order cement → Order sand.*${foreman.email}`),
    'Note added',
  ]);
});

test('filters follow a person, an account and a period, and Undo asks about the whole save', async ({ app, owner }) => {
  const history = new History(app);
  const [ahmet, veli] = [await owner.addStaff(), await owner.addStaff({ name: 'Veli' })];
  const days = daysOf({ from: addDays(owner.today, -29), to: owner.today });
  await owner.post('/timesheet/bulk', {
    entries: [ahmet, veli].flatMap(({ id }) => days.map((date) => ({ staff_id: id, date, day_type: 'full' }))),
  });
  await owner.pay(await owner.addAccount(), ahmet, '500');
  await app.open(owner, '/history');

  await app.press('Filters');
  await app.pick('Person or account', 'Kasa');
  await expect(history.changes).toHaveText([/Staff payment added/, /Cash account added/]);
  await app.pick('Period', 'Last year');
  await expect(history.changes).toHaveCount(0);
  await app.press('Show all changes');
  await app.pick('Person or account', 'Ahmet');
  await expect(history.changes).toHaveText([/Staff payment added/, /30 timesheet entries added/, /Staff member added/]);

  const question = await history.askToUndo('30 timesheet entries');
  await expect(question).toContainText(/60 timesheet entries added.*more than the list shows/s);
  await question.getByRole('button', { name: 'Undo' }).click();
  await expect(history.changes.filter({ hasText: 'entries added' })).toContainText('since undone');
  expect((await owner.get(`/staff/${veli.id}`)).balance).toBe('0.00');
});
