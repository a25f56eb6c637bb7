import { check } from '@timesheet/domain/api/field-errors';
import { movementRoutes } from '@timesheet/domain/cash/contract';
import { usualDirection, type PaymentKind } from '@timesheet/domain/cash/rules';
import type { Money } from '@timesheet/domain/money/decimal';
import { useEffect, useRef } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { bodyOf, newValues, workValue, type MovementValues } from './movement-values';
import { rememberAccount, useOfferedAccount } from './useAccounts';
import { useCheckedBalance, type Standing } from './useCheckedBalance';
import { isInDoubt } from '@/hooks/useHeld';

/** Something that a contractor can be paid for: an assignment, or all their work on a project. */
export interface Work {
  key: string;
  label: string;
  balance: Money;
  project_id?: string | null;
  assignment_id?: string | null;
}

export interface PaymentProps {
  kind: PaymentKind;
  party: Standing & { id: string; name: string };
  works?: readonly Work[];
  initialWorkKey?: string;
  /** A last question, except for money that comes back. False keeps the form open. */
  beforeSave?(): Promise<boolean>;
  afterSave?(): unknown;
  /** What can be paid without a warning, where that is not the balance: the rest of an offer. */
  expected?: Money;
  onClose(): void;
}

/** Fills a field that is still empty, without counting as the user's input. */
function useOffer(form: SaveForm<MovementValues>, name: 'cash_account_id' | 'work', value: string | undefined): void {
  const { getValues, register, resetField } = form;
  const offer = isInDoubt(form.saver) ? undefined : value;
  useEffect(() => {
    if (!offer || getValues(name)) return;
    // The sheet may not have drawn the field yet, and only a registered one can be reset.
    register(name);
    resetField(name, { defaultValue: offer });
  }, [getValues, register, resetField, name, offer]);
}

export function usePaymentForm(
  props: PaymentProps,
): SaveForm<MovementValues> & { fillIn(shown: Standing, amount: Money): void } {
  const { kind, party, works = [], initialWorkKey, beforeSave, onClose } = props;
  const { t, money } = useLocale();
  const checked = useCheckedBalance(party);
  const isAsking = useRef(false);

  async function isWanted({ direction }: MovementValues): Promise<boolean> {
    if (!beforeSave || direction !== usualDirection(kind)) return true;
    // The button is still live while the question is open, and a second tap must not queue a second payment.
    if (isAsking.current) return false;
    isAsking.current = true;
    return beforeSave().finally(() => (isAsking.current = false));
  }

  const form: SaveForm<MovementValues> = useSaveForm({
    defaults: newValues(kind, useToday()),
    async request(values) {
      const request = call(movementRoutes.create, {
        body: { ...bodyOf(values), ...checked.fieldsFor(values.amount), ref_id: party.id },
      });
      if (isInDoubt(form.saver)) return request;
      if (works.length > 0 && values.work === null) return void form.setError('work', { type: 'required' });
      const isInvalid = check(movementRoutes.create.body, request.body).fields !== undefined;
      return isInvalid || (await isWanted(values)) ? request : undefined;
    },
    onSaved({ cash_account_id, direction, amount }) {
      rememberAccount(cash_account_id);
      showToast({ message: t(`payment.saved.${direction}`, { name: party.name, amount: money(amount) }) });
      onClose();
      props.afterSave?.();
    },
    onRefused: checked.onRefused,
  });

  const meant = works.find(({ key }) => key === initialWorkKey) ?? (works.length === 1 ? works[0] : undefined);
  useOffer(form, 'work', meant && workValue(meant));
  useOffer(form, 'cash_account_id', useOfferedAccount());
  return {
    ...form,
    fillIn(shown, amount) {
      form.setValue('amount', amount, { shouldDirty: true });
      form.clearErrors('amount');
      checked.fillIn(shown, amount);
    },
  };
}
