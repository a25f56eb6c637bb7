import { lengthInDays, periodOfMonth, type Month, type Period } from '@timesheet/domain/calendar/dates';
import type { MonthRow, MonthSheet } from '@timesheet/domain/timesheet/month-sheet';
import sql, { type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';
import { matching } from '../db/table';

type Work = Pick<MonthRow, 'id' | 'name' | 'active' | 'days' | 'overtime_hours' | 'split_days' | 'earned'> & {
  /** `day:mark` pairs between spaces, which is far quicker to send and read than an array. */
  marked: string | null;
  is_expected: boolean;
};
type Balances = Omit<MonthRow, keyof Work | 'marks'> & { id: string };

const noBalances = {
  brought_forward: null,
  adjustments: null,
  paid: null,
  remaining: null,
  paid_since: null,
  to_pay: null,
};

function workIn(db: Queries, period: Period, project_id?: string): Promise<Work[]> {
  // A project's sheet carries its share of a split day, and the whole firm's carries the whole day.
  const daysIn = (table: Sql, amount: Sql): Sql =>
    project_id
      ? sql`select e.staff_id, e.date, e.day_type, e.overtime_hours, e.overtime_rate, e.second_project_id,
                   share.days, share.overtime_hours as hours, share.amount
            from (select staff_id, date, day_type, overtime_hours, overtime_rate, project_id, second_project_id, ${amount} as amount
                  from ${table} where ${matching({ ...period })} and (project_id = ${project_id} or second_project_id = ${project_id})) e,
                 entry_shares(e.project_id, e.second_project_id, e.day_type, e.overtime_hours, e.amount) share
            where share.project_id = ${project_id}`
      : sql`select staff_id, date, day_type, overtime_hours, overtime_rate, second_project_id,
                   day_value(day_type) as days, overtime_hours as hours, ${amount} as amount
            from ${table} where ${matching({ ...period })}`;
  return db.all(sql`
    with marks as materialized (
      select staff_id, sum(days) as days, sum(hours) as hours,
             string_agg((date - ${period.from}::date) || ':' || left(day_type, 1) ||
                        case when overtime_hours > 0 then '+' || overtime_hours::float8 || 'x' || overtime_rate else '' end,
                        ' ') as marked,
             array_agg(date - ${period.from}::date + 1) filter (where second_project_id is not null) as split_days
      from (${daysIn(sql`timesheet_entries`, sql`null::numeric`)}) days group by staff_id
    ), pay as materialized (
      select staff_id, sum(amount) as earned from (${daysIn(sql`priced_entries`, sql`amount`)}) days group by staff_id
    )
    select s.id, s.name, s.active, marks.marked, s.active and s.start_date <= ${period.to} as is_expected,
           coalesce(marks.days, 0)::float8 as days, coalesce(marks.hours, 0)::float8 as overtime_hours,
           coalesce(marks.split_days, '{}') as split_days,
           case when (select can_view('staff')) then coalesce(pay.earned, 0.00) end as earned
    from staff s left join marks on marks.staff_id = s.id left join pay on pay.staff_id = s.id
    order by s.seq`);
}

/** Works back from today's kept balances, so nothing before the month is read. Empty for whoever may not see money. */
function balancesAround(db: Queries, { from, to }: Period): Promise<Balances[]> {
  return db.all(sql`
    with parts (staff_id, balance, to_pay, date, earned, adjusted, paid) as (
      select staff_id, balance, to_pay, null::date, 0.00, 0.00, 0.00 from owed_up_to(${to})
      union all select staff_id, 0, 0, date, amount, 0.00, 0.00 from priced_entries where date >= ${from}
      union all select staff_id, 0, 0, date, 0.00, effect, 0.00 from staff_adjustments where date >= ${from}
      union all select ref_id, 0, 0, date, 0.00, 0.00, -cash_effect from payments where kind = 'staff_payment' and date >= ${from}
    ), sums as (
      select staff_id as id, sum(to_pay) as to_pay,
             sum(balance - earned - adjusted + paid) as brought_forward,
             coalesce(sum(adjusted) filter (where date <= ${to}), 0.00) as adjustments,
             coalesce(sum(paid) filter (where date <= ${to}), 0.00) as paid,
             coalesce(sum(paid) filter (where date > ${to}), 0.00) as paid_since,
             sum(balance) - coalesce(sum(earned + adjusted - paid) filter (where date > ${to}), 0) as remaining
      from parts group by staff_id
    )
    select * from sums`);
}

/** Those of these people who brought a balance into the period, or whose balance moved in it. */
async function whoHasMoney(db: Queries, ids: string[], { from, to }: Period): Promise<string[]> {
  const found = await db.all<{ id: string }>(sql`
    with parts (id, date, effect) as (
      select staff_id, null::date, -balance from staff_totals where staff_id = any (${ids}::uuid[])
      union all select staff_id, date, amount from priced_entries where staff_id = any (${ids}::uuid[]) and date >= ${from}
      union all select staff_id, date, effect from staff_adjustments where staff_id = any (${ids}::uuid[]) and date >= ${from}
      union all select ref_id, date, cash_effect from payments where ref_id = any (${ids}::uuid[]) and date >= ${from}
    )
    select id from parts group by id having sum(effect) <> 0 or min(date) <= ${to}`);
  return found.map(({ id }) => id);
}

function marksOf(marked: string | null, length: number): string[] {
  const marks = new Array<string>(length).fill('');
  for (const pair of marked?.split(' ') ?? []) {
    const [index, mark = ''] = pair.split(':');
    marks[Number(index)] = mark;
  }
  return marks;
}

export async function readMonthSheet(
  db: Queries,
  query: { month: Month; project_id?: string; balances: boolean },
): Promise<MonthSheet> {
  const { month, project_id } = query;
  const period = periodOfMonth(month);
  const length = lengthInDays(period);
  const people = await workIn(db, period, project_id);
  const isListed = ({ marked, is_expected }: Work): boolean => marked !== null || (!project_id && is_expected);
  const balances = new Map(
    (query.balances && !project_id ? await balancesAround(db, period) : []).map((row) => [row.id, row]),
  );

  // Someone who has left stays for as long as the month holds a day or any money of theirs.
  const others = project_id ? [] : people.filter((person) => !isListed(person)).map(({ id }) => id);
  const withMoney = new Set(others.length > 0 ? await whoHasMoney(db, others, period) : []);
  const items = people
    .filter((person) => isListed(person) || withMoney.has(person.id))
    .map((person) => ({ ...noBalances, ...balances.get(person.id), ...person, marks: marksOf(person.marked, length) }));
  return { month, project_id: project_id ?? null, items };
}
