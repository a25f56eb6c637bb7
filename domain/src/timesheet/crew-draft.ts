import type { Day } from '../calendar/dates';
import { sum, type Money } from '../money/decimal';
import type { NewEntry, PersonDay } from './contract';
import { fullDay, markOf, previewAmount, workedDays, type Mark } from './rules';

/** A ticked row of the crew form. It overwrites only the version that the user saw and chose to replace. */
export type Tick = Mark & { replaces_version?: number };
/** By staff id. */
export type Ticks = Partial<Record<string, Tick>>;

/** Whether Everyone ticks this person. */
export const awaitsMark = (person: PersonDay, date: Day): boolean => !person.entry && person.start_date <= date;

export const willBeSkipped = ({ entry }: PersonDay, tick: Tick): boolean =>
  entry !== null && entry.version !== tick.replaces_version;

/** Whether a tick says more than "came to work", and so would take effort to enter again. */
export const isException = (tick: Tick | undefined): boolean =>
  tick !== undefined && (tick.day_type !== 'full' || tick.overtime_hours !== 0 || tick.replaces_version !== undefined);

export const changeTicks = (
  ticks: Ticks,
  people: readonly PersonDay[],
  change: (tick: Tick | undefined, person: PersonDay) => Tick | undefined,
): Ticks => ({
  ...ticks,
  ...Object.fromEntries(people.map((person) => [person.id, change(ticks[person.id], person)])),
});

export const tickEveryone = (ticks: Ticks, crew: readonly PersonDay[], date: Day): Ticks =>
  changeTicks(ticks, crew, (tick, person) => tick ?? (awaitsMark(person, date) ? fullDay : undefined));

/** Ticks these people and no others, but keeps the exceptions that the user has entered. */
export const tickOnly = (ticks: Ticks, crew: readonly PersonDay[], date: Day, ids: ReadonlySet<string>): Ticks =>
  changeTicks(ticks, crew, (tick, person) => {
    if (isException(tick)) return tick;
    return ids.has(person.id) && awaitsMark(person, date) ? fullDay : undefined;
  });

/** A morning on one site and an afternoon on another make one full day, which keeps the overtime of either. */
export const joinHalves = (tick: Tick, standing: Mark & { version: number }): Tick => ({
  ...markOf(tick.overtime_hours > 0 ? tick : standing),
  day_type: 'full',
  replaces_version: standing.version,
});

export const entriesOf = (ticks: Ticks, crew: readonly PersonDay[], date: Day, project_id: string | null): NewEntry[] =>
  crew.flatMap(({ staff_id }) => {
    const tick = ticks[staff_id];
    return tick ? [{ staff_id, date, project_id, ...tick }] : [];
  });

export interface SaveTotals {
  written: number;
  skipped: number;
  days: number;
  /** Nothing while any wage is hidden or any row cannot be priced. */
  amount: Money | null;
}

/** What saving these days would write. */
export function totalsOf<Row extends PersonDay>(
  rows: readonly Row[],
  tickOf: (row: Row) => Tick | undefined,
): SaveTotals {
  const marks: Mark[] = [];
  const amounts: (Money | null)[] = [];
  let skipped = 0;
  for (const row of rows) {
    const tick = tickOf(row);
    if (tick && willBeSkipped(row, tick)) skipped++;
    else if (tick) {
      marks.push(tick);
      amounts.push(previewAmount(row.daily_wage, tick));
    }
  }
  const isPriced = rows.some((row) => row.daily_wage !== null) && !amounts.includes(null);
  return { written: marks.length, skipped, days: workedDays(marks), amount: isPriced ? sum(amounts as Money[]) : null };
}
