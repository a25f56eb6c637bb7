import { readServerAddress } from '@timesheet/domain/members/addresses';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { configuredUrl } from '@/services/api-url';
import type { AuthForm } from './useAuthForm';

/** Folded away while it holds the server that the app was built for. Any other is in full view before a password goes to it. */
export function ServerField({ form }: { form: AuthForm }): ReactElement {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control: form.control, name: 'server' });
  const [isOpen, setIsOpen] = useState(!configuredUrl());
  if (!isOpen && (fieldState.error || readServerAddress(field.value) !== configuredUrl())) setIsOpen(true);

  return isOpen ? (
    <TextField form={form} name="server" kind="address" label={t('auth.server')} hint={t('auth.serverHint')} />
  ) : (
    <Row>
      <Column grow>
        <Text variant="caption" color="muted">
          {t('auth.serverIs', { address: field.value })}
        </Text>
      </Column>
      <Button look="plain" label={t('auth.changeServer')} onPress={() => setIsOpen(true)} />
    </Row>
  );
}
