import { readFileSync } from 'node:fs';
import { addDays, daysOf, weekdayOf } from '@timesheet/domain/calendar/dates';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

const between = (from, to, ...off) => daysOf({ from, to }).filter((day) => !off.includes(weekdayOf(day)));
const markAll = (owner, people, dates, site, day_type = 'full') =>
  owner.post('/timesheet/bulk', {
    entries: people.flatMap(({ id }) => dates.map((date) => ({ staff_id: id, date, day_type, project_id: site?.id }))),
  });

async function firm(size) {
  await server.setClock('2027-01-20T09:00:00Z');
  const owner = await server.signUp();
  const staff = Array.from({ length: size }, (_, n) => ({ name: `P${n}`, daily_wage: '1', start_date: '2020-01-01' }));
  return {
    owner,
    people: (await owner.post('/staff/bulk', { staff })).items,
    depo: await owner.addProject({ name: 'Depo' }),
    okul: await owner.addProject({ name: 'Okul' }),
    missed: (query = '') => owner.get(`/timesheet/missed-days${query}`),
  };
}

test('with Friday off, no Friday is named', async () => {
  const { owner, people, depo, missed } = await firm(1);
  expect(owner.me.company.working_days).toEqual([1, 2, 3, 4, 5, 6]);
  await markAll(owner, people, between('2027-01-02', '2027-01-19', 5), depo);
  expect((await missed()).dates).toEqual(['2027-01-08', '2027-01-15']);
  const company = await owner.patch('/company', { working_days: [7, 6, 1, 2, 3, 4, 4] });
  expect(company.working_days).toEqual([1, 2, 3, 4, 6, 7]);
  expect(await missed()).toEqual({ dates: [], sites: [] });
  expect((await owner.get('/history?entity=companies')).items[0].after.working_days).toEqual([1, 2, 3, 4, 6, 7]);
  for (const working_days of [[], [0], [1, 8], ['1'], null])
    expect((await owner.send('PATCH', '/company', { working_days })).status).toBe(400);
});

test("Depo's nine have nothing from the 13th to the 18th, until they are entered on another site", async () => {
  const { owner, people, depo, okul, missed } = await firm(12);
  const [nine, others] = [people.slice(0, 9), people.slice(9)];
  const gap = between('2027-01-13', '2027-01-18', 7);
  await markAll(owner, others, between('2027-01-04', '2027-01-19', 7), okul);
  await markAll(owner, nine, [...between('2027-01-04', '2027-01-12', 7), '2027-01-19'], depo);
  expect(await missed()).toEqual({
    dates: [],
    sites: [{ project_id: depo.id, project_name: 'Depo', dates: gap, people: 9 }],
  });
  expect((await missed('?from=2027-01-14&to=2027-01-15')).sites[0].dates).toEqual(['2027-01-14', '2027-01-15']);
  await owner.patch('/company', { closed_through: '2027-01-16' });
  expect((await missed('?from=2020-01-01')).sites[0].dates).toEqual(['2027-01-18']);
  await owner.patch('/company', { closed_through: null });
  await markAll(owner, nine, gap, okul);
  expect((await missed()).sites).toEqual([]);
});

test('on random days, the missing sites are what the crew of each day gives', async () => {
  const { owner, people, depo, okul, missed } = await firm(7);
  let seed = 7;
  const roll = (sides) => (seed = (seed * 48_271) % 2_147_483_647) % sides;
  const entries = people.flatMap(({ id }, n) =>
    between('2026-12-01', n % 2 ? '2026-12-27' : '2027-01-19')
      .filter(() => roll(5) < 3)
      .map((date) => ({
        staff_id: id,
        date,
        day_type: roll(6) ? 'full' : 'absent',
        project_id: roll(5) || date > '2026-12-27' ? [depo, okul][n % 2].id : [okul.id, depo.id, null][roll(3)],
      })),
  );
  await owner.post('/timesheet/bulk', { entries });
  await owner.patch(`/staff/${people[0].id}`, { active: false });

  const expected = [depo, okul].map(({ id }) => ({ project_id: id, dates: [] }));
  for (const date of between('2026-12-15', '2027-01-19', 7)) {
    const crew = (await owner.get(`/timesheet/crew?date=${date}`)).items.filter(({ active }) => active);
    for (const { project_id, dates } of expected) {
      const usual = crew.filter((person) => person.usual_project_id === project_id);
      const wasWorked = entries.some(
        (e) => e.project_id === project_id && e.day_type !== 'absent' && e.date < date && e.date >= addDays(date, -14),
      );
      if (wasWorked && usual.filter(({ entry }) => !entry).length * 2 > usual.length) dates.push(date);
    }
  }
  expect((await missed('?from=2026-12-15')).sites).toMatchObject(expected);
});

test.each([
  ['has no days', [], [1, 2, 3, 4, 5, 6]],
  ['rests on Sunday', between('2026-12-01', '2027-01-19', 7), [1, 2, 3, 4, 5, 6]],
  ['rests at weekends', between('2026-12-01', '2027-01-19', 6, 7), [1, 2, 3, 4, 5]],
  ['never rests', between('2026-12-01', '2027-01-19'), [1, 2, 3, 4, 5, 6, 7]],
  ['missed only last Sunday', between('2026-12-01', '2027-01-16'), [1, 2, 3, 4, 5, 6, 7]],
  ['stopped months ago', between('2026-06-01', '2026-07-31', 6, 7), [1, 2, 3, 4, 5]],
])('a company that %s is upgraded to the days that its notice went by', async (_, dates, working_days) => {
  const { owner, people } = await firm(1);
  if (dates.length > 0) await markAll(owner, people, dates);
  await owner.patch('/company', { working_days: [3] });
  const migration = readFileSync(
    new URL('../../migrations/031_working_days_and_newcomers.sql', import.meta.url),
    'utf8',
  );
  await server.asOwner(/^update companies[^;]*/m.exec(migration)[0]);
  expect((await owner.get('/me')).company.working_days).toEqual(working_days);
});
