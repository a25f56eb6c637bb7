import { allows, view, type Module } from '@timesheet/domain/access/permissions';
import { addDays, addMonths, daysOf, monthOf, type Day } from '@timesheet/domain/calendar/dates';
import { homeRoutes, type Home } from '@timesheet/domain/home/contract';
import { zero } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { endpoint, type Endpoint } from '../http/endpoint';

type Cards = Omit<Home, 'cash_chart' | 'timesheet_chart' | 'latest_entries' | 'crew_today'>;
type Rows<Part extends keyof Home> = NonNullable<Home[Part]>;

/** What is owed and what is paid ahead are added up apart, so that one party's advance hides no other's claim. */
const cards = (db: Queries): Promise<Cards> =>
  db.one(sql`
    select *
    from (select exists (select from staff) as has_staff, exists (select from cash_accounts) as has_accounts,
                 exists (select from taken_projects) as has_projects) setup
    left join (select coalesce(sum(balance) filter (where balance > 0), 0.00) as staff_owed,
                      coalesce(-sum(balance) filter (where balance < 0), 0.00) as staff_paid_ahead
               from staff_totals) staff on (select can_view('staff'))
    left join (select coalesce(sum(balance) filter (where balance > 0), 0.00) as receivables,
                      coalesce(-sum(balance) filter (where balance < 0), 0.00) as received_ahead,
                      coalesce(sum(total) filter (where status = 'offer'), 0.00) as open_offers
               from taken_project_rows) taken on (select can_view('taken'))
    left join (select coalesce(sum(balance) filter (where balance > 0), 0.00) as payables,
                      coalesce(-sum(balance) filter (where balance < 0), 0.00) as contractors_paid_ahead,
                      coalesce(sum(greatest(due_now(done, retention, agreed, balance), 0)) filter (where progress > 0), 0)::numeric(30, 2)
                        as contractors_due
               from contractor_totals) given on (select can_view('given'))
    left join (select coalesce(sum(balance), 0.00) as total_cash from cash_account_rows) cash on (select can_view('cash'))`);

async function cashChart(db: Queries, today: Day): Promise<Rows<'cash_chart'>> {
  const months = [-5, -4, -3, -2, -1, 0].map((back) => addMonths(monthOf(today), back));
  const from = `${months[0]}-01`;
  const rows = await db.all<Rows<'cash_chart'>[number]>(sql`
    select to_char(date, 'YYYY-MM') as month, coalesce(sum(income), 0.00) as income, coalesce(sum(expense), 0.00) as expense
    from (select date, sum(amount) filter (where direction = 'in') as income, sum(amount) filter (where direction = 'out') as expense
          from cash_movements where date between ${from} and ${today} and kind <> 'transfer' group by date
          union all
          select date, greatest(difference, 0.00), greatest(-difference, 0.00) from cash_accounts a,
            lateral (select * from count_totals where cash_account_id = a.id and date between ${from} and ${today} offset 0) c) days
    group by month`);
  return months.map((month) => rows.find((row) => row.month === month) ?? { month, income: zero, expense: zero });
}

async function timesheetChart(db: Queries, today: Day): Promise<Rows<'timesheet_chart'>> {
  const from = addDays(today, -29);
  const rows = await db.all<Rows<'timesheet_chart'>[number]>(sql`
    select date, sum(day_value(day_type))::float8 as days
    from timesheet_entries where date between ${from} and ${today} group by date`);
  return daysOf({ from, to: today }).map((date) => rows.find((row) => row.date === date) ?? { date, days: 0 });
}

const crewToday = (db: Queries, today: Day): Promise<Rows<'crew_today'>> =>
  db.one(sql`
    select count(*) filter (where id in (select staff_id from timesheet_entries where date = ${today}))::int as entered,
           count(*)::int as people
    from staff where active and start_date <= ${today}`);

const latestEntries = (db: Queries): Promise<Rows<'latest_entries'>> =>
  db.all(sql`select * from entry_rows order by written_seq desc limit 10`);

export const homeEndpoints: Endpoint[] = [
  endpoint(homeRoutes.get, async ({ db, caller }) => {
    const sees = (module: Module): boolean => allows(caller, view(module));
    return {
      ...(await cards(db)),
      cash_chart: sees('cash') ? await cashChart(db, caller.today) : null,
      timesheet_chart: sees('timesheet') ? await timesheetChart(db, caller.today) : null,
      crew_today: sees('timesheet') ? await crewToday(db, caller.today) : null,
      latest_entries: sees('timesheet') ? await latestEntries(db) : null,
    };
  }),
];
