import { expect, onTestFinished, test } from 'vitest';
import { password } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();

test.each([
  ['null', 'null', 'ok'],
  ['null', 'now()', 'failing'],
  [`now() - interval '25 hours'`, 'null', 'ok'],
  [`now() - interval '27 hours'`, 'null', 'overdue'],
  ['now()', 'now()', 'failing'],
])('with a good backup at %s and a failed one at %s, health says %s', async (good, failed, backup) => {
  await server.asOwner(`update private.backups set last_good_at = ${good}, failed_at = ${failed}`);
  expect(await server.client().send('GET', '/health')).toEqual({ status: 200, body: { status: 'ok', backup } });
});

test('once the database has another format, every kind of request gets 503 and changes nothing', async () => {
  const [owner, stranger] = [await server.signUp(), server.client('made-up')];
  const setChecksum = (value) =>
    server.asOwner(`update private.migrations set checksum = ${value} where name like 'schema %'`);
  await setChecksum(`checksum || '!'`);
  onTestFinished(() => setChecksum(`rtrim(checksum, '!')`));
  const answers = await Promise.all([
    stranger.send('GET', '/health'),
    stranger.send('GET', '/me'),
    stranger.send('POST', '/auth/login', { email: owner.email, password }),
    owner.send('GET', '/home'),
    owner.send('GET', '/revision'),
    owner.send('POST', '/notes', { body: 'A' }),
  ]);
  expect(answers).toMatchObject(Array(6).fill({ status: 503, body: { code: 'database_unavailable' } }));
  expect(await server.asOwner('table notes')).toEqual([]);
});
