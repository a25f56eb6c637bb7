import type { Page } from '@timesheet/domain/api/route';
import { movementKinds } from '@timesheet/domain/cash/rules';
import { historyEntities, type HistoryEntity, type HistoryRow } from '@timesheet/domain/history/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';
import { pageOf, readCursor, type Order, type PageRequest } from '../db/paging';
import { matching } from '../db/table';

export interface HistoryFilter {
  entity?: HistoryEntity;
  change_id?: string;
  rowIds?: readonly string[];
}

/** A change's id, and a row's place within it. */
type Place = readonly [change: Sql | string, seq: string];

/** Later than any change. */
export const endOfHistory = '9'.repeat(18);

const order: Order = { by: ['change_id', 'seq'], descending: true };

const topicsOf = (entity: HistoryEntity): readonly string[] => (entity === 'cash_movements' ? movementKinds : [entity]);

/** The `change_id` and `seq` of the newest rows before a place. Each filter reads the index that suits it. */
export function keysBefore({ entity, change_id, rowIds }: HistoryFilter, [change, seq]: Place, most: number): Sql {
  const newest = (condition: Sql): Sql => sql`
    select change_id, seq from history
    where ${condition} and ${matching({ entity, change_id })} and (change_id, seq) < (${change}, ${seq})
    order by change_id desc, seq desc limit ${most}`;

  if (rowIds) {
    return sql`
      select found.* from unnest(${rowIds}::uuid[]) wanted, lateral (${newest(sql`row_id = wanted`)}) found
      order by change_id desc, seq desc limit ${most}`;
  }
  if (change_id) return newest(sql`true`);
  const topics = (entity ? [entity] : historyEntities).flatMap(topicsOf);
  return sql`select * from latest_history(${topics}, ${change}, ${seq}, ${most})`;
}

/** The limit makes each key a condition inside the masking view, which a join would read whole. */
export const rowsAt = (keys: Sql): Sql => sql`
  select found.* from (${keys}) wanted,
    lateral (select * from history_rows where change_id = wanted.change_id and seq = wanted.seq limit 1) found`;

export function listRows(
  db: Queries,
  filter: HistoryFilter,
  { limit, cursor }: PageRequest,
): Promise<Page<HistoryRow>> {
  const [change = endOfHistory, seq = '0'] = cursor ? readCursor(cursor, order) : [];
  return pageOf(db, rowsAt(keysBefore(filter, [change, seq], limit + 1)), order, { limit });
}
