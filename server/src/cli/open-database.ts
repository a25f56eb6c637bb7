import { existsSync } from 'node:fs';
import { databaseFolderIn } from '../embedded/data-folder';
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
  if (!place.DATABASE_URL && !existsSync(databaseFolderIn(place.DATA_DIR))) throw missing;
  return closingAfter(await openDatabase(place), async (database) => {
    if ((await database.connect(appliedScripts)).length === 0) throw missing;
    return work(database);
  });
}
