import { isErrorCode, type ErrorCode } from '@timesheet/domain/api/errors';
import pg from 'pg';
import { Refusal } from '../refusal';

/** Why a row cannot be deleted, by the table that points at it. */
export const reasonsInUse: Partial<Record<string, ErrorCode>> = {
  timesheet_entries: 'has_entries',
  cash_movements: 'has_movements',
  cash_counts: 'has_counts',
  staff_adjustments: 'has_adjustments',
  assignments: 'has_assignments',
  progress_entries: 'has_progress',
  taken_projects: 'has_projects',
  offer_letters: 'has_offer_letters',
  notes: 'has_notes',
};

/** The API shows these typed columns as one field. */
const fieldsOfColumns: Partial<Record<string, string>> = {
  'notes.staff_id': 'linked_id',
  'notes.project_id': 'linked_id',
  'notes.contractor_id': 'linked_id',
};

/** The column whose foreign key refused a write, if that is what the error is. */
export const brokenLinkOf = (error: unknown): string | undefined =>
  error instanceof pg.DatabaseError && error.code === '23503'
    ? /company_id_(.+)_fkey$/.exec(error.constraint ?? '')?.[1]
    : undefined;

/** The refusal that a database error stands for, if any. Its `detail` can hold a wage, and is never read. */
export function refusalFrom(error: unknown, deleting = false): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (!(error instanceof pg.DatabaseError)) return undefined;
  const { table = '', constraint = '' } = error;

  if (error.code === 'TS000' && isErrorCode(error.message)) {
    const { field, params } = JSON.parse(error.hint ?? '{}') as { field?: string; params?: Record<string, string> };
    return new Refusal(error.message, { fields: field ? { [field]: error.message } : undefined, params });
  }

  // A constraint that users can meet is named `field:code`.
  const [field = '', code = ''] = constraint.split(':');
  if (isErrorCode(code)) return Refusal.at(field, code);

  switch (error.code) {
    case '23503': {
      const reason = reasonsInUse[table];
      if (deleting && reason) return new Refusal(reason);
      const column = brokenLinkOf(error) ?? 'id';
      return Refusal.at(fieldsOfColumns[`${table}.${column}`] ?? column, 'not_found');
    }
    case '22003':
      return new Refusal('amount_too_large');
    case '42501':
      // Policies tell members apart. Grants are the same for all, so a missing one is the server's own fault.
      return error.routine?.startsWith('aclcheck_error') ? undefined : new Refusal('not_permitted');
    default:
      return undefined;
  }
}

/** Awaits a write. A refusal that names this column points at the request's own field for it. */
export async function namingField<Result>(column: string, field: string, write: Promise<Result>): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    const refusal = refusalFrom(error);
    if (!refusal?.details.fields?.[column]) throw error;
    throw new Refusal(refusal.code, { ...refusal.details, fields: { [field]: refusal.code } });
  }
}

/** Awaits a bulk write. If the database refuses it, points at the rows that hold the values that it named. */
export async function namingRows<Result>(
  list: string,
  rows: readonly object[],
  write: Promise<Result>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    const refusal = refusalFrom(error);
    const [field] = Object.keys(refusal?.details.fields ?? {});
    if (!refusal || field === undefined || brokenLinkOf(error)) throw error;
    const params = Object.entries(refusal.details.params ?? {});
    const isNamed = (row: object): boolean =>
      params.length > 0 && params.every(([name, value]) => !(name in row) || Reflect.get(row, name) === value);
    const paths = rows.flatMap((row, index) => (isNamed(row) ? [`${list}.${index}.${field}`] : []));
    const fields = Object.fromEntries((paths.length > 0 ? paths : [field]).map((path) => [path, refusal.code]));
    throw new Refusal(refusal.code, { ...refusal.details, fields });
  }
}
