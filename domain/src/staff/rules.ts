import type { Day, Period } from '../calendar/dates';
import { negate, type Money } from '../money/decimal';
import type { Adjustment, Wage } from './contract';

/** The wage that covers a day, among a person's wages in date order. */
export const wageOn = (wages: readonly Wage[], day: Day): Wage | undefined =>
  wages.find(({ to_date }) => to_date === null || day <= to_date);

/** The date that a form offers for a new wage. */
export const defaultWageDate = (wages: readonly Wage[], startDate: Day, today: Day): Day =>
  wages.some((wage) => wage.has_entries) ? today : startDate;

/** The days up to today that a wage set from this date covers. There are none while the date lies ahead. */
export function periodOfChange(wages: readonly Wage[], from: Day, today: Day): Period | undefined {
  const last = wageOn(wages, from)?.to_date ?? today;
  return from <= today ? { from, to: last < today ? last : today } : undefined;
}

/** The wage that takes over the days of one that is removed: the one before it, or after it when it is the first. */
export function replacementOf(wages: readonly Wage[], removed: Wage): Wage | undefined {
  const index = wages.findIndex(({ id }) => id === removed.id);
  return wages[index === 0 ? 1 : index - 1];
}

/** What an adjustment adds to the balance. */
export const effectOf = ({ kind, amount }: Pick<Adjustment, 'kind' | 'amount'>): Money =>
  kind === 'deduction' ? negate(amount) : amount;
