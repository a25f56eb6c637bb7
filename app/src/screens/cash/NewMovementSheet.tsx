import { movementRoutes } from '@timesheet/domain/cash/contract';
import type { MovementKind, PaymentKind } from '@timesheet/domain/cash/rules';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { call, type Call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { bodyOf, flowOf, newValues, type MovementValues } from './movement-values';
import { MovementFields } from './MovementFields';
import { rememberAccount, useOfferedAccount } from './useAccounts';
import { useCounting } from './useCounting';
import { useMovementValues } from './useMovementValues';
import { useOffer } from './useOffer';

export type OwnKind = Exclude<MovementKind, PaymentKind>;

function requestFor(values: MovementValues): Call {
  if (values.kind !== 'transfer') return call(movementRoutes.create, { body: bodyOf(values) });
  const { from_account_id, to_account_id, amount, date, description } = values;
  return call(movementRoutes.transfer, { body: { from_account_id, to_account_id, amount, date, description } });
}

interface Props {
  kind: OwnKind;
  /** Without one, the account that was used last is offered. */
  accountId?: string;

  onClose(): void;
}

function NewMovementForm({ kind, accountId, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const count = useCounting();
  const form: SaveForm<MovementValues> = useSaveForm({
    defaults: newValues(kind, useToday(), accountId),
    request: (values) => requestFor(count(values).values),
    onSaved() {
      if (!accountId) rememberAccount(form.getValues('cash_account_id'));
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  useOffer(form, 'cash_account_id', useOfferedAccount());
  const change = { after: flowOf(useMovementValues(form)) };
  return (
    <FormSheet form={form} title={t(`movementKinds.${kind}`)} onClose={onClose}>
      <MovementFields form={form} change={change} autoFocus />
    </FormSheet>
  );
}

/** A new income, expense or transfer. */
export const NewMovementSheet = holdingFigures(NewMovementForm);
