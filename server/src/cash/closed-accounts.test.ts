import { expect, test } from 'vitest';
import { lastChange, undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();

async function inJanuary() {
  await server.setClock('2027-01-06T09:00Z');
  const owner = await server.signUp();
  const close = (closed_through = '2026-12-31') => owner.patch('/company', { closed_through });
  const cashOn = async (date) => (await owner.get(`/closing-balances?date=${date}`)).accounts.map((row) => row.balance);
  return { owner, close, cashOn };
}

const refusedAt = (field) => ({ status: 409, body: { code: 'books_closed', fields: { [field]: 'books_closed' } } });

test('an account that is added while the books are closed starts after them, also once they are reopened', async () => {
  const { owner, close, cashOn } = await inJanuary();
  await close();
  const account = await owner.addAccount({ opening_balance: '200000' });
  await owner.patch(`/cash-accounts/${account.id}`, { opening_balance: '250000' });
  await owner.pay(account, undefined, '8000', { kind: 'other_expense', date: '2027-01-02', already_counted: true });

  const book = (query) => owner.get(`/cash-accounts/${account.id}/statement?${query}`);
  for (const closed of ['2026-12-31', null]) {
    await close(closed);
    expect(await cashOn('2026-12-31')).toEqual(['0.00']);
    expect(await book('to=2026-12-31')).toMatchObject({ opening_balance: '0.00', closing_balance: '0.00', items: [] });
    for (const query of ['', 'from=2027-01-01']) {
      expect(await book(query)).toMatchObject({
        opening_balance: '0.00',
        totals: { money_in: '258000.00', money_out: '8000.00' },
        items: [
          { date: '2027-01-01', kind: 'opening', balance: '258000.00' },
          { date: '2027-01-02', balance: '250000.00' },
        ],
        closing_balance: '250000.00',
      });
    }
  }
  expect((await book('from=2027-01-02')).opening_balance).toBe('258000.00');
  expect((await owner.get('/home')).total_cash).toBe('250000.00');
});

test('an account that a closed period shows keeps its opening line, even with no movements', async () => {
  const { owner, close, cashOn } = await inJanuary();
  const account = await owner.addAccount({ opening_balance: '5000' });
  const path = `/cash-accounts/${account.id}`;
  await close();

  expect(await owner.send('PATCH', path, { opening_balance: '1' })).toMatchObject(refusedAt('opening_balance'));
  expect(await owner.send('DELETE', path)).toMatchObject({ status: 409, body: { code: 'books_closed' } });
  const expense = {
    cash_account_id: account.id,
    kind: 'other_expense',
    direction: 'out',
    amount: '5',
    date: '2027-01-02',
  };
  expect(await owner.send('POST', '/cash-movements', { ...expense, already_counted: true })).toMatchObject(
    refusedAt('already_counted'),
  );
  await owner.patch(path, { name: 'Eski Kasa' });
  expect(await cashOn('2026-12-31')).toEqual(['5000.00']);
});

test('an account that is put back starts after the books that were closed without it', async () => {
  const { owner, close, cashOn } = await inJanuary();
  const account = await owner.addAccount({ opening_balance: '5000' });
  await owner.send('DELETE', `/cash-accounts/${account.id}`);
  const deletion = await lastChange(owner);
  await close();

  expect((await undo(owner, deletion)).status).toBe(200);
  expect([await cashOn('2026-12-31'), await cashOn('2027-01-01')]).toEqual([['0.00'], ['5000.00']]);
});
