import { addDays } from '@timesheet/domain/calendar/dates';
import {
  dayTypes,
  entryAmount,
  overtimeRates,
  replacing,
  shareOf,
  wasMadeOver,
  withDayType,
} from '@timesheet/domain/timesheet/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();
const march = (...days) => days.map((day) => `2024-03-${String(day).padStart(2, '0')}`);
const row = (person, date, fields = {}) => ({ staff_id: person.id, date, day_type: 'full', ...fields });
const bulk = (api, entries, options = {}) => api.send('POST', '/timesheet/bulk', { entries, ...options });
const entriesOf = async (api, person) => (await api.get(`/timesheet?staff_id=${person.id}&limit=1000`)).items.reverse();
const balanceOf = async (api, person) => (await api.get(`/staff/${person.id}`)).balance;

test.each([
  ['1250.10', { overtime_hours: 3, overtime_rate: 2 }, '2187.68'],
  ['333.33', { day_type: 'half' }, '166.67'],
  ['1000', { day_type: 'double' }, '2000.00'],
  ['1000', { day_type: 'absent' }, '0.00'],
])('a wage of %s marked %j earns %s, and the balance adds the rounded amounts', async (daily_wage, mark, amount) => {
  const owner = await server.signUp();
  const person = await owner.addStaff({ daily_wage });
  await owner.mark(person, march(1, 2), mark);
  expect((await entriesOf(owner, person)).map((entry) => entry.amount)).toEqual([amount, amount]);
  expect(await balanceOf(owner, person)).toBe((Number(amount) * 2).toFixed(2));
});

test('the preview of an amount is what the database stores', async () => {
  const owner = await server.signUp();
  const marks = fc
    .record({ type: fc.constantFrom(...dayTypes), tenths: fc.nat(160), rate: fc.constantFrom(...overtimeRates) })
    .map(({ type, tenths, rate }) =>
      withDayType({ day_type: 'full', overtime_hours: tenths / 10, overtime_rate: rate }, type),
    );
  const wages = fc
    .oneof(fc.nat(500_000), fc.integer({ min: 0, max: 999_999_999_999 }))
    .map((cents) => (cents / 100).toFixed(2));

  const property = fc.asyncProperty(
    wages,
    fc.array(marks, { minLength: 100, maxLength: 100 }),
    async (daily_wage, days) => {
      const person = await owner.addStaff({ daily_wage });
      await bulk(
        owner,
        days.map((mark, index) => row(person, addDays('2024-01-01', index), mark)),
      );
      expect((await entriesOf(owner, person)).map(({ amount }) => amount)).toEqual(
        days.map((mark) => entryAmount(daily_wage, mark)),
      );
    },
  );
  await fc.assert(property, { seed: 1250, numRuns: 25, endOnFailure: true });
});

test('a day that was undone and entered again is not replaced from a screen that showed the first one', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  const first = await owner.mark(person, march(1));
  const [seen] = await entriesOf(owner, person);
  await undo(owner, first);
  await owner.mark(person, march(1), { day_type: 'double' });
  const [standing] = await entriesOf(owner, person);
  expect(await owner.mark(person, march(1), replacing(seen))).toMatchObject({ written: 0, skipped: 1 });
  expect(await owner.mark(person, march(1), replacing(standing))).toMatchObject({ written: 1, skipped: 0 });
  expect([seen, standing].map((entry) => wasMadeOver(replacing(entry), standing))).toEqual([false, true]);
  expect(wasMadeOver({ replaces_version: 1 }, standing)).toBe(true);
});

test('a change to a day that was deleted meanwhile is refused, and does not bring the day back', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  const first = await owner.mark(person, march(2));
  const [seen] = await entriesOf(owner, person);
  await undo(owner, first);
  const { status, body } = await bulk(owner, [row(person, '2024-03-01'), row(person, seen.date, replacing(seen))]);
  expect([status, body.fields]).toEqual([409, { 'entries.1.date': 'entry_deleted' }]);
  expect(await entriesOf(owner, person)).toEqual([]);
});

