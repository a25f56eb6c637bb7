import { addDays, daysOf } from '@timesheet/domain/calendar/dates';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const rowsOf = async (member, query = '') => (await member.get(`/history?${query}`)).items;
const changesOf = async (member, query = '') => (await member.get(`/history/changes?${query}`)).items;
const lastDays = (owner, count) => daysOf({ from: addDays(owner.today, 1 - count), to: owner.today });

test('a payment shows who added, changed and deleted it, newest first, with exact money', async () => {
  const owner = await server.signUp();
  const accountant = await owner.addSubuser({ cash: 'edit', staff: 'view' });
  const [person, account] = [await owner.addStaff(), await owner.addAccount()];
  const payment = await owner.pay(account, person, '9999999999.90');
  await accountant.patch(`/cash-movements/${payment.id}`, { amount: '0.10' });
  await owner.delete(`/cash-movements/${payment.id}`);

  const rows = await rowsOf(owner, `row_id=${payment.id}`);
  expect(rows).toMatchObject([
    { action: 'delete', changed_by_name: owner.email, before: { amount: '0.10' }, after: null },
    {
      action: 'update',
      changed_by: accountant.me.user_id,
      changed_by_name: accountant.email,
      before: { amount: '9999999999.90' },
      after: { amount: '0.10', ref_id: person.id },
    },
    { action: 'create', entity: 'cash_movements', before: null, names: { [person.id]: 'Ahmet', [account.id]: 'Kasa' } },
  ]);
  expect(Math.abs(Date.parse(rows[0].at) - Date.now())).toBeLessThan(60_000);
  expect((await rowsOf(owner)).slice(0, 3)).toEqual(rows);
});

test('every kind of row that holds money is recorded, and can be listed by itself', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff({ opening_balance: '12000' });
  await owner.mark(person, owner.today, { overtime_hours: 1.5 });
  await owner.pay(await owner.addAccount({ opening_balance: '70' }), person, '500');
  await owner.assign(await owner.addContractor(), '3000');
  await owner.patch('/company', { closed_through: '2020-01-01' });

  const expected = {
    timesheet_entries: { wage_snapshot: '1000.00', amount: '1187.50', overtime_hours: 1.5 },
    staff: { name: 'Ahmet', active: true },
    wages: { amount: '1000.00' },
    staff_adjustments: { amount: '12000.00' },
    cash_accounts: { opening_balance: '70.00' },
    cash_movements: { amount: '500.00' },
    contractors: { trade: 'Plaster' },
    assignments: { agreed_amount: '3000.00' },
    companies: { closed_through: '2020-01-01' },
  };
  for (const [entity, after] of Object.entries(expected)) {
    expect(await rowsOf(owner, `entity=${entity}`)).toMatchObject([{ entity, after }]);
  }
  expect(JSON.stringify(await rowsOf(owner))).not.toMatch(/company_id|seq"|effect"|created_|owner_id|version/);
});

test('names outlive their rows', async () => {
  const owner = await server.signUp();
  const [contractor, project, account] = [
    await owner.addContractor(),
    await owner.addProject(),
    await owner.addAccount(),
  ];
  const job = await owner.assign(contractor, '3000', { taken_project_id: project.id });
  const payment = await owner.pay(account, contractor, '10', { kind: 'contractor_payment', assignment_id: job.id });
  await owner.patch(`/taken-projects/${project.id}`, { name: 'Block B' });
  await owner.delete(`/cash-movements/${payment.id}`);
  await owner.delete(`/assignments/${job.id}`);
  await owner.delete(`/contractors/${contractor.id}`);
  await owner.delete(`/taken-projects/${project.id}`);
  await owner.delete(`/cash-accounts/${account.id}`);

  expect((await rowsOf(owner, `row_id=${payment.id}`))[0].names).toEqual({
    [contractor.id]: 'Usta Sıva',
    [project.id]: 'Block B',
    [account.id]: 'Kasa',
    [job.id]: 'Plastering',
  });
});

