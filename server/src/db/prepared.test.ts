import sql, { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

test('plans do not pile up on a connection, and requests go on while they are dropped', async () => {
  const owner = await server.signUp();
  const kept = sql`select sum(length(statement))::int as characters from pg_prepared_statements`;
  const prepareAnother = (number) =>
    server.database.connect(async (db) => {
      await db.one(sql`select ${raw(' '.repeat(50_000) + number)}`);
      return (await db.one(kept)).characters;
    });

  for (let number = 0; number < 30; number++) {
    const [characters] = await Promise.all([prepareAnother(number), owner.addStaff({ name: `Usta ${number}` })]);
    expect(characters).toBeLessThan(260_000);
  }
  expect((await owner.get('/staff')).items).toHaveLength(30);
});