test.each(['1000.01', '1000.02', '0.01'])(
  "each site's share of %s is what the database charges it",
  async (daily_wage) => {
    const owner = await server.signUp();
    const person = await owner.addStaff({ daily_wage });
    const [first, second] = [await owner.addProject({ name: 'A' }), await owner.addProject({ name: 'B' })];
    await owner.mark(person, march(1), { project_id: first.id, second_project_id: second.id });
    const [entry] = await entriesOf(owner, person);
    const costs = (await owner.get('/project-costs')).items;
    for (const { id } of [first, second])
      expect(shareOf(entry, id)).toBe(costs.find(({ project_id }) => project_id === id).labour);
  },
);

test.each([
  ['Europe/Istanbul', '2024-09-30T21:30:00Z', '2024-10-01'],
  ['America/Los_Angeles', '2024-10-01T06:30:00Z', '2024-09-30'],
  ['Pacific/Kiritimati', '2024-09-30T10:30:00Z', '2024-10-01'],
])('in %s at %s the last day that can be marked is %s', async (time_zone, instant, today) => {
  await server.setClock(instant);
  const owner = await server.signUp({ time_zone });
  const person = await owner.addStaff();
  const refused = await bulk(owner, [row(person, today), row(person, addDays(today, 1))]);
  expect(refused).toMatchObject({ status: 400, body: { fields: { 'entries.1.date': 'future_date' } } });
  await owner.mark(person, today);
  expect(await entriesOf(owner, person)).toMatchObject([{ date: today }]);
});

test('an edit and an overwrite keep the wage, and an overwrite replaces all else', async () => {
  const owner = await server.signUp();
  const [person, project] = [await owner.addStaff(), await owner.addProject()];
  await owner.mark(person, march(1, 2), { project_id: project.id, overtime_hours: 2 });
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1200', wage_from: '2020-01-01' });
  const [first] = await entriesOf(owner, person);

  await owner.patch(`/timesheet/${first.id}`, { day_type: 'half', overtime_hours: 0 });
  const saved = await bulk(
    owner,
    march(2, 3).map((date) => row(person, date, { day_type: 'half' })),
    { overwrite: true },
  );
  expect(saved.body).toMatchObject({ written: 2, skipped: 0 });
  expect(await entriesOf(owner, person)).toMatchObject([
    { amount: '500.00', project_id: project.id },
    { amount: '500.00', project_id: null, overtime_hours: 0 },
    { amount: '600.00' },
  ]);
  const moved = await owner.send('PATCH', `/timesheet/${first.id}`, { date: '2024-03-09', staff_id: person.id });
  expect(moved.body.fields).toEqual({ date: 'unknown_field', staff_id: 'unknown_field' });
});

test('an overwrite of a named version skips the day once someone has changed it', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.mark(person, march(1));
  expect(await owner.mark(person, march(1), { day_type: 'half', replaces_version: 1 })).toMatchObject({ written: 1 });
  expect(await owner.mark(person, march(1), { day_type: 'double', replaces_version: 1 })).toMatchObject({
    written: 0,
    skipped: 1,
    skipped_entries: [{ staff_name: 'Ahmet', day_type: 'half', version: 2 }],
  });
});

test.each([
  [{ day_type: 'absent', overtime_hours: 1 }, 'entries.24.overtime_hours', 'overtime_on_absent_day'],
  [{ overtime_hours: 16.5 }, 'entries.24.overtime_hours', 'overtime_range'],
  [{ overtime_hours: 1.25 }, 'entries.24.overtime_hours', 'overtime_range'],
  [{ overtime_hours: -1 }, 'entries.24.overtime_hours', 'overtime_range'],
  [{ date: '2024-03-01' }, 'entries.24.date', 'duplicate_day'],
  [{ date: '2023-01-01' }, 'entries', 'range_too_long'],
  [{ project_id: '00000000-0000-4000-8000-000000000000' }, 'entries.24.project_id', 'not_found'],
])('one row with %j refuses the whole save and is named', async (bad, path, code) => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  const good = Array.from({ length: 24 }, (_, index) => row(person, addDays('2024-03-01', index)));
  expect((await bulk(owner, [...good, row(person, '2024-03-25', bad)])).body.fields).toEqual({ [path]: code });
  expect(await entriesOf(owner, person)).toEqual([]);
});

