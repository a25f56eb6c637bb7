import { greater, negate, signOf, sum, zero, type Money } from '@timesheet/domain/money/decimal';
import type { StaffTotals, Statement, StatementLine } from '@timesheet/domain/statements/contract';
import { dayValues } from '@timesheet/domain/timesheet/rules';
import type { Document, Fact, Format, Table } from '@/documents/document';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { dayFigures, matchedFigures, moneyFigures, openingLabel, writeDays } from './figures';
import { wordPeriod } from '@/utils/periods';
import { moneyColumns } from './line-columns';
import { filtersOf, type Summary } from './useSummary';
import { wordLine } from './word-line';

function entriesTable({ t }: Locale, lines: StatementLine[], totals: StaffTotals): Table {
  return {
    name: t('tabs.timesheet'),
    bare: true,
    columns: [
      { title: t('common.date'), type: 'day' },
      { title: t('statement.columns.dayType') },
      { title: t('statement.columns.days'), type: 'number' },
      { title: t('statement.totals.overtime_hours'), type: 'number' },
      { title: t('statement.columns.rate'), type: 'number' },
      { title: t('common.project') },
      { title: t('statement.columns.wage'), type: 'money' },
      { title: t('statement.totals.earned'), type: 'money' },
    ],
    rows: lines.flatMap(({ entry, date, project_name, amount }) => {
      if (!entry) return [];
      const { day_type, overtime_hours: hours, overtime_rate: rate, wage_snapshot: wage } = entry;
      return [
        [date, t(`marks.${day_type}`), dayValues[day_type], hours, hours > 0 ? rate : null, project_name, wage, amount],
      ];
    }),
    totals: [
      { text: t('common.total') },
      null,
      totals.worked_days,
      totals.overtime_hours,
      null,
      null,
      null,
      totals.earned,
    ],
  };
}

const added = ({ amount }: StatementLine): Money => greater(amount, zero);
const taken = ({ amount }: StatementLine): Money => greater(negate(amount), zero);

function linesTable(locale: Locale, summary: Summary, statement: Statement): Table {
  const { t } = locale;
  const { subject, period } = summary;
  const { items, opening_balance, closing_balance } = statement;
  const amounts = moneyColumns(locale, statement);

  const rows = items.map((line) => {
    const { title, detail } = wordLine(locale, subject, line);
    const wage =
      line.entry &&
      line.entry.day_type !== 'absent' &&
      t('statement.atWage', { wage: locale.money(line.entry.wage_snapshot) });
    return [line.date, joinFacts(title, wage, detail), ...amounts.map(({ amountOf }) => amountOf(line)), line.balance];
  });
  const opening = [period?.from ?? null, openingLabel(locale, !period), ...amounts.map(() => null), opening_balance];
  const table = {
    name: t('statement.sheet'),
    columns: [
      { title: t('common.date'), type: 'day' },
      { title: t('common.description') },
      ...amounts.map(({ label }) => ({ title: label, type: 'money' as const })),
      { title: t('statement.balance'), type: 'money' },
    ],
    rows: period || signOf(opening_balance) !== 0 ? [opening, ...rows] : rows,
    totals: [
      { text: t('common.total') },
      null,
      ...amounts.map(({ amountOf }) => sum(items.map((line) => amountOf(line) ?? zero))),
      closing_balance,
    ],
  } satisfies Table;
  if (!filtersOf(summary)) return table;
  // Balances would jump over the hidden lines, and look like wrong sums.
  return {
    ...table,
    columns: table.columns.slice(0, -1),
    rows: rows.map((row) => row.slice(0, -1)),
    totals: table.totals.slice(0, -1),
  };
}

/** `statement` holds every line of the period, oldest first. */
export function statementDocument(
  locale: Locale,
  summary: Summary,
  statement: Statement,
  format: Format,
  company: string,
): Document {
  const { t } = locale;
  const { subject, period, kind, category, project, search } = summary;
  const staffTotals = 'earned' in statement.totals ? statement.totals : undefined;
  const filter = joinFacts(
    kind && t(`movementKinds.${kind}`),
    category && t(`cash.categories.${category}`),
    project?.name,
    search.trim() && `“${search.trim()}”`,
  );
  const days = staffTotals ? dayFigures(locale, staffTotals) : [];
  const dayFacts =
    staffTotals && format === 'pdf' ? [{ label: t('tabs.timesheet'), value: writeDays(locale, days) }] : days;
  const lines = linesTable(locale, summary, statement);
  const { items } = statement;
  const figures = filter
    ? matchedFigures(locale, { count: items.length, money_in: sum(items.map(added)), money_out: sum(items.map(taken)) })
    : moneyFigures(locale, subject, statement, !period);

  return {
    title: t(`statement.titles.${subject.type}`),
    subject: subject.name,
    holdsDays: staffTotals && { staff_id: subject.id, to: period?.to },
    facts: [
      ...(subject.type === 'project' && subject.client ? [{ label: t('taken.client'), value: subject.client }] : []),
      { label: t('statement.period'), value: wordPeriod(locale, period) },
      ...dayFacts,
      ...(filter ? [{ label: t('statement.onlyLines'), value: filter }] : []),
    ],
    tables: staffTotals && format === 'xlsx' ? [entriesTable(locale, statement.items, staffTotals), lines] : [lines],
    figures: figures.map((figure): Fact => ({ ...figure, type: 'money' })),
    signatures:
      format === 'pdf' && ['staff', 'contractor', 'given', 'client'].includes(subject.type)
        ? [company, subject.name]
        : [],
  };
}
