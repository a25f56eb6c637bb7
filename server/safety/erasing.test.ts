import { expect, test } from 'vitest';
import { password } from '../testing/api-client';
import { useServer } from '../testing/use-server';
import { routeMatrix, sendSample } from './route-matrix';
import { setScene } from './scene';

const server = useServer();
const signIn = ({ email }) => server.client().send('POST', '/auth/login', { email, password });

/** Every row of every table, as text. A deleted company's bytes stay in its pool for the day, under no name. */
async function storedRows() {
  const tables = await server.asOwner(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'private')`,
  );
  const rows = await server.asOwner(
    tables.map(({ name }) => `select '${name} ' || t::text as text from ${name} t`).join(' union all '),
  );
  return rows
    .map(({ text }) => text)
    .filter((text) => !text.startsWith('private.allowances (,'))
    .sort();
}

test('deleting a company leaves no row of it in any table, and every other row as it was', async () => {
  await setScene(server);
  const before = await storedRows();

  // Every write of the API is made once, so that a new table is filled without a change here.
  const scene = await setScene(server);
  const { owner } = scene;
  for (const [route, { sample }] of Object.entries(routeMatrix)) {
    if (!/^GET|\/auth\/|\/company/.test(route)) await sendSample(owner, route, await sample(scene));
  }
  const viewer = await owner.addViewer(scene.viewed);
  await owner.send('PATCH', '/company', { closed_through: owner.today }, { 'idempotency-key': 'k' });
  const filled = (await storedRows()).filter((row) => row.includes(owner.me.company.id));
  const tables = await server.asOwner(`
    select format('%I.%I', table_schema, table_name) as name from information_schema.columns
    join information_schema.tables using (table_schema, table_name) 
    where table_schema = 'public' and column_name = 'company_id' and table_type = 'BASE TABLE'`);
  expect(tables.filter(({ name }) => !filled.some((row) => row.startsWith(`${name} `)))).toEqual([]);

  expect((await owner.send('POST', '/company/delete', { password: 'a guess' })).body.fields).toEqual({
    password: 'wrong_password',
  });
  expect((await owner.send('POST', '/company/delete', { password }, { 'idempotency-key': 'd' })).status).toBe(204);
  const after = await storedRows();
  const isMark = (row) => /^private.deleted_companies \([\da-f]{32}\)$/.test(row);
  expect(after.filter((row) => !isMark(row))).toEqual(before);
  expect(after.filter(isMark)).toHaveLength(1);
  expect((await viewer.send('GET', '/me')).status).toBe(401);
  expect((await signIn(owner)).body.code).toBe('wrong_credentials');
});

test('a login that has moved to another company outlives its first one', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const foreman = await first.addSubuser({});
  await first.patch(`/members/${foreman.member.id}`, { status: 'revoked' });
  const { invite_code: code } = await second.post('/invites', { role: 'subuser' });
  await server.client().post('/invites/accept', { code, email: foreman.email, password });
  await first.post('/company/delete', { password });
  expect((await signIn(foreman)).body.me.company.id).toBe(second.me.company.id);
});

test('a deleted login leaves no e-mail or password, while the books and their authors stay', async () => {
  const owner = await server.signUp();
  const accountant = await owner.addSubuser({ cash: 'edit', notes: 'edit' });
  await accountant.post('/cash-accounts', { name: 'Kasa', type: 'cash' });
  const keyed = (key, ...request) => owner.send(...request, { 'idempotency-key': key });
  const note = await accountant.post('/notes', { body: 'A' });
  const writes = () =>
    Promise.all([
      keyed('member', 'PATCH', `/members/${accountant.member.id}`, { permissions: { given: 'view' } }),
      keyed('note', 'PATCH', `/notes/${note.id}`, { body: 'B' }),
    ]);
  expect(await writes()).toMatchObject([
    { body: { email: accountant.email } },
    { body: { created_by_name: accountant.email } },
  ]);
  expect((await owner.send('POST', '/auth/delete', { password })).body.code).toBe('owner_deletes_company');
  await accountant.post('/auth/delete', { password });

  expect((await accountant.send('GET', '/me')).status).toBe(401);
  expect((await signIn(accountant)).body.code).toBe('wrong_credentials');
  expect((await storedRows()).join()).not.toContain(accountant.email);
  expect(await writes()).toMatchObject([{ body: { email: null } }, { body: await owner.get(`/notes/${note.id}`) }]);
  expect((await owner.get('/cash-accounts')).items).toHaveLength(1);
  expect(JSON.stringify(await owner.get('/history'))).toContain(`"${accountant.email.replace(/@.*/, '')}"`);
  expect((await owner.send('PATCH', `/members/${accountant.member.id}`, { status: 'active' })).body.code).toBe(
    'login_deleted',
  );
  expect((await server.client().post('/auth/signup', { email: accountant.email, password })).me.user_id).not.toBe(
    accountant.me.user_id,
  );
});

test('the runtime role cannot use erasing to keep a deletion out of history', async () => {
  const owner = await server.signUp();
  const { id } = await owner.addClient();
  await server.asRuntime(owner.token, `set local app.erasing = 'on'; delete from clients`);
  expect(await server.asOwner(`select from history where row_id = '${id}' and action = 'delete'`)).toHaveLength(1);
});
