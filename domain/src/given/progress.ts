import type { Day } from '../calendar/dates';
import {
  absolute,
  add,
  compare,
  fromUnits,
  scale,
  signOf,
  subtract,
  sum,
  toCents,
  toUnits,
  type Money,
} from '../money/decimal';
import type { Assignment, ProgressEntry } from './contract';

export type MeasuredJob = Pick<Assignment, 'agreed_amount' | 'quantity' | 'progress' | 'measured_quantity'>;
export type Measure = 'quantity' | 'percent' | 'amount';

/** What was typed on site: the work since the last entry, or all of it so far. */
export interface Measurement {
  measure: Measure;
  span: 'since' | 'total';
  figure: string;
}

const wholeIn = ({ quantity }: MeasuredJob, measure: Exclude<Measure, 'amount'>): bigint =>
  toUnits(measure === 'percent' ? '100' : (quantity ?? '0'), 3);

export const measuresOf = (job: MeasuredJob): Measure[] => [
  ...(['quantity', 'percent'] as const).filter(
    (measure) => signOf(job.agreed_amount) > 0 && wholeIn(job, measure) > 0n,
  ),
  'amount',
];

const roundingSlack: Money = '0.05';

/** The quantity that a new entry adds, where it was measured as one. */
export function quantityOfProgress(job: MeasuredJob, { measure, span, figure }: Measurement): string | undefined {
  if (measure !== 'quantity') return undefined;
  return fromUnits(toUnits(figure, 3) - (span === 'total' ? toUnits(quantityDone(job) ?? '0', 3) : 0n), 3);
}

/**
 * The value of a new entry. A quantity is priced as its share of the agreed amount, which wins over the unit price.
 * Earlier entries keep their own value, whatever the price has become.
 */
export function valueOfProgress(job: MeasuredJob, measurement: Measurement): Money {
  const { measure, span } = measurement;
  const figure = quantityOfProgress(job, measurement) ?? measurement.figure;
  const value = measure === 'amount' ? figure : scale(job.agreed_amount, toUnits(figure, 3), wholeIn(job, measure));
  if (span === 'total' && measure !== 'quantity') return subtract(value, job.progress);
  // Three thirds, each rounded, must come to the whole.
  const rest = subtract(job.agreed_amount, job.progress);
  const isLast =
    measure !== 'amount' && signOf(rest) > 0 && compare(absolute(subtract(rest, value)), roundingSlack) <= 0;
  return isLast ? rest : add(value);
}

/** A value of work as a quantity or a percentage, if the job has that measure. */
export function measureOfWork(job: MeasuredJob, value: Money, measure: Exclude<Measure, 'amount'>): string | undefined {
  if (!measuresOf(job).includes(measure)) return undefined;
  const [agreed, step] = [toCents(job.agreed_amount), measure === 'percent' ? 100n : 1n];
  return fromUnits(((toCents(value) * wholeIn(job, measure) * 2n + agreed * step) / (agreed * step * 2n)) * step, 3);
}

/** What was measured. Entries from before the job had a quantity count as their share of it. */
export const quantityDone = (job: MeasuredJob): string | undefined =>
  job.measured_quantity ?? measureOfWork(job, job.progress, 'quantity');

export const addQuantities = (quantities: readonly string[]): string =>
  fromUnits(
    quantities.reduce((total, quantity) => total + toUnits(quantity, 3), 0n),
    3,
  );

/** The job with the terms that held on a day. */
export function withTermsOn(job: Assignment, day: Day): Assignment {
  const { agreed_amount, quantity, unit_price } = job.earlier_terms.find(({ until }) => day <= until) ?? job;
  return { ...job, agreed_amount, quantity, unit_price };
}

type Entry = Pick<ProgressEntry, 'date' | 'amount' | 'quantity'>;

/** The job as it stood at the end of a day: its terms then, and its progress without the later `entries`. */
export function jobOn(job: Assignment, entries: readonly Entry[], day: Day): Assignment {
  const later = entries.filter(({ date }) => date > day);
  const quantities = entries.filter(({ date }) => date <= day).map(({ quantity }) => quantity);
  return {
    ...withTermsOn(job, day),
    progress: subtract(job.progress, sum(later.map(({ amount }) => amount))),
    ...(entries.length > 0 && {
      measured_quantity: quantities.every((quantity) => quantity !== null) ? addQuantities(quantities) : null,
    }),
  };
}

/** The amount that a job must be revised to from `day` to hold `value` more, if what is agreed then is too little. */
export function revisionFor(job: Assignment, entries: readonly Entry[], day: Day, value: Money): Money | undefined {
  const held = job.earlier_terms.find(({ until }) => day <= until);
  const needed = add(held ? jobOn(job, entries, held.until).progress : job.progress, value);
  return compare(needed, (held ?? job).agreed_amount) > 0 ? needed : undefined;
}

/** What Done would count as done beyond a job's progress. Nothing for a job that was never measured. */
export function unmeasuredRest({
  agreed_amount,
  progress,
}: Pick<MeasuredJob, 'agreed_amount' | 'progress'>): Money | undefined {
  const rest = subtract(agreed_amount, progress);
  return signOf(progress) > 0 && signOf(rest) > 0 ? rest : undefined;
}
