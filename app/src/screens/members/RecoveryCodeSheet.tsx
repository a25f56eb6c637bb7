import { authRoutes } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { Button, Buttons } from '@/components/Button';
import { SaveBar } from '@/components/form/SaveBar';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { copyText } from '@/services/share-text';
import { CopyOutcome, ShownCode } from './ShownCode';

/** Asks for the owner's password, and then shows the code the one time that it can be read. */
export function RecoveryCodeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  const hasCode = useMe().recovery_code === 'made';
  // Null when it was made but its reply was lost.
  const [code, setCode] = useState<string | null>();
  const [isCopied, setIsCopied] = useState<boolean>();
  const form = useSaveForm({
    defaults: { password: '' },
    request: (body) => call(authRoutes.makeRecoveryCode, { body }),
    onSaved: (answer) => setCode(answer.code),
  });

  const footer = code ? (
    <>
      <CopyOutcome isCopied={isCopied} />
      <Buttons>
        <Button look="tinted" label={t('members.code.copy')} onPress={async () => setIsCopied(await copyText(code))} />
        <Button label={t('common.done')} onPress={onClose} />
      </Buttons>
    </>
  ) : (
    <SaveBar form={form} label={t(hasCode ? 'members.newCode' : 'settings.recovery.make')} />
  );
  return (
    <Sheet title={t('settings.recovery.title')} onClose={onClose} footer={footer}>
      {code ? (
        <>
          <Text>{t('settings.recovery.howTo')}</Text>
          <ShownCode code={code} />
          <Text variant="caption" color="muted">
            {t('members.code.shownOnce')}
          </Text>
        </>
      ) : (
        <>
          <Text>{t('settings.recovery.purpose')}</Text>
          {code === null && <Notice kind="warning" message={t('members.code.lost')} />}
          {code !== null && hasCode && <Text color="muted">{t('members.replaceMessage')}</Text>}
          <TextField form={form} name="password" kind="password" label={t('auth.password')} />
        </>
      )}
    </Sheet>
  );
}
