import type { Day } from '../calendar/dates';
import { sum, zero, type Money } from '../money/decimal';
import type { Entry, NewEntry, PersonDay } from './contract';
import {
  fullDay,
  markOf,
  previewAmount,
  replacing,
  sitesOf,
  wasMadeOver,
  withDayType,
  workedDays,
  type Mark,
  type Replacing,
  type Sites,
} from './rules';

/** A ticked row of the crew form. It overwrites only the version that the user saw and chose to replace. */
export interface Tick extends Mark, Replacing {
  /** Left out, an overwritten day keeps its own. */
  note?: string;
  /** An overwritten day stays on its own projects, unless it is moved to the form's or shared with it. */
  place?: 'moved' | 'shared';
  /** The site that it was ticked for, where that is not the form's. */
  project_id?: string | null;
  /** Where the other half of a new day was worked. */
  second_project_id?: string | null;
}

/** By staff id. */
export type Ticks = Partial<Record<string, Tick>>;

/** Whether Everyone ticks this person. */
export const awaitsMark = (person: PersonDay, date: Day): boolean => !person.entry && person.start_date <= date;

export const willBeSkipped = ({ entry }: Pick<PersonDay, 'entry'>, tick: Tick): boolean =>
  entry !== null && !wasMadeOver(tick, entry);

/** Whether a tick changes a day that has been deleted since. Such a tick is not saved. */
export const changesDeletedDay = ({ entry }: Pick<PersonDay, 'entry'>, tick: Tick): boolean =>
  entry === null && tick.replaces_version !== undefined;

/** Whether saving a tick adds or changes a day. */
export const willBeWritten = (row: Pick<PersonDay, 'entry'>, tick: Tick | undefined): boolean =>
  tick !== undefined && !changesDeletedDay(row, tick) && !willBeSkipped(row, tick);

/** Whether a tick says more than "came to work", and so would take effort to enter again. */
export const isException = (tick: Tick | undefined): boolean =>
  tick !== undefined &&
  (tick.day_type !== 'full' ||
    tick.overtime_hours !== 0 ||
    tick.replaces_version !== undefined ||
    Boolean(tick.note || tick.second_project_id));

export const changeTicks = <Person extends Pick<PersonDay, 'id'>>(
  ticks: Ticks,
  people: readonly Person[],
  change: (tick: Tick | undefined, person: Person) => Tick | undefined,
): Ticks => ({
  ...ticks,
  ...Object.fromEntries(people.map((person) => [person.id, change(ticks[person.id], person)])),
});

export const tickAll = (ticks: Ticks, people: readonly Pick<PersonDay, 'id'>[]): Ticks =>
  changeTicks(ticks, people, (tick) => tick ?? fullDay);

/** Who Everyone stands for. It passes by those who had not started, unless nobody had. */
export function everyoneOf<Person extends PersonDay>(people: readonly Person[], date: Day): Person[] {
  const hasStarted = people.some(({ start_date }) => start_date <= date);
  return people.filter((person) => (hasStarted ? awaitsMark(person, date) : !person.entry));
}

/** What was touched in a control for many rows. */
export type TickChange = Partial<Mark & Pick<Tick, 'note'>>;

/** Changes only what the setting names, and gives an absent person no overtime. */
export function withChange(tick: Tick, setting: TickChange): Tick {
  const next = { ...tick, ...setting };
  return { ...next, ...withDayType(next, next.day_type) };
}

/** Ticks these people and no others, but keeps the exceptions that the user has entered. */
export const tickOnly = (ticks: Ticks, crew: readonly PersonDay[], date: Day, ids: ReadonlySet<string>): Ticks =>
  changeTicks(ticks, crew, (tick, person) => {
    if (isException(tick) || tick?.project_id) return tick;
    return ids.has(person.id) && awaitsMark(person, date) ? fullDay : undefined;
  });

/** A morning on one site and an afternoon on another make one full day, which keeps the overtime of either. */
export const joinHalves = (tick: Tick, standing: Mark & Pick<Entry, 'id' | 'version'>): Tick => ({
  ...tick,
  ...markOf(tick.overtime_hours > 0 ? tick : standing),
  day_type: 'full',
  ...replacing(standing),
  place: 'shared',
});

/** A tick without the deleted day that it changed. Of two joined halves, that leaves its own. */
export const enteredAnew = (tick: Tick): Tick => ({
  ...markOf(tick),
  note: tick.note,
  ...(tick.place === 'shared' && tick.day_type === 'full' && { day_type: 'half' }),
});

type Placed = Sites & Pick<Entry, 'note'>;

/** A tick as it is saved. `standing` is the day that it replaces, and `formSite` the form's project. */
export function entryFields(
  { place, note, project_id: own, second_project_id, ...tick }: Tick,
  standing: Placed | null | undefined,
  formSite: string | null,
): Mark & Placed & Replacing {
  const project_id = own === undefined ? formSite : own;
  const sites = standing
    ? {
        ...standing,
        ...(place === 'moved' && { project_id }),
        ...(place === 'shared' && { second_project_id: project_id }),
      }
    : { project_id, second_project_id };
  return { ...tick, ...sitesOf({ ...sites, day_type: tick.day_type }), note: (note ?? standing?.note)?.trim() || null };
}

/** What a row adds to a save. One that shows as skipped names the day in its way, so that it is not written if that goes. */
export function entriesOfRow(row: PersonDay, tick: Tick | undefined, date: Day, project_id: string | null): NewEntry[] {
  if (!tick || changesDeletedDay(row, tick)) return [];
  const fields = entryFields(tick, tick.replaces_version ? row.entry : null, project_id);
  return [{ staff_id: row.staff_id, date, ...fields, replaces_id: tick.replaces_id ?? row.entry?.id }];
}

export const entriesOf = (ticks: Ticks, crew: readonly PersonDay[], date: Day, project_id: string | null): NewEntry[] =>
  crew.flatMap((row) => entriesOfRow(row, ticks[row.staff_id], date, project_id));

export interface SaveTotals {
  written: number;
  skipped: number;
  days: number;
  /** Nothing while any wage is hidden or any row cannot be priced. */
  amount: Money | null;
  /** How many of the written days have a wage of zero, if any do. */
  unpriced?: number;
}

/** What saving these days would write. */
export function totalsOf<Row extends Pick<PersonDay, 'entry' | 'daily_wage'>>(
  rows: readonly Row[],
  tickOf: (row: Row) => Tick | undefined,
): SaveTotals {
  const marks: Mark[] = [];
  const amounts: (Money | null)[] = [];
  let skipped = 0;
  let unpriced: number | undefined;
  for (const row of rows) {
    const tick = tickOf(row);
    if (!tick || changesDeletedDay(row, tick)) continue;
    if (willBeSkipped(row, tick)) skipped++;
    else {
      marks.push(tick);
      if (row.daily_wage === zero) unpriced = (unpriced ?? 0) + 1;
      amounts.push(previewAmount(row.daily_wage, tick));
    }
  }
  const isPriced = rows.some((row) => row.daily_wage !== null) && !amounts.includes(null);
  return {
    written: marks.length,
    skipped,
    days: workedDays(marks),
    amount: isPriced ? sum(amounts as Money[]) : null,
    unpriced,
  };
}
