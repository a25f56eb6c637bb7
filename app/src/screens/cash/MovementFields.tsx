import type { FlowChange } from '@timesheet/domain/cash/effects';
import { usualDirection } from '@timesheet/domain/cash/rules';
import type { ReactElement, ReactNode } from 'react';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { NumberField } from '@/components/form/NumberField';
import { PickField } from '@/components/form/PickField';
import { TextField } from '@/components/form/TextField';
import type { Option } from '@/components/overlays/PickerSheet';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';
import { BelowZero } from './BelowZero';
import type { MovementValues } from './movement-values';
import { useAccountPicker } from './useAccountPicker';

interface Props {
  form: SaveForm<MovementValues>;
  change: FlowChange;
  /** For a contractor: what the payment can be for. */
  workOptions?: readonly Option[];
  autoFocus?: boolean;
  /** Stands under the amount, where it stays in view above the keyboard. */
  children?: ReactNode;
}

/** The fields of a payment, an income, an expense or a transfer, whether it is new or edited. */
export function MovementFields({ form, change, workOptions = [], autoFocus, children }: Props): ReactElement {
  const { t } = useLocale();
  const accountPicker = useAccountPicker();
  const kind = form.getValues('kind');
  const usual = usualDirection(kind);
  return (
    <>
      {workOptions.length > 0 && <PickField form={form} name="work" label={t('payment.work')} options={workOptions} />}
      <NumberField form={form} name="amount" label={t('common.amount')} autoFocus={autoFocus} />
      {children}
      <BelowZero change={change} saver={form.saver} />
      {kind === 'transfer' ? (
        <>
          <PickField form={form} name="from_account_id" label={t('cash.fromAccount')} {...accountPicker} />
          <PickField form={form} name="to_account_id" label={t('cash.toAccount')} {...accountPicker} />
        </>
      ) : (
        <>
          <PickField form={form} name="cash_account_id" label={t('cash.account')} {...accountPicker} />
          <ChoiceField
            form={form}
            name="direction"
            label={t('cash.direction')}
            choices={[
              { value: usual, label: t(`cash.usual.${usual}`) },
              { value: usual === 'in' ? 'out' : 'in', label: t(`cash.back.${usual}`) },
            ]}
          />
        </>
      )}
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="description" label={t('common.description')} />
    </>
  );
}
