import type { Assignment } from '@timesheet/domain/given/contract';
import { measureOfWork } from '@timesheet/domain/given/progress';
import type { Money } from '@timesheet/domain/money/decimal';
import { describePricing, describeQuantity } from '@/utils/describe-quantity';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

const wordPercent = ({ t, quantity }: Locale, value: string | number): string =>
  t('given.percent', { value: quantity(value) });

/** "850 m² × ₺190.00 · Retention 5%", of whichever the job has. */
export const wordTerms = (locale: Locale, { quantity, unit, unit_price, retention_percent }: Assignment): string =>
  joinFacts(
    quantity &&
      (unit_price ? describePricing(locale, quantity, unit, unit_price) : describeQuantity(locale, quantity, unit)),
    retention_percent > 0 && `${locale.t('given.retention')} ${wordPercent(locale, retention_percent)}`,
  );

/** A value of work in the job's own measures: "400 m² · 47.1%". A quantity that was `measured` wins over its share. */
export function wordMeasures(locale: Locale, job: Assignment, value: Money, measured?: string | null): string {
  const [quantity, percent] = [measured ?? measureOfWork(job, value, 'quantity'), measureOfWork(job, value, 'percent')];
  return joinFacts(quantity && describeQuantity(locale, quantity, job.unit), percent && wordPercent(locale, percent));
}

/** How much of a job is done, in its own measures. */
export const wordDone = (locale: Locale, job: Assignment): string =>
  wordMeasures(locale, job, job.done, job.done === job.progress ? job.measured_quantity : undefined);
