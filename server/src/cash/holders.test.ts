import { expect, test } from 'vitest';
import { lastChange, undo } from '../../testing/api-client';
import { pathOf, refused } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';

const server = useServer();

async function onSite(permissions = { timesheet: 'edit' }) {
  const owner = await server.signUp({ owner_name: 'Ayşe' });
  const bank = await owner.addAccount({ name: 'Ziraat', type: 'bank', opening_balance: '88812.90' });
  const box = await owner.addAccount({ name: 'Site box' });
  const cemil = await owner.addHolder(box, permissions);
  const [ali, veli] = [
    await owner.addStaff({ name: 'Ali', daily_wage: '7771.13' }),
    await owner.addStaff({ name: 'Veli' }),
  ];
  await owner.mark(ali);
  const topUp = await owner.post('/transfers', {
    from_account_id: bank.id,
    to_account_id: box.id,
    amount: '10000',
    date: owner.today,
  });
  const expense = {
    cash_account_id: box.id,
    kind: 'other_expense',
    direction: 'out',
    amount: '150',
    date: owner.today,
  };
  const advance = { ...expense, kind: 'staff_payment', ref_id: ali.id, advance: true, amount: '500' };
  const book = async (query = '') => (await cemil.get(`/cash-accounts/${box.id}/statement?${query}`)).items;
  return { owner, bank, box, cemil, ali, veli, topUp, expense, advance, book };
}

test('a holder spends and gives advances from their box, and each line names who wrote it', async () => {
  const { owner, box, cemil, ali, expense, advance, book } = await onSite();
  expect(cemil.me.cash_account_id).toBe(box.id);
  await cemil.post('/cash-movements', { ...expense, project_id: (await owner.addProject()).id });
  expect(await cemil.post('/cash-movements', advance)).toMatchObject({ party_name: 'Ali', created_by_name: 'Cemil' });
  expect((await cemil.get('/cash-accounts')).items).toMatchObject([
    { id: box.id, balance: '9350.00', holder_name: 'Cemil' },
  ]);
  expect((await owner.get(`/staff/${ali.id}`)).balance).toBe('7271.13');
  const lines = [
    { amount: '10000.00', movement: { party_name: 'Ziraat', created_by_name: 'Ayşe' } },
    { amount: '-150.00', project_name: 'Block A', movement: { created_by_name: 'Cemil' } },
    { amount: '-500.00', balance: '9350.00', movement: { party_name: 'Ali', advance: true } },
  ];
  expect(await book()).toMatchObject(lines);
  expect((await owner.get(`/cash-accounts/${box.id}/statement`)).items).toMatchObject(lines);
  expect(await book('search=ali')).toHaveLength(1);
});

test('anything more is refused, and tells nothing', async () => {
  const { owner, bank, box, cemil, topUp, expense, advance } = await onSite({ timesheet: 'edit', staff: 'view' });
  const [own, offices] = [await cemil.post('/cash-movements', advance), await owner.post('/cash-movements', expense)];
  const [fromBank, intoBox] = topUp.items;
  for (const [status, method, path, body] of [
    [403, 'POST', '/cash-movements', { ...expense, cash_account_id: bank.id }],
    [403, 'POST', '/cash-movements', { ...expense, kind: 'other_income', direction: 'in' }],
    [403, 'POST', '/cash-movements', { ...expense, already_counted: true }],
    [403, 'POST', '/cash-movements', { ...advance, advance: false }],
    [403, 'POST', '/cash-movements', { ...advance, expected_balance: '7271.13' }],
    [403, 'POST', '/cash-movements/bulk', { movements: [advance], up_to: owner.today }],
    [403, 'PATCH', pathOf(own), { advance: false }],
    [403, 'PATCH', pathOf(own), { cash_account_id: bank.id }],
    [403, 'PATCH', pathOf(own), { amount: '1', expected_balance: '1' }],
    [403, 'PATCH', pathOf(offices), { amount: '1' }],
    [403, 'DELETE', pathOf(offices)],
    [403, 'PATCH', pathOf(intoBox), { amount: '1' }],
    [403, 'DELETE', pathOf(intoBox)],
    [403, 'POST', '/history/undo/preview', { change_id: topUp.change_id }],
    [403, 'POST', '/cash-counts', { cash_account_id: box.id, date: owner.today, balance: '1' }],
    [403, 'PATCH', `/cash-accounts/${box.id}`, { opening_balance: '1' }],
    [404, 'GET', pathOf(fromBank)],
    [404, 'GET', `/cash-accounts/${bank.id}/statement`],
  ]) {
    const answer = await cemil.send(method, path, body);
    expect([answer.status, answer.body.params], `${method} ${JSON.stringify(body)}`).toEqual([status, undefined]);
  }
  expect(JSON.stringify([await cemil.get('/cash-movements'), await cemil.get('/history')])).not.toContain(bank.id);
});

