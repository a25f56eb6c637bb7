import { areEqual, multiplied, productRows, sizesOf, type Figures } from './arithmetic';
import { distinct, searched, sumOf, taking, type Option, type Proposal, type SheetColumn } from './columns';
import type { ItemField } from './items';

type Column = SheetColumn<ItemField>;

/** Quantity × the sum of the prices = the sum of the amounts. */
interface Pricing {
  quantity?: Column;
  prices: Column[];
  amounts: Column[];
}

const part = /\b(malz|mlz|isci|montaj|nakliye|makine|material|labou?r|plant|supply|install|fix)/;
const adjustment = /\b(kdv|vat|tax|iskonto|isk|indirim|discount|disc)\b(?!.*(dahil|haric|incl|excl|sonra))/;
const wholeMeasure = /\b(toplam|total|m[23²³]|alan|hacim|area|volume)/;
const measure = /\b(agirli[kg]|kg|hacim|alan|weight|area)/;

// "Material + labour" is the whole.
const isPart = ({ words }: Column): boolean => words.split(/\b/).filter((word) => part.test(word)).length === 1;
const isAdjustment = ({ words, field }: Column): boolean =>
  !field && adjustment.test(words) && !/\b(incl|excl|after)/.test(words);

/** What a heading suggests, also one that is not known word for word. */
function hintOf(column: Column): ItemField | undefined {
  const { field, words, holds } = column;
  if (field) return field;
  if (holds !== 'figures' || isAdjustment(column)) return undefined;
  if (/miktar|metraj|qty|quantity/.test(words)) return 'quantity';
  if (/tutar|amount/.test(words)) return 'total';
  if (/fiyat|price|\brate|\bb\W*f\b/.test(words)) return 'unit_price';
  if (/toplam|total|bedel|\bnet\b|iskontolu|indirimli|dahil/.test(words))
    return measure.test(words) ? undefined : 'total';
  return isPart(column) ? 'unit_price' : undefined;
}

/** Two pricings are one if they have the same quantities and prices. */
function figuresIn({ quantity, prices }: Pricing): Figures {
  const [[point, comma], counts = [[], []]] = [sumOf(prices), quantity?.figures];
  return [
    [...point, ...counts[0]],
    [...comma, ...counts[1]],
  ];
}

const groupsOf = (columns: Column[], most: number): Column[][] =>
  most === 0
    ? []
    : columns.flatMap((column, at) => [
        [column],
        ...groupsOf(columns.slice(at + 1), most - 1).map((rest) => [column, ...rest]),
      ]);

/** For each column of amounts, the prices that give it in the most rows. */
function pricingsBy(quantity: Column, columns: Column[]): Pricing[] {
  const others = columns.filter(
    (column) => column !== quantity && hintOf(column) !== 'quantity' && !isAdjustment(column),
  );
  const groups = groupsOf(others, hintOf(quantity) === 'quantity' ? 3 : 2).map((prices) => ({
    prices,
    sum: sumOf(prices),
  }));
  return others.flatMap((amount) => {
    const [best] = groups
      .filter(({ prices }) => !prices.includes(amount))
      .map(({ prices, sum }) => ({ prices, rows: productRows(quantity.figures, sum, amount.figures).length }))
      .filter(({ rows }) => rows > 0)
      .sort((a, b) => b.rows - a.rows || a.prices.length - b.prices.length);
    return best ? [{ quantity, prices: best.prices, amounts: [amount] }] : [];
  });
}

/** The pricings that the sheet's amounts prove, with a material's and a labour's joined into the whole. */
function provenIn(columns: Column[]): Pricing[] {
  const named = columns.filter((column) => hintOf(column) === 'quantity');
  const counts = named.length > 0 ? named : columns.filter((column) => !column.field && !isPart(column));
  const isHeaded = ({ amounts }: Pricing): number => Number(amounts.every((column) => hintOf(column) === 'total'));
  const all = counts.flatMap((quantity) => pricingsBy(quantity, columns)).sort((a, b) => isHeaded(b) - isHeaded(a));
  const headed = all.filter(({ prices }) => prices.every((column) => column.field === 'unit_price' || isPart(column)));
  const found = distinct(headed.length > 0 && named.length === 0 ? headed : all, figuresIn);
  const parts = found.filter(({ prices }) => prices.length === 1 && prices.every(isPart));
  const wholes = found.filter((pricing) => !parts.includes(pricing));
  const joined = (some: Pricing[]): Pricing => ({
    quantity: some[0]?.quantity,
    prices: some.flatMap(({ prices }) => prices),
    amounts: some.flatMap(({ amounts }) => amounts),
  });
  if (wholes.length === 0)
    return [...new Set(parts.map(({ quantity }) => quantity))].map((quantity) =>
      joined(parts.filter((own) => own.quantity === quantity)),
    );
  const addsUpOthers = (whole: Pricing): boolean =>
    wholes.length > 2 && areEqual(sumOf(joined(wholes.filter((other) => other !== whole)).prices), sumOf(whole.prices));
  const whole = wholes.find(addsUpOthers);
  return whole ? [whole] : wholes;
}

/** Of several columns of amounts: the last that is a whole, else the parts together. */
function lastWordAmong(amounts: Column[]): Column[] {
  const wholes = amounts.filter((column) => !isPart(column));
  return wholes.length > 0 ? wholes.slice(-1) : amounts;
}

