import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { add, fromCents, fromUnits, negate, scale, signOf, sum } from '../money/decimal';
import { formatDecimal, formatQuantity } from '../money/format';
import { lineTotal } from '../taken/rules';
import { languages } from '../text/language';
import { itemList } from './items';
import { peopleList } from './people';
import { readList } from './read-list';

const today = '2026-12-01';
const oneOf = fc.constantFrom;
const some = (item, most) => fc.array(item, { minLength: 1, maxLength: most });
const cents = (least, most) => fc.integer({ min: least, max: most }).map((units) => fromCents(BigInt(units)));
// Round amounts add up to one another by chance, as real ones do.
const amount = fc.oneof(
  cents(10_000, 900_000),
  fc.integer({ min: 2, max: 8 }).map((times) => `${times * 500}.00`),
);
/** A heading is its upper and its lower half. */
const heading = (...texts) => oneOf(...texts).map((text) => (text.includes('/') ? text.split('/') : ['', text]));

const style = fc.record({
  written: oneOf(...languages),
  language: oneOf(...languages),
  format: oneOf(formatDecimal, formatQuantity),
  delimiter: oneOf('\t', ';', ','),
  hasTitle: fc.boolean(),
  hasTwoHeadingRows: fc.boolean(),
  order: fc.option(fc.array(fc.nat(99), { minLength: 16, maxLength: 16 }), { freq: 2 }),
});

/** `columns` are pairs of a key in `rows` and its heading. A figure is `{ money }` or `{ count }`. */
function write(columns, rows, { written, format, delimiter, hasTitle, hasTwoHeadingRows, order }) {
  const shown = columns
    .filter(Boolean)
    .map((column, at) => ({ column, place: order?.[at] ?? at }))
    .sort((a, b) => a.place - b.place)
    .map(({ column }) => column);
  const textOf = (cell) =>
    cell?.money ? format(cell.money, written) : cell?.count ? formatQuantity(cell.count, written) : (cell ?? '');
  const isSplit = hasTwoHeadingRows && shown.filter(([, [upper]]) => upper).length > 1;
  const headings = isSplit
    ? [0, 1].map((half) => shown.map(([, halves]) => halves[half]))
    : [shown.map(([, halves]) => halves.join(' ').trim())];
  const body = rows.map((row) => shown.map(([key]) => textOf(row[key])));
  return Papa.unparse([...(hasTitle ? [['2026 LİSTESİ'], []] : []), ...headings, ...body], { delimiter });
}

/** Asking about everything would pass too, so most tables must be read unasked. */
function holds(tables, kind, seed) {
  const numRuns = 500;
  let unasked = 0;
  const property = fc.property(tables, ({ text, language, expected }) => {
    const list = readList(text, kind, { language, today });
    if (list.toSave) expect(list.toSave, text).toEqual(expected);
    else expect([...list.missing, ...list.questions], text).not.toEqual([]);
    if (list.toSave) unasked++;
  });
  fc.assert(property, { seed, numRuns });
  expect(unasked / numRuns).toBeGreaterThan(0.55);
}

const work = fc.record({
  quantity: fc.oneof(
    fc.integer({ min: 2, max: 3000 }).map((whole) => `${whole}.000`),
    fc.bigInt(1001n, 900_000n).map((units) => fromUnits(units, 3)),
  ),
  material: amount,
  labour: amount,
  lump: oneOf(undefined, undefined, undefined, 'götürü'),
  name: oneOf('Duvar', 'Nakliye (KDV dahil)', 'Total station kirası', 'Boya, iki kat'),
});

