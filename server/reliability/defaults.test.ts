// What the server does for an operator who has set nothing, or has forgotten a step.
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { apiClient, password, signIn, signUp } from '../testing/api-client';
import { backupsIn, inspect, query, untilBackedUp, usePostgres } from '../testing/inspect';
import {
  launch,
  logged,
  newFolder,
  nextRelease,
  refusal,
  runCommand,
  smallHeap,
  startServer,
  succeed,
} from '../testing/server-process';

const postgres = usePostgres();
const login = ({ origin }, email, guess, address) =>
  apiClient(origin).send('POST', '/auth/login', { email, password: guess }, address && { 'x-forwarded-for': address });
const untilLogged = (server, text) => expect.poll(() => logged(server).join('\n'), { timeout: 60_000 }).toContain(text);

describe.each(postgres.engines)('on %s', (_, newPlace) => {
  test('a stranger fills only their allowance, and blocks no owner from behind a proxy on this machine', async () => {
    const place = await newPlace();
    const server = await startServer({ ...place, DAILY_WRITE_MB: '20' }, smallHeap);
    const stranger = await signUp(server.origin);
    const { id: project_id } = await stranger.addProject();
    const item = () => ({
      description: randomBytes(15_000).toString('base64'),
      unit: '',
      quantity: '1',
      unit_price: '1',
    });
    await stranger.post('/work-items/bulk', { project_id, items: Array.from({ length: 95 }, item) });
    const letter = { project_id, date: stranger.today, valid_until: stranger.today };
    const answers = await Promise.all(
      Array.from({ length: 50 }, (_, key) =>
        stranger.send('POST', '/offer-letters', letter, { 'idempotency-key': key }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(4).fill(201), ...Array(46).fill(429)]);

    for (let guess = 0; guess < 10; guess++) await login(server, stranger.email, 'a guess', '192.0.2.1');
    expect((await login(server, stranger.email, password, '192.0.2.1')).status).toBe(429);
    expect((await login(server, stranger.email, password, '192.0.2.2')).status).toBe(200);
    await untilLogged(server, 'Backed up');
    await server.stop();
    expect(logged(server)).toEqual([
      'Backing up.',
      expect.stringMatching(/^Backed up to \S+: [\d.]+ MB in [\d.]+ s\.$/),
    ]);

    const again = await startServer({ ...place, DAILY_WRITE_MB: '20', TRUST_PROXY: '192.0.2.9' }, smallHeap);
    expect((await apiClient(again.origin, stranger.token).send('POST', '/offer-letters', letter)).status).toBe(429);
    for (const address of ['192.0.2.1', '192.0.2.2']) await login(again, stranger.email, password, address);
    await again.stop();
    expect(logged(again)).toEqual([expect.stringMatching(/forwarded by 127\.0\.0\.1.*TRUST_PROXY/)]);
  });

  test('a later backup holds nothing of a deleted company, and its restore lets only owners in', async () => {
    const place = await newPlace();
    const server = await startServer(place, smallHeap);
    const [gone, owner] = [await signUp(server.origin, { company_name: 'Gone Ltd' }), await signUp(server.origin)];
    const [iban, keptIban] = ['TR330006100519786457841326', 'DE89370400440532013000'];
    const people = Array.from({ length: 600 }, (_, index) => ({
      name: `Gone person ${index}`,
      daily_wage: '1',
      start_date: '2020-01-01',
      iban,
    }));
    await gone.post('/staff/bulk', { staff: people }, { 'idempotency-key': 'people' });
    await owner.addStaff({ iban: keptIban });
    const [foreman, leaver] = [await owner.addSubuser({ timesheet: 'edit' }), await owner.addSubuser({})];
    await owner.patch(
      `/members/${leaver.member.id}`,
      { permissions: { cash: 'view' } },
      { 'idempotency-key': 'leaver' },
    );
    await untilBackedUp(owner);
    await server.stop();
    // The planner's samples, and a log file that is then reused, hold it too.
    if (!place.DATABASE_URL)
      await inspect(place, async (db) => {
        for (const step of ['analyze', 'select pg_switch_wal()', 'checkpoint']) await db.script(step);
      });

    const later = await startServer(place, smallHeap);
    await apiClient(later.origin, gone.token).post('/company/delete', { password });
    await apiClient(later.origin, leaver.token).post('/auth/delete', { password });
    await later.stop();
    const before = Date.now();
    const [file, after] = [await succeed(place, 'backup'), Date.now()];
    const bytes = place.DATABASE_URL
      ? (await launch({}, { command: ['pg_restore', '--file=-', file] }).ended).output
      : gunzipSync(readFileSync(file));
    const traces = [iban, 'Gone Ltd', 'Gone person', gone.email, leaver.email, keptIban];
    expect(traces.filter((text) => bytes.includes(text))).toEqual([keptIban]);

    const [restored, renamed] = [await newPlace(), join(newFolder(), file.replace(/.*_/, 'copy_'))];
    renameSync(file, renamed);
    await succeed(restored, 'restore', renamed);
    const last = await startServer(restored, smallHeap);
    expect((await login(last, foreman.email, password)).body.code).toBe('access_paused');
    const back = await signIn(last.origin, owner.email);
    const { items } = await back.get('/paused-members');
    expect(items).toMatchObject([{ email: foreman.email }]);
    expect(Date.parse(items[0].backup_at)).toBeGreaterThan(before - 1000);
    expect(Date.parse(items[0].backup_at)).toBeLessThan(after);
    await back.post('/paused-members/let-in', { member_ids: [items[0].id] });
    expect((await login(last, foreman.email, password)).status).toBe(200);
  });

  test('only the start upgrades, and it logs each step', async () => {
    const place = await newPlace();
    const server = await startServer(place, smallHeap);
    const owner = await signUp(server.origin);
    await untilBackedUp(owner);
    await server.stop();
    const next = nextRelease('alter table notes add column extra int');
    const run = (...words) => launch(place, { command: [...next.command, ...words] }).ended;
    const before = await query(place, 'table private.migrations');

    expect(await run('check')).toEqual(refusal('earlier release'));
    expect(await run('reset-password', owner.email)).toEqual(refusal('earlier release'));
    expect(backupsIn(place)).toHaveLength(1);
    expect(await run('backup')).toMatchObject({ status: 0 });
    expect(await query(place, 'table private.migrations')).toEqual(before);

    const upgraded = await startServer(place, next);
    const steps = [
      /^Upgrading/,
      /^Backing up/,
      /^Backed up to/,
      /^Applying 999_next/,
      /^Applying schema/,
      /^Upgraded in/,
    ];
    expect(logged(upgraded)).toEqual(steps.map((step) => expect.stringMatching(step)));
  });
});

test('a process whose database another upgrades answers 503, never 500, and says why once', async () => {
  const place = await postgres.newPlace();
  const old = await startServer(place, smallHeap);
  const owner = await signUp(old.origin);
  await untilBackedUp(owner);
  const statuses = new Set();
  let isUpgraded = false;
  const writer = async () => {
    for (let count = 0; count < 5000 && !isUpgraded; count++)
      statuses.add((await owner.send('POST', '/notes', { body: 'A' })).status);
  };
  const writing = writer();
  const next = await startServer(place, nextRelease('alter table notes add column extra int'));
  isUpgraded = true;
  await writing;

  expect([...statuses]).toEqual([201, 503]);
  for (const path of ['/health', '/notes']) {
    expect((await owner.send('GET', path)).status).toBe(503);
    expect((await apiClient(next.origin, owner.token).send('GET', path)).status).toBe(200);
  }
  await old.stop();
  expect(logged(old).slice(2)).toEqual([
    expect.stringContaining('is upgrading'),
    expect.stringContaining('has upgraded'),
  ]);
});

test('a new PostgreSQL database is not served while BACKUP_DIR holds backups of any other', async () => {
  const place = await postgres.newPlace();
  const first = await startServer(place);
  const owner = await signUp(first.origin);
  await untilBackedUp(owner);
  await first.stop();
  const file = await succeed(place, 'backup');

  const next = { ...(await postgres.newPlace()), DATA_DIR: place.DATA_DIR };
  expect(await runCommand(next)).toEqual(refusal(`or run: restore ${file}\n`));
  await succeed(next, 'restore', file);
  await signIn((await startServer(next)).origin, owner.email);
  expect(readdirSync(place.DATA_DIR)).toEqual(['backups']);
});

test("an operator's own table is left out of a restore, by name, and does not stop it", async () => {
  const place = await postgres.newPlace();
  await (await startServer(place)).stop();
  await query(place, 'create table payroll (id serial); insert into payroll default values');
  expect(await succeed(await postgres.newPlace(), 'restore', await succeed(place, 'backup'))).toContain(
    'did not make them: public.payroll, public.payroll_id_seq.',
  );
});

test('the database going and returning is logged once each, with no request to notice it', async () => {
  const server = await startServer(await postgres.newPlace());
  await untilLogged(server, 'Backed up');
  await postgres.crash();
  await untilLogged(server, 'not answering');
  for (let count = 0; count < 3; count++) await login(server, 'ali@example.com', password);
  await postgres.start();
  await untilLogged(server, 'is back');
  expect(logged(server).slice(2)).toEqual([
    expect.stringContaining('not answering'),
    expect.stringContaining('is back'),
  ]);
});
