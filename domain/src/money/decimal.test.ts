import fc from 'fast-check';
import { expect, test } from 'vitest';
import { absolute, add, compare, fromCents, greater, lesser, scale, subtract, sum, toCents } from './decimal';

test('sums are exact where floats are not', () => {
  expect(add('0.10', '0.20')).toBe('0.30');
  expect(add('90071992547409.91', '0.02')).toBe('90071992547409.93');
  expect(subtract('0.10', '0.15')).toBe('-0.05');
  expect(sum([])).toBe('0.00');
});

test('amounts compare by value, not as text', () => {
  expect([compare('9.00', '10.00'), compare('5', '5.00'), compare('-1.00', '-2.00')]).toEqual([-1, 0, 1]);
  expect([lesser('9.00', '10.00'), greater('9.00', '10.00'), absolute('-0.50')]).toEqual(['9.00', '10.00', '0.50']);
});

test('scaling rounds once, half up', () => {
  expect(scale('333.33', 1n, 2n)).toBe('166.67');
  expect(scale('1250.10', 14n, 8n)).toBe('2187.68');
  expect(scale('0.01', 49n, 100n)).toBe('0.00');
});

test('a third decimal is an error, never dropped', () => {
  expect(() => toCents('1.005')).toThrow(RangeError);
});

test('cents survive being written and read', () => {
  fc.assert(
    fc.property(fc.bigInt(), (cents) => toCents(fromCents(cents)) === cents),
    { seed: 1250 },
  );
});
