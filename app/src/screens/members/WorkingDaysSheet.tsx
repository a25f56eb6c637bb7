import { companyRoutes, type Company } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormSheet } from '@/components/form/FormSheet';
import { useField } from '@/components/form/useField';
import { WeekdaysInput } from '@/components/form/WeekdaysInput';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useWorkingDays } from '@/hooks/useWorkingDays';
import { wordWeekdays } from '@/utils/weekdays';

/** A digit a day, since a form compares its values to tell who changed what. */
type Values = { working_days: string };
const weekdaysIn = (digits: string): number[] => [...digits].map(Number);

export function WorkingDaysSheet({ onClose }: { onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const company: Company = { ...useMe().company, working_days: [...useWorkingDays()] };
  const form = useRecordForm({
    routes: { update: companyRoutes.update },
    row: company,
    valuesOf: ({ working_days }: Company = company): Values => ({ working_days: working_days.join('') }),
    bodyOf: ({ working_days }) => ({ working_days: weekdaysIn(working_days) }),
    onSaved: onClose,
  });
  const label = t('settings.company.workingDays');
  const { value, onChange, frame } = useField<Values, string>({ form, name: 'working_days', label }, (digits) =>
    wordWeekdays(locale, weekdaysIn(digits)),
  );
  return (
    <FormSheet form={form} title={label} onClose={onClose}>
      <FieldFrame hint={t('settings.company.workingDaysHint')} error={frame.error} warning={frame.warning}>
        <WeekdaysInput value={weekdaysIn(value)} onChange={(weekdays) => onChange(weekdays.join(''))} />
      </FieldFrame>
    </FormSheet>
  );
}
