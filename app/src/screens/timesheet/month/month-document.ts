import { daysOf, periodOfMonth } from '@timesheet/domain/calendar/dates';
import { sortByName } from '@timesheet/domain/text/search';
import { timesheetRoutes, type Entry } from '@timesheet/domain/timesheet/contract';
import {
  moneyColumns,
  monthTotals,
  readMark,
  type MonthFigures,
  type MonthSheet,
} from '@timesheet/domain/timesheet/month-sheet';
import { daySymbols, dayValues, type Mark } from '@timesheet/domain/timesheet/rules';
import { allWeekdays, fallsOn, type Weekdays } from '@timesheet/domain/timesheet/working-days';
import type { Cell, Column, Document, Format, Table, ValueType } from '@/documents/document';
import { wordCell } from '@/documents/wording';
import { call, sendForAllPages } from '@/services/api';
import { shortOvertime } from '@/utils/describe-mark';
import type { Locale } from '@/utils/locale';
import { wordPeriod } from '@/utils/periods';
import { daysTable } from './days-table';

const printedMark = (locale: Locale, mark: Mark): string =>
  `${daySymbols[mark.day_type]}\n${shortOvertime(locale, mark)}`.trim();

const dayColumns = ({ month }: MonthSheet, workingDays: Weekdays): Column[] =>
  daysOf(periodOfMonth(month)).map((date, index) => ({
    title: String(index + 1),
    type: 'narrow',
    shaded: !fallsOn(workingDays, date),
  }));

/** A column after the days. The total row is of nobody. */
type Figure = [column: Column, cellOf: (figures: MonthFigures, staffId?: string) => Cell];

function gridOf(
  locale: Locale,
  sheet: MonthSheet,
  name: string,
  dayCell: (mark: Mark) => Cell,
  after: Figure[],
  workingDays: Weekdays = allWeekdays,
): Table {
  const { t, language } = locale;
  const days = dayColumns(sheet, workingDays);
  const totals = monthTotals(sheet.items);
  return {
    name,
    columns: [{ title: t('staff.name') }, ...days, ...after.map(([column]) => column)],
    rows: sortByName(sheet.items, (row) => row.name, language).map((row) => [
      row.active ? row.name : `${row.name} (${t('timesheet.month.left')})`,
      ...row.marks.map(readMark).map((mark) => (mark ? dayCell(mark) : null)),
      ...after.map(([, cellOf]) => cellOf(row, row.id)),
    ]),
    totals: [t('common.total'), ...days.map(() => null), ...after.map(([, cellOf]) => cellOf(totals))],
  };
}

const overtimeFigure = ({ t }: Locale): Figure => [
  { title: t('timesheet.month.overtime'), type: 'number' },
  (figures) => figures.overtime_hours,
];

/** A statement's own names, as far as it has the figure. */
const moneyTitles = {
  brought_forward: 'statement.broughtForward',
  earned: 'statement.totals.earned',
  adjustments: 'statement.totals.adjusted',
  paid: 'statement.totals.paid',
  remaining: 'statement.closing',
  paid_since: 'timesheet.month.paid_since',
  to_pay: 'timesheet.month.to_pay',
} as const;

/** `rates` stand between the time worked and the money. */
function figuresOf(locale: Locale, sheet: MonthSheet, rates: Figure[] = []): Figure[] {
  const { t } = locale;
  const totals = monthTotals(sheet.items);
  const signature: Figure = [{ title: t('timesheet.month.signature'), type: 'signature' }, () => null];
  return [
    [{ title: t('timesheet.month.days'), type: 'number' }, (figures) => figures.days],
    overtimeFigure(locale),
    ...rates,
    ...moneyColumns
      .filter((column) => totals[column] !== null)
      .map((column): Figure => [{ title: t(moneyTitles[column]), type: 'money' }, (figures) => figures[column]]),
    ...(sheet.project_id === null ? [signature] : []),
  ];
}

/** The month as a workbook's sheet. A wage or a rate that changed within it is a text that lists each. */
export function monthTable(locale: Locale, sheet: MonthSheet, entries: readonly Entry[]): Table {
  const { t } = locale;
  function rate(title: string, type: ValueType, valueOf: (entry: Entry) => string | number | null): Figure {
    const used = new Map<string | undefined, Set<string | number>>();
    for (const entry of entries) {
      const value = valueOf(entry);
      if (value !== null) used.set(entry.staff_id, (used.get(entry.staff_id) ?? new Set()).add(value));
    }
    return [
      { title, type },
      (_, staffId) => {
        const values = [...(used.get(staffId) ?? [])].sort((a, b) => Number(a) - Number(b));
        const text = values.map((value) => wordCell(locale, value, type)).join(' / ');
        return values.length > 1 ? { text } : (values[0] ?? null);
      },
    ];
  }
  const rates = [
    rate(t('statement.columns.rate'), 'number', (entry) => (entry.overtime_hours ? entry.overtime_rate : null)),
    ...(entries.some(({ amount }) => amount !== null)
      ? [rate(t('statement.columns.wage'), 'money', (entry) => entry.wage_snapshot)]
      : []),
  ];
  const dayCell = (mark: Mark): Cell => dayValues[mark.day_type];
  return gridOf(locale, sheet, t('timesheet.month.title'), dayCell, figuresOf(locale, sheet, rates));
}

async function workbookTables(locale: Locale, sheet: MonthSheet): Promise<Table[]> {
  const query = { ...periodOfMonth(sheet.month), project_id: sheet.project_id ?? undefined };
  const { items: entries } = await sendForAllPages(call(timesheetRoutes.list, { query }));
  return [
    monthTable(locale, sheet, entries),
    gridOf(locale, sheet, locale.t('marks.overtime'), (mark) => mark.overtime_hours || null, [overtimeFigure(locale)]),
    daysTable(locale, entries, sheet.project_id),
  ];
}

/** On paper a day's overtime stands under its mark. A workbook has it on a sheet of its own, and then each day in a row. */
export async function monthDocument(
  locale: Locale,
  sheet: MonthSheet,
  format: Format,
  workingDays: Weekdays,
  projectName?: string,
): Promise<Document> {
  const { t } = locale;
  const title = t('timesheet.month.title');
  return {
    title,
    subject: [locale.month(sheet.month), projectName].filter(Boolean).join(', '),
    landscape: true,
    holdsDays: sheet.project_id
      ? { ...periodOfMonth(sheet.month), project_id: sheet.project_id }
      : { to: periodOfMonth(sheet.month).to },
    facts: [{ label: t('statement.period'), value: wordPeriod(locale, periodOfMonth(sheet.month)) }],
    tables:
      format === 'pdf'
        ? [gridOf(locale, sheet, title, (mark) => printedMark(locale, mark), figuresOf(locale, sheet), workingDays)]
        : await workbookTables(locale, sheet),
    paragraphs: [{ text: t(format === 'pdf' ? 'timesheet.month.key' : 'timesheet.month.formula') }],
  };
}
