import { addDays } from '@timesheet/domain/calendar/dates';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

async function scene() {
  const owner = await server.signUp();
  const [kasa, usta, blockA] = await Promise.all([owner.addAccount(), owner.addContractor(), owner.addProject()]);
  const pay = (amount, fields = {}) => owner.pay(kasa, usta, amount, { kind: 'contractor_payment', ...fields });
  const balance = async () => (await owner.get(`/contractors/${usta.id}`)).balance;
  const revisions = () => server.asRuntime(owner.token, 'select date, amount from assignment_revisions order by seq');
  /** Asserts the refusal, and that the books stand as they did. */
  async function expectRefused(method, path, body, status, refusal) {
    const books = () =>
      Promise.all(
        ['/assignments', '/given-projects', '/contractors', '/cash-movements'].map((list) => owner.get(list)),
      );
    const before = await books();
    expect(await owner.send(method, path, body)).toMatchObject({ status, body: refusal });
    expect(await books()).toEqual(before);
  }
  return { owner, kasa, usta, blockA, pay, balance, revisions, expectRefused };
}

test('several jobs are assigned at once, in their order', async () => {
  const { owner, usta, blockA, balance } = await scene();
  const wall = await owner.addWorkItem(blockA, { quantity: '10', unit_price: '200' });
  const { items } = await owner.post('/assignments/bulk', {
    contractor_id: usta.id,
    taken_project_id: blockA.id,
    jobs: [
      { description: 'Wall', agreed_amount: '1500', work_item_id: wall.id },
      { description: 'Scaffold', agreed_amount: '250.50', status: 'done' },
    ],
  });
  expect(items).toMatchObject([
    { description: 'Wall', client_price: '2000.00', project_name: 'Block A', status: 'assigned', date: owner.today },
    { description: 'Scaffold', client_price: null, item_agreed: null, status: 'done' },
  ]);
  expect(await balance()).toBe('1750.50');

  const second = await owner.assign(await owner.addContractor(), '700', { work_item_id: wall.id });
  expect(second).toMatchObject({ taken_project_id: blockA.id, item_agreed: '2200.00' });
});

test('a period lists the jobs that are dated in it, also on its first and last day', async () => {
  const { owner, usta } = await scene();
  for (const date of ['2024-03-31', '2024-02-29', '2024-04-01', '2024-03-01']) await owner.assign(usta, '1', { date });
  expect((await owner.get('/assignments?from=2024-03-01&to=2024-03-31')).items).toMatchObject([
    { date: '2024-03-01' },
    { date: '2024-03-31' },
  ]);
});

test('one bad job refuses the whole save and is named', async () => {
  const { owner, usta, blockA, expectRefused } = await scene();
  const foreign = await owner.addWorkItem(await owner.addProject({ name: 'Block B' }));
  const good = { description: 'Wall', agreed_amount: '100' };
  const refused = (job, place, status, fields) =>
    expectRefused(
      'POST',
      '/assignments/bulk',
      { contractor_id: usta.id, taken_project_id: blockA.id, jobs: [good, { ...good, ...job }], ...place },
      status,
      { fields },
    );
  await refused({ agreed_amount: '-1' }, {}, 400, { 'jobs.1.agreed_amount': 'must_not_be_negative' });
  await refused({ description: ' ' }, {}, 400, { 'jobs.1.description': 'required' });
  await refused({ work_item_id: foreign.id }, {}, 400, { 'jobs.1.work_item_id': 'item_of_other_project' });
  await refused({}, { date: addDays(owner.today, 1) }, 400, { date: 'future_date' });
  const stranger = await (await server.signUp()).addContractor();
  await refused({}, { contractor_id: stranger.id }, 404, { contractor_id: 'not_found' });
});

test('a negative agreed amount is refused', async () => {
  const { owner, usta, expectRefused } = await scene();
  const job = await owner.assign(usta, '100');
  const refusal = { fields: { agreed_amount: 'must_not_be_negative' } };
  await expectRefused(
    'POST',
    '/assignments',
    { contractor_id: usta.id, description: 'x', agreed_amount: '-5' },
    400,
    refusal,
  );
  await expectRefused('PATCH', `/assignments/${job.id}`, { agreed_amount: '-0.01' }, 400, refusal);
});

