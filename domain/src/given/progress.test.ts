import { expect, test } from 'vitest';
import { measureOfWork, measuresOf, valueOfProgress } from './progress';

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
