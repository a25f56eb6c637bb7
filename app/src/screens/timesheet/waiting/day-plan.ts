import type { CrewMember, NewEntry } from '@timesheet/domain/timesheet/contract';
import {
  changesDeletedDay,
  entriesOf,
  totalsOf,
  willBeSkipped,
  type Tick,
} from '@timesheet/domain/timesheet/crew-draft';
import { withWaitingDays } from '@timesheet/domain/timesheet/waiting-days';
import type { CrewDraft } from '@/services/drafts';

/** What sending a waiting day would do, by the books as they stand. */
export interface DayPlan {
  entries: NewEntry[];
  days: number;
  /** Those who had not started on its date. */
  early: CrewMember[];
  /** The names of those who usually work elsewhere, are already entered, or cannot be saved any more. */
  visitors: string[];
  skipped: string[];
  leftOut: string[];
}

/** `crew` has everyone on the draft's date, inactive people too. */
export function planDay(draft: CrewDraft, crew: readonly CrewMember[], all: readonly CrewDraft[]): DayPlan {
  const { date, site, ticks, names } = draft;
  const earlier = all.filter((day) => day.date < date);
  const people = new Map(withWaitingDays(crew, date, earlier, new Map()).map((person) => [person.id, person]));
  const ticked = [...people.values()].filter(({ id }) => ticks[id]);
  const named = (test: (person: CrewMember, tick: Tick) => boolean): string[] =>
    ticked.filter((person) => test(person, ticks[person.id] as Tick)).map(({ name }) => name);
  const deleted = Object.keys(ticks).flatMap((id) => (ticks[id] && !people.has(id) ? (names[id] ?? '?') : []));
  return {
    entries: entriesOf(ticks, crew, date, site),
    days: totalsOf(crew, ({ id }) => ticks[id]).days,
    early: ticked.filter(({ start_date }) => date < start_date),
    visitors: named(
      ({ entry, usual_project_id }, { project_id = site, second_project_id }) =>
        !entry && ![null, project_id, second_project_id].includes(usual_project_id),
    ),
    skipped: named(willBeSkipped),
    leftOut: [...deleted, ...named(changesDeletedDay)],
  };
}
