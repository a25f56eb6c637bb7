import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signIn } from '../testing/api-client';
import { buildRelease } from '../testing/releases';
import { launch, newFolder, runCommand, startServer } from '../testing/server-process';

const lists = ['/staff', '/cash-accounts', '/contractors', '/taken-projects', '/clients'];
const days = ['2026-02-28', '2026-03-31', '2026-04-23', '2026-04-24', '2026-05-15', '2026-06-30', ''];

/** What had no date in that release: a won offer, a cancellation, a late revision, Done, and an account after closed books. */
async function addUndatedChanges(owner) {
  const [client, usta] = [(await owner.get('/clients')).items[0], (await owner.get('/contractors')).items[0]];
  for (const [status, next] of Object.entries({ offer: 'active', active: 'cancelled' })) {
    const { id } = await owner.post('/taken-projects', { name: status, client_id: client.id, status });
    const item = { description: 'Wall', unit: 'm', quantity: '3', unit_price: '700', date: '2026-05-01' };
    await owner.post('/work-items', { ...item, project_id: id });
    await owner.patch(`/taken-projects/${id}`, { status: next });
  }
  const terms = { description: 'Roof', quantity: '100', unit_price: '20', retention_percent: 5, date: '2026-06-01' };
  const job = await owner.post('/assignments', { ...terms, contractor_id: usta.id });
  await owner.patch(`/assignments/${job.id}`, { agreed_amount: '2200', quantity: '110' });
  await owner.post('/progress-entries', { assignment_id: job.id, date: '2026-05-10', amount: '2200' });
  await owner.patch(`/assignments/${job.id}`, { status: 'done' });
  await owner.post('/cash-accounts', { name: 'New', type: 'bank', opening_balance: '250000' });
}

async function readStatements(owner) {
  const read = {};
  for (const to of days) {
    const urls = [`/closing-balances?date=${to}`];
    for (const list of lists)
      urls.push(...(await owner.get(list)).items.map(({ id }) => `${list}/${id}/statement?to=${to}`));
    for (const url of urls) {
      const { standing, ...statement } = await owner.get(url);
      // Money on account no longer counts as work done.
      const { done: _done, due: _due, ...left } = standing ?? {};
      read[url] = { ...statement, left };
    }
  }
  return read;
}

test('the upgrade from 0.2.0 changes no balance and no past statement, and entries keep their quantities', async () => {
  const [command, place] = [await buildRelease('0.2.0', newFolder()), { DATA_DIR: newFolder() }];
  const restore = [...command, 'restore', join(import.meta.dirname, 'stored/0.2.0.dump')];
  expect(await launch(place, { command: restore }).ended).toMatchObject({ status: 0 });
  const released = await startServer(place, { command });
  const earlier = await signIn(released.origin, 'owner@example.com');
  await addUndatedChanges(earlier);
  const before = await readStatements(earlier);
  await released.stop();

  const server = await startServer(place);
  const owner = await signIn(server.origin, 'owner@example.com');
  expect(await readStatements(owner)).toMatchObject(before);
  expect((await owner.get('/progress-entries')).items.map(({ quantity }) => quantity)).toEqual(['110.000', '40.000']);
  await server.stop();
  expect(await runCommand(place, 'check')).toMatchObject({ status: 0 });
});
