import { usualDirection } from '@timesheet/domain/cash/rules';
import { greater, lesser, negate, signOf, subtract, zero, type Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { FormSheet } from '@/components/form/FormSheet';
import { useLocale } from '@/hooks/useLocale';
import { isInDoubt } from '@/hooks/useSave';
import { flowOf, noParticularWork, workValue } from './movement-values';
import { MovementFields } from './MovementFields';
import { PartyBalance } from './PartyBalance';
import { useHeld } from '@/hooks/useHeld';
import { useMovementValues } from './useMovementValues';
import { usePaymentForm, type PaymentProps } from './usePaymentForm';
import { noChoices, workOptions } from './works';

/** The one payment form: for a person, a contractor, or a collection on a project. */
export function PaymentSheet(props: PaymentProps): ReactElement {
  const { kind, party, onClose } = props;
  const locale = useLocale();
  const { t, money } = locale;
  const form = usePaymentForm(props);
  const values = useMovementValues(form);

  const balance = useHeld(party.balance, isInDoubt(form.saver));
  const { works, meant, dueOnAccount } = useHeld(props.choices?.[values.direction] ?? noChoices, isInDoubt(form.saver));
  const listedWork = works.find((work) => workValue(work) === values.work);
  // Work that someone else has just paid off leaves the list, but stays the user's choice.
  const isGone = !listedWork && values.work !== null && values.work !== noParticularWork;
  const lastWork = useHeld(listedWork, isGone);
  const unlistedWork = props.choices?.[usualDirection(kind)].works.find((work) => workValue(work) === values.work);
  const work = listedWork ?? unlistedWork ?? (lastWork && { ...lastWork, balance: zero, due: undefined });

  const usual = usualDirection(kind);
  const isBack = values.direction !== usual;
  const owed = props.expected ?? lesser(balance, work?.balance ?? balance);
  const all = greater(isBack ? negate(work && signOf(work.balance) < 0 ? work.balance : balance) : owed, zero);
  const dueForWork = work ? work.due : dueOnAccount;
  const due = !isBack && dueForWork && party.due ? greater(lesser(lesser(dueForWork, party.due), all), zero) : all;
  const change = { after: flowOf(values) };
  const beyond = (limit: Money): Money => (change.after && !isBack ? subtract(change.after.amount, limit) : zero);
  const excess = beyond(all);
  const offer = (label: string, amount: Money): ReactElement => (
    <Chip label={label} onPress={() => form.fillIn({ balance, earned: party.earned }, amount)} />
  );

  return (
    <FormSheet form={form} title={t(`payment.title.${usual}`, { name: party.name })} onClose={onClose}>
      <PartyBalance kind={kind} balance={balance} change={change} error={form.saver.error} />
      <MovementFields
        form={form}
        change={change}
        workOptions={workOptions(locale, work && !listedWork ? [...works, work] : works)}
        autoFocus={works.length < 2 || meant !== undefined}
      >
        {signOf(all) > 0 && (
          <Row wrap>
            {due !== all && signOf(due) > 0 && offer(t('given.payDue', { amount: money(due) }), due)}
            {offer(t(`payment.all.${isBack ? 'back' : usual}`, { amount: money(all) }), all)}
          </Row>
        )}
        {signOf(excess) <= 0 && signOf(beyond(due)) > 0 && (
          <Notice message={t('given.moreThanDue', { amount: money(beyond(due)) })} />
        )}
        {signOf(excess) > 0 && (
          <Notice
            kind={values.advance ? 'info' : 'warning'}
            message={t(`payment.tooMuch.${usual}`, { amount: money(excess) })}
          />
        )}
      </MovementFields>
    </FormSheet>
  );
}
