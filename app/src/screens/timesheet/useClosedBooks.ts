import type { Day } from '@timesheet/domain/calendar/dates';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';

/** Says that the books are closed, if they are on this date. */
export function useClosedBooks(date: Day): string | undefined {
  const { problem } = useLocale();
  const { closed_through } = useMe().company;
  return closed_through !== null && date <= closed_through
    ? problem({ code: 'books_closed', params: { closed_through } })
    : undefined;
}
