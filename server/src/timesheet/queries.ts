import type { Page } from '@timesheet/domain/api/route';
import type { Day, Period } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes, type Entry, type PersonDay } from '@timesheet/domain/timesheet/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';
import { latestDateFirst, oldestFirst, pageOf, type PageRequest } from '../db/paging';
import { matching, Table } from '../db/table';
import { Refusal } from '../refusal';

export const entries = new Table(timesheetRoutes.list, 'timesheet_entries', 'entry_rows', latestDateFirst);

type BareDay = Omit<PersonDay, 'entry'> & { date: Day };

/** Each person on each date, with the wage that applies there. */
const peopleOn = (dates: Sql): Sql => sql`
  select s.id, s.id as staff_id, s.name, s.start_date, s.seq, day.date, wage.amount as daily_wage
  from staff s, (${dates}) day (date), wage_on(s.company_id, s.id, day.date) wage`;

async function withEntries(
  db: Queries,
  days: BareDay[],
  filters: Period & { staff_id?: string },
): Promise<(BareDay & PersonDay)[]> {
  const found = await db.all<Entry>(sql`select * from entry_rows where ${matching({ ...filters })}`);
  const standing = new Map(found.map((entry) => [entry.staff_id + entry.date, entry]));
  return days.map((day) => {
    const entry = standing.get(day.staff_id + day.date) ?? null;
    return { ...day, entry, daily_wage: entry ? entry.wage_snapshot : day.daily_wage };
  });
}

export async function crewOn(
  db: Queries,
  { date, staff_id, ...paging }: PageRequest & { date: Day; staff_id?: string },
): Promise<Page<PersonDay>> {
  const page = await pageOf<BareDay>(
    db,
    sql`${peopleOn(sql`select ${date}::date`)} where s.active and ${matching({ id: staff_id })}`,
    oldestFirst,
    paging,
  );
  return { ...page, items: await withEntries(db, page.items, { from: date, to: date }) };
}

export async function daysOfPerson(
  db: Queries,
  query: Period & { staff_id: string },
): Promise<(BareDay & PersonDay)[]> {
  const dates = sql`select ${query.from}::date + generate_series(0, ${query.to}::date - ${query.from}::date)`;
  const days = await db.all<BareDay>(sql`${peopleOn(dates)} where s.id = ${query.staff_id} order by day.date`);
  if (days.length === 0) throw new Refusal('not_found');
  return withEntries(db, days, query);
}

export async function lastCrew(
  db: Queries,
  { before, project_id }: { before: Day; project_id?: string },
): Promise<{ date: Day | null; staff_ids: string[] }> {
  const onProject = matching({ project_id });
  const found = await db.all<{ date: Day; staff_id: string }>(sql`
    select date, staff_id from timesheet_entries
    where ${onProject} and date = (select date from timesheet_entries where ${onProject} and date < ${before} order by date desc limit 1)`);
  return { date: found[0]?.date ?? null, staff_ids: found.map(({ staff_id }) => staff_id) };
}
