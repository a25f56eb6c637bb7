import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { fromUnits } from '../money/decimal';
import { formatDecimal, formatQuantity } from '../money/format';
import { languages } from '../text/language';
import { itemList } from './items';
import { peopleList } from './people';
import { readList } from './read-list';

const today = '2026-12-01';
/** In these samples a bar stands for a tab. */
const table = (...lines) => lines.join('\n').replaceAll('|', '\t');
const reader =
  (kind) =>
  (text, setting = {}) =>
    readList(text, kind, { language: 'en', today, ...setting });
const [people, items] = [reader(peopleList), reader(itemList)];
const valuesOf = (list, ...fields) => list.toSave?.map((row) => fields.map((field) => row[field]));
const wagesOf = (list) => valuesOf(list, 'name', 'daily_wage');
const rolesOf = (list) => list.passedOver.map(({ line, role }) => [line.number, role]);

describe.each(languages)('with the app in %s', (language) => {
  test('a crew list is read past its title, gaps and total', () => {
    const list = people(
      table(
        'ŞANTİYE EKİBİ||||||',
        '',
        'No|ADI|SOYADI|Günlük Ücret (₺)|İşe Giriş Tar.|Devreden|Durum',
        '1|Veli |Ak|2.250,00 TL|4.02.2026|(1.200,25)|Aktif',
        '||||||',
        '2|Naz|Su|1.900|15 Mart 2026|-|Ayrıldı',
        '|G.Toplam||4.150,00||-1.200,25|',
        '|Ortalama||2.075,00|||',
      ),
      { language },
    );
    expect(list.toSave).toEqual([
      { name: 'Veli Ak', daily_wage: '2250.00', start_date: '2026-02-04', opening_balance: '-1200.25', active: true },
      { name: 'Naz Su', daily_wage: '1900.00', start_date: '2026-03-15', active: false },
    ]);
    expect(rolesOf(list)).toEqual([
      [1, 'title'],
      [7, 'total'],
      [8, 'title'],
    ]);
    expect(list.totals).toMatchObject([
      { field: 'daily_wage', total: '4150.00', own: '4150.00' },
      { field: 'opening_balance', total: '-1200.25', own: '-1200.25' },
    ]);
  });

  test("a CSV file's clear cells settle its other numbers and dates", () => {
    const text = '\ufeffHired,Day rate,Full name\r\n4/2/2026,"2,250","Ak, Veli"\r\n3/15/2026,900.5,Naz\r\n';
    expect(valuesOf(people(text, { language }), 'name', 'daily_wage', 'start_date')).toEqual([
      ['Ak, Veli', '2250.00', '2026-04-02'],
      ['Naz', '900.50', '2026-03-15'],
    ]);
  });

  test('a bill of quantities keeps its order, quotes and line breaks, through sections and pages', () => {
    const headings = 'Poz|İMALATIN CİNSİ|Brm.|Mik.|B.Fiyat|Tutarı';
    const list = items(
      table(
        headings,
        '|DUVARLAR||||0,00',
        '1|"Tuğla duvar,\n19 cm"|m²|1.400|410,50|574.700,00',
        '|Duvarlar toplamı||||574.700,00',
        headings,
        '2|"A" blok 2" boru|m|7,125|1.000|7.125,00',
        '3|Total station kirası|gün|2|500|1.000,00',
        '|ARA TOPLAM||||582.825,00',
        '|K.D.V. %20||||116.565,00',
      ),
      { language },
    );
    expect(valuesOf(list, 'description', 'unit', 'quantity', 'unit_price')).toEqual([
      ['Tuğla duvar,\n19 cm', 'm²', '1400.000', '410.50'],
      ['"A" blok 2" boru', 'm', '7.125', '1000.00'],
      ['Total station kirası', 'gün', '2.000', '500.00'],
    ]);
    expect(list.totals).toMatchObject([{ field: 'total', total: '582825.00', own: '582825.00' }]);
  });

  test('a quantity that can be read in two ways is one question for the whole table', () => {
    const text = table('Item|Qty|Rate', 'Sand|2.500|40', 'Gravel|1.125|30');
    const answering = (answer) => items(text, { language, choices: { answers: { '2.500': answer } } });
    expect(answering(undefined)).toMatchObject({
      questions: [{ text: '2.500', readings: ['2500.000', '2.500'] }],
      toSave: undefined,
    });
    expect(valuesOf(answering('2500.000'), 'quantity')).toEqual([['2500.000'], ['1125.000']]);
    expect(valuesOf(answering('2.500'), 'quantity')).toEqual([['2.500'], ['1.125']]);
  });

  test('whatever a spreadsheet writes is read back as it was, or asked about', () => {
    const amount = (places) => fc.bigInt(0n, 9_000_000n).map((units) => fromUnits(units, places));
    const whole = (places) => fc.bigInt(1n, 9000n).map((units) => fromUnits(units * 10n ** BigInt(places), places));
    const row = fc.record({
      description: fc
        .string({ unit: fc.constantFrom(...'xş1 ,;"\n'), maxLength: 6 })
        .map((text) => `z${text}z`.replace(/ +/g, ' ')),
      unit: fc.constant('m'),
      quantity: fc.oneof(amount(3), whole(3)),
      unit_price: fc.oneof(amount(2), whole(2)),
    });
    const styles = [
      fc.constantFrom('\t', ';', ','),
      fc.constantFrom(...languages),
      fc.constantFrom(formatDecimal, formatQuantity),
    ];
    const property = fc.property(
      fc.array(row, { minLength: 1, maxLength: 4 }),
      ...styles,
      (rows, delimiter, written, format) => {
        const cells = rows.map((item) => [
          item.description,
          item.unit,
          formatQuantity(item.quantity, written),
          format(item.unit_price, written),
        ]);
        const list = items(Papa.unparse([['Description', 'Unit', 'Qty', 'Price'], ...cells], { delimiter }), {
          language,
        });
        if (list.questions.length === 0) expect(list.toSave).toEqual(rows);
        else expect(list.toSave).toBeUndefined();
      },
    );
    fc.assert(property, { seed: 15, numRuns: 200 });
  });
});

