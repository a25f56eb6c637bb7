import { absolute, subtract, sum, zero, type Money } from '../money/decimal';
import { isShownAs } from './arithmetic';
import type { SheetRow } from './roles';
import type { Line } from './split';
import { sumsOfBlocks, sumsOfRuns } from './sums';

/** What a sheet's own totals say of one of its sums. */
export interface OwnTotal {
  /** Of the entries' own figures. */
  added: Money;
  /** The grand total, if the sheet has one. */
  lastWord: Money | undefined;
  /** What the entries should make: after a discount, and before a tax. */
  net: Money;
  hasDiscount: boolean;
  /** Totals that no rows add up to. */
  unexplained: { line: Line; stated: Money }[];
}

export const agrees = (worked: Money, shown: Money, terms?: number): boolean =>
  isShownAs(Number(worked), Number(shown), terms);

export function ownTotalOf<Field extends string>(
  rows: SheetRow<Field>[],
  statedIn: (row: SheetRow<Field>) => Money | undefined,
): OwnTotal {
  const all = rows.map((row) => {
    const stated = row.role === 'title' || row.role === 'above' ? undefined : statedIn(row);
    return { row, role: row.role, stated, figure: Number(stated ?? 0), isEntry: row.role === 'entry' };
  });
  type Stating = (typeof all)[number];
  const isTotal = ({ role, figure }: Stating): boolean => role === 'total' && figure !== 0;
  const amountsOf = (some: Stating[], role: string): Money[] =>
    some.flatMap((row) => (row.role === role ? (row.stated ?? []) : []));
  const added = sum(amountsOf(all, 'entry'));
  const count = all.filter(({ isEntry }) => isEntry).length;

  const search = { mayBeSum: isTotal, fewestTerms: 1 };
  const runs = sumsOfRuns(all, sumsOfRuns(all, new Map(), search, 'above'), search, 'below');
  const explained = sumsOfBlocks(all, runs, isTotal);
  const isPartial = (row: Stating): boolean => explained.has(row) && !agrees(added, row.stated ?? '0', count);

  // The grand total stands under the last entry, or else over the first.
  const under = all.slice(all.findLastIndex(({ isEntry }) => isEntry) + 1);
  const over = all.slice(
    0,
    Math.max(
      0,
      all.findIndex(({ isEntry }) => isEntry),
    ),
  );
  const isGrand = (row: Stating): boolean => isTotal(row) && !isPartial(row);
  const ending = under.some(isGrand) ? under : [...over, ...under];
  const lastWord = ending.findLast(isGrand)?.stated;

  const taxAt = ending.findIndex(({ role }) => role === 'tax');
  const beforeTax = taxAt < 0 ? ending : ending.slice(0, taxAt);
  const hasDiscount = all.some(({ role, stated, figure }) => role === 'discount' && (!stated || figure !== 0));
  const discounted = subtract(added, sum(amountsOf(all, 'discount').map(absolute)));
  const closing = beforeTax.findLast((row) => isGrand(row) || (hasDiscount && row.role === 'discount'));
  const net = closing?.role === 'total' ? (closing.stated ?? discounted) : discounted;
  // Some taxes are added and some withheld.
  const taxes = Number(sum(amountsOf(ending, 'tax').map(absolute)));
  const isTaxed = Math.abs(Number(lastWord ?? net) - Number(net)) <= taxes + 1;
  const isWhole = lastWord !== undefined && agrees(added, net, count);
  const unexplained = isWhole ? [] : all.filter((row) => isTotal(row) && !explained.has(row) && !ending.includes(row));

  return {
    added,
    lastWord,
    net: isTaxed ? net : (lastWord ?? net),
    hasDiscount,
    unexplained: unexplained.map(({ row: { line }, stated = zero }) => ({ line, stated })),
  };
}