const optionOf = ({ quantity, prices, amounts }: Pricing): Option<ItemField> => [
  ...taking('quantity', quantity),
  ...taking('unit_price', ...prices),
  ...taking('total', ...amounts),
];

export function proposePrices(columns: Column[]): Proposal<ItemField>[] {
  const figures = searched(columns);
  function hinted(field: ItemField): Column[] {
    const all = columns.filter((column) => hintOf(column) === field);
    const filled = all.filter((column) => figures.includes(column));
    return filled.length > 0 ? filled : all.slice(0, 1);
  }
  const [quantities, prices, amounts] = [hinted('quantity'), hinted('unit_price'), hinted('total')];
  const unknown = figures.filter((column) => !hintOf(column) && !isAdjustment(column));
  const parts = prices.filter(isPart);
  const byHeading = distinct(
    [...prices.filter((column) => !isPart(column)).map((column) => [column]), ...(parts.length > 0 ? [parts] : [])],
    sumOf,
  );

  const proven = provenIn(figures);
  const [first] = proven;
  if (first) {
    const isUsed = (column: Column): boolean => proven.some((own) => [...own.prices, ...own.amounts].includes(column));
    const isWhole = proven.every((own) => own.prices.every((column) => hintOf(column) === 'unit_price'));
    const isPartial = first.prices.every(isPart) && parts.some((column) => !isUsed(column));
    const hasNamedAmount = first.amounts.every((column) => hintOf(column) === 'total');
    const rivals = (isWhole || hasNamedAmount) && !isPartial ? [] : byHeading.filter((group) => !group.every(isUsed));
    const pricings = distinct(
      [...proven, ...rivals.map((group) => ({ quantity: first.quantity, prices: group, amounts: [] }))],
      figuresIn,
    );
    // A progress bill has one price, and several quantities.
    const field = pricings.every((own) => areEqual(sumOf(own.prices), sumOf(first.prices))) ? 'quantity' : 'unit_price';
    if (pricings.length > 1) return [{ field, options: pricings.map(optionOf), isSure: false }];

    // A further amount, such as one after a discount, is what the rows must then agree with.
    const sizeOf = (some: Column[]): number => sizesOf(sumOf(some)).reduce((total, size) => total + size, 0);
    const isAmount = (column: Column): boolean =>
      amounts.includes(column)
        ? sizeOf([column]) * 2 > sizeOf(first.amounts) && !areEqual(column.figures, sumOf(first.prices))
        : !column.field && !isAdjustment(column) && isAbout(column, first.quantity, first.prices);
    const further = figures.filter(
      (column) => column !== first.quantity && !isUsed(column) && !isPart(column) && isAmount(column),
    );
    const option = optionOf({ ...first, amounts: further.length > 0 ? further.slice(-1) : first.amounts });
    const isMoney =
      isWhole || hasNamedAmount || ![...first.prices, ...first.amounts].some(({ words }) => measure.test(words));
    return [{ field: 'unit_price', options: [option], isSure: isMoney }];
  }

  const total = lastWordAmong(amounts);
  const hasAmounts = total.some((column) => figures.includes(column));
  const isNamed = (group: Column[]): boolean => group.length > 1 || group.every(({ field }) => field) || hasAmounts;
  const isPriced = prices.some((column) => figures.includes(column)) || (prices.length > 0 && unknown.length === 0);
  const hasPrices = isPriced || hasAmounts;
  const offered = hasPrices ? byHeading : unknown.map((column) => [column]);
  const hasRivalPart = parts.length === 1 && unknown.length > 0;
  const counts = distinct(
    quantities.length > 0 ? [...quantities, ...unknown.filter(({ words }) => wholeMeasure.test(words))] : unknown,
    (column) => column.figures,
  );
  // A sheet with prices and unexplained larger figures may keep its amounts under a heading of its own.
  const hidesAmounts = (column: Column): boolean =>
    !counts.includes(column) && byHeading.some((group) => isAbout(column, counts[0], group));
  const checks = total.length > 0 ? total : unknown.filter(hidesAmounts).slice(-1);
  return [
    { field: 'total', options: [taking('total', ...checks)], isSure: true },
    {
      field: 'quantity',
      options: [...counts.map((column) => taking('quantity', column)), ...(quantities.length > 0 ? [] : [[]])],
      isSure: quantities.length > 0 ? counts.length === 1 : counts.length === 0 && hasAmounts,
    },
    {
      field: 'unit_price',
      options: offered.map((group) => taking('unit_price', ...group)),
      isSure: hasPrices && offered.length <= 1 && offered.every(isNamed) && !hasRivalPart,
    },
  ];
}

/** Whether a column is within a discount or a tax of quantity × price in every row that has both. */
function isAbout({ figures }: Column, quantity: Column | undefined, prices: Column[]): boolean {
  const worked = quantity && multiplied(quantity.figures, sumOf(prices));
  const isNear = (mark: 0 | 1): boolean =>
    !!worked?.[mark].every((amount, row) => !amount || Math.abs((figures[mark][row] ?? 0) / amount - 1) <= 0.5);
  return isNear(0) || isNear(1);
}
