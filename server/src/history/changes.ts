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
import { rowsAt } from './rows';

interface CountedPart extends Omit<ChangePart, 'rows'> {
  change_id: string;
  first_seqs: string[];
}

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

function partsOf(db: Queries, changeIds: string[], filter: HistoryFilter): Promise<CountedPart[]> {
  const counted = picksWholeParts(filter)
    ? sql`select entity, action, seq, case when seq = first_seqs[1] then row_count end as row_count
          from (${partsOfChange(filter, sql`change`)}) parts, unnest(first_seqs) seq`
    : sql`select entity, action, seq, 1 as row_count from (${rowsOfChange(filter, sql`change`)}) picked`;
  return db.all(sql`
    select change as change_id, part.*
    from unnest(${changeIds}::bigint[]) change,
         lateral (select entity, action, sum(row_count)::int as count, (array_agg(seq order by seq))[1:2]::text[] as first_seqs
                  from (${counted}) counted group by entity, action) part
    order by array_position(${historyEntities}::text[], part.entity), part.action`);
}

async function undoStatesOf(db: Queries, changeIds: string[]): Promise<Map<string, Change['undo']>> {
  const states = await db.all<Pick<Change, 'id' | 'undo'>>(sql`
    select change as id, case when obstacle is null then 'possible' when obstacle = 'already_undone' then 'done' end as undo
    from undo_obstacles(${changeIds})`);
  return new Map(states.map(({ id, undo }) => [id, undo]));
}

async function firstRowsOf(db: Queries, parts: CountedPart[]): Promise<Map<string, HistoryRow>> {
  const changeIds = parts.flatMap((part) => part.first_seqs.map(() => part.change_id));
  const seqs = parts.flatMap((part) => part.first_seqs);
  const rows = await db.all<HistoryRow>(
    rowsAt(sql`select * from unnest(${changeIds}::bigint[], ${seqs}::bigint[]) keys (change_id, seq)`),
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export async function listChanges(db: Queries, filter: HistoryFilter, page: PageRequest): Promise<Page<Change>> {
  const [before = endOfHistory] = page.cursor ? readCursor(page.cursor, newestFirst) : [];
  const found = await changesBefore(db, filter, before, page.limit + 1);
  const ids = found.slice(0, page.limit);
  const counted = await partsOf(db, ids, filter);
  const rows = await firstRowsOf(db, counted);
  const undoStates = await undoStatesOf(db, ids);

  const items = ids.flatMap((id): Change[] => {
    const parts = counted
      .filter((part) => part.change_id === id)
      .map((part) => ({ ...part, rows: part.first_seqs.flatMap((seq) => rows.get(seq) ?? []) }));
    const first = parts[0]?.rows[0];
    const undo = undoStates.get(id) ?? null;
    const deletes = parts.some((part) => part.action === 'delete');
    return first ? [{ ...first, id, parts, undo, put_back: deletes ? undo : null }] : [];
  });
  return { items, next_cursor: found.length > page.limit ? (ids.at(-1) ?? null) : null };
}
