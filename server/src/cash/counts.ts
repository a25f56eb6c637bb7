import type { AnswerOf, Received } from '@timesheet/domain/api/route';
import type { NewMovement } from '@timesheet/domain/cash/contract';
import { countRoutes, type CountChange } from '@timesheet/domain/cash/counts';
import type { Money } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import { currentChange } from '../db/current-change';
import type { Queries } from '../db/database';
import { latestDateFirst } from '../db/paging';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';

const counts = new Table(countRoutes.list, 'cash_counts', 'cash_count_rows', latestDateFirst);

async function addCount(
  db: Queries,
  { expected_balance, ...count }: Received<typeof countRoutes.create>['body'],
): Promise<AnswerOf<typeof countRoutes.create>> {
  const { cash_account_id, date, balance } = count;
  const book = await db.first<{ balance: Money; replaces: string | null }>(sql`
    select balance - (select coalesce(sum(amount), 0) from book_totals where cash_account_id = a.id and date > ${date}) as balance,
           (select id from cash_counts where cash_account_id = a.id and date = ${date}) as replaces
    from cash_account_rows a where id = ${cash_account_id}`);
  if (!book) throw Refusal.at('cash_account_id', 'not_found');
  if (expected_balance !== undefined && expected_balance !== book.balance)
    throw Refusal.at('expected_balance', 'balance_moved', { balance: book.balance });

  const saved = await (book.replaces ? counts.update(db, book.replaces, { balance }) : counts.create(db, count));
  return { ...saved, ...(await currentChange(db)) };
}

/** A movement that waited on a device stands at the time that it was kept, unless its sender says otherwise. */
export async function placeKept(db: Queries, movements: NewMovement[]): Promise<Omit<NewMovement, 'kept_at'>[]> {
  const placed = [];
  for (const { kept_at, ...movement } of movements) {
    if (kept_at && movement.before_count === undefined) {
      const later = await db.first(sql`
        select from cash_counts
        where cash_account_id = ${movement.cash_account_id} and date = ${movement.date} and created_at > ${kept_at}`);
      movement.before_count = later !== undefined;
    }
    placed.push(movement);
  }
  return placed;
}

export const countEndpoints: Endpoint[] = [
  ...crudEndpoints(counts, { list: countRoutes.list, remove: countRoutes.remove }),
  endpoint(countRoutes.create, ({ db, body }) => addCount(db, body)),
  endpoint(countRoutes.get, async ({ db, id }) => ({
    ...(await counts.get(db, id)),
    changes: await db.all<CountChange>(sql`
      select * from count_change_rows where count_seq = (select seq from cash_counts where id = ${id}) order by seq`),
  })),
];