test('without the timesheet a holder names no person or site', async () => {
  const { owner, cemil, expense, advance, book } = await onSite({});
  const site = await owner.addProject();
  expect((await cemil.send('POST', '/cash-movements', advance)).status).toBe(403);
  expect((await cemil.send('POST', '/cash-movements', { ...expense, project_id: site.id })).status).toBe(403);
  await cemil.post('/cash-movements', expense);
  await owner.post('/cash-movements', { ...advance, project_id: site.id });
  const seen = [await book(), await cemil.get('/cash-movements'), await cemil.get('/history')];
  expect(JSON.stringify(seen)).not.toMatch(/Ali|Block A/);
  expect([await book('search=ali'), await book('search=block')]).toEqual([[], []]);
});

test("the office's payments reach a holder as one line a save, with no party or text", async () => {
  const { owner, box, cemil, ali, veli, advance, book } = await onSite();
  const wage = ({ id }, amount) => ({ ...advance, advance: false, ref_id: id, amount, description: 'Secret' });
  const run = await owner.post('/cash-movements/bulk', {
    movements: [wage(ali, '3331.23'), wage(veli, '1111.43')],
    up_to: owner.today,
  });
  expect(await book()).toMatchObject([
    { amount: '10000.00' },
    { amount: '-4442.66', balance: '5557.34', description: '', movement: { withheld: true, party_name: null } },
  ]);
  for (const search of ['ali', 'secret', '3331.23', '1111']) expect(await book(`search=${search}`), search).toEqual([]);
  expect(await book(`source_id=${run.items[1].id}`)).toEqual([]);
  expect(await cemil.get(`/cash-accounts/${box.id}/total?kind=staff_payment`)).toMatchObject({
    count: 1,
    money_out: '4442.66',
  });
  expect((await cemil.send('GET', pathOf(run.items[0]))).status).toBe(404);
  expect((await lastChange(cemil)).parts).toMatchObject([{ count: 1, rows: [{ after: { amount: '4442.66' } }] }]);

  const counted = await owner.post('/cash-counts', { cash_account_id: box.id, date: owner.today, balance: '5000' });
  await owner.patch(pathOf(run.items[0]), { amount: '3431.23' });
  expect((await lastChange(cemil)).parts).toMatchObject([{ rows: [{ before: null, after: { amount: '100.00' } }] }]);
  const paths = [
    '/history',
    '/history/changes',
    `/history?row_id=${run.items[0].id}`,
    '/cash-movements',
    `/cash-counts/${counted.id}`,
  ];
  const seen = JSON.stringify([await book(), ...(await Promise.all(paths.map((path) => cemil.get(path))))]);
  expect(seen).not.toMatch(/3331\.23|3431\.23|1111\.43|7771\.13|88812|Secret/);
  expect((await cemil.get(`/history?staff_id=${veli.id}`)).items).toEqual([]);
});

