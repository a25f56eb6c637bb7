import type { Day } from '@timesheet/domain/calendar/dates';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { timesheetRoutes, type CrewMember } from '@timesheet/domain/timesheet/contract';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { call } from '@/services/api';
import { useDrafts } from '@/services/drafts';
import { draftOn, ticksOn } from './drafts';

interface Crew {
  query: Loadable<CrewMember[]>;
  /** Those in the draft who have been deleted since. */
  deletedNames: string[];
}

/** Offline or on a slow link, a date that was never loaded opens from the staff list, without its entries. */
function useListed(date: Day): Loadable<CrewMember[]> {
  const crew = useAll(call(timesheetRoutes.crew, { query: { date } }));
  const staff = useAll(call(staffRoutes.list)).data;
  const isToday = date === useToday();
  const isOnline = useOnline();
  const isOverdue = useIsOverdue(!!staff && !crew.data);
  const fromStaff = useMemo(
    () =>
      staff
        ?.filter(({ active }) => active)
        .map(({ id, name, start_date, daily_wage, active }) => ({
          ...{ id, name, start_date, active },
          staff_id: id,
          // The list has today's wage, which an earlier date may not share.
          daily_wage: isToday ? daily_wage : null,
          entry: null,
          usual_project_id: null,
          last_worked_on: null,
        })),
    [staff, isToday],
  );
  return crew.data || crew.error?.isGone || (isOnline && !isOverdue) ? crew : { ...crew, data: fromStaff };
}

/** The crew on a date, with anyone in its draft who has left since. */
export function useCrew(date: Day): Crew {
  const { t } = useLocale();
  const listed = useListed(date);
  const people = listed.data;
  const listedIds = useMemo(() => people && new Set(people.map(({ id }) => id)), [people]);
  const unlistedIds = useDrafts(
    useShallow(({ drafts }) =>
      Object.entries(ticksOn(drafts, date)).flatMap(([id, tick]) => (tick && listedIds?.has(id) === false ? id : [])),
    ),
  );
  const everyone = useAll(unlistedIds.length > 0 && call(timesheetRoutes.crew, { query: { date, inactive: 'true' } }));
  const all = everyone.data;
  const data = useMemo(
    () => all?.filter(({ id }) => listedIds?.has(id) || unlistedIds.includes(id)),
    [all, listedIds, unlistedIds],
  );
  const isOnline = useOnline();

  // Nothing is saved offline, so there the leavers can wait.
  if (unlistedIds.length === 0 || (!all && !isOnline)) return { query: listed, deletedNames: [] };
  return {
    query: { ...everyone, data },
    deletedNames: unlistedIds
      .filter((id) => all?.every((person) => person.id !== id))
      .map((id) => draftOn(date)?.names?.[id] ?? t('timesheet.pastDays.person')),
  };
}
