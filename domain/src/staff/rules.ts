import type { Day, Period } from '../calendar/dates';
import { negate, type Money } from '../money/decimal';
import type { Adjustment, Wage } from './contract';

/** The wage that covers a day, among a person's wages in date order. */
export const wageOn = (wages: readonly Wage[], day: Day): Wage | undefined =>
  wages.find(({ to_date }) => to_date === null || day <= to_date);

/** The days up to today that a wage covers. There are none while it lies in the future. */
export function pastPeriodOf({ from_date, to_date }: Pick<Wage, 'from_date' | 'to_date'>, today: Day): Period | undefined {
  return from_date <= today ? { from: from_date, to: to_date && to_date < today ? to_date : today } : undefined;
}

/** The wage that takes over the days of one that is removed: the one before it, or after it when it is the first. */
export function replacementOf(wages: readonly Wage[], removed: Wage): Wage | undefined {
  const index = wages.findIndex(({ id }) => id === removed.id);
  return wages[index === 0 ? 1 : index - 1];
}

/** What an adjustment adds to the balance. */
export const effectOf = ({ kind, amount }: Pick<Adjustment, 'kind' | 'amount'>): Money =>
  kind === 'deduction' ? negate(amount) : amount;