test("a payment cannot name another contractor's job, or a job with another project", async () => {
  const { owner, kasa, usta, blockA, pay, expectRefused } = await scene();
  const other = await owner.addContractor({ name: 'Other' });
  const theirs = await owner.assign(other, '100');
  const mine = await owner.assign(usta, '100');
  const payment = {
    cash_account_id: kasa.id,
    direction: 'out',
    amount: '10',
    date: owner.today,
    kind: 'contractor_payment',
    ref_id: usta.id,
  };
  const wrongContractor = { code: 'other_contractors_work', message: 'This job is assigned to another contractor.' };

  await expectRefused('POST', '/cash-movements', { ...payment, assignment_id: theirs.id }, 400, wrongContractor);
  await expectRefused('POST', '/cash-movements', { ...payment, assignment_id: mine.id, project_id: blockA.id }, 400, {
    code: 'work_of_other_project',
  });
  const paid = await pay('10', { assignment_id: mine.id });
  await expectRefused('PATCH', `/cash-movements/${paid.id}`, { ref_id: other.id }, 400, wrongContractor);
  await expectRefused('PATCH', `/cash-movements/${paid.id}`, { assignment_id: theirs.id }, 400, wrongContractor);
});

test('a revision on a later day is recorded, and History keeps the old amount', async () => {
  const { owner, usta, pay, balance, revisions } = await scene();
  const job = await owner.assign(usta, '300000', { date: addDays(owner.today, -10) });
  await pay('50000', { assignment_id: job.id });
  const revised = await owner.patch(`/assignments/${job.id}`, { agreed_amount: '80000' });

  expect(revised).toMatchObject({ paid: '50000.00', balance: '30000.00' });
  expect(await balance()).toBe('30000.00');
  expect(await revisions()).toEqual([{ date: owner.today, amount: '-220000.00' }]);
  expect(
    await server.asOwner(
      `select before ->> 'agreed_amount' as was from history where row_id = '${job.id}' and action = 'update'`,
    ),
  ).toEqual([{ was: '300000.00' }]);
});

test('no revision stands before its job, and moving the job and back loses none', async () => {
  const { owner, usta, balance, revisions } = await scene();
  const fresh = await owner.assign(usta, '100');
  await owner.patch(`/assignments/${fresh.id}`, { agreed_amount: '150' });
  const misdated = await owner.assign(usta, '1000', { date: addDays(owner.today, -10) });
  await owner.patch(`/assignments/${misdated.id}`, { agreed_amount: '1200' });
  await owner.patch(`/assignments/${misdated.id}`, { date: owner.today });

  const lines = async () =>
    (await owner.get(`/contractors/${usta.id}/statement?source_id=${misdated.id}`)).items.map((line) => [
      line.date,
      line.amount,
    ]);

  expect(await revisions()).toEqual([{ date: owner.today, amount: '200.00' }]);
  expect(await balance()).toBe('1350.00');
  await server.setClock(`${addDays(owner.today, 2)}T09:00Z`);
  await owner.patch(`/assignments/${misdated.id}`, { date: addDays(owner.today, 1) });
  expect(await lines()).toEqual([
    [addDays(owner.today, 1), '1000.00'],
    [addDays(owner.today, 1), '200.00'],
  ]);
  await owner.patch(`/assignments/${misdated.id}`, { date: misdated.date });
  expect(await lines()).toEqual([
    [misdated.date, '1000.00'],
    [owner.today, '200.00'],
  ]);
});

test('a job moved to another project takes its payments along, and leaves its work item', async () => {
  const { owner, usta, blockA, pay } = await scene();
  const blockB = await owner.addProject({ name: 'Block B' });
  const job = await owner.assign(usta, '1000', { work_item_id: (await owner.addWorkItem(blockA)).id });
  const payment = await pay('400', { assignment_id: job.id });
  expect(payment.project_id).toBe(blockA.id);

  for (const taken_project_id of [blockB.id, null]) {
    expect(await owner.patch(`/assignments/${job.id}`, { taken_project_id })).toMatchObject({
      work_item_id: null,
      client_price: null,
    });
    expect((await owner.get(`/cash-movements/${payment.id}`)).project_id).toBe(taken_project_id);
    expect((await owner.get('/given-projects')).items).toMatchObject([
      { taken_project_id, agreed: '1000.00', paid: '400.00' },
    ]);
  }
});

