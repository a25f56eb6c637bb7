import { scale, signOf, toUnits, type Money } from '../money/decimal';

/** Amount ÷ count, to the kuruş. A negative amount is passed on, to be refused as a rate. */
export function rateOf(amount: Money | undefined, count = '0'): Money | undefined {
  const units = toUnits(count, 3);
  if (!amount || units <= 0n) return undefined;
  return signOf(amount) < 0 ? amount : scale(amount, 1000n, units);
}
