import { add, subtract, zero } from '@timesheet/domain/money/decimal';
import { adjustmentRoutes, type Adjustment, type Person } from '@timesheet/domain/staff/contract';
import { effectOf } from '@timesheet/domain/staff/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { decimalIn } from '@/components/form/NumberInput';
import { TextField } from '@/components/form/TextField';
import { HistoryButton } from '@/components/HistoryButton';
import { Notice } from '@/components/Notice';
import { RecordSheet } from '@/components/form/RecordSheet';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useToday } from '@/hooks/useMe';
import { useRecordForm } from '@/hooks/useRecordForm';
import { PaidNotice } from '@/screens/timesheet';
import { call } from '@/services/api';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';

interface Props {
  person: Person;
  onClose(): void;
}

const kinds = ['bonus', 'deduction', 'opening'] as const;

/** Edits or deletes a saved adjustment, and is read-only in closed books or without the right to. */
export function AdjustmentSheet({ id, ...props }: Props & { id: string }): ReactElement {
  const { t, day, money } = useLocale();
  return (
    <RecordSheet
      query={useApi(call(adjustmentRoutes.get, { id }))}
      title={(adjustment) => (adjustment ? t(`adjustmentKinds.${adjustment.kind}`) : props.person.name)}
      rowId={id}
      canEdit={useCan(adjustmentRoutes.update.access)}
      dateOf={({ date }) => date}
      form={(adjustment) => <AdjustmentForm {...props} adjustment={adjustment} />}
      facts={({ amount, date, description }) => (
        <>
          <Text variant="figure">{money(amount)}</Text>
          <Text color="muted">{joinFacts(day(date), description)}</Text>
        </>
      )}
      onClose={props.onClose}
    />
  );
}

function AdjustmentFields({ person, adjustment, onClose }: Props & { adjustment?: Adjustment }): ReactElement {
  const locale = useLocale();
  const { t, day, money } = locale;
  const today = useToday();

  const form = useRecordForm({
    routes: adjustmentRoutes,
    row: adjustment,
    valuesOf: (row) => ({
      kind: row?.kind ?? 'bonus',
      amount: row?.amount ?? '',
      date: row?.date ?? today,
      description: row?.description ?? '',
    }),
    bodyOf: (values) => ({ ...values, staff_id: person.id }),
    onSaved: onClose,
  });
  const [kind, typedAmount, date] = useWatch({ control: form.control, name: ['kind', 'amount', 'date'] });
  const amount = decimalIn(typedAmount);
  const balance = person.balance ?? zero;
  const without = subtract(balance, form.row ? effectOf(form.row) : zero);
  const after = amount && wordBalance(locale, add(without, effectOf({ kind, amount }))).text;

  const removeSaved = (saved: Adjustment): Promise<void> =>
    form.remove(
      {
        title: t('adjustments.deleteTitle', { amount: money(saved.amount) }),
        message: t('adjustments.deleteMessage', {
          kind: t(`adjustmentKinds.${saved.kind}`),
          date: day(saved.date),
          name: person.name,
          balance: wordBalance(locale, without).text,
        }),
      },
      onClose,
    );

  return (
    <FormSheet
      form={form}
      title={adjustment ? t(`adjustmentKinds.${adjustment.kind}`) : t('adjustments.add')}
      actions={adjustment && <HistoryButton rowId={adjustment.id} />}
      onDelete={adjustment && (() => removeSaved(form.row ?? adjustment))}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="kind"
        label={t('adjustments.kind')}
        hint={t('adjustments.noCash')}
        choices={kinds.map((value) => ({ value, label: t(`adjustmentKinds.${value}`) }))}
      />
      <NumberField
        form={form}
        name="amount"
        label={t('common.amount')}
        signed={kind === 'opening'}
        hint={kind === 'opening' ? t('adjustments.openingHint') : undefined}
        autoFocus={!adjustment}
      />
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="description" label={t('common.description')} />
      <PaidNotice
        days={[date, adjustment?.date ?? date].map((one) => ({ staff_id: person.id, date: one }))}
        from={date}
      />
      {!!after && <Notice message={t('adjustments.balanceAfter', { balance: after })} />}
    </FormSheet>
  );
}

export const AdjustmentForm = holdingFigures(AdjustmentFields, 'person');
