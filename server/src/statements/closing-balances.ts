import { allows, view, type Module, type Rights } from '@timesheet/domain/access/permissions';
import type { Day } from '@timesheet/domain/calendar/dates';
import type { ClosingBalances } from '@timesheet/domain/statements/closing-balances';
import type { ClientSides } from '@timesheet/domain/statements/contract';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';
import type { Relations } from '../db/relations';

const linesOf = (module: Module): Sql => sql`${raw(module)}_statement where subject_id = subject.id`;

/** As a statement closes on that day: today's kept balance, less the lines since. */
const balanceOn = (module: Module, date: Day): Sql =>
  sql`(subject.balance - (select coalesce(sum(amount), 0) from ${linesOf(module)} and date > ${date}))::numeric(30, 2)`;

export async function readClosingBalances(db: Queries, rights: Rights, date: Day): Promise<ClosingBalances> {
  const balancesIn = async <Row>(module: Module, rows: keyof Relations, more = empty): Promise<Row[] | null> =>
    allows(rights, view(module))
      ? db.all(sql`
          select id, name, closing.balance ${more},
                 closing.balance <> 0 or exists (select from ${linesOf(module)} and date <= ${date} offset 0) as in_books
          from ${raw(rows)} subject, lateral (select ${balanceOn(module, date)} as balance offset 0) closing order by seq`)
      : null;
  const wage = sql`, (select wage.amount from timesheet_entries e, wage_on(e.company_id, e.staff_id, ${date}::date) wage
                      where e.staff_id = subject.id and e.date <= ${date} limit 1) as daily_wage`;
  return {
    staff: await balancesIn('staff', 'staff_rows', wage),
    contractors: await balancesIn('given', 'contractor_rows'),
    projects: await balancesIn('taken', 'taken_project_rows'),
    accounts: await balancesIn('cash', 'cash_account_rows'),
  };
}

/** An advance on one project settles no other, so a client's balance has two sides. */
export const readClientSides = (db: Queries, id: string, date?: Day): Promise<ClientSides> =>
  db.one(sql`
    select coalesce(sum(balance) filter (where balance > 0), 0.00) as receivable,
           coalesce(-sum(balance) filter (where balance < 0), 0.00) as received_ahead
    from (select ${date ? balanceOn('taken', date) : sql`balance`} as balance
          from taken_project_rows subject where client_id = ${id} offset 0) projects`);
