import { join } from 'node:path';
import { backupsIn } from '../backups/backups';
import { holdsDatabase, refuseIfMoved } from '../embedded/data-folder';
import { closingAfter, openServerDatabase, type Database } from '../db/database';
import { openEmbeddedDatabase } from '../embedded/engine';
import { appliedScripts } from '../upkeep/migrate';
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

/** Books that have backups are never replaced by empty ones, which people would write in, and back up over the rest. */
export async function withDatabaseToServe(
  settings: Settings,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL, DATA_DIR, BACKUP_DIR } = settings;
  // A PostgreSQL database is known by its address. A folder may have been moved with its backups, so any of them counts.
  const newest = (await backupsIn(BACKUP_DIR, DATABASE_URL ? { url: DATABASE_URL } : undefined)).at(-1);
  const refuseIfBackedUp = (): void => {
    if (!newest) return;
    throw new Error(
      `There is no data in ${DATABASE_URL ? 'that database' : DATA_DIR}, but there are backups. ` +
        `Check DATA_DIR and DATABASE_URL, or run: restore ${join(BACKUP_DIR, newest)}\n` +
        `To start with empty books, move the backups out of ${BACKUP_DIR} first.`,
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
