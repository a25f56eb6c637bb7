import { view, type Access } from '@timesheet/domain/access/permissions';
import { closingBalancesRoute } from '@timesheet/domain/statements/closing-balances';

/** What a workbook holds, for those who may see it. */
export const parts = {
  days: view('timesheet'),
  movements: view('cash'),
  balances: closingBalancesRoute.access,
  wages: view('staff'),
  adjustments: view('staff'),
  jobs: view('given'),
  progress: view('given'),
  items: view('taken'),
  notes: view('notes'),
  months: view('timesheet'),
} satisfies Record<string, Access>;

export type Part = keyof typeof parts;
