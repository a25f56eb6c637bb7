import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { signIn } from '../testing/api-client';
import { query, untilBackedUp, usePostgres } from '../testing/inspect';
import { buildRelease, releases } from '../testing/releases';
import { balancesOf, keepSampleBooks, sampleBalances } from '../testing/sample-books';
import { launch, newFolder, runCommand, startServer } from '../testing/server-process';

const postgres = usePostgres();

/** What stands in the database, and is not recorded as the product's. */
const othersOf = `
  select name from (select tableoid, oid, relname as name, relnamespace as schema from pg_class where relkind in ('r', 'v')
                    union all select tableoid, oid, proname, pronamespace from pg_proc
                    union all select tableoid, oid, tgname, 'public'::regnamespace from pg_trigger where not tgisinternal
                    union all select tableoid, oid, polname, 'public'::regnamespace from pg_policy) objects
  where schema in ('public'::regnamespace, 'private'::regnamespace)
    and (select type || ' ' || replace(identity, 'pg_catalog.', '') from pg_identify_object(tableoid, oid, 0))
        <> all (string_to_array(obj_description('private.migrations'::regclass), chr(10)))
  order by name`;

/** The sample books, then a day that is saved and a payment that is deleted, all under a released server. */
async function keepReleasedBooks(place, command) {
  const server = await startServer(place, { command });
  const owner = await keepSampleBooks(server.origin);
  const [ahmet] = (await owner.get('/staff')).items;
  const [payment] = (await owner.get('/cash-movements?kind=staff_payment')).items;
  const [project] = (await owner.get('/taken-projects')).items;
  await owner.patch(`/taken-projects/${project.id}`, { start_date: '2026-03-01' });
  const gone = await owner.addContractor({ name: 'Gone' });
  await owner.delete(`/assignments/${(await owner.assign(gone, '5')).id}`);
  await owner.delete(`/contractors/${gone.id}`);
  await owner.mark(ahmet, '2026-03-05');
  await owner.delete(`/cash-movements/${payment.id}`);
  const [note] = (await owner.get('/notes')).items;
  const [item] = (await owner.get('/work-items')).items;
  const changes = (await owner.get('/history?limit=2')).items.map((change) => change.change_id);
  await untilBackedUp(owner);
  await server.stop();
  const backup = (await launch(place, { command: [...command, 'backup'] }).ended).output.trim();
  // 0.1.0 kept no author, and no date for an item, which gets its project's start.
  const [noteAuthor, itemDate] = [note.created_by_name ?? null, item.date ?? '2026-03-01'];
  return { email: owner.email, changes, backup, noteAuthor, itemDate };
}

async function expectHistoryToOpen(owner, [deletion, save]) {
  const [[ahmet], [client]] = [(await owner.get('/staff')).items, (await owner.get('/clients')).items];
  const { items } = await owner.get(`/history/changes?staff_id=${ahmet.id}`);
  expect(items.slice(0, 2)).toMatchObject([deletion, save].map((id) => ({ id, undo: 'possible' })));
  const payments = await owner.get(`/history/changes?row_id=${items[0].parts[0].rows[0].row_id}`);
  expect(payments.items.map(({ undo }) => undo)).toEqual(['possible', null]);
  expect((await owner.get('/history?entity=taken_projects')).items[0].names).toEqual({ [client.id]: client.name });
  expect(Object.values((await owner.get('/history?entity=assignments')).items[0].names)).toEqual(['Gone']);
}

async function expectToOpen(place, { email, changes, noteAuthor, itemDate }) {
  const server = await startServer(place);
  const owner = await signIn(server.origin, email);
  expect(await balancesOf(owner)).toEqual({ ...sampleBalances, Ahmet: '4500.00', Kasa: '7000.00' });
  await expectHistoryToOpen(owner, changes);
  expect((await owner.get('/notes')).items[0].created_by_name).toBe(noteAuthor);
  for (const change_id of changes) await owner.post('/history/undo', { change_id });
  expect(await balancesOf(owner)).toEqual(sampleBalances);
  expect((await owner.get('/work-items')).items).toMatchObject([{ date: itemDate }]);
  expect((await owner.get('/project-costs')).items).toMatchObject([{ margin: '1200.00' }, { labour: '2225.25' }]);
  await server.stop();
  expect(await runCommand(place, 'check')).toMatchObject({ status: 0 });
}

