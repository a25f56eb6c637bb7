import { authRoutes } from '@timesheet/domain/members/contract';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/hooks/useLocale';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call, signInWith } from '@/services/api';
import { AuthPage } from './AuthPage';

const currencies = ['TRY', 'EUR', 'USD', 'GBP'].map((code) => ({ value: code, label: code }));

export function SignUpScreen(): ReactElement {
  const { t } = useLocale();
  const form = useSaveForm({
    defaults: { company_name: '', email: '', password: '', currency: 'TRY' },
    request: (values) =>
      call(authRoutes.signUp, { body: { ...values, time_zone: getCalendars()[0].timeZone ?? undefined } }),
    onSaved: signInWith,
  });
  return (
    <AuthPage
      title={t('auth.signUp')}
      introduction={t('auth.signUpIntroduction')}
      form={form}
      submitLabel={t('auth.createCompany')}
    >
      <TextField form={form} name="company_name" kind="name" label={t('auth.companyName')} />
      <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
      />
      <ChoiceField form={form} name="currency" label={t('auth.currency')} choices={currencies} />
    </AuthPage>
  );
}
