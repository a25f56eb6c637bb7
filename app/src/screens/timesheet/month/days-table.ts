import type { Entry } from '@timesheet/domain/timesheet/contract';
import { dayValues, shareOf } from '@timesheet/domain/timesheet/rules';
import type { Table } from '@/documents/document';
import { listTable } from '@/documents/list-table';
import type { Locale } from '@/utils/locale';

/** A row for each entry, with all that its amount comes from. */
export function daysTable({ t, language }: Locale, entries: readonly Entry[], projectId?: string | null): Table {
  const byName = new Intl.Collator(language).compare;
  const rows = [...entries].sort((a, b) =>
    a.date === b.date ? byName(a.staff_name, b.staff_name) : a.date < b.date ? -1 : 1,
  );
  const hasMoney = rows.some(({ amount }) => amount !== null);
  const kinds = { full: t('marks.full'), half: t('marks.half'), double: t('marks.double'), absent: t('marks.absent') };
  return listTable(t('workbook.parts.days'), rows, [
    [t('common.date'), (entry) => entry.date, 'day'],
    [t('workbook.columns.person'), (entry) => entry.staff_name],
    [t('common.project'), (entry) => entry.project_name],
    [t('timesheet.secondProject'), (entry) => entry.second_project_name],
    [t('statement.columns.dayType'), (entry) => kinds[entry.day_type]],
    [t('statement.columns.days'), (entry) => dayValues[entry.day_type], 'number'],
    hasMoney && [t('statement.columns.wage'), (entry) => entry.wage_snapshot, 'money'],
    [t('statement.totals.overtime_hours'), (entry) => entry.overtime_hours || null, 'number'],
    [t('statement.columns.rate'), (entry) => (entry.overtime_hours ? entry.overtime_rate : null), 'number'],
    hasMoney && [t('common.amount'), (entry) => entry.amount, 'money'],
    hasMoney && !!projectId && [t('workbook.columns.share'), (entry) => shareOf(entry, projectId), 'money'],
    [t('workbook.columns.note'), (entry) => entry.note],
  ]);
}
