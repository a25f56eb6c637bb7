import { addDays } from '@timesheet/domain/calendar/dates';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const september = ['2026-09-28', '2026-09-29', '2026-09-30'];

async function crew() {
  const owner = await server.signUp();
  const kasa = await owner.addAccount();
  const [ahmet, baris] = [await owner.addStaff(), await owner.addStaff({ name: 'Barış', daily_wage: '2000' })];
  await Promise.all([owner.mark(ahmet, september), owner.mark(baris, september)]);

  const rows = async (upTo = '2026-09-30') => (await owner.get(`/pay-day?up_to=${upTo}`)).items;
  /** What a phone would send for the amounts on offer now. */
  const form = async () => ({
    movements: (await rows())
      .filter(({ to_pay }) => to_pay !== '0.00')
      .map(({ id, to_pay, balance }) => ({
        ...{ kind: 'staff_payment', direction: 'out', cash_account_id: kasa.id, date: owner.today },
        ...{ ref_id: id, amount: to_pay, expected_balance: balance },
      })),
  });
  return {
    ...{ owner, kasa, ahmet, baris, rows, form },
    offers: async (upTo?) => (await rows(upTo)).map(({ to_pay }) => to_pay),
    adjust: (person, kind, amount, date) =>
      owner.post('/staff-adjustments', { staff_id: person.id, kind, amount, date }),
  };
}

test('it offers what was earned and adjusted up to the day, less every payment so far', async () => {
  const { owner, kasa, ahmet, rows, offers, adjust } = await crew();
  await owner.mark(ahmet, ['2026-10-01', '2026-10-02']);
  await adjust(ahmet, 'bonus', '250.50', '2026-09-30');
  await adjust(ahmet, 'bonus', '100', '2026-10-01');
  await owner.pay(kasa, ahmet, '400', { date: '2026-10-02' });

  expect((await rows())[0]).toEqual({
    id: ahmet.id,
    name: 'Ahmet',
    active: true,
    balance: '4950.50',
    to_pay: '2850.50',
  });
  expect(await offers('2026-09-28')).toEqual(['600.00', '2000.00']);
  expect(await offers('2026-09-27')).toEqual(['0.00', '0.00']);
  expect((await owner.get('/pay-day')).items[0].to_pay).toBe('4950.50');
});

test("it never offers more than today's balance, nor less than nothing", async () => {
  const { owner, kasa, ahmet, baris, offers, adjust } = await crew();
  await adjust(ahmet, 'deduction', '1200', '2026-10-05');
  await owner.pay(kasa, baris, '7000');
  expect(await offers()).toEqual(['1800.00', '0.00']);
});

test('an inactive person is listed for as long as they are owed', async () => {
  const { owner, ahmet, rows, form } = await crew();
  await owner.patch(`/staff/${ahmet.id}`, { active: false });
  expect((await rows())[0]).toMatchObject({ name: 'Ahmet', active: false, to_pay: '3000.00' });

  await owner.post('/cash-movements/bulk', await form());
  expect(await rows()).toMatchObject([{ name: 'Barış' }]);
});

test('run twice, it has nothing left to pay', async () => {
  const { owner, ahmet, rows, form } = await crew();
  await owner.mark(ahmet, '2026-10-01');
  expect((await owner.post('/cash-movements/bulk', await form())).items).toHaveLength(2);
  expect(await rows()).toMatchObject([
    { balance: '1000.00', to_pay: '0.00' },
    { balance: '0.00', to_pay: '0.00' },
  ]);
});

