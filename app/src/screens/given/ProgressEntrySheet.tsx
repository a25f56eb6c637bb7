import type { Day } from '@timesheet/domain/calendar/dates';
import { progressRoutes, type ProgressEntry } from '@timesheet/domain/given/contract';
import { negate, scale, subtract, toUnits, type Money } from '@timesheet/domain/money/decimal';
import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { decimalIn } from '@/components/form/NumberInput';
import { RecordSheet } from '@/components/form/RecordSheet';
import { TextField } from '@/components/form/TextField';
import { HistoryButton } from '@/components/HistoryButton';
import { MoneyLines } from '@/components/MoneyLines';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useRecordForm, type RecordForm } from '@/hooks/useRecordForm';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';

interface Props {
  jobDate: Day;
  onChanged?(change: Money): void;
  onClose(): void;
}

/** Edits or deletes a progress entry. */
export function ProgressEntrySheet({ id, ...props }: Props & { id: string }): ReactElement {
  const { t, day } = useLocale();
  return (
    <RecordSheet
      query={useApi(call(progressRoutes.get, { id }))}
      title={() => t('progress.title')}
      rowId={id}
      canEdit={useCan(progressRoutes.update.access)}
      dateOf={({ date }) => date}
      form={(entry) => <EntryForm entry={entry} {...props} />}
      facts={({ date, amount, description }) => (
        <>
          <MoneyLines figures={[{ label: day(date), value: amount }]} />
          {!!description && <Text>{description}</Text>}
        </>
      )}
      onClose={props.onClose}
    />
  );
}

function EntryForm({ entry, jobDate, onChanged, onClose }: Props & { entry: ProgressEntry }): ReactElement {
  const { t, money, day } = useLocale();
  const form: RecordForm<Record<'quantity' | 'amount' | 'date' | 'description', string>, ProgressEntry> = useRecordForm(
    {
      routes: { update: progressRoutes.update, remove: progressRoutes.remove },
      row: entry,
      valuesOf: ({ quantity, amount, date, description }: ProgressEntry = entry) => ({
        quantity: quantity ?? '',
        amount,
        date,
        description,
      }),
      bodyOf: (values) => ({ ...values, quantity: values.quantity || null }),
      onSaved: (saved) => finish(subtract(saved.amount, amount)),
    },
  );
  const { amount, quantity, unit } = form.row ?? entry;
  const { control, getValues, setValue } = form;
  const date = useWatch({ control, name: 'date' });

  // A corrected quantity is priced as the entry was.
  function priceQuantity(): void {
    const typed = decimalIn(getValues('quantity'));
    if (!typed || !quantity || toUnits(quantity, 3) === 0n) return;
    setValue('amount', scale(amount, toUnits(typed, 3), toUnits(quantity, 3)), { shouldDirty: true });
  }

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
      {quantity !== null && (
        <NumberField
          form={form}
          name="quantity"
          onEdited={priceQuantity}
          kind="quantity"
          label={joinFacts(t('given.quantity'), unit)}
        />
      )}
      <NumberField form={form} name="amount" label={t('given.workDone')} />
      <DateField form={form} name="date" label={t('common.date')} />
      {date < jobDate && date !== entry.date && <Notice message={t('progress.movesJob', { date: day(jobDate) })} />}
      <TextField form={form} name="description" label={t('common.description')} />
    </FormSheet>
  );
}
