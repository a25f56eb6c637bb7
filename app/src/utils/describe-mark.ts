import type { Entry } from '@timesheet/domain/timesheet/contract';
import type { Mark } from '@timesheet/domain/timesheet/rules';
import { joinFacts } from './join-facts';
import type { Locale } from './locale';

/** "2 h OT × 2", or nothing when there is no overtime. */
export const describeOvertime = ({ t }: Locale, { overtime_hours, overtime_rate }: Mark): string =>
  overtime_hours > 0 ? t('marks.overtimeShort', { hours: overtime_hours, rate: overtime_rate }) : '';

/** "Full day · 2 h OT × 2". */
export const describeMark = (locale: Locale, mark: Mark): string =>
  joinFacts(locale.t(`marks.${mark.day_type}`), describeOvertime(locale, mark));

/** For a cell: "+2×3", "+2" at the plain rate, or nothing. */
export const shortOvertime = ({ quantity }: Locale, { overtime_hours, overtime_rate }: Mark): string =>
  overtime_hours > 0 ? `+${quantity(overtime_hours)}${overtime_rate > 1 ? `×${overtime_rate}` : ''}` : '';

/** "Block A + Block B". */
export const describeSites = (entry: Pick<Entry, 'project_name' | 'second_project_name'>): string =>
  [entry.project_name, entry.second_project_name].filter(Boolean).join(' + ');
