import { existsSync } from 'node:fs';
import { installDatabase, lockDataDir, requireEngineVersion } from '../embedded/data-folder';
import { closingAfter, openServerDatabase } from '../db/database';
import { createDatabaseIn, startEngine } from '../embedded/engine';
import { migrate } from '../upkeep/migrate';
import type { Settings } from '../settings';
import { unpackArchive } from './archive';
import { loadContents } from './contents';
import { contentsOfDump } from './dump';

async function fillFromArchive(file: string, folder: string): Promise<void> {
  await unpackArchive(file, folder);
  await requireEngineVersion(folder);
  await closingAfter(await startEngine(folder), migrate);
}

async function fillFromDump(file: string, folder: string): Promise<void> {
  const contents = await contentsOfDump(file);
  await createDatabaseIn(folder);
  await closingAfter(await startEngine(folder), (copy) => loadContents(copy, contents));
}

/** Destroys nothing: a server's database must be empty, and an embedded one is set aside. Answers where it went. */
export async function restore(file: string, { DATABASE_URL, DATA_DIR }: Settings): Promise<string | undefined> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const isDump = file.endsWith('.dump');
  if (!isDump && !file.endsWith('.tar.gz')) throw new Error("A backup's name ends in .tar.gz or .dump.");
  if (DATABASE_URL) {
    if (!isDump)
      throw new Error('This backup is of an embedded database. Restore it without DATABASE_URL, then move it.');
    const contents = await contentsOfDump(file);
    await closingAfter(openServerDatabase(DATABASE_URL), (target) => loadContents(target, contents));
    return undefined;
  }
  const unlock = lockDataDir(DATA_DIR);
  return installDatabase(DATA_DIR, (folder) => (isDump ? fillFromDump : fillFromArchive)(file, folder)).finally(unlock);
}
