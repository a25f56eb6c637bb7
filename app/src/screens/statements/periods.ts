import { addMonths, monthOf, periodOfMonth, type Day, type Period } from '@timesheet/domain/calendar/dates';
import type { Locale } from '@/utils/locale';

export const presets = ['allTime', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type Preset = (typeof presets)[number];

/** Nothing for all time. */
export function periodOfPreset(preset: Preset, today: Day): Period | undefined {
  const thisMonth = monthOf(today);
  const year = Number(today.slice(0, 4));
  return {
    allTime: undefined,
    thisMonth: { from: `${thisMonth}-01`, to: today },
    lastMonth: periodOfMonth(addMonths(thisMonth, -1)),
    thisYear: { from: `${year}-01-01`, to: today },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  }[preset];
}

export const wordPeriod = ({ t, day }: Locale, period: Period | undefined): string =>
  period ? `${day(period.from)} – ${day(period.to)}` : t('statement.periods.allTime');
