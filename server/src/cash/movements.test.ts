import { randomUUID } from 'node:crypto';
import { addDays } from '@timesheet/domain/calendar/dates';
import { accountEffects, partyBalanceAfter } from '@timesheet/domain/cash/effects';
import { describe, expect, test } from 'vitest';
import { cashBooks, pathOf, refused } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';

const server = useServer();

describe('payments', () => {
  test('a payment is one movement, and editing or deleting it moves both balances', async () => {
    const { owner, ahmet, bank, payment, balanceOf, cash, movements } = await cashBooks(server);
    await owner.mark(ahmet);
    const paid = await owner.post('/cash-movements', payment);
    expect(await movements()).toEqual([paid]);
    expect([await balanceOf('/staff', ahmet), ...(await cash())]).toEqual(['500.00', '19500.00', '0.00']);

    await owner.patch(pathOf(paid), { amount: '300.10', cash_account_id: bank.id });
    expect([await balanceOf('/staff', ahmet), ...(await cash())]).toEqual(['699.90', '20000.00', '-300.10']);

    await owner.delete(pathOf(paid));
    expect([await balanceOf('/staff', ahmet), ...(await cash())]).toEqual(['1000.00', '20000.00', '0.00']);
  });

  test('money that comes back is the same kind in the other direction', async () => {
    const { owner, kasa, ahmet, balanceOf } = await cashBooks(server);
    await owner.pay(kasa, ahmet, '3000');
    await owner.pay(kasa, ahmet, '1000', { direction: 'in' });
    expect(await balanceOf('/staff', ahmet)).toBe('-2000.00');
    expect((await owner.get('/home')).cash_chart.at(-1)).toMatchObject({ income: '1000.00', expense: '3000.00' });
  });

  test("the forms' preview of an edit is what the books then say, for every party and direction", async () => {
    const { owner, kasa, bank, ahmet, balanceOf } = await cashBooks(server);
    const parties = [
      ['staff_payment', '/staff', ahmet],
      ['contractor_payment', '/contractors', await owner.addContractor()],
      ['collection', '/taken-projects', await owner.addProject()],
    ];
    for (const [kind, path, party] of parties) {
      const before = await owner.pay(kasa, party, '700.05', { kind, direction: 'out' });
      const [balance, { items }] = [await balanceOf(path, party), await owner.get('/cash-accounts')];
      const after = await owner.patch(pathOf(before), { direction: 'in', amount: '0.10', cash_account_id: bank.id });

      expect(partyBalanceAfter(balance, { before, after })).toBe(await balanceOf(path, party));
      expect(accountEffects(items, { before, after }).map((effect) => effect.after)).toEqual([
        await balanceOf('/cash-accounts', kasa),
        await balanceOf('/cash-accounts', bank),
      ]);
    }
  });

  test('a payment whose reply was lost is made once, although its balance has moved by the retry', async () => {
    const { owner, payment, movements } = await cashBooks(server);
    const send = (body) => owner.send('POST', '/cash-movements', body, { 'idempotency-key': 'k' });
    const filledIn = { ...payment, expected_balance: '0' };
    await owner.fault({ mode: 'lost-reply' });

    await expect(send(filledIn)).rejects.toThrow();
    const retry = await send(filledIn);
    expect(await send({ ...filledIn, amount: '600' })).toMatchObject(refused(409, 'key_reused'));
    expect(await movements()).toEqual([retry.body]);
  });

  test('with ask_first a repeat is sent back, after a stale balance, and anything else is saved', async () => {
    const { owner, payment, movements } = await cashBooks(server);
    const send = (fields) => owner.send('POST', '/cash-movements', { ...payment, ask_first: true, ...fields });
    const expense = { kind: 'other_expense', ref_id: null };
    const [bank, veli] = [await owner.addAccount({ name: 'Ziraat' }), await owner.addStaff({ name: 'Veli' })];
    const others = [{ amount: '501' }, { date: addDays(owner.today, -1) }, { ref_id: veli.id }];
    for (const fields of [{}, ...others, expense, { ...expense, cash_account_id: bank.id }])
      expect((await send(fields)).status).toBe(201);

    for (const fields of [{}, { cash_account_id: bank.id }, expense])
      expect(await send(fields)).toMatchObject(refused(409, 'needs_answer'));
    expect(await send({ expected_balance: '0' })).toMatchObject(refused(409, 'balance_moved'));
    expect(await movements()).toHaveLength(6);
    expect((await send({ ask_first: undefined })).status).toBe(201);
  });

  test('an amount filled in from a balance that has moved is refused with the fresh one, for every party', async () => {
    const { owner, ahmet, payment, movements } = await cashBooks(server);
    const [usta, project] = [await owner.addContractor(), await owner.addProject()];
    await Promise.all([
      owner.mark(ahmet),
      owner.assign(usta, '1000'),
      owner.addWorkItem(project, { unit_price: '1000' }),
    ]);

    for (const party of [
      {},
      { kind: 'contractor_payment', ref_id: usta.id },
      { kind: 'collection', direction: 'in', ref_id: project.id },
    ]) {
      const send = () => owner.send('POST', '/cash-movements', { ...payment, ...party, expected_balance: '1000' });
      expect((await send()).status).toBe(201);
      expect(await send()).toMatchObject(refused(409, 'balance_moved', { params: { balance: '500.00' } }));
    }
    expect(await movements()).toHaveLength(3);
  });

  test('the second of two people who edit one payment gets the new value, and overwrites nothing', async () => {
    const { owner, payment, movements } = await cashBooks(server);
    const paid = await owner.post('/cash-movements', payment);
    const first = await owner.patch(pathOf(paid), { amount: '600', version: paid.version });
    const second = await owner.send('PATCH', pathOf(paid), { amount: '700', version: paid.version });
    expect(second).toMatchObject(refused(409, 'stale_version', { current: first }));
    expect(await movements()).toEqual([first]);
  });

  test('bad input names its field and cause, and writes nothing', async () => {
    const { owner, payment, movements } = await cashBooks(server);
    const job = await owner.assign(await owner.addContractor(), '100');
    const other = await owner.addContractor({ name: 'Other' });
    const stranger = await (await server.signUp()).addStaff();
    const cases = [
      [{ amount: '0' }, 400, { amount: 'must_be_positive' }],
      [{ amount: '-5' }, 400, { amount: 'must_be_positive' }],
      [{ amount: '1.005' }, 400, { amount: 'too_many_decimals' }],
      [{ amount: '10000000000' }, 400, { amount: 'amount_too_large' }],
      [{ amount: 500 }, 400, { amount: 'invalid_number' }],
      [{ date: addDays(owner.today, 1) }, 400, { date: 'future_date' }],
      [{ date: '2026-02-30' }, 400, { date: 'invalid_date' }],
      [{ cash_account_id: undefined }, 400, { cash_account_id: 'required' }],
      [{ cash_account_id: randomUUID() }, 404, { cash_account_id: 'not_found' }],
      [{ ref_id: null }, 400, { ref_id: 'required' }],
      [{ ref_id: stranger.id }, 404, { ref_id: 'not_found' }],
      [{ kind: 'contractor_payment' }, 404, { ref_id: 'not_found' }],
      [{ kind: 'collection' }, 404, { ref_id: 'not_found' }],
      [{ project_id: randomUUID() }, 404, { project_id: 'not_found' }],
      [{ kind: 'other_expense' }, 400, { ref_id: 'not_for_this_kind' }],
      [{ kind: 'transfer' }, 400, { kind: 'transfer_has_two_legs' }],
      [{ assignment_id: job.id }, 400, { assignment_id: 'not_for_this_kind' }],
      [
        { kind: 'contractor_payment', ref_id: other.id, assignment_id: job.id },
        400,
        { assignment_id: 'other_contractors_work' },
      ],
    ];
    for (const [fields, status, problems] of cases) {
      const answer = await owner.send('POST', '/cash-movements', { ...payment, ...fields });
      expect([answer.status, answer.body.fields], JSON.stringify(fields)).toEqual([status, problems]);
    }
    expect(await movements()).toEqual([]);
  });
});

