import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signIn } from '../testing/api-client';
import { awkwardText, balancesOf, sampleBalances } from '../testing/sample-books';
import { newFolder, refusal, runCommand, startServer } from '../testing/server-process';

const folder = join(import.meta.dirname, 'stored');

async function expectSecondRelease(owner) {
  const list = async (path) => (await owner.get(path)).items;
  const balances = {
    Ahmet: '1000.00',
    Ayşe: '950.50',
    Kasa: '4150.00',
    Banka: '1074.75',
    'Eski Kasa': '0.00',
    'Block A': '3000.00',
    'Block B': '6000.00',
    Villa: '0.00',
    'Usta Sıva': '1700.00',
    'Demir Kalıp': '2500.00',
  };
  expect(await balancesOf(owner)).toEqual(balances);
  expect((await owner.get('/me')).company.closed_through).toBe('2026-03-31');
  const paused = await list('/paused-members');
  await owner.post('/paused-members/let-in', { member_ids: paused.map(({ id }) => id) });
  expect(await list('/members')).toMatchObject([
    { role: 'owner' },
    { role: 'staff_viewer', status: 'active' },
    { role: 'subuser', permissions: { timesheet: 'edit', cash: 'none' } },
  ]);

  const [ahmet, ayse] = await list('/staff');
  expect(ayse.iban).toBe('TR330006100519786457841326');
  expect((await list(`/wages?staff_id=${ahmet.id}`)).map(({ amount }) => amount).sort()).toEqual([
    '1000.00',
    '1200.00',
  ]);
  const dayOf = async ({ id }) => (await list(`/timesheet?staff_id=${id}&from=2026-04-01&to=2026-04-01`))[0];
  expect(await dayOf(ahmet)).toMatchObject({ project_name: 'Block A', second_project_name: 'Block B' });
  expect(await dayOf(ayse)).toMatchObject({ note: 'Geç geldi' });

  const runs = await list('/pay-runs');
  expect(runs).toMatchObject([
    { up_to: '2026-04-15', total: '1500.00' },
    { up_to: '2026-03-31', total: '2725.25' },
  ]);
  expect(await owner.get(`/pay-runs/${runs[0].id}/slips`)).toMatchObject({
    from: '2026-04-01',
    items: [{ left: '1000.00' }],
  });
  expect(await list(`/cash-movements?ref_id=${ayse.id}`)).toMatchObject([
    { amount: '300.00', advance: true, already_counted: true },
    { amount: '725.25' },
  ]);
  expect(await list('/cash-movements?kind=other_expense')).toMatchObject([{ category: 'fuel' }]);
  expect((await list('/cash-accounts')).map(({ active }) => active)).toEqual([true, true, false]);

  const jobs = Object.fromEntries((await list('/assignments')).map((job) => [job.description, job]));
  expect(jobs).toMatchObject({
    Kalıp: { unit_price: '30.00', progress: '1200.00', retention: '120.00', due: '580.00' },
    Repairs: { status: 'done', done: '400.00' },
  });
  // The revisions of 24 April are not yet in the balances of the day before.
  const before = async (path) => (await owner.get(`${path}/statement?to=2026-04-23`)).closing_balance;
  expect(await before(`/contractors/${jobs.Plastering.contractor_id}`)).toBe('1500.00');
  expect(await before(`/taken-projects/${jobs.Kalıp.taken_project_id}`)).toBe('5000.00');
  expect(await list('/offer-letters')).toMatchObject([{ number: '2026-002', total: '900.00' }, { number: '2026-001' }]);

  const [deletion] = await list('/history/changes?action=delete');
  await owner.post('/history/undo', { change_id: deletion.id });
  expect(await balancesOf(owner)).toEqual({ ...balances, Ahmet: '750.00', Kasa: '3900.00' });
}

const expectations = {
  '0.1.0.dump': async (owner) => expect(await balancesOf(owner)).toEqual(sampleBalances),
  '0.2.0.dump': expectSecondRelease,
};

test.each(readdirSync(folder))('the stored data set %s opens with its balances', async (name) => {
  const place = { DATA_DIR: newFolder() };
  expect(await runCommand(place, 'restore', join(folder, name))).toMatchObject({
    output: expect.stringContaining('Restored'),
  });

  const server = await startServer(place);
  const owner = await signIn(server.origin, 'owner@example.com');
  await expectations[name](owner);
  expect((await owner.get('/notes')).items[0].body).toBe(awkwardText);
  await server.stop();
  expect((await runCommand(place, 'check')).status).toBe(0);
});

test.each([
  ['COPY public.wages', 'lacks public.wages'],
  ["SELECT pg_catalog.setval('public.save_order'", 'lacks public.save_order'],
])('a dump without a checksum is refused when its "%s" is unreadable', async (line, message) => {
  const [bytes, file] = [readFileSync(join(folder, '0.1.0.dump')), join(newFolder(), 'flipped.dump')];
  bytes[bytes.indexOf(line)] ^= 1;
  writeFileSync(file, bytes);
  expect(await runCommand({ DATA_DIR: newFolder() }, 'restore', file)).toEqual(refusal(message));
});
