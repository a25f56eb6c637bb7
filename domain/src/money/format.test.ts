import { expect, test } from 'vitest';
import { formatMoney, formatQuantity } from './format';

test.each([
  ['1250.50', 'TRY', '₺1,250.50', '₺1.250,50'],
  ['-0.05', 'EUR', '−€0.05', '−€0,05'],
  ['999.00', 'CHF', 'CHF\u00a0999.00', 'CHF\u00a0999,00'],
  ['90071992547409931.01', 'TRY', '₺90,071,992,547,409,931.01', '₺90.071.992.547.409.931,01'],
])('writes %s %s in each language', (amount, currency, english, turkish) => {
  expect([formatMoney(amount, currency, 'en'), formatMoney(amount, currency, 'tr')]).toEqual([english, turkish]);
});

test('a quantity loses only the zeros that end its decimals', () => {
  const written = ['100.000', '1200.500', '0.050', 1000, 28.5].map((value) => formatQuantity(value, 'tr'));
  expect(written).toEqual(['100', '1.200,5', '0,05', '1.000', '28,5']);
});