describe('transfers', () => {
  test('both legs are written, edited and deleted together', async () => {
    const { owner, kasa, bank, transfer, cash, movements } = await cashBooks(server);
    const [out, into] = (await owner.post('/transfers', transfer)).items;
    expect(into).toMatchObject({ direction: 'in', transfer_pair_id: out.transfer_pair_id, other_account_id: kasa.id });
    expect(await cash()).toEqual(['10000.00', '10000.00']);

    const shared = { amount: '4000.00', date: addDays(owner.today, -1), description: 'Wages' };
    await owner.patch(pathOf(into), shared);
    expect(await movements()).toMatchObject([shared, shared]);
    expect((await owner.send('PATCH', pathOf(out), { amount: '1', version: out.version })).body.code).toBe(
      'stale_version',
    );

    await owner.patch(pathOf(out), { cash_account_id: bank.id, other_account_id: kasa.id });
    expect(await cash()).toEqual(['24000.00', '-4000.00']);

    await owner.delete(pathOf(into));
    expect([await movements(), await cash()]).toEqual([[], ['20000.00', '0.00']]);
  });

  test('a transfer is neither income nor expense', async () => {
    const { owner, kasa, transfer } = await cashBooks(server);
    await owner.post('/transfers', transfer);
    await owner.pay(kasa, undefined, '500', { kind: 'other_expense' });
    expect((await owner.get('/home')).cash_chart.at(-1)).toMatchObject({ income: '0.00', expense: '500.00' });
  });

  test('a transfer needs two accounts and a day that has come, and stays a transfer', async () => {
    const { owner, kasa, bank, transfer, cash } = await cashBooks(server);
    const add = async (fields) => (await owner.send('POST', '/transfers', { ...transfer, ...fields })).body.fields;
    expect(await add({ to_account_id: kasa.id })).toEqual({ to_account_id: 'same_account' });
    expect(await add({ date: addDays(owner.today, 1) })).toEqual({ date: 'future_date' });

    const [out] = (await owner.post('/transfers', transfer)).items;
    const change = async (fields) => (await owner.send('PATCH', pathOf(out), fields)).body.code;
    expect(await change({ cash_account_id: bank.id })).toBe('same_account');
    expect(await change({ kind: 'other_expense' })).toBe('transfer_has_two_legs');
    expect(await change({ date: addDays(owner.today, 1) })).toBe('future_date');
    expect(await cash()).toEqual(['10000.00', '10000.00']);
  });
});

