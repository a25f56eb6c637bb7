import { daysOf, periodOfMonth, type Day, type Month } from '@timesheet/domain/calendar/dates';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToday } from '@/hooks/useMe';
import { gridWidthIn, smallestCell } from '../month/grid-layout';

export const wideNameWidth = 160;
const daysAPage = 7;

export interface Weeks {
  /** The whole month. */
  days: Day[];
  /** Those in view. */
  dates: Day[];
  /** Nothing while the whole month is in view. */
  pager?: Record<'earlier' | 'later', (() => void) | undefined>;
  show(date: Day): void;
}

/** A narrow window shows a week at a time, so that a sideways drag paints and need not scroll. */
export function useWeeks(month: Month): Weeks {
  const days = useMemo(() => daysOf(periodOfMonth(month)), [month]);
  const weekOf = (date: Day): number => Math.floor(Math.max(days.indexOf(date), 0) / daysAPage) * daysAPage;
  // As the month sheet does, it opens on today.
  const [first, setFirst] = useState(weekOf(useToday()));
  const last = days.length - daysAPage;
  const showsAll = gridWidthIn(useWindowDimensions().width, true) >= wideNameWidth + days.length * smallestCell;
  const dates = useMemo(
    () => (showsAll ? days : days.slice(Math.min(first, last), first + daysAPage)),
    [days, first, last, showsAll],
  );
  return {
    days,
    dates,
    pager: showsAll
      ? undefined
      : {
          earlier: first > 0 ? () => setFirst(first - daysAPage) : undefined,
          later: first < last ? () => setFirst(first + daysAPage) : undefined,
        },
    show(date) {
      if (!dates.includes(date)) setFirst(weekOf(date));
    },
  };
}
