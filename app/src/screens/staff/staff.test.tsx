import { screen, waitFor } from '@testing-library/react-native';
import { openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

const expectBalance = (amount) => waitFor(() => expect(screen.getByTestId('balance')).toHaveTextContent(amount));

test('a person is added, marked on the calendar, and repriced after a correction', async () => {
  await openApp(await signUp(), '/staff');
  await press('Add staff member');
  await type('Name', 'Ahmet');
  await type('Daily wage', '10,000');
  await press('Save');

  await press(/^Ahmet/);
  await press(/^Today, .*Not entered/);
  await press('Save');
  await expectBalance('₺10,000');

  await press('Wages');
  await press(/^₺10,000 a day/);
  await type('Daily wage', '1000');
  await press('Save');
  await press('Reprice');
  await expectBalance('₺1,000');
});

test('a staff viewer lands on their own month', async () => {
  const owner = await signUp();
  const person = await owner.addStaff();
  await owner.mark(person, owner.today, { day_type: 'half' });
  await openApp(await owner.addViewer(person));

  expect(await screen.findByRole('button', { name: /^Today, .*Half day/ })).toBeOnTheScreen();
  await expectBalance('₺500');
  await press(/^Today, .*Half day/);
  expect(await screen.findByText(/^Entered · /)).toBeOnTheScreen();
});

test('a paid day says so, and its slip opens from the person', async () => {
  const owner = await signUp();
  const [person, account] = [await owner.addStaff(), await owner.addAccount()];
  await owner.mark(person);
  const payment = { cash_account_id: account.id, kind: 'staff_payment', direction: 'out', date: owner.today };
  await owner.post('/cash-movements/bulk', {
    up_to: owner.today,
    movements: [{ ...payment, ref_id: person.id, amount: '700' }],
  });
  await openApp(owner, `/staff/${person.id}`);

  await press(/^Today, .*Full day/);
  expect(await screen.findByText(/^Already paid up to/)).toBeOnTheScreen();
  await press('Close');
  await press('Pay slips');
  await press(/1 day/);
  expect(await screen.findByText('₺300.00')).toBeOnTheScreen();
});

test('a bonus in closed books opens as facts, and says why', async () => {
  const owner = await signUp();
  const { id } = await owner.addStaff();
  await owner.post('/staff-adjustments', { staff_id: id, date: owner.today, kind: 'bonus', amount: '250' });
  await owner.patch('/company', { closed_through: owner.today });
  await openApp(owner, `/staff/${id}?tab=payments`);

  await press(/^Bonus/);
  expect(await screen.findByText(/^The books are closed through/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('the crew gets a raise', async () => {
  const owner = await signUp();
  await owner.addStaff();
  await openApp(owner, '/raise');
  await screen.findByLabelText('New wage of Ahmet');
  await type('Raise in percent', '25');
  await press('Save');
  await screen.findByText(/1 wage changed/);
  expect((await owner.get('/staff')).items[0].daily_wage).toBe('1250.00');
});

test('an opening balance is corrected for the days that were entered before it', async () => {
  const owner = await signUp();
  const { id } = await owner.addStaff({ start_date: owner.today, opening_balance: '5000' });
  await owner.post('/timesheet/bulk', {
    entries: [{ staff_id: id, date: '2024-03-01', day_type: 'full' }],
    move_start_date: true,
  });
  await openApp(owner, `/staff/${id}`);
  await press('Yes, correct it', 'radio');
  await press('Save');
  await waitFor(async () => expect((await owner.get(`/staff/${id}`)).balance).toBe('5000.00'));
});
