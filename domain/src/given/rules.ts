import { signOf, subtract, type Money } from '../money/decimal';

/** By how much a work item is given for more than the client pays, if it is and the price may be seen. */
export function overClientPrice(agreedForItem: Money, clientPrice: Money | null): Money | undefined {
  if (clientPrice === null) return undefined;
  const excess = subtract(agreedForItem, clientPrice);
  return signOf(excess) > 0 ? excess : undefined;
}
