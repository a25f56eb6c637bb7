import { expect, test } from 'vitest';
import {
  enteredAnew,
  entriesOfRow,
  entryFields,
  everyoneOf,
  joinHalves,
  tickAll,
  tickOnly,
  totalsOf,
  withChange,
} from './crew-draft';
import { groupCrew } from './crew-groups';
import { rangeProblem, usualRanges } from './past-days';
import { fullDay, mergeMarks } from './rules';

const date = '2024-03-01';
const half = { ...fullDay, day_type: 'half' };
const person = (id, fields = {}) => ({ id, start_date: date, daily_wage: '333.33', entry: null, ...fields });

test('Everyone keeps exceptions, and passes by the entered and those who had not started', () => {
  const crew = [person('a'), person('b'), person('c', { entry: {} }), person('d', { start_date: '2024-03-02' })];
  expect(tickAll({ b: half }, everyoneOf(crew, date))).toEqual({ a: fullDay, b: half });
});

test('repeating a crew unticks the others, but not an exception', () => {
  const crew = [person('a'), person('b'), person('c')];
  expect(tickOnly({ a: fullDay, b: half }, crew, date, new Set(['c', 'gone']))).toEqual({ b: half, c: fullDay });
});

test('two half days make a full one that keeps the standing overtime', () => {
  const overtime = { overtime_hours: 2, overtime_rate: 3 };
  expect(joinHalves(half, { ...half, ...overtime, version: 4 })).toEqual({
    day_type: 'full',
    ...overtime,
    replaces_version: 4,
    place: 'shared',
  });
});

test('a half that was joined to a day since deleted is entered anew as a half', () => {
  expect(enteredAnew(joinHalves(half, { ...half, id: 'e', version: 4 }))).toEqual(half);
});

test('a skipped row names the day in its way, and takes nothing from it', () => {
  const row = { staff_id: 'a', entry: { id: 'e', version: 2, project_id: 'theirs', note: 'Rain' } };
  expect(entriesOfRow(row, half, date, 'mine')).toEqual([
    { ...half, staff_id: 'a', date, project_id: 'mine', second_project_id: null, note: null, replaces_id: 'e' },
  ]);
});

test('of two edits of one day, each keeps what it changed, unless an absent day would get overtime', () => {
  const [absent, longer] = [
    { ...fullDay, day_type: 'absent' },
    { ...fullDay, overtime_hours: 2 },
  ];
  expect(mergeMarks(fullDay, half, fullDay)).toEqual(half);
  expect(mergeMarks(fullDay, half, longer)).toEqual({ ...half, overtime_hours: 2 });
  expect(mergeMarks(fullDay, absent, longer)).toEqual(longer);
  expect(mergeMarks(fullDay, longer, absent)).toEqual(absent);
});

test('totals add rounded amounts, leave out what will be skipped, and are never partial', () => {
  const crew = [person('a'), person('b'), person('c', { entry: { version: 1 } })];
  expect(totalsOf(crew, () => half)).toEqual({ written: 2, skipped: 1, days: 1, amount: '333.34' });
  expect(totalsOf(crew, ({ id }) => ({ ...half, overtime_hours: id === 'a' ? 17 : 0 })).amount).toBeNull();
});

test('a week starts on Monday, also when today is Sunday', () => {
  expect(usualRanges('2024-03-03')).toEqual({
    thisWeek: { from: '2024-02-26', to: '2024-03-03' },
    lastWeek: { from: '2024-02-19', to: '2024-02-25' },
    thisMonth: { from: '2024-03-01', to: '2024-03-03' },
    lastMonth: { from: '2024-02-01', to: '2024-02-29' },
  });
});

test.each([
  ['2023-03-02', date, undefined],
  ['2023-03-01', date, 'range_too_long'],
  [date, '2024-03-02', 'future_date'],
  [date, '2024-02-29', 'ends_before_start'],
])('past days from %s to %s: %s', (from, to, problem) => {
  expect(rangeProblem({ from, to }, date)).toBe(problem);
});

test('overtime for all leaves a half day half, and the absent without any', () => {
  const ticks = [fullDay, half, { ...fullDay, day_type: 'absent' }].map((tick) =>
    withChange(tick, { overtime_hours: 2 }),
  );
  expect(ticks.map(({ day_type, overtime_hours }) => `${day_type} ${overtime_hours}`)).toEqual([
    'full 2',
    'half 2',
    'absent 0',
  ]);
});

test.each([
  [{}, ['A', 'B', 'rain']],
  [{ day_type: 'half' }, ['A', null, 'rain']],
  [{ note: '' }, ['A', 'B', null]],
  [{ place: 'moved' }, ['C', 'B', 'rain']],
  [{ place: 'shared' }, ['A', 'C', 'rain']],
])('overwriting a split day with %j on site C leaves %j', (change, left) => {
  const saved = entryFields({ ...fullDay, ...change }, { project_id: 'A', second_project_id: 'B', note: 'rain' }, 'C');
  expect([saved.project_id, saved.second_project_id, saved.note]).toEqual(left);
});

test("a site's own crew is those who usually work there, unless it has none yet", () => {
  const at = (id, usual_project_id, fields = {}) => person(id, { usual_project_id, last_worked_on: null, ...fields });
  const crew = [at('a', 'A'), at('b', 'B'), at('new', null), at('lent', 'A', { entry: { project_id: 'B' } })];
  const own = (site, people = crew) => groupCrew(people, date, site).own.map(({ id }) => id);
  expect(own('A')).toEqual(['a']);
  expect(own('B')).toEqual(['b', 'lent']);
  expect(own('C')).toEqual(['a', 'b', 'new']);
  expect(own(null)).toEqual(['a', 'b', 'new', 'lent']);
  expect(own('A', [crew[0], crew[2]])).toEqual(['a', 'new']);
});
