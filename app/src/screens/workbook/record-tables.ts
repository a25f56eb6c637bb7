import { dayIn, type Day, type Period } from '@timesheet/domain/calendar/dates';
import { movementKinds } from '@timesheet/domain/cash/rules';
import { absolute, signOf } from '@timesheet/domain/money/decimal';
import type { Wage } from '@timesheet/domain/staff/contract';
import { effectOf } from '@timesheet/domain/staff/rules';
import type { StatementLine } from '@timesheet/domain/statements/contract';
import type { ContractLine } from '@timesheet/domain/statements/contract-lines';
import type { Cell, Table } from '@/documents/document';
import { listTable, type ListColumn } from '@/documents/list-table';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import type { Books } from './read-books';

/** Rows of one day keep their order. */
const byDate = <Row extends { date: Day }>(rows: Row[]): Row[] =>
  [...rows].sort((a, b) => (a.date === b.date ? 0 : a.date < b.date ? -1 : 1));

/** Every account's lines. A transfer is two of them. */
export function movementsTable({ t }: Locale, { cashBooks }: Books): Table {
  const lines = cashBooks.flatMap(({ account, book }) => book.items.map((line) => ({ ...line, account })));
  const kinds = new Map<string, string>(movementKinds.map((kind) => [kind, t(`movementKinds.${kind}`)]));
  kinds.set('count', t('cash.count.name'));
  kinds.set('opening', t('adjustmentKinds.opening'));
  const going =
    (direction: 'in' | 'out') =>
    ({ amount }: StatementLine): Cell =>
      signOf(amount) === (direction === 'in' ? 1 : -1) ? absolute(amount) : null;

  return listTable(t('workbook.parts.movements'), byDate(lines), [
    [t('common.date'), (line) => line.date, 'day'],
    [t('cash.account'), (line) => line.account.name],
    [t('statement.kind'), (line) => kinds.get(line.kind)],
    [t('workbook.columns.party'), (line) => line.movement?.party_name],
    [t('common.project'), (line) => line.project_name],
    [t('cash.category'), ({ movement }) => movement?.category && t(`cash.categories.${movement.category}`)],
    [t('common.description'), (line) => line.description],
    [t('statement.totals.money_in'), going('in'), 'money'],
    [t('statement.totals.money_out'), going('out'), 'money'],
    [t('cash.balance'), (line) => line.balance, 'money'],
    [
      t('workbook.columns.note'),
      ({ movement }) =>
        joinFacts(movement?.advance && t('cash.advance'), movement?.already_counted && t('cash.counted.short')),
    ],
  ]);
}

/** What changes a balance besides days and movements, and the notes. */
export function recordTables({ t }: Locale, books: Books, period: Period | undefined, timeZone: string): Table[] {
  function tableOf<Row extends { date: Day }>(
    name: string,
    rows: Row[] | undefined,
    columns: ListColumn<Row>[],
  ): Table[] {
    const within = rows?.filter(({ date }) => !period || (date >= period.from && date <= period.to));
    return within ? [listTable(name, byDate(within), [[t('common.date'), (row) => row.date, 'day'], ...columns])] : [];
  }
  const people = new Map(books.people?.map(({ id, name }) => [id, name]));
  const projects = new Map(books.projects?.map(({ id, name }) => [id, name]));
  const contractors = new Map(books.contractors?.map(({ id, name }) => [id, name]));
  const statuses = new Map(books.projects?.map(({ id, status }) => [id, t(`taken.statuses.${status}`)]));
  const notes = books.notes?.map((note) => ({ ...note, date: dayIn(timeZone, new Date(note.created_at)) }));
  const measure: ListColumn<{ quantity: string | null; unit: string | null; unit_price: string | null }>[] = [
    [t('taken.quantity'), (row) => row.quantity, 'number'],
    [t('taken.unit'), (row) => row.unit],
    [t('taken.unitPrice'), (row) => row.unit_price, 'money'],
  ];
  const contractKinds = new Map<string, string>(
    (['assignment', 'work_item', 'revision', 'cancellation', 'resumption'] as const).map((kind) => [
      kind,
      t(`statement.kinds.${kind}`),
    ]),
  );
  // A revision's row has the new quantity and price, and as its amount the difference.
  const contractColumns: ListColumn<ContractLine>[] = [
    [t('common.project'), (line) => projects.get(line.project_id ?? '')],
    [t('statement.kind'), (line) => contractKinds.get(line.kind)],
    [t('common.description'), (line) => line.description],
    ...measure,
  ];
  const wages = books.wages
    ?.filter(({ from_date, to_date }) => !period || (from_date <= period.to && (to_date ?? period.to) >= period.from))
    .map((wage) => ({ ...wage, date: wage.from_date }));
  const wageColumns: ListColumn<Wage>[] = [
    [t('workbook.columns.person'), (wage) => people.get(wage.staff_id)],
    [t('common.from'), (wage) => wage.from_date, 'day'],
    [t('common.to'), (wage) => wage.to_date, 'day'],
    [t('staff.dailyWage'), (wage) => wage.amount, 'money'],
  ];

  return [
    ...(wages ? [listTable(t('workbook.parts.wages'), byDate(wages), wageColumns)] : []),
    ...tableOf(t('workbook.parts.adjustments'), books.adjustments, [
      [t('workbook.columns.person'), (row) => people.get(row.staff_id)],
      [t('statement.kind'), (row) => t(`adjustmentKinds.${row.kind}`)],
      [t('common.description'), (row) => row.description],
      [t('common.amount'), effectOf, 'money'],
    ]),
    ...tableOf(t('workbook.parts.jobs'), books.jobs, [
      [t('workbook.columns.contractor'), (line) => contractors.get(line.subject_id)],
      ...contractColumns,
      [t('statement.totals.agreed'), (line) => line.amount, 'money'],
    ]),
    ...tableOf(t('workbook.parts.progress'), books.progress?.length ? books.progress : undefined, [
      [t('workbook.columns.contractor'), (entry) => contractors.get(entry.contractor_id)],
      [t('common.project'), (entry) => projects.get(entry.taken_project_id ?? '')],
      [t('given.job'), (entry) => entry.job],
      [t('common.description'), (entry) => entry.description],
      [t('taken.quantity'), (entry) => entry.quantity, 'number'],
      [t('taken.unit'), (entry) => entry.unit],
      [t('given.workDone'), (entry) => entry.amount, 'money'],
      [t('given.retentionPercent'), (entry) => entry.retention_percent || null, 'number'],
    ]),
    ...tableOf(t('workbook.parts.items'), books.items, [
      ...contractColumns,
      [t('statement.totals.total'), (line) => line.amount, 'money'],
    ]),
    ...tableOf(t('workbook.parts.unbookedItems'), books.unbookedItems?.length ? books.unbookedItems : undefined, [
      [t('common.project'), (item) => projects.get(item.project_id)],
      [t('common.description'), (item) => item.description],
      ...measure,
      [t('taken.lineTotal'), (item) => item.total, 'money'],
      [t('workbook.columns.projectStatus'), (item) => statuses.get(item.project_id)],
    ]),
    ...tableOf(t('workbook.parts.notes'), notes, [
      [t('workbook.columns.about'), (note) => note.linked_name],
      [t('workbook.columns.author'), (note) => note.created_by_name],
      [t('workbook.columns.note'), (note) => note.body],
    ]),
  ];
}
