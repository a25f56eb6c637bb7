import { allows, view, type Module, type Rights } from '@timesheet/domain/access/permissions';
import type { AccountTotals, ClientTotals, ContractorTotals, StaffTotals } from '@timesheet/domain/statements/contract';
import sql, { type Sql } from 'sql-template-tag';
import { holds } from '../db/table';

/** What one line adds to a total, as SQL over its statement's view. A count is answered as a number, money as text. */
export type Total = { money: Sql } | { count: Sql };

/** All that tells one statement from another. */
export interface Book<Totals> {
  /** `held` is a cash book as its holder reads it. */
  module: Module | 'held';
  /** Selects the ids whose lines it holds: its own, or for a client its projects'. */
  subjects: Sql;
  /** Narrows those lines. */
  only?: Sql;
  totals: Record<keyof Totals, Total>;
  /** From the kept totals: `opening`, `balance` and each total over all time. No row if the member has no such subject. */
  kept: Sql;
  /** For a book with many lines a day: kept sums of them, each with its `date`, `kind`, `amount` and number of `lines`. */
  days?: Sql;
}

const amountIf = (condition: Sql): Total => ({ money: sql`case when ${condition} then amount end` });
const paidOff: Total = { money: sql`case when source = 'movement' then -amount end` };

export const staffBook = (id: string): Book<StaffTotals> => ({
  module: 'staff',
  subjects: sql`select ${id}::uuid`,
  totals: {
    earned: amountIf(sql`source = 'entry'`),
    adjusted: amountIf(sql`source = 'adjustment'`),
    paid: paidOff,
    full_days: { count: sql`(day_type = 'full')::int` },
    half_days: { count: sql`(day_type = 'half')::int` },
    double_days: { count: sql`(day_type = 'double')::int` },
    absent_days: { count: sql`(day_type = 'absent')::int` },
    worked_days: { count: sql`day_value(day_type)` },
    overtime_hours: { count: sql`overtime_hours` },
  },
  kept: sql`
    select *, 0 as opening,
           full_days * day_value('full') + half_days * day_value('half') + double_days * day_value('double') as worked_days
    from staff_totals where staff_id = ${id}`,
});

export const accountBook = (id: string): Book<AccountTotals> => ({
  module: 'cash',
  subjects: sql`select ${id}::uuid`,
  totals: { money_in: { money: sql`greatest(amount, 0)` }, money_out: { money: sql`greatest(-amount, 0)` } },
  kept: sql`
    select o.amount - dated.amount as opening, account_balance(o.amount, t.money_in, t.money_out, 0) as balance,
           t.money_in + greatest(dated.amount, 0) as money_in, t.money_out + greatest(-dated.amount, 0) as money_out
    from account_openings o, account_totals t, lateral (select case when o.date is null then 0 else o.amount end as amount) dated
    where o.id = ${id} and t.cash_account_id = ${id}`,
  days: sql`
    select date, kind, amount, lines from book_totals where cash_account_id = ${id}
    union all select date, 'opening', amount, 1 from account_openings where id = ${id} and date is not null and amount <> 0`,
});

/** A holder's book is read by its lines, since the kept sums count the single payments of a save. */
export const accountBookFor = (rights: Rights, id: string): Book<AccountTotals> =>
  allows(rights, view('cash')) ? accountBook(id) : { ...accountBook(id), module: 'held', days: undefined };

/** `project` narrows it to one given project, or with `none` to the work that has no project. */
export function contractorBook(id: string, project?: string): Book<ContractorTotals> {
  const inProject = holds('project_id', project);
  return {
    module: 'given',
    subjects: sql`select ${id}::uuid`,
    only: inProject,
    totals: { agreed: amountIf(sql`source = 'assignment'`), paid: paidOff },
    kept: sql`
      select 0 as opening, t.* from contractors c, (
        select coalesce(sum(agreed), 0) as agreed, coalesce(sum(paid), 0) as paid, coalesce(sum(balance), 0) as balance
        from given_totals where contractor_id = ${id} and ${inProject}) t
      where c.id = ${id}`,
  };
}

/** A client's or a project's. `projects` picks its projects, and `table` is the one that it is in. */
const takenBook = (id: string, table: Sql, projects: Sql): Book<ClientTotals> => ({
  module: 'taken',
  subjects: sql`select id from taken_projects where ${projects}`,
  totals: { total: amountIf(sql`source <> 'movement'`), collected: paidOff },
  kept: sql`
    select 0 as opening, t.*, t.balance + t.collected as total from ${table} s, (
      select coalesce(sum(balance), 0) as balance, coalesce(sum(collected), 0) as collected
      from taken_project_rows where ${projects}) t
    where s.id = ${id}`,
});

export const clientBook = (id: string): Book<ClientTotals> => takenBook(id, sql`clients`, sql`client_id = ${id}`);
export const projectBook = (id: string): Book<ClientTotals> => takenBook(id, sql`taken_projects`, sql`id = ${id}`);
