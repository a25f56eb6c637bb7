import pg from 'pg';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';

/** By table, as `public.wages`. */
export type RowCounts = Record<string, number>;

export async function tablesOf(db: Queries): Promise<string[]> {
  const tables = await db.all<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'private')`);
  return tables.map(({ name }) => name);
}

export async function countRows(db: Queries): Promise<RowCounts> {
  const counts = (await tablesOf(db)).map(
    (table) => `select ${pg.escapeLiteral(table)} as name, count(*) from ${table}`,
  );
  const tables = await db.script<{ name: string; count: string }>(counts.join(' union all '));
  return Object.fromEntries(tables.map(({ name, count }) => [name, Number(count)]));
}

export function requireCounts(found: RowCounts, expected: RowCounts): void {
  const differences = Object.entries(expected)
    .filter(([table, count]) => found[table] !== count)
    .map(([table, count]) => `${table} has ${found[table] ?? 'none'} of its ${count} rows`);
  if (differences.length > 0) throw new Error(`The copy is not whole: ${differences.join(', ')}.`);
}
