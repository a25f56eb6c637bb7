import { clientRoutes, type Client } from '@timesheet/domain/taken/contract';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { HistoryButton } from '@/components/HistoryButton';
import { useLocale } from '@/hooks/useLocale';
import { useRecordForm } from '@/hooks/useRecordForm';

interface Props {
  client?: Client;
  onClose(saved?: Client): void;
  /** Offers Delete. */
  onDeleted?(): void;
}

export function ClientSheet({ client, onClose, onDeleted }: Props): ReactElement {
  const { t } = useLocale();
  const form = useRecordForm({
    routes: clientRoutes,
    row: client,
    valuesOf: (row?: Client) => ({ name: row?.name ?? '', phone: row?.phone ?? '', tax_no: row?.tax_no ?? '' }),
    bodyOf: (values) => values,
    onSaved: (saved: Client) => onClose(saved),
  });

  const deleteClient = ({ name }: Client): Promise<void> =>
    form.remove({ title: t('common.deleteTitle', { name }) }, onDeleted);

  return (
    <FormSheet
      form={form}
      title={t(client ? 'taken.editClient' : 'taken.addClient')}
      onClose={() => onClose()}
      actions={client && <HistoryButton rowId={client.id} />}
      onDelete={client && onDeleted && (() => deleteClient(form.row ?? client))}
    >
      <TextField form={form} name="name" kind="name" label={t('common.name')} autoFocus={!client} />
      <TextField form={form} name="phone" kind="phone" label={t('common.phone')} />
      <TextField form={form} name="tax_no" label={t('taken.taxNumber')} />
    </FormSheet>
  );
}
