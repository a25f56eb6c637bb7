import type { ErrorCode } from '../api/errors';
import {
  addDays,
  addMonths,
  lengthInDays,
  monthOf,
  periodOfMonth,
  weekdayOf,
  type Day,
  type Month,
  type Period,
} from '../calendar/dates';
import { longestSaveInDays } from './rules';

export const usualRanges = (today: Day): Record<'thisWeek' | 'lastWeek' | 'thisMonth' | 'lastMonth', Period> => ({
  thisWeek: { from: addDays(today, 1 - weekdayOf(today)), to: today },
  lastWeek: { from: addDays(today, -6 - weekdayOf(today)), to: addDays(today, -weekdayOf(today)) },
  thisMonth: { from: periodOfMonth(monthOf(today)).from, to: today },
  lastMonth: periodOfMonth(addMonths(monthOf(today), -1)),
});

/** As much of a month as has come. */
export function monthSoFar(month: Month, today: Day): Period {
  return month < monthOf(today) ? periodOfMonth(month) : usualRanges(today).thisMonth;
}

/** Why days cannot be entered for this range, if they cannot. */
export function rangeProblem(range: Period, today: Day): ErrorCode | undefined {
  if (range.to > today) return 'future_date';
  if (range.to < range.from) return 'ends_before_start';
  return lengthInDays(range) > longestSaveInDays ? 'range_too_long' : undefined;
}
