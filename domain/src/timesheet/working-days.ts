import * as z from 'zod';
import { fails } from '../api/fields';
import { addDays, daysOf, lengthInDays, weekdayOf, type Day, type Period } from '../calendar/dates';

/** Monday is 1. */
export type Weekdays = readonly number[];

export const allWeekdays = [1, 2, 3, 4, 5, 6, 7];
export const mondayToSaturday = [1, 2, 3, 4, 5, 6];

export const workingDays = z
  .array(z.literal(allWeekdays))
  .min(1, fails('no_working_day'))
  .overwrite((days) => allWeekdays.filter((weekday) => days.includes(weekday)))
  .meta({ description: 'Weekdays, from 1 (Monday) to 7' });

export const fallsOn = (weekdays: Weekdays, day: Day): boolean => weekdays.includes(weekdayOf(day));

/** How far back a day counts as recent: a missed one is named, and a site worked on then is still being worked on. */
export const recentDays = 14;

/** A few days were picked one by one, and a week or more as a whole. */
export const weekdaysFor = (period: Period, working: Weekdays): Weekdays =>
  lengthInDays(period) > 6 ? working : allWeekdays;

/** Parts dates in order into runs that only days off interrupt. */
export function runsOf(dates: readonly Day[], working: Weekdays): Period[] {
  const runs: Period[] = [];
  for (const date of dates) {
    const last = runs.at(-1);
    const between = last && daysOf({ from: addDays(last.to, 1), to: addDays(date, -1) });
    if (last && !between?.some((day) => fallsOn(working, day))) last.to = date;
    else runs.push({ from: date, to: date });
  }
  return runs;
}
