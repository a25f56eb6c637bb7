import type { Assignment } from '@timesheet/domain/given/contract';
import { quantityDone } from '@timesheet/domain/given/progress';
import type { Money } from '@timesheet/domain/money/decimal';

/** A job's price as its form holds it. */
export interface Terms {
  agreed_amount: string;
  quantity: string;
  unit: string;
  unit_price: string;
  retention_percent: string;
}

type TermFields = Pick<Assignment, keyof Terms>;

export const termsOf = (job: Partial<TermFields>): Terms => ({
  agreed_amount: job.agreed_amount ?? '',
  quantity: job.quantity ?? '',
  unit: job.unit ?? '',
  unit_price: job.unit_price ?? '',
  retention_percent: job.retention_percent ? String(job.retention_percent) : '',
});

export const bodyWithTerms = <Values extends Terms>(values: Values): Omit<Values, keyof Terms> & TermFields => ({
  ...values,
  quantity: values.quantity || null,
  unit: values.unit || null,
  unit_price: values.unit_price || null,
  retention_percent: Number(values.retention_percent),
});

/** The terms that close a job at what was measured. */
export const measuredTerms = (job: Assignment): { agreed_amount: Money; quantity?: string } => ({
  agreed_amount: job.progress,
  quantity: quantityDone(job),
});
