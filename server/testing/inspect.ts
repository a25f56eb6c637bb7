import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect } from 'vitest';
import { openDatabase } from '../src/cli/open-database';
import { closingAfter } from '../src/db/database';
import { startPostgres } from './postgres';
import { newFolder } from './server-process';
import { createServerDatabase } from './databases';

export const embedded = async () => ({ DATA_DIR: join(newFolder(), 'data') });

export function usePostgres() {
  let postgres;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres.stop());
  /** Settings for a server on a new, empty database. */
  const newPlace = async () => ({ DATABASE_URL: await createServerDatabase(postgres.url), DATA_DIR: newFolder() });
  return {
    crash: () => postgres.crash(),
    start: () => postgres.start(),
    newPlace,
    /** For `test.each`. */
    engines: [
      ['the embedded engine', embedded],
      ['PostgreSQL', newPlace],
    ],
  };
}

export const backupsIn = ({ DATA_DIR }) => readdirSync(join(DATA_DIR, 'backups')).sort();

export const inspect = async (settings, work) =>
  closingAfter(await openDatabase(settings), (database) => database.connect(work));
export const query = (settings, text) => inspect(settings, (db) => db.script(text));

export const untilBackedUp = (owner) =>
  expect
    .poll(() => owner.get('/backups/status'), { timeout: 60_000 })
    .toEqual({ last_good_at: expect.any(String), failed_at: null });

const ours = `in (select oid from pg_namespace where nspname in ('public', 'private'))`;
const privileges = (list) =>
  `array(select grantee::regrole || ' ' || privilege_type from aclexplode(${list}) where grantee <> grantor order by 1)`;

const protections = `
  select concat_ws(' ', oid::regclass, relrowsecurity, reloptions, ${privileges('relacl')}) as line from pg_class where relnamespace ${ours} and relkind in ('r', 'v', 'S')
  union all select concat_ws(' ', attrelid::regclass, attname, ${privileges('attacl')}) from pg_attribute
    where attacl is not null and attrelid in (select oid from pg_class where relnamespace ${ours})
  union all select concat_ws(' ', proname, prosecdef, proconfig, proacl is null, ${privileges('proacl')}) from pg_proc where pronamespace ${ours}
  union all select concat_ws(' ', 'default', defaclnamespace::regnamespace, defaclobjtype, ${privileges('defaclacl')}) from pg_default_acl
  union all select concat_ws(' ', 'policy', tablename, policyname, cmd, permissive, qual, with_check) from pg_policies
  union all select concat_ws(' ', tgrelid::regclass, tgname, tgenabled) from pg_trigger where not tgisinternal
  union all select concat_ws(' ', conname, pg_get_constraintdef(oid)) from pg_constraint where contype = 'f'`;

/** Every row of every table, with the policies, grants, default privileges, triggers and keys. */
export const everything = (settings) =>
  inspect(settings, async (db) => {
    const lines = async (text) => (await db.script(text)).map(({ line }) => line).sort();
    await db.script(`set timezone = 'UTC'`);
    const rows = {};
    const tables = await lines(
      `select oid::regclass::text as line from pg_class where relkind = 'r' and relnamespace ${ours}`,
    );
    for (const table of tables.filter((name) => name !== 'private.backups')) {
      rows[table] = await lines(`select t::text as line from ${table} t`);
    }
    return { rows, protections: await lines(protections) };
  });
