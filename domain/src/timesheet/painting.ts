import type { Day } from '../calendar/dates';
import type { Entry, NewEntry } from './contract';
import { entryFields, isException, type Tick } from './crew-draft';
import { canSplit, fullDay, markOf, replacing, wasMadeOver, withDayType, type DayType, type Mark } from './rules';
import { carriedOn, type Habit } from './waiting-days';
import { fallsOn, type Weekdays } from './working-days';

/** Each changes only what it names: the day type, the overtime, or whether the day is painted at all. */
export type Brush = DayType | 'erase' | Pick<Mark, 'overtime_hours' | 'overtime_rate'>;

/** `project_id` is where a new day goes. It is set by `onProject` as soon as the day is painted. */
export type PaintedDay = Tick;

/** The unsaved days of one month, by staff id. The name is kept for a person who is deleted meanwhile. */
export type Paint = Partial<Record<string, { name: string; days: Record<Day, PaintedDay> }>>;

export interface PaintedPerson {
  id: string;
  name: string;
  active: boolean;
  start_date: Day;
  entries: ReadonlyMap<Day, Entry>;
}

export interface PaintCell {
  person: PaintedPerson;
  date: Day;
}

const isSame = (a: Mark, b: Mark): boolean =>
  a.day_type === b.day_type &&
  a.overtime_hours === b.overtime_hours &&
  (a.overtime_hours === 0 || a.overtime_rate === b.overtime_rate);

/** The paint on a cell, unless the day has changed since it was painted. */
export function tickAt(paint: Paint, { person, date }: PaintCell): PaintedDay | undefined {
  const tick = paint[person.id]?.days[date];
  return tick && wasMadeOver(tick, person.entries.get(date)) ? tick : undefined;
}

function brushed(paint: Paint, cell: PaintCell, brush: Brush): PaintedDay | undefined {
  if (brush === 'erase') return undefined;
  const saved = cell.person.entries.get(cell.date);
  const shown = tickAt(paint, cell) ?? saved;
  const mark =
    typeof brush === 'string'
      ? withDayType(shown ?? fullDay, brush)
      : shown && { ...markOf(shown), ...(shown.day_type !== 'absent' && brush) };
  return !mark || (saved && isSame(mark, saved))
    ? undefined
    : { ...mark, ...replacing(saved), project_id: tickAt(paint, cell)?.project_id };
}

/** A tap, a drag or a key: it paints exactly these cells, saved ones too. */
export function paintCells(paint: Paint, cells: readonly PaintCell[], brush: Brush): Paint {
  const changed = new Map<PaintedPerson, Map<Day, PaintedDay>>();
  for (const cell of cells) {
    const days = changed.get(cell.person) ?? new Map(Object.entries(paint[cell.person.id]?.days ?? {}));
    const tick = brushed(paint, cell, brush);
    if (tick) days.set(cell.date, tick);
    else days.delete(cell.date);
    changed.set(cell.person, days);
  }
  const people = new Map(Object.entries(paint));
  for (const [{ id, name }, days] of changed) {
    if (days.size > 0) people.set(id, { name, days: Object.fromEntries(days) });
    else people.delete(id);
  }
  return Object.fromEntries(people);
}

/** The project of a person's new day. */
export type Placing = (staffId: string, date: Day) => string | null;

/** Where each person usually worked before a date, from their `habits` at the month's start and its saved days since. */
export function usualProjects(habits: readonly (Habit & { id: string })[], people: readonly PaintedPerson[]): Placing {
  const habitOf = new Map(habits.map((habit) => [habit.id, habit]));
  const entriesOf = new Map(people.map(({ id, entries }) => [id, entries]));
  return (staffId, date) => {
    const habit = habitOf.get(staffId);
    const earlier = [...(entriesOf.get(staffId)?.values() ?? [])].filter((entry) => entry.date < date);
    earlier.sort((one, other) => one.date.localeCompare(other.date));
    return habit ? carriedOn(habit, earlier).usual_project_id : null;
  };
}

/** Puts the days that have no place yet on their project, or with `all` every day. People without such days stay the same objects. */
export function onProject(paint: Paint, placeOf: Placing, all = false): Paint {
  const moves = (day: PaintedDay): boolean => all || day.project_id === undefined;
  return Object.fromEntries(
    Object.entries(paint).map(([id, person]) => {
      const days = Object.entries(person?.days ?? {});
      if (!person || !days.some(([, day]) => moves(day))) return [id, person];
      return [
        id,
        {
          ...person,
          days: Object.fromEntries(
            days.map(([date, day]) => [date, moves(day) ? { ...day, project_id: placeOf(id, date) } : day]),
          ),
        },
      ];
    }),
  );
}

