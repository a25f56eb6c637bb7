import { expect, test } from 'vitest';
import { wholeAmounts } from './whole-amounts';

test.each([
  ['₺3,000', ['Owed₺3,000', '₺3,000.00', '₺3,000, paid.'], ['₺3,000,000', '₺3,000.50', '₺3,0001', '−₺3,000']],
  ['Price (net) ₺5', ['Price (net) ₺5.'], ['Price (net) ₺50', 'Price net ₺5']],
  ['4,500.00', ['₺4,500.00'], ['₺14,500.00', '₺1,004,500.00', '−₺4,500.00']],
  ['70.00', ['Total₺70.00'], ['₺170.00', '₺1,070.00']],
  [/^Ali.*₺600.*−₺0\.50/s, ['Ali\n₺600 −₺0.50'], ['Ali ₺600,000 −₺0.50', 'Ali ₺600 ₺0.50']],
])('the screen tests find %s only as a whole amount', (part, same, others) => {
  for (const text of same) expect(text).toMatch(wholeAmounts(part));
  for (const text of others) expect(text).not.toMatch(wholeAmounts(part));
});
