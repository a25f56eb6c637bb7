import { allows, view, type Rights } from '@timesheet/domain/access/permissions';
import type { Page } from '@timesheet/domain/api/route';
import type { Change, HistoryRow } from '@timesheet/domain/history/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { newestFirst, readCursor, type PageRequest } from '../db/paging';
import { matching } from '../db/table';
import { changesOf, listChanges, undoState } from './changes';
import { boundsOf, endOfHistory, type HistoryFilter } from './filters';
import { listRows, rowOrder } from './rows';

type Row = HistoryRow & Pick<Change, 'undo'>;

const holdsBox = (rights: Rights): boolean => Boolean(rights.cash_account_id) && !allows(rights, view('cash'));
const descending = (a: string, b: string): number => Number(BigInt(b) - BigInt(a));
const changesIn = (rows: Row[]): string[] => [...new Set(rows.map(({ change_id }) => change_id))];

/** The rows of the holder's box that a filter picks, from at least `most` changes before one, if there are as many. */
async function heldRows(
  db: Queries,
  rights: Rights,
  filter: HistoryFilter,
  before: string,
  most: number,
): Promise<Row[]> {
  const { rowIds, staff_id, change_id, entity, action, cash_account_id = rights.cash_account_id } = filter;
  if (cash_account_id !== rights.cash_account_id || (entity && entity !== 'cash_movements')) return [];
  // No module's history can be filtered by account without `cash`, so then every row must come from here.
  const isWhole = filter.cash_account_id !== undefined;
  const { start, end } = boundsOf(filter);
  const rows: Row[] = [];
  let last = before;
  while (changesIn(rows).length < most) {
    const { ids } = await db.one<{ ids: string[] }>(sql`
      select array(select id::text from held_changes(least(${last}::bigint, ${end}, ${change_id}::bigint + 1), ${most}, ${rowIds?.[0]}) id
                   where id >= greatest(${start}, ${change_id}::bigint)) as ids`);
    const picked = await db.all<Row>(sql`
      select h.*, ${undoState} as undo from undo_obstacles(${ids}) join held_history(${ids}, ${isWhole}) h on h.change_id = change
      where ${matching({ row_id: rowIds?.[0], action })}
        and ${staff_id ? sql`${staff_id} in (h.before ->> 'staff_id', h.after ->> 'staff_id')` : sql`true`}
      order by h.change_id desc, h.seq`);
    rows.push(...picked);
    if (ids.length < most) break;
    last = ids.at(-1) as string;
  }
  return rows;
}

function pageFrom<Item>(
  items: Item[],
  own: Page<unknown>,
  limit: number,
  cursorOf: (last: Item) => string,
): Page<Item> {
  const last = (items.length > limit || own.next_cursor) && items[limit - 1];
  return { items: items.slice(0, limit), next_cursor: last ? cursorOf(last) : null };
}

/** History as the member's modules show it, and for a holder also what happened in their box. */
export async function listRowsFor(
  db: Queries,
  rights: Rights,
  filter: HistoryFilter,
  page: PageRequest,
): Promise<Page<HistoryRow>> {
  const own = await listRows(db, filter, page);
  if (!holdsBox(rights)) return own;
  const [change_id = endOfHistory, id = '0'] = page.cursor ? readCursor(page.cursor, rowOrder) : [];
  const newest = (a: Pick<Row, 'change_id' | 'id'>, b: Row | HistoryRow): number =>
    descending(a.change_id, b.change_id) || descending(a.id, b.id);
  // One more change, since the one that the cursor is in may have no row left.
  const held = await heldRows(db, rights, filter, String(BigInt(change_id) + 1n), page.limit + 2);
  const rows = [...own.items, ...held.filter((row) => newest({ change_id, id }, row) < 0)].sort(newest);
  return pageFrom(rows, own, page.limit, (last) => `${last.change_id}_${last.id}`);
}

export async function listChangesFor(
  db: Queries,
  rights: Rights,
  filter: HistoryFilter,
  page: PageRequest,
): Promise<Page<Change>> {
  const own = await listChanges(db, filter, page);
  if (!holdsBox(rights)) return own;
  const [before = endOfHistory] = page.cursor ? readCursor(page.cursor, newestFirst) : [];
  const held = await heldRows(db, rights, filter, before, page.limit + 1);
  const changes = new Map(own.items.map((change) => [change.id, change]));
  for (const change of changesOf(held.map((row) => ({ ...row, count: 0 })))) {
    const parts = change.parts.map((part) => ({ ...part, count: part.rows.length, rows: part.rows.slice(0, 2) }));
    changes.set(change.id, { ...change, parts: [...(changes.get(change.id)?.parts ?? []), ...parts] });
  }
  const items = [...changes.values()].sort((a, b) => descending(a.id, b.id));
  return pageFrom(items, own, page.limit, ({ id }) => id);
}
