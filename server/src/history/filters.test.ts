import { addDays, daysOf } from '@timesheet/domain/calendar/dates';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { asMember } from '../db/as-member';
import { listChanges } from './changes';

const server = useServer();

/** Each change as its parts, read a page at a time. */
async function found(member, query) {
  const changes = [];
  let cursor = '';
  do {
    const page = await member.get(`/history/changes?${query}&limit=2&cursor=${cursor}`);
    changes.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  const parts = changes.flatMap((change) => change.parts);
  expect((await member.get(`/history?${query}`)).items).toHaveLength(parts.reduce((sum, { count }) => sum + count, 0));
  return parts.map(({ action, count, entity }) => `${action} ${count} ${entity}`);
}

test("a person's and an account's history hold their payments, also one that was moved away", async () => {
  const owner = await server.signUp();
  const [ali, veli] = [await owner.addStaff(), await owner.addStaff()];
  const [till, bank] = [await owner.addAccount(), await owner.addAccount()];
  const entries = [ali, veli].map(({ id }) => ({ staff_id: id, date: owner.today, day_type: 'full' }));
  const { change_id } = await owner.post('/timesheet/bulk', { entries });
  const payment = await owner.pay(till, ali, '500');
  await owner.patch(`/cash-movements/${payment.id}`, { ref_id: veli.id, cash_account_id: bank.id });
  await owner.delete(`/cash-movements/${payment.id}`);

  const [paid, moved, deleted] = ['create', 'update', 'delete'].map((action) => `${action} 1 cash_movements`);
  const expected = {
    [`staff_id=${ali.id}`]: [moved, paid, 'create 1 timesheet_entries', 'create 1 staff', 'create 1 wages'],
    [`staff_id=${veli.id}&entity=cash_movements`]: [deleted, moved],
    [`cash_account_id=${till.id}`]: [moved, paid, 'create 1 cash_accounts'],
    [`cash_account_id=${till.id}&staff_id=${veli.id}`]: [moved],
    [`cash_account_id=${bank.id}&action=delete`]: [deleted],
    [`staff_id=${ali.id}&action=delete`]: [],
    [`staff_id=${ali.id}&row_id=${payment.id}`]: [moved, paid],
    [`change_id=${change_id}`]: ['create 2 timesheet_entries'],
    'action=delete': [deleted],
  };
  for (const [query, parts] of Object.entries(expected)) expect(await found(owner, query), query).toEqual(parts);
});

test("dates are the days on which changes were made, in the company's time zone", async () => {
  await server.setClock('2024-03-01T20:59:00Z');
  const owner = await server.signUp({ time_zone: 'Europe/Istanbul' });
  expect(await found(owner, 'from=2024-03-01&to=2024-03-01')).toEqual([]);
  await owner.addClient();
  await server.setClock('2024-03-01T21:00:00Z');
  await owner.addContractor();
  await server.setClock('2024-03-04T09:00:00Z');
  await owner.addAccount();

  const [first, second, fourth] = ['clients', 'contractors', 'cash_accounts'].map((entity) => `create 1 ${entity}`);
  const expected = {
    'to=2024-02-29': [],
    'to=2024-03-01': [first],
    'from=2024-03-02&to=2024-03-02': [second],
    'from=2024-03-02': [fourth, second],
    'from=2024-03-03&to=2024-03-03': [],
    'from=2024-03-05': [],
    'from=1900-01-01&to=9999-12-31': [fourth, second, first],
  };
  for (const [query, parts] of Object.entries(expected)) expect(await found(owner, query), query).toEqual(parts);
});

test('a page is found without reading the rest, whoever asks and whatever the filter', async () => {
  const owner = await server.signUp();
  const buyer = await owner.addSubuser({ given: 'view' });
  const [person, account] = [await owner.addStaff(), await owner.addAccount()];
  await owner.addContractor();
  await owner.delete(`/cash-movements/${(await owner.pay(account, person, '1')).id}`);
  await owner.mark(person, daysOf({ from: addDays(owner.today, -365), to: owner.today }));
  await owner.pay(account, person, '500');

  const rowsRead = sql`select sum(pg_stat_get_xact_tuples_returned(oid))::int as read from pg_class where relname like 'history%'`;
  const asked = [
    [buyer, {}],
    [owner, {}],
    [owner, { action: 'delete' }],
    [owner, { staff_id: person.id }],
    [owner, { staff_id: person.id, action: 'delete' }],
    [owner, { cash_account_id: account.id }],
    [owner, { to: '2020-01-01' }],
  ];
  for (const [{ token }, filter] of asked) {
    const read = await asMember(server.database, token, 'read', async (db) => {
      const before = await db.one(rowsRead);
      await listChanges(db, filter, { limit: 1 });
      return (await db.one(rowsRead)).read - before.read;
    });
    expect(read, JSON.stringify(filter)).toBeGreaterThan(0);
    expect(read, JSON.stringify(filter)).toBeLessThan(60);
  }
});
