import type { Period } from '@timesheet/domain/calendar/dates';
import type { Person, Wage } from '@timesheet/domain/staff/contract';
import { raiseRoute } from '@timesheet/domain/staff/raise';
import { defaultWageDate, periodOfChange, wageOn } from '@timesheet/domain/staff/rules';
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
  // The save is checked against the wages that the user saw, which no refresh replaces.
  const [seen, setSeen] = useState<readonly Wage[] | undefined>(wages);
  const form = useSaveForm({
    defaults: { from: defaultWageDate(wages, person.start_date, today), wages: [{ amount: '' }] },
    title: `${t('wages.add')}: ${person.name}`,
    request({ from, wages: typed }) {
      const expected_amount = wageOn(seen ?? wages, from)?.amount;
      return call(raiseRoute, {
        body: { from, wages: typed.map(({ amount }) => ({ staff_id: person.id, amount, expected_amount })) },
      });
    },
    onSaved: (): Promise<void> => onSaved(periodOfChange(wages, form.getValues('from'), today)),
    onRefused: ({ code }) => code === 'wage_moved' && setSeen(undefined),
  });
  return (
    <FormSheet form={form} title={t('wages.add')} onClose={onClose}>
      <NumberField form={form} name="wages.0.amount" label={t('staff.dailyWage')} autoFocus />
      <DateField form={form} name="from" label={t('wages.appliesFrom')} future />
      <NewWageNotice wages={wages} from={useWatch({ control: form.control, name: 'from' })} />
    </FormSheet>
  );
}
