import type { HistoryRow, HistorySide } from '@timesheet/domain/history/contract';
import { historyTables, type HistoryEntity, type HistoryField } from '@timesheet/domain/history/tables';
import { groupIban } from '@timesheet/domain/staff/iban';
import type { Mark } from '@timesheet/domain/timesheet/rules';
import type { TextKey } from '@/locales';
import { describeOvertime } from '@/utils/describe-mark';
import { describeQuantity } from '@/utils/describe-quantity';
import type { Locale } from '@/utils/locale';
import { wordWeekdays } from '@/utils/weekdays';

interface Context {
  locale: Locale;
  row: HistoryRow;
  side: HistorySide;
}

interface Field {
  label: TextKey;
  write(value: string, context: Context): string;
  /** The value alone would not say what it is. */
  needsLabel?: boolean;
}

const text: Field['write'] = (value) => value;
const money: Field['write'] = (value, { locale }) => locale.money(value);
const day: Field['write'] = (value, { locale }) => locale.day(value);
const name: Field['write'] = (id, { row }) => row.names[id] ?? '';
const choice =
  (group: string): Field['write'] =>
  (value, { locale }) =>
    locale.t(`${group}.${value}` as TextKey);

const flag =
  (label: TextKey): Field['write'] =>
  (value, { locale }) =>
    value === 'true' ? locale.t(label) : '';

/** Fields that another one already puts into words. */
const unworded = ['overtime_rate', 'unit', 'linked_type', 'transfer_pair_id'] as const satisfies HistoryField[];

export type FieldName = Exclude<HistoryField, (typeof unworded)[number]>;

/** A field that joins `historyTables` is a compile error until it is here or in `unworded`. */
const fields: Record<FieldName, Field> = {
  body: { label: 'notes.body', write: text },
  name: { label: 'common.name', write: text },
  description: { label: 'common.description', write: text },
  trade: { label: 'history.fields.trade', write: text },
  phone: { label: 'common.phone', write: text },
  iban: { label: 'staff.iban', write: groupIban },
  currency: { label: 'history.fields.currency', write: text },
  address: { label: 'history.fields.address', write: text },
  tax_no: { label: 'taken.taxNumber', write: text },
  time_zone: { label: 'history.fields.timeZone', write: text },
  amount: { label: 'common.amount', write: money },
  agreed_amount: { label: 'history.fields.agreedAmount', write: money },
  wage_snapshot: { label: 'history.fields.wage', write: money },
  unit_price: { label: 'taken.unitPrice', write: money, needsLabel: true },
  total: { label: 'taken.lineTotal', write: money, needsLabel: true },
  quantity: {
    label: 'taken.quantity',
    write: (value, { locale, side }) => describeQuantity(locale, value, String(side.unit ?? '')),
    needsLabel: true,
  },
  retention_percent: {
    label: 'given.retention',
    write: (value, { locale }) => locale.t('given.percent', { value: locale.quantity(value) }),
    needsLabel: true,
  },
  opening_balance: { label: 'adjustmentKinds.opening', write: money, needsLabel: true },
  balance: { label: 'cash.count.really', write: money, needsLabel: true },
  first_difference: { label: 'cash.count.difference', write: money, needsLabel: true },
  date: { label: 'common.date', write: day },
  start_date: { label: 'taken.startDate', write: day, needsLabel: true },
  from_date: { label: 'history.fields.appliesFrom', write: day, needsLabel: true },
  effective_date: { label: 'common.dateOfChange', write: day, needsLabel: true },
  effective_amount: { label: 'common.amount', write: money, needsLabel: true },
  closed_through: { label: 'history.fields.closedThrough', write: day },
  working_days: {
    label: 'settings.company.workingDays',
    write: (value, { locale }) => wordWeekdays(locale, value.split(',').map(Number)),
  },
  needs_wage: { label: 'staff.dailyWage', write: flag('wageCheck.needsWage') },
  confirm_wage_from: { label: 'wageCheck.confirmFrom', write: day },
  staff_id: { label: 'notes.types.staff', write: name },
  contractor_id: { label: 'notes.types.contractor', write: name },
  client_id: { label: 'taken.client', write: name },
  linked_id: { label: 'notes.link', write: name },
  work_item_id: { label: 'taken.item', write: name },
  ref_id: { label: 'history.fields.party', write: name },
  cash_account_id: { label: 'history.fields.account', write: name },
  assignment_id: { label: 'history.fields.work', write: name },
  taken_project_id: { label: 'common.project', write: name },
  // A collection's project is already named as its other party.
  project_id: {
    label: 'common.project',
    write: (id, context) => (id === context.side.ref_id ? '' : name(id, context)),
  },
  second_project_id: { label: 'timesheet.secondProject', write: name, needsLabel: true },
  note: { label: 'timesheet.note', write: text },
  day_type: { label: 'history.fields.day', write: choice('marks') },
  overtime_hours: {
    label: 'marks.overtime',
    write: (_, { locale, side }) => describeOvertime(locale, side as unknown as Mark),
  },
  active: {
    label: 'common.status',
    write: (value, context) =>
      choice(context.row.entity === 'cash_accounts' ? 'cash.active' : 'history.active')(value, context),
  },
  already_counted: { label: 'cash.opening', write: flag('cash.counted.label') },
  before_count: { label: 'cash.count.name', write: flag('cash.count.before') },
  advance: { label: 'history.fields.label', write: flag('cash.advance') },
  category: { label: 'cash.category', write: choice('cash.categories') },
  status: {
    label: 'common.status',
    write: (value, context) =>
      choice(context.row.entity === 'taken_projects' ? 'taken.statuses' : 'history.values')(value, context),
  },
  type: { label: 'history.fields.kind', write: choice('cash.types') },
  direction: { label: 'history.fields.direction', write: choice('history.values') },
  kind: {
    label: 'history.fields.kind',
    write: (value, context) =>
      choice(context.row.entity === 'cash_movements' ? 'movementKinds' : 'adjustmentKinds')(value, context),
  },
};

