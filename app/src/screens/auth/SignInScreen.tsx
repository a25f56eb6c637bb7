import { authRoutes } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { Button, Buttons } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { useSession } from '@/services/session';
import { AuthPage } from './AuthPage';
import { useAuthForm } from './useAuthForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useLocale();
  const wasEnded = useSession((session) => session.wasEnded);
  const wasDeleted = useSession((session) => session.companyWasDeleted);
  const form = useAuthForm({
    defaults: { email: '', password: '' },
    request: (body) => call(authRoutes.signIn, { body }),
  });
  const links = (
    <Buttons>
      <Button look="tinted" label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Button look="tinted" label={t('auth.haveCode')} onPress={() => navigation.navigate('Join')} />
      <Button look="plain" label={t('auth.forgot')} onPress={() => navigation.navigate('NewPassword')} />
    </Buttons>
  );
  return (
    <AuthPage
      title={t('auth.signIn')}
      introduction={t('auth.tagline')}
      form={form}
      submitLabel={t('auth.signIn')}
      links={links}
    >
      {(wasDeleted || wasEnded) && (
        <Notice message={t(wasDeleted ? 'settings.delete.company.done' : 'auth.sessionEnded')} />
      )}
      <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      <TextField form={form} name="password" kind="password" label={t('auth.password')} />
    </AuthPage>
  );
}
