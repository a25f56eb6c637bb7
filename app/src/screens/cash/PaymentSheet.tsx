import { payable } from '@timesheet/domain/cash/payable';
import { usualDirection } from '@timesheet/domain/cash/rules';
import { signOf, zero, type Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { FormSheet } from '@/components/form/FormSheet';
import { useHeld } from '@/hooks/useHeld';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { flowOf, noParticularWork, workValue } from './movement-values';
import { MovementFields } from './MovementFields';
import { PartyBalance } from './PartyBalance';
import { useMovementValues } from './useMovementValues';
import { usePaymentForm, type PaymentProps } from './usePaymentForm';
import { noChoices, workOptions } from './works';

function PaymentForm(props: PaymentProps): ReactElement {
  const { kind, party, onClose } = props;
  const locale = useLocale();
  const { t, money } = locale;
  const form = usePaymentForm(props);
  const values = useMovementValues(form);

  const { balance } = party;
  const { works, meant, dueOnAccount } = props.choices?.[values.direction] ?? noChoices;
  const listedWork = works.find((work) => workValue(work) === values.work);
  // Work that someone else has just paid off leaves the list, but stays the user's choice.
  const isGone = !listedWork && values.work !== null && values.work !== noParticularWork;
  const lastWork = useHeld(listedWork, isGone);
  const unlistedWork = props.choices?.[usualDirection(kind)].works.find((work) => workValue(work) === values.work);
  const work = listedWork ?? unlistedWork ?? (lastWork && { ...lastWork, balance: zero, due: undefined });

  const usual = usualDirection(kind);
  const isBack = values.direction !== usual;
  const change = { after: flowOf(values) };
  const { all, due, pastAll, pastDue } = payable({
    ...{ party, work, dueOnAccount, isBack },
    expected: props.expected,
    amount: change.after?.amount,
  });
  const title = props.advance
    ? `${t('cash.advance')}: ${party.name}`
    : t(`payment.title.${usual}`, { name: party.name });
  const offer = (label: string, amount: Money): ReactElement => (
    <Chip label={label} onPress={() => form.fillIn({ balance, earned: party.earned }, amount)} />
  );

  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <PartyBalance
        {...{ kind, balance, change }}
        onceActive={isBack ? undefined : props.expected}
        error={form.saver.error}
      />
      <MovementFields
        form={form}
        change={change}
        workOptions={workOptions(locale, work && !listedWork ? [...works, work] : works)}
        autoFocus={works.length < 2 || meant !== undefined}
      >
        {signOf(due) > 0 && (
          <Row wrap>
            {offer(
              t(due === all ? `payment.all.${isBack ? 'back' : usual}` : 'given.payDue', { amount: money(due) }),
              due,
            )}
          </Row>
        )}
        {signOf(pastAll) === 0 && signOf(pastDue) > 0 && (
          <Notice message={t('given.moreThanDue', { amount: money(pastDue) })} />
        )}
        {signOf(pastAll) > 0 && (
          <Notice
            kind={values.advance ? 'info' : 'warning'}
            message={t(`payment.tooMuch.${isBack ? 'back' : usual}`, { amount: money(pastAll) })}
          />
        )}
      </MovementFields>
    </FormSheet>
  );
}

/** The one payment form: for a person, a contractor, or a collection on a project. */
export const PaymentSheet = holdingFigures(PaymentForm, 'party', 'choices', 'expected');
