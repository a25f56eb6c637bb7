import { expect, test } from 'vitest';
import { yearsAway } from './far-dates';

test.each([
  ['2006-12-20', -20],
  ['2026-01-05', -1],
  ['2026-01-06', 0],
  ['2026-12-31', 0],
  ['2028-01-06', 0],
  ['2028-01-07', 1],
  ['2072-01-06', 45],
])('%s is %i years from 6 January 2027', (day, years) => {
  expect(yearsAway(day, '2027-01-06')).toBe(years);
});
