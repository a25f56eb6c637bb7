import { useState, type ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';

interface Props<Values extends Record<'phone' | 'iban', string>> {
  form: SaveForm<Values>;
  /** Behind a button at first, to keep adding a crew short. */
  folded?: boolean;
}

export function ContactFields<Values extends Record<'phone' | 'iban', string>>({
  form,
  folded,
}: Props<Values>): ReactElement {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(!folded);
  if (!isOpen) return <Button look="plain" icon="add" label={t('staff.addContacts')} onPress={() => setIsOpen(true)} />;
  return (
    <>
      <TextField form={form} name={'phone' as Path<Values>} kind="phone" label={t('common.phone')} />
      <TextField
        form={form}
        name={'iban' as Path<Values>}
        kind="code"
        label={t('staff.iban')}
        hint={t('staff.ibanHint')}
      />
    </>
  );
}
