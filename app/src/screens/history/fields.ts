import type { HistoryEntity, HistoryRow, HistorySide } from '@timesheet/domain/history/contract';
import type { Mark } from '@timesheet/domain/timesheet/rules';
import type { TextKey } from '@/locales';
import { describeOvertime } from '@/utils/describe-mark';
import type { Locale } from '@/utils/locale';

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

const fields = {
  name: { label: 'common.name', write: text },
  description: { label: 'common.description', write: text },
  trade: { label: 'history.fields.trade', write: text },
  phone: { label: 'common.phone', write: text },
  address: { label: 'history.fields.address', write: text },
  tax_no: { label: 'taken.taxNumber', write: text },
  time_zone: { label: 'history.fields.timeZone', write: text },
  amount: { label: 'common.amount', write: money },
  agreed_amount: { label: 'history.fields.agreedAmount', write: money },
  wage_snapshot: { label: 'history.fields.wage', write: money },
  opening_balance: { label: 'adjustmentKinds.opening', write: money, needsLabel: true },
  date: { label: 'common.date', write: day },
  start_date: { label: 'taken.startDate', write: day, needsLabel: true },
  from_date: { label: 'history.fields.appliesFrom', write: day, needsLabel: true },
  closed_through: { label: 'history.fields.closedThrough', write: day },
  staff_id: { label: 'notes.types.staff', write: name },
  contractor_id: { label: 'notes.types.contractor', write: name },
  ref_id: { label: 'history.fields.party', write: name },
  cash_account_id: { label: 'history.fields.account', write: name },
  assignment_id: { label: 'history.fields.work', write: name },
  taken_project_id: { label: 'common.project', write: name },
  // A collection's project is already named as its other party.
  project_id: {
    label: 'common.project',
    write: (id, context) => (id === context.side.ref_id ? '' : name(id, context)),
  },
  day_type: { label: 'history.fields.day', write: choice('marks') },
  overtime_hours: {
    label: 'marks.overtime',
    write: (_, { locale, side }) => describeOvertime(locale, side as unknown as Mark),
  },
  active: { label: 'common.status', write: choice('history.active') },
  status: { label: 'common.status', write: choice('history.values') },
  type: { label: 'history.fields.kind', write: choice('cash.types') },
  direction: { label: 'history.fields.direction', write: choice('history.values') },
  kind: {
    label: 'history.fields.kind',
    write: (value, context) =>
      choice(context.row.entity === 'cash_movements' ? 'movementKinds' : 'adjustmentKinds')(value, context),
  },
} satisfies Record<string, Field>;

export type FieldName = keyof typeof fields;

export const fieldNamed = (field: FieldName): Field => fields[field];

interface Layout {
  /** What tells the row from others. */
  subject: FieldName[];
  /** Shown for a row that was added or deleted. */
  details: FieldName[];
  /** Shown only when they change. */
  others?: FieldName[];
}

const layouts: Record<HistoryEntity, Layout> = {
  timesheet_entries: {
    subject: ['staff_id', 'date'],
    details: ['day_type', 'overtime_hours', 'project_id', 'amount'],
    others: ['wage_snapshot'],
  },
  staff: { subject: ['name'], details: ['start_date'], others: ['active'] },
  wages: { subject: ['staff_id'], details: ['amount', 'from_date'] },
  staff_adjustments: { subject: ['staff_id', 'date'], details: ['kind', 'amount', 'description'] },
  cash_accounts: { subject: ['name'], details: ['type', 'opening_balance'] },
  cash_movements: {
    subject: ['ref_id', 'date'],
    details: ['direction', 'amount', 'cash_account_id', 'project_id', 'assignment_id', 'description'],
    others: ['kind'],
  },
  contractors: { subject: ['name'], details: ['trade', 'phone'] },
  assignments: {
    subject: ['contractor_id', 'description'],
    details: ['agreed_amount', 'taken_project_id', 'date'],
    others: ['status'],
  },
  companies: {
    subject: [],
    details: [],
    others: ['name', 'closed_through', 'time_zone', 'address', 'phone', 'tax_no'],
  },
};

const movementWithoutParty: Layout = {
  subject: ['cash_account_id', 'date'],
  details: ['direction', 'amount', 'project_id', 'description'],
  others: ['kind', 'ref_id', 'assignment_id'],
};

export const layoutOf = ({ entity, before, after }: HistoryRow): Layout =>
  entity === 'cash_movements' && !(after ?? before)?.ref_id ? movementWithoutParty : layouts[entity];
