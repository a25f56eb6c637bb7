import { addDays } from '@timesheet/domain/calendar/dates';
import type { Weekdays } from '@timesheet/domain/timesheet/working-days';
import type { Locale } from './locale';

const aSunday = '2023-12-31';

export const wordWeekday = ({ day }: Locale, weekday: number): string => day(addDays(aSunday, weekday), 'weekday');

export const wordWeekdays = (locale: Locale, weekdays: Weekdays): string =>
  weekdays.map((weekday) => wordWeekday(locale, weekday)).join(', ');
