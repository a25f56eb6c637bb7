import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

async function twoSites() {
  await server.setClock('2025-09-12T09:00:00Z');
  const owner = await server.signUp();
  const [a, b] = [await owner.addProject({ name: 'A' }), await owner.addProject({ name: 'B' })];
  const people = [];
  for (const name of ['Ali', 'Barış', 'Cem', 'Deniz'])
    people.push(await owner.addStaff({ name, daily_wage: '1000.01' }));
  return { owner, a, b, people };
}

test('a split day is one entry, of which each site takes half and the first the odd kuruş', async () => {
  const { owner, a, b, people } = await twoSites();
  await owner.mark(people[0], '2025-09-01', { project_id: a.id, second_project_id: b.id, note: 'rain' });
  const shareOf = async ({ id }) => (await owner.get(`/timesheet/month?month=2025-09&project_id=${id}`)).items;
  expect(await shareOf(a)).toMatchObject([{ days: 0.5, earned: '500.01' }]);
  expect(await shareOf(b)).toMatchObject([{ days: 0.5, earned: '500.00' }]);
  const [entry] = (await owner.get(`/timesheet?project_id=${b.id}`)).items;
  expect(entry).toMatchObject({ amount: '1000.01', note: 'rain' });
  expect(await owner.patch(`/timesheet/${entry.id}`, { day_type: 'half' })).toMatchObject({
    second_project_id: null,
    note: 'rain',
  });
});

test("the usual crew leaves out the absent, and passes over one man's Sunday", async () => {
  const { owner, a, people } = await twoSites();
  for (const [index, person] of people.entries())
    await owner.mark(person, ['2025-09-05', '2025-09-06'], {
      project_id: a.id,
      day_type: index === 3 ? 'absent' : 'full',
    });
  await owner.mark(people[0], '2025-09-07', { project_id: a.id });
  const { date, staff_ids } = await owner.get(`/timesheet/last-crew?before=2025-09-08&project_id=${a.id}&usual=true`);
  expect([date, staff_ids.sort()]).toEqual([
    '2025-09-06',
    people
      .slice(0, 3)
      .map(({ id }) => id)
      .sort(),
  ]);
});

test('the usual site comes from the last three days worked, however long ago they were', async () => {
  const { owner, a, b, people } = await twoSites();
  await owner.mark(people[0], ['2025-08-01', '2025-08-02', '2025-08-03'], { project_id: b.id });
  await owner.mark(people[0], ['2025-09-01', '2025-09-02'], { project_id: a.id });
  await owner.mark(people[0], '2025-09-03', { project_id: b.id });
  for (const date of ['2025-09-04', '2025-09-09', '2025-09-10', '2025-12-01']) {
    const { items } = await owner.get(`/timesheet/crew?date=${date}&staff_id=${people[0].id}`);
    expect(items, date).toMatchObject([{ usual_project_id: a.id, last_worked_on: '2025-09-03' }]);
  }
});

test('each working site has its count, and working days without anyone are named', async () => {
  const { owner, a, b, people } = await twoSites();
  for (const [index, person] of people.entries())
    await owner.mark(person, ['2025-09-08', '2025-09-09', '2025-09-11'], { project_id: (index < 3 ? a : b).id });
  await owner.mark(people[0], '2025-09-12', { project_id: a.id });
  expect((await owner.get('/timesheet/sites?date=2025-09-12')).items).toMatchObject([
    { project_name: 'A', entered: 1, waiting: 2 },
    { project_name: 'B', entered: 0, waiting: 1 },
  ]);
  await owner.mark(people[3], '2025-09-12', { project_id: a.id });
  expect((await owner.get('/timesheet/sites?date=2025-09-12')).items[1]).toMatchObject({
    project_name: 'B',
    entered: 0,
    waiting: 0,
  });
  expect((await owner.get('/timesheet/missed-days')).dates).toEqual(['2025-09-10']);
});

test('the month sheet lists the same people with and without balances', async () => {
  const { owner, people } = await twoSites();
  await owner.mark(people[0], '2025-08-01');
  for (const { id } of people.slice(0, 2)) await owner.patch(`/staff/${id}`, { active: false });
  for (const balances of [true, false]) {
    const { items } = await owner.get(`/timesheet/month?month=2025-09&balances=${balances}`);
    expect(items.map(({ name }) => name)).toEqual(['Ali', 'Cem', 'Deniz']);
  }
});
