import { expect, test } from 'vitest';
import { addDays } from '@timesheet/domain/calendar/dates';
import { useServer } from '../../testing/use-server';
import { tidy } from './tidy';

const server = useServer();
const count = async (table) => (await server.asOwner(`select from ${table}`)).length;

test('answers outlast a week, and expired answers and sessions are deleted', async () => {
  await server.setClock('2026-01-01');
  const owner = await server.signUp();
  await owner.send('POST', '/cash-accounts', { name: 'Kasa', type: 'cash' }, { 'idempotency-key': 'k' });
  for (const [day, answers, sessions] of [
    ['2026-01-09', 1, 1],
    ['2026-01-30', 0, 1],
    ['2026-02-01', 0, 0],
  ]) {
    await server.setClock(day);
    await tidy(server.database);
    expect([await count('private.answers'), await count('private.sessions')]).toEqual([answers, sessions]);
  }
});

test('a table is analysed soon after it grows', async () => {
  const owner = await server.signUp();
  await owner.mark(
    await owner.addStaff(),
    Array.from({ length: 366 }, (_, day) => addDays('2024-01-01', day)),
  );
  await expect
    .poll(() => count(`pg_stats where tablename = 'timesheet_entries'`), { timeout: 20_000 })
    .toBeGreaterThan(0);
});

test.runIf(!process.env.TEST_DATABASE_URL)('the embedded engine is vacuumed and checkpointed', async () => {
  await server.asOwner('create table scratch as select generate_series(1, 5000); delete from scratch');
  await tidy(server.database);
  expect(
    await server.asOwner(
      `select pg_relation_size('scratch')::int as size, pg_current_wal_lsn() - redo_lsn < 1024 as fresh from pg_control_checkpoint()`,
    ),
  ).toEqual([{ size: 0, fresh: true }]);
});
