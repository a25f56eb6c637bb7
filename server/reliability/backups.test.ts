import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { apiClient, signIn, signUp } from '../testing/api-client';
import { backupsIn, embedded, everything, query, untilBackedUp, usePostgres } from '../testing/inspect';
import { balancesOf, keepSampleBooks, sampleBalances } from '../testing/sample-books';
import { newFolder, launch, nextRelease, refusal, runCommand, startServer, succeed } from '../testing/server-process';

const postgres = usePostgres();

/** All but the owner are paused, which changes their rows and the company's revision. */
const signedOut = (before) => ({
  ...before,
  rows: {
    ...before.rows,
    'private.sessions': [],
    'private.codes': [],
    'private.recovery_prompts': [expect.stringContaining('void')],
    'private.paused_members': [expect.any(String)],
    'private.revisions': [expect.any(String)],
    members: before.rows.members.map((row) =>
      row.replace(
        /(staff_viewer,.*),active,(\d+),(\d+)/,
        (_, start, seq, version) => `${start},revoked,${seq},${+version + 1}`,
      ),
    ),
  },
});

async function filled(place) {
  const server = await startServer(place);
  const owner = await keepSampleBooks(server.origin);
  await untilBackedUp(owner);
  await server.stop();
  return owner;
}

async function expectToWork(place, { email, token }) {
  const server = await startServer(place);
  expect((await apiClient(server.origin, token).send('GET', '/me')).status).toBe(401);
  const api = await signIn(server.origin, email);
  expect((await api.get('/me')).recovery_code).toBe('void');
  expect(await balancesOf(api)).toEqual(sampleBalances);
  await api.post('/staff', { name: 'Zeki', daily_wage: '900', start_date: '2026-01-01' });
  expect((await api.get('/staff')).items.at(-1).name).toBe('Zeki');
  expect(await balancesOf(await signUp(server.origin))).toEqual({});
  await server.stop();
}

