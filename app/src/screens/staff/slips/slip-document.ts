import type { Day } from '@timesheet/domain/calendar/dates';
import { summaryOf, type Slip, type SlipLine } from '@timesheet/domain/cash/slips';
import { absolute, add, signOf, type Money } from '@timesheet/domain/money/decimal';
import type { Cell, Document } from '@/documents/document';
import { kindOf } from '@/screens/statements';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { wordPeriod } from '@/utils/periods';

export function describeLine(locale: Locale, { staff_id, name }: Slip, line: SlipLine): string {
  const { t, money } = locale;
  const { change, entry, movement, description } = line;
  return joinFacts(
    change && t(`payDay.lateLine.${change}`),
    kindOf(locale, { type: 'staff', id: staff_id, name }, line),
    entry && entry.day_type !== 'absent' && t('statement.atWage', { wage: money(entry.wage_snapshot) }),
    !movement && description,
  );
}

export const describePeriod = (locale: Locale, slip: Slip): string =>
  joinFacts(wordPeriod(locale, slip), locale.t('marks.days', { count: summaryOf(slip).days }));

/** They add up to the last. Those at zero that a slip can do without are left out. */
export function figuresOf({ t, day }: Locale, slip: Slip): { label: string; value: Money }[] {
  const { earned, adjusted, late, paid } = summaryOf(slip);
  const unlessZero = (label: string, value: Money): { label: string; value: Money }[] =>
    signOf(value) === 0 ? [] : [{ label, value }];
  const on = (date: Day): string => t('payDay.paidNow', { date: day(date) });
  return [
    ...unlessZero(t('statement.broughtForward'), slip.brought_forward),
    { label: t('payDay.earnedInPeriod'), value: earned },
    ...unlessZero(t('statement.totals.adjusted'), adjusted),
    ...unlessZero(t('payDay.lateChanges'), late),
    { label: paid === slip.amount ? on(slip.date) : t('payDay.paidInAll'), value: paid },
    { label: t(signOf(slip.left) < 0 ? 'balance.payee.ahead' : 'payDay.left'), value: absolute(slip.left) },
  ];
}

export function notesOf(locale: Locale, slip: Slip): string[] {
  const { t, day, money } = locale;
  const { amount, date, balance, payment_now: now } = slip;
  return [
    summaryOf(slip).paid !== amount && t('payDay.thisPayment', { amount: money(amount), date: day(date) }),
    balance !== null && t('payDay.wholeBalance', { balance: wordBalance(locale, balance).text }),
    now &&
      (now.date
        ? t('payDay.paymentChanged', { amount: money(now.amount), date: day(now.date) })
        : t('payDay.paymentGone')),
  ].filter((note) => typeof note === 'string');
}

export function slipDocument(locale: Locale, slip: Slip): Document {
  const { t } = locale;
  const rows = slip.lines.map((line): Cell[] => [line.date, describeLine(locale, slip, line), line.amount]);
  return {
    title: t('payDay.slip'),
    subject: slip.name,
    facts: [{ label: t('statement.period'), value: describePeriod(locale, slip) }],
    tables: [
      {
        name: t('payDay.slip'),
        columns: [
          { title: t('common.date'), type: 'day' },
          { title: t('common.description') },
          { title: t('common.amount'), type: 'money' },
        ],
        rows:
          signOf(slip.brought_forward) === 0
            ? rows
            : [[null, t('statement.broughtForward'), slip.brought_forward], ...rows],
        totals: [null, t('payDay.owedBefore'), add(slip.left, slip.amount)],
      },
    ],
    figures: figuresOf(locale, slip).map((figure) => ({ ...figure, type: 'money' })),
    paragraphs: notesOf(locale, slip).map((text) => ({ text })),
    signatures: [slip.name],
  };
}
