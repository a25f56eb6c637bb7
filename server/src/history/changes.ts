import type { Page } from '@timesheet/domain/api/route';
import { historyEntities, type Change, type ChangePart, type HistoryRow } from '@timesheet/domain/history/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { newestFirst, readCursor, type PageRequest } from '../db/paging';
import {
  endOfHistory,
  keysBefore,
  partsOfChange,
  picksWholeParts,
  rowsOfChange,
  wholeChangesBefore,
  type HistoryFilter,
} from './filters';
import { wantedRow } from './rows';

/** One of the first rows of a part, with the part's size and its change's state. */
type FirstRow = HistoryRow & Pick<ChangePart, 'count'> & Pick<Change, 'undo'> & { obstacle: string | null };

export const undoState = sql`case when obstacle is null then 'possible' when obstacle = 'already_undone' then 'done' end`;

async function changesBefore(db: Queries, filter: HistoryFilter, before: string, most: number): Promise<string[]> {
  // The walk steps from each change to the one before, so that a large save costs one step.
  const walk = sql`
    with recursive walked (id) as (
      select ${before}::bigint
      union all
      select earlier.change_id from walked, lateral (${keysBefore(filter, [sql`walked.id`, '0'], 1)}) earlier
    )
    select id as change_id from walked offset 1 limit ${most}`;
  const isDirect = picksWholeParts(filter) && !filter.change_id;
  const found = await db.all<{ change_id: string }>(
    isDirect ? wholeChangesBefore(filter, sql`${before}::bigint`, most) : walk,
  );
  return found.map(({ change_id }) => change_id);
}

/** In the order that they are shown: by change, then by part. */
function firstRowsOf(db: Queries, changeIds: string[], filter: HistoryFilter): Promise<FirstRow[]> {
  const counted = picksWholeParts(filter)
    ? sql`select entity, action, seq, case when seq = first_seqs[1] then row_count end as row_count
          from (${partsOfChange(filter, sql`change`)}) parts, unnest(first_seqs) seq`
    : sql`select entity, action, seq, 1 as row_count from (${rowsOfChange(filter, sql`change`)}) picked`;
  return db.all(sql`
    select found.*, wanted.count, obstacle, ${undoState} as undo
    from (select change as change_id, obstacle, count, unnest(first_seqs) as seq
          from undo_obstacles(${changeIds}),
               lateral (select entity, action, sum(row_count)::int as count, (array_agg(seq order by seq))[1:2] as first_seqs
                        from (${counted}) counted group by entity, action) part
          order by change desc, array_position(${historyEntities}::text[], entity), action, seq) wanted, ${wantedRow}`);
}

export function changesOf(rows: Omit<FirstRow, 'obstacle'>[]): Change[] {
  const changes = new Map<string, Change>();
  for (const row of rows) {
    const { change_id: id, at, changed_by, changed_by_name, undoes, undo, entity, action, count } = row;
    const change = changes.get(id) ?? { id, at, changed_by, changed_by_name, undoes, undo, put_back: null, parts: [] };
    changes.set(id, change);
    const part = change.parts.at(-1);
    if (part?.entity === entity && part.action === action) part.rows.push(row);
    else change.parts.push({ entity, action, count, rows: [row] });
    if (action === 'delete') change.put_back = undo;
  }
  return [...changes.values()];
}

/** By the id of the change that each is in the way of. */
async function rowsInTheWay(db: Queries, rows: FirstRow[]): Promise<Map<string, HistoryRow>> {
  const blocked = new Set(rows.flatMap(({ obstacle, change_id }) => (obstacle === 'changed_since' ? change_id : [])));
  if (blocked.size === 0) return new Map();
  const found = await db.all<HistoryRow & { blocked: string }>(
    sql`select * from unnest(${[...blocked]}::bigint[]) blocked, row_in_the_way(blocked)`,
  );
  return new Map(found.map((row) => [row.blocked, row]));
}

export async function listChanges(db: Queries, filter: HistoryFilter, page: PageRequest): Promise<Page<Change>> {
  const [before = endOfHistory] = page.cursor ? readCursor(page.cursor, newestFirst) : [];
  const found = await changesBefore(db, filter, before, page.limit + 1);
  const ids = found.slice(0, page.limit);
  const rows = await firstRowsOf(db, ids, filter);
  const inTheWay = await rowsInTheWay(db, rows);
  const items = changesOf(rows).map((change) => ({ ...change, in_the_way: inTheWay.get(change.id) }));
  return { items, next_cursor: found.length > page.limit ? (ids.at(-1) ?? null) : null };
}