test('a holder changes, deletes and puts back their own lines, until they stand before a count', async () => {
  const { owner, box, cemil, expense } = await onSite();
  const nails = await cemil.post('/cash-movements', expense);
  await cemil.delete(pathOf(nails));
  const deletion = await lastChange(cemil);
  expect(deletion.put_back).toBe('possible');
  expect((await cemil.post('/history/undo/preview', { change_id: deletion.id })).items).toMatchObject([
    { id: box.id, after: '9850.00' },
  ]);
  expect((await undo(cemil, deletion)).status).toBe(200);
  await cemil.patch(pathOf(nails), { amount: '160' });
  const edit = await lastChange(cemil);

  await owner.post('/cash-counts', { cash_account_id: box.id, date: owner.today, balance: '9840' });
  const counted = refused(403, 'stands_before_count');
  expect(await cemil.send('PATCH', pathOf(nails), { amount: '1' })).toMatchObject(counted);
  expect(await cemil.send('DELETE', pathOf(nails))).toMatchObject(counted);
  expect([(await lastChange(cemil)).undo, (await undo(cemil, edit)).status]).toEqual([null, 403]);
  await cemil.delete(pathOf(await cemil.post('/cash-movements', expense)));

  await owner.delete(pathOf(nails));
  expect((await undo(cemil, await lastChange(cemil))).status).toBe(403);
});

test("a holder's History pages through their days and their box together", async () => {
  const { cemil, veli, expense } = await onSite();
  for (const day of ['2024-01-01', '2024-01-02']) {
    await cemil.post('/timesheet/bulk', { entries: [{ staff_id: veli.id, date: day, day_type: 'full' }] });
    await cemil.post('/cash-movements', expense);
  }
  for (const path of ['/history', '/history/changes']) {
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await cemil.get(`${path}?limit=1&cursor=${cursor}`);
      paged.push(...page.items);
      cursor = page.next_cursor;
    }
    expect(paged).toEqual((await cemil.get(path)).items);
    expect(paged.map((item) => (item.entity ?? item.parts[0].entity)[0]).join('')).toBe('ctctct');
  }
});

test("the box's History is whole for a holder who also sees Staff, and nothing stands in theirs twice", async () => {
  const { box, cemil, expense, advance } = await onSite({ staff: 'view' });
  for (const movement of [expense, advance]) await cemil.post('/cash-movements', movement);
  for (const filter of [`cash_account_id=${box.id}`, 'entity=cash_movements']) {
    const amounts = (rows) => rows.map(({ after }) => after.amount);
    const changes = (await cemil.get(`/history/changes?${filter}`)).items;
    expect(amounts((await cemil.get(`/history?${filter}`)).items)).toEqual(['500.00', '150.00', '10000.00']);
    expect(amounts(changes.flatMap(({ parts }) => parts.flatMap(({ rows }) => rows)))).toEqual([
      '500.00',
      '150.00',
      '10000.00',
    ]);
  }
});

test('only a sub-user without Edit on Cash holds a box, and loses it at the next request', async () => {
  const { owner, box, cemil, ali } = await onSite();
  for (const invite of [
    { role: 'subuser', permissions: { cash: 'edit' } },
    { role: 'staff_viewer', staff_id: ali.id },
  ])
    expect(await owner.send('POST', '/invites', { ...invite, cash_account_id: box.id })).toMatchObject(
      refused(400, 'cannot_hold'),
    );
  const path = `/members/${cemil.member.id}`;
  await owner.patch(path, { permissions: { cash: 'view' } });
  expect((await cemil.get('/cash-accounts')).items).toHaveLength(2);
  expect(await owner.patch(path, { permissions: { cash: 'edit' } })).toMatchObject({ cash_account_id: null });
  await owner.patch(path, { permissions: { cash: 'none' } });
  expect((await cemil.send('GET', '/cash-accounts')).status).toBe(403);
});
