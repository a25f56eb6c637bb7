import { daysOf, periodOfMonth, type Day, type Month } from '@timesheet/domain/calendar/dates';
import { size, space } from '@/constants/theme';
import type { Locale } from '@/utils/locale';

export interface DayColumn {
  date: Day;
  /** "6 Jan" */
  label: string;
  isFuture: boolean;
}

export const rowHeight = size.touch + 2;
export const smallestCell = 24;

export const arrowSteps: Partial<Record<string, [rows: number, columns: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

export const columnsOf = (month: Month, today: Day, { day }: Locale): DayColumn[] =>
  daysOf(periodOfMonth(month)).map((date) => ({
    date,
    label: day(date, 'short'),
    isFuture: date > today,
  }));

/** Until a grid is measured, the window gives its width closely enough to draw. */
export const gridWidthIn = (windowWidth: number, isWide: boolean): number =>
  windowWidth - (isWide ? size.rail + 2 * space.m : 2 * space.s);

/** A wide window shows the whole month with the totals on the right. On a phone they stand under the name. */
export function widthsOf(
  gridWidth: number,
  days: number,
  isWide: boolean,
): { name: number; cell: number; totals: number } {
  if (!isWide) return { name: 136, cell: size.touch, totals: 0 };
  const [name, totals] = [144, 116];
  return { name, totals, cell: Math.max((gridWidth - name - totals) / days, smallestCell) };
}
