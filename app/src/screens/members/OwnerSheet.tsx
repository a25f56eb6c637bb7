import { memberRoutes, type Member } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/hooks/useLocale';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';

/** The owner's access is fixed, so only their name can change. */
export function OwnerSheet({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const { t } = useLocale();
  const form = useSaveForm({
    defaults: { name: member.name ?? '' },
    request: ({ name }) => call(memberRoutes.update, { id: member.id, body: { name, version: member.version } }),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t('members.yourName')} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={t('common.name')} hint={t('members.yourNameHint')} />
    </FormSheet>
  );
}
