import type { Day } from '@timesheet/domain/calendar/dates';
import type { Movement, NewMovement } from '@timesheet/domain/cash/contract';
import type { Flow } from '@timesheet/domain/cash/effects';
import { usualDirection, type Direction, type ExpenseCategory, type MovementKind } from '@timesheet/domain/cash/rules';
import { signOf } from '@timesheet/domain/money/decimal';
import { decimalIn } from '@/components/form/NumberInput';

/**
 * The form of every movement, new or edited. A body is made from these values alone, so a retry sends the same one
 * whatever has been refreshed since. An account that is not chosen yet is `''`.
 */
export interface MovementValues {
  kind: MovementKind;
  direction: Direction;
  amount: string;
  date: Day;
  description: string;
  cash_account_id: string;
  from_account_id: string;
  to_account_id: string;
  /** What a contractor is paid for, as `workValue` writes it. */
  work: string | null;
  /** Of an income or an expense. */
  project_id: string | null;
  category: ExpenseCategory | null;
  advance: boolean;
  /** `null` until the user says. `useCounting` turns it into what is saved. */
  already_counted: boolean | null;
  /** Of a saved one. A new one is asked about as it is sent. */
  before_count?: boolean;
}

export const hasOwnProject = (kind: MovementKind): boolean => kind === 'other_income' || kind === 'other_expense';

type WorkIds = Pick<NewMovement, 'project_id' | 'assignment_id'>;

/** An assignment implies its project, also after it has been moved to another. */
export const workValue = ({ project_id, assignment_id }: WorkIds): string =>
  assignment_id ? `/${assignment_id}` : `${project_id ?? ''}/`;

export const noParticularWork = workValue({});

function workIds(work: string): WorkIds {
  const [project, assignment] = work.split('/');
  return assignment ? { assignment_id: assignment } : { project_id: project || null, assignment_id: null };
}

export const newValues = (kind: MovementKind, date: Day, accountId = ''): MovementValues => ({
  kind,
  direction: usualDirection(kind),
  amount: '',
  date,
  description: '',
  cash_account_id: accountId,
  from_account_id: accountId,
  to_account_id: '',
  work: null,
  project_id: null,
  category: null,
  advance: false,
  already_counted: null,
});

export function savedValues(movement: Movement): MovementValues {
  const { kind, direction, amount, date, description, cash_account_id, project_id, category, advance } = movement;
  const other = movement.other_account_id ?? '';
  return {
    ...{ kind, direction, amount, date, description, cash_account_id, project_id, category, advance },
    already_counted: movement.already_counted || movement.other_counted || null,
    before_count: movement.before_count,
    from_account_id: direction === 'out' ? cash_account_id : other,
    to_account_id: direction === 'out' ? other : cash_account_id,
    work: kind === 'contractor_payment' ? workValue(movement) : null,
  };
}

/** A transfer is sent as the leg that goes in `direction`. */
export function bodyOf(values: MovementValues): NewMovement & { other_account_id?: string } {
  const { from_account_id: from, to_account_id: to, work, project_id, already_counted, ...rest } = values;
  // An open question goes as `null`, which the contract refuses beside the field.
  const fields = { ...rest, already_counted: already_counted as boolean };
  if (fields.kind !== 'transfer') {
    return { ...fields, ...(hasOwnProject(fields.kind) && { project_id }), ...(work !== null && workIds(work)) };
  }
  const isOut = fields.direction === 'out';
  return { ...fields, cash_account_id: isOut ? from : to, other_account_id: isOut ? to : from };
}

/** What saving would do to balances, once there is an amount that can be saved. */
export function flowOf(values: MovementValues): Flow | undefined {
  const amount = decimalIn(values.amount);
  return amount && signOf(amount) > 0 ? { ...bodyOf(values), amount } : undefined;
}
