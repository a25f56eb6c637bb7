// An operator may keep views, functions and triggers of their own beside the product's. An upgrade touches none of them.
import pg from 'pg';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import releasedObjects from './released-objects.json' with { type: 'json' };
import { schemaPrefix, type Applied } from './sql-files';

interface DatabaseObject {
  oid: number;
  /** With its kind, as `view public.staff_rows`, and without `pg_catalog`, which versions put before different types. */
  name: string;
  /** A function's, which `create or replace` would change without an error. */
  body: string | null;
}

export const inSchemas = `in (select oid from pg_namespace where nspname in ('public', 'private'))`;

const objectsIn = (db: Queries): Promise<DatabaseObject[]> =>
  db.script(`
    with relations as (select oid, tableoid from pg_class where relkind in ('r', 'v') and relnamespace ${inSchemas})
    select oid, type || ' ' || replace(identity, 'pg_catalog.', '') as name, body
    from (select oid, tableoid, null as body from relations
          union all select oid, tableoid, md5(prosrc || coalesce(prosqlbody::text, '')) from pg_proc where pronamespace ${inSchemas}
          union all select oid, tableoid, null from pg_trigger where tgrelid in (select oid from relations) and not tgisinternal
          union all select oid, tableoid, null from pg_policy where polrelid in (select oid from relations)) objects,
         pg_identify_object(tableoid, oid, 0)`);

/** SQL that tells, during an upgrade, whether the product made the object with this oid. */
export const isOurs = (oid: string): string => `${oid} <> all (current_setting('app.not_ours')::oid[])`;

/** The list is a table's comment: it describes this one database, so a restore must not bring it along with the rows. */
async function recordedNames(db: Queries, history: Applied[]): Promise<Set<string>> {
  if (history.length === 0) return new Set();
  const { names } = await db.one<{ names: string | null }>(
    sql`select obj_description(to_regclass('private.migrations'), 'pg_class') as names`,
  );
  // The first two releases kept no list.
  const release = history.some(({ name }) => name.startsWith(schemaPrefix)) ? '0.2.0' : '0.1.0';
  return new Set(names?.split('\n') ?? releasedObjects[release]);
}

export const inTheWay = (what: string, cause?: unknown): Error =>
  new Error(
    `The upgrade changed nothing, because something that the server did not make is in its way: ${what}\n` +
      'Drop or rename it, and start again.',
    { cause },
  );

/** A name that is taken, and a column or table that something else depends on. */
const clashes = ['42P07', '42723', '42710', '42P13', '42809', '2BP01', '0A000'];

/** Runs a change of the schema, in the caller's transaction, and records all that it made as the product's. */
export async function sparingOthers(db: Queries, history: Applied[], change: () => Promise<void>): Promise<void> {
  const recorded = await recordedNames(db, history);
  const others = new Map((await objectsIn(db)).filter(({ name }) => !recorded.has(name)).map((one) => [one.oid, one]));
  await db.run(sql`select set_config('app.not_ours', ${`{${[...others.keys()].join()}}`}, true)`);
  await change().catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError && clashes.includes(error.code ?? ''))) throw error;
    throw inTheWay([error.message, error.detail].filter(Boolean).join(': '), error);
  });

  const objects = await objectsIn(db);
  const replaced = objects.find(({ oid, body }) => others.has(oid) && others.get(oid)?.body !== body);
  if (replaced) throw inTheWay(`${replaced.name} has a name that this release needs`);
  const ours = objects.filter(({ oid }) => !others.has(oid)).map(({ name }) => name);
  await db.script(`comment on table private.migrations is ${pg.escapeLiteral(ours.sort().join('\n'))}`);
}
