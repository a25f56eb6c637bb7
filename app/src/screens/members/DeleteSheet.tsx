import { authRoutes, companyRoutes } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useMe } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call, signOut } from '@/services/api';
import { confirm, showToast } from '@/services/overlays';
import { useSession } from '@/services/session';

/** The owner deletes the whole company, and anyone else their own login. */
export function DeleteSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  const company = useMe().company.name;
  const what = useCan(companyRoutes.remove.access) ? 'company' : 'login';
  const title = t(`settings.delete.${what}.title`);

  const form = useSaveForm({
    defaults: { password: '' },
    async request(body) {
      const question = { title: t(`settings.delete.${what}.question`, { company }), confirmLabel: t('common.delete') };
      if (body.password && !(await confirm({ ...question, destructive: true }))) return undefined;
      return call(what === 'company' ? companyRoutes.remove : authRoutes.deleteLogin, { body });
    },
    async onSaved() {
      await signOut();
      if (what === 'company') useSession.setState({ companyWasDeleted: true });
      else showToast({ message: t('settings.delete.login.done') });
    },
  });
  return (
    <FormSheet form={form} title={title} saveLabel={title} onClose={onClose}>
      <Notice kind="error" message={t(`settings.delete.${what}.warning`, { company })} />
      <Text color="muted">{t(`settings.delete.${what}.detail`, { company })}</Text>
      <TextField form={form} name="password" kind="password" label={t('auth.password')} />
    </FormSheet>
  );
}
