import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { paths } from '../paths';
import released from './released-migrations.json';
import { readMigrations, schemaFileNames } from './sql-files';

const sqlFilesIn = (folder) => readdirSync(folder).filter((name) => /^\w.*\.sql$/.test(name));
const releasedCount = Object.keys(released).length;

test('the released migrations are unchanged, and no new one sorts among them', async () => {
  const first = (await readMigrations()).slice(0, releasedCount);
  expect(first.map(({ name, checksum }) => [name, checksum])).toEqual(Object.entries(released));
});

test('no SQL file is passed over for its name, or for being left out of order.txt', async () => {
  expect((await readMigrations()).map(({ name }) => name)).toEqual(sqlFilesIn(paths.migrations).sort());
  expect((await schemaFileNames()).sort()).toEqual(sqlFilesIn(paths.schema).sort());
});

test('a new migration defines nothing that belongs in the schema folder', async () => {
  const definition = /^\s*(create (or replace )?(view|trigger|policy|procedure)|grant)\b/im;
  const later = (await readMigrations()).filter(({ name }) => name > '020_backups.sql');
  expect(later.filter(({ text }) => definition.test(text)).map(({ name }) => name)).toEqual([]);
});
