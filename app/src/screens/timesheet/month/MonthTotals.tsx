import { monthTotals, type MonthRow } from '@timesheet/domain/timesheet/month-sheet';
import { memo, type ReactElement } from 'react';
import { Figures } from '@/components/Card';
import { useLocale } from '@/hooks/useLocale';

export const MonthTotals = memo(function MonthTotals({
  rows,
  isForProject,
}: {
  rows: readonly MonthRow[];
  isForProject: boolean;
}): ReactElement {
  const { t, quantity, money } = useLocale().brief;
  const { days, overtime_hours, earned } = monthTotals(rows);
  const label = t(isForProject ? 'timesheet.month.labourCost' : 'timesheet.month.earned');
  return (
    <Figures
      figures={[
        { label: t('timesheet.month.days'), value: quantity(days) },
        { label: t('marks.overtime'), value: t('timesheet.month.hours', { hours: overtime_hours }) },
        ...(earned === null ? [] : [{ label, value: money(earned) }]),
      ]}
    />
  );
});
