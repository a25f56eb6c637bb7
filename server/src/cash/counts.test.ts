import { afterEach, beforeEach, expect, test } from 'vitest';
import { lastChange, undo } from '../../testing/api-client';
import { pathOf, refused } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';
import { recount } from '../upkeep/recount';

const server = useServer();
beforeEach(() => server.setClock('2027-01-20T09:00Z'));
afterEach(async () => expect(await recount(server.database)).toEqual([]));

/** Kasa opened at 400,000 on 20 January, and stands at 248,380 on the 31st. */
async function monthEnd() {
  const owner = await server.signUp({ owner_name: 'Ayşe' });
  const kasa = await owner.addAccount({ opening_balance: '400000' });
  await server.setClock('2027-01-31T09:00Z');
  const spend = (amount, fields = {}) =>
    owner.pay(kasa, undefined, amount, { kind: 'other_expense', date: '2027-01-31', ...fields });
  await spend('151620', { date: '2027-01-25' });
  const counting = (balance, fields = {}) => ({ cash_account_id: kasa.id, date: '2027-01-31', balance, ...fields });
  return {
    ...{ owner, kasa, spend, counting },
    count: (balance, fields?) => owner.post('/cash-counts', counting(balance, fields)),
    cash: async () => (await owner.get(`/cash-accounts/${kasa.id}`)).balance,
    differences: async () => (await owner.get('/cash-counts')).items.map(({ difference }) => difference).reverse(),
    book: async (query = '') =>
      (await owner.get(`/cash-accounts/${kasa.id}/statement?${query}`)).items.map(
        ({ amount, balance }) => `${amount} ${balance}`,
      ),
  };
}

test('a count of 248,000 finds 380 short, and a forgotten 300 then leaves 80 and the same cash', async () => {
  const { owner, kasa, spend, count, cash, book } = await monthEnd();
  const counted = await count('248000', { expected_balance: '248380' });
  expect(counted).toMatchObject({ difference: '-380.00', created_by_name: 'Ayşe', at_day_end: false });
  expect((await owner.get('/home')).cash_chart.at(-1)).toMatchObject({ expense: '152000.00' });
  expect((await owner.get('/project-costs')).items).toMatchObject([{ project_id: null, expenses: '152000.00' }]);
  const lines = await owner.get('/project-costs/lines?project_id=none&part=expenses');
  expect(lines.items.map(({ amount }) => amount)).toEqual(['380.00', '151620.00']);

  const forgotten = await spend('300', { date: '2027-01-29' });
  expect(await cash()).toBe('248000.00');
  expect(await book()).toEqual(['-151620.00 248380.00', '-300.00 248080.00', '-80.00 248000.00']);
  expect(await owner.get(`/cash-counts/${counted.id}`)).toMatchObject({
    difference: '-80.00',
    first_difference: '-380.00',
    changes: [
      { action: 'create', kind: 'other_expense', row_id: forgotten.id, amount: '300.00', changed_by_name: 'Ayşe' },
    ],
  });
  expect((await owner.get(`/cash-accounts/${kasa.id}`)).last_count).toMatchObject({
    date: '2027-01-31',
    difference: '-80.00',
  });
  expect((await owner.get('/closing-balances?date=2027-01-30')).accounts).toMatchObject([{ balance: '248080.00' }]);
});

test('whatever changes before a count changes its difference, and Undo says so first', async () => {
  const { owner, kasa, spend, count, cash, differences } = await monthEnd();
  const nails = await spend('100');
  const counted = await count('248000');
  await owner.patch(pathOf(nails), { amount: '150' });
  await owner.patch(`/cash-accounts/${kasa.id}`, { opening_balance: '399900' });
  await owner.delete(pathOf(nails));
  expect([await cash(), await differences()]).toEqual(['248000.00', ['-280.00']]);
  expect((await owner.post('/history/undo/preview', { change_id: (await lastChange(owner)).id })).items).toEqual([
    { type: 'count', id: counted.id, name: 'Kasa', date: '2027-01-31', before: '-280.00', after: '-130.00' },
  ]);
  expect((await undo(owner, counted)).status).toBe(200);
  expect(await cash()).toBe('248280.00');
});

test('a later movement of its day stands after the count, unless it is said or was kept before', async () => {
  const { owner, kasa, spend, count, cash, book } = await monthEnd();
  await spend('10');
  await count('248000');
  await spend('1');
  const earlier = await spend('20', { before_count: true });
  await spend('30', { kept_at: '2027-01-31T08:59:00Z' });
  await spend('2', { kept_at: '2027-01-31T12:01:00+03:00' });
  const lines = [
    '-10.00 248370.00',
    '-20.00 248350.00',
    '-30.00 248320.00',
    '-320.00 248000.00',
    '-1.00 247999.00',
    '-2.00 247997.00',
  ];
  expect(await book('from=2027-01-31')).toEqual(lines);

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.get(
      `/cash-accounts/${kasa.id}/statement?from=2027-01-31&order=newest&limit=1&cursor=${cursor}`,
    );
    paged.unshift(`${page.items[0].amount} ${page.items[0].balance}`);
    cursor = page.next_cursor;
  }
  expect(paged).toEqual(lines);

  await owner.patch(pathOf(earlier), { before_count: false });
  expect(await cash()).toBe('247977.00');
  await undo(owner, await lastChange(owner));
  expect(await book('from=2027-01-31')).toEqual(lines);
});

