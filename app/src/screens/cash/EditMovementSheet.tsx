import { movementRoutes, type Movement } from '@timesheet/domain/cash/contract';
import { isPaymentKind } from '@timesheet/domain/cash/rules';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useRecordForm } from '@/hooks/useRecordForm';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { describeDeletion, movementTitle } from './describe-movement';
import { HistoryButton } from '@/components/HistoryButton';
import { bodyOf, flowOf, savedValues } from './movement-values';
import { MovementFields } from './MovementFields';
import { PartyBalance } from './PartyBalance';
import { useAccounts } from './useAccounts';
import { isInDoubt, useHeld } from '@/hooks/useHeld';
import { usePartyBalance, useWorkOptions } from './useMovementParty';
import { useMovementValues } from './useMovementValues';

export function EditMovementSheet({ movement, onClose }: { movement: Movement; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const action = useAction();
  const { accounts } = useAccounts();
  const closeWith = (message: string): void => {
    showToast({ message });
    onClose();
  };
  const form = useRecordForm({
    routes: movementRoutes,
    row: movement,
    valuesOf: (row = movement) => savedValues(row),
    bodyOf,
    onSaved: () => closeWith(t('common.saved')),
  });
  const balance = useHeld(usePartyBalance(movement), isInDoubt(form.saver));
  const before = useHeld(movement, isInDoubt(form.saver));
  const after = flowOf(useMovementValues(form));
  const change = after ? { before, after } : {};

  const remove = (): Promise<void> =>
    action.remove(
      call(movementRoutes.remove, { id: movement.id }),
      { title: t('cash.deleteMovement'), message: describeDeletion(locale, before, accounts, balance) },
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
        <PartyBalance kind={movement.kind} balance={balance} change={change} />
      )}
      <MovementFields form={form} change={change} workOptions={useWorkOptions(movement)} />
    </FormSheet>
  );
}
