import {
  appInvitationLink,
  readInvitation,
  writeServerAddress,
  type Invitation,
} from '@timesheet/domain/members/addresses';
import { authRoutes } from '@timesheet/domain/members/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useIsWide } from '@/hooks/useTheme';
import { useArrival } from '@/navigation/arrival';
import { call } from '@/services/api';
import { choosesServer } from '@/services/api-url';
import { confirm } from '@/services/overlays';
import { AuthPage } from './AuthPage';
import { useAuthForm, type AuthForm } from './useAuthForm';

/** Fills in the code and the server from a link that was opened, or pasted in place of the code. */
function useInvitationLinks(form: AuthForm, opened: Invitation | undefined): void {
  const typed: string = useWatch({ control: form.control, name: 'code' });
  const fill = useEffectEvent((invitation: Invitation | undefined) => {
    if (!invitation) return;
    form.setValue('code', invitation.code);
    form.setValue('server', writeServerAddress(invitation.server));
  });
  useEffect(() => fill(opened), [opened]);
  useEffect(() => fill(readInvitation(typed)), [typed]);
}

/** One route takes an invitation and a code for a password alike, so either works on either page. */
function CodePage({ forPassword = false }: { forPassword?: boolean }): ReactElement {
  const { t } = useLocale();
  const invitation = useArrival((arrival) => arrival.invitation);
  const purpose = (invitation?.isForPassword ?? forPassword) ? 'password' : 'invitation';
  const form: AuthForm = useAuthForm({
    defaults: { code: '', email: '', password: '', agreedFor: '' },
    request: ({ agreedFor, ...body }) =>
      call(authRoutes.acceptInvite, { body: { ...body, delete_empty_company: agreedFor === body.email } }),
    async onRefused({ code, params }) {
      if (code !== 'owns_empty_company') return;
      form.saver.clearError();
      const question = { title: t('auth.replaceTitle', params), message: t('auth.replaceMessage') };
      if (!(await confirm({ ...question, confirmLabel: t('auth.replace'), destructive: true }))) return;
      form.setValue('agreedFor', form.getValues('email'));
      form.submit();
    },
  });
  useInvitationLinks(form, invitation);

  const isPhoneBrowser = !useIsWide() && !choosesServer;
  const toApp = isPhoneBrowser && invitation && (
    <Button
      look="plain"
      label={t('auth.openInApp')}
      onPress={() => void Linking.openURL(appInvitationLink(invitation))}
    />
  );
  return (
    <AuthPage
      title={t(`auth.withCode.${purpose}.title`)}
      introduction={t(`auth.withCode.${purpose}.introduction`)}
      form={form}
      submitLabel={t(`auth.withCode.${purpose}.submit`)}
      links={toApp || (purpose === 'password' && <Notice message={t('auth.noRecoveryCode')} />)}
    >
      <TextField form={form} name="code" kind="code" label={t(`auth.withCode.${purpose}.code`)} />
      <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t(purpose === 'password' ? 'settings.newPassword' : 'auth.password')}
        hint={t('auth.passwordHint')}
      />
    </AuthPage>
  );
}

export const JoinScreen = (): ReactElement => <CodePage />;

export const NewPasswordScreen = (): ReactElement => <CodePage forPassword />;
