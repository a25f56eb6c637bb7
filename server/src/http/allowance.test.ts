import { randomBytes, randomUUID } from 'node:crypto';
import { addDays } from '@timesheet/domain/calendar/dates';
import { expect, test } from 'vitest';
import { apiClient, newEmail, password, signIn } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';
import { reclaimSpace, tidy } from '../upkeep/tidy';

const megabyte = 2 ** 20;
const server = useServer({ dailyWriteMb: 3 });
let addresses = 0;
const newAddress = () => `192.0.2.${++addresses}`;
const randomText = (length) => randomBytes(length).toString('base64').slice(0, length);
const withKey = (key = randomUUID()) => ({ 'idempotency-key': key });
const pastLimit = { status: 429, body: expect.objectContaining({ code: 'daily_limit' }) };
const addNote = (member, headers?) => member.send('POST', '/notes', { body: randomText(20_000) }, headers);

async function signUpFrom(address = newAddress()) {
  const email = newEmail();
  const { token, me } = await server.client().post('/auth/signup', { email, password }, { 'x-forwarded-for': address });
  return { ...apiClient(server.origin, token), email, me };
}

/** Gives how many writes stood. */
async function untilRefused(write) {
  for (let count = 0; count < 400; count++) {
    const answer = await write(count);
    if (answer.status < 300) continue;
    expect(answer).toEqual(pastLimit);
    return count;
  }
  throw new Error('No write was refused.');
}

const number = async (query) => Number(Object.values((await server.asOwner(query))[0])[0]);
const diskBytes = () =>
  number(`select sum(pg_total_relation_size(oid)) from pg_class
          where relkind = 'r' and relnamespace in ('public'::regnamespace, 'private'::regnamespace)`);
const countedBytes = ({ me }) => number(`select bytes from private.allowances where holder = '${me.company.id}'`);

async function letters(owner, headers) {
  const client = await owner.post('/clients', { name: 'A' });
  const { id: project_id } = await owner.post('/taken-projects', { name: 'A', client_id: client.id });
  const items = Array.from({ length: 10 }, () => ({
    description: randomText(20_000),
    unit: '',
    quantity: '1',
    unit_price: '1',
  }));
  await owner.post('/work-items/bulk', { project_id, items });
  const letter = { project_id, date: owner.me.today, valid_until: owner.me.today };
  return () => owner.send('POST', '/offer-letters', letter, headers());
}

const floods = {
  letters: (owner) => letters(owner, () => ({})),
  'letters and their stored answers': (owner) => letters(owner, withKey),
  async 'edits, which history keeps'(owner) {
    const { id } = (await addNote(owner)).body;
    return () => owner.send('PATCH', `/notes/${id}`, { body: randomText(20_000) });
  },
  async 'short rows with many indexes'(owner) {
    const { id: staff_id } = await owner.post('/staff', { name: 'A', daily_wage: '1', start_date: '1990-01-01' });
    const day = (count, index) => ({ staff_id, date: addDays('1990-01-01', count * 200 + index), day_type: 'full' });
    return (count) =>
      owner.send('POST', '/timesheet/bulk', { entries: Array.from({ length: 200 }, (_, index) => day(count, index)) });
  },
};

test.each(Object.keys(floods))(
  'a flood of %s is stopped, and what is counted is about what the disk gained',
  async (name) => {
    const [owner, before] = [await signUpFrom(), await diskBytes()];
    await untilRefused(await floods[name](owner));
    const [counted, gained] = [await countedBytes(owner), (await diskBytes()) - before];
    expect(counted).toBeLessThan(3.5 * megabyte);
    expect(gained / counted).toBeGreaterThan(0.6);
    expect(gained / counted).toBeLessThan(1.3);
  },
);

test("every table of a company's rows is weighed", async () => {
  const unweighed = await server.asOwner(`
    select c.oid::regclass::text as name from pg_class c join pg_attribute on attrelid = c.oid and attname = 'company_id'
    where relkind = 'r' and (select count(*) from pg_trigger where tgrelid = c.oid and tgfoid = 'private.weigh'::regproc) = 0`);
  expect(unweighed).toEqual([{ name: 'private.revisions' }]);
});

