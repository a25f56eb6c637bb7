// Carries a database's rows to another, of either engine and any PostgreSQL version.
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { inTransaction, type Database, type Queries } from '../db/database';
import { appliedScripts, applyMigrations, beginSchemaChange, compareHistory, upgrade } from '../upkeep/migrate';
import type { Applied } from '../upkeep/sql-files';

export interface Rows {
  table: string;
  columns: string[];
  /** Each value in PostgreSQL's text form. */
  rows: (string | null)[][];
}
export type Part = Rows | { sequence: string; value: string };

export interface Contents {
  history: Applied[];
  parts: AsyncIterable<Part>;
}

export const rowsInBatch = 2000;

async function tablesOf(db: Queries): Promise<string[]> {
  const tables = await db.all<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'private')`);
  return tables.map(({ name }) => name);
}

async function storedColumnTypes(db: Queries, table: string): Promise<Map<string, string>> {
  const columns = await db.all<{ name: string; type: string }>(sql`
    select attname as name, format_type(atttypid, atttypmod) as type from pg_attribute
    where attrelid = ${table}::regclass and attnum > 0 and not attisdropped and attgenerated = ''`);
  return new Map(columns.map(({ name, type }) => [name, type]));
}

async function* partsOf(db: Queries): AsyncGenerator<Part> {
  for (const table of await tablesOf(db)) {
    const columns = [...(await storedColumnTypes(db, table)).keys()];
    const values = columns.map((column) => `${pg.escapeIdentifier(column)}::text`);
    await db.script(
      `declare reading no scroll cursor for select json_build_array(${values.join()}) as row from ${table}`,
    );
    for (;;) {
      const batch = await db.script<{ row: Rows['rows'][number] }>(`fetch ${rowsInBatch} from reading`);
      if (batch.length === 0) break;
      yield { table, columns, rows: batch.map(({ row }) => row) };
    }
    await db.script('close reading');
  }
  yield* await db.all<Part>(sql`
    select format('%I.%I', schemaname, sequencename) as sequence, last_value::text as value from pg_sequences
    where last_value is not null`);
}

/** `db` must be in a transaction. */
export const contentsOf = async (db: Queries): Promise<Contents> => ({
  history: await appliedScripts(db),
  parts: partsOf(db),
});

async function insertRows(db: Queries, { table, columns, rows }: Rows): Promise<void> {
  const types = await storedColumnTypes(db, table);
  const values = columns.map((column, index) => `(item ->> ${index})::${types.get(column)}`);
  await db.run(sql`
    insert into ${raw(table)} (${raw(columns.map(pg.escapeIdentifier).join())}) overriding system value
    select ${raw(values.join())} from jsonb_array_elements(${JSON.stringify(rows)}) item`);
}

/**
 * Fills an empty database, all or nothing. The rows go into the tables that the source had, and are then upgraded,
 * so policies, grants and default privileges are those of a new installation, whichever role owns it.
 */
export async function loadContents(target: Database, { history, parts }: Contents): Promise<void> {
  if (history.length === 0) throw new Error('The source holds no data of this product.');
  const comparison = await compareHistory(history);
  const load = async (db: Queries): Promise<void> => {
    if ((await tablesOf(db)).length > 0) {
      throw new Error('The target database is not empty, and nothing was changed. Point DATABASE_URL at a new one.');
    }
    await applyMigrations(db, comparison.done);
    const tables = await tablesOf(db);
    // Rows arrive in any order, with their totals and history. Adding the keys again checks every reference.
    const keys = await db.all<{ dropping: string; adding: string }>(sql`
      select format('alter table %s drop constraint %I;', conrelid::regclass, conname) as dropping,
             format('alter table %s add constraint %I %s;', conrelid::regclass, conname, pg_get_constraintdef(oid)) as adding
      from pg_constraint where contype = 'f' and conrelid = any (${tables}::regclass[]) order by oid`);
    await db.script(keys.map((key) => key.dropping).join(''));
    await db.script(`truncate ${tables.join()}`);
    for await (const part of parts) {
      if ('sequence' in part) await db.run(sql`select setval(${part.sequence}, ${part.value})`);
      else await insertRows(db, part);
    }
    await db.script(keys.map((key) => key.adding).join(''));
    // This copy has no backup of its own yet.
    await db.script('update private.backups set last_good_at = null, failed_at = null');
    await upgrade(db, comparison);
  };
  await inTransaction(target, load, beginSchemaChange);
}
