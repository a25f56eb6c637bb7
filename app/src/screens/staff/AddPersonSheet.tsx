import { staffRoutes, type Person } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import { CheckRow } from '@/components/CheckRow';
import { CheckField } from '@/components/form/CheckField';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { Notice } from '@/components/Notice';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { ContactFields } from './ContactFields';
import { NameField } from './NameField';

function AddPersonForm({ onClose }: { onClose(saved?: Person): void }): ReactElement {
  const { t, money } = useLocale();
  const [staysOpen, setStaysOpen] = useState(false);
  const [added, setAdded] = useState<Person>();

  const form = useSaveForm({
    defaults: {
      name: '',
      daily_wage: '',
      start_date: useToday(),
      opening_balance: '',
      active: true,
      phone: '',
      iban: '',
    },
    request: ({ opening_balance, ...person }) =>
      call(staffRoutes.create, { body: { ...person, opening_balance: opening_balance || undefined } }),
    onSaved: (person) => (staysOpen ? startNext(person) : onClose(person)),
  });

  // A crew mostly shares a wage and a start date, so the next person may need only a name.
  function startNext(person: Person): void {
    setAdded(person);
    form.setFocus('name');
    form.reset({ ...form.getValues(), name: '', opening_balance: '', phone: '', iban: '' }, { keepFieldsRef: true });
  }

  return (
    <FormSheet form={form} title={t('staff.add')} onClose={() => onClose(added)}>
      {added?.daily_wage && (
        <Notice kind="success" message={t('staff.added', { name: added.name, wage: money(added.daily_wage) })} />
      )}
      <NameField form={form} />
      <NumberField form={form} name="daily_wage" label={t('staff.dailyWage')} />
      <DateField form={form} name="start_date" label={t('staff.startDate')} future />
      <NumberField
        form={form}
        name="opening_balance"
        signed
        label={t('adjustmentKinds.opening')}
        hint={t('staff.openingHint')}
      />
      <ContactFields form={form} folded />
      <CheckField form={form} name="active" label={t('staff.active')} />
      <CheckRow label={t('common.addAnother')} checked={staysOpen} onChange={setStaysOpen} />
    </FormSheet>
  );
}

export const AddPersonSheet = holdingFigures(AddPersonForm);
