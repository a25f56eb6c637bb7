// The app works these rules out before it saves, so each is written in TypeScript as well as in SQL.
import { addDays } from '@timesheet/domain/calendar/dates';
import { isPaymentKind, movementKinds, partyModules } from '@timesheet/domain/cash/rules';
import { adjustmentKinds } from '@timesheet/domain/staff/contract';
import { effectOf, wageOn } from '@timesheet/domain/staff/rules';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { useServer } from '../testing/use-server';

const server = useServer();
const each = async (query) => (await server.database.connect((db) => db.all(query))).map(({ value }) => value);

test('wageOn picks the wage that the database copies into a day', async () => {
  const owner = await server.signUp();
  const day = (offset) => addDays('2026-01-01', offset);
  const offset = fc.integer({ min: 0, max: 11 });
  for (const [start, changes] of fc.sample(fc.tuple(offset, fc.array(offset, { maxLength: 4 })), {
    seed: 1,
    numRuns: 20,
  })) {
    const { id } = await owner.addStaff({ start_date: day(start) });
    for (const [index, from] of changes.entries())
      await owner.patch(`/staff/${id}`, { daily_wage: `${2000 + index}`, wage_from: day(from) });
    const wages = (await owner.get(`/wages?staff_id=${id}`)).items;
    const days = (await owner.get(`/timesheet/days?staff_id=${id}&from=${day(-1)}&to=${day(12)}`)).items;
    expect(days.map(({ date }) => wageOn(wages, date).amount)).toEqual(days.map(({ daily_wage }) => daily_wage));
  }
});

test.each(adjustmentKinds)('effectOf is what an adjustment of kind %s adds to the balance', async (kind) => {
  const owner = await server.signUp();
  const { id } = await owner.addStaff();
  const adjustment = await owner.post('/staff-adjustments', { staff_id: id, date: owner.today, kind, amount: '12.50' });
  expect((await owner.get(`/staff/${id}`)).balance).toBe(effectOf(adjustment));
});

test('partyModules names the module that party_module does', async () => {
  expect(await each(sql`select party_module(unnest(${movementKinds}::text[])) as value`)).toEqual(
    movementKinds.map((kind) => (isPaymentKind(kind) ? partyModules[kind] : 'cash')),
  );
});
