import { authRoutes } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useSaveForm } from '@/hooks/useSaveForm';
import type { ScreenProps } from '@/navigation/routes';
import { call, signInWith } from '@/services/api';
import { useSession } from '@/services/session';
import { AuthPage } from './AuthPage';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useLocale();
  const wasEnded = useSession((session) => session.wasEnded);
  const form = useSaveForm({
    defaults: { email: '', password: '' },
    request: (body) => call(authRoutes.signIn, { body }),
    onSaved: signInWith,
  });
  const links = (
    <Column>
      <Button look="tinted" label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Button look="tinted" label={t('auth.haveCode')} onPress={() => navigation.navigate('Join')} />
      <Text variant="caption" color="muted" align="center">
        {t('auth.forgotPassword')}
      </Text>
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
