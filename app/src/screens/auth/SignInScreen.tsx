import { authRoutes } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Stack';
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
  const [hasForgotten, setHasForgotten] = useState(false);
  const form = useAuthForm({
    defaults: { email: '', password: '' },
    request: (body) => call(authRoutes.signIn, { body }),
  });
  const links = (
    <Column>
      <Button look="tinted" label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Button look="tinted" label={t('auth.haveCode')} onPress={() => navigation.navigate('Join')} />
      {hasForgotten ? (
        <Notice message={`${t('auth.forgotAsMember')}\n\n${t('auth.forgotAsOwner')}`} />
      ) : (
        <Button look="plain" label={t('auth.forgot')} onPress={() => setHasForgotten(true)} />
      )}
    </Column>
  );
  return (
    <AuthPage
      title={t('auth.signIn')}
      introduction={t('auth.tagline')}
      form={form}
      submitLabel={t('auth.signIn')}
      links={links}
    >
      {wasEnded && <Notice message={t('auth.sessionEnded')} />}
      <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      <TextField form={form} name="password" kind="password" label={t('auth.password')} />
    </AuthPage>
  );
}
