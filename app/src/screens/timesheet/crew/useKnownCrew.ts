import type { Day } from '@timesheet/domain/calendar/dates';
import { projectRoutes } from '@timesheet/domain/taken/contract';
import { timesheetRoutes, type CrewMember } from '@timesheet/domain/timesheet/contract';
import { crewFromRoster } from '@timesheet/domain/timesheet/waiting-days';
import { useEffect, useMemo } from 'react';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { useToday } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useProjects } from '@/hooks/useProjects';
import { call } from '@/services/api';
import { keepRoster, useRoster } from '@/services/roster';
import { useSiteNames } from './useSite';

export interface KnownCrew {
  query: Loadable<CrewMember[]>;
  /** The crew is the last known one, without wages or this date's entries. */
  isFromRoster: boolean;
}

/** A date's crew. A day that was never loaded opens from the roster: a new day at once, an earlier one if its answer is slow. */
export function useKnownCrew(date: Day): KnownCrew {
  const crew = useAll(call(timesheetRoutes.crew, { query: { date } }));
  const roster = useRoster((stored) => (crew.data || crew.error?.isGone ? undefined : stored.roster));
  const names = useSiteNames();
  const isOnline = useOnline();
  const isOverdue = useIsOverdue(roster !== undefined);
  const known = useMemo(() => roster && crewFromRoster(roster, date, names), [roster, date, names]);
  const isFromRoster = roster !== undefined && (date >= roster.date || !isOnline || isOverdue || crew.error !== null);
  return { query: isFromRoster ? { ...crew, data: known } : crew, isFromRoster };
}

/** Stores today's crew and the sites for days without signal. */
export function useRosterKeeping(): void {
  const today = useToday();
  const crew = useAll(call(timesheetRoutes.crew, { query: { date: today } })).data;
  const hasProjects = useAll(call(projectRoutes.list)).data !== undefined;
  const projects = useProjects();
  useEffect(() => {
    if (crew && hasProjects) void keepRoster(today, crew, projects);
  }, [today, crew, hasProjects, projects]);
}
