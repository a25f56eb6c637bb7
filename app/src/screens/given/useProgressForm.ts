import type { Day } from '@timesheet/domain/calendar/dates';
import { progressRoutes, type Assignment } from '@timesheet/domain/given/contract';
import {
  jobOn,
  measuresOf,
  quantityOfProgress,
  revisionFor,
  valueOfProgress,
  type Measure,
  type Measurement,
} from '@timesheet/domain/given/progress';
import { add, signOf, type Money } from '@timesheet/domain/money/decimal';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { decimalIn } from '@/components/form/NumberInput';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';

/** Each measure has its own field, so that a figure is never read in another. */
interface ProgressValues extends Record<Measure, string>, Omit<Measurement, 'figure'> {
  date: Day;
  description: string;
  /** The revision that the user has agreed to. It counts only while the entry needs just that. */
  revise_to: Money | null;
}

interface Entry {
  /** The job as it stood on the entry's date. */
  dated: Assignment;
  /** What the entry is worth, once its figure can be read. */
  value?: Money;
  quantity?: string;
  /** The agreed amount that it needs, if that is more than there is. */
  needed?: Money;
}

interface ProgressForm extends Entry {
  form: SaveForm<ProgressValues>;
  /** With the progress that the form opened with, or that the user has since been shown. */
  job: Assignment;
  values: ProgressValues;
  /** The user has changed an earlier entry by this much. */
  shiftProgress(change: Money): void;
}

export function useProgressForm(latest: Assignment, onClose: () => void): ProgressForm {
  const { t, money } = useLocale();
  const [progress, setProgress] = useState(latest.progress);
  const job = { ...latest, progress };
  const entries =
    useAll(signOf(progress) > 0 && call(progressRoutes.list, { query: { assignment_id: job.id } })).data ?? [];

  function entryOf(values: ProgressValues): Entry {
    const dated = jobOn(job, entries, values.date);
    const figure = decimalIn(values[values.measure]);
    if (!figure || !measuresOf(dated).includes(values.measure)) return { dated };
    const value = valueOfProgress(dated, { ...values, figure });
    const quantity = quantityOfProgress(dated, { ...values, figure });
    return { dated, value, quantity, needed: revisionFor(job, entries, values.date, value) };
  }

  const form: SaveForm<ProgressValues> = useSaveForm({
    defaults: {
      measure: measuresOf(job).includes('quantity') ? 'quantity' : 'amount',
      span: 'since',
      quantity: '',
      percent: '',
      amount: '',
      date: useToday(),
      description: '',
      revise_to: null,
    },
    request(values: ProgressValues) {
      const { measure, date, description, revise_to } = values;
      const refuse = (type: string): undefined => void form.setError(measure, { type }, { shouldFocus: true });
      const { dated, value: amount, quantity, needed } = entryOf(values);
      if (!amount) return refuse('required');
      if (signOf(amount) <= 0) return refuse('must_be_positive');
      if (needed && needed !== revise_to) return refuse('progress_past_agreed');
      const entry = { assignment_id: job.id, date, amount, quantity, description, expected_progress: progress };
      const revision = needed && { revise_to: needed, expected_agreed: dated.agreed_amount };
      return call(progressRoutes.create, { body: { ...entry, ...(revision || undefined) } });
    },
    onSaved({ amount }) {
      showToast({ message: t('progress.saved', { name: job.description.slice(0, 80), amount: money(amount) }) });
      onClose();
    },
    onRefused: ({ code, params }) => code === 'progress_moved' && setProgress(params.progress ?? progress),
  });
  const values = useWatch({ control: form.control }) as ProgressValues;

  return { form, job, values, ...entryOf(values), shiftProgress: (change) => setProgress(add(progress, change)) };
}
