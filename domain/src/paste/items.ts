import { fails, money } from '../api/fields';
import { signOf } from '../money/decimal';
import { newWorkItem, type NewWorkItem } from '../taken/contract';
import { lineTotal } from '../taken/rules';
import { foldText } from '../text/search';
import type { Columns } from './columns';
import type { Cells, ListKind } from './list';
import { proposePrices } from './price-columns';
import { rateOf } from './rate';
import type { SheetRow } from './roles';

export type ItemField = 'description' | 'unit' | 'quantity' | 'unit_price' | 'total';

const totalOf = ({ quantity, unit_price }: NewWorkItem): string => lineTotal(quantity, unit_price);

const usualUnit =
  /^(m|mt|m[23²³]|mtul|kg|ton|t|lt|ad|adet|takim|tk|gun|saat|sefer|goturu|nr|no|pcs|ea|item|sum|ls|day)\.?$/;

/** Takes the unit out of a quantity such as "100 m2", and of a price such as "80 TL/m2". */
function withUnitApart(row: SheetRow<ItemField>): SheetRow<ItemField> {
  const cells = { ...row.cells };
  const [, quantity, unit = ''] = /^([\d.,]+) ?(\p{L}.*)$/u.exec(cells.quantity ?? '') ?? [];
  if (usualUnit.test(foldText(unit))) Object.assign(cells, { quantity, unit: cells.unit ?? unit });
  const [price, per] = cells.unit_price?.split('/') ?? [];
  if (per && foldText(per) === foldText(cells.unit ?? '')) cells.unit_price = price;
  return { ...row, cells };
}

/** An amount stands in for a missing price, and an amount alone is a lump sum. */
function pricingOf({ quantity, unit_price, total }: Cells<ItemField>, columns: Columns<ItemField>): Cells<ItemField> {
  const amount = total && signOf(total) !== 0 ? total : undefined;
  // A formula leaves a zero in the price of a row whose amount was typed.
  const price = amount && unit_price && signOf(unit_price) === 0 ? undefined : unit_price;
  const isLump = amount ? (price ?? amount) === amount : !columns.includes('quantity');
  const count = quantity ?? (isLump ? '1.000' : undefined);
  return { quantity: count, unit_price: price ?? rateOf(amount, count) };
}

export const itemList: ListKind<ItemField, NewWorkItem> = {
  columns: {
    description: {
      type: 'text',
      headings: `işin tanımı, iş tanımı, işin adı, işin cinsi, iş kalemi, iş kalemi adı, iş kaleminin adı,
        iş kaleminin adı ve kısa açıklaması, imalatın cinsi, imalatın adı, imalatın tanımı, imalat adı, imalat tanımı,
        imalat cinsi, imalat, yapılacak iş, yapılan iş, yapılacak işin cinsi, poz tanımı, poz adı, poz açıklaması, tanım,
        tanımı, malzeme adı, malzemenin cinsi, ürün adı, cinsi, description, item description, work description,
        description of work, description of works, desc, descr, particulars, work item, item name, açıklama, açıklaması,
        malzeme, ürün, hizmet, kalem, iş, work, works, task, scope, material, product, service, details, name, adı, item`,
    },
    unit: {
      type: 'text',
      headings: 'birim, birimi, ölçü birimi, ölçü, brm, br, unit, unit of measure, uom, um, units',
      looksLike: usualUnit,
    },
    quantity: {
      type: 'quantity',
      headings: `miktar, miktarı, mik, mikt, metraj, metrajı, keşif miktarı, toplam miktar, quantity, qty, qnty, quant, quan,
        total quantity, adet, adedi`,
    },
    unit_price: {
      type: 'money',
      headings: `toplam birim fiyat, teklif birim fiyatı, teklif edilen birim fiyat, birim fiyat, birim fiyatı, b fiyat,
        b fiyatı, br fiyat, br fiyatı, brm fiyat, brm fiyatı, birim f, birim fyt, bf, unit price, unit rate, price per unit,
        price unit, u price, up, rate, fiyat, fiyatı, price, unit cost`,
    },
    total: {
      type: 'money',
      isCheck: true,
      headings: `tutar, tutarı, toplam tutar, toplam tutarı, toplam fiyat, toplam, line total, total price, total amount,
        total cost, total, amount, amt`,
    },
  },
  label: 'description',
  product: { count: 'quantity', rate: 'unit_price', amount: 'total' },
  isBill: true,
  propose: proposePrices,
  // A formula leaves zeros beside a section's heading.
  isEntry: ({ unit, quantity, unit_price, total }) =>
    !!(unit && quantity) || [quantity, unit_price, total].some((cell) => cell && !/^\W*0[0\W]*(TL)?$/.test(cell)),
  isCertain: ({ unit, quantity, unit_price }) => !!quantity && !!(unit ?? unit_price),
  detail: 'unit',
  withRemarks: (rows) => rows.map(withUnitApart),
  rowOf: ({ description, unit = '', ...figures }, _, columns) => ({
    description,
    unit,
    ...pricingOf(figures, columns),
  }),
  schema: newWorkItem.refine((item) => money.safeParse(totalOf(item)).success, {
    ...fails('amount_too_large', 'unit_price'),
    when: ({ issues }) => issues.length === 0,
  }),
  nameOf: ({ description }) => description,
  sums: [{ field: 'total', ofRow: totalOf, stated: ({ total }) => total }],
};
