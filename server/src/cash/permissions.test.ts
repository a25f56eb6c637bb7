import { expect, test } from 'vitest';
import { cashBooks, pathOf, refused } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';

const server = useServer();

test('without cash every cash route is refused, and a balance still counts the payments', async () => {
  const { owner, kasa, ahmet, payment, transfer } = await cashBooks(server);
  const paid = await owner.post('/cash-movements', payment);
  const member = await owner.addSubuser({ staff: 'edit' });

  for (const request of [
    ...['/cash-accounts', `/cash-accounts/${kasa.id}`, '/cash-movements', pathOf(paid)].map((path) => ['GET', path]),
    ['POST', '/cash-movements', payment],
    ['POST', '/cash-movements/bulk', { movements: [payment] }],
    ['POST', '/transfers', transfer],
    ['DELETE', pathOf(paid)],
  ]) {
    expect((await member.send(...request)).status, request[1]).toBe(403);
  }
  expect((await member.get(`/staff/${ahmet.id}`)).balance).toBe('-500.00');
  const statement = await member.get(`/staff/${ahmet.id}/statement`);
  expect(statement).toMatchObject({ closing_balance: '-500.00', items: [{ amount: '-500.00' }] });
  expect(JSON.stringify(statement)).not.toMatch(new RegExp(`Kasa|${kasa.id}`));
});

test("cash alone shows the other party's name, and neither their balance nor a way to change it", async () => {
  const { owner, kasa, ahmet, payment, movements } = await cashBooks(server);
  const paid = await owner.post('/cash-movements', payment);
  const expense = await owner.pay(kasa, undefined, '5', { kind: 'other_expense' });
  const cashier = await owner.addSubuser({ cash: 'edit' });

  expect(await cashier.get(pathOf(paid))).toMatchObject({ party_name: 'Ahmet' });
  for (const request of [
    ['GET', `/staff/${ahmet.id}`],
    ['GET', '/pay-day'],
    ['POST', '/cash-movements', { ...payment, expected_balance: '1' }],
    ['PATCH', pathOf(paid), { amount: '1' }],
    ['PATCH', pathOf(paid), { kind: 'other_expense', ref_id: null }],
    ['PATCH', pathOf(expense), { kind: 'staff_payment', ref_id: ahmet.id }],
    ['DELETE', pathOf(paid)],
  ]) {
    expect(await cashier.send(...request), JSON.stringify(request)).toMatchObject(refused(403, 'not_permitted'));
  }
  await cashier.delete(pathOf(expense));
  expect(await movements()).toEqual([paid]);
});

test("a payment needs cash edit and view on the party's own module", async () => {
  const { owner, payment } = await cashBooks(server);
  const payments = [
    payment,
    { ...payment, kind: 'contractor_payment', ref_id: (await owner.addContractor()).id },
    { ...payment, kind: 'collection', ref_id: (await owner.addProject()).id },
  ];
  const statusesWith = async (permissions) => {
    const member = await owner.addSubuser(permissions);
    return Promise.all(payments.map(async (body) => (await member.send('POST', '/cash-movements', body)).status));
  };
  expect(await statusesWith({ cash: 'edit', staff: 'view' })).toEqual([201, 403, 403]);
  expect(await statusesWith({ cash: 'edit', given: 'view' })).toEqual([403, 201, 403]);
  expect(await statusesWith({ cash: 'edit', taken: 'view' })).toEqual([403, 403, 201]);
  expect(await statusesWith({ cash: 'view', staff: 'edit', given: 'edit', taken: 'edit' })).toEqual([403, 403, 403]);
});
