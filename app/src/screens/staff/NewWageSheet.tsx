import type { Period } from '@timesheet/domain/calendar/dates';
import { staffRoutes, type Person, type Wage } from '@timesheet/domain/staff/contract';
import { defaultWageDate, periodOfChange } from '@timesheet/domain/staff/rules';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { NewWageNotice } from './WageNotices';

interface Props {
  person: Person;
  wages: readonly Wage[];
  /** With the past days that the wage covers. */
  onSaved(period: Period | undefined): Promise<void>;
  onClose(): void;
}

export function NewWageSheet({ person, wages, onSaved, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const [version, setVersion] = useState(person.version);
  const form = useSaveForm({
    defaults: { daily_wage: '', wage_from: defaultWageDate(wages, person.start_date, today) },
    request: (values) => call(staffRoutes.update, { id: person.id, body: { ...values, version } }),
    onSaved: (): Promise<void> => onSaved(periodOfChange(wages, form.getValues('wage_from'), today)),
    onRefused: (error) => error.code === 'stale_version' && setVersion((error.current as Person).version),
  });
  return (
    <FormSheet form={form} title={t('wages.add')} onClose={onClose}>
      <NumberField form={form} name="daily_wage" label={t('staff.dailyWage')} autoFocus />
      <DateField form={form} name="wage_from" label={t('wages.appliesFrom')} future />
      <NewWageNotice wages={wages} from={useWatch({ control: form.control, name: 'wage_from' })} />
    </FormSheet>
  );
}
