import { companyRoutes, type Company } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/hooks/useLocale';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';

interface Props {
  onNamed(company: Company): void;
  onClose(): void;
}

/** Before the first export of a company that was given no name. */
export function CompanyNameSheet({ onNamed, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const form = useSaveForm({
    defaults: { name: '' },
    request: (body) => call(companyRoutes.update, { body }),
    onSaved: onNamed,
  });
  return (
    <FormSheet form={form} title={t('documents.export')} saveLabel={t('documents.saveAndExport')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('auth.companyName')}
        hint={t('documents.nameHint')}
        autoFocus
      />
    </FormSheet>
  );
}
