import type { ErrorCode } from '../api/errors';
import {
  addDays,
  addMonths,
  lengthInDays,
  monthOf,
  periodOfMonth,
  weekdayOf,
  type Day,
  type Period,
} from '../calendar/dates';
import { longestSaveInDays } from './rules';

export const usualRanges = (today: Day): Record<'thisWeek' | 'thisMonth' | 'lastMonth', Period> => ({
  thisWeek: { from: addDays(today, 1 - weekdayOf(today)), to: today },
  thisMonth: { from: periodOfMonth(monthOf(today)).from, to: today },
  lastMonth: periodOfMonth(addMonths(monthOf(today), -1)),
});

/** Why days cannot be entered for this range, if they cannot. */
export function rangeProblem(range: Period, today: Day): ErrorCode | undefined {
  if (range.to > today) return 'future_date';
  if (range.to < range.from) return 'ends_before_start';
  return lengthInDays(range) > longestSaveInDays ? 'range_too_long' : undefined;
}
