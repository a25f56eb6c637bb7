import { daysOf, periodOfMonth, weekdayOf } from '@timesheet/domain/calendar/dates';
import {
  moneyColumns,
  monthTotals,
  readMark,
  type MonthFigures,
  type MonthSheet,
} from '@timesheet/domain/timesheet/month-sheet';
import { daySymbols, dayValues, type Mark } from '@timesheet/domain/timesheet/rules';
import { sortByName } from '@timesheet/domain/text/search';
import type { Cell, Column, Document, Format, Table } from '@/documents/document';
import { wordPeriod } from '@/utils/periods';
import type { Locale } from '@/utils/locale';

function printedMark({ quantity }: Locale, { day_type, overtime_hours, overtime_rate }: Mark): string {
  const rate = overtime_rate > 1 ? `×${overtime_rate}` : '';
  return daySymbols[day_type] + (overtime_hours > 0 ? `\n+${quantity(overtime_hours)}${rate}` : '');
}

/** On paper a day's overtime stands under its mark. A workbook keeps both as numbers, on a sheet each. */
export function monthDocument(locale: Locale, sheet: MonthSheet, format: Format, projectName?: string): Document {
  const { t } = locale;
  const period = periodOfMonth(sheet.month);
  const rows = sortByName(sheet.items, ({ name }) => name, locale.language);
  const totals = monthTotals(rows);
  const money = moneyColumns.filter((column) => totals[column] !== null);
  const isSigned = sheet.project_id === null;
  const days = daysOf(period).map((date, index): Column => ({
    title: String(index + 1),
    type: 'narrow',
    shaded: weekdayOf(date) === 7,
  }));

  const tableOf = (
    name: string,
    dayCell: (mark: Mark) => Cell,
    columns: Column[],
    figuresOf: (figures: MonthFigures) => Cell[],
  ): Table => ({
    name,
    columns: [{ title: t('staff.name') }, ...days, ...columns],
    rows: rows.map((row) => [
      row.name,
      ...row.marks.map(readMark).map((mark) => (mark ? dayCell(mark) : null)),
      ...figuresOf(row),
    ]),
    totals: [t('common.total'), ...days.map(() => null), ...figuresOf(totals)],
  });
  const overtime: Column = { title: t('timesheet.month.overtime'), type: 'number' };
  const main = tableOf(
    t('timesheet.month.title'),
    (mark) => (format === 'pdf' ? printedMark(locale, mark) : dayValues[mark.day_type]),
    [
      { title: t('timesheet.month.days'), type: 'number' },
      overtime,
      ...money.map((column): Column => ({ title: t(`timesheet.month.${column}`), type: 'money' })),
      ...(isSigned ? [{ title: t('timesheet.month.signature'), type: 'signature' } as const] : []),
    ],
    (figures) => [figures.days, figures.overtime_hours, ...money.map((column) => figures[column])],
  );

  return {
    title: t('timesheet.month.title'),
    subject: [locale.month(sheet.month), projectName].filter(Boolean).join(', '),
    landscape: true,
    facts: [{ label: t('statement.period'), value: wordPeriod(locale, period) }],
    tables:
      format === 'pdf'
        ? [main]
        : [
            main,
            tableOf(
              t('marks.overtime'),
              (mark) => mark.overtime_hours || null,
              [overtime],
              (figures) => [figures.overtime_hours],
            ),
          ],
    paragraphs: format === 'pdf' ? [{ text: t('timesheet.month.key') }] : [],
  };
}
