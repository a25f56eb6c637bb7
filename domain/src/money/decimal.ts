/** An exact amount as a decimal string, such as `"1500.00"`. Arithmetic goes through integers, never floats. */
export type Money = string;

export const zero: Money = '0.00';

/** `"12.5"` at 2 places is `1250n`. */
export function toUnits(decimal: string, places: number): bigint {
  const [whole = '', fraction = ''] = decimal.split('.');
  if (fraction.length > places) throw new RangeError(`More than ${places} decimals`);
  return BigInt(whole + fraction.padEnd(places, '0'));
}

export function fromUnits(units: bigint, places: number): string {
  const digits = (units < 0n ? -units : units).toString().padStart(places + 1, '0');
  return `${units < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

export const toCents = (money: Money): bigint => toUnits(money, 2);
export const fromCents = (cents: bigint): Money => fromUnits(cents, 2);

export const sum = (amounts: readonly Money[]): Money =>
  fromCents(amounts.reduce((total, amount) => total + toCents(amount), 0n));
export const add = (...amounts: Money[]): Money => sum(amounts);
export const subtract = (from: Money, amount: Money): Money => fromCents(toCents(from) - toCents(amount));
export const negate = (amount: Money): Money => subtract(zero, amount);
export const signOf = (amount: Money): number => Math.sign(Number(toCents(amount)));
export const compare = (a: Money, b: Money): number => signOf(subtract(a, b));
export const absolute = (amount: Money): Money => (signOf(amount) < 0 ? negate(amount) : amount);
export const lesser = (a: Money, b: Money): Money => (compare(a, b) <= 0 ? a : b);
export const greater = (a: Money, b: Money): Money => (compare(a, b) >= 0 ? a : b);

/** `amount × numerator ÷ denominator`, rounded once, half up. None of them may be negative. */
export const scale = (amount: Money, numerator: bigint, denominator: bigint): Money =>
  fromCents((toCents(amount) * numerator * 2n + denominator) / (denominator * 2n));
