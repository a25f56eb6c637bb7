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
