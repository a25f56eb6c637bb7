import type { Day } from '@timesheet/domain/calendar/dates';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import type { Locale } from '@/utils/locale';

/** Says that the books are closed, if they are on this date. */
export const describeClosedBooks = ({ problem }: Locale, closed_through: Day | null, date?: Day): string | undefined =>
  closed_through && date && date <= closed_through
    ? problem({ code: 'books_closed', params: { closed_through } })
    : undefined;

export const useClosedBooks = (date: Day): string | undefined =>
  describeClosedBooks(useLocale(), useMe().company.closed_through, date);
