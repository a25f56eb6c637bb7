import type { Day, Period } from '@timesheet/domain/calendar/dates';
import { staffRoutes, type Person } from '@timesheet/domain/staff/contract';
import { groupIban } from '@timesheet/domain/staff/iban';
import { defaultWageDate, periodOfChange, wageOn } from '@timesheet/domain/staff/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CheckField } from '@/components/form/CheckField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField, DateInput } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { HistoryButton } from '@/components/HistoryButton';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useRecordForm } from '@/hooks/useRecordForm';
import { showToast } from '@/services/overlays';
import { ContactFields } from './ContactFields';
import { NameField } from './NameField';
import { CorrectionNotice, NewWageNotice } from './WageNotices';
import { periodToReprice, useWages } from './wages';

interface Props {
  person: Person;
  /** With the period whose saved days now differ from the wages. */
  onSaved(toReprice: Period | undefined): void;
  onDeleted(): void;
  onClose(): void;
}

interface Values extends Pick<Person, 'name' | 'start_date' | 'active'> {
  phone: string;
  iban: string;
  daily_wage: string;
  /** The wage as it was when the form was filled. */
  saved_wage: string;
  change: 'new' | 'correction';
  wage_from: Day | null;
}

function valuesOf({ name, start_date, active, daily_wage, phone, iban }: Person): Values {
  const wage = daily_wage ?? '';
  const contacts = { phone: phone ?? '', iban: iban ? groupIban(iban) : '' };
  return { name, start_date, active, ...contacts, daily_wage: wage, saved_wage: wage, change: 'new', wage_from: null };
}

export function EditPersonSheet({ person, onSaved, onDeleted, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const wages = useWages(person.id).data;
  const current = wages && wageOn(wages, today);

  /** A correction is a change on the date of the wage that it replaces. */
  function wageDateOf({ daily_wage, saved_wage, change, wage_from, start_date }: Values): Day | undefined {
    if (daily_wage === saved_wage) return undefined;
    if (change === 'correction' && current) return current === wages?.[0] ? start_date : current.from_date;
    return wage_from ?? (wages ? defaultWageDate(wages, start_date, today) : today);
  }

  const form = useRecordForm({
    routes: { update: staffRoutes.update, remove: staffRoutes.remove },
    row: person,
    valuesOf: (row = person) => valuesOf(row),
    bodyOf(values) {
      const { name, daily_wage, start_date, active, phone, iban } = values;
      return { name, daily_wage, start_date, active, phone, iban, wage_from: wageDateOf(values) };
    },
    async onSaved() {
      const from = wageDateOf(form.getValues());
      onSaved(await periodToReprice(person.id, from ? periodOfChange(wages ?? [], from, today) : undefined));
    },
  });
  const values = useWatch({ control: form.control }) as Values;
  const wageDate = wageDateOf(values);

  const removePerson = (): Promise<void> =>
    form.remove({ title: t('common.deleteTitle', { name: person.name }), message: t('staff.deleteMessage') }, () => {
      showToast({ message: t('staff.deleted', { name: person.name }) });
      onDeleted();
    });

  return (
    <FormSheet
      form={form}
      title={t('staff.edit')}
      actions={<HistoryButton rowId={person.id} />}
      onDelete={removePerson}
      onClose={onClose}
    >
      <NameField form={form} staffId={person.id} />
      {!person.needs_wage && <NumberField form={form} name="daily_wage" label={t('staff.dailyWage')} />}
      {wageDate && current && (
        <ChoiceField
          form={form}
          name="change"
          label={t('wages.reason')}
          choices={[
            { value: 'new', label: t('wages.add') },
            { value: 'correction', label: t('wages.correction') },
          ]}
        />
      )}
      {wageDate && values.change === 'correction' && current && <CorrectionNotice wage={current} />}
      {wageDate && values.change === 'new' && (
        <>
          <DateInput
            future
            label={t('wages.appliesFrom')}
            value={wageDate}
            onChange={(date) => form.setValue('wage_from', date)}
          />
          <NewWageNotice wages={wages ?? []} from={wageDate} />
        </>
      )}
      <DateField form={form} name="start_date" label={t('staff.startDate')} future />
      <ContactFields form={form} />
      <CheckField form={form} name="active" label={t('staff.active')} hint={t('staff.activeHint')} />
    </FormSheet>
  );
}
