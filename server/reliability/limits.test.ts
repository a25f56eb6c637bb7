import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { signUp } from '../testing/api-client';
import { untilBackedUp, usePostgres } from '../testing/inspect';
import { rawPost } from '../testing/raw-post';
import { smallHeap, startServer } from '../testing/server-process';

const postgres = usePostgres();
const startInSmallHeap = (place) => startServer(place, smallHeap);
const megabytesOf = ({ child }) => /VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))[1] / 1024;

test.each(postgres.engines)('on %s, input past each limit is refused', { timeout: 60_000 }, async (_, newPlace) => {
  const server = await startInSmallHeap(await newPlace());
  const owner = await signUp(server.origin);
  const account = { name: 'Kasa', type: 'cash' };

  for (const [path, body, code] of [
    ['/notes', { body: 'x'.repeat(2.2e6) }, 'body_too_large'],
    ['/notes', { body: 'x'.repeat(1.9e6) }, 'text_too_long'],
    ['/timesheet/bulk', { entries: Array(600_000).fill({}) }, 'too_many_rows'],
    ['/cash-movements/bulk', { movements: Array(900_000).fill(0) }, 'too_many_rows'],
    ['/cash-accounts', { ...account, name: 'x'.repeat(1.9e6) }, 'name_too_long'],
    ['/cash-accounts', { ...account, opening_balance: '9'.repeat(1.9e6) }, 'amount_too_large'],
  ]) {
    const answers = await Promise.all(Array.from({ length: 4 }, () => owner.send('POST', path, body)));
    expect(new Set(answers.map((answer) => answer.body.code))).toEqual(new Set([code]));
  }
  expect([(await owner.get('/notes')).items, (await owner.get('/cash-accounts')).items]).toEqual([[], []]);
});

test.each(postgres.engines)('on %s, lists of 200 MB are read in pages', async (_, newPlace) => {
  const owner = await signUp((await startInSmallHeap(await newPlace())).origin);
  const { id: project_id } = await owner.addProject();
  const items = Array(100).fill({ description: 'x'.repeat(20_000), unit: '', quantity: '1', unit_price: '1' });
  await owner.post('/work-items/bulk', { project_id, items });
  for (let count = 0; count < 100; count++) {
    await owner.post('/offer-letters', { project_id, date: owner.today, valid_until: owner.today });
  }
  const pages = await Promise.all(Array.from({ length: 8 }, () => owner.get('/offer-letters?limit=1000')));
  for (const page of pages) expect([page.items.length, page.next_cursor]).toEqual([1, expect.any(String)]);
});

test('300 bodies that stop short of 2 MB take little memory, and are timed out', { timeout: 90_000 }, async () => {
  const body = Buffer.alloc(2_000_000, ' ');
  // Both engines at once, since most of this is waiting.
  const trials = postgres.engines.map(async ([, newPlace]) => {
    const server = await startInSmallHeap(await newPlace());
    const [owner, neighbour] = [await signUp(server.origin), await signUp(server.origin)];
    await untilBackedUp(owner);
    const before = megabytesOf(server);
    const stall = (path, token) =>
      Array.from({ length: 150 }, () => rawPost(server.origin, path, body, { token, heldBack: 1 }));
    const strangers = [...stall('/notes', 'made-up'), ...stall('/auth/login', '')];
    const members = stall('/notes', owner.token);

    await expect
      .poll(() => new Set(strangers.map(({ status }) => status())), { timeout: 20_000 })
      .toEqual(new Set([401, 413]));
    await neighbour.addStaff();
    await sleep(10_000);
    expect(megabytesOf(server) - before).toBeLessThan(150);
    await Promise.all([...strangers, ...members].map(({ closed }) => closed));
    await owner.addStaff();
  });
  await Promise.all(trials);
});
