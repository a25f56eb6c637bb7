import { authRoutes } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';

export function PasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  const form = useSaveForm({
    defaults: { current_password: '', new_password: '' },
    request: (body) => call(authRoutes.changePassword, { body }),
    onSaved() {
      onClose();
      showToast({ message: t('settings.passwordChanged') });
    },
  });
  return (
    <FormSheet form={form} title={t('settings.changePassword')} onClose={onClose}>
      <TextField form={form} name="current_password" kind="password" label={t('settings.currentPassword')} />
      <TextField
        form={form}
        name="new_password"
        kind="newPassword"
        label={t('settings.newPassword')}
        hint={t('auth.passwordHint')}
      />
      <Text color="muted">{t('settings.endsOtherSessions')}</Text>
    </FormSheet>
  );
}
