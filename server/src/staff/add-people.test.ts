import { expect, test } from 'vitest';
import { undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();
const iban = 'TR330006100519786457841326';
const staff = [
  { name: 'Zeki', daily_wage: '1750', start_date: '2021-03-01', opening_balance: '12000', iban, phone: '0555' },
  { name: 'Ayşe', daily_wage: '1500.5', start_date: '2021-04-01', opening_balance: '-750.50', active: false },
  { name: 'Zeki', daily_wage: '900', start_date: '2999-01-01', opening_balance: '0' },
];

test('many people are added in order, each with their own wage and opening balance, and undone as one', async () => {
  const owner = await server.signUp();
  const saved = await owner.post('/staff/bulk', { staff });
  expect(saved.items).toMatchObject([
    { name: 'Zeki', daily_wage: '1750.00', balance: '12000.00', active: true, iban, phone: '0555' },
    { name: 'Ayşe', daily_wage: '1500.50', balance: '-750.50', active: false, iban: null },
    { name: 'Zeki', daily_wage: '900.00', balance: '0.00', start_date: '2999-01-01' },
  ]);
  expect((await owner.get('/staff-adjustments')).items.map(({ date }) => date)).toEqual(['2021-04-01', '2021-03-01']);

  expect((await undo(await owner.addSubuser({ staff: 'view' }), saved)).status).toBe(403);
  expect((await undo(owner, saved)).body).toEqual({ undone: 8 });
  expect((await owner.get('/staff')).items).toEqual([]);
  expect((await undo(owner, saved)).body.code).toBe('already_undone');
});

test('one bad row is named, and nobody is added', async () => {
  const owner = await server.signUp();
  const { body } = await owner.send('POST', '/staff/bulk', { staff: [staff[0], { ...staff[1], iban: 'TR00' }] });
  expect(body.fields).toEqual({ 'staff.1.iban': 'invalid_iban' });

  await owner.patch('/company', { closed_through: owner.today });
  expect((await owner.send('POST', '/staff/bulk', { staff })).body.code).toBe('books_closed');
  expect((await owner.get('/staff')).items).toEqual([]);
});

test.each([
  ['a day', (owner, person) => owner.mark(person)],
  ['a payment', async (owner, person) => owner.pay(await owner.addAccount(), person, '1')],
  ['a login', (owner, person) => owner.addViewer(person)],
])('once one of them has %s, undo takes nobody away', async (_, buildOn) => {
  const owner = await server.signUp();
  const saved = await owner.post('/staff/bulk', { staff });
  await buildOn(owner, saved.items[0]);
  expect((await undo(owner, saved)).status).toBe(409);
  expect((await owner.get('/staff')).items).toHaveLength(3);
});
