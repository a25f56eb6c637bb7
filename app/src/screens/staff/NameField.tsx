import { staffRoutes } from '@timesheet/domain/staff/contract';
import { foldText } from '@timesheet/domain/text/search';
import type { ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';

interface Props<Values extends { name: string }> {
  form: SaveForm<Values>;
  /** The person being edited, who is no namesake of their own. */
  staffId?: string;
}

/** Two people may share a name, but then one is easily paid for the other. */
export function NameField<Values extends { name: string }>({ form, staffId }: Props<Values>): ReactElement {
  const { t } = useLocale();
  const name = 'name' as Path<Values>;
  const typed = foldText(useWatch({ control: form.control, name }) as string);
  const namesake = useAll(call(staffRoutes.list)).data?.find(
    (other) => other.id !== staffId && foldText(other.name) === typed,
  );
  return (
    <>
      <TextField form={form} name={name} kind="name" label={t('staff.name')} autoFocus={!staffId} />
      {namesake && (
        <Notice
          kind="warning"
          message={t(namesake.active ? 'staff.namesake' : 'staff.inactiveNamesake', { name: namesake.name })}
        />
      )}
    </>
  );
}
