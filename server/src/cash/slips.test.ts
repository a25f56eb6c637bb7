import { summaryOf } from '@timesheet/domain/cash/slips';
import { beforeEach, expect, test } from 'vitest';
import { lastChange, undo } from '../../testing/api-client';
import { cashBooks, pathOf, refused } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';

const server = useServer();
beforeEach(() => server.setClock('2027-01-06T09:00Z'));
const december = (...days) => days.map((day) => `2026-12-${String(day).padStart(2, '0')}`);

/** Ahmet and Barış have each worked five December days at 1,000. */
async function firm() {
  const books = await cashBooks(server);
  const { owner, ahmet, payment } = books;
  const baris = await owner.addStaff({ name: 'Barış' });
  for (const person of [ahmet, baris]) await owner.mark(person, december(1, 2, 3, 21, 22));
  const pay = (up_to, people, amount, more = {}, member = owner) =>
    member.post('/cash-movements/bulk', {
      up_to,
      movements: people.map(({ id }) => ({ ...payment, ref_id: id, amount, ...more })),
    });
  const slips = async ({ pay_run_id }) => (await owner.get(`/pay-runs/${pay_run_id}/slips`)).items;
  const dayOf = async ({ id }, date) => (await owner.get(`/timesheet?staff_id=${id}&from=${date}&to=${date}`)).items[0];
  const marks = async () => (await owner.get('/pay-day/marks')).items;
  return { ...books, baris, pay, slips, dayOf, marks };
}

test('paid days that change leave the slip alone, are marked on pay day, and are listed on the next slip', async () => {
  const { owner, ahmet, pay, slips, dayOf, marks } = await firm();
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const run = await pay('2026-12-31', [ahmet], '5000');
  const signed = await slips(run);
  expect((await foreman.get('/paid-days')).items).toEqual([{ staff_id: ahmet.id, up_to: '2026-12-31' }]);
  expect((await foreman.get('/paid-days?from=2027-01-01')).items).toEqual([]);

  await foreman.patch(`/timesheet/${(await dayOf(ahmet, '2026-12-02')).id}`, { day_type: 'double' });
  await foreman.post('/timesheet/bulk', { entries: [{ staff_id: ahmet.id, date: '2026-12-04', day_type: 'double' }] });
  await owner.patch(`/timesheet/${(await dayOf(ahmet, '2026-12-03')).id}`, { note: 'Moves no money' });
  await owner.patch(`/staff/${ahmet.id}`, { name: 'Ahmet Usta' });
  await owner.mark(ahmet, '2027-01-04');
  expect(await slips(run)).toEqual(signed);
  expect(await marks()).toEqual([
    { staff_id: ahmet.id, late: { amount: '3000.00', by: [foreman.email] }, twin_advance: null },
  ]);

  const [next] = await slips(await pay('2027-01-06', [ahmet], '4000'));
  expect(next).toMatchObject({
    ...{ from: '2027-01-01', brought_forward: '0.00', left: '0.00', balance: null },
    lines: [
      { date: '2026-12-02', amount: '1000.00', late: true, change: 'changed', entry: { day_type: 'double' } },
      { date: '2026-12-04', amount: '2000.00', late: true, change: 'added' },
      { date: '2027-01-04', amount: '1000.00' },
    ],
  });
  expect(summaryOf(next)).toEqual({ days: 1, earned: '1000.00', adjusted: '0.00', late: '3000.00', paid: '4000.00' });
  expect(await marks()).toEqual([]);
});

test('a first wage that prices paid days is a late change like any other', async () => {
  const { owner, pay, slips, marks } = await firm();
  const sinan = await owner.post('/staff', { name: 'Sinan', start_date: '2026-12-01', needs_wage: true });
  await owner.mark(sinan, december(1, 2, 3));
  const run = await pay('2026-12-31', [sinan], '1000');
  const signed = await slips(run);
  await owner.patch(`/staff/${sinan.id}`, { daily_wage: '1400' });
  expect(await slips(run)).toEqual(signed);
  expect(await marks()).toMatchObject([{ late: { amount: '4200.00' } }]);
  const [next] = await slips(await pay('2027-01-06', [sinan], '3200'));
  expect({ ...next, ...summaryOf(next) }).toMatchObject({ brought_forward: '-1000.00', late: '4200.00', left: '0.00' });
});

test("each slip starts from that person's own, whoever else was paid in between", async () => {
  const { ahmet, baris, pay, slips } = await firm();
  await pay('2026-12-20', [ahmet], '3000');
  const crew = await pay('2026-12-31', [ahmet, baris], '2000');
  const signed = await slips(crew);
  expect(signed).toMatchObject([
    { from: '2026-12-21', brought_forward: '0.00', left: '0.00' },
    { from: '2026-12-01', brought_forward: '0.00', left: '3000.00' },
  ]);
  await pay('2026-12-25', [baris], '1');
  expect(await slips(crew)).toEqual(signed);
});

