import { daysOf, periodOfMonth, type Day, type Month } from '@timesheet/domain/calendar/dates';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { timesheetRoutes, type Entry } from '@timesheet/domain/timesheet/contract';
import {
  onProject,
  usualProjects,
  type Paint,
  type PaintedPerson,
  type Placing,
} from '@timesheet/domain/timesheet/painting';
import { useCallback, useMemo, useState } from 'react';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useMe, useToday } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { call } from '@/services/api';
import { setDraft, useDrafts } from '@/services/drafts';

const noPaint: Paint = {};
const mostSteps = 100;

/** Where new days go: a project's id, `null` for none, or `usually` for each person's own. */
export type Place = string | null;
export const usually = 'usual';

export interface Painting {
  month: Month;
  query: Loadable<unknown>;
  everyone: PaintedPerson[];
  /** Those who have a row. A leaver with no day in the month gets one, at the end, after `showLeavers`. */
  people: PaintedPerson[];
  showLeavers(): void;
  /** The month's days that have come, and that closed books leave open. */
  openDates: Day[];
  paint: Paint;
  /** Begins a stroke. Its function may be called again and again, and each time starts from the paint before the stroke. */
  begin(): (change: (paint: Paint) => Paint) => void;
  moveAllTo(place: Place): void;
  stepBack: (() => void) | undefined;
  clear(): void;
}

/** A month's people and saved days, with the paint on them. The paint is a draft, and so outlasts the screen. */
export function usePainting(month: Month, place: Place): Painting {
  const today = useToday();
  const closedThrough = useMe().company.closed_through ?? '';
  const staff = useAll(call(staffRoutes.list));
  const entries = useAll(call(timesheetRoutes.list, { query: periodOfMonth(month) }));
  const crew = useAll(call(timesheetRoutes.crew, { query: { date: `${month}-01`, inactive: 'true' } }));
  const paint = useDrafts(({ drafts }) => drafts[`paint/${month}`]) ?? noPaint;
  const [paintAtFirst] = useState(paint);
  const [showsLeavers, setShowsLeavers] = useState(false);
  const [steps, setSteps] = useState<Paint[]>([]);

  const sorted = useSearch(staff.data, nameOf).found;
  const saved = entries.data;
  const { everyone, people } = useMemo(() => {
    const days = new Map(sorted.map(({ id }) => [id, new Map<Day, Entry>()]));
    for (const entry of saved ?? []) days.get(entry.staff_id)?.set(entry.date, entry);
    const everyone = saved
      ? sorted.map((person) => ({ ...person, entries: days.get(person.id) ?? new Map<Day, Entry>() }))
      : [];
    const isInMonth = ({ id, active, entries: own }: PaintedPerson): boolean =>
      active || own.size > 0 || id in paintAtFirst;
    const leavers = everyone.filter((person) => !isInMonth(person));
    return { everyone, people: [...everyone.filter(isInMonth), ...(showsLeavers ? leavers : [])] };
  }, [sorted, saved, paintAtFirst, showsLeavers]);
  const openDates = useMemo(
    () => daysOf(periodOfMonth(month)).filter((date) => date > closedThrough && date <= today),
    [month, closedThrough, today],
  );

  const usual = useMemo(() => usualProjects(crew.data ?? [], everyone), [crew.data, everyone]);
  const placing = useCallback((chosen: Place): Placing => (chosen === usually ? usual : () => chosen), [usual]);

  const store = useCallback(
    (next: Paint) => setDraft(`paint/${month}`, Object.keys(next).length > 0 ? next : undefined),
    [month],
  );
  const begin: Painting['begin'] = useCallback(() => {
    const before = useDrafts.getState().drafts[`paint/${month}`] ?? noPaint;
    setSteps((earlier) => [...earlier.slice(-mostSteps), before]);
    return (change) => store(onProject(change(before), placing(place)));
  }, [month, store, placing, place]);

  const last = steps.at(-1);
  return {
    query: [staff, crew].find(({ data }) => !data) ?? entries,
    ...{ month, everyone, people, openDates, paint, begin },
    showLeavers: () => setShowsLeavers(true),
    moveAllTo: (chosen) => begin()((before) => onProject(before, placing(chosen), true)),
    stepBack:
      last &&
      (() => {
        store(last);
        setSteps(steps.slice(0, -1));
      }),
    clear: () => store(noPaint),
  };
}
