import type { Period } from '@timesheet/domain/calendar/dates';
import type { Slip, Slips, WholePayRun } from '@timesheet/domain/cash/pay-runs';
import { absolute, add, signOf, sum } from '@timesheet/domain/money/decimal';
import { groupIban } from '@timesheet/domain/staff/iban';
import { sortByName } from '@timesheet/domain/text/search';
import { workedDays } from '@timesheet/domain/timesheet/rules';
import type { Cell, Document, Format } from '@/documents/document';
import { nameOf } from '@/hooks/useSearch';
import { kindOf } from '@/screens/statements';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { wordPeriod } from '@/utils/periods';

const byName = <Row extends { name: string }>(rows: Row[], { language }: Locale): Row[] =>
  sortByName(rows, nameOf, language);

/** For the bank, or to be signed as the cash is handed over. */
export function listDocument(locale: Locale, run: WholePayRun, format: Format): Document {
  const { t, day } = locale;
  const isPaper = format === 'pdf';
  return {
    title: t('payDay.list'),
    subject: `${run.account_name}, ${day(run.date)}`,
    facts: [{ label: t('payDay.upTo'), value: run.up_to, type: 'day' }],
    tables: [
      {
        name: t('payDay.list'),
        bare: true,
        columns: [
          { title: t('staff.name') },
          { title: t('staff.iban') },
          { title: t('common.amount'), type: 'money' },
          { title: t('payDay.signature'), type: 'signature' },
        ],
        rows: byName(run.payments, locale).map(({ name, iban, amount }) => [
          name,
          iban && isPaper ? groupIban(iban) : iban,
          amount,
        ]),
        totals: [t('common.total'), null, run.total],
      },
    ],
  };
}

function slipDocument(locale: Locale, period: Period, slip: Slip): Document {
  const { t, day, money } = locale;
  const subject = { type: 'staff', id: slip.staff_id, name: slip.name } as const;
  const rows = slip.lines.map((line): Cell[] => [
    line.date,
    joinFacts(
      kindOf(locale, subject, line),
      line.entry &&
        line.entry.day_type !== 'absent' &&
        t('statement.atWage', { wage: money(line.entry.wage_snapshot) }),
      !line.movement && line.description,
    ),
    line.amount,
  ]);
  const days = workedDays(slip.lines.flatMap(({ entry }) => entry ?? []));
  return {
    title: t('payDay.slip'),
    subject: slip.name,
    facts: [
      { label: t('statement.period'), value: joinFacts(wordPeriod(locale, period), t('marks.days', { count: days })) },
    ],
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
    figures: [
      {
        label: t('payDay.earnedInPeriod'),
        value: sum(slip.lines.flatMap(({ entry, amount }) => (entry ? amount : []))),
        type: 'money',
      },
      { label: t('payDay.paidNow', { date: day(slip.date) }), value: slip.amount, type: 'money' },
      {
        label: t(signOf(slip.left) < 0 ? 'balance.payee.ahead' : 'payDay.left'),
        value: absolute(slip.left),
        type: 'money',
      },
    ],
    signatures: [slip.name],
  };
}

/** A page for each person, or with `staffId` a file for that person alone. */
export function slipsDocument(locale: Locale, slips: Slips, staffId?: string): Document {
  const items = slips.items.filter((slip) => !staffId || slip.staff_id === staffId);
  const name = staffId && items[0]?.name;
  return {
    title: locale.t(name ? 'payDay.slip' : 'payDay.slips'),
    subject: [name, locale.day(slips.to)].filter(Boolean).join(', '),
    tables: [],
    parts: byName(items, locale).map((slip) => slipDocument(locale, slips, slip)),
  };
}
