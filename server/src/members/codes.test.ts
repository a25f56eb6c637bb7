import { expect, test } from 'vitest';
import { newEmail, password } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();
const invite = async (owner) =>
  (await owner.post('/invites', { role: 'subuser', permissions: { cash: 'view' } })).invite_code;
const newCode = async (owner, { member }) => (await owner.post(`/members/${member.id}/code`)).invite_code;
const revoke = (owner, { member }) => owner.patch(`/members/${member.id}`, { status: 'revoked' });
const accept = (code, email = newEmail(), given = password) =>
  server.client().send('POST', '/invites/accept', { code, email, password: given });
const signIn = (email, given = password) => server.client().send('POST', '/auth/login', { email, password: given });
const meOf = ({ body }) => server.client(body.token).get('/me');

test('a code works however it is typed, and gives the invited access', async () => {
  const owner = await server.signUp();
  const typed = ` ${(await invite(owner)).toLowerCase().replaceAll('-', ' ')} `;
  expect(await meOf(await accept(typed))).toMatchObject({
    role: 'subuser',
    permissions: { cash: 'view', staff: 'none' },
    company: { id: owner.me.company.id },
  });
  expect((await accept('AAAA-AAAA-AAAA-AAAA')).body.fields).toEqual({ code: 'wrong_code' });
});

test('a code works once, even for two people at the same moment', async () => {
  const code = await invite(await server.signUp());
  const answers = await Promise.all([accept(code), accept(code)]);
  expect(answers.map(({ body }) => body.code ?? 'joined').sort()).toEqual(['code_used', 'joined']);
});

test('a code lasts 7 days', async () => {
  await server.setClock('2026-01-01T12:00Z');
  const owner = await server.signUp();
  const codes = [await invite(owner), await invite(owner)];
  await server.setClock('2026-01-08T11:59Z');
  expect((await accept(codes[0])).status).toBe(200);
  await server.setClock('2026-01-08T12:00Z');
  expect((await accept(codes[1])).body.code).toBe('code_expired');
});

test('an e-mail joins another company only after revocation, and only with its password', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const [foreman, code] = [await first.addSubuser({}), await invite(second)];
  expect((await accept(code, foreman.email)).body.code).toBe('email_taken');

  await revoke(first, foreman);
  expect((await foreman.send('GET', '/me')).status).toBe(401);
  expect((await signIn(foreman.email)).body.code).toBe('access_revoked');
  expect((await accept(code, foreman.email, 'not their password')).body.code).toBe('email_taken');
  expect((await meOf(await accept(code, foreman.email))).company.id).toBe(second.me.company.id);
  expect((await first.send('PATCH', `/members/${foreman.member.id}`, { status: 'active' })).body.code).toBe(
    'member_rejoined',
  );
});

test('joining removes a company that was made by mistake only when asked, and never one that has data', async () => {
  const [owner, mistaken, established] = [await server.signUp(), await server.signUp(), await server.signUp()];
  await established.addAccount();
  const code = await invite(owner);
  const replace = ({ email }) =>
    server.client().send('POST', '/invites/accept', { code, email, password, delete_empty_company: true });

  expect((await replace(established)).body.fields).toEqual({ email: 'member_elsewhere' });
  expect((await established.get('/cash-accounts')).items).toHaveLength(1);
  expect((await accept(code, mistaken.email)).body).toMatchObject({
    code: 'owns_empty_company',
    params: { company: 'Yıldız Yapı' },
  });
  expect((await mistaken.get('/me')).role).toBe('owner');
  expect((await meOf(await replace(mistaken))).company.id).toBe(owner.me.company.id);
  expect(await server.asOwner(`select from companies where id = '${mistaken.me.company.id}'`)).toEqual([]);
});

test("a new code sets that member's password, and ends their sessions and earlier codes", async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({});
  const [earlier, code] = [await newCode(owner, foreman), await newCode(owner, foreman)];

  expect((await accept(earlier, foreman.email)).body.code).toBe('wrong_code');
  expect((await accept(code, owner.email)).body.code).toBe('code_for_other_email');
  expect((await meOf(await accept(code, foreman.email, 'a new one'))).user_id).toBe(foreman.me.user_id);
  expect((await foreman.send('GET', '/me')).status).toBe(401);
  expect([(await signIn(foreman.email)).status, (await signIn(foreman.email, 'a new one')).status]).toEqual([401, 200]);
});

test('a code and a session from before a revocation stay dead when the member is let back in', async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({});
  const code = await newCode(owner, foreman);
  await revoke(owner, foreman);
  expect((await owner.send('POST', `/members/${foreman.member.id}/code`)).body.code).toBe('member_revoked');

  await owner.patch(`/members/${foreman.member.id}`, { status: 'active' });
  expect((await accept(code, foreman.email)).body.code).toBe('wrong_code');
  expect((await foreman.send('GET', '/me')).status).toBe(401);
  expect((await signIn(foreman.email)).status).toBe(200);
});

test('the owner can be neither revoked nor given a code', async () => {
  const owner = await server.signUp();
  const [{ id }] = (await owner.get('/members')).items;
  expect((await owner.send('PATCH', `/members/${id}`, { status: 'revoked' })).body.code).toBe('owner_is_fixed');
  expect((await owner.send('POST', `/members/${id}/code`)).body.code).toBe('owner_is_fixed');
});

test('a removed user who is invited again is told which password to use, and the code still works', async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({});
  const code = await invite(owner);
  expect((await accept(code, foreman.email)).body.fields).toEqual({ email: 'member_here' });
  await revoke(owner, foreman);
  expect((await accept(code, foreman.email, 'a new password')).body.fields).toEqual({ password: 'password_of_login' });
  expect((await accept(code, foreman.email)).body.me.permissions.cash).toBe('view');
  expect((await owner.send('PATCH', `/members/${foreman.member.id}`, { status: 'active' })).body.code).toBe(
    'member_rejoined',
  );
});

test('access cannot come back to a viewer whose person has been deleted', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  const viewer = await owner.addViewer(person);
  await revoke(owner, viewer);
  await owner.send('DELETE', `/staff/${person.id}`);
  expect((await owner.send('PATCH', `/members/${viewer.member.id}`, { status: 'active' })).body.code).toBe(
    'person_deleted',
  );
});

test('signing up and joining can be repeated with their key, and with nothing less', async () => {
  const send = (path, body, key) => server.client().send('POST', path, body, { 'idempotency-key': key });
  const code = await invite(await server.signUp());
  for (const [path, fields, refusal] of [
    ['/auth/signup', { owner_name: 'Ayşe' }, 'email_taken'],
    ['/invites/accept', { code }, 'code_used'],
  ] as const) {
    const body = { email: newEmail(), password, ...fields };
    const [first, again] = await Promise.all([send(path, body, 'k'), send(path, body, 'k')]);
    expect(again.status).toBe(first.status);
    expect(await meOf(again)).toEqual({ ...first.body.me, session_id: again.body.me.session_id });
    expect((await send(path, body, 'another')).body.code).toBe(refusal);
    expect((await send(path, { ...body, password: 'only a guess' }, 'k')).body.code).toBe(refusal);
  }
  expect(await server.asOwner(`select from members where name = 'Ayşe' and role = 'owner'`)).toHaveLength(1);
});
