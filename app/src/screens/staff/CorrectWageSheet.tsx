import type { Period } from '@timesheet/domain/calendar/dates';
import { wageRoutes, type Wage } from '@timesheet/domain/staff/contract';
import { periodOfChange, replacementOf } from '@timesheet/domain/staff/rules';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { HistoryButton } from '@/components/HistoryButton';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useRecordForm } from '@/hooks/useRecordForm';
import { CorrectionNotice } from './WageNotices';
import { describePeriod } from './wages';

interface Props {
  wage: Wage;
  wages: readonly Wage[];
  /** After a correction or a removal, with the past days that the wage covered. */
  onSaved(period: Period | undefined): Promise<void>;
  onClose(): void;
}

export function CorrectWageSheet({ wage, wages, onSaved, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const period = periodOfChange(wages, wage.from_date, useToday());
  const replacement = replacementOf(wages, wage);

  const form = useRecordForm({
    routes: wageRoutes,
    row: wage,
    valuesOf: (row = wage) => ({ amount: row.amount }),
    bodyOf: (values) => values,
    onSaved: () => onSaved(period),
  });

  const removeFor = (other: Wage): Promise<void> =>
    form.remove(
      {
        title: t('wages.removeTitle', { wage: money((form.row ?? wage).amount) }),
        message: t('wages.removeMessage', { other: money(other.amount), period: describePeriod(locale, wage) }),
      },
      () => onSaved(period),
    );

  return (
    <FormSheet
      form={form}
      title={t('wages.correct')}
      actions={<HistoryButton rowId={wage.id} />}
      onDelete={replacement && (() => removeFor(replacement))}
      onClose={onClose}
    >
      <NumberField form={form} name="amount" label={t('staff.dailyWage')} autoFocus />
      <CorrectionNotice wage={wage} />
    </FormSheet>
  );
}
