import { expect, test } from 'vitest';
import { balancesOf, keepSampleBooks, sampleBalances } from '../../testing/sample-books';
import { useServer } from '../../testing/use-server';
import { columnsOf, recount, storedTotals } from './recount';

const server = useServer();
const recounted = storedTotals.flatMap((totals) => columnsOf(totals).map((column) => [totals.table, column]));

test('every stored total is recounted', async () => {
  const stored = await server.asOwner(`
    select table_name, column_name from information_schema.columns
    where table_name in (select tablename from pg_tables where tablename like '%totals')
      and data_type in ('numeric', 'integer') and is_generated = 'NEVER'`);
  expect(stored.map(Object.values).sort()).toEqual(recounted.toSorted());
});

test('right books pass, and a drift in any total is found', async () => {
  expect(await balancesOf(await keepSampleBooks(server.origin))).toEqual(sampleBalances);
  const owner = await server.signUp();
  await owner.assign(await owner.addContractor(), '5', {
    work_item_id: (await owner.addWorkItem(await owner.addProject())).id,
  });
  await owner.post('/cash-counts', { cash_account_id: (await owner.addAccount()).id, date: owner.today, balance: '7' });
  for (const [table, column] of recounted) {
    await server.asOwner(`update ${table} set ${column} = ${column} + 1`);
    expect(await recount(server.database), column).toContainEqual(expect.stringContaining(table));
    await server.asOwner(`update ${table} set ${column} = ${column} - 1`);
  }
  expect(await recount(server.database)).toEqual([]);
});
