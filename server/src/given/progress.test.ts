import { addDays } from '@timesheet/domain/calendar/dates';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { asMember } from '../db/as-member';
import { recount } from '../upkeep/recount';
import { addProgress } from './progress';

const server = useServer();

async function scene() {
  const owner = await server.signUp();
  const [kasa, usta, site] = await Promise.all([owner.addAccount(), owner.addContractor(), owner.addProject()]);
  const daysAgo = (days) => addDays(owner.today, -days);
  const item = await owner.addWorkItem(site, { quantity: '850', unit: 'm²', unit_price: '260' });
  const terms = { contractor_id: usta.id, description: 'Plaster', work_item_id: item.id, date: daysAgo(40) };
  const job = await owner.post('/assignments', { ...terms, unit_price: '190', retention_percent: 5 });
  const entry = (amount, fields = {}) => ({ assignment_id: job.id, date: owner.today, amount, ...fields });
  return {
    ...{ owner, usta, site, job, terms, entry, daysAgo },
    measure: (amount, fields?) => owner.post('/progress-entries', entry(amount, fields)),
    pay: (amount, fields = {}) => owner.pay(kasa, usta, amount, { kind: 'contractor_payment', ...fields }),
    contractor: () => owner.get(`/contractors/${usta.id}`),
    refusal: async (method, path, body?) => (await owner.send(method, path, body)).body,
    lastChange: async () => ({ change_id: (await owner.get('/history?limit=1')).items[0].change_id }),
  };
}

test("a job takes its work item's quantity and unit but never its price, and the agreed amount wins", async () => {
  const { owner, job, terms, refusal } = await scene();
  expect(job).toMatchObject({ quantity: '850.000', unit: 'm²', unit_price: '190.00', agreed_amount: '161500.00' });
  expect(await owner.post('/assignments', { ...terms, agreed_amount: '9' })).toMatchObject({ unit_price: null });
  expect(await owner.patch(`/assignments/${job.id}`, { quantity: '900' })).toMatchObject({
    agreed_amount: '161500.00',
  });

  const priced = { description: 'Kerb', quantity: '0.125', unit_price: '1' };
  const jobs = [priced, { ...priced, agreed_amount: '5', retention_percent: 7.35 }];
  expect((await owner.post('/assignments/bulk', { contractor_id: job.contractor_id, jobs })).items).toMatchObject([
    { agreed_amount: '0.13', retention_percent: 0 },
    { agreed_amount: '5.00', retention_percent: 7.35 },
  ]);
  expect((await refusal('POST', '/assignments', terms)).fields).toEqual({ agreed_amount: 'required' });
  expect((await refusal('PATCH', `/assignments/${job.id}`, { retention_percent: 101 })).fields).toEqual({
    retention_percent: 'invalid_percent',
  });
});

test('due now is the work done less retention and paid, and Done releases the retention', async () => {
  const { owner, job, measure, pay, contractor } = await scene();
  await pay('70000', { assignment_id: job.id });
  expect(await contractor()).toMatchObject({ due: null, done: '70000.00' });

  await measure('76000');
  const figures = { done: '76000.00', retention: '3800.00', due: '2200.00' };
  expect(await contractor()).toMatchObject({ ...figures, balance: '91500.00' });
  expect(await owner.get(`/assignments/${job.id}`)).toMatchObject({ ...figures, left_to_pay: '91500.00' });
  expect((await owner.get('/given-projects')).items).toMatchObject([figures]);

  await pay('5000');
  expect((await contractor()).due).toBe('-2800.00');
  await owner.patch(`/assignments/${job.id}`, { status: 'done' });
  expect(await contractor()).toMatchObject({ done: '161500.00', retention: '0.00', due: '86500.00' });
});

test('retention is rounded once, and a job with no progress is done as far as it is paid', async () => {
  const { owner, usta, measure, pay, contractor, daysAgo } = await scene();
  const unmeasured = await owner.assign(usta, '1000', { date: daysAgo(50) });
  await pay('400', { assignment_id: unmeasured.id });
  for (let count = 0; count < 3; count++) await measure('0.10');
  expect(await contractor()).toMatchObject({ done: '400.30', retention: '0.02', due: '0.28' });
});

test("a past period's statement shows the work as it stood then", async () => {
  const { owner, usta, job, measure, pay, daysAgo } = await scene();
  await measure('76000', { date: daysAgo(20) });
  await pay('70000', { date: daysAgo(15) });
  await measure('19000', { date: daysAgo(5) });
  await owner.patch(`/assignments/${job.id}`, { status: 'done', agreed_amount: '170000' });
  const upTo = async (day) => (await owner.get(`/contractors/${usta.id}/statement?to=${day}`)).standing;

  expect(await upTo(daysAgo(30))).toMatchObject({ due: null, left_to_pay: '161500.00' });
  expect(await upTo(daysAgo(10))).toMatchObject({ done: '76000.00', due: '2200.00', left_to_pay: '91500.00' });
  expect(await upTo(owner.today)).toMatchObject({ done: '170000.00', due: '100000.00' });
  expect((await owner.get(`/progress-entries?contractor_id=${usta.id}&to=${daysAgo(10)}`)).items).toMatchObject([
    { job: 'Plaster', amount: '76000.00' },
  ]);
});

