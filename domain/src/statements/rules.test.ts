import { expect, it } from 'vitest';
import { addsUp } from './rules';

const whole = {
  opening_balance: '100.00',
  closing_balance: '70.00',
  items: [
    { amount: '20.00', balance: '120.00' },
    { amount: '-50.00', balance: '70.00' },
  ],
};

it('accepts a statement whose lines lead from its opening to its closing balance', () => {
  expect(addsUp(whole)).toBe(true);
  expect(addsUp({ ...whole, closing_balance: '100.00', items: [] })).toBe(true);
});

it('notices a line that was saved between two pages, before or after the first of them', () => {
  expect(addsUp({ ...whole, items: [whole.items[0], { amount: '-50.00', balance: '75.00' }] })).toBe(false);
  expect(addsUp({ ...whole, items: [...whole.items, { amount: '5.00', balance: '75.00' }] })).toBe(false);
});
