import type { Module } from '../access/permissions';

/**
 * What the API shows of each table, in the order that a change lists its parts. Any of `readers` sees its rows.
 * The description itself is the table's `private.track` call in the schema, and a test holds this twin to it.
 */
export const historyTables = {
  timesheet_entries: {
    readers: ['timesheet', 'staff'],
    fields: [
      'staff_id',
      'date',
      'day_type',
      'overtime_hours',
      'overtime_rate',
      'project_id',
      'second_project_id',
      'note',
      'wage_snapshot',
      'amount',
    ],
  },
  staff: {
    readers: ['staff'],
    fields: ['name', 'start_date', 'active', 'phone', 'iban', 'needs_wage', 'confirm_wage_from'],
  },
  wages: { readers: ['staff'], fields: ['staff_id', 'from_date', 'amount'] },
  staff_adjustments: { readers: ['staff'], fields: ['staff_id', 'date', 'kind', 'amount', 'description'] },
  cash_accounts: { readers: ['cash'], fields: ['name', 'type', 'opening_balance', 'active'] },
  cash_counts: { readers: ['cash'], fields: ['cash_account_id', 'date', 'balance', 'first_difference'] },
  clients: { readers: ['taken'], fields: ['name', 'phone', 'tax_no'] },
  taken_projects: { readers: ['taken'], fields: ['client_id', 'name', 'status', 'start_date', 'effective_date'] },
  work_items: {
    readers: ['taken'],
    fields: [
      'project_id',
      'description',
      'unit',
      'quantity',
      'unit_price',
      'total',
      'date',
      'effective_date',
      'effective_amount',
    ],
  },
  contractors: { readers: ['given'], fields: ['name', 'trade', 'phone'] },
  assignments: {
    readers: ['given'],
    fields: [
      'contractor_id',
      'taken_project_id',
      'work_item_id',
      'description',
      'agreed_amount',
      'quantity',
      'unit',
      'unit_price',
      'retention_percent',
      'date',
      'status',
      'effective_date',
      'effective_amount',
    ],
  },
  progress_entries: { readers: ['given'], fields: ['assignment_id', 'date', 'amount', 'quantity', 'description'] },
  cash_movements: {
    readers: ['cash', 'staff', 'given', 'taken'],
    fields: [
      'cash_account_id',
      'direction',
      'amount',
      'date',
      'kind',
      'staff_id',
      'contractor_id',
      'project_id',
      'assignment_id',
      'ref_id',
      'transfer_pair_id',
      'description',
      'already_counted',
      'advance',
      'category',
      'before_count',
    ],
  },
  notes: { readers: ['notes'], fields: ['body', 'linked_type', 'linked_id'] },
  companies: {
    readers: ['timesheet', 'staff', 'cash', 'given', 'taken'],
    fields: ['name', 'currency', 'time_zone', 'closed_through', 'address', 'phone', 'tax_no', 'working_days'],
  },
} as const satisfies Record<string, { readers: readonly Module[]; fields: readonly string[] }>;

export type HistoryEntity = keyof typeof historyTables;
export type HistoryField<Entity extends HistoryEntity = HistoryEntity> =
  (typeof historyTables)[Entity]['fields'][number];

export const historyEntities = Object.keys(historyTables) as HistoryEntity[];
