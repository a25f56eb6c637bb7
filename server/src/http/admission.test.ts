import { on, once } from 'node:events';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { newEmail, password } from '../../testing/api-client';
import { rawPost } from '../../testing/raw-post';
import { useServer } from '../../testing/use-server';

const server = useServer();
const json = (value) => Buffer.from(JSON.stringify(value));

// A note that is a number takes that many seconds to save, and contractors are slow to read.
beforeAll(() =>
  server.asOwner(`
    create function dawdle() returns trigger language plpgsql as $$
    begin
      if new.body ~ '^[0-9.]+$' then perform pg_sleep(new.body::float); end if;
      return new;
    end $$;
    create trigger dawdle before insert on notes for each row execute function dawdle();
    create function is_slow() returns boolean language sql as 'select pg_sleep(0.2) is not null';
    create policy dawdle on contractors as restrictive for select using ((select is_slow()))`),
);

/** How many of one company's requests had ended by the time that another had read and written. */
async function endedBeforeNeighbour(send) {
  const neighbour = await server.signUp();
  let ended = 0;
  const queued = Promise.all(Array.from({ length: 40 }, () => send().then(() => ended++)));
  await expect.poll(() => ended, { interval: 5, timeout: 20_000 }).toBeGreaterThan(0);
  await Promise.all([neighbour.addAccount(), neighbour.get('/staff')]);
  const count = ended;
  await queued;
  return count;
}

test("a company's queue of slow writes holds up no other company", async () => {
  const owner = await server.signUp();
  expect(await endedBeforeNeighbour(() => owner.post('/notes', { body: '0.1' }))).toBeLessThan(6);
});

test('nor do its slow reads', async () => {
  const owner = await server.signUp();
  await owner.addContractor();
  expect(await endedBeforeNeighbour(() => owner.get('/contractors'))).toBeLessThan(10);
});

/** Watches a method until the end of the test. */
function watch(object, method) {
  const spy = vi.spyOn(object, method);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

/** Takes the company's turn to write, as a slow save does, and keeps it until `end`. */
async function beginSlowSave(owner) {
  const { company } = await owner.get('/me');
  const turns = server.database.turns.write;
  let end;
  void turns.run(company.id, () => new Promise((resolve) => (end = resolve)));
  onTestFinished(() => end());
  const joined = watch(turns, 'run');
  const untilWaiting = (count) => expect.poll(() => joined.mock.calls.length, { timeout: 30_000 }).toBe(count);
  return { end, untilWaiting };
}

test('writers and joiners wait behind a slow save without a connection', async () => {
  const owner = await server.signUp();
  const codes = [];
  while (codes.length < 4) codes.push((await owner.post('/invites', { role: 'subuser' })).invite_code);
  const slowSave = await beginSlowSave(owner);
  const connections = watch(server.database, 'connect');
  let ended = 0;
  const waiting = [
    ...Array.from({ length: 9 }, () => owner.addAccount()),
    ...codes.map((code) => server.client().post('/invites/accept', { code, email: newEmail(), password })),
  ].map((request) => request.then(() => ended++));
  await slowSave.untilWaiting(waiting.length);

  const inUse = () => connections.mock.settledResults.filter(({ type }) => type === 'incomplete');
  await expect.poll(inUse, { timeout: 30_000 }).toEqual([]);
  expect((await owner.get('/cash-accounts')).items).toEqual([]);
  expect(ended).toBe(0);
  slowSave.end();
  await Promise.all(waiting);
});

test('a save whose client has left before its turn is never made', async () => {
  const owner = await server.signUp();
  const slowSave = await beginSlowSave(owner);
  const arrived = once(server.listener, 'request');
  const client = rawPost(server.origin, '/notes', json({ body: 'Given up' }), owner);
  const [{ socket }] = await arrived;
  await slowSave.untilWaiting(1);
  client.socket.destroy();
  await once(socket, 'close');
  slowSave.end();
  await owner.post('/notes', { body: 'Later' });
  expect((await owner.get('/notes')).items.map(({ body }) => body)).toEqual(['Later']);
});

test("a stranger's body is refused before it has arrived", async () => {
  const large = Buffer.alloc(2_000_000, ' ');
  for (const [path, token, status] of [
    ['/notes', '', 401],
    ['/notes', 'made-up', 401],
    ['/auth/login', '', 413],
    ['/nothing', '', 413],
  ]) {
    const request = rawPost(server.origin, path, large, { token, heldBack: large.length - 1 });
    await expect.poll(request.status, { timeout: 10_000 }).toBe(status);
    request.socket.destroy();
  }
});

test('uploads that stall leave reads alone, and give their places back when they break off', async () => {
  const owner = await server.signUp();
  const arrivals = on(server.listener, 'request');
  const stalled = Array.from({ length: 40 }, () =>
    rawPost(server.origin, '/notes', json({ body: 'Never whole' }), { token: owner.token, heldBack: 1 }),
  );
  await Promise.all(stalled.map(() => arrivals.next()));
  await arrivals.return();
  expect((await owner.get('/notes')).items).toEqual([]);
  for (const { socket } of stalled.toReversed()) socket.destroy();
  expect((await owner.post('/notes', { body: 'Whole' })).body).toBe('Whole');
});
