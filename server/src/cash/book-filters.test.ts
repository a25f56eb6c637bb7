import { expect, test } from 'vitest';
import { cashBooks, pathOf, refused } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';

const server = useServer();

async function book() {
  const { owner, kasa, ahmet, payment } = await cashBooks(server);
  const site = await owner.addProject({ name: 'Villa' });
  const spend = (amount, more) => owner.pay(kasa, undefined, amount, { kind: 'other_expense', ...more });
  const cement = await spend('1250.50', { description: 'Cement', category: 'materials', project_id: site.id });
  await spend('200', { description: 'Cement', category: 'materials', project_id: site.id, direction: 'in' });
  await spend('5000', { description: 'Diesel 200 l', category: 'fuel' });
  await owner.pay(kasa, ahmet, '5000', { advance: true });
  const read = (part, query) => owner.get(`/cash-accounts/${kasa.id}/${part}?${new URLSearchParams(query)}`);
  const found = async (query) => (await read('statement', query)).items.map(({ amount }) => amount);
  return { owner, site, cement, payment, read, found };
}

test('a cash book is filtered by project and category, and adds up what it keeps', async () => {
  const { site, read, found } = await book();
  expect((await read('statement', { project_id: site.id })).items).toMatchObject([
    { project_name: 'Villa', balance: '18749.50', movement: { category: 'materials' } },
    { amount: '200.00' },
  ]);
  expect(await found({ category: 'fuel' })).toEqual(['-5000.00']);
  expect(await read('total', { project_id: site.id })).toEqual({ count: 2, money_in: '200.00', money_out: '1250.50' });
  expect(await read('total', { kind: 'other_expense', search: '5000' })).toMatchObject({
    count: 1,
    money_out: '5000.00',
  });
  expect(await read('total', { kind: 'transfer' })).toEqual({ count: 0, money_in: '0.00', money_out: '0.00' });
});

test('search finds an amount as it is typed or shown, alone or beside words', async () => {
  const { found } = await book();
  for (const search of ['1250.50', '1250,5', '1.250,50', '1,250.50', '−₺1.250,50', '1 250,50 TL', 'cement 1250,50'])
    expect(await found({ search }), search).toEqual(['-1250.50']);
  for (const search of ['5000', '5.000', '5,000', '₺5,000.00']) expect(await found({ search }), search).toHaveLength(2);
  expect(await found({ search: 'ahmet 5.000' })).toHaveLength(1);
  expect(await found({ search: '200' })).toEqual(['200.00', '-5000.00']);
  for (const search of ['125', '9'.repeat(39), '-', '1,2,3']) expect(await found({ search }), search).toEqual([]);
});

test('a category is for an expense and the advance label for a payment, and each stays behind with its kind', async () => {
  const { owner, cement, payment } = await book();
  const movements = [payment, { ...payment, category: 'fuel' }];
  expect((await owner.send('POST', '/cash-movements/bulk', { movements })).body.fields).toEqual({
    'movements.1.category': 'not_for_this_kind',
  });
  expect(await owner.send('PATCH', pathOf(cement), { advance: true })).toMatchObject(refused(400, 'not_for_this_kind'));
  expect(await owner.patch(pathOf(cement), { kind: 'other_income' })).toMatchObject({ category: null });
});
