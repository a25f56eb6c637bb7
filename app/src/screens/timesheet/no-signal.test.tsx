import { globalAgent } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@timesheet/domain/calendar/dates';
import { launch, openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

/** Closes the app too. */
async function loseSignal() {
  await screen.unmountAsync();
  globalAgent.destroy();
  return jest.spyOn(globalAgent, 'createConnection').mockImplementation((_, done) => done(new Error('No network')));
}

test('a foreman marks two sites for five days across restarts, and one review sends them', async () => {
  const owner = await signUp();
  const people = [];
  for (const name of ['Depo', 'Okul']) {
    const { id } = await owner.addProject({ name });
    people.push(await owner.addStaff({ name: `Usta ${name}` }));
    await owner.mark(people.at(-1), addDays(owner.today, -5), { project_id: id });
  }
  await openApp(await owner.addSubuser({ timesheet: 'edit' }));
  await waitFor(async () => expect(await AsyncStorage.getItem('user/roster')).toContain('Usta Okul'));
  const network = await loseSignal();
  for (const daysAgo of [4, 3, 2, 1, 0]) {
    await AsyncStorage.removeItem('user/cache');
    await launch(`timesheet://?date=${addDays(owner.today, -daysAgo)}`);
    for (const site of [/^Depo/, /^Okul/]) {
      await press(site);
      await press('Everyone', 'checkbox');
      await press('Keep');
    }
    await screen.findByText(new RegExp(`^${5 - daysAgo} days? waits? on this phone`));
    if (daysAgo > 0) await screen.unmountAsync();
  }

  await act(async () => network.mockRestore());
  await owner.mark(people[0], addDays(owner.today, -3), { day_type: 'half' });
  await press('Review');
  await press('Save');
  await screen.findByText(/Usta Depo was already entered/);
  expect((await owner.get('/staff')).items.map(({ balance }) => balance)).toEqual(['5500.00', '6000.00']);
  const { items } = await owner.get('/timesheet');
  expect(items.filter(({ staff_name, project_name }) => staff_name === `Usta ${project_name}`)).toHaveLength(11);
}, 180_000);

test('with the cache gone, a holder keeps an advance and an expense on the site that he last marked', async () => {
  const owner = await signUp();
  const [depo, ali] = [await owner.addProject({ name: 'Depo' }), await owner.addStaff({ name: 'Ali' })];
  await owner.mark(ali, addDays(owner.today, -1), { project_id: depo.id });
  await openApp(await owner.addHolder(await owner.addAccount({ opening_balance: '2000' })));
  await waitFor(async () => expect(await AsyncStorage.getItem('user/roster')).toContain('Ali'));
  const network = await loseSignal();
  await AsyncStorage.removeItem('user/cache');
  await launch('timesheet://');

  await press(/^Depo/);
  await press('Everyone', 'checkbox');
  await press('Keep');
  await press('Advance');
  await press('Ali');
  await type('Amount', '700');
  await press('Keep');
  await screen.findByText(/1 cash movement/);
  await press('Expense');
  await type('Amount', '300');
  await press('Keep');
  await screen.findByText(/2 cash movements/);

  await act(async () => network.mockRestore());
  await press('Review');
  await press('Save');
  await screen.findByText('3 of 3 saved.');
  const { items } = await owner.get('/cash-movements');
  expect(items.map(({ amount, ref_id, project_id }) => [amount, ref_id, project_id]).sort()).toEqual([
    ['300.00', null, depo.id],
    ['700.00', ali.id, null],
  ]);
}, 180_000);
