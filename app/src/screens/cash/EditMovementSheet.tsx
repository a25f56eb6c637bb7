import { movementRoutes, type Movement } from '@timesheet/domain/cash/contract';
import { isPaymentKind } from '@timesheet/domain/cash/rules';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useRecordForm, type RecordForm } from '@/hooks/useRecordForm';
import { showToast } from '@/services/overlays';
import { describeDeletion, movementTitle } from './describe-movement';
import { HistoryButton } from '@/components/HistoryButton';
import { bodyOf, flowOf, savedValues, type MovementValues } from './movement-values';
import { MovementFields } from './MovementFields';
import { PartyBalance } from './PartyBalance';
import { useAccounts } from './useAccounts';
import { useCheckedBalance } from './useCheckedBalance';
import { useCounting } from './useCounting';
import { useMovementValues } from './useMovementValues';
import { usePartyStanding } from './usePartyStanding';
import { useWorkOptions } from './useWorkOptions';

function EditMovementForm({ movement, onClose }: { movement: Movement; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { accounts } = useAccounts();
  const closeWith = (message: string): void => {
    showToast({ message });
    onClose();
  };
  const party = usePartyStanding(movement);
  const checked = useCheckedBalance(party);
  const count = useCounting(movement);
  const form: RecordForm<MovementValues, Movement> = useRecordForm({
    routes: movementRoutes,
    row: movement,
    valuesOf: (row = movement) => savedValues(row),
    bodyOf(values) {
      const movesBalance = values.amount !== form.row?.amount || values.direction !== form.row.direction;
      return { ...bodyOf(count(values).values), ...(movesBalance && checked.fieldsFor(values.amount)) };
    },
    onRefused: (error) => checked.onRefused(error, form.row),
    onSaved: () => closeWith(t('common.saved')),
  });
  const balance = party?.balance;
  const after = flowOf(useMovementValues(form));
  const change = after ? { before: movement, after } : {};

  const remove = (): Promise<void> =>
    form.remove(
      { title: t('cash.deleteMovement'), message: describeDeletion(locale, form.row ?? movement, accounts, balance) },
      () => closeWith(t('cash.deleted')),
    );

  return (
    <FormSheet
      form={form}
      title={movementTitle(locale, movement)}
      actions={<HistoryButton rowId={movement.id} />}
      onClose={onClose}
      onDelete={remove}
    >
      {isPaymentKind(movement.kind) && balance && (
        <PartyBalance kind={movement.kind} balance={balance} change={change} error={form.saver.error} />
      )}
      <MovementFields form={form} saved={movement} change={change} workOptions={useWorkOptions(movement)} />
    </FormSheet>
  );
}

export const EditMovementSheet = holdingFigures(EditMovementForm, 'movement');