test('progress never passes the agreed amount, by an entry, an edit, a revision or Put back', async () => {
  const { owner, job, entry, measure, refusal, lastChange } = await scene();
  const first = await measure('161000');
  expect(await refusal('POST', '/progress-entries', entry('500.01'))).toMatchObject({
    fields: { amount: 'progress_past_agreed' },
    params: { progress: '161500.01', agreed: '161500.00' },
  });
  const path = `/progress-entries/${first.id}`;
  expect((await refusal('PATCH', path, { amount: '161500.01' })).code).toBe('progress_past_agreed');
  expect((await refusal('PATCH', `/assignments/${job.id}`, { agreed_amount: '160999.99' })).fields).toEqual({
    agreed_amount: 'agreed_below_progress',
  });
  expect((await refusal('DELETE', `/assignments/${job.id}`)).code).toBe('has_progress');

  await owner.delete(path);
  const deletion = await lastChange();
  await measure('1000');
  expect((await refusal('POST', '/history/undo', deletion)).code).toBe('progress_past_agreed');
  await owner.post('/history/undo', await lastChange());
  await owner.post('/history/undo', deletion);
  expect((await owner.get(`/assignments/${job.id}`)).progress).toBe('161000.00');
});

test('one measurement that two people enter from the same screen counts once', async () => {
  const { owner, entry, contractor } = await scene();
  const send = () => owner.send('POST', '/progress-entries', entry('76000', { expected_progress: '0' }));
  const answers = await Promise.all([send(), send()]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(answers.find(({ status }) => status === 409).body.params).toEqual({ progress: '76000.00' });
  expect((await contractor()).done).toBe('76000.00');
});

test('progress obeys closed books, also through its job, and is never dated after today', async () => {
  const { owner, job, entry, measure, refusal, daysAgo } = await scene();
  const path = `/progress-entries/${(await measure('100', { date: daysAgo(45) })).id}`;
  await owner.patch('/company', { closed_through: daysAgo(45) });
  for (const [method, target, body] of [
    ['POST', '/progress-entries', entry('1', { date: daysAgo(45) })],
    ['PATCH', path, { date: owner.today }],
    ['DELETE', path],
    ['PATCH', `/assignments/${job.id}`, { taken_project_id: null }],
  ]) {
    expect((await refusal(method, target, body)).code).toBe('books_closed');
  }
  expect((await refusal('POST', '/progress-entries', entry('1', { date: daysAgo(-1) }))).code).toBe('future_date');
  expect((await refusal('POST', '/progress-entries', entry('0'))).fields).toEqual({ amount: 'must_be_positive' });
});

test("progress that is edited, moved to another contractor's job, deleted and put back keeps every total right", async () => {
  const { owner, job, measure, pay, contractor, lastChange } = await scene();
  const other = await owner.assign(await owner.addContractor(), '5000', { retention_percent: 7.35 });
  const figures = async () => {
    expect(await recount(server.database)).toEqual([]);
    const both = [await contractor(), await owner.get(`/contractors/${other.contractor_id}`)];
    return both.map(({ done, retention }) => `${done} ${retention}`);
  };
  await pay('700', { assignment_id: job.id });
  const path = `/progress-entries/${(await measure('1000')).id}`;
  expect(await figures()).toEqual(['1000.00 50.00', '0.00 0.00']);
  await owner.patch(path, { assignment_id: other.id, amount: '333.33' });
  expect(await figures()).toEqual(['700.00 0.00', '333.33 24.50']);
  await owner.delete(path);
  expect(await figures()).toEqual(['700.00 0.00', '0.00 0.00']);
  await owner.post('/history/undo', await lastChange());
  expect(await figures()).toEqual(['700.00 0.00', '333.33 24.50']);
  await owner.patch(`/assignments/${job.id}`, { status: 'done' });
  await measure('10');
  expect(await figures()).toEqual(['161500.00 0.00', '333.33 24.50']);
});

test("saving progress reads none of the contractor's other jobs", async () => {
  const { owner, usta, entry } = await scene();
  const jobs = Array.from({ length: 300 }, () => ({ description: 'Kerb', agreed_amount: '5' }));
  await owner.post('/assignments/bulk', { contractor_id: usta.id, jobs });
  await server.asOwner('analyze');
  const fetched = sql`
    select sum(pg_stat_get_xact_tuples_returned(oid))::int as rows from pg_class where relname ~ '^(assignments|job_totals)'`;
  await asMember(server.database, owner.token, 'write', async (db) => {
    const before = await db.one(fetched);
    await addProgress(db, entry('1'));
    expect((await db.one(fetched)).rows - before.rows).toBeLessThan(30);
  });
});
