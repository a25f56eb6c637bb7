// A program that opens a database folder, reads every page of it, and prints its row counts. A damaged folder can end
// the engine's process, so this must not be the server's.
import { closingAfter } from '../db/database';
import { startEngine } from '../embedded/engine';
import { countRows } from './row-counts';

// Reading a page checks its checksum. Queries alone would pass over the indexes.
const readEveryPage = `
  begin;
  create extension pageinspect schema pg_catalog;
  select count(get_raw_page(oid::regclass::text, page))
  from (select oid, pg_relation_size(oid) / 8192 as pages from pg_class) relation, generate_series(0, pages - 1) page;
  rollback`;

await closingAfter(await startEngine(process.argv[2], { readsPages: true }), (database) =>
  database.connect(async (db) => {
    await db.script(readEveryPage);
    console.log(JSON.stringify(await countRows(db)));
  }),
).catch(({ message }: Error) => {
  console.error(message);
  process.exitCode = 1;
});
