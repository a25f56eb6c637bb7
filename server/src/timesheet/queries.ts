import type { Page } from '@timesheet/domain/api/route';
import type { Day, Period } from '@timesheet/domain/calendar/dates';
import {
  timesheetRoutes,
  type CrewMember,
  type DatedDay,
  type Entry,
  type LastChange,
  type PersonDay,
} from '@timesheet/domain/timesheet/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';
import { latestDateFirst, oldestFirst, pageOf, type PageRequest } from '../db/paging';
import { matching, Table } from '../db/table';
import { Refusal } from '../refusal';
import { habitBefore } from './sites';

export const entries = new Table(timesheetRoutes.list, 'timesheet_entries', 'entry_rows', latestDateFirst);

type BareDay = Omit<PersonDay, 'entry'> & { date: Day };

/** Each person on each date, with the wage that applies there. */
const peopleOn = (dates: Sql): Sql => sql`staff s, (${dates}) day (date), wage_on(s.company_id, s.id, day.date) wage`;
const personOnDay = sql`s.id, s.id as staff_id, s.name, s.start_date, s.seq, day.date, wage.amount as daily_wage`;

async function withEntries<Row extends BareDay>(
  db: Queries,
  days: Row[],
  filters: Period & { staff_id?: string },
): Promise<(Row & PersonDay)[]> {
  const found = await db.all<Entry>(sql`select * from entry_rows where ${matching({ ...filters })}`);
  const standing = new Map(found.map((entry) => [entry.staff_id + entry.date, entry]));
  return days.map((day) => {
    const entry = standing.get(day.staff_id + day.date) ?? null;
    // In place: copying a row from `pg` costs as much as reading it.
    return Object.assign(day, { entry, daily_wage: entry ? entry.wage_snapshot : day.daily_wage });
  });
}

/** A split day is listed under both of its projects. */
export function listEntries(
  db: Queries,
  {
    limit,
    cursor,
    project_id,
    ...filters
  }: PageRequest & Partial<Period> & { staff_id?: string; project_id?: string; second_project_id?: string },
): Promise<Page<Entry>> {
  const places = project_id ? [{ project_id }, { second_project_id: project_id }] : [{}];
  const parts = places.map(
    (place) => sql`select * from entry_rows where ${matching({ ...filters })} and ${matching(place)}`,
  );
  return pageOf(db, parts, latestDateFirst, { limit, cursor });
}

export async function crewOn(
  db: Queries,
  {
    date,
    staff_id,
    usual_project_id,
    inactive,
    ...paging
  }: PageRequest & { date: Day; staff_id?: string; usual_project_id?: string; inactive: boolean },
): Promise<Page<CrewMember>> {
  const listed = inactive
    ? sql`true`
    : sql`(s.active or s.id in (select staff_id from timesheet_entries where date = ${date}))`;
  const page = await pageOf<BareDay & Omit<CrewMember, 'entry'>>(
    db,
    sql`select ${personOnDay}, s.active, habit.*
        from ${peopleOn(sql`select ${date}::date`)}, lateral (${habitBefore(date)}) habit
        where ${listed} and ${matching({ id: staff_id, usual_project_id })}`,
    oldestFirst,
    paging,
  );
  return { ...page, items: await withEntries(db, page.items, { from: date, to: date }) };
}

export async function daysOfPerson(db: Queries, query: Period & { staff_id: string }): Promise<DatedDay[]> {
  const dates = sql`select ${query.from}::date + generate_series(0, ${query.to}::date - ${query.from}::date)`;
  const usual = sql`select usual_project_id from staff s, lateral (${habitBefore(query.from)}) habit where s.id = ${query.staff_id}`;
  const days = await db.all<Omit<DatedDay, 'entry'>>(
    sql`select ${personOnDay}, (${usual}) as usual_project_id
        from ${peopleOn(dates)} where s.id = ${query.staff_id} order by day.date`,
  );
  if (days.length === 0) throw new Refusal('not_found');
  return withEntries(db, days, query);
}

export const lastChanges = (db: Queries, ids: string[]): Promise<LastChange[]> =>
  db.all(sql`select * from last_changes(${ids})`);
