import type { Day, Period } from '@timesheet/domain/calendar/dates';
import type { Mark } from '@timesheet/domain/timesheet/rules';

export interface PastDaysValues extends Period {
  staff_id: string | null;
  /** Monday is 1. */
  weekdays: number[];
  mark: Mark;
  project_id: string | null;
  overwrite: boolean;
  unticked: Day[];
}

export const allWeekdays = [1, 2, 3, 4, 5, 6, 7];

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