test('what money points to cannot be deleted, and paid work stays with its contractor', async () => {
  const { owner, usta, blockA, pay, expectRefused } = await scene();
  const other = await owner.addContractor({ name: 'Other' });
  const job = await owner.assign(usta, '1000', { taken_project_id: blockA.id });
  await expectRefused('DELETE', `/contractors/${usta.id}`, undefined, 409, { code: 'has_assignments' });
  await expectRefused('DELETE', `/taken-projects/${blockA.id}`, undefined, 409, { code: 'has_assignments' });

  const payment = await pay('400', { assignment_id: job.id });
  await expectRefused('DELETE', `/assignments/${job.id}`, undefined, 409, { code: 'has_movements' });
  await expectRefused('PATCH', `/assignments/${job.id}`, { contractor_id: other.id }, 409, {
    code: 'paid_work_cannot_move',
  });

  await owner.patch(`/cash-movements/${payment.id}`, { assignment_id: null });
  await owner.patch(`/assignments/${job.id}`, { contractor_id: other.id });
  expect((await owner.get('/contractors')).items).toMatchObject([{ balance: '-400.00' }, { balance: '1000.00' }]);
  await expectRefused('DELETE', `/contractors/${usta.id}`, undefined, 409, { code: 'has_movements' });
});

test('closed books keep their assignments; progress and a revision dated today go on', async () => {
  const { owner, usta, blockA, revisions, expectRefused } = await scene();
  const closed = addDays(owner.today, -5);
  const old = await owner.assign(usta, '1000', { date: closed });
  const recent = await owner.assign(usta, '500');
  const other = await owner.addContractor({ name: 'Other' });
  await owner.patch('/company', { closed_through: closed });
  const refused = (method, path, body?) => expectRefused(method, path, body, 409, { code: 'books_closed' });

  await refused('POST', '/assignments', { contractor_id: usta.id, description: 'x', agreed_amount: '1', date: closed });
  await refused('PATCH', `/assignments/${recent.id}`, { date: closed });
  for (const change of [{ date: owner.today }, { taken_project_id: blockA.id }, { contractor_id: other.id }]) {
    await refused('PATCH', `/assignments/${old.id}`, change);
  }
  await refused('DELETE', `/assignments/${old.id}`);

  await owner.patch(`/assignments/${old.id}`, { status: 'done', agreed_amount: '1100' });
  expect(await revisions()).toEqual([{ date: owner.today, amount: '100.00' }]);
  await owner.patch('/company', { closed_through: owner.today });
  await refused('PATCH', `/assignments/${old.id}`, { agreed_amount: '1200' });
});

test('a deleted job is put back once, with its id and revisions', async () => {
  const { owner, usta, balance, revisions, expectRefused } = await scene();
  const job = await owner.assign(usta, '1000', { date: addDays(owner.today, -3) });
  await owner.patch(`/assignments/${job.id}`, { agreed_amount: '1250' });
  await owner.delete(`/assignments/${job.id}`);
  expect([await balance(), await revisions()]).toEqual(['0.00', []]);

  const [change] = await server.asOwner(
    `select change_id from history where row_id = '${job.id}' and action = 'delete'`,
  );
  const viewer = await owner.addSubuser({ given: 'view', cash: 'edit' });
  expect((await viewer.send('POST', '/history/undo', change)).status).toBe(403);
  await owner.post('/history/undo', change);

  expect(await owner.get(`/assignments/${job.id}`)).toMatchObject({ agreed_amount: '1250.00', date: job.date });
  expect([await balance(), await revisions()]).toEqual(['1250.00', [{ date: owner.today, amount: '250.00' }]]);
  await expectRefused('POST', '/history/undo', change, 409, { code: 'already_undone' });
});

test('a payment that is put back follows its job to the project that it has moved to', async () => {
  const owner = await server.signUp();
  const [contractor, first, second] = [await owner.addContractor(), await owner.addProject(), await owner.addProject()];
  const job = await owner.assign(contractor, '3000', { taken_project_id: first.id });
  const forJob = { kind: 'contractor_payment', assignment_id: job.id };
  const payment = await owner.pay(await owner.addAccount(), contractor, '1000', forJob);
  await owner.delete(`/cash-movements/${payment.id}`);
  const [{ change_id }] = (await owner.get('/history?limit=1')).items;
  await owner.patch(`/assignments/${job.id}`, { taken_project_id: second.id });

  await owner.post('/history/undo', { change_id });
  expect((await owner.get('/given-projects')).items).toMatchObject([
    { taken_project_id: second.id, balance: '2000.00' },
  ]);
});