describe.each(Object.keys(releases))('from %s', (version) => {
  const root = mkdtempSync(join(tmpdir(), 'timesheet-release-'));
  let command;
  beforeAll(async () => void (command = await buildRelease(version, root)));
  afterAll(() => rmSync(root, { recursive: true }));

  test.each(postgres.engines)(
    'on %s, the data and its backup open whole, and old changes can be undone',
    async (_, newPlace) => {
      const place = await newPlace();
      const books = await keepReleasedBooks(place, command);
      const backups = () =>
        readdirSync(join(place.DATA_DIR, 'backups')).filter((name) => /\.(dump|tar\.gz)$/.test(name));
      const backupsBefore = backups().length;

      await query(
        place,
        `create view my_staff as select name from staff; create function private.my_one() returns int return 1`,
      );
      await expectToOpen(place, books);
      expect(await query(place, `select private.my_one() from my_staff where name = 'Ahmet'`)).toEqual([{ my_one: 1 }]);
      expect(await query(place, othersOf)).toEqual([{ name: 'my_one' }, { name: 'my_staff' }]);
      expect(backups()).toHaveLength(backupsBefore + 1);
      expect(await launch(place, { command }).ended).toMatchObject({
        status: 1,
        output: expect.stringContaining('newer release'),
      });

      const goingBack = [...command, 'restore', join(place.DATA_DIR, 'backups', backups().sort().at(-1))];
      expect(await launch(await newPlace(), { command: goingBack }).ended).toMatchObject({ status: 0 });

      const restored = await newPlace();
      expect(await runCommand(restored, 'restore', books.backup)).toMatchObject({ status: 0 });
      await expectToOpen(restored, books);
    },
  );

  test('the data folder moves to PostgreSQL', async () => {
    const [source, moved] = [{ DATA_DIR: join(newFolder(), 'data') }, await postgres.newPlace()];
    const books = await keepReleasedBooks(source, command);
    expect(await runCommand({ ...moved, ...source }, 'move-to-postgres')).toMatchObject({ status: 0 });
    await expectToOpen(moved, books);
  });
});

describe('the slips of 0.2.0', () => {
  const root = mkdtempSync(join(tmpdir(), 'timesheet-release-'));
  afterAll(() => rmSync(root, { recursive: true }));

  test('read the same after the upgrade, stay so, and start the next ones', async () => {
    const place = { DATA_DIR: newFolder() };
    const command = await buildRelease('0.2.0', root);
    await launch(place, { command: [...command, 'restore', join(import.meta.dirname, 'stored/0.2.0.dump')] }).ended;
    const released = await startServer(place, { command });
    let owner = await signIn(released.origin, 'owner@example.com');
    const [people, [kasa]] = [(await owner.get('/staff')).items, (await owner.get('/cash-accounts')).items];
    const payment = { cash_account_id: kasa.id, kind: 'staff_payment', direction: 'out', amount: '100' };
    const pay = (up_to, date, more = {}) =>
      owner.post('/cash-movements/bulk', {
        up_to,
        movements: people.map(({ id }) => ({ ...payment, ref_id: id, date, ...more })),
      });
    const mark = (date) =>
      owner.post('/timesheet/bulk', { entries: people.map(({ id }) => ({ staff_id: id, date, day_type: 'full' })) });
    await pay('2026-04-20', '2026-04-20', { advance: true });
    await pay('2026-04-30', '2026-05-02');
    await pay('2026-04-30', '2026-05-02');
    await owner.post('/cash-movements', { ...payment, ref_id: people[0].id, date: '2026-05-02', amount: '7' });
    await mark('2026-04-21');
    const runs = (await owner.get('/pay-runs')).items;
    const readAll = () => Promise.all(runs.map(({ id }) => owner.get(`/pay-runs/${id}/slips`)));
    const before = await readAll();
    await untilBackedUp(owner);
    await released.stop();

    const server = await startServer(place);
    owner = await signIn(server.origin, 'owner@example.com');
    expect(before).toHaveLength(5);
    expect(await readAll()).toMatchObject(before);
    await mark('2026-04-22');
    expect(await readAll()).toMatchObject(before);
    const next = await pay('2026-05-31', '2026-06-01');
    expect((await owner.get(`/pay-runs/${next.pay_run_id}/slips`)).items[0]).toMatchObject({
      brought_forward: before[0].items[0].left,
      lines: [{ amount: '1200.00', late: true }, { amount: '-7.00' }],
    });
    await server.stop();
  });
});
