import { compare, fromCents, greater, lesser, signOf, subtract, toCents, zero, type Money } from '../money/decimal';
import type { PayDayRow } from './contract';

/** One person on the pay day form. `balance` stays the one that the user saw when the amount was filled in. */
export interface PayLine extends PayDayRow {
  isTicked: boolean;
  amount: string;
  /** The user, rather than the form, set the tick. */
  isTickChosen?: boolean;
  isAmountTyped?: boolean;
  /** The balance is not what it was when the form was last filled in. */
  hasMoved?: boolean;
}

export const payWays = ['owed', 'capped', 'advance', 'down50', 'down100'] as const;

/** How the form fills in each amount that the user has not typed. */
export interface PayRule {
  way: (typeof payWays)[number];
  /** For the ways that give everyone the same, once it is typed. */
  each?: Money;
}

export const paysTheSame = ({ way }: PayRule): boolean => way === 'capped' || way === 'advance';

/** Empty where the rule has nothing to go by. */
function amountBy({ way, each }: PayRule, { to_pay }: PayDayRow): string {
  if (way === 'advance') return each ?? '';
  if (signOf(to_pay) <= 0) return '';
  if (way === 'capped') return each ? lesser(each, to_pay) : '';
  const step = { owed: 1n, down50: 5000n, down100: 10_000n }[way];
  return fromCents((toCents(to_pay) / step) * step);
}

const offer = (row: PayDayRow, rule: PayRule): PayLine => ({
  ...row,
  isTicked: signOf(row.to_pay) > 0,
  amount: amountBy(rule, row),
});

function offerAgain(row: PayDayRow, rule: PayRule, earlier: PayLine | undefined): PayLine {
  const fresh = offer(row, rule);
  if (!earlier) return { ...fresh, isTicked: false, hasMoved: true };
  const hasMoved = row.balance !== earlier.balance;
  // A fallen balance suggests that this very sum was paid elsewhere, so the user has to tick it again.
  const staysIn = earlier.isTicked && compare(row.balance, earlier.balance) >= 0;
  if (earlier.isAmountTyped) return { ...earlier, ...row, hasMoved, isTicked: staysIn };
  const { isTickChosen } = earlier;
  if (rule.way === 'advance') return { ...fresh, hasMoved, isTickChosen, isTicked: staysIn };
  if (rule.way === 'capped' && signOf(earlier.to_pay) > 0)
    return { ...fresh, hasMoved, isTickChosen, isTicked: staysIn && fresh.isTicked };
  const staysOut = !earlier.isTicked && (isTickChosen || hasMoved);
  return { ...fresh, hasMoved, isTickChosen, isTicked: fresh.isTicked && !staysOut };
}

/** Fills in the form. Filling it in again keeps what the user typed and whom they left out. */
export function fillPayLines(
  rows: readonly PayDayRow[],
  earlier?: readonly PayLine[],
  rule: PayRule = { way: 'owed' },
): PayLine[] {
  if (!earlier) return rows.map((row) => offer(row, rule));
  const earlierById = new Map(earlier.map((line) => [line.id, line]));
  return rows.map((row) => offerAgain(row, rule, earlierById.get(row.id)));
}

/** Sets every amount, and leaves the ticks alone. */
export const applyRule = (lines: readonly PayLine[], rule: PayRule): PayLine[] =>
  lines.map((line) => ({ ...line, amount: amountBy(rule, line), isAmountTyped: false }));

/** Someone whose amount was rounded down to nothing gets no payment. */
export const getsPaid = ({ isTicked, amount, isAmountTyped }: PayLine): boolean =>
  isTicked && (amount !== zero || isAmountTyped === true);

/** By how much an amount passes what the person is owed today. */
export const excessOf = ({ balance }: PayLine, amount: Money): Money =>
  greater(subtract(amount, greater(balance, zero)), zero);
