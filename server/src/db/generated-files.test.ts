import { afterAll, beforeAll, expect, test } from 'vitest';
import { describeRelations, describeSchema } from '../../testing/describe-schema';
import { openMemoryDatabase } from '../embedded/engine';
import { migrate } from '../upkeep/migrate';

// Always the embedded engine, whose version is pinned: each version of PostgreSQL prints definitions its own way.
let database;
beforeAll(async () => {
  database = await openMemoryDatabase();
  await migrate(database);
});
afterAll(() => database.close());

const query = (text) => database.connect((db) => db.script(text));

test.each([
  ['relations.ts', describeRelations],
  ['../../schema.sql', describeSchema],
])('%s agrees with the database: `npm run schema` rewrites it', async (file, describe) => {
  await expect(await describe(query)).toMatchFileSnapshot(file);
});
