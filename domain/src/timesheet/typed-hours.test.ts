import { expect, test } from 'vitest';
import { readTypedHours } from './typed-hours';

test.each([
  ...['1:30', '01:30', '1:30:00', '1.5', '1,5', '1½', '+1,5 saat', '1h30', '1 SA 30 DK', '90 dk', '1.500'].map(
    (text) => [text, 1.5],
  ),
  ...['2', '2.', '2.00', '2:00', ' 2 h '].map((text) => [text, 2]),
  ['', 0],
  [':30', 0.5],
  ['0:06', 0.1],
  ['1.70', 1.7],
])('%j is %d hours', (text, value) => expect(readTypedHours(text)).toEqual({ value }));

test.each([
  ['1.30', [1.5, 1.3]],
  ['1,30', [1.5, 1.3]],
  ['1.50', [1.8, 1.9, 1.5]],
  ['2.15', [2.2, 2.3, 2.1]],
  ['0:45', [0.7, 0.8]],
  ['1.75', [1.7, 1.8]],
])('%j asks which of %j was meant', (text, hours) => {
  expect(readTypedHours(text).choices.map((choice) => choice.hours)).toEqual(hours);
});

test.each(['1:3', '1:75', '1:', '.', '-1', '1 30', 'iki', '1.2.3', '9'.repeat(400)])('%j is no number', (text) => {
  expect(readTypedHours(text)).toEqual({ problem: 'invalid_number' });
});
