import { describe, expect, test } from 'vitest';
import { languages } from '../text/language';
import { itemList } from './items';
import { peopleList } from './people';
import { readList } from './read-list';

const today = '2026-12-01';
const fields = new Map([
  [peopleList, ['name', 'daily_wage']],
  [itemList, ['description', 'quantity', 'unit_price']],
]);

describe.each(languages)('with the app in %s', (language) => {
  /** A bar stands for a tab, and " / " for a new line. Each answer is the place of an open question's reading. */
  function read(kind, sheet, answers = [], more = {}) {
    const text = sheet.replaceAll(' / ', '\n').replaceAll('|', '\t');
    const choices = { answers: {}, ...more.choices };
    const again = () => readList(text, kind, { language, today, ...more, choices });
    for (const answer of answers) {
      const list = again();
      expect(list.toSave).toBeUndefined();
      const { text: asked, readings } = list.questions.find(({ chosen }) => !chosen);
      choices.answers[asked] = readings[answer];
    }
    return again();
  }
  const plainly = (value) => (/^[\d.]+$/.test(value) ? Number(value) : value);
  const savedOf = (kind, ...given) =>
    read(kind, ...given)
      .toSave?.map((row) =>
        fields
          .get(kind)
          .map((field) => plainly(row[field]))
          .join(' '),
      )
      .join(', ');

  test.each([
    ['days under the wage’s heading', 'Ad|Günlük|Yevmiye|Tutar / Naz|1400|20,5|28700 / Efe|900|10|9000'],
    ['the same with no amounts', 'Ad|Günlük|Yevmiye / Naz|1400|20,5 / Efe|900|10'],
    ['headings that say nothing', 'Ad|A|B|C / Naz|28000|1400|20 / Efe|9000|900|10'],
    [
      'overtime by the hour',
      'Ad|Yevmiye|Gün|Mesai|Saat ücreti|Mesai tutarı|Toplam / Naz|1400|20|4|250|1000|29000 / Efe|900|10|2|150|300|9300',
    ],
    ['a meal allowance by the day', 'Ad|Gün|Yemek|Yemek tutarı|Yevmiye / Naz|20|150|3000|1400 / Efe|10|150|1500|900'],
    ['a shortened total', 'Ad|Yevmiye / Naz|1400 / Efe|900 / TOP.|2300'],
    ['a headcount', 'No|Ad|Yevmiye / 1|Naz|1400 / 2|Efe|900 / TOPLAM|2 Kişi|2300'],
    ['no headings', 'Naz|1400 / Efe|900'],
    ['typed lines', 'Naz 1400 / Efe 900'],
    ['typed lines with commas', 'Naz, 1400 / Efe, 900,00'],
    [
      'a copied message',
      '[10.01.2026 19:42] Kalfa: Ocak 2026 ekibi / 1) Naz - 1400 TL usta / • Efe: 900₺ / 2 kişi 2300',
    ],
  ])('a crew with %s is read unasked', (_, sheet) => expect(savedOf(peopleList, sheet)).toBe('Naz 1400, Efe 900'));

  test.each([
    ['two factors that could both be days', 'Ad|A|B|Tutar / Naz|50|20|1000', [1], 'Naz 50'],
    ['two factors that cannot be days', 'Ad|Ücret|Yevmiye|Tutar / Naz|1400|70|98000', [1], 'Naz 1400'],
    ['two wages', 'Ad|Yevmiye|Yeni yevmiye / Naz|1400|1600', [1], 'Naz 1600'],
    ['days and amounts alone', 'Ad|Yevmiye|Tutar / Naz|20|28000', [0], 'Naz 1400'],
    ['a pay that may be for all the days', 'Ad|Gün|Ücret / Naz|20|28000', [1], 'Naz 1400'],
    ['a pay that may be by the hour', 'Ad|Saat|Ücret|Tutar / Naz|50|200|10000', [0], 'Naz 200'],
    ['an amount that is not days × wage', 'Ad|Gün|Yevmiye|Tutar / Naz|20|140|28000', [0], 'Naz 140'],
    ['a total that misses someone', 'Ad|Yevmiye / Naz|1400 / Toplam|2300', [0], 'Naz 1400'],
    [
      'a wage that adds up two others',
      'Ad|Yevmiye / Naz|900 / Efe|900 / Usta|1800',
      [1],
      'Naz 900, Efe 900, Usta 1800',
    ],
    ['a total under an unknown word', 'Ad|Yevmiye / Naz|900 / Efe|900 / Hepsi|1800', [0], 'Naz 900, Efe 900'],
  ])('a crew with %s is asked about', (_, sheet, answers, saved) =>
    expect(savedOf(peopleList, sheet, answers)).toBe(saved),
  );

  test.each(['Efe 2 bin', 'Efe 30000 aylık', 'Efe 24 900', 'Efe 900+100', 'A Blok 3. kat', 'Efe'])(
    'the typed line "%s" is marked',
    (line) =>
      expect(read(peopleList, `Naz 1400 / ${line} / Can 1200`).rows.map(({ isBad }) => isBad)).toEqual([
        false,
        true,
        false,
      ]),
  );

  test.each(['Aylık maaşlar / Naz 45000', 'Usta|Maaş / Naz|45000', 'Ad|Yevmiye|Not / Naz|45000|aylık'])(
    'the salary in %j is no daily wage',
    (sheet) => expect(read(peopleList, sheet).toSave).toBeUndefined(),
  );

  test.each([
    ['Ad|Yevmiye|Borç|Alacak|Bakiye / Naz|900|100|400|300 / Efe|800|250||250', []],
    ['Ad|Yevmiye|Bakiye|B-A / Naz|900|300|A / Efe|800|250|B', []],
    ['Ad|Yevmiye|Devir|Kalan / Naz|900|50|300 / Efe|800|70|-250', [1]],
  ])('the debts in %j are kept', (sheet, answers) =>
    expect(read(peopleList, sheet, answers).toSave.map((row) => row.opening_balance)).toEqual(['300.00', '-250.00']),
  );

  test('a leaver comes in as inactive, by a date that has come, a remark or a section', () => {
    const list = read(
      peopleList,
      'Ad|Yevmiye|Giriş|Çıkış|Not / A|900||15.09.2026| / B|900||15.12.2026| / C|900|20.10.2026|15.09.2026| / D|900|||işten ayrıldı / AYRILANLAR / E|900|||',
    );
    expect(list.toSave.map(({ active }) => active)).toEqual([false, true, true, false, false]);
  });

  test('a shared IBAN and a wage unlike the others are marked', () => {
    const [one, other] = ['TR330006100519786457841326', 'GB82WEST12345698765432'];
    const sheet = `Ad|Yevmiye|IBAN / A|900|${one} / B|950|${one.toLowerCase()} / C|1000|${other} / D|30000| / E|800|`;
    const { rows } = read(peopleList, sheet, [], { savedIbans: [other] });
    expect(rows.map(({ marks }) => marks.join())).toEqual([
      'sharedIban',
      'sharedIban',
      'sharedIban',
      'unusualRate',
      '',
    ]);
  });

  test('two crews side by side are refused', () =>
    expect(read(peopleList, 'Ad|Yevmiye|Ad|Yevmiye / Naz|900|Efe|800')).toBe('several_tables'));

  const bill = 'İş|Birim|Miktar|Fiyat|Tutar / Şap|m2|30|50|1500 / Derz|m|10|20|200';
  test.each([
    ['prices only as material and labour', 'İş|Miktar|Malzeme|İşçilik / Şap|30|35|15 / Derz|10||20'],
    ['a list price and a net one', 'İş|Miktar|Fiyat|Net|Tutar / Şap|30|60|50|1500 / Derz|10|20|20|200'],
    ['measurements before the quantity', 'İş|Adet|Boy|Metraj|Fiyat|Tutar / Şap|6|5|30|50|1500 / Derz|5|2|10|20|200'],
    ['amounts and no prices', 'İş|Miktar|Tutar / Şap|30|1500 / Derz|10|200'],
    ['units among the figures', 'İş|Miktar|Fiyat / Şap|30 m2|50 TL/m2 / Derz|10 m|20'],
    ['an empty column of discounts', 'İş|Miktar|Fiyat|İskonto / Şap|30|50|0 / Derz|10|20|'],
    [
      'a title between its two rows of headings',
      'İş|Miktar|Birim Fiyat|||Tutar / A BLOK / ||Malzeme|İşçilik|Toplam| / Şap|30|35|15|50|1500 / Derz|10|5|15|20|200',
    ],
    [
      'a title under its first row of headings',
      '||Birim Fiyat||Tutar / A BLOK / İş|Miktar|Malzeme|İşçilik| / Şap|30|35|15|1500 / Derz|10|5|15|200',
    ],
    ['a title between headings and their copy', 'İş|Miktar|Fiyat / A BLOK / İş|Miktar|Fiyat / Şap|30|50 / Derz|10|20'],
    ['a section with a unit', 'İş|Birim|Miktar|Fiyat / ZEMİN|m2|| / Şap|m2|30|50 / Derz|m|10|20'],
    ['a collection page', `${bill} / Carried to collection||||1700 / COLLECTION / Page 1||||1700 / Total||||1700`],
  ])('a bill with %s is read unasked', (_, sheet) => expect(savedOf(itemList, sheet)).toBe('Şap 30 50, Derz 10 20'));

  test.each([
    ['a discount on each row, by the rows', 'İş|Miktar|Fiyat|İskonto|Tutar / Şap|30|50|10|1350', [0], 'Şap 30 50'],
    ['a discount on each row, by the sheet', 'İş|Miktar|Fiyat|İskonto|Tutar / Şap|30|50|10|1350', [1], 'Şap 30 45'],
    ['a discount and no amounts, by the rows', 'İş|Miktar|Fiyat|İskonto / Şap|30|50|12', [0], 'Şap 30 50'],
    ['a discount and no amounts, in percent', 'İş|Miktar|Fiyat|İskonto / Şap|30|50|12', [1], 'Şap 30 44'],
    ['a discount and no amounts, in money', 'İş|Miktar|Fiyat|İskonto / Şap|30|50|12', [2], 'Şap 30 49.6'],
    ['a discount on one row', 'Item|Qty|Rate|Disc. / Şap|30|50|12.5% / Derz|10|20|-', [1], 'Şap 30 43.75, Derz 10 20'],
    ['a discount too large for a percentage', 'İş|Miktar|Fiyat|İndirim / Şap|30|50|150', [1], 'Şap 30 45'],
    ['two discounts', 'İş|Miktar|Fiyat|İsk.1 %|İsk.2 % / Şap|30|50|%10|%20', [1], 'Şap 30 36'],
    ['a discount and only a total', 'İş|Miktar|Fiyat|İskonto % / Şap|30|50|10 / Toplam||1350|', [1], 'Şap 30 45'],
    ['a discount that cannot be read', 'İş|Miktar|Fiyat|İskonto / Şap|30|50|10+5', [0], 'Şap 30 50'],
    ['net prices beside their discounts', 'İş|Miktar|İskonto %|Net fiyat / Şap|30|10|50', [0], 'Şap 30 50'],
    ['a gross and a net amount', 'İş|Miktar|Fiyat|Brüt|Net / Şap|30|50|1500|1350', [1], 'Şap 30 45'],
    ['a discount on the whole', `${bill} / İskonto %10||||170 / Genel toplam||||1530`, [1], 'Şap 30 45, Derz 10 18'],
    [
      'a cost and a sale price',
      'İş|Miktar|Alış|Alış tutarı|Satış|Satış tutarı / Şap|30|40|1200|50|1500',
      [1],
      'Şap 30 50',
    ],
    [
      'two quantities',
      'İş|Fiyat|Keşif miktarı|Tutar|Yapılan miktar|Yapılan tutar / Şap|50|30|1500|12|600',
      [1],
      'Şap 12 50',
    ],
    ['a total that the rows do not make', `${bill} / Toplam||||2700`, [0], 'Şap 30 50, Derz 10 20'],
    ['a figure under its tax', `${bill} / KDV||||340 / Ödenecek||||2040`, [0], 'Şap 30 50, Derz 10 20'],
    ['a lump sum that adds up the others', `${bill} / Vinç||||1700`, [1], 'Şap 30 50, Derz 10 20, Vinç 1 1700'],
  ])('a bill with %s is asked about', (_, sheet, answers, saved) =>
    expect(savedOf(itemList, sheet, answers)).toBe(saved),
  );

  test('the amounts settle what 1.250 means', () =>
    expect(savedOf(itemList, 'İş|Miktar|Fiyat|Tutar / Şap|1.250|40|50')).toBe('Şap 1.25 40'));

  test("only the grand total is the sheet's own", () => {
    const taxed = read(itemList, `${bill} / Ara toplam||||1700 / KDV %20||||340 / Genel toplam||||2040`);
    expect(taxed.totals).toEqual([{ field: 'total', total: '1700.00', own: '2040.00', isBeforeTax: true }]);
    expect(taxed.toSave).toHaveLength(2);
    const inParts = read(itemList, `${bill} / Ara toplam||||1700 / Boya|m2|5|10|50 / Ara toplam||||50`);
    expect(inParts).toMatchObject({ totals: [{ total: '1750.00', own: undefined }], questions: [] });
  });

  test('unused figures are named, and a row that was passed over can be taken in', () => {
    const sheet = 'No|İş|Kat|Miktar|Fiyat|Tutar / 1|Şap|3|30|50|1500 / |KDV||||300';
    const { unused, passedOver } = read(itemList, sheet);
    expect([unused, passedOver]).toMatchObject([[2], [{ role: 'tax', isDoubtful: true }]]);
    const choices = { leftOut: { [passedOver[0].line.key]: false } };
    expect(savedOf(itemList, sheet, [], { choices })).toBe('Şap 30 50, KDV 1 300');
  });

  test("leaving a row out raises no question about the sheet's total", () => {
    const sheet = `${bill} / Toplam||||1700`;
    const choices = { leftOut: { [read(itemList, sheet).rows[0].key]: true } };
    expect(savedOf(itemList, sheet, [], { choices })).toBe('Derz 10 20');
  });
});
