import { act, screen, within } from '@testing-library/react-native';
import { addDays } from '@timesheet/domain/calendar/dates';
import { openApp, signUp } from '../../../testing/open-app';
import { fire, press, type } from '../../../testing/user';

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

  await within(grid).findByText('2 · ₺2,000');
  expect(await amounts(owner)).toEqual(['2000.00']);
});

test("Home opens a site with its own crew, and another site's half day becomes a split one", async () => {
  const owner = await signUp();
  const [here, there] = [await owner.addProject({ name: 'Lale' }), await owner.addProject({ name: 'Meşe' })];
  const [ali, cem] = [await owner.addStaff({ name: 'Ali' }), await owner.addStaff({ name: 'Cem' })];
  await owner.mark(ali, addDays(owner.today, -1), { project_id: here.id });
  await owner.mark(cem, owner.today, { project_id: there.id, day_type: 'half' });
  await openApp(owner);
  await fire(await screen.findByText('1 not entered'), 'press');
  await screen.findByRole('button', { name: 'Project: Lale' });
  await press('Everyone', 'checkbox');
  await press(/On other projects/);
  await press('Other half here');
  await press('Save');
  await screen.findByText('Lale: 2 written, 0 skipped.');
  expect((await owner.get(`/timesheet?from=${owner.today}&project_id=${here.id}`)).items).toHaveLength(2);
});

test('Set all keeps a half day, and asks what 1.30 means', async () => {
  const owner = await signUp();
  await owner.addStaff();
  await openApp(owner, '/timesheet');
  // Android lets a tap through to the checkbox only from a view, and not from a text.
  let around = (await screen.findByText('Ahmet')).parent;
  while (around.type !== 'View') around = around.parent;
  expect(around).toHaveStyle({ pointerEvents: 'none' });
  await press('Half day', 'radio');
  await press('Set all…');
  await type('Overtime hours', '1.30');
  await press('1 h 30 min');
  await press('Apply');
  await press('Save');
  await screen.findByText('1 written, 0 skipped.');
  expect(await amounts(owner)).toEqual(['687.50']);
});

test('a month is painted by a name and a drag', async () => {
  const owner = await signUp();
  await owner.addStaff();
  await openApp(owner, '/timesheet/paint/2024-03');
  const grid = await screen.findByTestId('paint-grid');
  await fire(grid, 'layout', { nativeEvent: { layout: { width: 384 } } });
  await press('Paint the working days of Ahmet');
  await press('Absent', 'radio');
  const at = (pageX) => ({ nativeEvent: { pageX, pageY: 0 } });
  await fire(screen.getByRole('button', { name: /^Ahmet, 4 Mar/ }), 'startShouldSetResponderCapture', at(0));
  expect(grid.props.onMoveShouldSetResponderCapture(at(80))).toBe(true);
  await act(async () => grid.props.onResponderGrant(at(80)));
  await press('Save');
  await screen.findByText('26 written, 0 skipped.');
  expect((await amounts(owner)).filter((amount) => amount === '0.00')).toHaveLength(3);
});
