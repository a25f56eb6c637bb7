import { expect, test } from 'vitest';
import { lastChange, undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();
const days = ['2025-09-01', '2025-09-02', '2025-09-03'];

async function atTheGate() {
  await server.setClock('2025-09-12T09:00:00Z');
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const sinan = await foreman.post('/staff', { name: 'Sinan', start_date: days[0], needs_wage: true });
  const mark = (dates, person = sinan) =>
    foreman.post('/timesheet/bulk', {
      entries: dates.map((date) => ({ staff_id: person.id, date, day_type: 'full' })),
    });
  await mark(days);
  const path = `/staff/${sinan.id}`;
  return { owner, foreman, sinan, mark, path, now: () => owner.get(path) };
}

test('the foreman adds Sinan and marks three days; the owner gives 1,400, and 4,200 is owed', async () => {
  const { owner, foreman, sinan, path, now } = await atTheGate();
  expect(sinan).toMatchObject({ needs_wage: true, daily_wage: null, balance: null });
  expect(await now()).toMatchObject({ needs_wage: true, daily_wage: '0.00', balance: '0.00' });
  expect((await owner.get('/wage-checks')).items).toMatchObject([
    { name: 'Sinan', days: days.map((date) => ({ date })) },
  ]);

  expect(await owner.patch(path, { daily_wage: '1400' })).toMatchObject({ needs_wage: false, balance: '4200.00' });
  expect((await owner.get('/wage-checks')).items).toEqual([]);
  for (const read of [path, '/timesheet', '/history', '/home', `/timesheet/crew?date=${days[0]}`])
    expect(JSON.stringify(await foreman.get(read))).not.toMatch(/"(1400|4200)\./);
  // Only the first wage reaches back.
  expect(await owner.patch(path, { daily_wage: '2000', wage_from: days[0] })).toMatchObject({ balance: '4200.00' });
});

test('a first wage prices every day whatever its date and route', async () => {
  const dated = await atTheGate();
  await dated.owner.patch(dated.path, { daily_wage: '1400', wage_from: '2025-09-10' });
  const raised = await atTheGate();
  await raised.owner.post('/wages/bulk', {
    from: '2025-09-10',
    wages: [{ staff_id: raised.sinan.id, amount: '1400' }],
  });
  for (const { now } of [dated, raised]) expect(await now()).toMatchObject({ needs_wage: false, balance: '4200.00' });
});

test('a first wage is refused when a day was added after its preview', async () => {
  const { owner, mark, path, now } = await atTheGate();
  await mark(['2025-09-04']);
  expect(await owner.send('PATCH', path, { daily_wage: '1400', expected_total: '4200' })).toMatchObject({
    status: 409,
    body: { code: 'total_moved', params: { new_total: '5600.00' } },
  });
  expect(await now()).toMatchObject({ needs_wage: true, balance: '0.00' });
});

test('a foreman can do nothing else to a person, by a route or in the database', async () => {
  const { owner, foreman, sinan, path } = await atTheGate();
  const person = { name: 'A', start_date: days[0] };
  for (const more of [
    {},
    { daily_wage: '1' },
    ...[{ daily_wage: '1' }, { phone: '1' }, { opening_balance: '1' }].map((detail) => ({
      needs_wage: true,
      ...detail,
    })),
  ])
    expect((await foreman.send('POST', '/staff', { ...person, ...more })).status).toBe(403);
  for (const change of [
    { active: false },
    { daily_wage: '1' },
    { active: true, name: 'B' },
    { confirm_wage_from: null },
  ])
    expect((await foreman.send('PATCH', path, change)).status).toBe(403);
  expect((await owner.send('POST', '/staff', person)).body.fields).toEqual({ daily_wage: 'required' });
  expect((await owner.send('POST', '/staff', { ...person, needs_wage: true, daily_wage: '1' })).body.code).toBe(
    'only_name',
  );

  const looker = await owner.addSubuser({ timesheet: 'view', staff: 'view' });
  for (const routine of [`add_by_name('A', '2025-09-01')`, `bring_back('${sinan.id}')`]) {
    await expect(server.asRuntime(looker.token, `select ${routine}`)).rejects.toThrow('not_permitted');
  }
});

test('the books cannot be closed over a day that needs a wage', async () => {
  const { owner, path } = await atTheGate();
  expect(await owner.send('PATCH', '/company', { closed_through: days[0] })).toMatchObject({
    status: 409,
    body: { code: 'needs_wage', params: { name: 'Sinan', date: days[0] } },
  });
  await owner.patch('/company', { closed_through: '2025-08-31' });
  await owner.patch(path, { daily_wage: '1400' });
  await owner.patch('/company', { closed_through: days[2] });
});

test('Undo and Put back never leave a day at zero without saying so', async () => {
  const { owner, mark, path, now } = await atTheGate();
  await owner.delete(`/timesheet/${(await owner.get('/timesheet')).items[0].id}`);
  const deletion = await lastChange(owner);
  await owner.patch(path, { daily_wage: '1400' });
  expect((await undo(owner, await lastChange(owner))).status).toBe(200);
  const takenBack = await lastChange(owner);
  expect(await now()).toMatchObject({ needs_wage: true, balance: '0.00' });

  await mark(['2025-09-04']);
  expect((await undo(owner, takenBack)).status).toBe(200);
  expect(await now()).toMatchObject({ needs_wage: false, balance: '4200.00' });
  expect((await undo(owner, deletion)).status).toBe(200);
  expect(await now()).toMatchObject({ balance: '5600.00' });
});

test('a first wage stays once a day has been entered at it', async () => {
  const { owner, mark, path, now } = await atTheGate();
  await owner.patch(path, { daily_wage: '1400' });
  const given = await lastChange(owner);
  await mark(['2025-09-04']);
  expect((await undo(owner, given)).body.code).toBe('changed_since');
  expect(await now()).toMatchObject({ needs_wage: false, balance: '5600.00' });
});

test('a leaver whom the foreman brings back keeps their wage, which the owner confirms or changes', async () => {
  const { owner, foreman, mark } = await atTheGate();
  for (const answer of [{ confirm_wage_from: null }, { daily_wage: '1200' }]) {
    const leaver = await owner.addStaff({ active: false });
    const path = `/staff/${leaver.id}`;
    await owner.mark(leaver, '2025-03-03');
    expect(await foreman.patch(path, { active: true })).toMatchObject({ active: true, daily_wage: null });
    await mark(['2025-09-11'], leaver);
    expect((await owner.get('/wage-checks')).items[1]).toMatchObject({
      needs_wage: false,
      balance: '2000.00',
      days: [{ date: '2025-09-11' }],
    });
    expect(await owner.patch(path, answer)).toMatchObject({ confirm_wage_from: null, balance: '2000.00' });
    expect(await foreman.patch(path, { active: true })).toMatchObject({ confirm_wage_from: null });
  }
});

test('in any order of saves, deletes and undos, days stand at zero exactly while their person needs a wage', async () => {
  let seed = 20;
  const roll = (sides) => (seed = (seed * 48_271) % 2_147_483_647) % sides;
  for (let round = 0; round < 4; round++) {
    const { owner, mark, path, now } = await atTheGate();
    let entries = [];
    for (let step = 0; step < 25; step++) {
      const action = roll(6);
      if (action === 0) await mark([`2025-09-0${1 + roll(6)}`]);
      else if (action === 1 && entries[0]) await owner.delete(`/timesheet/${entries[0].id}`);
      else if (action === 2) await owner.patch(path, { daily_wage: '1400' });
      else {
        const changes = (await owner.get('/history/changes?limit=3')).items;
        const change = changes[roll(changes.length)];
        const isOfPerson = change.parts.some(({ entity, action: deed }) => entity === 'staff' && deed === 'create');
        if (!isOfPerson) expect((await undo(owner, change)).status).toBeLessThan(500);
      }
      entries = (await owner.get('/timesheet')).items;
      const wage = (await now()).needs_wage ? '0.00' : '1400.00';
      expect(entries.filter(({ amount }) => amount !== wage)).toEqual([]);
    }
  }
});
