import sql from 'sql-template-tag';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { asMember } from './as-member';

const server = useServer();
let ours, theirs, theirPerson, theirAccount, theirProject;

beforeAll(async () => {
  [ours, theirs] = [await server.signUp(), await server.signUp()];
  [theirPerson, theirAccount, theirProject] = [
    await theirs.addStaff(),
    await theirs.addAccount(),
    await theirs.addProject(),
  ];
  await theirs.mark(theirPerson);
  await theirs.pay(theirAccount, theirPerson, '500');
});

test.each(['staff', 'wages', 'staff_totals', 'entry_rows', 'priced_entries', 'cash_movements', 'payments', 'history'])(
  "%s shows the runtime role its own company's rows, and no one else's",
  async (relation) => {
    const count = async (token) => (await server.asRuntime(token, `select count(*)::int from ${relation}`))[0].count;
    expect(await count(theirs.token)).toBeGreaterThan(0);
    expect(await count(ours.token)).toBe(0);
    expect(await count(undefined)).toBe(0);
  },
);

test("a row cannot point at another company's", async () => {
  const [person, account] = [await ours.addStaff(), await ours.addAccount()];
  const pay = (accountId, staffId) =>
    server.asRuntime(
      ours.token,
      `insert into cash_movements (cash_account_id, staff_id, direction, amount, date, kind)
       values ('${accountId}', '${staffId}', 'out', 1, '2024-01-01', 'staff_payment')`,
    );
  const mark = (staffId, projectId) =>
    server.asRuntime(
      ours.token,
      `select save_entries('{${staffId}}', '{2024-01-01}', '{full}', '{0}', '{1}', '{${projectId}}', null, null, null, null, false, false)`,
    );

  await expect(pay(account.id, theirPerson.id)).rejects.toMatchObject({ code: '23503' });
  await expect(pay(theirAccount.id, person.id)).rejects.toMatchObject({ code: '23503' });
  await expect(mark(theirPerson.id, null)).rejects.toThrow('not_found');
  await expect(mark(person.id, theirProject.id)).rejects.toThrow('not_found');
  await pay(account.id, person.id);
  await mark(person.id, null);
  expect((await ours.get(`/staff/${person.id}`)).balance).toBe('999.00');
});

test("another company's rows cannot be changed or deleted", async () => {
  await server.asRuntime(ours.token, `update staff set name = 'x' where id = '${theirPerson.id}'`);
  await server.asRuntime(ours.token, `delete from cash_movements where staff_id = '${theirPerson.id}'`);
  expect(await theirs.get(`/staff/${theirPerson.id}`)).toMatchObject({ name: 'Ahmet', balance: '500.00' });
});

test("finding the member reads no other company's members", async () => {
  for (let count = 0; count < 9; count++) await server.signUp();
  await server.asOwner('analyze');
  const fetched = sql`select sum(pg_stat_get_xact_tuples_returned(oid))::int as rows from pg_class where relname like 'members%'`;
  await asMember(server.database, ours.token, 'read', async (db) => {
    const before = await db.one(fetched);
    await db.run(sql`select my_modules('view')`);
    expect((await db.one(fetched)).rows - before.rows).toBe(1);
  });
});
