import { expect, test } from 'vitest';
import { defaultWageDate, periodOfChange, replacementOf, wageOn } from './rules';

const wage = (id, from_date, to_date) => ({
  id,
  from_date,
  to_date,
  staff_id: '',
  amount: '1.00',
  has_entries: false,
  version: 1,
});
const wages = [
  wage('first', '2025-09-01', '2025-09-14'),
  wage('raise', '2025-09-15', '2025-10-31'),
  wage('coming', '2025-11-01', null),
];
const today = '2025-10-10';

test('a wage holds until the next, and the first covers earlier days', () => {
  const days = ['2020-01-01', '2025-09-14', '2025-09-15', '2030-01-01'];
  expect(days.map((day) => wageOn(wages, day).id)).toEqual(['first', 'first', 'raise', 'coming']);
});

test('a change bears on the days up to the next change or today', () => {
  expect(periodOfChange(wages, '2025-09-10', today)).toEqual({ from: '2025-09-10', to: '2025-09-14' });
  expect(periodOfChange(wages, '2025-09-15', today)).toEqual({ from: '2025-09-15', to: today });
  expect(periodOfChange(wages, '2025-10-11', today)).toBeUndefined();
});

test('a new wage is offered from the start date only while there are no entries', () => {
  expect(defaultWageDate(wages, '2025-09-01', today)).toBe('2025-09-01');
  expect(defaultWageDate([{ ...wages[0], has_entries: true }], '2025-09-01', today)).toBe(today);
});

test('a removed wage gives way to the one before it, and the first to the second', () => {
  expect(wages.map((removed) => replacementOf(wages, removed).id)).toEqual(['raise', 'first', 'raise']);
  expect(replacementOf([wages[0]], wages[0])).toBeUndefined();
});
