import type { Received } from '@timesheet/domain/api/route';
import type { BalanceMove, historyRoutes } from '@timesheet/domain/history/contract';
import type { Money } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { Refusal } from '../refusal';
import { planAfreshIfLarge } from '../upkeep/tidy';

type Balance = Pick<BalanceMove, 'type' | 'id' | 'name'> & { balance: Money };

/** Every balance that the member may see. */
async function readBalances(db: Queries): Promise<Map<string, Balance>> {
  const rows = await db.all<Balance>(sql`
    select 'staff' as type, id, name, balance from staff_rows where balance is not null
    union all select 'contractor', id, name, balance from contractor_rows
    union all select 'project', id, name, balance from taken_project_rows where balance is not null
    union all select 'account', id, name, balance from cash_account_rows`);
  return new Map(rows.map((row) => [row.id, row]));
}

async function undoChange(db: Queries, change: string): Promise<{ undone: number }> {
  const size = sql`select coalesce(sum(row_count), 0)::int as rows from history_parts where change_id = ${change}`;
  await planAfreshIfLarge(db, (await db.one<{ rows: number }>(size)).rows);
  return db.one(sql`select undo_change(${change}) as undone`);
}

/** Really undoes the change and rolls that back, so that the preview and its refusals are those of the undo itself. */
export async function previewUndo(db: Queries, change: string): Promise<BalanceMove[]> {
  const before = await readBalances(db);
  await db.script('savepoint preview');
  await undoChange(db, change);
  const after = await readBalances(db);
  await db.script('rollback to savepoint preview');
  return [...new Map([...before, ...after]).values()]
    .map(({ type, id, name }) => ({
      ...{ type, id, name },
      before: before.get(id)?.balance ?? '0.00',
      after: after.get(id)?.balance ?? '0.00',
    }))
    .filter((move) => move.before !== move.after);
}

export async function undo(
  db: Queries,
  { change_id, expected_balances }: Received<typeof historyRoutes.undo>['body'],
): Promise<{ undone: number }> {
  if (expected_balances) {
    const balances = await readBalances(db);
    if (expected_balances.some(({ id, balance }) => (balances.get(id)?.balance ?? '0.00') !== balance)) {
      throw new Refusal('balance_moved');
    }
  }
  return undoChange(db, change_id);
}
