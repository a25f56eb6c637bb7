import { compare, signOf } from '../money/decimal';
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

function offer(row: PayDayRow): PayLine {
  const isOwed = signOf(row.to_pay) > 0;
  return { ...row, isTicked: isOwed, amount: isOwed ? row.to_pay : '' };
}

function offerAgain(row: PayDayRow, earlier: PayLine | undefined): PayLine {
  const fresh = offer(row);
  if (!earlier) return { ...fresh, isTicked: false, hasMoved: true };

  const hasMoved = row.balance !== earlier.balance;
  if (earlier.isAmountTyped) {
    // A fallen balance suggests that this very payment was made elsewhere, so the user has to tick it again.
    const hasFallen = compare(row.balance, earlier.balance) < 0;
    return { ...earlier, ...row, hasMoved, isTicked: earlier.isTicked && !hasFallen };
  }
  const staysOut = !earlier.isTicked && (earlier.isTickChosen || hasMoved);
  return { ...fresh, hasMoved, isTickChosen: earlier.isTickChosen, isTicked: fresh.isTicked && !staysOut };
}

/** Fills in the form. Filling it in again keeps what the user typed and whom they left out. */
export function fillPayLines(rows: readonly PayDayRow[], earlier?: readonly PayLine[]): PayLine[] {
  if (!earlier) return rows.map(offer);
  const earlierById = new Map(earlier.map((line) => [line.id, line]));
  return rows.map((row) => offerAgain(row, earlierById.get(row.id)));
}
