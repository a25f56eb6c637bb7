import { allows, view, type Module, type Rights } from '@timesheet/domain/access/permissions';
import type { Day } from '@timesheet/domain/calendar/dates';
import type { ClosingBalances } from '@timesheet/domain/statements/closing-balances';
import sql, { raw } from 'sql-template-tag';
import type { Queries } from '../db/database';
import type { Relations } from '../db/relations';

/** As each one's statement closes on that day: today's kept balance, less the lines since. */
export async function readClosingBalances(db: Queries, rights: Rights, date: Day): Promise<ClosingBalances> {
  const balancesIn = async (module: Module, rows: keyof Relations): Promise<ClosingBalances['staff']> =>
    allows(rights, view(module))
      ? db.all(sql`
          select id, name, (balance - (select coalesce(sum(amount), 0) from statement_lines
                                       where module = '${raw(module)}' and subject_id = subject.id and date > ${date})
                           )::numeric(30, 2) as balance
          from ${raw(rows)} subject order by seq`)
      : null;
  return {
    staff: await balancesIn('staff', 'staff_rows'),
    contractors: await balancesIn('given', 'contractor_rows'),
    projects: await balancesIn('taken', 'taken_project_rows'),
    accounts: await balancesIn('cash', 'cash_account_rows'),
  };
}
