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
import { askAboutNew, sendingFields } from './questions';
import { rememberAccount, useOfferedAccount } from './useAccounts';
import { useCounting } from './useCounting';
import { useMovementValues } from './useMovementValues';
import { useOffer } from './useOffer';

export type OwnKind = Exclude<MovementKind, PaymentKind>;

function requestFor(values: MovementValues, ref_id: string | undefined, isKept: boolean): Call {
  if (values.kind !== 'transfer')
    return call(movementRoutes.create, { body: { ...bodyOf(values), ...sendingFields(isKept), ref_id } });
  const { from_account_id, to_account_id } = values;
  const { amount, date, description, already_counted } = bodyOf(values);
  return call(movementRoutes.transfer, {
    body: { from_account_id, to_account_id, amount, date, description, already_counted, ask_first: true },
  });
}

interface Props {
  kind: OwnKind | 'staff_payment';
  /** Without one, the account that was used last is offered. */
  accountId?: string;
  /** Who gets a holder's advance, which shows no balance. */
  person?: { id: string; name: string };
  /** What the form starts with, beyond the usual. */
  start?: Partial<MovementValues>;
  onClose(): void;
}

function NewMovementForm({ kind, accountId, person, start, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const count = useCounting();
  const title = person ? `${t('cash.advance')}: ${person.name}` : t(`movementKinds.${kind}`);
  const accountField = kind === 'transfer' ? 'from_account_id' : 'cash_account_id';
  const form: SaveForm<MovementValues> = useSaveForm({
    defaults: { ...newValues(kind, useToday(), accountId), advance: person !== undefined, ...start },
    title,
    request: (typed, _showBusy, isKept) => requestFor(count(typed).values, person?.id, isKept),
    ask: (typed) => askAboutNew(locale, count(typed).values, person?.id),
    onKept: kind === 'other_expense' || person ? onClose : undefined,
    onSaved() {
      if (!accountId) rememberAccount(kind, form.getValues(accountField));
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  useOffer(form, accountField, useOfferedAccount(kind, start?.to_account_id));
  const change = { after: flowOf(useMovementValues(form)) };
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <MovementFields form={form} change={change} autoFocus />
    </FormSheet>
  );
}

/** A new income, expense or transfer, or an advance from the box that the member holds. */
export const NewMovementSheet = holdingFigures(NewMovementForm);