test('past the allowance, reading, repeats, signing in, removing access and deleting the company still work', async () => {
  const owner = await signUpFrom();
  const { id, invite_code: code } = await owner.post('/invites', { role: 'subuser', permissions: { notes: 'edit' } });
  const addAccount = () => owner.send('POST', '/cash-accounts', { name: 'Kasa', type: 'cash' }, withKey('early'));
  const first = await addAccount();
  const count = await untilRefused(() => addNote(owner, withKey()));

  expect(await addAccount()).toEqual(first);
  expect((await owner.get('/notes?limit=1000')).items).toHaveLength(count);
  const joined = await server.client().post('/invites/accept', { code, email: newEmail(), password });
  const member = server.client(joined.token);
  expect(await addNote(member)).toEqual(pastLimit);
  expect(await owner.send('POST', '/invites', { role: 'subuser' })).toEqual(pastLimit);
  await owner.patch(`/members/${id}`, { name: 'Ali', permissions: { notes: 'view' } });
  await owner.patch(`/members/${id}`, { status: 'revoked' }, withKey());
  expect((await member.send('GET', '/me')).status).toBe(401);

  await server.asOwner(`update private.allowances set bytes = 1e9 where holder = '${owner.me.company.id}'`);
  await owner.patch(`/members/${id}`, { status: 'revoked' }, withKey('late'));
  expect(await owner.get('/writes?key=late')).toMatchObject({ saved: false });

  await owner.post('/auth/logout');
  await (await signIn(server.origin, owner.email)).post('/company/delete', { password }, withKey());
});

test('companies that one address made on one day share an allowance, which deleting them does not renew', async () => {
  const address = newAddress();
  await server.setClock('2026-05-01 23:00Z');
  const older = await signUpFrom(address);
  await server.setClock('2026-05-02 01:00Z');
  const [first, second, elsewhere] = await Promise.all([signUpFrom(address), signUpFrom(address), signUpFrom()]);
  await untilRefused(() => addNote(first));
  expect(await addNote(second)).toEqual(pastLimit);
  for (const other of [older, elsewhere]) expect((await addNote(other)).status).toBe(201);

  await first.post('/company/delete', { password });
  await tidy(server.database);
  const third = await signUpFrom(address);
  expect(await addNote(third)).toEqual(pastLimit);

  await server.setClock('2026-05-03 00:00Z');
  await tidy(server.database);
  expect(
    await server.asOwner(
      `select from private.allowances where day < '2026-05-03' and (holder is null or origin is not null)`,
    ),
  ).toEqual([]);
  expect(await untilRefused(() => addNote(second))).toBeGreaterThan(50);
  expect(await addNote(third)).toEqual(pastLimit);
});

test('a member keeps their 100 most recently used sessions', async () => {
  const owner = await signUpFrom();
  const mine = `from private.sessions where company_id = '${owner.me.company.id}'`;
  await server.asOwner(`insert into private.sessions
                        select 'old' || n, company_id, member_id, now() - n * interval '1 hour' from generate_series(1, 99) n, lateral (select * ${mine}) s`);
  await signIn(server.origin, owner.email);
  expect(await number(`select count(*) ${mine}`)).toBe(100);
  expect(await number(`select count(*) ${mine} and token_hash = 'old99'`)).toBe(0);
  expect((await owner.send('GET', '/me')).status).toBe(200);
});

test.runIf(!process.env.TEST_DATABASE_URL)(
  'the embedded engine gives back the room of writes that were rolled back',
  async () => {
    const { me } = await signUpFrom();
    const before = await diskBytes();
    await server.asOwner(`
    begin;
    insert into private.answers (company_id, user_id, key_hash, request_hash, body, modules_seen)
    select '${me.company.id}', '${me.user_id}', n, '', repeat('x', 1500), '{}' from generate_series(1, 11000) n;
    rollback`);
    const grown = (await diskBytes()) - before;
    await reclaimSpace(server.database);
    expect((await diskBytes()) - before).toBeLessThan(grown / 4);
  },
);
