import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { paths } from '../paths';
import { inTransaction, type Database } from './database';

interface Migration {
  name: string;
  checksum: string;
}

async function readMigrations(): Promise<(Migration & { text: string })[]> {
  const names = (await readdir(paths.migrations)).sort();
  return Promise.all(
    names.map(async (name) => {
      // Git on Windows may change the line endings.
      const text = (await readFile(join(paths.migrations, name), 'utf8')).replaceAll('\r\n', '\n');
      return { name, text, checksum: createHash('sha256').update(text).digest('hex') };
    }),
  );
}

/** Applies what is missing, all or nothing. Servers that start together take turns. */
export async function migrate(database: Database): Promise<void> {
  const known = await readMigrations();
  await inTransaction(database, async (db) => {
    const applied = await db.script<Migration>(`
      select pg_advisory_xact_lock(0, 0);
      create schema if not exists private;
      create table if not exists private.migrations (name text primary key, checksum text not null);
      select name, checksum from private.migrations order by name collate "C"`);
    applied.forEach(({ name, checksum }, index) => {
      if (index >= known.length)
        throw new Error(`This database is from a newer release (${name}). Upgrade the server.`);
      if (known[index]?.checksum !== checksum) throw new Error(`This database was made with a different ${name}.`);
    });
    for (const { name, checksum, text } of known.slice(applied.length)) {
      await db.script(text);
      await db.run(sql`insert into private.migrations values (${name}, ${checksum})`);
    }
  });
}