test('sent from two phones at once, it pays once and tells the other the fresh balances', async () => {
  const { owner, kasa, form } = await crew();
  const accountant = await owner.addSubuser({ cash: 'edit', staff: 'view' });
  const body = await form();
  const answers = await Promise.all(
    [owner, accountant].map((phone) => phone.send('POST', '/cash-movements/bulk', body)),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(answers.find(({ status }) => status === 409).body).toMatchObject({
    code: 'balance_moved',
    params: { 'movements.0.balance': '0.00', 'movements.1.balance': '0.00' },
  });
  expect((await owner.get(`/cash-accounts/${kasa.id}`)).balance).toBe('-9000.00');
});

test('owner and accountant both open it at 15,000, and the later one pays nothing', async () => {
  const owner = await server.signUp();
  const accountant = await owner.addSubuser({ cash: 'edit', staff: 'view' });
  const [kasa, person] = [await owner.addAccount(), await owner.addStaff({ opening_balance: '15000' })];
  const [{ to_pay, balance }] = (await accountant.get('/pay-day')).items;
  expect(to_pay).toBe('15000.00');

  const { cash_account_id, direction, amount, date, kind, ref_id } = await owner.pay(kasa, person, to_pay);
  const movements = [{ cash_account_id, direction, amount, date, kind, ref_id, expected_balance: balance }];
  const late = await accountant.send('POST', '/cash-movements/bulk', { movements });
  expect([late.status, late.body.params]).toEqual([409, { 'movements.0.balance': '0.00' }]);
  expect((await owner.get('/cash-movements')).items).toHaveLength(1);
});

test('one bad row is named, and nobody is paid', async () => {
  const { owner, form, offers } = await crew();
  const [good, other] = (await form()).movements;
  const problemsWith = async (fields) =>
    (await owner.send('POST', '/cash-movements/bulk', { movements: [good, { ...other, ...fields }] })).body.fields;

  expect(await problemsWith({ amount: '0' })).toEqual({ 'movements.1.amount': 'must_be_positive' });
  expect(await problemsWith({ date: addDays(owner.today, 1) })).toEqual({ 'movements.1.date': 'future_date' });
  expect(await problemsWith({ expected_balance: '1' })).toEqual({ 'movements.1.expected_balance': 'balance_moved' });
  expect(await offers()).toEqual(['3000.00', '6000.00']);
});

test('Undo takes back every payment, once', async () => {
  const { owner, form, offers } = await crew();
  const { change_id } = await owner.post('/cash-movements/bulk', await form());
  expect(await owner.post('/history/undo', { change_id })).toEqual({ undone: 2 });
  expect((await owner.send('POST', '/history/undo', { change_id })).body.code).toBe('already_undone');
  expect(await offers()).toEqual(['3000.00', '6000.00']);
});

test('Undo obeys permissions and closed books, and takes back nothing once a payment has changed', async () => {
  const { owner, form, offers } = await crew();
  const { change_id, items } = await owner.post('/cash-movements/bulk', await form());
  const undoBy = async (member) => (await member.send('POST', '/history/undo', { change_id })).body.code;

  expect(await undoBy(await owner.addSubuser({ cash: 'edit' }))).toBe('not_permitted');
  await owner.patch('/company', { closed_through: owner.today });
  expect(await undoBy(owner)).toBe('books_closed');
  await owner.patch('/company', { closed_through: null });
  await owner.patch(`/cash-movements/${items[1].id}`, { amount: '5000' });
  expect(await undoBy(owner)).toBe('changed_since');
  expect(await offers()).toEqual(['0.00', '1000.00']);
});

test('its figures need the staff permission, by the route and in the database', async () => {
  const { owner, ahmet } = await crew();
  const foreman = await owner.addSubuser({ timesheet: 'edit', cash: 'edit' });
  const reader = await owner.addSubuser({ staff: 'view' });

  expect((await foreman.send('GET', '/pay-day')).status).toBe(403);
  expect((await (await owner.addViewer(ahmet)).send('GET', '/pay-day')).status).toBe(403);
  expect((await reader.get('/pay-day?up_to=2026-09-28')).items).toMatchObject([
    { to_pay: '1000.00' },
    { to_pay: '2000.00' },
  ]);
  const count = `select count(*)::int as people from owed_up_to('2026-09-28')`;
  expect(await server.asRuntime(foreman.token, count)).toEqual([{ people: 0 }]);
});
