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

test("Paint puts a missed day on each person's usual project of that day, unless another is chosen", async () => {
  const owner = await signUp();
  const [ali, veli] = [await owner.addStaff({ name: 'Ali' }), await owner.addStaff({ name: 'Veli' })];
  const [lale, okul] = [await owner.addProject({ name: 'Lale' }), await owner.addProject({ name: 'Okul' })];
  for (const person of [ali, veli]) await owner.mark(person, '2024-02-29', { project_id: lale.id });
  await owner.mark(veli, ['2024-03-02', '2024-03-04'], { project_id: okul.id });
  await openApp(owner, '/timesheet/paint/2024-03');
  for (const cell of [/^Veli, 1 Mar/, /^Ali, 5 Mar/, /^Veli, 5 Mar/]) await press(cell);
  await screen.findByText('Lale: 2 entries · Okul: 1 entry');
  await press('Project of the new days: Their usual project');
  await press('No project');
  await press('Leave them where they are');
  await screen.findByRole('button', { name: 'Project of the new days: No project' });
  await press(/^Ali, 6 Mar/);
  await press('Save');
  await screen.findByText(/4 written/);
  const projectOf = async ({ id }, date) =>
    (await owner.get(`/timesheet?staff_id=${id}&from=${date}&to=${date}`)).items[0].project_name;
  expect(await projectOf(veli, '2024-03-01')).toBe('Lale');
  expect(await projectOf(veli, '2024-03-05')).toBe('Okul');
  expect(await projectOf(ali, '2024-03-06')).toBeNull();
});

test('a closed day names the difference that was already added for it, in either language', async () => {
  const owner = await signUp();
  const person = await owner.addStaff();
  await owner.mark(person, '2024-02-02');
  await owner.patch('/company', { closed_through: '2024-02-29' });
  const bonus = { staff_id: person.id, date: '2024-06-03', kind: 'bonus' };
  await owner.post('/staff-adjustments', {
    ...bonus,
    amount: '1000',
    description: '2 Şub 2024: Tam gün → Çift yevmiye',
  });
  await owner.post('/staff-adjustments', { ...bonus, amount: '500', description: '12 Feb 2024: Half day → Full day' });
  await openApp(owner, '/timesheet/month?month=2024-02');
  await fire(await screen.findByTestId('month-grid'), 'layout', {
    nativeEvent: { layout: { width: 374, height: 500 } },
  });
  await press('Ahmet, 2 Feb: Full day');
  await press('Add the difference today');
  expect(await screen.findByText(/was already added/)).toHaveTextContent(
    'A difference for this day was already added on 3 Jun 2024: Bonus ₺1,000.00. Saving adds another.',
  );
});
