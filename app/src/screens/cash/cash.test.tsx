import { screen, waitFor } from '@testing-library/react-native';
import { openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

test('an account is added, takes an expense, and the expense is corrected', async () => {
  const owner = await signUp();
  await owner.addAccount({ name: 'Bank' });
  await openApp(owner, '/cash');
  await press('Add account');
  await type('Name', 'Kasa');
  await press('Save');

  await press(/Kasa/);
  await press('Expense');
  await type('Amount', '250');
  await screen.findByText('Kasa will be ₺250.00 below zero.');
  await type('Description', 'Cement');
  await press('Save');

  await press(/Cement/);
  await type('Amount', '200');
  await press('Save');
  await waitFor(async () => expect((await owner.get('/cash-movements')).items).toMatchObject([{ amount: '200.00' }]));
});

test('an expense whose question could not be loaded is not said to be maybe saved', async () => {
  const owner = await signUp();
  const account = await owner.addAccount();
  const expense = { kind: 'other_expense', direction: 'out', amount: '250', date: owner.today };
  await owner.post('/cash-movements', { ...expense, cash_account_id: account.id });
  await openApp(owner, `/cash/${account.id}`);
  await press('Expense');
  await type('Amount', '250');
  await owner.fault({ mode: '500', method: 'GET', path: '/cash-movements?' });
  await press('Save');
  await screen.findByRole('button', { name: 'Retry' });
  await press('Close');
  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});

test('a person is paid all that they are owed', async () => {
  const owner = await signUp();
  const [ahmet] = [await owner.addStaff(), await owner.addAccount()];
  await owner.mark(ahmet);
  await openApp(owner, `/staff/${ahmet.id}`);
  await press('Pay');
  await screen.findByRole('button', { name: 'Account: Kasa' });
  await press('Pay it all: ₺1,000.00');
  await press('Save');

  await screen.findByText('Ahmet: ₺1,000.00 paid.');
  expect((await owner.get(`/staff/${ahmet.id}`)).balance).toBe('0.00');
});

test('pay day pays the changed amount', async () => {
  const owner = await signUp();
  const [ahmet] = [await owner.addStaff(), await owner.addAccount()];
  await owner.mark(ahmet);
  await openApp(owner, '/pay-day');
  await screen.findByRole('button', { name: /^From: Kasa/ });
  await type('Amount for Ahmet', '600');
  await press('Pay');
  await press('Pay ₺600.00');

  await screen.findByText('₺600 paid to 1 person.');
  expect((await owner.get(`/staff/${ahmet.id}`)).balance).toBe('400.00');
});

test("a holder gives an advance from Home, and is asked about the office's entry of it", async () => {
  const owner = await signUp();
  const [ahmet, box] = [await owner.addStaff(), await owner.addAccount({ opening_balance: '650' })];
  await owner.pay(box, ahmet, '500', { advance: true });
  await openApp(await owner.addHolder(box), '/');
  await press('Advance');
  await press('Ahmet');
  await type('Amount', '500');
  await press('Save');
  await screen.findByText(new RegExp(`entered by ${owner.email}`));
  await press('Save as a second one');
  await screen.findByText('The company owes Cemil ₺350');
});

test('on the day that its account was added, pay day offers the opening balance only in the review', async () => {
  const owner = await signUp();
  await owner.addAccount({ opening_balance: '5000' });
  await owner.mark(await owner.addStaff(), '2024-03-01');
  await openApp(owner, '/pay-day');
  await screen.findByRole('button', { name: /^From: Kasa/ });
  expect(screen.queryByText('Already in the opening balance')).toBeNull();

  await press('Pay');
  await press(/^Already in the opening balance/, 'checkbox');
  await press('Pay ₺1,000.00');
  await screen.findByText('₺1,000 paid to 1 person.');
  expect((await owner.get('/home')).total_cash).toBe('5000.00');
});

test('an account is counted, and the count is undone', async () => {
  const owner = await signUp();
  const kasa = await owner.addAccount({ opening_balance: '248380' });
  await openApp(owner, `/cash/${kasa.id}`);
  await press('Count');
  await type('Really there', '248000');
  await screen.findByText('₺380.00 short');
  await press('Save');
  await screen.findByText('₺248,000');
  await press('Undo');
  await screen.findByText('₺248,380');
});
