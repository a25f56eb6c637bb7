import type { Movement } from '@timesheet/domain/cash/contract';
import type { FlowChange } from '@timesheet/domain/cash/effects';
import { expenseCategories, usualDirection } from '@timesheet/domain/cash/rules';
import type { ReactElement, ReactNode } from 'react';
import { CheckField } from '@/components/form/CheckField';
import { ChipsField } from '@/components/form/ChipsField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldPair } from '@/components/form/FieldPair';
import { Fold } from '@/components/form/Fold';
import { NumberField } from '@/components/form/NumberField';
import { PickField } from '@/components/form/PickField';
import { TextField } from '@/components/form/TextField';
import type { Option } from '@/components/overlays/PickerSheet';
import { useLocale } from '@/hooks/useLocale';
import { useProjectOptions } from '@/hooks/useProjects';
import type { SaveForm } from '@/hooks/useSaveForm';
import { CashNotices } from './CashNotices';
import { CountedField } from './CountedField';
import { hasOwnProject, type MovementValues } from './movement-values';
import { useAccountPicker } from './useAccountPicker';
import { useBox } from './useBox';
import { useCounting } from './useCounting';
import { useMovementValues } from './useMovementValues';

interface Props {
  form: SaveForm<MovementValues>;
  /** The movement that is being edited. */
  saved?: Movement;
  change: FlowChange;
  /** For a contractor: what the payment can be for. */
  workOptions?: readonly Option[];
  autoFocus?: boolean;
  /** Stands under the amount, where it stays in view above the keyboard. */
  children?: ReactNode;
}

/** The fields of a payment, an income, an expense or a transfer, whether it is new or edited. */
export function MovementFields({ form, saved, change, workOptions = [], autoFocus, children }: Props): ReactElement {
  const { t } = useLocale();
  const { account, alsoIn, counting, values } = useCounting(saved)(useMovementValues(form));
  const { kind, already_counted } = values;
  const accountPicker = useAccountPicker([saved?.cash_account_id, saved?.other_account_id, values.cash_account_id]);
  const projects = useProjectOptions(t('common.noProject'));
  const isHolder = useBox() !== undefined;
  const usual = usualDirection(kind);
  const isTransfer = kind === 'transfer';
  const isOwn = isTransfer || hasOwnProject(kind);
  const description = <TextField form={form} name="description" label={t('common.description')} />;
  const advance = !isHolder && (kind === 'staff_payment' || kind === 'contractor_payment' || saved?.advance) && (
    <CheckField form={form} name="advance" label={t('cash.advance')} />
  );
  const counted = account && counting !== 'none' && (
    <CountedField {...{ form, account, alsoIn, counting }} value={already_counted} />
  );
  // For each field that this form folds, whether its value is unusual.
  const unusual = {
    ...(!isOwn && { description: values.description !== '' }),
    ...(!isTransfer && { direction: values.direction !== usual }),
    ...(advance && kind !== 'staff_payment' && { advance: values.advance }),
    ...(counting === 'offer' && { already_counted: already_counted === true }),
  };
  const folded = Object.keys(unusual) as (keyof typeof unusual)[];
  return (
    <>
      {workOptions.length > 0 && <PickField form={form} name="work" label={t('payment.work')} options={workOptions} />}
      <FieldPair>
        <NumberField form={form} name="amount" label={t('common.amount')} autoFocus={autoFocus} />
        <DateField form={form} name="date" label={t('common.date')} />
      </FieldPair>
      {children}
      <CashNotices change={{ ...change, after: change.after && { ...change.after, already_counted } }} />
      {isTransfer ? (
        <>
          <PickField form={form} name="from_account_id" label={t('cash.fromAccount')} {...accountPicker} />
          <PickField form={form} name="to_account_id" label={t('cash.toAccount')} {...accountPicker} />
        </>
      ) : (
        <FieldPair>
          {!isHolder && <PickField form={form} name="cash_account_id" label={t('cash.account')} {...accountPicker} />}
          {hasOwnProject(kind) && projects.length > 1 && (
            <PickField form={form} name="project_id" label={t('common.project')} options={projects} />
          )}
        </FieldPair>
      )}
      {counting === 'ask' && counted}
      {kind === 'other_expense' && (
        <ChipsField
          form={form}
          name="category"
          label={t('cash.category')}
          options={expenseCategories.map((value) => ({ value, label: t(`cash.categories.${value}`) }))}
        />
      )}
      {isOwn && description}
      {kind === 'staff_payment' && advance}
      {folded.length > 0 && (
        <Fold form={form} label={t('common.more')} names={folded} isUnusual={Object.values(unusual).includes(true)}>
          {!isOwn && description}
          {!isTransfer && (
            <ChoiceField
              form={form}
              name="direction"
              label={t('cash.direction')}
              choices={[
                { value: usual, label: t(`cash.usual.${usual}`) },
                { value: usual === 'in' ? 'out' : 'in', label: t(`cash.back.${usual}`) },
              ]}
            />
          )}
          {kind !== 'staff_payment' && advance}
          {counting === 'offer' && counted}
        </Fold>
      )}
    </>
  );
}
