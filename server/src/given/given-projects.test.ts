import { sum } from '@timesheet/domain/money/decimal';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
let owner, kasa, usta, volt, blockA, blockB, wall, payment;

beforeAll(async () => {
  owner = await server.signUp();
  kasa = await owner.addAccount();
  usta = await owner.addContractor({ phone: '0532 111 22 33' });
  volt = await owner.addContractor({ name: 'Volt', trade: 'Electrics' });
  blockA = await owner.addProject();
  blockB = await owner.addProject({ name: 'Block B' });
  const item = await owner.addWorkItem(blockA, { unit_price: '98765.43' });
  const pay = (party, amount, fields = {}) => owner.pay(kasa, party, amount, { kind: 'contractor_payment', ...fields });

  wall = await owner.assign(usta, '20000', { description: 'Wall', work_item_id: item.id, status: 'done' });
  await owner.assign(usta, '5000', { description: 'Ceiling', taken_project_id: blockA.id });
  await owner.assign(usta, '3000', { description: 'Stairs', taken_project_id: blockB.id, status: 'done' });
  await owner.assign(volt, '1000', { description: 'Wiring', taken_project_id: blockA.id });
  payment = await pay(usta, '3000', { assignment_id: wall.id });
  await pay(usta, '1000', { assignment_id: wall.id, direction: 'in' });
  await pay(usta, '3000', { project_id: blockB.id });
  await pay(usta, '3000');
  await pay(volt, '9000', { project_id: blockA.id });
});

const rows = async (query = '') =>
  (await owner.get(`/given-projects?${query}`)).items.map((row) => `${row.project_name} ${row.contractor_name}`);

test("a contractor's rows add up to their balance, with money that came back and payments that name no project", async () => {
  const { items } = await owner.get(`/given-projects?contractor_id=${usta.id}`);
  expect(items).toMatchObject([
    { project_name: null, agreed: '0.00', paid: '3000.00', balance: '-3000.00', status: null, first_jobs: [] },
    { project_name: 'Block B', balance: '0.00', status: 'done' },
    {
      project_name: 'Block A',
      agreed: '25000.00',
      paid: '2000.00',
      status: 'in_progress',
      jobs: 2,
      jobs_done: 1,
      first_jobs: ['Wall', 'Ceiling'],
    },
  ]);
  expect(sum(items.map((row) => row.balance))).toBe('20000.00');
  expect(await owner.get(`/contractors/${usta.id}`)).toMatchObject({
    agreed: '28000.00',
    paid: '8000.00',
    balance: '20000.00',
  });
});

test("one contractor's advance hides no other's claim, on Home or in the totals", async () => {
  expect(await owner.get('/home')).toMatchObject({ payables: '20000.00', contractors_paid_ahead: '8000.00' });
  expect((await owner.get('/given-projects?limit=1')).totals).toEqual({
    agreed: '29000.00',
    paid: '17000.00',
    owed: '20000.00',
    paid_ahead: '8000.00',
  });
  expect((await owner.get(`/given-projects?taken_project_id=${blockA.id}`)).totals).toMatchObject({
    owed: '20000.00',
    paid_ahead: '8000.00',
  });
});

test('rows are filtered by project, contractor, status and what is unpaid', async () => {
  expect(await rows(`taken_project_id=${blockA.id}`)).toEqual(['Block A Volt', 'Block A Usta Sıva']);
  expect(await rows('taken_project_id=none')).toEqual(['null Usta Sıva']);
  expect(await rows(`contractor_id=${usta.id}&status=done`)).toEqual(['Block B Usta Sıva']);
  expect(await rows('job_status=done')).toEqual(['Block B Usta Sıva', 'Block A Usta Sıva']);
  expect(await rows('job_status=assigned')).toEqual(['Block A Volt', 'Block A Usta Sıva']);
  expect(await rows('job_status=in_progress')).toEqual([]);
  expect(await rows('status=assigned')).toEqual(['Block A Volt']);
  expect(await rows('unpaid=true')).toEqual(['Block A Usta Sıva']);
  expect((await owner.send('GET', '/given-projects?taken_project_id=nope')).status).toBe(400);
});

test('a job is not unpaid once its project is paid as a whole', async () => {
  const { items } = await owner.get('/assignments?unpaid=true');
  expect(items.map((job) => [job.description, job.left_to_pay])).toEqual([
    ['Ceiling', '5000.00'],
    ['Wall', '15000.00'],
  ]);
});

test('pages give each row once', async () => {
  const first = await owner.get('/given-projects?limit=3');
  const rest = await owner.get(`/given-projects?limit=3&cursor=${first.next_cursor}`);
  expect([...first.items, ...rest.items]).toEqual((await owner.get('/given-projects')).items);
  expect(rest).toMatchObject({ next_cursor: null, totals: null });
});

test('given alone shows names, descriptions and whole balances, and no client price', async () => {
  const member = await owner.addSubuser({ given: 'edit' });
  const paths = ['/assignments', '/given-projects', '/contractors', '/taken-projects', '/work-items', '/home'];
  const answers = await Promise.all(paths.map((path) => member.get(path)));
  expect(JSON.stringify(answers)).not.toMatch(/\b98765\b/);
  expect(answers[4].items).toMatchObject([{ description: 'Wall', unit_price: null, total: null }]);
  expect(await member.get(`/assignments/${wall.id}`)).toMatchObject({
    project_name: 'Block A',
    client_price: null,
    paid: '2000.00',
  });
  expect(answers[1]).toEqual(await owner.get('/given-projects'));
  expect((await owner.get(`/assignments/${wall.id}`)).client_price).toBe('98765.43');
  expect((await member.send('GET', '/cash-movements')).status).toBe(403);
});

test("cash alone shows the contractor's name and nothing else, and cannot change their payments", async () => {
  const member = await owner.addSubuser({ cash: 'edit' });
  expect((await member.get(`/cash-movements/${payment.id}`)).party_name).toBe('Usta Sıva');
  for (const path of ['/contractors', '/assignments', '/given-projects'])
    expect((await member.send('GET', path)).status).toBe(403);
  for (const table of ['contractors', 'assignments', 'given_totals', 'contractor_totals', 'assignment_revisions']) {
    expect(await server.asRuntime(member.token, `select from ${table}`)).toEqual([]);
  }
  expect((await member.send('PATCH', `/cash-movements/${payment.id}`, { amount: '1' })).status).toBe(403);
  expect((await member.send('DELETE', `/cash-movements/${payment.id}`)).status).toBe(403);
});

test.each([
  [{ given: 'view', cash: 'edit' }, 201, 403],
  [{ given: 'edit', cash: 'view' }, 403, 201],
  [{ cash: 'edit' }, 403, 403],
])('with %o, paying answers %i and assigning %i', async (permissions, paying, assigning) => {
  const boss = await server.signUp();
  const [account, contractor, member] = await Promise.all([
    boss.addAccount(),
    boss.addContractor(),
    boss.addSubuser(permissions),
  ]);
  const paid = await member.send('POST', '/cash-movements', {
    cash_account_id: account.id,
    direction: 'out',
    amount: '5',
    date: boss.today,
    kind: 'contractor_payment',
    ref_id: contractor.id,
  });
  const assigned = await member.send('POST', '/assignments/bulk', {
    contractor_id: contractor.id,
    jobs: [{ description: 'Roof', agreed_amount: '9' }],
  });
  expect([paid.status, assigned.status]).toEqual([paying, assigning]);
});
