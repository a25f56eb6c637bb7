import { fromUnits } from '@timesheet/domain/money/decimal';
import { lineTotal } from '@timesheet/domain/taken/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const collect = (owner, account, project, amount) => owner.pay(account, project, amount, { kind: 'collection' });

test('only active and done projects are receivable, and money on any other was received ahead', async () => {
  const owner = await server.signUp();
  const [client, account] = [await owner.addClient(), await owner.addAccount()];
  const worth = async (unit_price, status?) => {
    const project = await owner.addProject({ client_id: client.id, status });
    await owner.addWorkItem(project, { unit_price });
    return project;
  };
  const [active, offer, cancelled] = [
    await worth('500000'),
    await worth('900000', 'offer'),
    await worth('200000', 'cancelled'),
  ];
  expect(active.status).toBe('active');
  await collect(owner, account, active, '100000');
  expect(await owner.get('/home')).toMatchObject({
    receivables: '400000.00',
    open_offers: '900000.00',
    received_ahead: '0.00',
  });

  await collect(owner, account, offer, '50000');
  await collect(owner, account, cancelled, '1000');
  expect(await owner.get('/home')).toMatchObject({ receivables: '400000.00', received_ahead: '51000.00' });
  expect(await owner.get(`/taken-projects/${offer.id}`)).toMatchObject({
    total: '900000.00',
    collected: '50000.00',
    balance: '-50000.00',
  });
  expect((await owner.get(`/clients/${client.id}`)).balance).toBe('349000.00');

  await owner.patch(`/taken-projects/${offer.id}`, { status: 'done' });
  expect(await owner.get('/home')).toMatchObject({
    receivables: '1250000.00',
    open_offers: '0.00',
    received_ahead: '1000.00',
  });
});

test("a project's total adds its rounded lines, through edits and deletes", async () => {
  const owner = await server.signUp();
  const project = await owner.addProject();
  const total = async () => (await owner.get(`/taken-projects/${project.id}`)).total;
  const first = await owner.addWorkItem(project, { quantity: '0.5', unit_price: '333.33' });
  const second = await owner.addWorkItem(project, { quantity: '0.5', unit_price: '333.33' });
  expect([first.total, await total()]).toEqual(['166.67', '333.34']);
  await owner.patch(`/work-items/${first.id}`, { quantity: '0' });
  expect(await total()).toBe('166.67');
  await owner.delete(`/work-items/${second.id}`);
  expect(await total()).toBe('0.00');
});

test("the form's line total is the one that the database stores", async () => {
  const owner = await server.signUp();
  const project = await owner.addProject();
  const decimal = (max, places) => fc.bigInt(0n, max).map((units) => fromUnits(units, places));
  const halves = fc.bigInt(0n, 9999n).map((units) => fromUnits(units * 500n, 3));
  const lines = fc.sample(fc.tuple(fc.oneof(decimal(99_999_999n, 3), halves), decimal(9_999_999n, 2)), {
    seed: 7,
    numRuns: 1000,
  });
  await server.asRuntime(
    owner.token,
    `insert into work_items (project_id, description, unit, quantity, unit_price)
     values ${lines.map(([quantity, price]) => `('${project.id}', 'Wall', '', ${quantity}, ${price})`).join()}`,
  );
  const { items } = await owner.get('/work-items?limit=1000');
  expect(items.map((item) => item.total)).toEqual(lines.map(([quantity, price]) => lineTotal(quantity, price)));
});

test.each([
  [{ quantity: '-1' }, 'must_not_be_negative'],
  [{ unit_price: '-0.01' }, 'must_not_be_negative'],
  [{ quantity: '1.0001' }, 'too_many_decimals'],
  [{ quantity: '999999', unit_price: '9999999' }, 'amount_too_large'],
])('a work item with %o is refused as %s', async (fields, code) => {
  const owner = await server.signUp();
  await expect(owner.addWorkItem(await owner.addProject(), fields)).rejects.toThrow(new RegExp(`400 .*${code}`));
});

test('what money or a letter points to cannot be deleted, and the reason is given', async () => {
  const owner = await server.signUp();
  const [account, person, contractor] = [await owner.addAccount(), await owner.addStaff(), await owner.addContractor()];
  const refusal = async (path) => {
    const { status, body } = await owner.send('DELETE', path);
    return [status, body?.code];
  };
  const uses = {
    has_movements: (project) => collect(owner, account, project, '1'),
    has_entries: (project) => owner.mark(person, owner.today, { project_id: project.id }),
    has_assignments: (project, item) => owner.assign(contractor, '1', { work_item_id: item.id }),
    has_offer_letters: ({ id }) =>
      owner.post('/offer-letters', { project_id: id, date: owner.today, valid_until: owner.today }),
  };
  for (const [code, use] of Object.entries(uses)) {
    const project = await owner.addProject();
    const item = await owner.addWorkItem(project);
    await use(project, item);
    expect(await refusal(`/taken-projects/${project.id}`)).toEqual([409, code]);
    expect(await refusal(`/clients/${project.client_id}`)).toEqual([409, 'has_projects']);
    expect(await refusal(`/work-items/${item.id}`)).toEqual(
      code === 'has_assignments' ? [409, code] : [204, undefined],
    );
  }

  const unused = await owner.addProject();
  await owner.addWorkItem(unused);
  await owner.delete(`/taken-projects/${unused.id}`);
  await owner.delete(`/clients/${unused.client_id}`);
  expect((await owner.get(`/work-items?project_id=${unused.id}`)).items).toEqual([]);
});

test('the timesheet and given permissions show names, and no client or price', async () => {
  const owner = await server.signUp();
  const project = await owner.addProject();
  await owner.addWorkItem(project);
  const [foreman, buyer] = [await owner.addSubuser({ timesheet: 'edit' }), await owner.addSubuser({ given: 'edit' })];

  for (const member of [foreman, buyer]) {
    expect((await member.get('/taken-projects')).items).toMatchObject([
      { name: 'Block A', client_id: null, client_name: null, total: null, collected: null, balance: null },
    ]);
    expect((await member.send('GET', '/clients')).status).toBe(403);
    expect((await member.send('GET', '/offer-letters')).status).toBe(403);
    expect((await member.send('PATCH', `/taken-projects/${project.id}`, { name: 'B' })).status).toBe(403);
    await expect(server.asRuntime(member.token, 'select unit_price from work_items')).rejects.toMatchObject({
      code: '42501',
    });
  }
  expect((await foreman.send('GET', '/work-items')).status).toBe(403);
  expect((await buyer.get('/work-items')).items).toMatchObject([
    { description: 'Wall', unit_price: null, total: null },
  ]);
});
