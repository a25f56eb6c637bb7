import type { Mark } from '@timesheet/domain/timesheet/rules';
import type { ReactElement } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useLocale } from '@/hooks/useLocale';
import { DayTypeControl } from './DayTypeControl';
import { OvertimeControl } from './OvertimeControl';

interface Props {
  /** What is left out shows as not chosen. */
  mark: Partial<Mark>;
  /** Gets only the part that was touched. */
  onChange(change: Partial<Mark>): void;
}

/** A day type and its overtime, as the fields of a form. */
export function MarkFields({ mark, onChange }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <FieldFrame label={t('timesheet.dayType')}>
        <DayTypeControl spelledOut value={mark.day_type} onChange={(day_type) => onChange({ day_type })} />
      </FieldFrame>
      {mark.day_type !== 'absent' && (
        <FieldFrame label={t('marks.overtime')}>
          <OvertimeControl value={mark} onChange={onChange} />
        </FieldFrame>
      )}
    </>
  );
}
