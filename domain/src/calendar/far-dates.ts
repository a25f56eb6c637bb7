import type { Day } from './dates';

const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** How many whole years a day lies ahead of today, or below zero behind it. Up to exactly a year counts as none. */
export function yearsAway(day: Day, today: Day): number {
  const [earlier, later] = day < today ? [day, today] : [today, day];
  const years = yearOf(later) - yearOf(earlier) - (later.slice(4) < earlier.slice(4) ? 1 : 0);
  const isNear = years === 0 || (years === 1 && later.slice(4) === earlier.slice(4));
  return isNear ? 0 : day < today ? -years : years;
}
