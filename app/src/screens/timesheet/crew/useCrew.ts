import type { Day } from '@timesheet/domain/calendar/dates';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { timesheetRoutes, type PersonDay } from '@timesheet/domain/timesheet/contract';
import { useMemo } from 'react';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useToday } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { call } from '@/services/api';

/** The crew on a date. Offline, a date that was never loaded opens from the staff list, without its entries. */
export function useCrew(date: Day): Loadable<PersonDay[]> {
  const crew = useAll(call(timesheetRoutes.crew, { query: { date } }));
  const staff = useAll(call(staffRoutes.list)).data;
  const isToday = date === useToday();
  const isOnline = useOnline();

  const fromStaff = useMemo(
    () =>
      staff
        ?.filter(({ active }) => active)
        // The list has today's wage, which an earlier date may not share.
        .map(({ id, name, start_date, daily_wage }) => ({
          id,
          staff_id: id,
          name,
          start_date,
          daily_wage: isToday ? daily_wage : null,
          entry: null,
        })),
    [staff, isToday],
  );
  return crew.data || isOnline ? crew : { ...crew, data: fromStaff };
}
