import { expect, test } from 'vitest';
import { newEmail, password } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();
const post = (path, body) => server.client().send('POST', path, body);
const signIn = (email, given = password) => post('/auth/login', { email, password: given });
const statusWith = async (token) => (await server.client(token).send('GET', '/me')).status;

test('an e-mail is the same in any case and spacing, also from a Turkish keyboard', async () => {
  expect((await post('/auth/signup', { email: ' ALI@Example.com ', password })).status).toBe(201);
  for (const email of ['ali@example.com', 'ALİ@EXAMPLE.COM', 'alı@example.com ']) {
    const { body } = await signIn(email);
    expect((await server.client(body.token).get('/me')).email).toBe('ali@example.com');
  }
});

test('an e-mail signs up once, even twice at the same moment, and a refusal leaves no company', async () => {
  const account = { email: newEmail(), password, company_name: 'Once' };
  const answers = await Promise.all([post('/auth/signup', account), post('/auth/signup', account)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await post('/auth/signup', { ...account, password: 'another one' })).body.fields).toEqual({
    email: 'email_taken',
  });
  expect(await server.asOwner(`select from companies where name = 'Once'`)).toHaveLength(1);
});

test.each([
  [7, 400],
  [8, 201],
  [128, 201],
  [129, 400],
])('a password of %i characters answers %i', async (length, status) => {
  expect((await post('/auth/signup', { email: newEmail(), password: 'x'.repeat(length) })).status).toBe(status);
});

test('a password works however its accents are composed', async () => {
  const email = newEmail();
  await post('/auth/signup', { email, password: 'şifreçğü'.normalize('NFC') });
  expect((await signIn(email, 'şifreçğü'.normalize('NFD'))).status).toBe(200);
});

test('a wrong password and an unknown e-mail get the same answer', async () => {
  const { email } = await server.signUp();
  const wrong = await signIn(email, 'not the one');
  expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
  expect(await signIn(newEmail())).toEqual(wrong);
});

test('signing out ends that session alone', async () => {
  const owner = await server.signUp();
  const { token } = (await signIn(owner.email)).body;
  expect((await owner.send('POST', '/auth/logout', undefined, { 'idempotency-key': 'k' })).status).toBe(204);
  expect([await statusWith(owner.token), await statusWith(token)]).toEqual([401, 200]);
});

test('a session ends after 30 days unused, and each use starts the 30 days again', async () => {
  await server.setClock('2026-01-01T12:00Z');
  const [used, idle] = [await server.signUp(), await server.signUp()];
  await server.setClock('2026-01-31T11:59Z');
  expect(await statusWith(used.token)).toBe(200);
  await server.setClock('2026-01-31T12:01Z');
  expect([await statusWith(used.token), await statusWith(idle.token)]).toEqual([200, 401]);
});

test('changing the password needs the current one, and ends the other sessions', async () => {
  const owner = await server.signUp();
  const other = (await signIn(owner.email)).body.token;
  const change = (current_password) =>
    owner.send('POST', '/auth/password', { current_password, new_password: 'a new one' });

  expect(await change('a guess')).toMatchObject({
    status: 400,
    body: { fields: { current_password: 'wrong_password' } },
  });
  expect(await statusWith(other)).toBe(200);
  expect((await change(password)).status).toBe(204);
  expect([await statusWith(owner.token), await statusWith(other)]).toEqual([200, 401]);
  expect([(await signIn(owner.email)).status, (await signIn(owner.email, 'a new one')).status]).toEqual([401, 200]);
});

test('no table holds a password, token or code', async () => {
  const owner = await server.signUp();
  const { body } = await owner.send('POST', '/invites', { role: 'subuser' }, { 'idempotency-key': 'k' });
  const tables = await server.asOwner(
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'private')`,
  );
  const stored = JSON.stringify(
    await server.asOwner(tables.map(({ name }) => `select t::text from ${name} t`).join(' union all ')),
  );

  expect(stored).toContain('$argon2id$');
  for (const secret of [password, owner.token, body.invite_code, body.invite_code.replaceAll('-', '')]) {
    expect(stored).not.toContain(secret);
  }
});
