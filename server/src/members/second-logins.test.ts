import { expect, onTestFinished, test } from 'vitest';
import { openEmptyDatabase } from '../../testing/databases';
import { inTransaction } from '../db/database';
import { applyMigrations, migrate } from '../upkeep/migrate';
import { readMigrations } from '../upkeep/sql-files';

test("the upgrade keeps a person's newest login, names the others, and finds the company that has no name", async () => {
  const database = await openEmptyDatabase();
  onTestFinished(() => database.close());
  const query = (text) => database.connect((db) => db.script(text));
  const released = (await readMigrations()).filter(({ name }) => name < '030');
  await inTransaction(database, (db) => applyMigrations(db, released));
  await query(`
    insert into private.users (email, password_hash) select name || '@example.com', '' from unnest('{kemal,old,new}'::text[]) name;
    insert into companies (name, owner_id) select 'kemal', id from private.users where email = 'kemal@example.com';
    insert into staff (company_id, name, start_date) select id, 'Ahmet', '2020-01-01' from companies;
    insert into members (company_id, staff_id, role, name, user_id, status, seq)
    select s.company_id, s.id, 'staff_viewer', login, u.id, case when u.id is null then 'invited' else 'active' end, place
    from staff s, unnest('{old,new,invited}'::text[]) with ordinality logins (login, place)
    left join private.users u on u.email = login || '@example.com';
    insert into private.sessions (token_hash, company_id, member_id) select name, company_id, id from members where status = 'active'`);

  const lines = [];
  await migrate(database, (line) => lines.push(line));
  expect(await query(`select name from members where status <> 'revoked'`)).toEqual([{ name: 'new' }]);
  expect(await query('select token_hash from private.sessions')).toEqual([{ token_hash: 'new' }]);
  expect(lines.filter((line) => line.includes('@'))).toEqual([expect.stringContaining('"old@example.com"')]);
  expect(await query('select needs_name from companies')).toEqual([{ needs_name: true }]);
});