test('days before the start date are refused unless the save moves it, and undo moves it back', async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const person = await owner.addStaff({ start_date: '2024-03-04' });
  const days = march(1, 2, 3, 4, 5).map((date) => row(person, date));

  expect((await bulk(foreman, days)).body).toMatchObject({
    code: 'before_start_date',
    params: { start_date: '2024-03-04' },
  });
  const { body: saved } = await bulk(foreman, days, { move_start_date: true });
  expect(saved.written).toBe(5);
  expect(await owner.get(`/staff/${person.id}`)).toMatchObject({ start_date: '2024-03-01', balance: '5000.00' });
  await undo(foreman, saved);
  expect(await owner.get(`/staff/${person.id}`)).toMatchObject({ start_date: '2024-03-04', balance: '0.00' });
});

test('two savers of one crew, in opposite order, write each day once', async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const crew = await Promise.all(Array.from({ length: 12 }, () => owner.addStaff()));
  for (const date of march(1, 2, 3, 4, 5, 6)) {
    const rows = crew.map((person) => row(person, date));
    const replies = await Promise.all([bulk(owner, rows), bulk(foreman, [...rows].reverse())]);
    expect(replies.map(({ body }) => [body.written, body.skipped_entries.length]).sort()).toEqual([
      [0, 12],
      [12, 0],
    ]);
  }
  expect(await balanceOf(owner, crew[0])).toBe('6000.00');
});

test('closed books refuse adding, overwriting, editing, deleting and undoing a day until they are reopened', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  const saved = await owner.mark(person, march(29));
  const [{ id }] = await entriesOf(owner, person);
  await owner.patch('/company', { closed_through: '2024-03-30' });

  for (const refused of [
    await bulk(
      owner,
      march(31, 30).map((date) => row(person, date)),
    ),
    await bulk(owner, [row(person, '2024-03-29', { day_type: 'half' })], { overwrite: true }),
    await owner.send('PATCH', `/timesheet/${id}`, { day_type: 'half' }),
    await owner.send('DELETE', `/timesheet/${id}`),
    await undo(owner, saved),
  ]) {
    expect(refused).toMatchObject({
      status: 409,
      body: { code: 'books_closed', params: { closed_through: '2024-03-30' } },
    });
  }
  await owner.patch('/company', { closed_through: null });
  await owner.delete(`/timesheet/${id}`);
  expect(await balanceOf(owner, person)).toBe('0.00');
});

test('undo takes back a save and returns what it overwrote, once', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.mark(person, march(1), { day_type: 'half', overtime_hours: 1 });
  const [{ version: _version, ...before }] = await entriesOf(owner, person);
  const { body: saved } = await bulk(
    owner,
    march(1, 2).map((date) => row(person, date)),
    { overwrite: true },
  );

  expect((await undo(await owner.addSubuser({ timesheet: 'view' }), saved)).status).toBe(403);
  await undo(owner, saved);
  expect(await entriesOf(owner, person)).toMatchObject([before]);
  expect(await balanceOf(owner, person)).toBe('625.00');
  expect((await undo(owner, saved)).body.code).toBe('already_undone');
});

test('undo is refused whole once one of its days has changed', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  const saved = await owner.mark(person, march(1, 2));
  await owner.patch(`/timesheet/${(await entriesOf(owner, person))[0].id}`, { day_type: 'half' });
  expect((await undo(owner, saved)).body.code).toBe('changed_since');
  expect(await balanceOf(owner, person)).toBe('1500.00');
});
