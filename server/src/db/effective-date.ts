import type { Day } from '@timesheet/domain/calendar/dates';
import sql from 'sql-template-tag';
import type { Queries } from './database';

/** Tells the database from which day this request's edit holds, and gives the columns to write. */
export async function dated<Changes extends { effective_date?: Day }>(
  db: Queries,
  { effective_date, ...columns }: Changes,
): Promise<Omit<Changes, 'effective_date'>> {
  const fields = Object.keys(columns).filter((name) => Reflect.get(columns, name) !== undefined);
  if (effective_date) await db.run(sql`select date_changes(${effective_date}, ${fields})`);
  return columns;
}
