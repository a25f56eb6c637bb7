import { check } from '../api/field-errors';
import { scale, subtract, sum, toCents, toUnits, type Money } from '../money/decimal';
import type { CellReader } from './cells';
import type { Columns, SheetColumn } from './columns';
import { totalOf } from './disputes';
import type { ListKind } from './list';
import { asking, type Answers, type DiscountQuestion } from './reading';
import type { PastedRow } from './rows';
import { isBlank } from './words';

type Rows<Field extends string, Row> = PastedRow<Field, Row>[];

const discountHeading = /\b(iskonto(su)?|isk|indirimi?|tenzilat|discounts?|disc)\d?\b/;
const netHeading = /\b(net|iskontolu|indirimli|discounted|after|sonra)/;
const hundredPercent = 100_00n;

const isPercent = <Field>({ words, cells }: SheetColumn<Field>): boolean =>
  /%|\b(oran|yuzde|percent)/.test(words) || cells.some((cell) => cell.includes('%'));
const isMoney = <Field>(column: SheetColumn<Field>): boolean =>
  !isPercent(column) && /[₺$€£]|\b(tutar|amount|tl)/.test(column.words);

/** A bill's columns of discounts that nothing else accounts for, since it has neither amounts nor net prices. */
export function looseDiscounts<Field extends string, Row>(
  sheet: SheetColumn<Field>[],
  columns: Columns<Field>,
  { isBill, product }: ListKind<Field, Row>,
): SheetColumn<Field>[] {
  const isNet = ({ at, words, holds }: SheetColumn<Field>): boolean =>
    columns[at] === product.amount ? holds === 'figures' : columns[at] === product.rate && netHeading.test(words);
  if (!isBill || sheet.some(isNet)) return [];
  return sheet.filter(
    ({ at, words, cells }) =>
      !columns[at] &&
      discountHeading.test(words) &&
      !netHeading.test(words) &&
      cells.some((cell) => /[1-9]/.test(cell)),
  );
}

/** Asks whether the discounts come off the prices: as percentages, one after another, or as money off each row. */
export function settleDiscounts<Field extends string, Row>(
  rows: Rows<Field, Row>,
  discounts: SheetColumn<Field>[],
  kind: ListKind<Field, Row>,
  { reader, answers }: { reader: CellReader<Field>; answers: Answers | undefined },
): { rows: Rows<Field, Row>; question?: DiscountQuestion } {
  if (discounts.length === 0) return { rows };
  const { count, rate } = kind.product;
  const amountOf = kind.sums[0].ofRow;

  function figureIn(cell: string | undefined): Money | undefined {
    const found = isBlank(cell) ? { value: '0' } : reader.read(rate, (cell ?? '').replace(/[%\s-]/g, ''));
    return 'value' in found ? found.value : undefined;
  }

  /** Nothing if some row cannot be read so. */
  function pricedBy(
    used: SheetColumn<Field>[],
    priceOf: (row: Row, figures: Money[]) => Money | undefined,
  ): Rows<Field, Row> | undefined {
    const priced = rows.map((pasted) => {
      const { row, line, isLeftOut } = pasted;
      if (!row || isLeftOut) return pasted;
      const figures = used.map(({ at }) => figureIn(line.cells[at]));
      const price = figures.every((figure) => figure !== undefined) && priceOf(row, figures);
      const checked = price ? check(kind.schema, { ...row, [rate]: price }) : undefined;
      return !checked || checked.fields ? undefined : { ...pasted, row: checked.value };
    });
    return used.length > 0 && priced.every((row) => row !== undefined) ? priced : undefined;
  }

  const valueOf = (row: Row, field: Field): string => (row as Record<string, string>)[field] ?? '0';
  const percent = pricedBy(
    discounts.filter((column) => !isMoney(column)),
    (row, figures) => {
      const shares = figures.map((figure) => hundredPercent - toCents(figure));
      if (shares.some((share) => share < 0n)) return undefined;
      const kept = shares.reduce((product, share) => product * share, 1n);
      return scale(valueOf(row, rate), kept, hundredPercent ** BigInt(shares.length));
    },
  );
  const money = pricedBy(
    discounts.filter((column) => !isPercent(column)),
    (row, figures) => {
      const units = toUnits(valueOf(row, count), 3);
      return units === 0n ? valueOf(row, rate) : scale(subtract(amountOf(row), sum(figures)), 1000n, units);
    },
  );

  const options = (['rows', 'percent', 'money'] as const).flatMap((reading) => {
    const priced = { rows, percent, money }[reading];
    return priced ? [{ reading, rows: priced, total: totalOf(priced, amountOf) }] : [];
  });
  const offered = options.filter(({ total }, at) => options.findIndex((other) => other.total === total) === at);
  const headings = discounts.map(({ heading }) => heading).join(', ');
  const readings = offered.map(({ reading }) => reading);
  const asked = asking(`discount ${headings} ${rows[0]?.key}`, readings, answers);
  return {
    rows: offered.find(({ reading }) => reading === asked.chosen)?.rows ?? rows,
    question: { about: 'discount', headings, totals: offered.map(({ total }) => total), ...asked, readings },
  };
}
