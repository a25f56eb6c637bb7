import { coveredByOthers, shareOfBalance } from '@timesheet/domain/given/rules';
import { absolute, negate, signOf, subtract, type Money } from '@timesheet/domain/money/decimal';
import type { MatchedTotals as Matched, StaffTotals, Statement } from '@timesheet/domain/statements/contract';
import { dayTypes } from '@timesheet/domain/timesheet/rules';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { coveredFigure, workFigures } from '@/utils/work-figures';
import { moneyColumns } from './line-columns';
import { paymentKindOf, type Subject } from './subject';

interface Figure<Value> {
  label: string;
  value: Value;
}

/** From the balance brought forward, through the period's totals, to the closing balance and what is due now. */
export function moneyFigures(
  locale: Locale,
  subject: Pick<Subject, 'type'>,
  statement: Statement,
  isAllTime: boolean,
): Figure<Money>[] {
  const { t } = locale;
  const kind = paymentKindOf[subject.type];
  const balance = (label: string, amount: Money): Figure<Money> =>
    kind && signOf(amount) !== 0
      ? { label: `${label} (${wordBalance(locale, amount, kind).word})`, value: absolute(amount) }
      : { label, value: amount };

  function closing(): Figure<Money>[] {
    const { standing, sides, closing_balance } = statement;
    const label = t(isAllTime ? 'statement.balance' : 'statement.closing');
    // An advance on one project settles no other.
    if (sides && signOf(sides.receivable) > 0 && signOf(sides.received_ahead) > 0) {
      return [balance(label, negate(sides.received_ahead)), balance(label, sides.receivable)];
    }
    if (!standing) return [balance(label, closing_balance)];
    // One project's lines leave out what the contractor was paid on account.
    const covered = coveredByOthers({ ...standing, balance: closing_balance });
    return [
      ...(signOf(covered) === 0 ? [] : [coveredFigure(locale, covered)]),
      balance(label, shareOfBalance(standing)),
      ...workFigures(locale, standing),
    ];
  }

  const hasOpening = !isAllTime || signOf(statement.opening_balance) !== 0;
  return [
    ...(hasOpening ? [balance(openingLabel(locale, isAllTime), statement.opening_balance)] : []),
    ...moneyColumns(locale, statement).map(({ label, value }) => ({ label, value })),
    ...closing(),
  ];
}

export const openingLabel = ({ t }: Locale, isAllTime: boolean): string =>
  t(isAllTime ? 'adjustmentKinds.opening' : 'statement.broughtForward');

/** A person's worked days and overtime, then the days of each type that occurs. */
export const dayFigures = ({ t }: Locale, totals: StaffTotals): Figure<number>[] => [
  { label: t('statement.columns.days'), value: totals.worked_days },
  { label: t('statement.totals.overtime_hours'), value: totals.overtime_hours },
  ...dayTypes
    .map((type) => ({ label: t(`marks.${type}`), value: totals[`${type}_days`] }))
    .filter(({ value }) => value > 0),
];

export const writeDays = ({ quantity }: Locale, days: Figure<number>[]): string =>
  joinFacts(...days.map(({ label, value }) => `${label}: ${quantity(value)}`));

/** The lines that a filter keeps have no balance, only sums. */
export const matchedFigures = ({ t }: Locale, { count, money_in, money_out }: Matched): Figure<Money>[] => [
  { label: t('statement.totals.money_in'), value: money_in },
  { label: t('statement.totals.money_out'), value: money_out },
  { label: t('statement.matched', { count }), value: subtract(money_in, money_out) },
];
