import type { Only } from '@timesheet/domain/api/route';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import type { Queries } from './database';
import type { Relations } from './relations';

export interface Inserted {
  /** In the order of the rows. */
  ids: string[];
  change_id: string;
}

/** For each table, the SQL of the defaults of its columns that cannot be null. The schema is fixed while a server runs. */
const knownDefaults = new Map<string, Map<string, string>>();

async function defaultsOf(db: Queries, table: string): Promise<Map<string, string>> {
  const known = knownDefaults.get(table);
  if (known) return known;
  const columns = await db.all<{ name: string; value: string }>(sql`
    select attname as name, pg_get_expr(adbin, adrelid) as value
    from pg_attribute join pg_attrdef on adrelid = attrelid and adnum = attnum
    where attrelid = ${table}::text::regclass and attnotnull`);
  const defaults = new Map(columns.map(({ name, value }) => [name, value]));
  knownDefaults.set(table, defaults);
  return defaults;
}

/**
 * Adds rows in one statement. The columns come from the rows themselves, so no value can be left behind: one without a
 * column is a compile error. A row that lacks another's column gets null there, or, if the column forbids null, its
 * default, which is worked out once.
 */
export async function insertRows<Name extends keyof Relations, Given extends object>(
  db: Queries,
  table: Name,
  rows: readonly Only<Given, Relations[Name]>[],
): Promise<Inserted> {
  const given = new Set<string>();
  for (const row of rows) for (const name in row) if (Reflect.get(row, name) !== undefined) given.add(name);
  const names = [...given].sort();
  const defaults = await defaultsOf(db, table);
  const values = names.map((name) =>
    defaults.has(name)
      ? `coalesce(${pg.escapeIdentifier(name)}, (select ${defaults.get(name)}))`
      : pg.escapeIdentifier(name),
  );
  const target = raw(pg.escapeIdentifier(table));
  return db.one<Inserted>(sql`
    with added as (
      insert into ${target} (${raw(names.map(pg.escapeIdentifier).join(', '))})
      select ${raw(values.join(', '))} from json_populate_recordset(null::${target}, ${JSON.stringify(rows)})
      returning id, seq)
    select json_agg(id order by seq) as ids, current_change() as change_id from added`);
}