/** They tell when an edit holds from, so what they held before it says nothing. */
export const datingFields = ['effective_date', 'effective_amount'] as const;

export const fieldNamed = (field: FieldName): Field => fields[field];

interface Layout<Entity extends HistoryEntity = HistoryEntity> {
  /** What tells the row from others. */
  subject: (HistoryField<Entity> & FieldName)[];
  /** Shown for a row that was added or deleted. */
  details: (HistoryField<Entity> & FieldName)[];
  /** Would only repeat another field of this table. */
  repeats?: (HistoryField<Entity> & FieldName)[];
}

const layouts: { [Entity in HistoryEntity]: Layout<Entity> } = {
  timesheet_entries: {
    subject: ['staff_id', 'date'],
    details: ['day_type', 'overtime_hours', 'project_id', 'second_project_id', 'amount', 'note'],
  },
  staff: { subject: ['name'], details: ['start_date', 'needs_wage'] },
  wages: { subject: ['staff_id'], details: ['amount', 'from_date'] },
  staff_adjustments: { subject: ['staff_id', 'date'], details: ['kind', 'amount', 'description'] },
  cash_accounts: { subject: ['name'], details: ['type', 'opening_balance'] },
  cash_counts: { subject: ['cash_account_id', 'date'], details: ['balance', 'first_difference'] },
  cash_movements: {
    subject: ['ref_id', 'date'],
    details: [
      'direction',
      'amount',
      'cash_account_id',
      'project_id',
      'assignment_id',
      'advance',
      'already_counted',
      'description',
    ],
    repeats: ['staff_id', 'contractor_id'],
  },
  clients: { subject: ['name'], details: ['phone', 'tax_no'] },
  taken_projects: { subject: ['name'], details: ['client_id', 'status', 'start_date'] },
  work_items: { subject: ['description', 'project_id'], details: ['quantity', 'unit_price', 'total'] },
  contractors: { subject: ['name'], details: ['trade', 'phone'] },
  assignments: { subject: ['contractor_id', 'description'], details: ['agreed_amount', 'taken_project_id', 'date'] },
  progress_entries: { subject: ['assignment_id', 'date'], details: ['amount', 'quantity', 'description'] },
  notes: { subject: ['linked_id'], details: ['body'] },
  companies: { subject: [], details: [] },
};

const movementWithoutParty: Layout<'cash_movements'> = {
  ...layouts.cash_movements,
  subject: ['cash_account_id', 'date'],
  details: ['direction', 'amount', 'project_id', 'category', 'already_counted', 'description'],
};

/** `others` are the table's remaining fields, which are shown only when they change. */
export function layoutOf({ entity, before, after }: HistoryRow): Layout & { others: FieldName[] } {
  const layout: Layout =
    entity === 'cash_movements' && !(after ?? before)?.ref_id ? movementWithoutParty : layouts[entity];
  const placed: HistoryField[] = [
    ...layout.subject,
    ...layout.details,
    ...(layout.repeats ?? []),
    ...unworded,
    ...datingFields,
  ];
  const all: readonly HistoryField[] = historyTables[entity].fields;
  return { ...layout, others: all.filter((field): field is FieldName => !placed.includes(field)) };
}