test('an embedded backup restores every row, keeps what it replaces, and is private', async () => {
  const place = await embedded();
  const owner = await filled(place);
  const [file, before] = [await succeed(place, 'backup'), await everything(place)];
  await query(place, `update notes set body = 'later'`);

  const cutShort = join(newFolder(), 'cut.tar.gz');
  writeFileSync(cutShort, readFileSync(file).subarray(0, -4));
  expect(await runCommand(place, 'restore', cutShort)).toEqual(refusal('damaged'));
  expect(await query(place, 'select body from notes')).toEqual([{ body: 'later' }]);

  const report = await succeed(place, 'restore', file);
  const [, replaced] = /kept in (.+)\.$/m.exec(report);
  expect(report).toContain(`"Yıldız Yapı" "${owner.email}" owner`);
  expect(report).toMatch(/@example.com" staff_viewer/);
  // This test has itself written in the replaced folder.
  const paths = ['', ...readdirSync(place.DATA_DIR, { recursive: true })].filter((path) => !/replaced.*\//.test(path));
  expect(paths.filter((path) => statSync(join(place.DATA_DIR, path)).mode & 0o077)).toEqual([]);
  expect(await everything(place)).toEqual(signedOut(before));
  await expectToWork(place, owner);

  const DATA_DIR = newFolder();
  cpSync(replaced, join(DATA_DIR, 'database'), { recursive: true });
  expect(await query({ DATA_DIR }, 'select body from notes')).toEqual([{ body: 'later' }]);
});

test('a move to PostgreSQL, and a backup from there, keep every row, policy, grant and default privilege', async () => {
  const [source, moved, restored] = [await embedded(), await postgres.newPlace(), await postgres.newPlace()];
  const owner = await filled(source);
  const before = await everything(source);
  expect(before.protections).toContainEqual(expect.stringMatching(/^default public f .*timesheet_runtime EXECUTE/));

  expect(await runCommand({ ...moved, ...source })).toEqual(refusal('or run: move-to-postgres'));
  await succeed({ ...moved, ...source }, 'move-to-postgres');
  expect(await everything(moved)).toEqual(before);
  expect(await runCommand(source)).toEqual(refusal('were moved to PostgreSQL'));
  rmSync(join(source.DATA_DIR, 'moved-to-postgres'));
  expect(await runCommand({ ...moved, ...source }, 'move-to-postgres')).toEqual(refusal('not empty'));
  expect(await everything(source)).toEqual(before);

  const file = await succeed(moved, 'backup');
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await succeed(restored, 'restore', file)).toContain(owner.email);
  expect(await everything(restored)).toEqual(signedOut(before));
  await expectToWork(restored, owner);

  const inUse = await everything(restored);
  expect(await runCommand(restored, 'restore', file)).toMatchObject({
    status: 1,
    output: expect.stringContaining('not empty'),
  });
  expect(await everything(restored)).toEqual(inUse);

  const [cutShort, empty] = [join(newFolder(), 'cut.dump'), await postgres.newPlace()];
  writeFileSync(cutShort, readFileSync(file).subarray(0, -200));
  expect((await runCommand(empty, 'restore', cutShort)).status).toBe(1);
  expect((await everything(empty)).rows).toEqual({});
});

test.each(postgres.engines)(
  'on %s, a missed backup is made at the next start, and one before a migration',
  async (_, newPlace) => {
    const place = await newPlace();
    const { token } = await filled(place);
    await (await startServer(place)).stop();
    expect(backupsIn(place)).toHaveLength(1);

    await query(place, `update private.backups set last_good_at = now() - interval '25 hours'`);
    const server = await startServer(place);
    const lastGood = async () =>
      Date.parse((await apiClient(server.origin, token).get('/backups/status')).last_good_at);
    await expect.poll(lastGood, { timeout: 60_000 }).toBeGreaterThan(Date.now() - 3_600_000);
    await server.stop();
    expect(backupsIn(place)).toHaveLength(2);

    const upgrade = nextRelease('delete from notes');
    expect(await launch({ ...place, BACKUP_DIR: '/dev/null/backups' }, upgrade).ended).toMatchObject({
      status: 1,
      output: expect.stringContaining('left as it is'),
    });
    await (await startServer(place, upgrade)).stop();
    expect(await runCommand(place)).toMatchObject({ status: 1, output: expect.stringContaining('newer release') });

    const restored = await newPlace();
    await succeed(restored, 'restore', join(place.DATA_DIR, 'backups', backupsIn(place)[2]));
    expect(await query(restored, 'select from notes')).toHaveLength(1);
  },
);

test('without pg_dump the server runs, and the owner sees that the backup failed', async () => {
  const place = await postgres.newPlace();
  const server = await startServer({ ...place, PATH: newFolder() });
  const owner = await signUp(server.origin);

  await expect.poll(() => owner.get('/backups/status')).toEqual({ last_good_at: null, failed_at: expect.any(String) });
  expect(await owner.get('/health')).toEqual({ status: 'ok', backup: 'failing' });
  expect((await server.stop()).output).toMatch(/Z The backup failed: pg_dump was not found/);
  expect(backupsIn(place)).toEqual([]);
  await untilBackedUp(apiClient((await startServer(place)).origin, owner.token));
});

test('a backup that is killed halfway never counts, and the next start clears it away', async () => {
  const place = await embedded();
  const server = await startServer(place);
  await expect.poll(() => backupsIn(place), { interval: 2, timeout: 30_000 }).not.toEqual([]);
  await server.stop('SIGKILL');
  expect(backupsIn(place)).toEqual([expect.stringMatching(/^\.unfinished/)]);

  await untilBackedUp(await signUp((await startServer(place)).origin));
  expect(backupsIn(place)).toEqual([expect.stringMatching(/^\d.*\.tar\.gz$/)]);
});

test('the command line checks totals and resets a password, and refuses a folder without data', async () => {
  const place = await postgres.newPlace();
  const { origin } = await startServer(place);
  const owner = await keepSampleBooks(origin);
  await succeed(place, 'check');
  await query(place, 'update account_totals set money_in = money_in + 0.01');
  expect(await runCommand(place, 'check')).toMatchObject({
    status: 1,
    output: expect.stringContaining('account_totals'),
  });

  const [, password] = /password: (\S+)/.exec(await succeed(place, 'reset-password', owner.email.toUpperCase()));
  expect((await owner.send('GET', '/me')).status).toBe(401);
  await owner.post('/auth/login', { email: owner.email, password });
  expect((await runCommand(place, 'reset-password', 'nobody@example.com')).status).toBe(1);

  const mistyped = await embedded();
  expect(await runCommand(mistyped, 'backup')).toMatchObject({ status: 1, output: expect.stringContaining('no data') });
  expect((await runCommand(mistyped, 'bakcup')).status).toBe(1);
  expect(existsSync(mistyped.DATA_DIR)).toBe(false);
});
