import { addDays, type Day } from '@timesheet/domain/calendar/dates';
import type { SiteDay } from '@timesheet/domain/timesheet/contract';
import { recentDays } from '@timesheet/domain/timesheet/working-days';
import sql, { join, type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';

/** The days of the person `s`, latest first. */
export const daysWorked = (dates: Sql): Sql => sql`
  (select date, project_id from timesheet_entries where staff_id = s.id and ${dates} and day_type <> 'absent' order by date desc)`;

/** From the `sites` of someone's last three days, latest first. A day on loan moves nobody, and a second day does. */
export const usualSite = sql`case when sites[2] = sites[3] then sites[2] else coalesce(sites[1], sites[2], sites[3]) end`;

/**
 * Where the person `s` has been working before a date.
 * The last week is read apart, since a scan with no lower bound checks a whole index page before its first row.
 */
export function habitBefore(date: Day): Sql {
  const weekAgo = addDays(date, -7);
  return sql`
    select dates[1] as last_worked_on,
           case when site in (select id from taken_projects where status = 'active') then site end as usual_project_id
    from (select array_agg(date) as dates, array_agg(project_id) as sites
          from (${daysWorked(sql`date >= ${weekAgo} and date < ${date}`)}
                union all ${daysWorked(sql`date < ${weekAgo}`)} limit 3) latest) worked,
         lateral (select ${usualSite} as site) usual`;
}

/** The last row, with no project, has the days entered without one and the people who have no site. */
export const sitesOn = (db: Queries, date: Day): Promise<SiteDay[]> =>
  db.all(sql`
    with day as materialized (
      select staff_id, project_id, second_project_id from timesheet_entries where date = ${date}
    ), counts as (
      select project_id, 1 as entered, 0 as waiting, true as is_working from day
      union all select second_project_id, 1, 0, true from day where second_project_id is not null
      union all
      select usual_project_id, 0, is_waiting::int,
             case when usual_project_id is null then is_waiting else last_worked_on >= ${addDays(date, -recentDays)} end
      from staff s, lateral (${habitBefore(date)}) habit,
           lateral (select s.id not in (select staff_id from day) as is_waiting) state
      where s.active and s.start_date <= ${date}
    )
    select project_id, (select name from taken_projects p where p.id = project_id) as project_name,
           sum(entered)::int as entered, sum(waiting)::int as waiting
    from counts group by project_id having bool_or(is_working)
    order by (select seq from taken_projects p where p.id = project_id)`);

/** A crew is usual when it is at least half the size of the middle one of the last seven. */
export async function lastCrew(
  db: Queries,
  { before, project_id, usual }: { before: Day; project_id?: string; usual: boolean },
): Promise<{ date: Day | null; staff_ids: string[] }> {
  const marked = usual ? sql`day_type <> 'absent'` : sql`true`;
  const places = project_id ? [sql`project_id = ${project_id}`, sql`second_project_id = ${project_id}`] : [sql`true`];
  const latestBefore = (date: Sql): Sql =>
    sql`greatest(${join(
      places.map(
        (place) => sql`(select date from timesheet_entries
                      where ${place} and ${marked} and date < ${date} order by date desc limit 1)`,
      ),
    )})`;
  const crews = await db.all<{ date: Day; staff_ids: string[] }>(sql`
    with recursive days (date, place) as (
      select ${latestBefore(sql`${before}::date`)}, 1
      union all
      select ${latestBefore(sql`days.date`)}, place + 1 from days where date is not null and place < ${usual ? 7 : 1}
    )
    select date, array(select staff_id from timesheet_entries e
                       where e.date = days.date and (${join(places, ' or ')}) and ${marked}) as staff_ids
    from days where date is not null order by date desc`);
  const sizes = crews.map(({ staff_ids }) => staff_ids.length).sort((a, b) => a - b);
  const middle = sizes[Math.floor(sizes.length / 2)] ?? 0;
  return crews.find(({ staff_ids }) => staff_ids.length * 2 >= middle) ?? { date: null, staff_ids: [] };
}
