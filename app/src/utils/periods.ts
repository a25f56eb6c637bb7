import type { Day, Period } from '@timesheet/domain/calendar/dates';
import { usualRanges } from '@timesheet/domain/timesheet/past-days';
import type { Locale } from './locale';

export const presets = ['allTime', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

/** A preset moves on with today; chosen dates stay. */
export type When = (typeof presets)[number] | Period;

/** Nothing for all time. */
export function periodOf(when: When, today: Day): Period | undefined {
  if (typeof when === 'object') return when;
  const year = Number(today.slice(0, 4));
  return {
    allTime: undefined,
    ...usualRanges(today),
    thisYear: { from: `${year}-01-01`, to: today },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  }[when];
}

export const wordPeriod = ({ t, day }: Locale, period: Period | undefined): string =>
  period ? `${day(period.from)} – ${day(period.to)}` : t('statement.periods.allTime');
