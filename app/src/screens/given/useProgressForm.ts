import type { Day } from '@timesheet/domain/calendar/dates';
import { assignmentRoutes, progressRoutes, type Assignment } from '@timesheet/domain/given/contract';
import {
  measureOfWork,
  measuresOf,
  valueOfProgress,
  type Measure,
  type Measurement,
} from '@timesheet/domain/given/progress';
import { add, compare, signOf, type Money } from '@timesheet/domain/money/decimal';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { decimalIn } from '@/components/form/NumberInput';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import { showToast } from '@/services/overlays';

/** Each measure has its own field, so that a figure is never read in another. */
interface ProgressValues extends Record<Measure, string>, Omit<Measurement, 'figure'> {
  date: Day;
  description: string;
}

interface ProgressForm {
  form: SaveForm<ProgressValues>;
  /** As the form opened with it, or as the user has since been shown it. */
  job: Assignment;
  values: ProgressValues;
  /** What the entry is worth, once its figure can be read. */
  value: Money | undefined;
  /** Raises the agreed amount, and the quantity with it, so that the price of a unit holds. */
  reviseTo(amount: Money): void;
  /** The user has changed an earlier entry by this much. */
  shiftProgress(change: Money): void;
}

function valueOf(job: Assignment, values: ProgressValues): Money | undefined {
  const figure = decimalIn(values[values.measure]);
  return figure && measuresOf(job).includes(values.measure) ? valueOfProgress(job, { ...values, figure }) : undefined;
}

export function useProgressForm(opened: Assignment, onClose: () => void): ProgressForm {
  const { t, money } = useLocale();
  const [job, setJob] = useState(opened);

  function showFresh({ code, params, current }: ApiError): void {
    if (code === 'stale_version') setJob({ ...(current as Assignment), progress: job.progress });
    if (code === 'progress_moved') setJob({ ...job, progress: params.progress ?? job.progress });
    if (code === 'progress_past_agreed') setJob({ ...job, agreed_amount: params.agreed ?? job.agreed_amount });
  }

  const form: SaveForm<ProgressValues> = useSaveForm({
    defaults: {
      measure: measuresOf(opened).includes('quantity') ? 'quantity' : 'amount',
      span: 'since',
      quantity: '',
      percent: '',
      amount: '',
      date: useToday(),
      description: '',
    },
    request(values: ProgressValues) {
      const { measure, date, description } = values;
      const refuse = (type: string): undefined => void form.setError(measure, { type }, { shouldFocus: true });
      const amount = valueOf(job, values);
      if (!amount) return refuse('required');
      if (signOf(amount) <= 0) return refuse('must_be_positive');
      if (compare(add(job.progress, amount), job.agreed_amount) > 0) return refuse('progress_past_agreed');
      const body = { assignment_id: job.id, date, amount, description, expected_progress: job.progress };
      return call(progressRoutes.create, { body });
    },
    onSaved({ amount }) {
      showToast({ message: t('progress.saved', { name: job.description.slice(0, 80), amount: money(amount) }) });
      onClose();
    },
    onRefused: showFresh,
  });
  const values = useWatch({ control: form.control }) as ProgressValues;

  function reviseTo(agreed_amount: Money): void {
    const quantity = measureOfWork(job, agreed_amount, 'quantity');
    const request = call(assignmentRoutes.update, {
      id: job.id,
      body: { agreed_amount, quantity, version: job.version },
    });
    void form.saver.save(request, {
      subject: 'revision',
      onSaved(revised) {
        // A percentage would mean more of the new amount, so the entry is kept as money.
        if (values.measure === 'percent') {
          form.setValue('amount', values.span === 'total' ? agreed_amount : (valueOf(job, values) ?? ''));
          form.setValue('measure', 'amount');
        }
        setJob({ ...revised, progress: job.progress });
        form.clearErrors();
      },
      onRefused: showFresh,
    });
  }

  return {
    form,
    job,
    values,
    value: valueOf(job, values),
    reviseTo,
    shiftProgress: (change) => setJob({ ...job, progress: add(job.progress, change) }),
  };
}