test("a wage of 1.500 follows the user's language, and is never taken for 1.50 unasked", () => {
  const text = table('Name|Wage', 'Veli|1.500');
  expect(wagesOf(people(text, { language: 'tr' }))).toEqual([['Veli', '1500.00']]);
  expect(people(text)).toMatchObject({ questions: [{ text: '1.500' }], toSave: undefined });
});

test('dates that show no order of day and month are one question', () => {
  const text = table('Name|Wage|Start', 'Veli|900|4/2/2026', 'Naz|900|1/3/2026', 'Efe|900|');
  expect(people(text)).toMatchObject({ questions: [{ readings: ['2026-02-04', '2026-04-02'] }], toSave: undefined });
  const answered = people(text, { choices: { answers: { '4/2/2026': '2026-04-02' } } });
  expect(valuesOf(answered, 'start_date').flat()).toEqual(['2026-04-02', '2026-01-03', today]);
});

test.each(['2026-02-04', '04.02.26', '4 Şubat 2026 Çarşamba', 'Feb 4, 2026', '4-Feb-26', '46057', '04.02.2026 00:00'])(
  '%s is 4 February 2026',
  (date) => expect(people(table('Name|Wage|Start', `Veli|900|${date}`)).toSave[0].start_date).toBe('2026-02-04'),
);

test.each([
  ['Veli|later|||', { daily_wage: 'invalid_number' }],
  ['Veli|900-1000|||', { daily_wage: 'invalid_number' }],
  ['Veli|-900|||', { daily_wage: 'must_not_be_negative' }],
  ['Veli||||', { daily_wage: 'required' }],
  ['|900|||', { name: 'required' }],
  ['#REF!|900|||', { name: 'invalid_value' }],
  ['Veli|900|31.02.2026||', { start_date: 'invalid_date' }],
  ['Veli|900||5,32123E+09|', { phone: 'invalid_value' }],
  ['Veli|900|||TR00 1234', { iban: 'invalid_iban' }],
])('the row %s is marked, and nothing can be saved', (line, problems) => {
  const list = people(table('Name|Wage|Start|Phone|IBAN', line, 'Naz|800|||'));
  expect(list.rows.map((row) => row.problems)).toEqual([problems, {}]);
  expect(list.toSave).toBeUndefined();
});

