import { addDays } from '@timesheet/domain/calendar/dates';
import { add } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { cashBooks, pathOf, refused } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';
import { asMember } from '../db/as-member';
import { accountBook } from '../statements/books';
import { readMatchedTotals, readStatement } from '../statements/statement';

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

/** Thirty days of ten expenses, with an income on every tenth day. */
async function busyBook() {
  const { owner, kasa, bank } = await cashBooks(server);
  const movements = Array.from({ length: 300 }, (_, n) => ({
    cash_account_id: kasa.id,
    date: addDays(owner.today, -(n % 30)),
    amount: `${n + 1}.25`,
    ...(n < 30 && n % 10 === 5
      ? { kind: 'other_income', direction: 'in' }
      : { kind: 'other_expense', direction: n % 7 ? 'out' : 'in' }),
  }));
  const { items } = await owner.post('/cash-movements/bulk', { movements });
  return { owner, kasa, bank, items };
}

test('balances and totals agree with the lines under any filter, after edits, a deletion and an undo', async () => {
  const { owner, kasa, bank, items } = await busyBook();
  await owner.patch(pathOf(items[0]), { date: addDays(owner.today, -20), direction: 'out', amount: '7' });
  await owner.patch(pathOf(items[1]), { kind: 'other_income' });
  await owner.patch(pathOf(items[2]), { cash_account_id: bank.id });
  for (const movement of items.slice(3, 5)) await owner.delete(pathOf(movement));
  await owner.post('/history/undo', { change_id: (await owner.get('/history?limit=1')).items[0].change_id });

  const read = (part, query) => owner.get(`/cash-accounts/${kasa.id}/${part}?${new URLSearchParams(query)}`);
  const whole = (await read('statement', { limit: 1000 })).items;
  let balance = '20000.00';
  for (const line of whole) expect(line.balance).toBe((balance = add(balance, line.amount)));

  const [from, to] = [addDays(owner.today, -20), addDays(owner.today, -3)];
  for (const filter of [{ kind: 'other_income' }, { kind: 'other_income,other_expense', from, to }, { to }]) {
    const kept = whole.filter(
      ({ kind, date }) =>
        (filter.kind ?? kind).includes(kind) && date >= (filter.from ?? '') && date <= (filter.to ?? date),
    );
    const sumOf = (amounts) => amounts.reduce((sum, amount) => add(sum, amount.replace('-', '')), '0.00');
    const amounts = kept.map(({ amount }) => amount);
    expect(await read('total', filter)).toEqual({
      count: kept.length,
      money_in: sumOf(amounts.filter((amount) => amount[0] !== '-')),
      money_out: sumOf(amounts.filter((amount) => amount[0] === '-')),
    });
    for (const [order, lines] of Object.entries({ oldest: kept, newest: kept.toReversed() })) {
      const first = await read('statement', { ...filter, order, limit: 3 });
      const second = await read('statement', { ...filter, order, limit: 20, cursor: first.next_cursor });
      expect([...first.items, ...second.items]).toEqual(lines.slice(0, 23));
    }
  }
});

test("a kind's total reads no movement, and a line far down only those of its own day", async () => {
  const { owner, kasa } = await busyBook();
  const fetched = sql`select sum(pg_stat_get_xact_tuples_returned(oid))::int as rows from pg_class where relname like 'cash_movements%'`;
  const rowsRead = (read) =>
    asMember(server.database, owner.token, 'read', async (db) => {
      const before = await db.one(fetched);
      await read(db, accountBook(kasa.id));
      return (await db.one(fetched)).rows - before.rows;
    });
  await server.asOwner('analyze');
  const farDown = { order: 'newest', limit: 1, cursor: `${addDays(owner.today, -25)}_0` } as const;
  expect(await rowsRead((db, book) => readMatchedTotals(db, book, { kind: 'other_expense' }))).toBe(0);
  expect(await rowsRead((db, book) => readStatement(db, book, farDown))).toBeLessThan(30);
});

