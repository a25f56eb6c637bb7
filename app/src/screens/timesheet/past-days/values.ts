import type { Day, Period } from '@timesheet/domain/calendar/dates';
import type { Mark } from '@timesheet/domain/timesheet/rules';
import { usually, type Place } from '../paint/usePainting';

export interface PastDaysValues extends Period {
  staff_id: string | null;
  /** Until the user ticks their own, they follow the period. */
  weekdays: number[] | null;
  mark: Mark;
  project_id: Place;
  overwrite: boolean;
  unticked: Day[];
}

/** Days that are replaced leave their own project only for one that the user chose. */
export const movesDays = ({ project_id }: PastDaysValues): boolean => project_id !== null && project_id !== usually;

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
