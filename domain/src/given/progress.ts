import {
  absolute,
  add,
  compare,
  fromUnits,
  scale,
  signOf,
  subtract,
  toCents,
  toUnits,
  type Money,
} from '../money/decimal';
import type { Assignment } from './contract';

export type MeasuredJob = Pick<Assignment, 'agreed_amount' | 'quantity' | 'progress'>;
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

/** The value of a new entry. A quantity is priced as its share of the agreed amount, which wins over the unit price. */
export function valueOfProgress(job: MeasuredJob, { measure, span, figure }: Measurement): Money {
  const value = measure === 'amount' ? figure : scale(job.agreed_amount, toUnits(figure, 3), wholeIn(job, measure));
  if (span === 'total') return subtract(value, job.progress);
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