test("search finds each kind of party by name, and a contractor's payment by its job", async () => {
  const { owner, kasa, ahmet, transfer } = await cashBooks(server);
  const [site, usta] = [await owner.addProject({ name: 'Çınar' }), await owner.addContractor({ name: 'Şaban' })];
  const job = await owner.assign(usta, '900', { description: 'Çatı' });
  await owner.pay(kasa, ahmet, '1');
  await owner.pay(kasa, site, '2', { kind: 'collection' });
  await owner.pay(kasa, usta, '3', { kind: 'contractor_payment', assignment_id: job.id });
  await owner.post('/transfers', transfer);
  const cashier = await owner.addSubuser({ cash: 'view' });

  const names = { ahmet: 'Ahmet', cinar: 'Çınar', saban: 'Şaban', bank: 'Bank' };
  for (const [search, party_name] of Object.entries(names)) {
    const { items } = await cashier.get(`/cash-accounts/${kasa.id}/statement?search=${search}`);
    expect(items).toMatchObject([{ movement: { party_name } }]);
  }
  expect((await cashier.get(`/cash-accounts/${kasa.id}/statement?search=cati`)).items).toEqual([]);
  expect((await owner.get(`/contractors/${usta.id}/statement?search=cati`)).items).toMatchObject([
    { kind: 'assignment' },
    { movement: { job: 'Çatı' } },
  ]);
});

test("search finds a line by its project's name", async () => {
  const { owner, kasa } = await cashBooks(server);
  const { id: project_id } = await owner.addProject({ name: 'Çınar Villa' });
  await owner.pay(kasa, undefined, '70', { kind: 'other_expense', description: 'Kum', project_id });
  await owner.pay(kasa, undefined, '5', { kind: 'other_expense', description: 'Kum' });
  expect(await owner.get(`/cash-accounts/${kasa.id}/total?search=cinar kum`)).toMatchObject({
    count: 1,
    money_out: '70.00',
  });
});

test('each word may be in another part of a line, and a name that is not shown on it finds nothing', async () => {
  const { owner, kasa, ahmet } = await cashBooks(server);
  const [site, usta] = [await owner.addProject({ name: 'Çınar' }), await owner.addContractor({ name: 'Şaban' })];
  await owner.addStaff({ name: 'Never paid' });
  await owner.pay(kasa, ahmet, '40', { description: 'Avans' });
  await owner.pay(kasa, usta, '40', { kind: 'contractor_payment', project_id: site.id, description: 'Avans' });
  const cashier = await owner.addSubuser({ cash: 'view' });
  const count = async (member, search) => (await member.get(`/cash-accounts/${kasa.id}/total?search=${search}`)).count;
  expect(await count(owner, 'cinar avans 40 saban')).toBe(1);
  expect(await count(owner, 'ahmet saban')).toBe(0);
  expect(await count(cashier, 'avans 40 saban')).toBe(1);
  expect(await count(cashier, 'cinar')).toBe(0);

  const namesFor = ({ token }) => server.asRuntime(token, 'select name from party_names() order by name collate "C"');
  expect(await namesFor(cashier)).toEqual([{ name: 'Ahmet' }, { name: 'Şaban' }]);
  expect(await namesFor(await owner.addSubuser({ given: 'view' }))).toEqual([]);
  expect(await namesFor(await server.signUp())).toEqual([]);
});

test('a search finds a line by the words that the app shows on it, and by the whole part of its amount', async () => {
  const owner = await server.signUp();
  const [kasa, bank] = [await owner.addAccount(), await owner.addAccount({ name: 'Ziraat' })];
  await owner.pay(kasa, undefined, '1250.50', { kind: 'other_expense', category: 'materials' });
  await owner.pay(kasa, await owner.addStaff(), '200', { advance: true });
  await owner.post('/transfers', {
    from_account_id: bank.id,
    to_account_id: kasa.id,
    amount: '12500',
    date: owner.today,
  });
  const found = {
    Materials: ['-1250.50'],
    malz: ['-1250.50'],
    1250: ['-1250.50'],
    '1250.4': [],
    Transfer: ['12500.00'],
    'advance ahmet': ['-200.00'],
    AVANS: ['-200.00'],
    fuel: [],
  };
  for (const [search, amounts] of Object.entries(found)) {
    const { items } = await owner.get(`/cash-accounts/${kasa.id}/statement?search=${encodeURIComponent(search)}`);
    expect(
      items.map(({ amount }) => amount),
      search,
    ).toEqual(amounts);
  }
});
