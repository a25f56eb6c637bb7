import { progressRoutes, type ProgressEntry } from '@timesheet/domain/given/contract';
import { negate, subtract, type Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { RecordSheet } from '@/components/form/RecordSheet';
import { TextField } from '@/components/form/TextField';
import { HistoryButton } from '@/components/HistoryButton';
import { MoneyLines } from '@/components/MoneyLines';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useRecordForm, type RecordForm } from '@/hooks/useRecordForm';
import { call } from '@/services/api';

interface Outcomes {
  onChanged?(change: Money): void;
  onClose(): void;
}

/** Edits or deletes a progress entry. */
export function ProgressEntrySheet({ id, ...outcomes }: Outcomes & { id: string }): ReactElement {
  const { t, day } = useLocale();
  return (
    <RecordSheet
      query={useApi(call(progressRoutes.get, { id }))}
      title={() => t('progress.title')}
      rowId={id}
      canEdit={useCan(progressRoutes.update.access)}
      dateOf={({ date }) => date}
      form={(entry) => <EntryForm entry={entry} {...outcomes} />}
      facts={({ date, amount, description }) => (
        <>
          <MoneyLines figures={[{ label: day(date), value: amount }]} />
          {!!description && <Text>{description}</Text>}
        </>
      )}
      onClose={outcomes.onClose}
    />
  );
}

function EntryForm({ entry, onChanged, onClose }: Outcomes & { entry: ProgressEntry }): ReactElement {
  const { t, money } = useLocale();
  const form: RecordForm<Pick<ProgressEntry, 'amount' | 'date' | 'description'>, ProgressEntry> = useRecordForm({
    routes: { update: progressRoutes.update, remove: progressRoutes.remove },
    row: entry,
    valuesOf: ({ amount, date, description }: ProgressEntry = entry) => ({ amount, date, description }),
    bodyOf: (values) => values,
    onSaved: (saved) => finish(subtract(saved.amount, amount)),
  });
  const { amount } = form.row ?? entry;

  function finish(change: Money): void {
    onChanged?.(change);
    onClose();
  }

  const confirmDelete = (): Promise<void> =>
    form.remove(
      { title: t('progress.deleteTitle'), message: t('progress.deleteMessage', { amount: money(amount) }) },
      () => finish(negate(amount)),
    );

  return (
    <FormSheet
      form={form}
      title={t('progress.edit')}
      actions={<HistoryButton rowId={entry.id} />}
      onClose={onClose}
      onDelete={confirmDelete}
    >
      <NumberField form={form} name="amount" label={t('given.workDone')} />
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="description" label={t('common.description')} />
    </FormSheet>
  );
}
