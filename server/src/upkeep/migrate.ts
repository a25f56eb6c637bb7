import pg from 'pg';
import sql from 'sql-template-tag';
import { inTransaction, type Database, type Queries } from '../db/database';
import { noLog, type Log } from '../log';
import { clearSchema } from './clear-schema';
import { sparingOthers } from './ownership';
import { isMigration, readMigrations, readSchema, schemaPrefix, type Applied, type Script } from './sql-files';

/** The migrations through this one define views and routines of their own, and build on them. */
const lastWithDefinitions = '020_backups.sql';

/** Empty for a new database. */
export async function appliedScripts(db: Queries): Promise<Applied[]> {
  const hasTable = await db.run(sql`select from pg_tables where schemaname = 'private' and tablename = 'migrations'`);
  return hasTable ? db.script('select name, checksum from private.migrations order by name collate "C"') : [];
}

interface Comparison {
  done: Script[];
  missing: Script[];
  schema: Script;
  isCurrent: boolean;
}

/** Splits this release's migrations by a database's history, which must be the start of them. */
export async function compareHistory(applied: Applied[]): Promise<Comparison> {
  const [known, schema] = await Promise.all([readMigrations(), readSchema()]);
  const migrations = applied.filter(({ name }) => isMigration(name));
  const appliedSchema = applied.find(({ name }) => name.startsWith(schemaPrefix));
  const age = appliedSchema?.name.localeCompare(schema.name, 'en', { numeric: true }) ?? -1;

  const newer = age > 0 ? appliedSchema : migrations.find(({ name }) => !known.some((file) => file.name === name));
  if (newer) throw new Error(`This database is from a newer release (${newer.name}). Upgrade the server.`);
  const changed = migrations.find(({ checksum }, index) => known[index]?.checksum !== checksum);
  if (changed)
    throw new Error(`This database was made with a different ${changed.name}. Run the release that made it.`);

  const [done, missing] = [known.slice(0, migrations.length), known.slice(migrations.length)];
  const isCurrent = missing.length === 0 && age === 0 && appliedSchema?.checksum === schema.checksum;
  return { done, missing, schema, isCurrent };
}

/** A script tells the operator something by ending with rows that have a `notice`. */
async function apply(db: Queries, { name, checksum, text }: Script, log = noLog): Promise<void> {
  for (const { notice } of await db.script<{ notice?: string }>(text)) if (notice) log(notice);
  await db.run(sql`insert into private.migrations values (${name}, ${checksum})`);
}

/** The first migration makes or joins the runtime role, which belongs to the whole PostgreSQL server. */
async function applyNamingRoleFault(db: Queries, migration: Script): Promise<void> {
  const { owner, hasRole } = await db.one<{ owner: string; hasRole: boolean }>(sql`
    select quote_ident(current_user) as owner, to_regrole('timesheet_runtime') is not null as "hasRole"`);
  await apply(db, migration).catch((cause: unknown) => {
    if (!(cause instanceof pg.DatabaseError && cause.code === '42501' && cause.where?.includes('timesheet_runtime')))
      throw cause;
    const commands = `${hasRole ? '' : 'create role timesheet_runtime nologin; '}grant timesheet_runtime to ${owner};`;
    throw new Error(`${owner} may not take the role that requests run as. Have an administrator run: ${commands}`, {
      cause,
    });
  });
}

/** Leaves bare tables, so that no view is in a migration's way and no trigger fires on its data. */
async function migrateTables(db: Queries, migrations: Script[], log: Log): Promise<void> {
  await db.script(`
    create schema if not exists private;
    create table if not exists private.migrations (name text primary key, checksum text not null)`);
  for (const migration of migrations.filter(({ name }) => name <= lastWithDefinitions)) {
    await applyNamingRoleFault(db, migration);
  }
  await clearSchema(db);
  for (const migration of migrations.filter(({ name }) => name > lastWithDefinitions)) {
    log(`Applying ${migration.name}`);
    await apply(db, migration, log);
  }
}

/** Gives an empty database the bare tables of an earlier release. */
export const applyMigrations = (db: Queries, migrations: Script[]): Promise<void> =>
  sparingOthers(db, [], () => migrateTables(db, migrations, noLog));

/** The one way to this release's format, for a start, a restore and a move alike. */
export async function upgrade(db: Queries, { missing, schema }: Comparison, log = noLog): Promise<void> {
  await sparingOthers(db, await appliedScripts(db), async () => {
    await migrateTables(db, missing, log);
    log(`Applying ${schema.name}`);
    await db.run(sql`delete from private.migrations where starts_with(name, ${schemaPrefix})`);
    await apply(db, schema, log);
  });
}

/** Begins a transaction beside which no other process changes the schema or serves a request. */
export const beginSchemaChange = 'begin; select pg_advisory_xact_lock(0, 0)';

/** All or nothing. Servers that start together take turns. */
export function migrate(database: Database, log?: Log): Promise<void> {
  const upgradeIfBehind = async (db: Queries): Promise<void> => {
    const comparison = await compareHistory(await appliedScripts(db));
    if (!comparison.isCurrent) await upgrade(db, comparison, log);
  };
  return inTransaction(database, upgradeIfBehind, beginSchemaChange);
}
