import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { paths } from '../paths';
import { inTransaction, type Database, type Queries } from '../db/database';

export interface Migration {
  name: string;
  checksum: string;
}

type MigrationFile = Migration & { text: string };

async function readMigrations(): Promise<MigrationFile[]> {
  const names = (await readdir(paths.migrations)).sort();
  return Promise.all(
    names.map(async (name) => {
      // Git on Windows may change the line endings.
      const text = (await readFile(join(paths.migrations, name), 'utf8')).replaceAll('\r\n', '\n');
      return { name, text, checksum: createHash('sha256').update(text).digest('hex') };
    }),
  );
}

/** Empty for a new database. */
export async function appliedMigrations(db: Queries): Promise<Migration[]> {
  const hasTable = await db.run(sql`select from pg_tables where schemaname = 'private' and tablename = 'migrations'`);
  return hasTable ? db.script('select name, checksum from private.migrations order by name collate "C"') : [];
}

/** Splits this release's migrations by a database's history, which must be the start of them. */
export async function compareHistory(applied: Migration[]): Promise<Record<'done' | 'missing', MigrationFile[]>> {
  const known = await readMigrations();
  const unknown = applied.find(({ name }) => !known.some((migration) => migration.name === name));
  if (unknown) throw new Error(`This database is from a newer release (${unknown.name}). Upgrade the server.`);
  const changed = applied.find(({ checksum }, index) => known[index]?.checksum !== checksum);
  if (changed)
    throw new Error(`This database was made with a different ${changed.name}. Run the release that made it.`);
  return { done: known.slice(0, applied.length), missing: known.slice(applied.length) };
}

export async function applyMigrations(db: Queries, migrations: MigrationFile[]): Promise<void> {
  await db.script(`
    create schema if not exists private;
    create table if not exists private.migrations (name text primary key, checksum text not null)`);
  for (const { name, checksum, text } of migrations) {
    await db.script(text);
    await db.run(sql`insert into private.migrations values (${name}, ${checksum})`);
  }
}

/** Begins a transaction that no other process changes the schema beside. */
export const beginSchemaChange = 'begin; select pg_advisory_xact_lock(0, 0)';

/** Applies what is missing, all or nothing. Servers that start together take turns. */
export function migrate(database: Database): Promise<void> {
  const applyMissing = async (db: Queries): Promise<void> =>
    applyMigrations(db, (await compareHistory(await appliedMigrations(db))).missing);
  return inTransaction(database, applyMissing, beginSchemaChange);
}
