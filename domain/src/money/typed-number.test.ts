import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { languages } from '../text/language';
import { fromUnits } from './decimal';
import { formatMoney } from './format';
import { readTypedNumber, writeTypedNumber } from './typed-number';

const seeded = { seed: 1250, numRuns: 500 };
const anyLanguage = fc.constantFrom(...languages);
const decimals = (places, min = -(10n ** 12n)) =>
  fc.oneof(fc.bigInt(min, 10n ** 12n), fc.bigInt(0n, 2_000_000n)).map((units) => fromUnits(units, places));

describe.each(languages)('money typed in %s', (language) => {
  const read = (text) => readTypedNumber(text, 'money', language);

  test.each([
    ['1250.50', ['1.250,50', '1,250.50', '1250,5', '1250.5', '₺ 1 250,50', '1\u00a0250,50\u00a0TL', "1'250.50"]],
    ['1250.00', ['1250', '1250,', '1250 tl', '1250 LİRA', '+1250', '01250', '1.250,00', '1250,-', '1250.-TL']],
    ['1250000.00', ['1.250.000', '1,250,000', '\u202a1 250 000\u202c']],
    ['-500.00', ['-500', '−₺500,00', '₺-500', '(500)', '(₺500.00)']],
    ['0.50', [',5', '.5', '0,50']],
    ['0.00', ['0', '-0']],
  ])('reads %s', (value, texts) => {
    for (const text of texts) expect([text, read(text)]).toEqual([text, { value }]);
  });

  test.each([
    ['required', ['', '  ', '₺']],
    [
      'invalid_number',
      ['abc', '1e3', '2 bin', '1.25.0', '1,2,3', '12.50,5', '--5', '500-', '(-5)', '100 TL 50', "12'5"],
    ],
    ['too_many_decimals', ['1,2345', '0.125', '1.250,505']],
    ['amount_too_large', ['9'.repeat(100_000)]],
  ])('answers %s', (problem, texts) => {
    for (const text of texts) expect([text.slice(0, 20), read(text)]).toEqual([text.slice(0, 20), { problem }]);
  });

  test('3,80 is 3.80 however often it is saved and reopened', () => {
    expect(read('3,80')).toEqual({ value: '3.80' });
    expect(read(writeTypedNumber('3.80', 'money', language))).toEqual({ value: '3.80' });
  });
});

test.each([
  ['tr', '1.250', '1,250'],
  ['en', '1,250', '1.250'],
] as const)('in %s money, %s is thousands and %s is asked about', (language, own, foreign) => {
  expect(readTypedNumber(own, 'money', language)).toEqual({ value: '1250.00' });
  expect(readTypedNumber(foreign, 'money', language)).toEqual({
    problem: 'ambiguous_number',
    readings: ['1250.00', '1.25'],
  });
  for (const text of [own, foreign]) {
    expect(readTypedNumber(text, 'quantity', language)).toEqual({
      problem: 'ambiguous_number',
      readings: ['1250.000', '1.250'],
    });
  }
});

test('a quantity that cannot be thousands is not asked about', () => {
  expect(readTypedNumber('0,125', 'quantity', 'tr')).toEqual({ value: '0.125' });
  expect(readTypedNumber('1.250,125', 'quantity', 'en')).toEqual({ value: '1250.125' });
});

test('what a field shows, and what the app prints, reads back as the same value in either language', () => {
  fc.assert(
    fc.property(decimals(2), decimals(3, 0n), anyLanguage, anyLanguage, (money, quantity, written, read) => {
      expect(readTypedNumber(writeTypedNumber(money, 'money', written), 'money', read)).toEqual({ value: money });
      expect(readTypedNumber(formatMoney(money, 'TRY', written), 'money', read)).toEqual({ value: money });
      expect(readTypedNumber(writeTypedNumber(quantity, 'quantity', written), 'quantity', read)).toEqual({
        value: quantity,
      });
    }),
    seeded,
  );
});

test('any text gives an exact decimal or a problem', () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0015.,.,-( )₺'"), maxLength: 12 });
  fc.assert(
    fc.property(typed, anyLanguage, (text, language) => {
      const read = readTypedNumber(text, 'money', language);
      expect('value' in read ? read.value : read.problem).toMatch(/^(-?(0|[1-9]\d*)\.\d\d|[a-z_]+)$/);
    }),
    { ...seeded, numRuns: 3000 },
  );
});

test.each(['15', '15%', '%15', ' % 15 ', '15,0 %'])('the percentage %j is fifteen', (text) => {
  expect(readTypedNumber(text, 'percent', 'tr')).toEqual({ value: '15.000' });
});
