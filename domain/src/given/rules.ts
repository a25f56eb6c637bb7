import { fromUnits, signOf, subtract, toUnits, type Money } from '../money/decimal';

/** By how much a work item is given for more than the client pays, if it is and the price may be seen. */
export function overClientPrice(agreedForItem: Money, clientPrice: Money | null): Money | undefined {
  if (clientPrice === null) return undefined;
  const excess = subtract(agreedForItem, clientPrice);
  return signOf(excess) > 0 ? excess : undefined;
}

interface Share {
  /** Agreed, less the payments that name this work. */
  balance: Money;
  left_to_pay: Money;
  paid_ahead?: Money;
}

/** A job's or a project's part of the contractor's balance. */
export const shareOfBalance = ({ left_to_pay, paid_ahead = '0.00' }: Omit<Share, 'balance'>): Money =>
  subtract(left_to_pay, paid_ahead);

/** What payments that do not name this work cover of it. Negative when its own money counts on account instead. */
export const coveredByOthers = (work: Share): Money => subtract(work.balance, shareOfBalance(work));

/** What its jobs leave of a work item's quantity. */
export function quantityLeft(item: { quantity: string }, jobs: readonly { quantity: string | null }[]): string {
  const left = jobs.reduce((rest, { quantity }) => rest - toUnits(quantity ?? '0', 3), toUnits(item.quantity, 3));
  return fromUnits(left > 0n ? left : 0n, 3);
}
