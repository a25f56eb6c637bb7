import { addDays, daysOf, weekdayOf, type Day, type Period } from '../calendar/dates';

/** How far back a day counts as recent: a missed one is named, and a site worked on then is still being worked on. */
export const recentDays = 14;

/** The weeks from which the firm's working days are learnt. */
export const habitPeriod = (to: Day): Period => ({ from: addDays(to, -41), to });

/**
 * The recent working days on which nobody was entered. `entered` holds the days of `habitPeriod` that have an entry.
 * Monday to Friday are working days. Saturday is unless most other Saturdays are empty, and Sunday only if none is.
 */
export function missedDays(entered: readonly Day[], to: Day): Day[] {
  const [from] = [...entered].sort();
  if (!from) return [];
  const days = daysOf({ from, to });
  function isWorkingDay(day: Day): boolean {
    const weekday = weekdayOf(day);
    const others = days.filter((other) => other !== day && weekdayOf(other) === weekday);
    const lead = others.reduce((count, other) => count + (entered.includes(other) ? 1 : -1), 0);
    return weekday < 6 || (weekday === 6 ? lead >= 0 : lead > 1 && lead === others.length);
  }
  return days.slice(-recentDays).filter((day) => !entered.includes(day) && isWorkingDay(day));
}
