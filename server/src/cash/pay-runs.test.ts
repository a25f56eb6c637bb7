import { beforeEach, expect, test } from 'vitest';
import { cashBooks, pathOf, refused } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';

const server = useServer();
const iban = 'TR330006100519786457841326';
beforeEach(() => server.setClock('2027-01-06T09:00Z'));

async function firm() {
  const books = await cashBooks(server);
  const { owner, ahmet, payment } = books;
  const baris = await owner.addStaff({ name: 'Barış', iban });
  for (const person of [ahmet, baris])
    await owner.mark(person, ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-02']);
  const run = (up_to, date, amounts, more = {}) =>
    owner.post('/cash-movements/bulk', {
      up_to,
      movements: amounts.map((amount, index) => ({
        ...payment,
        ref_id: [ahmet, baris][index].id,
        amount,
        date,
        ...more,
      })),
    });
  const slips = ({ pay_run_id }) => owner.get(`/pay-runs/${pay_run_id}/slips`);
  return { ...books, baris, run, slips };
}

test('a pay day is kept with its cut-off, follows edits, and leaves the list when it is undone', async () => {
  const { owner, run, payment } = await firm();
  const first = await run('2026-11-30', '2026-12-02', ['1000', '900']);
  const second = await run('2026-12-31', '2027-01-05', ['700']);
  await owner.patch(pathOf(first.items[0]), { amount: '950' });
  expect(await owner.get(`/pay-runs/${first.pay_run_id}`)).toMatchObject({
    ...{ up_to: '2026-11-30', date: '2026-12-02', account_name: 'Kasa', count: 2, total: '1850.00' },
    payments: [
      { name: 'Ahmet', iban: null, amount: '950.00' },
      { name: 'Barış', iban },
    ],
  });
  const totals = async () => (await owner.get('/pay-runs')).items.map(({ total }) => total);
  expect(await totals()).toEqual(['700.00', '1850.00']);
  await owner.post('/history/undo', { change_id: second.change_id });
  expect(await totals()).toEqual(['1850.00']);

  const movements = [{ ...payment, direction: 'in' }];
  expect(await owner.send('POST', '/cash-movements/bulk', { movements, up_to: owner.today })).toMatchObject(
    refused(400, 'not_for_this_kind'),
  );
});

test('a cut-off after today is refused, since it would mark days as paid that have not come', async () => {
  const { owner, payment } = await firm();
  const refusal = await owner.send('POST', '/cash-movements/bulk', { movements: [payment], up_to: '2027-01-07' });
  expect(refusal.body.fields).toEqual({ up_to: 'future_date' });
});

test("a slip holds one person's days since the last cut-off, adds up, and is the same later", async () => {
  const { owner, ahmet, kasa, run, slips } = await firm();
  await run('2026-11-30', '2026-12-02', ['900', '1000']);
  await run('2026-12-15', '2026-12-15', ['300'], { advance: true });
  await owner.post('/staff-adjustments', { staff_id: ahmet.id, date: '2026-12-20', kind: 'bonus', amount: '50' });
  const byBank = await run('2026-12-31', '2027-01-05', ['1500', '1500']);
  const before = await slips(byBank);
  expect(before).toMatchObject({
    from: '2026-12-01',
    to: '2026-12-31',
    items: [
      { name: 'Ahmet', brought_forward: '100.00', amount: '1500.00', left: '350.00' },
      { name: 'Barış', brought_forward: '0.00', left: '500.00' },
    ],
  });
  expect(before.items[0].lines.map(({ amount }) => amount)).toEqual(['1000.00', '-300.00', '50.00', '1000.00']);

  const inCash = await run('2026-12-31', '2027-01-05', ['350']);
  await owner.mark(ahmet, '2027-01-06');
  await owner.pay(kasa, ahmet, '77');
  expect(await slips(byBank)).toEqual(before);
  expect((await slips(inCash)).items).toMatchObject([{ brought_forward: '100.00', left: '0.00' }]);
});

test('a payment dated before its period still gives a slip that adds up', async () => {
  const { run, slips } = await firm();
  expect((await slips(await run('2026-12-31', '2026-11-15', ['500']))).items).toMatchObject([
    { brought_forward: '1000.00', amount: '500.00', left: '2500.00' },
  ]);
});

test('someone who is paid twice in a run gets one slip, with the first payment among its lines', async () => {
  const owner = await server.signUp();
  const [person, account] = [await owner.addStaff(), await owner.addAccount()];
  await owner.mark(person);
  const payment = {
    cash_account_id: account.id,
    kind: 'staff_payment',
    direction: 'out',
    ref_id: person.id,
    date: owner.today,
  };
  const movements = ['100', '300'].map((amount) => ({ ...payment, amount }));
  const { pay_run_id } = await owner.post('/cash-movements/bulk', { movements, up_to: owner.today });

  expect((await owner.get(`/pay-runs/${pay_run_id}/slips`)).items).toMatchObject([
    {
      brought_forward: '0.00',
      lines: [{ amount: '1000.00' }, { amount: '-100.00' }],
      amount: '300.00',
      left: '600.00',
    },
  ]);
});

test("the database refuses a payment in a run that does not exist, or that is another company's", async () => {
  const { owner, kasa, ahmet } = await firm();
  const { pay_run_id: foreign } = await (await firm()).run('2026-11-30', '2026-12-02', ['1000']);
  for (const run of [foreign, kasa.id]) {
    const insert = `insert into cash_movements (cash_account_id, direction, amount, date, kind, staff_id, pay_run_id)
                    values ('${kasa.id}', 'out', 1, '2027-01-05', 'staff_payment', '${ahmet.id}', '${run}')`;
    await expect(server.asRuntime(owner.token, insert)).rejects.toThrow('query returned no rows');
  }
});
