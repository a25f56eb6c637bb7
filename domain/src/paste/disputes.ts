import { check } from '../api/field-errors';
import { add, scale, signOf, sum, toCents, toUnits, type Money } from '../money/decimal';
import type { ListKind } from './list';
import { asking, type AmountsQuestion, type Answers } from './reading';
import type { PastedRow } from './rows';
import { agrees, type OwnTotal } from './totals';

type Rows<Field extends string, Row> = PastedRow<Field, Row>[];

export const totalOf = <Field extends string, Row>(rows: Rows<Field, Row>, amountOf: (row: Row) => Money): Money =>
  sum(rows.flatMap(({ row, isLeftOut }) => (row && !isLeftOut ? [amountOf(row)] : [])));

/** With the prices that give the sheet's own amounts, less their share of a discount. Nothing if one cannot. */
function repriced<Field extends string, Row>(
  rows: Rows<Field, Row>,
  { added, net, hasDiscount }: OwnTotal,
  kind: ListKind<Field, Row>,
): Rows<Field, Row> | undefined {
  const isShared = hasDiscount && signOf(net) > 0 && signOf(added) > 0;
  const [share, whole] = isShared ? [toCents(net), toCents(added)] : [1n, 1n];
  const priced = rows.map((pasted) => {
    const { row, dispute, isLeftOut } = pasted;
    if (!row || isLeftOut || !(dispute ?? isShared)) return pasted;
    const own = dispute?.own ?? kind.sums[0].ofRow(row);
    const count = toUnits((row as Record<string, string>)[kind.product.count] ?? '0', 3);
    if (count === 0n) return signOf(own) === 0 ? pasted : undefined;
    const checked = check(kind.schema, { ...row, [kind.product.rate]: scale(own, share * 1000n, whole * count) });
    return checked.fields ? undefined : { ...pasted, row: checked.value };
  });
  return priced.every((row) => row !== undefined) ? priced : undefined;
}

/** One question for all that the sheet's own amounts and totals say against its rows. */
export function settleDisputes<Field extends string, Row>(
  rows: Rows<Field, Row>,
  owns: OwnTotal[],
  kind: ListKind<Field, Row>,
  answers: Answers | undefined,
): { rows: Rows<Field, Row>; question?: AmountsQuestion<Field> } {
  const disputes = rows.flatMap(({ dispute, isLeftOut }) => (dispute && !isLeftOut ? [dispute] : []));
  const sums = kind.sums.flatMap(({ field, ofRow }, at) => {
    const own = owns[at];
    const mended = sum(rows.flatMap(({ row }) => (row ? [ofRow(row)] : [])));
    return own ? [{ field, total: totalOf(rows, ofRow), mended, ...own }] : [];
  });
  // A row that the user has mended, left out or taken in is no reason to ask.
  const differing = sums.find(
    ({ total, added, mended, net, unexplained }) =>
      ![added, mended, total].some((made) => agrees(made, net, rows.length)) || unexplained.length > 0,
  );
  const [main] = sums;
  if (!main || (disputes.length === 0 && !differing)) return { rows };

  const stray = differing?.unexplained[0]?.stated;
  const inRows = { total: sum(disputes.map(({ worked }) => worked)), own: sum(disputes.map(({ own }) => own)) };
  const { field, total, net } = differing ?? main;
  const figures =
    differing || kind.isBill ? { field, total, own: stray ?? net } : { field: kind.product.amount, ...inRows };

  const priced = kind.isBill && (disputes.length > 0 || main.hasDiscount) ? repriced(rows, main, kind) : undefined;
  const bySheet = priced?.some((pasted, at) => JSON.stringify(pasted.row) !== JSON.stringify(rows[at]?.row))
    ? priced
    : undefined;
  const asked = asking(
    `${add(...sums.map(({ added }) => added))} ${figures.own}`,
    bySheet ? ['rows', 'sheet'] : ['rows'],
    answers,
  );
  return {
    rows: asked.chosen === 'sheet' && bySheet ? bySheet : rows,
    question: { about: 'amounts', ...figures, repriced: bySheet && totalOf(bySheet, kind.sums[0].ofRow), ...asked },
  };
}
