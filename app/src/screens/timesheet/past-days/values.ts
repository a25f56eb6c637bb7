import type { Day, Period } from '@timesheet/domain/calendar/dates';
import type { Mark } from '@timesheet/domain/timesheet/rules';

export interface PastDaysValues extends Period {
  staff_id: string | null;
  /** Until the user ticks their own, they follow the period. */
  weekdays: number[] | null;
  mark: Mark;
  project_id: string | null;
  overwrite: boolean;
  unticked: Day[];
}

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
