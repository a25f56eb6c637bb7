import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { closingAfter, inTransaction, openServerDatabase, type Database, type Queries } from '../db/database';
import { installDatabase, lockDataDir } from '../embedded/data-folder';
import { createDatabaseIn, startEngine } from '../embedded/engine';
import { log } from '../log';
import type { Settings } from '../settings';
import { migrate } from '../upkeep/migrate';
import { unpackArchive } from './archive';
import { loadContents } from './contents';
import { contentsOfDump, timeOfDump } from './dump';

export interface Login {
  company: string;
  email: string;
  role: string;
}

export interface Restored {
  /** Everyone who had access at the backup. */
  logins: Login[];
  /** Where the embedded database that stood there went. */
  replaced?: string;
}

/** The backup knows nothing of who has been shut out since, so no token, code or member's access of its time may work. */
async function endSignIns(db: Queries, madeAt: Date): Promise<Login[]> {
  await db.script('delete from private.sessions; delete from private.codes');
  await db.script('call private.ask_for_new_recovery_codes()');
  const logins = await db.all<Login>(sql`
    select c.name as company, u.email, m.role
    from members m join companies c on c.id = m.company_id join private.users u on u.id = m.user_id
    where m.status = 'active' order by c.name, m.seq`);
  await db.run(sql`call private.pause_members(${madeAt})`);
  return logins;
}

async function fillFromArchive(file: string, folder: string): Promise<Login[]> {
  await unpackArchive(file, folder);
  // The archive keeps the time at which its files were copied.
  const madeAt = statSync(join(folder, 'PG_VERSION')).mtime;
  return closingAfter(await startEngine(folder), async (database) => {
    await migrate(database, log);
    return inTransaction(database, (db) => endSignIns(db, madeAt));
  });
}

async function loadDump(file: string, target: Database): Promise<Login[]> {
  return closingAfter(target, async () =>
    loadContents(target, await contentsOfDump(file), async (db) => endSignIns(db, await timeOfDump(file))),
  );
}

async function fillFromDump(file: string, folder: string): Promise<Login[]> {
  await createDatabaseIn(folder);
  return loadDump(file, await startEngine(folder));
}

/** Destroys nothing: a server's database must be empty, and an embedded one is set aside. */
export async function restore(file: string, { DATABASE_URL, DATA_DIR }: Settings): Promise<Restored> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const isDump = file.endsWith('.dump');
  if (!isDump && !file.endsWith('.tar.gz')) throw new Error("A backup's name ends in .tar.gz or .dump.");
  if (DATABASE_URL) {
    if (!isDump)
      throw new Error('This backup is of an embedded database. Restore it without DATABASE_URL, then move it.');
    return { logins: await loadDump(file, openServerDatabase(DATABASE_URL)) };
  }
  const unlock = lockDataDir(DATA_DIR);
  let logins: Login[] = [];
  const replaced = await installDatabase(DATA_DIR, async (folder) => {
    logins = await (isDump ? fillFromDump : fillFromArchive)(file, folder);
  }).finally(unlock);
  return { logins, replaced };
}