test('closed books take no movement in, out or changed, nor a new opening balance, until they are reopened', async () => {
  const { owner, kasa, bank, payment, transfer, cash } = await cashBooks(server);
  const date = '2026-09-29';
  const closed = await owner.post('/cash-movements', { ...payment, date });
  const open = await owner.post('/cash-movements', { ...payment, date: '2026-10-01' });
  await owner.patch('/company', { closed_through: '2026-09-30' });

  for (const request of [
    ['POST', '/cash-movements', { ...payment, date: '2026-09-30' }],
    ['POST', '/transfers', { ...transfer, date }],
    ['PATCH', pathOf(closed), { amount: '1' }],
    ['PATCH', pathOf(closed), { date: '2026-10-01' }],
    ['PATCH', pathOf(open), { date }],
    ['DELETE', pathOf(closed)],
    ['PATCH', `/cash-accounts/${kasa.id}`, { opening_balance: '1' }],
    ['PATCH', `/cash-accounts/${bank.id}`, { opening_balance: '7' }],
  ]) {
    expect(await owner.send(...request)).toMatchObject(
      refused(409, 'books_closed', { message: expect.stringContaining('2026-09-30') }),
    );
  }
  await owner.patch(`/cash-accounts/${kasa.id}`, { name: 'Site box', opening_balance: '20000' });
  expect(await cash()).toEqual(['19000.00', '0.00']);

  await owner.patch('/company', { closed_through: null });
  await owner.delete(pathOf(closed));
  expect(await cash()).toEqual(['19500.00', '0.00']);
});

test('nothing that a movement points to can be deleted', async () => {
  const { owner, kasa, bank, ahmet } = await cashBooks(server);
  const [usta, plumber, project] = [await owner.addContractor(), await owner.addContractor(), await owner.addProject()];
  const job = await owner.assign(plumber, '100');
  await owner.pay(kasa, ahmet, '1');
  await owner.pay(kasa, usta, '1', { kind: 'contractor_payment' });
  await owner.pay(kasa, plumber, '1', { kind: 'contractor_payment', assignment_id: job.id });
  await owner.pay(kasa, project, '1', { kind: 'collection' });

  const held = { 'cash-accounts': kasa, staff: ahmet, contractors: usta, assignments: job, 'taken-projects': project };
  for (const [list, { id }] of Object.entries(held)) {
    expect(await owner.send('DELETE', `/${list}/${id}`), list).toMatchObject(refused(409, 'has_movements'));
  }
  expect((await owner.send('DELETE', `/cash-accounts/${bank.id}`)).status).toBe(204);
});
