// A write does what its screen showed, or is refused with the fresh figures.
import { expect, test } from 'vitest';
import { endpoints } from '../src/endpoints';
import { cashBooks, pathOf, refused } from '../testing/cash-books';
import { useServer } from '../testing/use-server';

const server = useServer();

test('every delete of a row takes its version', () => {
  const deletes = endpoints
    .map(({ route }) => route)
    .filter(({ method, path }) => method === 'DELETE' && path.endsWith(':id'));
  expect(deletes.length).toBeGreaterThan(10);
  expect(deletes.filter(({ query }) => !query?.shape.version).map(({ path }) => path)).toEqual([]);
});

test('a delete of a row that has changed since is refused with the row as it stands', async () => {
  const { owner, kasa, bank, ahmet } = await cashBooks(server);
  await owner.mark(ahmet);
  const transfer = { from_account_id: kasa.id, to_account_id: bank.id, amount: '50', date: owner.today };
  const cases = [
    ['/cash-movements', await owner.pay(kasa, null, '50', { kind: 'other_expense' }), { amount: '7000.00' }],
    ['/cash-movements', (await owner.post('/transfers', transfer)).items[0], { amount: '7000.00' }],
    ['/timesheet', (await owner.get('/timesheet')).items[0], { day_type: 'double' }],
    ['/clients', await owner.addClient(), { name: 'Other' }],
  ];
  for (const [path, { id, version }, change] of cases) {
    const current = await owner.patch(`${path}/${id}`, change);
    const answer = await owner.send('DELETE', `${path}/${id}?version=${version}`);
    expect(answer).toMatchObject({ status: 409, body: { code: 'stale_version' } });
    expect(answer.body.current).toEqual(current);
    await owner.delete(`${path}/${id}?version=${current.version}`);
  }
});

test('new days alone do not stop a typed amount, but a payment that hides behind them does', async () => {
  const { owner, kasa, ahmet, payment } = await cashBooks(server);
  await owner.mark(ahmet, '2026-01-01');
  const typed = { ...payment, amount: '100', expected_balance: '1000', expected_earned: '1000' };
  await owner.mark(ahmet, '2026-01-02');
  await owner.delete(pathOf(await owner.post('/cash-movements', typed)));

  await owner.pay(kasa, ahmet, '1000');
  expect((await owner.send('POST', '/cash-movements', typed)).body).toMatchObject({
    code: 'balance_moved',
    params: { balance: '1000.00', earned: '2000.00' },
  });
});

test('Put back previews each balance without changing it, and is refused once one has moved', async () => {
  const { owner, kasa, ahmet, payment, balanceOf } = await cashBooks(server);
  await owner.mark(ahmet);
  await owner.delete(pathOf(await owner.post('/cash-movements', payment)));
  const { change_id } = (await owner.get('/history?limit=1')).items[0];
  const { items } = await owner.post('/history/undo/preview', { change_id });
  expect(items).toEqual([
    { type: 'staff', id: ahmet.id, name: 'Ahmet', before: '1000.00', after: '500.00' },
    { type: 'account', id: kasa.id, name: 'Kasa', before: '20000.00', after: '19500.00' },
  ]);
  expect(await balanceOf('/staff', ahmet)).toBe('1000.00');

  const undo = { change_id, expected_balances: items.map(({ id, before }) => ({ id, balance: before })) };
  const meanwhile = await owner.post('/cash-movements', payment);
  expect(await owner.send('POST', '/history/undo', undo)).toMatchObject(refused(409, 'balance_moved'));
  await owner.delete(pathOf(meanwhile));
  await owner.post('/history/undo', undo);
  expect(await balanceOf('/staff', ahmet)).toBe('500.00');
});

test('a movement that a change of time zone left after today can be edited, but not moved further', async () => {
  await server.setClock('2026-10-01T22:00:00Z');
  const { owner, payment } = await cashBooks(server);
  const paid = await owner.post('/cash-movements', { ...payment, date: '2026-10-02' });
  await owner.patch('/company', { time_zone: 'Europe/London' });
  expect(await owner.patch(pathOf(paid), { description: 'Advance' })).toMatchObject({ date: '2026-10-02' });
  expect((await owner.send('PATCH', pathOf(paid), { date: '2026-10-03' })).body.code).toBe('future_date');
});
