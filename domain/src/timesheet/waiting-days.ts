// The crew as one device knows it: what the server last said, carried on by the days that wait there.
import { addDays, type Day } from '../calendar/dates';
import type { CrewMember, Entry, SiteDay } from './contract';
import { entryFields, willBeSkipped, type Ticks } from './crew-draft';
import { markOf, sitesOf, type Mark, type Sites } from './rules';
import { recentDays } from './working-days';

/** A draft of the crew form. */
export interface WaitingDay {
  date: Day;
  site: string | null;
  ticks: Ticks;
}

/** `waitsIn` is set when their entry is not saved yet, and names the site of the draft that holds it. */
export type CrewMemberHere = CrewMember & { waitsIn?: { site: string | null } };

type PlacedMark = Mark & Sites & Pick<Entry, 'id' | 'version' | 'note'>;
export type Habit = Pick<CrewMember, 'usual_project_id' | 'last_worked_on'>;
type SiteNames = ReadonlyMap<string | null, string>;

/** What a device stores of a date's crew. It holds no money, and later releases must read it. */
export interface Roster {
  date: Day;
  people: (Pick<CrewMember, 'id' | 'name' | 'start_date' | 'active'> & Habit & { entry: PlacedMark | null })[];
}

export const rosterOf = (date: Day, crew: readonly CrewMember[]): Roster => ({
  date,
  people: crew.map(({ id, name, start_date, active, usual_project_id, last_worked_on, entry }) => ({
    ...{ id, name, start_date, active, usual_project_id, last_worked_on },
    entry: entry && { id: entry.id, version: entry.version, note: entry.note, ...markOf(entry), ...sitesOf(entry) },
  })),
});

const entryOf = (person: Pick<CrewMember, 'id' | 'name'>, date: Day, day: PlacedMark, names: SiteNames): Entry => ({
  ...day,
  date,
  staff_id: person.id,
  staff_name: person.name,
  project_name: names.get(day.project_id) ?? null,
  second_project_name: names.get(day.second_project_id) ?? null,
  ...{ wage_snapshot: null, amount: null, created_by: null, created_by_name: null, created_at: '' },
});

/** The twin of the server's `habitBefore`: a day on loan moves nobody, and a second day does. `days` are oldest first. */
export function carriedOn(habit: Habit, days: readonly (Mark & Sites & { date: Day })[]): Habit {
  const worked = days.filter(({ day_type, date }) => day_type !== 'absent' && date > (habit.last_worked_on ?? ''));
  const usual = habit.usual_project_id;
  const [third, second, first] = [usual, usual, usual, ...worked.map(({ project_id }) => project_id)].slice(-3);
  return {
    usual_project_id: (second === third ? second : null) ?? first ?? second ?? third ?? null,
    last_worked_on: worked.at(-1)?.date ?? habit.last_worked_on,
  };
}

/** The crew on a date that could not be loaded. */
export function crewFromRoster({ date: known, people }: Roster, date: Day, names: SiteNames): CrewMember[] {
  return people
    .filter(({ active }) => active || date === known)
    .map(({ entry, ...person }) => ({
      ...person,
      ...(entry && known < date && carriedOn(person, [{ ...entry, date: known }])),
      staff_id: person.id,
      daily_wage: null,
      entry: entry && known === date ? entryOf(person, date, entry, names) : null,
    }));
}

/** Earlier waiting days move a person's usual site, and one on this date counts as entered. `days` are oldest first. */
export function withWaitingDays(
  crew: readonly CrewMember[],
  date: Day,
  days: readonly WaitingDay[],
  names: SiteNames,
): CrewMemberHere[] {
  return crew.map((person) => {
    const own = days.flatMap(({ ticks, ...day }) => (ticks[person.id] ? { ...day, tick: ticks[person.id] } : []));
    if (own.length === 0) return person;
    const earlier = own.flatMap(({ tick, site, date: on }) =>
      tick && on < date ? { ...entryFields(tick, null, site), date: on } : [],
    );
    const carried = { ...person, ...carriedOn(person, earlier) };
    const { tick, site = null } = own.find((day) => day.date === date) ?? {};
    if (!tick || willBeSkipped(person, tick)) return carried;
    const day = { ...entryFields(tick, person.entry, site), id: '', version: 0 };
    return { ...carried, entry: entryOf(person, date, day, names), waitsIn: { site } };
  });
}

export interface SiteDayHere extends Omit<SiteDay, 'project_name'> {
  /** How many of those entered are only on this device. */
  unsent: number;
}

/** The twin of the server's `sitesOn`, in no order. */
export function sitesOfCrew(crew: readonly CrewMemberHere[], date: Day): SiteDayHere[] {
  const sites = new Map<string | null, SiteDayHere>();
  const working = new Set<string | null>();
  function siteOf(project_id: string | null): SiteDayHere {
    if (!sites.has(project_id)) sites.set(project_id, { project_id, entered: 0, waiting: 0, unsent: 0 });
    return sites.get(project_id) as SiteDayHere;
  }
  const recently = addDays(date, -recentDays);
  for (const { entry, waitsIn, active, start_date, usual_project_id, last_worked_on } of crew) {
    for (const id of entry ? [entry.project_id, ...(entry.second_project_id ? [entry.second_project_id] : [])] : []) {
      siteOf(id).entered++;
      if (waitsIn) siteOf(id).unsent++;
      working.add(id);
    }
    if (!active || start_date > date) continue;
    siteOf(usual_project_id).waiting += entry ? 0 : 1;
    if (usual_project_id === null ? !entry : (last_worked_on ?? '') >= recently) working.add(usual_project_id);
  }
  return [...sites.values()].filter(({ project_id }) => working.has(project_id));
}
