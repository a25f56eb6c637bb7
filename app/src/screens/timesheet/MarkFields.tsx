import { isOvertimeAllowed, withDayType, type Mark } from '@timesheet/domain/timesheet/rules';
import type { ReactElement } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useLocale } from '@/hooks/useLocale';
import { DayTypeControl } from './DayTypeControl';
import { OvertimeControl } from './OvertimeControl';

/** A day type and its overtime, as the fields of a form. */
export function MarkFields({ mark, onChange }: { mark: Mark; onChange(mark: Mark): void }): ReactElement {
  const { t, problem } = useLocale();
  const error = isOvertimeAllowed(mark.overtime_hours) ? undefined : problem({ code: 'overtime_range' });
  return (
    <>
      <FieldFrame label={t('timesheet.dayType')}>
        <DayTypeControl spelledOut value={mark.day_type} onChange={(dayType) => onChange(withDayType(mark, dayType))} />
      </FieldFrame>
      {mark.day_type !== 'absent' && (
        <FieldFrame label={t('marks.overtime')} error={error}>
          <OvertimeControl mark={mark} onChange={onChange} />
        </FieldFrame>
      )}
    </>
  );
}
