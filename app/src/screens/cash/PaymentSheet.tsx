import { usualDirection } from '@timesheet/domain/cash/rules';
import { greater, lesser, negate, signOf, subtract, zero } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import type { Option } from '@/components/overlays/PickerSheet';
import { FormSheet } from '@/components/form/FormSheet';
import { useLocale } from '@/hooks/useLocale';
import { wordBalance } from '@/utils/balance';
import type { Locale } from '@/utils/locale';
import { flowOf, noParticularWork, workValue } from './movement-values';
import { MovementFields } from './MovementFields';
import { PartyBalance } from './PartyBalance';
import { isInDoubt, useHeld } from '@/hooks/useHeld';
import { useMovementValues } from './useMovementValues';
import { usePaymentForm, type PaymentProps, type Work } from './usePaymentForm';

export type { Work };

function workOptions(locale: Locale, works: readonly Work[]): Option[] {
  const options: Option[] = works.map((work) => ({
    value: workValue(work),
    label: work.label,
    detail: wordBalance(locale, work.balance).text,
  }));
  const isComplete = options.length === 0 || options.some(({ value }) => value === noParticularWork);
  return isComplete ? options : [...options, { value: noParticularWork, label: locale.t('payment.noWork') }];
}

/** The one payment form: for a person, a contractor, or a collection on a project. */
export function PaymentSheet(props: PaymentProps): ReactElement {
  const { kind, party, onClose } = props;
  const locale = useLocale();
  const { t, money } = locale;
  const form = usePaymentForm(props);
  const values = useMovementValues(form);

  const balance = useHeld(party.balance, isInDoubt(form.saver));
  const unpaid = useHeld(props.works, isInDoubt(form.saver)) ?? [];
  const unpaidWork = unpaid.find((work) => workValue(work) === values.work);
  // Work that someone else has just paid off leaves the list, but stays the user's choice.
  const lastWork = useHeld(unpaidWork, !unpaidWork && values.work !== noParticularWork);
  const work = unpaidWork ?? (lastWork && { ...lastWork, balance: zero });

  const usual = usualDirection(kind);
  const isBack = values.direction !== usual;
  const due = greater(isBack ? negate(balance) : (props.expected ?? lesser(balance, work?.balance ?? balance)), zero);
  const change = { after: flowOf(values) };
  const excess = change.after && !isBack ? subtract(change.after.amount, due) : zero;

  return (
    <FormSheet form={form} title={t(`payment.title.${usual}`, { name: party.name })} onClose={onClose}>
      <PartyBalance kind={kind} balance={balance} change={change} error={form.saver.error} />
      <MovementFields
        form={form}
        change={change}
        workOptions={workOptions(locale, work && !unpaidWork ? [...unpaid, work] : unpaid)}
        autoFocus={unpaid.length < 2 || props.initialWorkKey !== undefined}
      >
        {signOf(due) > 0 && (
          <Row>
            <Chip
              label={t(`payment.all.${isBack ? 'back' : usual}`, { amount: money(due) })}
              onPress={() => form.fillIn({ balance, earned: party.earned }, due)}
            />
          </Row>
        )}
        {signOf(excess) > 0 && (
          <Notice kind="warning" message={t(`payment.tooMuch.${usual}`, { amount: money(excess) })} />
        )}
      </MovementFields>
    </FormSheet>
  );
}
