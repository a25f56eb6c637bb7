import { expect, test } from 'vitest';
import { newEmail, password } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();
const signIn = (email, given = password) => server.client().send('POST', '/auth/login', { email, password: given });
const accept = (code, email = newEmail(), given = password) =>
  server.client().send('POST', '/invites/accept', { code, email, password: given });
const setStatus = (owner, { member }, status) => owner.send('PATCH', `/members/${member.id}`, { status });
const makeCode = async (owner) => (await owner.post('/auth/recovery-code', { password })).code;
const codeState = async (member) => (await member.get('/me')).recovery_code;

test("a recovery code never expires, replaces the last, and sets the owner's password once", async () => {
  await server.setClock('2026-01-01T12:00Z');
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({});
  expect([owner.me.recovery_code, foreman.me.recovery_code]).toEqual(['none', null]);
  expect((await owner.send('POST', '/auth/recovery-code', { password: 'a guess' })).body.code).toBe('wrong_password');
  const [earlier, code] = [await makeCode(owner), await makeCode(owner)];
  await owner.post('/auth/password', { current_password: password, new_password: 'soon forgotten' });
  expect(await codeState(owner)).toBe('made');
  expect((await owner.get('/members')).items[0].code_expires_at).toBeNull();

  await server.setClock('2036-01-01T12:00Z');
  const elsewhere = server.client((await signIn(owner.email, 'soon forgotten')).body.token);
  expect((await accept(earlier, owner.email)).body.code).toBe('wrong_code');
  expect((await accept(code, foreman.email)).body.code).toBe('code_for_other_email');
  expect((await accept(code.toLowerCase(), owner.email, 'a new one')).body.me).toMatchObject({
    role: 'owner',
    recovery_code: 'void',
  });
  expect((await elsewhere.send('GET', '/me')).status).toBe(401);
  expect((await accept(code, owner.email, 'yet another')).body.code).toBe('code_used');
  expect((await signIn(owner.email, 'a new one')).status).toBe(200);
});

test('a recovery code is in no stored answer, so a repeat has none and leaves it working', async () => {
  const owner = await server.signUp();
  const make = () => owner.send('POST', '/auth/recovery-code', { password }, { 'idempotency-key': 'k' });
  const { code } = (await make()).body;
  expect((await make()).body).toEqual({ code: null });
  expect(JSON.stringify(await server.asOwner('table private.answers'))).not.toContain(code);
  expect((await accept(code, owner.email)).status).toBe(200);
});

test('declining ends the offer, but not from a screen that has missed a new code', async () => {
  const owner = await server.signUp();
  await owner.post('/auth/recovery-code/decline');
  expect(await codeState(owner)).toBe('declined');
  const code = await makeCode(owner);
  await owner.post('/auth/recovery-code/decline');
  expect((await accept(code, owner.email)).body.me.recovery_code).toBe('void');
});

test("a worker's login reads its days without their notes, also straight from the database", async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.mark(person, owner.today, { note: 'Came late again' });
  const [viewer, foreman] = [await owner.addViewer(person), await owner.addSubuser({ timesheet: 'view' })];
  expect((await viewer.get('/timesheet')).items).toMatchObject([{ amount: '1000.00', note: null }]);
  expect((await foreman.get('/timesheet')).items).toMatchObject([{ note: 'Came late again' }]);
  await expect(server.asRuntime(viewer.token, 'select note from timesheet_entries')).rejects.toThrow('denied');
});

test('a person has one login or invitation at a time, by every way to a second', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  const invite = () => owner.send('POST', '/invites', { role: 'staff_viewer', staff_id: person.id });
  const withdrawn = (await invite()).body.invite_code;
  const first = await owner.addViewer(person);
  expect((await accept(withdrawn)).body.code).toBe('wrong_code');
  expect(await invite()).toMatchObject({ status: 409, body: { code: 'person_has_login' } });

  await setStatus(owner, first, 'revoked');
  const second = await owner.addViewer(person);
  expect((await setStatus(owner, first, 'active')).body.code).toBe('person_has_login');

  await setStatus(owner, second, 'revoked');
  const open = (await invite()).body.invite_code;
  expect((await setStatus(owner, first, 'active')).status).toBe(200);
  expect((await accept(open)).body.code).toBe('wrong_code');
});

test('a removed user who signs up with a new password is asked for their own, which works', async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({});
  const signUp = (given) => server.client().send('POST', '/auth/signup', { email: foreman.email, password: given });
  expect((await signUp('a new password')).body.fields).toEqual({ email: 'email_taken' });
  await setStatus(owner, foreman, 'revoked');
  expect((await signUp('a new password')).body.fields).toEqual({ password: 'password_of_login' });
  expect((await signUp(password)).body.me.role).toBe('owner');
});

test("a session's id ends it alone, and opens nothing", async () => {
  const owner = await server.signUp();
  const { token, me } = (await signIn(owner.email)).body;
  expect((await server.client(me.session_id).send('GET', '/me')).status).toBe(401);
  const end = () => server.client().post('/auth/end-session', { session_id: me.session_id });
  await Promise.all([end(), end()]);
  expect((await server.client(token).send('GET', '/me')).status).toBe(401);
  expect((await owner.send('GET', '/me')).status).toBe(200);
});

test('only a company that was deleted is said to be, and not one that the server does not know', async () => {
  const owner = await server.signUp();
  const wasDeleted = async (id) => (await server.client().get(`/company/deleted?company_id=${id}`)).deleted;
  expect(await wasDeleted(owner.me.company.id)).toBe(false);
  await owner.post('/company/delete', { password });
  expect([await wasDeleted(owner.me.company.id), await wasDeleted(owner.me.user_id)]).toEqual([true, false]);
});

test('a company needs a name until it is given one, even the one that it has', async () => {
  expect((await server.signUp()).me.company.needs_name).toBe(false);
  const owner = await server.signUp({ company_name: ' ' });
  const { name } = owner.me.company;
  expect((await owner.patch('/company', { phone: '1' })).needs_name).toBe(true);
  expect(await owner.patch('/company', { name })).toMatchObject({ name, needs_name: false });
});
