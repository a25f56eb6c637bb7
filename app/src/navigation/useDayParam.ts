import { day } from '@timesheet/domain/api/fields';
import type { Day } from '@timesheet/domain/calendar/dates';
import { useToday } from '@/hooks/useMe';

/** The day that a URL names, or today when it names none that has come. */
export function useDayParam(param: string | undefined): Day {
  const today = useToday();
  const wanted = day.safeParse(param).data;
  return wanted && wanted < today ? wanted : today;
}
