import { authRoutes } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { PickField } from '@/components/form/PickField';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { currencyOptions } from '@/utils/currencies';
import { deviceTimeZone, timeZoneOptions } from '@/utils/time-zones';
import { AuthPage } from './AuthPage';
import { useAuthForm } from './useAuthForm';

export function SignUpScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [asksZone, setAsksZone] = useState(false);
  const [time_zone] = useState(deviceTimeZone);
  const form = useAuthForm({
    defaults: { company_name: '', currency: 'TRY', owner_name: '', email: '', password: '', time_zone },
    request: (body) => call(authRoutes.signUp, { body }),
    // The server may not know the name that this device has for its zone.
    onRefused: ({ fields }) => fields.time_zone && setAsksZone(true),
  });
  useDiscardGuard(form.hasUnsavedInput);
  return (
    <AuthPage
      title={t('auth.signUp')}
      introduction={t('auth.signUpIntroduction')}
      form={form}
      submitLabel={t('auth.createCompany')}
    >
      <TextField form={form} name="company_name" kind="name" label={t('auth.companyName')} />
      {/* Above the password, whose Enter key sends the form. */}
      <PickField
        form={form}
        name="currency"
        label={t('auth.currency')}
        hint={t('auth.currencyHint')}
        options={currencyOptions(locale)}
      />
      <TextField form={form} name="owner_name" kind="name" label={t('members.yourName')} />
      <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
      />
      {asksZone && (
        <PickField
          form={form}
          name="time_zone"
          label={t('settings.company.timeZone')}
          options={timeZoneOptions(time_zone)}
        />
      )}
    </AuthPage>
  );
}
