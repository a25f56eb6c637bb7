import type { Received } from '@timesheet/domain/api/route';
import type { BalanceMove, historyRoutes, Undone, UndoPreview } from '@timesheet/domain/history/contract';
import { zero, type Money } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { Refusal } from '../refusal';
import { daysLeftBehind } from '../staff/repricing';
import { planAfreshIfLarge } from '../upkeep/tidy';

type Balance = Pick<BalanceMove, 'type' | 'id' | 'name' | 'date'> & { balance: Money };

/** Every balance that the member may see. */
async function readBalances(db: Queries): Promise<Map<string, Balance>> {
  const rows = await db.all<Balance>(sql`
    select 'staff' as type, id, name, balance, null::date as date from staff_rows where balance is not null
    union all select 'contractor', id, name, balance, null from contractor_rows
    union all select 'project', id, name, balance, null from taken_project_rows where balance is not null
    union all select 'account', id, name, balance, null from cash_account_rows
    union all select 'count', id, (select name from cash_accounts a where a.id = cash_account_id), difference, date
              from count_totals`);
  return new Map(rows.map((row) => [row.id, row]));
}

async function undoChange(db: Queries, change: string): Promise<Undone> {
  const size = sql`select coalesce(sum(row_count), 0)::int as rows from history_parts where change_id = ${change}`;
  await planAfreshIfLarge(db, (await db.one<{ rows: number }>(size)).rows);
  const { undone } = await db.one<Undone>(sql`select undo_change(${change}) as undone`);
  return { undone, to_reprice: await daysLeftBehind(db) };
}

/** The standing movements that this request has put back once more. */
const readRepeats = (db: Queries): Promise<NonNullable<UndoPreview['repeats']>> =>
  db.all(sql`
    with restored as materialized (
      select row_id from history
      where change_id = (select current_change()) and entity = 'cash_movements' and action = 'create')
    select coalesce(m.party_name, (select name from cash_accounts where id = m.cash_account_id)) as name, m.date, m.amount
    from restored, lateral (select * from movement_rows where id = row_id limit 1) m
    where exists (
      select from (select * from cash_movements where ref_id = m.ref_id and date = m.date
                   union all
                   select * from cash_movements
                   where m.kind = 'other_expense' and cash_account_id = m.cash_account_id and date = m.date offset 0) other
      where (other.kind, other.direction, other.amount) = (m.kind, m.direction, m.amount)
        and other.id not in (select row_id from restored))
    order by m.seq`);

/** Really undoes the change and rolls that back, so that the preview and its refusals are those of the undo itself. */
export async function previewUndo(db: Queries, change: string): Promise<UndoPreview> {
  const before = await readBalances(db);
  await db.script('savepoint preview');
  const { to_reprice } = await undoChange(db, change);
  const repeats = await readRepeats(db);
  const after = await readBalances(db);
  await db.script('rollback to savepoint preview');
  const items = [...new Map([...before, ...after]).values()]
    .map(({ type, id, name, date }) => ({
      type,
      id,
      name,
      date: date ?? undefined,
      before: before.get(id)?.balance ?? zero,
      after: after.get(id)?.balance ?? zero,
    }))
    .filter((move) => move.before !== move.after);
  return { items, to_reprice, repeats: repeats.length > 0 ? repeats : undefined };
}

export async function undo(
  db: Queries,
  { change_id, expected_balances }: Received<typeof historyRoutes.undo>['body'],
): Promise<Undone> {
  if (expected_balances) {
    const balances = await readBalances(db);
    if (expected_balances.some(({ id, balance }) => (balances.get(id)?.balance ?? zero) !== balance)) {
      throw new Refusal('balance_moved');
    }
  }
  return undoChange(db, change_id);
}
