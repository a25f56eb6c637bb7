import { check } from '@timesheet/domain/api/field-errors';
import { movementRoutes, type Movement } from '@timesheet/domain/cash/contract';
import { usualDirection, type Direction, type PaymentKind } from '@timesheet/domain/cash/rules';
import type { Money } from '@timesheet/domain/money/decimal';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { bodyOf, newValues, workValue, type MovementValues } from './movement-values';
import { askAboutNew, sendingFields } from './questions';
import { rememberAccount, useOfferedAccount } from './useAccounts';
import { useCheckedBalance, type Standing } from './useCheckedBalance';
import { useCounting } from './useCounting';
import { useOffer } from './useOffer';
import type { WorkChoices } from './works';

export interface PaymentProps {
  kind: PaymentKind;
  party: Standing & { id: string; name: string; due?: Money | null; paid?: Money };
  /** For a contractor: the work to choose from, by the way that the money goes. */
  choices?: Record<Direction, WorkChoices>;
  /** A last question, except for money that comes back. False keeps the form open. */
  beforeSave?(): Promise<boolean>;
  afterSave?(saved: Movement): unknown;
  /** The rest of an offer: its balance once it is active, and what can be collected without a warning. */
  expected?: Money;
  /** Starts out labelled as an advance. */
  advance?: boolean;
  onClose(): void;
}

export function usePaymentForm(
  props: PaymentProps,
): SaveForm<MovementValues> & { fillIn(shown: Standing, amount: Money): void } {
  const { kind, party, choices, beforeSave, onClose } = props;
  const locale = useLocale();
  const { t, money } = locale;
  const checked = useCheckedBalance(party);
  const count = useCounting();

  const form: SaveForm<MovementValues> = useSaveForm({
    defaults: { ...newValues(kind, useToday()), advance: props.advance === true },
    title: `${t(`movementKinds.${kind}`)}: ${party.name}`,
    async request(typed, _showBusy, isKept) {
      const { values } = count(typed);
      const body = { ...bodyOf(values), ...sendingFields(isKept), ref_id: party.id };
      // The balance on screen is only the last known one, so it is not checked.
      if (isKept) return call(movementRoutes.create, { body });
      const request = call(movementRoutes.create, { body: { ...body, ...checked.fieldsFor(values.amount) } });
      if (choices?.[values.direction].works.length && values.work === null)
        return void form.setError('work', { type: 'required' }, { shouldFocus: true });
      const isInvalid = check(movementRoutes.create.body, request.body).fields !== undefined;
      const asksFirst = beforeSave && !isInvalid && values.direction === usualDirection(kind);
      return asksFirst && !(await beforeSave()) ? undefined : request;
    },
    ask: (typed) => askAboutNew(locale, count(typed).values, party.id),
    onSaved(saved: Movement) {
      const { cash_account_id, direction, amount } = saved;
      rememberAccount(kind, cash_account_id);
      showToast({ message: t(`payment.saved.${direction}`, { name: party.name, amount: money(amount) }) });
      onClose();
      props.afterSave?.(saved);
    },
    onKept: onClose,
    onRefused: (error) => checked.onRefused(error),
  });

  const [direction, isAdvance] = useWatch({ control: form.control, name: ['direction', 'advance'] });
  const meant = choices?.[direction].meant;
  const { getFieldState, resetField } = form;
  // Work that was offered for a payment is seldom the one that money comes back on.
  useEffect(() => {
    if (!getFieldState('work').isDirty) resetField('work', { defaultValue: null });
  }, [direction, getFieldState, resetField]);
  useOffer(form, 'work', meant && workValue(meant), direction);
  useOffer(form, 'cash_account_id', useOfferedAccount(kind));
  return {
    ...form,
    keep: kind === 'staff_payment' && isAdvance ? form.keep : undefined,
    fillIn(shown, amount) {
      form.setValue('amount', amount, { shouldDirty: true });
      form.clearErrors('amount');
      checked.fillIn(shown, amount);
    },
  };
}
