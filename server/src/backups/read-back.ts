// A program that opens a database folder, reads every page of it, scrubs it if asked, and prints its row counts. A
// damaged folder can end the engine's process, so this must not be the server's.
import { closingAfter } from '../db/database';
import { startEngine } from '../embedded/engine';
import { countRows } from './row-counts';
import { scrub } from './scrub';

// Reading a page checks its checksum. Queries alone would pass over the indexes.
const readEveryPage = `
  begin;
  create extension pageinspect schema pg_catalog;
  select count(get_raw_page(oid::regclass::text, page))
  from (select oid, pg_relation_size(oid) / 8192 as pages from pg_class) relation, generate_series(0, pages - 1) page;
  rollback`;

const [folder = '', task] = process.argv.slice(2);

await closingAfter(await startEngine(folder, { isCopy: true }), (database) =>
  database.connect(async (db) => {
    await db.script(readEveryPage);
    if (task === 'scrub') await scrub(db, folder);
    console.log(JSON.stringify(await countRows(db)));
  }),
).catch(({ message }: Error) => {
  console.error(message);
  process.exitCode = 1;
});
