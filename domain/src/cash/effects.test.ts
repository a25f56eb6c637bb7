import { expect, test } from 'vitest';
import { accountEffects, countEffects } from './effects';

const count = { cash_account_id: 'kasa', date: '2027-01-31', place: 50, at_day_end: false, difference: '-380.00' };
const kasa = { id: 'kasa', balance: '248000.00', added_on: '2027-01-06', last_count: count };
const bank = { id: 'bank', balance: '0.00', added_on: '2026-06-01', last_count: null };
const expense = {
  kind: 'other_expense',
  direction: 'out',
  amount: '300.00',
  cash_account_id: 'kasa',
  date: '2027-01-31',
};

const effectsOf = (change) => ({
  cash: accountEffects([kasa, bank], change).map(({ after }) => after),
  differences: countEffects([kasa, bank], [count], change).map(({ after }) => after),
});

test.each([{ date: '2027-01-29' }, { before_count: true }, { place: 49 }])('%o stands before the count', (fields) => {
  expect(effectsOf({ after: { ...expense, ...fields } })).toEqual({ cash: [], differences: ['-80.00'] });
});

test('a movement that is moved past a count gives its part back, and leaves the cash', () => {
  expect(effectsOf({ before: { ...expense, date: '2027-01-29' }, after: expense })).toEqual({
    cash: ['247700.00'],
    differences: ['-680.00'],
  });
});

test('an already counted transfer moves only the account that is older than it', () => {
  const transfer = {
    ...expense,
    kind: 'transfer',
    other_account_id: 'bank',
    date: '2026-12-20',
    already_counted: true,
  };
  expect(effectsOf({ after: transfer })).toEqual({ cash: ['300.00'], differences: [] });
});
