// A database's files go on holding what was deleted: in dead rows, indexes, the planner's samples and the log. A backup
// is kept for years, so its copy is written anew from the rows that stand.
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { tablesOf } from './row-counts';

async function deleteLogFiles(
  db: Queries,
  folder: string,
  goes: (name: string, current: string) => boolean,
): Promise<void> {
  const { current } = await db.one<{ current: string }>(
    sql`select pg_walfile_name(pg_current_wal_insert_lsn()) as current`,
  );
  const files = (await readdir(join(folder, 'pg_wal'))).filter((name) => /^[0-9A-F]{24}$/.test(name));
  for (const name of files) if (goes(name, current)) await rm(join(folder, 'pg_wal', name));
}

/** For a copy that nothing else uses, open in `db`. */
export async function scrub(db: Queries, folder: string): Promise<void> {
  // The log's next files are old ones under new names.
  await db.script('set wal_recycle = off');
  await deleteLogFiles(db, folder, (name, current) => name > current);

  await db.script('delete from pg_statistic');
  for (const table of await tablesOf(db)) await db.script(`vacuum (full, analyze) ${table}`);
  await db.script('vacuum full pg_statistic');
  await rm(join(folder, 'base/pgsql_tmp'), { recursive: true, force: true });

  await db.script('select pg_switch_wal()');
  await db.script('checkpoint');
  await deleteLogFiles(db, folder, (name, current) => name < current);
}
