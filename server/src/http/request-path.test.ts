import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const kasa = { name: 'Kasa', type: 'cash' };

test('a write that is sent again, even at the same moment, takes effect once and gets its first answer', async () => {
  const owner = await server.signUp();
  const send = (body) => owner.send('POST', '/cash-accounts', body, { 'idempotency-key': 'k' });

  expect((await send({ ...kasa, name: '' })).status).toBe(400);
  const [first, second] = await Promise.all([send(kasa), send(kasa)]);
  expect(first.status).toBe(201);
  expect(second).toEqual(first);
  expect(await send({ ...kasa, name: 'Bank' })).toMatchObject({ status: 409, body: { code: 'key_reused' } });
  expect((await owner.get('/cash-accounts')).items).toHaveLength(1);
});

test('a repeat is the same request in whatever order its keys come', async () => {
  const owner = await server.signUp();
  const send = (body) => owner.send('POST', '/invites', body, { 'idempotency-key': 'k' });

  const first = await send({ role: 'subuser', permissions: { cash: 'view', staff: 'edit' } });
  const second = await send({ permissions: { staff: 'edit', cash: 'view' }, role: 'subuser' });
  expect(second).toEqual({ status: 201, body: { ...first.body, invite_code: null } });
});

test('a description of null is no description, and one that is left out stays', async () => {
  const owner = await server.signUp();
  const expense = await owner.pay(await owner.addAccount(), null, '5', { kind: 'other_expense', description: 'Sand' });
  const path = `/cash-movements/${expense.id}`;
  expect((await owner.patch(path, { amount: '6' })).description).toBe('Sand');
  expect((await owner.patch(path, { description: null })).description).toBe('');
});

test('a lost reply was committed, and its retry writes nothing more', async () => {
  const owner = await server.signUp();
  const send = () => owner.send('POST', '/cash-accounts', kasa, { 'idempotency-key': 'k' });
  await owner.fault({ mode: 'lost-reply' });

  await expect(send()).rejects.toThrow();
  expect((await owner.get('/cash-accounts')).items).toEqual([(await send()).body]);
});

test('a key tells its own user whether their write was made, and asking uses nothing up', async () => {
  const owner = await server.signUp();
  expect(await owner.get('/writes?key=k')).toEqual({ saved: false, answer: null });
  const answer = await owner.post('/cash-accounts', kasa, { 'idempotency-key': 'k' });
  expect(await owner.get('/writes?key=k')).toEqual({ saved: true, answer });
  expect(await (await owner.addSubuser({ cash: 'edit' })).get('/writes?key=k')).toEqual({ saved: false, answer: null });
});

test('a repeated delete answers 204 again', async () => {
  const owner = await server.signUp();
  const { id } = await owner.addAccount();
  const send = () => owner.send('DELETE', `/cash-accounts/${id}`, undefined, { 'idempotency-key': 'k' });
  expect([(await send()).status, (await send()).status]).toEqual([204, 204]);
});

test('an older version is refused with the row as it stands, and no version applies', async () => {
  const owner = await server.signUp();
  const { id, version } = await owner.addAccount();
  const path = `/cash-accounts/${id}`;
  const renamed = await owner.patch(path, { name: 'Site box', version });

  const stale = await owner.send('PATCH', path, { name: 'Office', version });
  expect(stale).toMatchObject({ status: 409, body: { code: 'stale_version' } });
  expect(stale.body.current).toEqual(renamed);
  expect(await owner.patch(path, { type: 'bank' })).toMatchObject({ name: 'Site box', type: 'bank', version: 3 });
});

test('pages cover a list once, and end with a null cursor', async () => {
  const owner = await server.signUp();
  for (const name of 'ABCD') await owner.addStaff({ name });

  const first = await owner.get('/staff?limit=2');
  const second = await owner.get(`/staff?limit=2&cursor=${first.next_cursor}`);
  expect([...first.items, ...second.items].map(({ name }) => name).join('')).toBe('ABCD');
  expect(second.next_cursor).toBeNull();
  expect((await owner.send('GET', '/staff?cursor=x')).body.code).toBe('invalid_cursor');
  expect((await owner.send('GET', '/staff?limit=1001')).status).toBe(400);
});

test('errors name the field and the cause', async () => {
  const owner = await server.signUp();
  const { status, body } = await owner.send('POST', '/staff', {
    name: ' ',
    daily_wage: '1.005',
    start_date: '2026-02-30',
    x: 1,
  });
  expect(status).toBe(400);
  expect(body.fields).toEqual({
    name: 'required',
    daily_wage: 'too_many_decimals',
    start_date: 'invalid_date',
    x: 'unknown_field',
  });

  expect((await server.client().send('POST', '/staff', {})).status).toBe(401);
  expect((await owner.send('GET', '/staff/nobody')).status).toBe(404);
  expect((await owner.send('GET', '/nothing')).body.code).toBe('not_found');
  expect((await owner.send('POST', '/notes', { body: 'x'.repeat(3e6) })).status).toBe(413);
  expect((await owner.send('POST', '/timesheet/bulk', { entries: Array(5001).fill(0) })).body.code).toBe(
    'too_many_rows',
  );
});

test('OpenAPI describes the routes', async () => {
  const { paths, servers } = await server.client().get('/openapi.json');
  const bulk = paths[`${servers ? '' : '/api'}/timesheet/bulk`].post;
  expect(bulk.requestBody.content['application/json'].schema.properties.entries.items.required).toEqual([
    'staff_id',
    'date',
    'day_type',
  ]);
});

test('the main job: mark, pay, undo and read Home', async () => {
  const owner = await server.signUp();
  const [ahmet, account] = [await owner.addStaff(), await owner.addAccount()];
  await owner.mark(ahmet, owner.today, { overtime_hours: 2, overtime_rate: 2 });
  await owner.pay(account, ahmet, '500');
  const { change_id } = await owner.post('/timesheet/bulk', {
    entries: [{ staff_id: ahmet.id, date: owner.today, day_type: 'half' }],
    overwrite: true,
  });
  await owner.patch(`/staff/${ahmet.id}`, { daily_wage: '1200' });
  await owner.post('/history/undo', { change_id });

  expect(await owner.get('/home')).toMatchObject({
    staff_owed: '1000.00',
    total_cash: '-500.00',
    latest_entries: [{ staff_name: 'Ahmet', amount: '1500.00', created_by_name: owner.email }],
  });
});