test('the slip for the rest counts what the bank paid, and the next one starts from it', async () => {
  const { owner, ahmet, bank, pay, slips } = await firm();
  await owner.post('/staff-adjustments', { staff_id: ahmet.id, date: '2026-12-31', kind: 'bonus', amount: '34600' });
  await pay('2026-12-31', [ahmet], '22000', { cash_account_id: bank.id });
  const [rest] = await slips(await pay('2026-12-31', [ahmet], '17600'));
  expect(summaryOf(rest)).toMatchObject({ earned: '5000.00', adjusted: '34600.00', paid: '39600.00' });
  expect(await slips(await pay('2027-01-06', [ahmet], '1'))).toMatchObject([{ brought_forward: '0.00', lines: [] }]);
});

test('a slip gives the whole balance where that was another figure', async () => {
  const { owner, ahmet, pay, slips } = await firm();
  await owner.post('/staff-adjustments', { staff_id: ahmet.id, date: '2027-01-03', kind: 'deduction', amount: '2500' });
  expect(await slips(await pay('2026-12-31', [ahmet], '2500'))).toMatchObject([{ left: '2500.00', balance: '0.00' }]);
});

test('a slip notes a payment that has changed or gone, and the next one lists the difference', async () => {
  const { owner, ahmet, baris, kasa, bank, pay, slips } = await firm();
  const run = await pay('2026-12-31', [ahmet, baris], '5000', { cash_account_id: bank.id });
  await owner.patch(pathOf(run.items[0]), { cash_account_id: kasa.id });
  expect((await owner.get(`/pay-runs/${run.pay_run_id}`)).payments).toMatchObject([
    { account_name: 'Kasa' },
    { account_name: 'Bank' },
  ]);
  await owner.patch(pathOf(run.items[0]), { amount: '4500' });
  await owner.delete(pathOf(run.items[1]));
  expect(await slips(run)).toMatchObject([
    { amount: '5000.00', left: '0.00', payment_now: { amount: '4500.00', date: '2027-01-06' } },
    { amount: '5000.00', left: '0.00', payment_now: { amount: '0.00', date: null } },
  ]);
  expect(await slips(await pay('2027-01-06', [ahmet, baris], '500'))).toMatchObject([
    { brought_forward: '0.00', lines: [{ amount: '500.00', late: true, change: 'changed' }], left: '0.00' },
    { brought_forward: '0.00', lines: [{ amount: '5000.00', late: true, change: 'deleted' }], left: '4500.00' },
  ]);
});

test('putting one payment back writes no slip for someone whom another was moved to', async () => {
  const { owner, ahmet, baris, pay, slips } = await firm();
  const run = await pay('2026-12-31', [ahmet, baris], '5000');
  await owner.patch(pathOf(run.items[0]), { ref_id: (await owner.addStaff({ name: 'Cem' })).id });
  const signed = await slips(run);
  await owner.delete(pathOf(run.items[1]));
  expect((await undo(owner, await lastChange(owner))).status).toBe(200);
  expect(await slips(run)).toEqual(signed);
});

test("a worker's login pages through their own slips, without those that were undone", async () => {
  const { owner, ahmet, baris, pay } = await firm();
  const viewer = await owner.addViewer(ahmet);
  await pay('2026-12-20', [ahmet, baris], '3000');
  await undo(owner, await pay('2026-12-31', [ahmet, baris], '7'));
  await pay('2026-12-31', [ahmet, baris], '2000');
  const first = await viewer.get(`/staff/${ahmet.id}/slips?limit=1`);
  const second = await viewer.get(`/staff/${ahmet.id}/slips?cursor=${first.next_cursor}`);
  expect([...first.items, ...second.items]).toMatchObject([{ amount: '2000.00' }, { amount: '3000.00' }]);
  expect(JSON.stringify(first)).not.toMatch(/Kasa|Barış/);
  expect(await viewer.send('GET', `/staff/${baris.id}/slips`)).toMatchObject(refused(404, 'not_found'));
});