const bills = fc
  .record({
    style,
    sections: some(some(work, 4), 3),
    prices: oneOf('whole', 'parts', 'both'),
    amounts: oneOf('none', 'whole', 'whole', 'both'),
    sectionsAs: oneOf('none', 'title', 'with unit', 'with subtotal', 'Ara toplam', 'Carried to collection'),
    total: oneOf(undefined, 'GENEL TOPLAM', 'TOP.', 'Total', 'Teklif bedeli', ''),
    hasDiscount: oneOf(false, false, false, false, false, true),
    isNumbered: fc.boolean(),
    extra: fc.option(heading('Kat', 'Birim/Ağırlık', 'Eski/Fiyat')),
    headings: fc.record({
      name: heading('İşin/Tanımı', 'Description', 'Yapılacaklar'),
      unit: heading('Ölçü/Birimi', 'Unit', 'Ö.B.'),
      quantity: heading('Miktar', 'Qty', 'Keşif/Miktarı', 'Ne kadar'),
      price: heading('Birim/Fiyat', 'Rate', 'Teklifimiz'),
      amount: heading('Tutar', 'Total/Amount', 'Eder'),
    }),
  })
  .map(({ style, sections, prices, amounts, sectionsAs, total, hasDiscount, isNumbered, extra, headings }) => {
    const hasAmounts = amounts !== 'none';
    const expected = [];
    const totalOf = (rows) => ({ money: sum(rows.map((row) => row.amount.money)) });
    const blocks = sections.map((section) =>
      section.map(({ quantity, material, labour, lump, name }) => {
        const isLump = lump && hasAmounts;
        const listed = add(material, labour);
        const price = hasDiscount && hasAmounts ? scale(listed, 9n, 10n) : listed;
        const [unit, count] = isLump ? [lump, '1.000'] : ['m2', quantity];
        const number = expected.push({ description: name, unit, quantity: count, unit_price: price });
        const row = { number: String(number), name, unit, amount: { money: lineTotal(count, price) } };
        if (isLump) return row;
        return {
          ...row,
          quantity: { count },
          material: { money: material },
          labour: { money: labour },
          price: { money: listed },
          materials: { money: lineTotal(count, material) },
          labours: { money: lineTotal(count, labour) },
          extra: { count: String(number * 7 + 3) },
        };
      }),
    );
    const rows = blocks.flatMap((block, at) => {
      const title = { number: 'ABC'[at], name: `${'ABC'[at]} BLOK` };
      if (sectionsAs === 'none') return block;
      if (sectionsAs === 'title') return [title, ...block];
      if (sectionsAs === 'with unit') return [{ ...title, unit: 'm2' }, ...block];
      if (sectionsAs === 'with subtotal') return [{ ...title, amount: totalOf(block) }, ...block];
      return [title, ...block, { name: sectionsAs, amount: totalOf(block) }];
    });
    const hasParts = prices !== 'whole';
    const columns = [
      isNumbered && ['number', ['Sıra', 'No']],
      ...['name', 'unit', 'quantity'].map((key) => [key, headings[key]]),
      extra && ['extra', extra],
      hasParts && ['material', ['Birim Fiyat', 'Malzeme']],
      hasParts && ['labour', ['Birim Fiyat', 'İşçilik']],
      prices !== 'parts' && ['price', headings.price],
      hasParts && amounts === 'both' && ['materials', ['Tutar', 'Malzeme']],
      hasParts && amounts === 'both' && ['labours', ['Tutar', 'İşçilik']],
      hasAmounts && ['amount', headings.amount],
    ];
    const last = total === undefined ? [] : [{ name: total, amount: totalOf(blocks.flat()) }];
    return { text: write(columns, [...rows, ...last], style), language: style.language, expected };
  });

test('a bill of quantities gives exactly its items or a question', () => holds(bills, itemList, 1));

const worker = fc.record({
  wage: amount,
  days: fc.integer({ min: 3, max: 62 }).map((halves) => String(halves / 2)),
  opening: fc.oneof(oneOf(undefined), amount, amount.map(negate)),
  hasLeft: oneOf(false, false, true),
});

const crews = fc
  .record({
    style,
    workers: some(worker, 9),
    earnings: oneOf('none', 'days', 'both', 'both'),
    balances: oneOf('none', 'signed', 'two sides'),
    total: oneOf(undefined, 'TOPLAM', 'TOP.', '9 Kişi', 'Hepsi', ''),
    hasLeavers: fc.boolean(),
    isNumbered: fc.boolean(),
    extra: fc.option(heading('Yaş', 'Mesai/Saati', 'Ayakkabı/No')),
    headings: fc.record({
      name: heading('Adı/Soyadı', 'Name', 'Ustalar'),
      wage: heading('Yevmiye', 'Ücret', 'Günlük/Ücret', 'Günlük', 'Day/Rate', 'Anlaşılan'),
      days: heading('Yevmiye', 'Günlük', 'Gün', 'Days/Worked', 'Geldiği'),
      amount: heading('Tutar', 'Ücret', 'Toplam/Hakediş', 'Eder'),
    }),
  })
  .map(({ style, workers, earnings, balances, total, hasLeavers, isNumbered, extra, headings }) => {
    const nameOf = (at) => `Veli ${'ABCDEFGHİ'[at]}k`;
    const expected = workers.map(({ wage, opening, hasLeft }, at) => ({
      name: nameOf(at),
      daily_wage: wage,
      start_date: today,
      active: !(hasLeavers && hasLeft),
      ...(balances !== 'none' && opening && { opening_balance: opening }),
    }));
    const rows = workers.map(({ wage, days, opening, hasLeft }, at) => ({
      number: String(at + 1),
      name: nameOf(at),
      wage: { money: wage },
      days: { count: days },
      amount: { money: lineTotal(days, wage) },
      extra: { count: String(37 + at) },
      left: hasLeft ? '15.09.2026' : '',
      ...(opening && { opening: { money: opening } }),
      ...(opening && (signOf(opening) > 0 ? { credit: { money: opening } } : { debit: { money: negate(opening) } })),
    }));
    const sums = ['wage', 'amount', 'opening', 'credit', 'debit'].map((key) => [
      key,
      { money: sum(rows.flatMap((row) => row[key]?.money ?? [])) },
    ]);
    // One worker and a total under an unknown word are two workers to anyone.
    const hasTotal = total !== undefined && rows.length > 1;
    const columns = [
      isNumbered && ['number', ['Sıra', 'No']],
      ['name', headings.name],
      extra && ['extra', extra],
      earnings !== 'none' && ['days', headings.days],
      ['wage', headings.wage],
      earnings === 'both' && ['amount', headings.amount],
      balances === 'signed' && ['opening', ['Devreden', 'Bakiye']],
      balances === 'two sides' && ['debit', ['', 'Borç']],
      balances === 'two sides' && ['credit', ['', 'Alacak']],
      hasLeavers && ['left', ['Çıkış', 'Tarihi']],
    ];
    const last = hasTotal ? [{ name: total, ...Object.fromEntries(sums) }] : [];
    return { text: write(columns, [...rows, ...last], style), language: style.language, expected };
  });

test('a crew list gives exactly its people or a question', () => holds(crews, peopleList, 2));
