// Throw-away databases: in memory, or on PostgreSQL when TEST_DATABASE_URL is set.
import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { create } from 'tar';
import { closingAfter, openServerDatabase } from '../src/db/database';
import { createDatabaseIn, openMemoryDatabase, startEngine } from '../src/embedded/engine';
import { paths } from '../src/paths';
import { migrate } from '../src/upkeep/migrate';
import { readMigrations, readSchema } from '../src/upkeep/sql-files';

const archives = join(dirname(paths.emptyDatabase), '../migrated');
const urlOf = (serverUrl, name) => Object.assign(new URL(serverUrl), { pathname: name }).href;

async function administer(serverUrl, work) {
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  return work(admin).finally(() => admin.end());
}

/** A new database on the PostgreSQL server at `serverUrl`, empty unless it copies a template. */
export async function createServerDatabase(serverUrl, template = 'template1') {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await administer(serverUrl, (admin) => admin.query(`create database ${name} template ${template}`));
  return urlOf(serverUrl, name);
}

/** Changes with all that decides what a migrated database holds. */
async function migratedName() {
  const upkeep = ['migrate.ts', 'clear-schema.ts', 'ownership.ts'].map((name) =>
    join(paths.schema, '../src/upkeep', name),
  );
  const hash = createHash('sha256').update(JSON.stringify([await readMigrations(), await readSchema()]));
  for (const file of [paths.emptyDatabase, ...upkeep]) hash.update(await readFile(file));
  return `migrated_${hash.digest('hex').slice(0, 16)}`;
}

/** Made aside and then renamed, so that a run beside this one never reads half of it. */
export async function migratedArchive() {
  const archive = join(archives, `${await migratedName()}.tar`);
  if (existsSync(archive)) return archive;
  await mkdir(archives, { recursive: true });
  const outdated = (await readdir(archives)).map((name) => join(archives, name));
  for (const file of outdated) if (file.endsWith('.tar') && file !== archive) await rm(file, { force: true });
  const draft = await mkdtemp(join(archives, 'draft-'));
  try {
    await createDatabaseIn(draft);
    await closingAfter(await startEngine(draft), migrate);
    const contents = await readdir(draft);
    await create({ cwd: draft, file: join(draft, 'archive'), portable: true }, contents);
    await rename(join(draft, 'archive'), archive);
  } finally {
    await rm(draft, { recursive: true });
  }
  return archive;
}

/** Test files that start together take turns, and the first one makes it. */
const migratedTemplate = (serverUrl) =>
  administer(serverUrl, async (admin) => {
    const name = await migratedName();
    await admin.query('select pg_advisory_lock(hashtext($1))', [name]);
    if ((await admin.query('select from pg_database where datname = $1', [name])).rowCount) return name;
    const draft = await createServerDatabase(serverUrl);
    await closingAfter(openServerDatabase(draft), migrate);
    await admin.query(`alter database ${new URL(draft).pathname.slice(1)} rename to ${name}`);
    return name;
  });

// While a process holds this, V8 gives each of its engines the same optimised code instead of compiling it again.
let compiledEngine;
const compileEngine = async () =>
  WebAssembly.compile(await readFile(createRequire(import.meta.url).resolve('@electric-sql/pglite/pglite.wasm')));

export async function openEmptyDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? openServerDatabase(await createServerDatabase(serverUrl)) : openMemoryDatabase();
}

/** A copy of a database that was migrated once, since migrating takes longer than most files' tests. */
export async function openMigratedDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl) return openServerDatabase(await createServerDatabase(serverUrl, await migratedTemplate(serverUrl)));
  await (compiledEngine ??= compileEngine());
  return startEngine(undefined, { archive: await migratedArchive() });
}
