import type { Page } from '@timesheet/domain/api/route';
import type { HistoryRow } from '@timesheet/domain/history/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';
import { pageOf, readCursor, type Order, type PageRequest } from '../db/paging';
import { endOfHistory, keysBefore, type HistoryFilter } from './filters';

export const rowOrder: Order = { by: ['change_id', 'seq'], descending: true };

/** The row at each `wanted` key. The limit makes the key a condition inside the view, which a join would read whole. */
export const wantedRow: Sql = sql`
  lateral (select * from history_rows where change_id = wanted.change_id and seq = wanted.seq limit 1) found`;

export function listRows(
  db: Queries,
  filter: HistoryFilter,
  { limit, cursor }: PageRequest,
): Promise<Page<HistoryRow>> {
  const [change = endOfHistory, seq = '0'] = cursor ? readCursor(cursor, rowOrder) : [];
  const keys = keysBefore(filter, [change, seq], limit + 1);
  return pageOf(db, sql`select found.* from (${keys}) wanted, ${wantedRow}`, rowOrder, { limit });
}
