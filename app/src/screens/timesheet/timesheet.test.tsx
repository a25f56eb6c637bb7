import { screen, within } from '@testing-library/react-native';
import { openApp, signUp } from '../../../testing/open-app';
import { fire, press } from '../../../testing/user';

const amounts = async (owner) => (await owner.get('/timesheet')).items.map(({ amount }) => amount).sort();

test('a crew is marked with one exception', async () => {
  const owner = await signUp();
  await owner.addStaff({ name: 'Ali' });
  await openApp(owner, '/timesheet');
  await press('Everyone', 'checkbox');
  await press('Add overtime');
  await press('One hour more');
  await press('×2', 'radio');
  await press('Save');

  await screen.findByText('1 written, 0 skipped.');
  expect(await amounts(owner)).toEqual(['1500.00']);
});

test('past days are saved around one that stands', async () => {
  const owner = await signUp();
  const person = await owner.addStaff();
  await owner.mark(person, owner.today, { day_type: 'half' });
  await openApp(owner, `/timesheet/past-days?staff_id=${person.id}`);
  await screen.findByText('1 date already has an entry, and will be skipped.');
  await press('Save');

  await screen.findByText(/written, 1 skipped/);
  expect(await amounts(owner)).toContain('500.00');
});

test("a cell of the month sheet changes that person's day", async () => {
  const owner = await signUp();
  await owner.mark(await owner.addStaff(), '2024-03-02');
  await openApp(owner, '/timesheet/month?month=2024-03');
  const grid = await screen.findByTestId('month-grid');
  await fire(grid, 'layout', { nativeEvent: { layout: { width: 374, height: 500 } } });
  await press('Ahmet, 2 Mar: Full day');
  await press('Double day', 'radio');
  await press('Save');

  await within(grid).findByText('2 · ₺2,000.00');
  expect(await amounts(owner)).toEqual(['2000.00']);
});
