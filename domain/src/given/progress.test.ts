import { expect, test } from 'vitest';
import { jobOn, measureOfWork, measuresOf, revisionFor, valueOfProgress } from './progress';

const plaster = { agreed_amount: '161500.00', quantity: '850.000', progress: '76000.00' };

test.each([
  ['quantity', 'since', '200', '38000.00'],
  ['quantity', 'total', '600', '38000.00'],
  ['percent', 'since', '12.5', '20187.50'],
  ['percent', 'total', '100', '85500.00'],
  ['amount', 'since', '85499.99', '85499.99'],
  ['amount', 'total', '70000.00', '-6000.00'],
])('a %s %s of %s is worth %s', (measure, span, figure, value) => {
  expect(valueOfProgress(plaster, { measure, span, figure })).toBe(value);
});

test('the last of three thirds completes the job exactly', () => {
  const third = (agreed_amount, progress) =>
    valueOfProgress({ agreed_amount, quantity: '3', progress }, { measure: 'quantity', span: 'since', figure: '1' });
  expect([third('100.00', '66.66'), third('200.00', '133.34')]).toEqual(['33.34', '66.66']);
});

test('work is told back in the measures that its job has', () => {
  expect(measureOfWork(plaster, '76000.00', 'quantity')).toBe('400.000');
  expect(measureOfWork(plaster, '76000.00', 'percent')).toBe('47.100');
  expect(measuresOf({ ...plaster, quantity: null })).toEqual(['percent', 'amount']);
  expect(measuresOf({ ...plaster, agreed_amount: '0.00' })).toEqual(['amount']);
});

const repriced = {
  ...{ agreed_amount: '250000.00', quantity: '1000.000', progress: '105000.00', measured_quantity: '500.000' },
  earlier_terms: [{ until: '2026-12-31', agreed_amount: '200000.00', quantity: '1000.000' }],
};
const entries = [
  { date: '2026-11-30', amount: '80000.00', quantity: '400.000' },
  { date: '2027-01-05', amount: '25000.00', quantity: '100.000' },
];

test('a quantity is priced as on its date, and earlier entries keep their value', () => {
  const upTo600 = (day) =>
    valueOfProgress(jobOn(repriced, entries, day), { measure: 'quantity', span: 'total', figure: '600' });
  expect([upTo600('2026-12-31'), upTo600('2027-01-11')]).toEqual(['40000.00', '25000.00']);
});

test('an overrun asks for the amount that holds all progress until the next revision', () => {
  expect(revisionFor(repriced, entries, '2026-10-31', '130000.00')).toBe('210000.00');
  expect(revisionFor(repriced, entries, '2027-01-11', '145000.00')).toBeUndefined();
});
