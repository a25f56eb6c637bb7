import { expect, test } from 'vitest';
import { lastChange, undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();

const refusedAt = (field, code) => ({ body: { code, fields: { [field]: code } } });

/** A job of 1,000 m² at 200, in a firm whose today is 11 January. */
async function formwork(fields = {}) {
  await server.setClock('2027-01-11T09:00Z');
  const owner = await server.signUp();
  const [usta, kasa] = [await owner.addContractor(), await owner.addAccount()];
  const terms = { description: 'Formwork', quantity: '1000', unit: 'm²', unit_price: '200', date: '2026-10-01' };
  const job = await owner.assign(usta, '200000', { ...terms, ...fields });
  const entry = (date, amount, more = {}) => ({ assignment_id: job.id, date, amount, ...more });
  return {
    ...{ owner, usta, job, entry },
    measure: (...given) => owner.post('/progress-entries', entry(...given)),
    change: (body) => owner.send('PATCH', `/assignments/${job.id}`, body),
    pay: (amount, more = {}) => owner.pay(kasa, usta, amount, { kind: 'contractor_payment', ...more }),
    statement: (to, from = '') => owner.get(`/contractors/${usta.id}/statement?from=${from}&to=${to}`),
    measured: async (from, to) =>
      (await owner.get(`/contractors/${usta.id}/measured-jobs?from=${from}&to=${to}`)).items,
    now: () => owner.get(`/assignments/${job.id}`),
  };
}

test('an overrun for 31 December is one save, stands in December, and is undone as one', async () => {
  const { owner, entry, measure, statement, now } = await formwork();
  await measure('2026-11-30', '140000');
  const overrun = (more) => owner.send('POST', '/progress-entries', entry('2026-12-31', '80000', more));

  expect(await overrun()).toMatchObject(refusedAt('amount', 'progress_past_agreed'));
  expect(await overrun({ revise_to: '210000' })).toMatchObject(refusedAt('amount', 'progress_past_agreed'));
  expect((await overrun({ revise_to: '220000', expected_agreed: '1' })).body.code).toBe('agreed_moved');
  expect(await now()).toMatchObject({ agreed_amount: '200000.00', progress: '140000.00', version: 1 });

  expect((await overrun({ revise_to: '220000' })).body).toMatchObject({ quantity: '400.000' });
  expect(await now()).toMatchObject({ agreed_amount: '220000.00', quantity: '1100.000', unit_price: '200.00' });
  expect((await statement('2026-12-31')).closing_balance).toBe('220000.00');
  expect((await statement('2026-12-30')).closing_balance).toBe('200000.00');

  expect((await undo(owner, await lastChange(owner))).status).toBe(200);
  expect(await now()).toMatchObject({ agreed_amount: '200000.00', quantity: '1000.000', earlier_terms: [] });
});

test('a dated amount holds until the next change, which keeps its amount, and History tells both', async () => {
  const { owner, change, entry, measure, statement, now } = await formwork();
  await change({ agreed_amount: '250000' });
  await change({ agreed_amount: '220000', effective_date: '2026-12-15' });
  const lines = async () => (await statement('')).items.map(({ date, balance }) => `${date} ${balance}`);
  const dated = ['2026-10-01 200000.00', '2026-12-15 220000.00', '2027-01-11 250000.00'];
  expect(await lines()).toEqual(dated);
  expect((await lastChange(owner)).parts[0].rows[0].after).toMatchObject({
    effective_date: '2026-12-15',
    effective_amount: '220000.00',
  });

  // Progress is checked on its own date and on every later one.
  await measure('2026-12-20', '210000');
  expect((await owner.send('POST', '/progress-entries', entry('2026-11-01', '20000'))).body).toMatchObject({
    code: 'progress_past_agreed',
    params: { date: '2026-12-20', progress: '230000.00', agreed: '220000.00' },
  });
  expect(await change({ agreed_amount: '205000', effective_date: '2026-12-16' })).toMatchObject(
    refusedAt('agreed_amount', 'agreed_below_progress'),
  );
  await measure('2026-12-21', '20000', { revise_to: '230000' });
  expect((await undo(owner, await lastChange(owner))).status).toBe(200);
  expect(await lines()).toEqual(dated);

  // Today's amount can be given an earlier date too.
  await change({ agreed_amount: '250000', effective_date: '2026-12-31' });
  expect((await lines()).at(-1)).toBe('2026-12-31 250000.00');
  expect((await now()).agreed_amount).toBe('250000.00');
});

test('a date before the job, after today or in closed books is named', async () => {
  const { owner, change } = await formwork();
  await owner.patch('/company', { closed_through: '2026-10-31' });
  const codes = { '2026-09-30': 'dated_too_early', '2027-01-12': 'future_date', '2026-10-31': 'books_closed' };
  for (const [effective_date, code] of Object.entries(codes)) {
    for (const body of [{ agreed_amount: '1' }, { status: 'done' }]) {
      expect(await change({ ...body, effective_date })).toMatchObject(refusedAt('effective_date', code));
    }
  }
});

test('Done has a date, so a retention that was paid then is not paid ahead, and closed books keep it', async () => {
  const { owner, job, change, measure, pay, statement } = await formwork({ retention_percent: 5 });
  await measure('2026-11-30', '200000');
  await pay('200000', { date: '2026-12-20', assignment_id: job.id });
  await change({ status: 'done', effective_date: '2026-12-20' });
  await owner.patch('/company', { closed_through: '2026-12-31' });

  expect((await change({ status: 'in_progress' })).body).toMatchObject({ retention: '10000.00' });
  expect(await change({ retention_percent: 20 })).toMatchObject(refusedAt('retention_percent', 'books_closed'));
  expect((await statement('2026-12-19')).standing).toMatchObject({ retention: '10000.00', due: '190000.00' });
  expect((await statement('2026-12-31')).standing).toMatchObject({ retention: '0.00', due: '0.00' });
});

test('the day of Done does not move by a date alone, and does when Done is taken back first', async () => {
  const { change, measure, statement } = await formwork({ retention_percent: 5 });
  await measure('2026-11-30', '200000');
  await change({ status: 'done', effective_date: '2026-12-20' });

  for (const body of [{ effective_date: '2026-12-10' }, { status: 'done', effective_date: '2026-12-28' }]) {
    const refusal = await change(body);
    expect(refusal).toMatchObject(refusedAt('effective_date', 'already_done'));
    expect(refusal.body.params).toEqual({ date: '2026-12-20' });
  }
  expect((await change({ status: 'done', effective_date: '2026-12-20' })).status).toBe(200);
  expect((await change({ agreed_amount: '210000', effective_date: '2026-12-22' })).status).toBe(200);

  await change({ status: 'in_progress', effective_date: '2026-12-20' });
  await change({ status: 'done', effective_date: '2026-12-28' });
  expect((await statement('2026-12-27')).standing).toMatchObject({ retention: '10000.00' });
  expect((await statement('2026-12-28')).standing).toMatchObject({ retention: '0.00' });
});

test("progress moves its job's date back, and a payment from before the job is an advance", async () => {
  const { owner, job, change, measure, pay, statement, now } = await formwork({ date: '2027-01-11' });
  await pay('5000', { date: '2026-10-15', assignment_id: job.id });
  await measure('2026-11-30', '40000');
  const measurement = await lastChange(owner);
  expect(await now()).toMatchObject({ date: '2026-11-30', status: 'in_progress' });
  expect((await statement('2026-11-30')).items).toMatchObject([
    { movement: { advance: true } },
    { amount: '200000.00' },
  ]);
  expect(await change({ date: '2026-12-01' })).toMatchObject(refusedAt('date', 'dated_after_progress'));

  await undo(owner, measurement);
  expect(await now()).toMatchObject({ date: '2027-01-11', status: 'assigned' });
});

test("money on account is never work done, nor is a project's beside a measured job", async () => {
  const { owner, usta, pay } = await formwork();
  const site = await owner.addProject();
  await owner.assign(usta, '50000', { taken_project_id: site.id, date: '2026-10-02' });
  const second = await owner.assign(usta, '100000', { taken_project_id: site.id, retention_percent: 10 });
  const standing = () => owner.get(`/contractors/${usta.id}`);
  await pay('20000');
  const entry = await owner.post('/progress-entries', { assignment_id: second.id, date: owner.today, amount: '60000' });
  expect(await standing()).toMatchObject({ done: '60000.00', due: '34000.00' });
  expect((await owner.get('/home')).contractors_due).toBe('34000.00');

  await pay('4000', { project_id: site.id });
  expect(await standing()).toMatchObject({ done: '60000.00', due: '30000.00' });
  await owner.delete(`/progress-entries/${entry.id}`);
  expect(await standing()).toMatchObject({ done: '4000.00', due: null });
});

test('an entry keeps its quantity and value, and a past period its unit price, whatever the price becomes', async () => {
  const { owner, change, measure, measured } = await formwork();
  const implied = await measure('2026-11-10', '20000');
  const given = await measure('2026-11-30', '60000', { quantity: '300' });
  await change({ unit_price: '250', agreed_amount: '250000' });
  expect(await measured('2026-11-01', '2026-11-30')).toMatchObject([
    { unit_price: '200.00', quantity: '400.000', done: '80000.00' },
  ]);
  expect((await owner.patch(`/progress-entries/${implied.id}`, { amount: '10000' })).quantity).toBe('50.000');
  expect((await owner.patch(`/progress-entries/${given.id}`, { amount: '59000' })).quantity).toBe('300.000');
});

test('three months that are entered afterwards, with an overrun and Done, give three statements that add up', async () => {
  const { job, change, measure, pay, statement, measured } = await formwork({ date: undefined, retention_percent: 5 });
  const months = [
    { from: '2026-10-01', to: '2026-10-31', quantity: 350, paid: 50_000 },
    { from: '2026-11-01', to: '2026-11-30', quantity: 420, paid: 90_000 },
    { from: '2026-12-01', to: '2026-12-31', quantity: 330, paid: 58_000, revise_to: '220000' },
  ];
  for (const { to, quantity, paid, revise_to } of months) {
    await measure(to, String(quantity * 200), { quantity: String(quantity), revise_to });
    await pay(String(paid), { date: to, assignment_id: job.id });
  }
  await change({ status: 'done', effective_date: '2026-12-31' });

  let [earlier, paidInAll, broughtForward] = [0, 0, 0];
  for (const { from, to, quantity, paid, revise_to } of months) {
    const total = earlier + quantity;
    const [agreed, retention] = revise_to ? [220_000, 0] : [200_000, total * 10];
    paidInAll += paid;
    expect(await statement(to, from)).toMatchObject({
      opening_balance: broughtForward.toFixed(2),
      closing_balance: (agreed - paidInAll).toFixed(2),
      standing: {
        done: (total * 200).toFixed(2),
        retention: retention.toFixed(2),
        due: (total * 200 - retention - paidInAll).toFixed(2),
      },
    });
    expect(await measured(from, to)).toMatchObject([
      { earlier_quantity: earlier.toFixed(3), quantity: quantity.toFixed(3), total_quantity: total.toFixed(3) },
    ]);
    [earlier, broughtForward] = [total, agreed - paidInAll];
  }
  expect(broughtForward).toBe(22_000);
});

test('after the time zone moves west, a statement up to today agrees with itself, and the job can still change', async () => {
  await server.setClock('2027-01-10T22:00Z');
  const owner = await server.signUp({ time_zone: 'Europe/Istanbul' });
  const usta = await owner.addContractor();
  const job = await owner.assign(usta, '100');
  await owner.patch('/company', { time_zone: 'Europe/London' });

  expect(await owner.get(`/contractors/${usta.id}/statement?to=2027-01-10`)).toMatchObject({
    closing_balance: '0.00',
    standing: { left_to_pay: '0.00' },
  });
  await owner.patch(`/assignments/${job.id}`, { agreed_amount: '120', status: 'done' });
  expect(await owner.get(`/contractors/${usta.id}/statement?to=2027-01-11`)).toMatchObject({
    closing_balance: '120.00',
    standing: { left_to_pay: '120.00', done: '120.00' },
  });
});