test('a marked row is mended or left out', () => {
  const text = 'İsim;Gündelik\nVeli;sonra\nNaz;800';
  const { key } = people(text).rows[0];
  expect(wagesOf(people(text, { choices: { leftOut: { [key]: true } } }))).toEqual([['Naz', '800.00']]);
  expect(wagesOf(people(text, { choices: { mended: { [key]: { daily_wage: '1,250' } } } }))).toEqual([
    ['Veli', '1250.00'],
    ['Naz', '800.00'],
  ]);
});

test.each(['Name,Wage\nVeli,1,750', 'Name,Wage,Opening\nVeli,1,750,', 'Name,Wage,Opening\nVeli,1750,50,'])(
  'a comma without quotes does not move the cells of %j unseen',
  (text) => expect(people(text)).toMatchObject({ rows: [{ isMisaligned: true }], toSave: undefined }),
);

test.each(['Total station|day|2||', 'Omit the porch||||-200', 'Sand|t||40|'])(
  'the item %s is marked and not passed over',
  (line) => expect(items(table('Item|Unit|Qty|Rate|Amount', line)).rows).toMatchObject([{ isBad: true }]),
);

test('columns without headings are chosen by hand, and a known word among the rows is no heading', () => {
  const text = table('Veli|Usta|900', 'Naz|İşçi|', 'Efe|Usta|700');
  const { key, questions } = people(text);
  expect(questions).toMatchObject([{ field: 'name', labels: ['Veli', 'Usta'] }]);
  const { rows } = people(text, { choices: { columns: { [key]: ['name', null, 'daily_wage'] } } });
  expect(rows.map(({ row }) => row?.daily_wage)).toEqual(['900.00', undefined, '700.00']);
});

test.each([
  ['Name|Monthly salary', ['name', null]],
  ['Name|Wage (monthly)', ['name', null]],
  ['Name|Ücret (brüt)|Ücret (net)', ['name', null, null]],
  ['Name|Yevmiye|Günlük ücret', ['name', null, null]],
])('the daily wage is not guessed from %s', (headings, columns) => {
  const row = ['Veli', '1500', '1200'].slice(0, columns.length).join('|');
  expect(people(table(headings, row)).columns).toEqual(columns);
});

test('names that exist or come twice are pointed out, and can still be saved', () => {
  const list = people(table('Name|Wage', 'IŞIK|900', 'Naz|800', 'naz|700'), { savedNames: ['Işık'] });
  expect(list.rows.map(({ marks }) => marks)).toEqual([['savedName'], [], ['pastedName']]);
  expect(list.toSave).toHaveLength(3);
});

test('a last row with no name is a total only if it is the sum of the others', () => {
  const ending = (sum) => people(table('Name|Wage', 'Veli|900', 'Naz|800', `|${sum}`));
  expect(rolesOf(ending(1700))).toEqual([[4, 'total']]);
  expect(ending(1600).toSave).toBeUndefined();
});

test('a row of figures above the headings is told from a title', () => {
  expect(rolesOf(people(table('Crew|', 'Efe|700', 'Name|Wage', 'Veli|900')))).toEqual([
    [1, 'title'],
    [2, 'above'],
  ]);
});

test.each([
  ['Item|Qty|Rate (USD)\nSand|2|40', ['USD']],
  ['Item|Qty|Rate\nSand|2|€40\nLime|1|10TL', ['TRY', 'EUR']],
  ['Item|Qty|Rate|Döviz\nSand|2|40|GBP', ['GBP']],
  ['Item|Qty|Rate\nEuro pallet|2|40', []],
])('%j names the currencies %j', (text, codes) => expect(items(table(text)).currencies).toEqual(codes));

test('two tables with their columns in another order are refused', () => {
  expect(people(table('Name|Wage', 'Veli|900', 'Name|Opening|Wage', 'Naz|50|800'))).toBe('several_tables');
});

test('5,000 rows are read, and more rows or more than 2 MB are refused', () => {
  const crew = (count) => `Name\tWage\n${'Veli\t900\n'.repeat(count)}`;
  expect(people(crew(5000)).toSave).toHaveLength(5000);
  expect([people(crew(5001)), people(crew(100_000))]).toEqual(['too_many_rows', 'too_many_rows']);
  expect(people('ş'.repeat(1_100_000))).toBe('too_large');
});
