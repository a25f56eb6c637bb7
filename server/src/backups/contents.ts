// Carries a database's rows to another, of either engine and any PostgreSQL version.
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { inTransaction, type Database, type Queries } from '../db/database';
import { log } from '../log';
import { appliedScripts, applyMigrations, beginSchemaChange, compareHistory, upgrade } from '../upkeep/migrate';
import type { Applied } from '../upkeep/sql-files';
import { countRows, requireCounts, tablesOf, type RowCounts } from './row-counts';

export interface Rows {
  table: string;
  columns: string[];
  /** Each value in PostgreSQL's text form. */
  rows: (string | null)[][];
}
/** Every table and sequence has at least one part. A sequence that was never used has no value. */
export type Part = Rows | { sequence: string; value: string | null };

export interface Contents {
  history: Applied[];
  parts: AsyncIterable<Part>;
  /** The first release's backups have none. */
  counts?: RowCounts;
}

export const bytesInBatch = 2 * 1024 * 1024;

/** A cursor is fetched by rows, so rows are read in classes of size, and fewer at a time the larger they are. */
const sizeClasses = [
  { over: 0, upTo: 8192, rows: 1000 },
  { over: 8192, upTo: 2 ** 18, rows: 32 },
  { over: 2 ** 18, upTo: 2 ** 30, rows: 1 },
];

async function storedColumnTypes(db: Queries, table: string): Promise<Map<string, string>> {
  const columns = await db.all<{ name: string; type: string }>(sql`
    select attname as name, format_type(atttypid, atttypmod) as type from pg_attribute
    where attrelid = ${table}::regclass and attnum > 0 and not attisdropped and attgenerated = ''`);
  return new Map(columns.map(({ name, type }) => [name, type]));
}

async function* rowsOf(db: Queries, table: string): AsyncGenerator<Rows> {
  const columns = [...(await storedColumnTypes(db, table)).keys()];
  const row = `json_build_array(${columns.map((column) => `${pg.escapeIdentifier(column)}::text`).join()})`;
  for (const { over, upTo, rows } of sizeClasses) {
    await db.script(`
      declare reading no scroll cursor for select row from (select ${row} as row from ${table} offset 0) built
      where octet_length(row::text) between ${over + 1} and ${upTo}`);
    for (let isFull = true; isFull;) {
      const batch = await db.script<{ row: Rows['rows'][number] }>(`fetch ${rows} from reading`);
      yield { table, columns, rows: batch.map(({ row }) => row) };
      isFull = batch.length === rows;
    }
    await db.script('close reading');
  }
}

const sequencesOf = (db: Queries): Promise<Exclude<Part, Rows>[]> =>
  db.all(sql`
    select format('%I.%I', schemaname, sequencename) as sequence, last_value::text as value from pg_sequences
    where schemaname in ('public', 'private')`);

async function* partsOf(db: Queries): AsyncGenerator<Part> {
  for (const table of await tablesOf(db)) yield* rowsOf(db, table);
  yield* await sequencesOf(db);
}

/** `db` must be in a transaction. */
export const contentsOf = async (db: Queries): Promise<Contents> => ({
  history: await appliedScripts(db),
  counts: await countRows(db),
  parts: partsOf(db),
});

async function insertRows(db: Queries, { table, columns, rows }: Rows): Promise<void> {
  const types = await storedColumnTypes(db, table);
  if (columns.toSorted().join() !== [...types.keys()].sort().join()) {
    throw new Error(`The copy is not whole: the columns of ${table} differ.`);
  }
  const values = columns.map((column, index) => `(item ->> ${index})::${types.get(column)}`);
  await db.run(sql`
    insert into ${raw(table)} (${raw(columns.map(pg.escapeIdentifier).join())}) overriding system value
    select ${raw(values.join())} from jsonb_array_elements(${JSON.stringify(rows)}) item`);
}

/** Even a backup without counts must name every table and sequence that its migrations made. Any other is an operator's. */
async function insertParts(db: Queries, { parts, counts }: Contents): Promise<void> {
  const known = new Set([...(await tablesOf(db)), ...(await sequencesOf(db)).map(({ sequence }) => sequence)]);
  const [awaited, others] = [new Set(known), new Set<string>()];
  for await (const part of parts) {
    const name = 'rows' in part ? part.table : part.sequence;
    awaited.delete(name);
    if (!known.has(name)) others.add(name);
    else if ('rows' in part) await insertRows(db, part);
    else await db.run(sql`select setval(${part.sequence}, ${part.value})`);
  }
  if (awaited.size > 0) throw new Error(`The copy is not whole: it lacks ${[...awaited].join(', ')}.`);
  requireCounts(
    await countRows(db),
    Object.fromEntries(Object.entries(counts ?? {}).filter(([name]) => known.has(name))),
  );
  if (others.size > 0) log(`Left out, since the server did not make them: ${[...others].join(', ')}.`);
}

/**
 * Fills an empty database, all or nothing. The rows go into the tables that the source had, and are then upgraded,
 * so policies, grants and default privileges are those of a new installation, whichever role owns it.
 * `finish` runs last, in the same transaction.
 */
export async function loadContents<Result>(
  target: Database,
  contents: Contents,
  finish: (db: Queries) => Promise<Result>,
): Promise<Result> {
  const { history } = contents;
  if (history.length === 0) throw new Error('The source holds no data of this product.');
  const comparison = await compareHistory(history);
  const load = async (db: Queries): Promise<Result> => {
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
    await insertParts(db, contents);
    await db.script(keys.map((key) => key.adding).join(''));
    // This copy has no backup of its own yet.
    await db.script('update private.backups set last_good_at = null, failed_at = null');
    await upgrade(db, comparison, log);
    return finish(db);
  };
  return inTransaction(target, load, beginSchemaChange);
}