test('a large save is one change, whose rows can be listed', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.mark(person, lastDays(owner, 300));

  const [save, hiring, ...rest] = await changesOf(owner);
  expect(rest).toEqual([]);
  expect(save.parts).toMatchObject([{ entity: 'timesheet_entries', action: 'create', count: 300, rows: [{}, {}] }]);
  expect(hiring.parts.map((part) => part.entity)).toEqual(['staff', 'wages']);
  expect(await rowsOf(owner, `change_id=${save.id}&limit=1000`)).toHaveLength(300);
});

test("a person's changes include their wages, and an entry's only that entry", async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.mark(person, lastDays(owner, 3));
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1200' });

  const [raise, hiring] = await changesOf(owner, `row_id=${person.id}`);
  expect(raise.parts).toMatchObject([{ entity: 'wages', rows: [{ after: { amount: '1200.00' } }] }]);
  expect(hiring.parts).toHaveLength(2);
  const [{ row_id }] = await rowsOf(owner, 'entity=timesheet_entries');
  expect(await changesOf(owner, `row_id=${row_id}`)).toMatchObject([{ parts: [{ count: 1, rows: [{ row_id }] }] }]);
});

test.each(['/history', '/history/changes'])('the pages of %s hold each item once, in order', async (path) => {
  const owner = await server.signUp();
  const [person, account] = [await owner.addStaff(), await owner.addAccount()];
  await owner.mark(person, lastDays(owner, 5));
  for (const kind of ['other_income', 'other_expense', 'other_income'])
    await owner.pay(account, undefined, '1', { kind });

  const paged = [];
  let cursor = '';
  do {
    const page = await owner.get(`${path}?limit=2&cursor=${cursor}`);
    paged.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  expect(paged).toHaveLength(path === '/history' ? 11 : 6);
  expect(paged).toEqual((await owner.get(path)).items);
  for (const query of ['cursor=x', 'entity=members', 'row_id=1']) {
    expect((await owner.send('GET', `${path}?${query}`)).status).toBe(400);
  }
});

test('a deleted payment is put back once, with its id, by those who may', async () => {
  const owner = await server.signUp();
  const reader = await owner.addSubuser({ cash: 'view', staff: 'edit' });
  const person = await owner.addStaff();
  const payment = await owner.pay(await owner.addAccount(), person, '500');
  await owner.delete(`/cash-movements/${payment.id}`);

  const [deletion, addition] = await changesOf(owner);
  const putBack = (member) => member.send('POST', '/history/undo', { change_id: deletion.id });
  expect([deletion.put_back, addition.put_back]).toEqual(['possible', null]);
  expect((await changesOf(reader))[0]).toMatchObject({ id: deletion.id, put_back: null });
  expect((await putBack(reader)).status).toBe(403);

  await owner.patch('/company', { closed_through: owner.today });
  expect((await putBack(owner)).body.code).toBe('books_closed');
  await owner.patch('/company', { closed_through: null });

  expect((await putBack(owner)).body).toEqual({ undone: 1 });
  expect((await putBack(owner)).body.code).toBe('already_undone');
  expect(await owner.get(`/cash-movements/${payment.id}`)).toMatchObject({ amount: '500.00' });
  expect((await owner.get(`/staff/${person.id}`)).balance).toBe('-500.00');
  expect(await changesOf(owner, `row_id=${payment.id}`)).toMatchObject([
    { undoes: deletion.id, put_back: null },
    { put_back: 'done' },
    {},
  ]);
});

test('a deleted person comes back with their wages, and then their day at its old wage', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.mark(person);
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1200' });
  const [entry] = (await owner.get('/timesheet')).items;
  await owner.delete(`/timesheet/${entry.id}`);
  await owner.delete(`/staff/${person.id}`);

  const [personGone, dayGone] = await changesOf(owner);
  expect((await owner.send('POST', '/history/undo', { change_id: dayGone.id })).body.code).toBe('put_back_first');
  await owner.post('/history/undo', { change_id: personGone.id });
  await owner.post('/history/undo', { change_id: dayGone.id });
  expect(await owner.get(`/staff/${person.id}`)).toMatchObject({ daily_wage: '1200.00', balance: '1000.00' });
});
