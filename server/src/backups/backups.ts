import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import sql from 'sql-template-tag';
import type { Database } from '../db/database';
import { renameDurably, seal, timeInName } from '../files';
import { log, secondsSince } from '../log';
import { appliedScripts, compareHistory, migrate } from '../upkeep/migrate';
import { writeArchive } from './archive';
import { writeDump } from './dump';
import { backupsToDelete } from './thinning';

const backupName = /^\d{4}-.+_[0-9a-f]{8}\.(dump|tar\.gz)$/;

/** Names the source, so that databases that share a folder never thin out each other's backups. */
function endingFor({ url, folder = '' }: Pick<Database, 'url' | 'folder'>): string {
  const source = url ? new URL(url).host + new URL(url).pathname : folder;
  return `_${createHash('sha256').update(source).digest('hex').slice(0, 8)}.${url ? 'dump' : 'tar.gz'}`;
}

/** The backups in a folder, oldest first: those of one source, or of any. */
export async function backupsIn(backupDir: string, source?: Pick<Database, 'url' | 'folder'>): Promise<string[]> {
  const names = existsSync(backupDir) ? await readdir(backupDir) : [];
  return names.filter((name) => (source ? name.endsWith(endingFor(source)) : backupName.test(name))).sort();
}

/** A backup gets its name, and pushes out older ones, only once it has been read back whole and is on disk. */
async function writeBackup(database: Database, backupDir: string, signal?: AbortSignal): Promise<string> {
  const ending = endingFor(database);
  const [workFolder, file] = [join(backupDir, `.unfinished${ending}.d`), join(backupDir, timeInName() + ending)];
  const draft = join(workFolder, 'backup');
  await rm(workFolder, { recursive: true, force: true });
  await mkdir(workFolder, { recursive: true, mode: 0o700 });
  try {
    if (database.url) await writeDump(database, database.url, draft, signal);
    else if (database.folder) await writeArchive(database, database.folder, draft, signal);
    await seal(draft, false);
    await renameDurably(draft, file);
  } finally {
    await rm(workFolder, { recursive: true, force: true });
  }
  const backups = await backupsIn(backupDir, database);
  for (const name of backupsToDelete(backups, basename(file))) await rm(join(backupDir, name));
  return file;
}

async function writeLoggedBackup(...task: Parameters<typeof writeBackup>): Promise<string> {
  const start = Date.now();
  log('Backing up.');
  const file = await writeBackup(...task);
  log(`Backed up to ${file}: ${((await stat(file)).size / 2 ** 20).toFixed(1)} MB in ${secondsSince(start)}.`);
  return file;
}

/** One process at a time. An embedded database has only one. */
function takingTurns<Result>(database: Database, work: () => Promise<Result>): Promise<Result> {
  if (!database.url) return work();
  return database.connect(async (db) => {
    await db.script('select pg_advisory_lock(0, 1)');
    return work().finally(() => db.script('select pg_advisory_unlock(0, 1)'));
  });
}

/** Keeps the outcome for the owners' Settings. */
async function recording(database: Database, backup: Promise<string>, signal?: AbortSignal): Promise<string> {
  const record = (change: string): Promise<unknown> =>
    database.connect((db) => db.script(`update private.backups set ${change}`));
  const file = await backup.catch(async ({ message }: Error) => {
    if (!signal?.aborted) await record('failed_at = clock()');
    throw new Error(`The backup failed: ${message}`);
  });
  await record('last_good_at = clock(), failed_at = null');
  return file;
}

export const backUp = (database: Database, backupDir: string): Promise<string> =>
  takingTurns(database, () => recording(database, writeBackup(database, backupDir)));

/** Asked every hour, this makes one backup a day. */
export const backUpIfDue = (database: Database, backupDir: string, signal?: AbortSignal): Promise<void> =>
  takingTurns(database, async () => {
    const isFresh = await database.connect((db) =>
      db.run(sql`
        select from private.backups
        where failed_at is null and last_good_at between clock() - interval '23.5 hours' and clock()`),
    );
    if (!isFresh) await recording(database, writeLoggedBackup(database, backupDir, signal), signal);
  });

/** An upgrade cannot be taken back, so stored data is never upgraded without a backup. */
export const backUpAndMigrate = (database: Database, backupDir: string): Promise<void> =>
  takingTurns(database, async () => {
    const { done, schema, isCurrent } = await compareHistory(await database.connect(appliedScripts));
    if (isCurrent) return;
    if (done.length === 0) return migrate(database);
    const start = Date.now();
    log(`Upgrading the database to ${schema.name}. Requests are answered once that is done.`);
    const backup = writeLoggedBackup(database, backupDir);
    await backup.catch(({ message }: Error) => {
      throw new Error(`The backup before the upgrade failed, so the data was left as it is: ${message}`);
    });
    await migrate(database, log);
    log(`Upgraded in ${secondsSince(start)}.`);
    await recording(database, backup);
  });
