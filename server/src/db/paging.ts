import { day } from '@timesheet/domain/api/fields';
import type { Page } from '@timesheet/domain/api/route';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { Refusal } from '../refusal';
import type { Queries } from './database';

/** Columns that together tell rows apart. `date` holds a day, and any other a whole number. */
export interface Order {
  by: readonly string[];
  descending?: boolean;
}

export const oldestFirst: Order = { by: ['seq'] };
export const newestFirst: Order = { by: ['seq'], descending: true };
export const latestDateFirst: Order = { by: ['date', 'seq'], descending: true };

export interface PageRequest {
  limit: number;
  cursor?: string;
}

const isKeyOf = (column: string, value = ''): boolean =>
  column === 'date' ? day.safeParse(value).success : /^\d{1,18}$/.test(value);

/** The values of the order's columns in the last row of the page before. */
export function readCursor(cursor: string, order: Order): string[] {
  const keys = cursor.split('_');
  if (keys.length !== order.by.length || !order.by.every((column, index) => isKeyOf(column, keys[index]))) {
    throw Refusal.at('cursor', 'invalid_cursor');
  }
  return keys;
}

/**
 * Pages by key rather than by offset, so a late page costs what the first does and no row shows twice.
 * Several queries are merged, each read by its own index, which one query with `or` would not be.
 */
export async function pageOf<Row>(
  db: Queries,
  rows: Sql | Sql[],
  order: Order,
  { limit, cursor }: PageRequest,
): Promise<Page<Row>> {
  const keys = order.by.join(', ');
  const afterCursor = cursor
    ? sql`(${raw(keys)}) ${raw(order.descending ? '<' : '>')} (${join(readCursor(cursor, order))})`
    : sql`true`;
  const sorted = raw(order.by.map((column) => (order.descending ? `${column} desc` : column)).join(', '));
  const firstOf = (part: Sql): Sql =>
    sql`select * from (${part}) listed where ${afterCursor} order by ${sorted} limit ${limit + 1}`;
  const found = await db.all<Row & Record<string, unknown>>(
    firstOf(Array.isArray(rows) ? join(rows.map(firstOf), ') union all (', '(', ')') : rows),
  );
  const last = found.length > limit ? found[limit - 1] : undefined;
  return { items: found.slice(0, limit), next_cursor: last ? order.by.map((column) => last[column]).join('_') : null };
}
