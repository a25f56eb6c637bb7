import { addDays, type Day, type Period } from '@timesheet/domain/calendar/dates';
import type { MissingSite } from '@timesheet/domain/timesheet/contract';
import { longestSaveInDays } from '@timesheet/domain/timesheet/rules';
import { recentDays, type Weekdays } from '@timesheet/domain/timesheet/working-days';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';
import { daysWorked, usualSite } from './sites';

/** A firm that has entered nothing for this long before a period is taken to begin with its next entry. */
const pauseInDays = 28;

async function emptyDays(db: Queries, { from, to }: Period, working: Weekdays): Promise<Day[]> {
  const days = await db.all<{ date: Day }>(sql`
    select date from (select ${from}::date + generate_series(0, ${to}::date - ${from}::date)) day (date)
    where extract(isodow from date) = any (${working}::int[])
      and date > (select date from timesheet_entries where date >= ${addDays(from, -pauseInDays)} order by date limit 1)
      and (select true from timesheet_entries e where e.date = day.date limit 1) is null
      and exists (select from staff where active)`);
  return days.map(({ date }) => date);
}

const wasWorkedLately = (column: string): Sql => sql`
  (select true from timesheet_entries e
   where e.${raw(column)} = site and e.date >= day - ${recentDays}::int and e.date < day and day_type <> 'absent' limit 1)`;

/**
 * Each worked day settles a person's usual site up to their next one, so their days are read once, in order. Only the days
 * between two worked ones can lack an entry.
 */
const missingSites = (db: Queries, { from, to }: Period, working: Weekdays): Promise<MissingSite[]> =>
  db.all(sql`
    with habits as (
      select s.id, date, next_date, ${usualSite} as site
      from staff s, lateral (
        select date, lead(date) over by_date as next_date,
               array[project_id, lag(project_id) over by_date, lag(project_id, 2) over by_date] as sites
        from ((select * from ${daysWorked(sql`date < ${from}`)} earlier limit 3)
              union all ${daysWorked(sql`date between ${from} and ${to}`)}) worked
        window by_date as (order by date)) days
      where s.active
    ), crews as materialized (
      select site, day, array_agg(id) filter (where is_missing) as missing
      from (select site, id, day,
                   day is distinct from next_date
                     and (select true from timesheet_entries e where e.staff_id = expected.id and e.date = day) is null as is_missing
            from (select site, id, next_date,
                         date + generate_series(greatest(${from}::date - date, 1), coalesce(next_date, ${to}::date) - date) as day
                  from habits where site is not null) expected
            where extract(isodow from day) = any (${working}::int[]) offset 0) people
      group by site, day having count(*) filter (where is_missing) * 2 > count(*)
    )
    select p.id as project_id, p.name as project_name, array_agg(distinct day::text) as dates, count(distinct person)::int as people
    from (select * from crews where coalesce(${wasWorkedLately('project_id')}, ${wasWorkedLately('second_project_id')}) offset 0) gaps,
         unnest(missing) person,
         lateral (select id, name, seq from taken_projects where id = site and status = 'active' offset 0) p
    group by p.id, p.name, p.seq order by p.seq`);

export async function missedDays(
  db: Queries,
  asked: Partial<Period>,
  today: Day,
): Promise<{ dates: Day[]; sites: MissingSite[] }> {
  const { first_open_day, working_days } = await db.one<{ first_open_day: Day | null; working_days: Weekdays }>(
    sql`select closed_through + 1 as first_open_day, working_days from companies`,
  );
  const to = asked.to && asked.to < today ? asked.to : addDays(today, -1);
  const from = [
    asked.from ?? addDays(to, 1 - recentDays),
    addDays(to, 1 - longestSaveInDays),
    first_open_day ?? '',
  ].reduce((latest, day) => (day > latest ? day : latest));
  return {
    dates: await emptyDays(db, { from, to }, working_days),
    sites: await missingSites(db, { from, to }, working_days),
  };
}