test('with ask_first a movement or transfer is sent back once a count of its day and account has a difference', async () => {
  const { owner, kasa, spend, count } = await monthEnd();
  const bank = await owner.addAccount({ name: 'Banka' });
  const asking = { amount: '5', date: '2027-01-31', ask_first: true };
  const expense = { ...asking, kind: 'other_expense', direction: 'out' };
  await count('248380');
  await spend('1', { ask_first: true });

  await count('248000');
  for (const [path, body] of [
    ['/cash-movements', { ...expense, cash_account_id: kasa.id }],
    ['/transfers', { ...asking, from_account_id: bank.id, to_account_id: kasa.id }],
  ])
    expect(await owner.send('POST', path, body)).toMatchObject(refused(409, 'needs_answer'));
  await owner.post('/cash-movements', { ...expense, cash_account_id: bank.id });
  await spend('5', { date: '2027-01-30', ask_first: true });
});

test('a count of a past day stands at its end, and takes its part from the next count', async () => {
  const { owner, spend, count, cash, differences } = await monthEnd();
  await count('248000');
  const past = await count('248300', { date: '2027-01-28' });
  expect(await differences()).toEqual(['-80.00', '-300.00']);
  await spend('50', { date: '2027-01-28' });
  expect(await differences()).toEqual(['-30.00', '-300.00']);
  await owner.delete(`/cash-counts/${past.id}`);
  const deletion = await lastChange(owner);
  await spend('5', { date: '2027-01-27' });
  expect(await differences()).toEqual(['-325.00']);
  await undo(owner, deletion);
  expect([await differences(), await cash()]).toEqual([['-25.00', '-300.00'], '248000.00']);
  expect((await owner.get(`/cash-counts/${past.id}`)).changes.map(({ amount }) => amount)).toEqual(['50.00', '5.00']);
});

test('a second count of a day replaces the first, and its Undo brings the first back', async () => {
  const { owner, spend, count, counting, cash, differences } = await monthEnd();
  await count('248000');
  await spend('100');
  expect(await owner.send('POST', '/cash-counts', counting('1', { expected_balance: '248000' }))).toMatchObject(
    refused(409, 'balance_moved', { params: { balance: '247900.00' } }),
  );
  const second = await count('248200');
  expect([second.first_difference, await differences(), await cash()]).toEqual(['-80.00', ['-80.00'], '248200.00']);
  await undo(owner, second);
  expect([await differences(), await cash()]).toEqual([['-380.00'], '247900.00']);
});

test('a count keeps to its dates, to closed books and to closed accounts', async () => {
  const { owner, kasa, count, counting } = await monthEnd();
  const codeOf = async (...request) => (await owner.send(...request)).body.code;
  expect(await codeOf('POST', '/cash-counts', counting('1', { date: '2027-01-19' }))).toBe('count_before_account');
  expect(await codeOf('POST', '/cash-counts', counting('1', { date: '2027-02-01' }))).toBe('future_date');
  const counted = await count('400000', { date: '2027-01-21' });
  await owner.patch('/company', { closed_through: '2027-01-22' });
  expect(await codeOf('POST', '/cash-counts', counting('1', { date: '2027-01-21' }))).toBe('books_closed');
  expect(await codeOf('DELETE', `/cash-counts/${counted.id}`)).toBe('books_closed');
  expect(await codeOf('PATCH', `/cash-accounts/${kasa.id}`, { opening_balance: '1' })).toBe('books_closed');

  const emptied = await count('0');
  await owner.patch(`/cash-accounts/${kasa.id}`, { active: false });
  expect(await codeOf('POST', '/cash-counts', counting('1'))).toBe('account_closed');
  expect(await codeOf('DELETE', `/cash-counts/${emptied.id}`)).toBe('account_closed');

  const unused = await owner.addAccount();
  await count('5', { cash_account_id: unused.id });
  expect(await codeOf('DELETE', `/cash-accounts/${unused.id}`)).toBe('has_counts');
});

test('an already counted movement stands before a count of the day that its account was added, and leaves it alone', async () => {
  const owner = await server.signUp();
  const kasa = await owner.addAccount({ opening_balance: '1000' });
  await owner.post('/cash-counts', { cash_account_id: kasa.id, date: owner.today, balance: '990' });
  await owner.pay(kasa, undefined, '300', { kind: 'other_expense', already_counted: true });
  expect(await owner.get(`/cash-accounts/${kasa.id}/statement`)).toMatchObject({
    opening_balance: '1300.00',
    items: [
      { balance: '1000.00' },
      { kind: 'count', amount: '-10.00', count: { balance: '990.00' }, balance: '990.00' },
    ],
  });
});
