import { beforeEach, describe, expect, test } from 'vitest';
import { lastChange } from '../../testing/api-client';
import { cashBooks, pathOf, refused } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';
import { recount } from '../upkeep/recount';

const server = useServer();
beforeEach(() => server.setClock('2027-01-05T21:30Z'));

describe('a movement that the opening balance already includes', () => {
  async function movedIn() {
    const books = await cashBooks(server);
    const advance = { ...books.payment, amount: '8000', date: '2026-12-20', already_counted: true };
    const book = (query = '') => books.owner.get(`/cash-accounts/${books.kasa.id}/statement?${query}`);
    return { ...books, advance, book };
  }

  test("counts for the person and stands in the book, and leaves today's cash alone", async () => {
    const { owner, kasa, ahmet, advance, book, cash, balanceOf } = await movedIn();
    expect(kasa).toMatchObject({ added_on: '2027-01-06', active: true });
    const saved = await owner.post('/cash-movements', advance);
    expect(await cash()).toEqual(['20000.00', '0.00']);
    expect(await balanceOf('/staff', ahmet)).toBe('-8000.00');
    expect(await book()).toMatchObject({
      opening_balance: '28000.00',
      items: [{ amount: '-8000.00', balance: '20000.00', movement: { already_counted: true } }],
      closing_balance: '20000.00',
    });
    expect(await book('to=2026-12-19')).toMatchObject({ opening_balance: '28000.00', closing_balance: '28000.00' });
    expect((await owner.get('/home')).cash_chart.at(-2)).toMatchObject({ expense: '8000.00' });
    expect(await recount(server.database)).toEqual([]);

    await owner.patch(pathOf(saved), { already_counted: false });
    expect(await book()).toMatchObject({ opening_balance: '20000.00', closing_balance: '12000.00' });
    await owner.post('/history/undo', { change_id: (await lastChange(owner)).id });
    expect(await cash()).toEqual(['20000.00', '0.00']);
  });

  test('may be a transfer, for each account that was added on or after its date', async () => {
    const { owner, kasa, transfer, cash } = await movedIn();
    const withdrawal = { ...transfer, date: '2026-12-20', already_counted: true };
    const [leg] = (await owner.post('/transfers', withdrawal)).items;
    expect(await cash()).toEqual(['20000.00', '0.00']);
    await owner.patch(pathOf(leg), { amount: '3000' });
    expect(await cash()).toEqual(['20000.00', '0.00']);
    await owner.patch(pathOf(leg), { already_counted: false });
    expect(await cash()).toEqual(['17000.00', '3000.00']);

    await server.setClock('2027-01-10T09:00Z');
    const [newer, date] = [await owner.addAccount({ opening_balance: '10000' }), '2027-01-08'];
    expect(await owner.send('POST', '/transfers', { ...withdrawal, date })).toMatchObject(
      refused(400, 'counted_after_opening'),
    );
    const [fromKasa] = (await owner.post('/transfers', { ...withdrawal, date, to_account_id: newer.id })).items;
    expect(fromKasa).toMatchObject({ cash_account_id: kasa.id, already_counted: false, other_counted: true });
    await owner.patch(pathOf(fromKasa), { amount: '7000' });
    expect(await cash()).toEqual(['10000.00', '3000.00', '10000.00']);
  });

  test('is refused after the day that its account was added', async () => {
    const { owner, advance } = await movedIn();
    const saved = await owner.post('/cash-movements', { ...advance, date: '2027-01-06' });
    await server.setClock('2027-01-08T09:00Z');
    expect(await owner.send('PATCH', pathOf(saved), { date: '2027-01-07' })).toMatchObject(
      refused(400, 'counted_after_opening'),
    );
    const movements = [advance, { ...advance, date: '2027-01-07' }];
    expect((await owner.send('POST', '/cash-movements/bulk', { movements })).body.fields).toEqual({
      'movements.1.already_counted': 'counted_after_opening',
    });
  });

  test("is locked once any of its account's movements is in closed books, except for its text", async () => {
    const { owner, advance, payment } = await movedIn();
    const saved = await owner.post('/cash-movements', advance);
    await owner.post('/cash-movements', { ...payment, date: '2026-11-10' });
    await owner.patch('/company', { closed_through: '2026-11-30' });
    const closed = { body: { code: 'books_closed' } };
    expect(await owner.send('POST', '/cash-movements', advance)).toMatchObject(closed);
    expect(await owner.send('PATCH', pathOf(saved), { amount: '1' })).toMatchObject(closed);
    expect(await owner.send('DELETE', pathOf(saved))).toMatchObject(closed);
    expect(await owner.patch(pathOf(saved), { description: 'Avans' })).toMatchObject({ already_counted: true });
  });
});

