import { expect, onTestFinished, test, vi } from 'vitest';
import { newEmail, password } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';
import { Refusal } from '../refusal';
import { buildServer } from '../http/server';
import { Throttle } from './throttle';

const server = useServer({ proxies: ['127.0.0.1'] });
const [site, stranger] = ['192.0.2.1', '192.0.2.2'];
const postFrom = async (address, path, body) =>
  (await server.client().send('POST', path, body, { 'x-forwarded-for': address })).status;
const times = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));
const tenOf = (status, ...rest) => [...Array(10).fill(status), ...rest];

function serverWith(options) {
  const other = buildServer({ database: server.database, ...options });
  onTestFinished(() => other.close());
  return async (path, body, headers = {}) =>
    (await other.inject({ method: 'POST', url: `/api${path}`, body, headers })).statusCode;
}

test('ten wrong passwords, even sent together, block that e-mail from that address alone', async () => {
  const [{ email }, crewmate] = [await server.signUp(), await server.signUp()];
  const guesses = await times(12, (index) =>
    postFrom(stranger, '/auth/login', { email: index % 2 ? email : email.toUpperCase(), password: 'a guess' }),
  );
  expect(guesses.sort()).toEqual(tenOf(401, 429, 429));
  expect(await postFrom(stranger, '/auth/login', { email, password })).toBe(429);
  expect(await postFrom(site, '/auth/login', { email, password })).toBe(200);
  expect(await postFrom(stranger, '/auth/login', { email: crewmate.email, password })).toBe(200);
});

test('right passwords are never counted', async () => {
  const { email } = await server.signUp();
  expect(await times(15, () => postFrom(site, '/auth/login', { email, password }))).toEqual(Array(15).fill(200));
});

test('a new code lets in someone who has used up their tries', async () => {
  const owner = await server.signUp();
  const { email, member } = await owner.addSubuser({});
  await times(10, () => postFrom(site, '/auth/login', { email, password: 'a guess' }));
  const { invite_code: code } = await owner.post(`/members/${member.id}/code`);

  expect(await postFrom(site, '/invites/accept', { code, email, password })).toBe(200);
  expect(await postFrom(site, '/auth/login', { email, password })).toBe(200);
});

test('guessing is throttled through codes, sign-up and the password form too', async () => {
  const { email, send } = await server.signUp();
  const guess = { email, password: 'a bad guess' };
  const change = { current_password: 'a guess', new_password: 'a new one' };
  expect((await times(11, () => postFrom(site, '/invites/accept', { ...guess, code: 'X' }))).sort()).toEqual(
    tenOf(400, 429),
  );
  expect((await times(11, () => postFrom(site, '/auth/signup', guess))).sort()).toEqual(tenOf(409, 429));
  expect((await times(11, async () => (await send('POST', '/auth/password', change)).status)).sort()).toEqual(
    tenOf(400, 429),
  );
  expect(await postFrom(site, '/auth/login', { email, password })).toBe(200);
});

test('from a proxy that is not trusted, a forwarded address is not believed', async () => {
  const [post, guess] = [serverWith({ proxies: [] }), { email: newEmail(), password }];
  const answers = await times(11, (index) => post('/auth/login', guess, { 'x-forwarded-for': `192.0.2.${index}` }));
  expect(answers.sort()).toEqual(tenOf(401, 429));
});

test('one address makes 100 companies a day, however they are sent, and a refused sign-up is not counted', async () => {
  const post = serverWith({ proxies: ['127.0.0.1'] });
  const signUpFrom = (address, email = newEmail()) =>
    post('/auth/signup', { email, password }, { 'x-forwarded-for': address });

  expect(await signUpFrom('2001:db8::1', 'no e-mail')).toBe(400);
  const answers = await times(102, (index) => signUpFrom(`2001:db8::${index}`));
  expect(answers.sort()).toEqual([...Array(100).fill(201), 429, 429]);
  expect([await signUpFrom('2001:db8:0:1::1'), await signUpFrom(site)]).toEqual([201, 201]);
});

test('closed sign-up still lets invited people in', async () => {
  const post = serverWith({ signUpIsOpen: false });
  const { invite_code: code } = await (await server.signUp()).post('/invites', { role: 'subuser' });
  expect(await post('/auth/signup', { email: newEmail(), password })).toBe(403);
  expect(await post('/invites/accept', { code, email: newEmail(), password })).toBe(200);
});

test('the wide limits spare those who have signed in from there, and end after 15 minutes', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const throttle = new Throttle(['login']);
  const attempt = (address, account, isRight) =>
    throttle
      .run({ kind: 'login', address, account }, async () =>
        isRight ? 'in' : Promise.reject(new Refusal('wrong_credentials')),
      )
      .catch(({ code }) => code);
  await attempt(site, 'ali', true);
  await times(100, (index) => attempt(`address ${index}`, 'ali', false));
  await times(1000, (index) => attempt(site, `account ${index}`, false));

  expect(await attempt(site, 'ali', true)).toBe('in');
  expect([await attempt(stranger, 'ali', true), await attempt(site, 'veli', true)]).toEqual(
    Array(2).fill('too_many_attempts'),
  );
  vi.advanceTimersByTime(15 * 60_000);
  expect([await attempt(stranger, 'ali', true), await attempt(site, 'veli', true)]).toEqual(['in', 'in']);
});
