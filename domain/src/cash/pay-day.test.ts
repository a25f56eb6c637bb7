import { expect, test } from 'vitest';
import { applyRule, fillPayLines, getsPaid } from './pay-day';

const row = (balance, to_pay = balance) => ({ id: 'a', name: 'Ahmet', active: true, balance, to_pay });
const again = (before, input, after) => fillPayLines([after], [{ ...fillPayLines([before])[0], ...input }])[0];
const typed = { amount: '500.00', isAmountTyped: true };

test('only those with something to pay are ticked', () => {
  expect(fillPayLines([row('1500.00', '1000.00'), row('-200.00', '0.00')])).toMatchObject([
    { isTicked: true, amount: '1000.00' },
    { isTicked: false, amount: '' },
  ]);
});

test('an amount that the form filled in follows the fresh figure', () => {
  expect(again(row('1500.00'), {}, row('900.00'))).toMatchObject({ isTicked: true, amount: '900.00', hasMoved: true });
  expect(again(row('1500.00'), {}, row('0.00'))).toMatchObject({ isTicked: false, hasMoved: true });
  expect(again(row('1500.00', '0.00'), {}, row('1500.00'))).toMatchObject({ isTicked: true, hasMoved: false });
});

test('a typed amount is kept, and loses its tick when the person was paid meanwhile', () => {
  expect(again(row('1500.00'), typed, row('2500.00'))).toMatchObject({ isTicked: true, amount: '500.00' });
  expect(again(row('1500.00'), typed, row('1000.00'))).toMatchObject({
    isTicked: false,
    amount: '500.00',
    balance: '1000.00',
  });
});

test('nobody is added to the payment by a change that the user did not make', () => {
  expect(again(row('1500.00'), { isTicked: false, isTickChosen: true }, row('1500.00')).isTicked).toBe(false);
  expect(again(row('0.00'), {}, row('1000.00')).isTicked).toBe(false);
  expect(fillPayLines([row('1000.00')], [])[0].isTicked).toBe(false);
});

const owing = (...amounts) => amounts.map((to_pay, id) => ({ id, to_pay, balance: to_pay }));

test.each([
  [{ way: 'owed' }, ['12349.99', '30.00', '']],
  [{ way: 'down50' }, ['12300.00', '0.00', '']],
  [{ way: 'capped', each: '5000.00' }, ['5000.00', '30.00', '']],
  [{ way: 'advance', each: '5000.00' }, ['5000.00', '5000.00', '5000.00']],
])('the rule %j sets the amounts %j', (rule, amounts) => {
  const lines = applyRule(fillPayLines(owing('12349.99', '30.00', '0.00')), rule);
  expect(lines.map(({ amount }) => amount)).toEqual(amounts);
  expect(lines.map(getsPaid)).toEqual([true, rule.way !== 'down50', false]);
});

test('a fixed sum is not offered again to someone who was paid meanwhile', () => {
  const rule = { way: 'capped', each: '5000.00' } as const;
  const lines = fillPayLines(owing('12000.00', '12000.00'), undefined, rule);
  expect(fillPayLines(owing('7000.00', '13000.00'), lines, rule).map(getsPaid)).toEqual([false, true]);
});

test.each(['capped', 'advance'] as const)('choosing %s, then the cut-off, then the amount keeps the ticks', (way) => {
  const chosen = applyRule(fillPayLines([row('9000.00')]), { way });
  const lines = applyRule(fillPayLines([row('9000.00', '6000.00')], chosen, { way }), { way, each: '4000.00' });
  expect(lines).toMatchObject([{ isTicked: true, amount: '4000.00' }]);
});
