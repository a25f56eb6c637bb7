import { authRoutes } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/hooks/useLocale';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call, signInWith } from '@/services/api';
import { AuthPage } from './AuthPage';

export function JoinScreen(): ReactElement {
  const { t } = useLocale();
  const form = useSaveForm({
    defaults: { code: '', email: '', password: '' },
    request: (body) => call(authRoutes.acceptInvite, { body }),
    onSaved: signInWith,
  });
  return (
    <AuthPage
      title={t('auth.joinTitle')}
      introduction={t('auth.joinIntroduction')}
      form={form}
      submitLabel={t('auth.join')}
    >
      <TextField form={form} name="code" kind="code" label={t('auth.code')} />
      <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.joinPasswordHint')}
      />
    </AuthPage>
  );
}