const holds = (tick: PaintedDay | undefined, brush: Brush): boolean =>
  tick?.day_type === brush && tick.overtime_hours === 0;

/** A second tap with the same day type takes the first one back. */
export const tapCell = (paint: Paint, cell: PaintCell, brush: Brush): Paint =>
  paintCells(paint, [cell], holds(tickAt(paint, cell), brush) ? 'erase' : brush);

/**
 * A whole row or day. It leaves saved days alone, and a day type leaves the exceptions that were painted.
 * With nothing left to fill, it takes its own paint back.
 */
export function fillCells(paint: Paint, cells: readonly PaintCell[], brush: Brush): Paint {
  if (brush === 'erase') return paintCells(paint, cells, brush);
  const unsaved = cells.filter(({ person, date }) => !person.entries.has(date));
  if (typeof brush !== 'string') return paintCells(paint, unsaved, brush);
  const open = unsaved.filter((cell) => !isException(tickAt(paint, cell)) && !holds(tickAt(paint, cell), brush));
  if (open.length > 0) return paintCells(paint, open, brush);
  return paintCells(
    paint,
    unsaved.filter((cell) => holds(tickAt(paint, cell), brush)),
    'erase',
  );
}

/**
 * A person's working days, from their start date if that is among the dates. Someone who was added later gets
 * them all, since their start date is then usually just the day that they were typed in.
 */
export function workingDaysOf(person: PaintedPerson, dates: readonly Day[], working: Weekdays): PaintCell[] {
  const started = dates.filter((date) => date >= person.start_date);
  return (started.length > 0 ? started : dates)
    .filter((date) => fallsOn(working, date))
    .map((date) => ({ person, date }));
}

/** Who a whole day is for: the active people who had started or have earlier paint, or all of them if none had. */
export function crewFor(paint: Paint, people: readonly PaintedPerson[], date: Day): PaintCell[] {
  const active = people.filter((person) => person.active);
  const started = active.filter(
    ({ id, start_date }) => start_date <= date || Object.keys(paint[id]?.days ?? {}).some((day) => day <= date),
  );
  return (started.length > 0 ? started : active).map((person) => ({ person, date }));
}

/** A painted day as it is saved. One that replaces another keeps that one's projects and note. */
export const entryOf = ({ person, date }: PaintCell, { project_id = null, ...tick }: PaintedDay): NewEntry => ({
  staff_id: person.id,
  date,
  ...entryFields(tick, person.entries.get(date), project_id),
});

/** Whether a painted day takes a saved one off its second project, which only a whole day can have. */
export const dropsSecondProject = ({ person, date }: PaintCell, { day_type }: PaintedDay): boolean =>
  Boolean(person.entries.get(date)?.second_project_id) && !canSplit(day_type);

/** A painted day that cannot be saved. `changed_id` is the entry or person that changed, and is missing in closed books. */
export interface LeftOutDay {
  name: string;
  date: Day;
  cause: 'closed' | 'changed' | 'deleted' | 'personDeleted';
  changed_id?: string;
}

/** Parts the paint into what a save writes, and what it cannot: a changed day, closed books or a deleted person. */
export function sortPaint(
  paint: Paint,
  people: readonly PaintedPerson[],
  openDates: readonly Day[],
): { painted: (PaintCell & { tick: PaintedDay })[]; leftOut: LeftOutDay[] } {
  const byId = new Map(people.map((person) => [person.id, person]));
  const sorted: ReturnType<typeof sortPaint> = { painted: [], leftOut: [] };
  for (const [id, { name, days } = { name: '', days: {} }] of Object.entries(paint)) {
    const person = byId.get(id);
    for (const [date, wanted] of Object.entries(days)) {
      const saved = person?.entries.get(date);
      const tick = person && openDates.includes(date) && tickAt(paint, { person, date });
      if (tick) sorted.painted.push({ person, date, tick });
      // A day that already stands as it was painted is not lost.
      else if (!saved || !isSame(saved, wanted)) {
        const cause = !person ? 'personDeleted' : !openDates.includes(date) ? 'closed' : saved ? 'changed' : 'deleted';
        const changed_id = { personDeleted: id, closed: undefined, changed: saved?.id, deleted: wanted.replaces_id }[
          cause
        ];
        sorted.leftOut.push({ name, date, cause, changed_id });
      }
    }
  }
  return sorted;
}