test('the database gives slips and marks only to those who may see wages, and paid days to `timesheet` too', async () => {
  const { owner, ahmet, baris, pay } = await firm();
  const { pay_run_id } = await pay('2026-12-31', [ahmet, baris], '3000');
  await owner.mark(ahmet, '2026-12-04');
  const calls = [
    `slips_of_run('${pay_run_id}')`,
    `slips_of_person('${ahmet.id}', null, 9)`,
    'pay_marks()',
    `paid_days('2026-12-01')`,
  ];
  const counts = async ({ token }) =>
    (
      await server.asRuntime(
        token,
        `select array[${calls.map((from) => `(select count(*)::int from ${from})`)}] as counts`,
      )
    )[0].counts;
  expect(await counts(owner)).toEqual([2, 1, 1, 2]);
  expect(await counts(await owner.addSubuser({ timesheet: 'edit', cash: 'edit' }))).toEqual([0, 0, 0, 2]);
  expect(await counts(await owner.addViewer(baris))).toEqual([1, 0, 0, 0]);
  expect(await counts(await server.signUp())).toEqual([0, 0, 0, 0]);
});

test('a pay day cannot be put back while any of its people is in a later one', async () => {
  const { owner, ahmet, baris, pay, slips } = await firm();
  const undone = async (run) => (await undo(owner, run), lastChange(owner));
  const first = await pay('2026-12-31', [ahmet, baris], '5000');
  const signed = await slips(first);
  const firstGone = await undone(first);
  const second = await pay('2026-12-31', [baris], '5000');
  expect(await undo(owner, firstGone)).toMatchObject(refused(409, 'paid_since', { params: { name: 'Barış' } }));

  const secondGone = await undone(second);
  expect((await undo(owner, firstGone)).status).toBe(200);
  expect(await slips(first)).toEqual(signed);
  expect(await undo(owner, secondGone)).toMatchObject(refused(409, 'paid_since'));
});

test("Put back's preview names the payment that it would repeat", async () => {
  const { owner, ahmet, kasa } = await firm();
  await owner.delete(pathOf(await owner.pay(kasa, ahmet, '4000')));
  const body = { change_id: (await lastChange(owner)).id };
  expect((await owner.post('/history/undo/preview', body)).repeats).toBeUndefined();
  await owner.pay(kasa, ahmet, '4000');
  expect(await owner.post('/history/undo/preview', body)).toMatchObject({
    repeats: [{ name: 'Ahmet', amount: '4000.00', date: '2027-01-06' }],
  });
});

test('the payments that a pay day could repeat come with their account and author', async () => {
  const { owner, ahmet, baris, kasa, bank, pay } = await firm();
  await pay('2026-12-31', [ahmet], '4000', { cash_account_id: bank.id, date: '2027-01-05' });
  await pay('2026-12-31', [baris], '1', { date: '2027-01-05' });
  await owner.pay(kasa, baris, '300');
  const { items } = await owner.get(`/pay-day/earlier?up_to=2026-12-31&date=2027-01-06&cash_account_id=${bank.id}`);
  expect(items).toMatchObject([
    { staff_id: ahmet.id, amount: '4000.00', account_name: 'Bank', created_by_name: owner.email, is_same_run: true },
    { staff_id: baris.id, amount: '300.00', is_same_run: false },
  ]);
});

test('two advances of one amount within three days by different users are marked until the next slip', async () => {
  const { owner, ahmet, baris, kasa, payment, pay, marks } = await firm();
  const clerk = await owner.addSubuser({ cash: 'edit', staff: 'view' });
  const advance = (member, { id }, date, amount = '500') =>
    member.post('/cash-movements', { ...payment, cash_account_id: kasa.id, ref_id: id, date, amount, advance: true });
  await advance(owner, baris, '2027-01-01');
  await advance(owner, baris, '2027-01-01');
  await advance(clerk, baris, '2027-01-05');
  await advance(clerk, baris, '2027-01-02', '600');
  await advance(owner, ahmet, '2027-01-05');
  await advance(clerk, ahmet, '2027-01-02');
  expect(await marks()).toEqual([
    {
      ...{ staff_id: ahmet.id, late: null },
      twin_advance: { amount: '500.00', date: '2027-01-02', by: expect.arrayContaining([owner.email, clerk.email]) },
    },
  ]);
  await pay('2026-12-31', [ahmet], '4000');
  expect(await marks()).toEqual([]);
});

test("a pay day starts on the latest month's end after one at a month's end, and as it was after an undo", async () => {
  const { owner, ahmet, pay } = await firm();
  const start = () => owner.get('/pay-day/start');
  expect(await start()).toEqual({ up_to: '2027-01-06', date: '2027-01-06' });
  await pay('2026-11-30', [ahmet], '1');
  await pay('2026-12-15', [ahmet], '1', { advance: true });
  expect(await start()).toEqual({ up_to: '2026-12-31', date: '2027-01-06' });
  await undo(owner, await pay('2026-12-20', [ahmet], '1', { date: '2026-12-22' }));
  expect(await start()).toEqual({ up_to: '2026-12-20', date: '2026-12-22' });
  await server.setClock('2027-01-31T09:00Z');
  expect(await start()).toEqual({ up_to: '2027-01-31', date: '2027-01-31' });
});
