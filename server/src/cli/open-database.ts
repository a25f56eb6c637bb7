import { join } from 'node:path';
import { backupsIn } from '../backups/backups';
import { holdsDatabase, refuseIfMoved } from '../embedded/data-folder';
import { closingAfter, openServerDatabase, type Database } from '../db/database';
import { openEmbeddedDatabase } from '../embedded/engine';
import { appliedScripts, compareHistory } from '../upkeep/migrate';
import type { Settings } from '../settings';

type Place = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>;

export const openDatabase = async ({ DATABASE_URL, DATA_DIR }: Place): Promise<Database> =>
  DATABASE_URL ? openServerDatabase(DATABASE_URL) : openEmbeddedDatabase(DATA_DIR);

/** With a mistyped setting, a command must not make an empty database and then report success on it. */
export async function withExistingDatabase<Result>(
  place: Place,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const missing = new Error(
    `There is no data in ${place.DATABASE_URL ? 'that database' : place.DATA_DIR}. Check DATA_DIR and DATABASE_URL.`,
  );
  if (!place.DATABASE_URL && !holdsDatabase(place.DATA_DIR)) throw missing;
  return closingAfter(await openDatabase(place), async (database) => {
    if ((await database.connect(appliedScripts)).length === 0) throw missing;
    return work(database);
  });
}

/** For a command that knows only this release's tables. An older server may still be using the database. */
export const withCurrentDatabase = <Result>(
  place: Place,
  work: (database: Database) => Promise<Result>,
): Promise<Result> =>
  withExistingDatabase(place, async (database) => {
    if ((await compareHistory(await database.connect(appliedScripts))).isCurrent) return work(database);
    throw new Error(
      'This database is from an earlier release, and was left as it is. ' +
        "Use that release's command, or stop it and start this one, which upgrades the database.",
    );
  });

/** Books that have backups are never replaced by empty ones, which people would write in, and back up over the rest. */
export async function withDatabaseToServe(
  settings: Settings,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL, DATA_DIR, BACKUP_DIR } = settings;
  // Those of any source count, since a restore is made into a new database, and a folder may have been moved.
  const newest = (await backupsIn(BACKUP_DIR)).at(-1);
  const refuseIfBackedUp = (): void => {
    if (!newest) return;
    const restoring = `restore ${join(BACKUP_DIR, newest)}`;
    const moving = holdsDatabase(DATA_DIR)
      ? 'move-to-postgres'
      : `${restoring} without DATABASE_URL, then move-to-postgres`;
    throw new Error(
      `There is no data in ${DATABASE_URL ? 'that database' : DATA_DIR}, but there are backups. ` +
        `Check DATA_DIR and DATABASE_URL, or run: ${DATABASE_URL && !newest.endsWith('.dump') ? moving : restoring}\n` +
        `To start with empty books, set BACKUP_DIR to another folder, or move the backups out of ${BACKUP_DIR}.`,
    );
  };
  if (!DATABASE_URL && !holdsDatabase(DATA_DIR)) {
    refuseIfMoved(DATA_DIR);
    refuseIfBackedUp();
  }
  await closingAfter(await openDatabase(settings), async (database) => {
    if ((await database.connect(appliedScripts)).length === 0) refuseIfBackedUp();
    await work(database);
  });
}
