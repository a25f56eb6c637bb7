import { screen } from '@testing-library/react-native';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { openApp, signUp } from '../../../testing/open-app';
import { fire, press, type } from '../../../testing/user';

test('a first wage is previewed, and refused with the fresh total once a day was added', async () => {
  const owner = await signUp();
  const sinan = await owner.post('/staff', { name: 'Sinan', start_date: '2024-03-01', needs_wage: true });
  await owner.mark(sinan, ['2024-03-01', '2024-03-02']);
  await openApp(owner);
  await press('Give the wage');
  await type('Daily wage', '1400');
  await screen.findByText('₺2,800.00');
  await owner.mark(sinan, '2024-03-04');
  await press('Save');
  await screen.findByText('₺4,200.00');
  await press('Save');
  await screen.findByText('Sinan: ₺1,400.00 a day, ₺4,200.00 earned.');
});

test('a day that is repriced under its open form says by whom, and to what', async () => {
  const owner = await signUp();
  const person = await owner.addStaff();
  await owner.mark(person, '2024-03-02');
  const accountant = await owner.addSubuser({ staff: 'edit' });
  await openApp(owner, '/timesheet/month?month=2024-03');
  await fire(await screen.findByTestId('month-grid'), 'layout', {
    nativeEvent: { layout: { width: 374, height: 500 } },
  });
  await press('Ahmet, 2 Mar: Full day');
  await press('Half day', 'radio');
  await accountant.patch(`/staff/${person.id}`, { daily_wage: '1200', wage_from: '2024-03-01' });
  await accountant.post(`/staff/${person.id}/reprice`, { from: '2024-03-01', to: '2024-03-31' });
  await press('Save');
  await screen.findByText(wholeAmounts(new RegExp(`repriced by ${accountant.email}: Full day · ₺1,200.00 a day`)));
});

test('Past days says who deleted its person', async () => {
  const owner = await signUp();
  const person = await owner.addStaff();
  await openApp(
    await owner.addSubuser({ timesheet: 'edit' }),
    `/timesheet/past-days?staff_id=${person.id}&month=2024-03`,
  );
  await screen.findByText('26 entries');
  await owner.delete(`/staff/${person.id}`);
  await press('Save');
  await screen.findByText(`Ahmet was deleted by ${owner.email}`);
});

test('Paint names who deleted a day that it had changed', async () => {
  const owner = await signUp();
  await owner.mark(await owner.addStaff(), '2024-03-02', { day_type: 'half' });
  await openApp(owner, '/timesheet/paint/2024-03');
  await press(/^Ahmet, 2 Mar/);
  await owner.delete(`/timesheet/${(await owner.get('/timesheet')).items[0].id}`);
  await press('Save');
  await screen.findByText(`Left out: Ahmet 2 Mar (deleted by ${owner.email})`);
});

test('a foreman adds a man from the search, ticked', async () => {
  const owner = await signUp();
  await owner.addStaff();
  await openApp(await owner.addSubuser({ timesheet: 'edit' }), '/timesheet');
  await press('Search');
  await type('Search', 'sinan');
  await press('Add Sinan');
  await screen.findByRole('checkbox', { name: 'Sinan', checked: true });
  await press('Save');
  await screen.findByText('1 written, 0 skipped. 1 not entered.');
  expect((await owner.get('/wage-checks')).items).toMatchObject([{ name: 'Sinan', days: [{ date: owner.today }] }]);
});