test('only an account at zero is closed, and then nothing changes its balance until it is reopened', async () => {
  const { owner, kasa, bank, payment, transfer } = await cashBooks(server);
  const path = `/cash-accounts/${bank.id}`;
  const notEmpty = refused(409, 'account_not_empty');
  expect(await owner.send('PATCH', `/cash-accounts/${kasa.id}`, { active: false })).toMatchObject(notEmpty);
  const full = { name: 'A', type: 'cash', opening_balance: '1', active: false };
  expect(await owner.send('POST', '/cash-accounts', full)).toMatchObject(notEmpty);

  const filling = await owner.post('/transfers', { ...transfer, amount: '500' });
  const fromBank = { ...payment, cash_account_id: bank.id };
  await owner.delete(pathOf(await owner.post('/cash-movements', fromBank)));
  const deletion = await lastChange(owner);
  const paid = await owner.post('/cash-movements', fromBank);
  await owner.patch(path, { active: false });

  for (const [method, where, body] of [
    ['POST', '/cash-movements', fromBank],
    ['POST', '/transfers', transfer],
    ['PATCH', pathOf(paid), { amount: '400' }],
    ['PATCH', pathOf(paid), { cash_account_id: kasa.id }],
    ['PATCH', path, { opening_balance: '1' }],
    ['DELETE', pathOf(paid)],
    ['POST', '/history/undo', { change_id: filling.change_id }],
    ['POST', '/history/undo', { change_id: deletion.id }],
  ]) {
    expect(await owner.send(method, where, body), where).toMatchObject(
      refused(409, 'account_closed', { params: { name: 'Bank' } }),
    );
  }
  await owner.patch(pathOf(paid), { description: 'Kept' });
  expect((await owner.get(`${path}/statement`)).items).toHaveLength(2);
  await owner.patch(path, { active: true });
  await owner.delete(pathOf(paid));
});

test('the currency can change until there is an amount', async () => {
  const owner = await server.signUp();
  const account = await owner.addAccount();
  await owner.addProject();
  expect(await owner.patch('/company', { currency: 'eur' })).toMatchObject({ currency: 'EUR' });
  expect((await owner.get('/me')).currency_is_fixed).toBe(false);
  await owner.patch(`/cash-accounts/${account.id}`, { opening_balance: '1' });
  expect(await owner.send('PATCH', '/company', { currency: 'TRY' })).toMatchObject(refused(409, 'currency_in_use'));
  expect(await owner.patch('/company', { currency: 'EUR', name: 'Same' })).toMatchObject({ name: 'Same' });

  const other = await server.signUp();
  await other.addStaff();
  expect((await other.get('/me')).currency_is_fixed).toBe(true);
});

test('an amount is not put back in another currency', async () => {
  const owner = await server.signUp();
  await owner.delete(`/clients/${(await owner.addClient()).id}`);
  const withoutMoney = { change_id: (await lastChange(owner)).id };
  await owner.delete(`/cash-accounts/${(await owner.addAccount({ opening_balance: '50000' })).id}`);
  const deletion = { change_id: (await lastChange(owner)).id };
  await owner.patch('/company', { currency: 'EUR' });
  expect(await owner.send('POST', '/history/undo', deletion)).toMatchObject(
    refused(409, 'currency_changed', { params: { currency: 'TRY' } }),
  );
  await owner.post('/history/undo', withoutMoney);
  await owner.patch('/company', { currency: 'TRY' });
  await owner.post('/history/undo', deletion);
  expect((await owner.get('/home')).total_cash).toBe('50000.00');
});
