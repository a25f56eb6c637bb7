import type { Day } from '@timesheet/domain/calendar/dates';
import {
  crewFor,
  fillCells,
  paintCells,
  tapCell,
  tickAt,
  workingDaysOf,
  type Brush,
  type Paint,
  type PaintCell,
} from '@timesheet/domain/timesheet/painting';
import { isOvertimeAllowed } from '@timesheet/domain/timesheet/rules';
import { useMemo, useRef, useState, type Ref } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import useStableCallback from 'use-latest-callback';
import { useLocale } from '@/hooks/useLocale';
import { useWorkingDays } from '@/hooks/useWorkingDays';
import { showToast } from '@/services/overlays';
import { arrowSteps, rowHeight } from '../month/grid-layout';
import type { Painting } from './usePainting';
import { useScreenKeys } from './useScreenKeys';
import type { Weeks } from './useWeeks';

interface Spot {
  row: number;
  date: Day;
}

type Cursor = Spot & { isPastEnd?: boolean };

interface Options {
  painting: Painting;
  weeks: Weeks;
  brush: Brush;
  cellWidth: number;
  onRowReached(row: number): void;
}

export interface Strokes {
  cursor: Spot;
  /** These never change, so that a stroke draws only the rows that it paints. */
  actions: {
    touch(spot: Spot, event: GestureResponderEvent): void;
    tap(spot: Spot): void;
    fillRow(row: number): void;
  };
  fillColumn(date: Day): void;
  gridProps: ViewProps & { ref: Ref<View> };
}

const keyBrushes: Partial<Record<string, Brush>> = {
  1: 'full',
  5: 'half',
  2: 'double',
  0: 'absent',
  Delete: 'erase',
  Backspace: 'erase',
};
const within = (value: number, length: number): number => Math.min(Math.max(value, 0), length - 1);
const between = <Item>(items: readonly Item[], a: number, b: number): Item[] =>
  items.slice(Math.min(a, b), Math.max(a, b) + 1);

/** Turns taps, drags and keys into paint. A finger paints sideways, since up and down is for scrolling. */
export function useStrokes(options: Options): Strokes {
  const { painting, weeks, brush, cellWidth } = options;
  const { days, dates } = weeks;
  const { t } = useLocale();
  const workingDays = useWorkingDays();
  const { people, openDates } = painting;
  const [moved, setCursor] = useState<Cursor>();
  // Keys work only on what is in view, also after the week was turned by hand.
  const firstInView = dates.find((date) => openDates.includes(date)) ?? dates[0] ?? '';
  const cursor: Cursor = moved && dates.includes(moved.date) ? moved : { row: moved?.row ?? 0, date: firstInView };
  const drag = useRef<{ from: Spot; x: number; y: number; to?: Spot; apply?: ReturnType<Painting['begin']> }>(
    undefined,
  );

  const cellsOf = (a: Spot, b = a): PaintCell[] =>
    between(people, a.row, b.row).flatMap((person) =>
      between(days, days.indexOf(a.date), days.indexOf(b.date)).flatMap((date) =>
        openDates.includes(date) ? { person, date } : [],
      ),
    );
  const stroke = (change: (paint: Paint) => Paint): void => {
    if (typeof brush === 'string' || isOvertimeAllowed(brush.overtime_hours)) painting.begin()(change);
  };
  const shifted = ({ row, date }: Spot, rows: number, columns: number, among: Day[]): Spot => ({
    row: within(row + rows, people.length),
    date: among[within(among.indexOf(date) + columns, among.length)] ?? date,
  });

  function explainErasing(used: Brush, cells: PaintCell[]): void {
    const isOnlySaved = (cell: PaintCell): boolean =>
      cell.person.entries.has(cell.date) && !tickAt(painting.paint, cell);
    if (used === 'erase' && cells.some(isOnlySaved)) showToast({ message: t('timesheet.paint.savedStays') });
  }

  const tap = useStableCallback((spot: Spot) => {
    const [cell] = cellsOf(spot);
    // A browser ends a drag that returns to its first cell with a click.
    if (!cell || drag.current?.apply) return;
    setCursor({ row: spot.row, date: spot.date });
    explainErasing(brush, [cell]);
    stroke((paint) => tapCell(paint, cell, brush));
  });
  const fillRow = useStableCallback((row: number) => {
    const person = people[row];
    if (person)
      stroke((paint) =>
        fillCells(
          paint,
          brush === 'erase'
            ? openDates.map((date) => ({ person, date }))
            : workingDaysOf(person, openDates, workingDays),
          brush,
        ),
      );
  });
  const touch = useStableCallback((from: Spot, { nativeEvent }: GestureResponderEvent) => {
    drag.current = { from, x: nativeEvent.pageX, y: nativeEvent.pageY };
  });
  const actions = useMemo(() => ({ tap, fillRow, touch }), [tap, fillRow, touch]);

  function paintTo({ nativeEvent }: GestureResponderEvent): void {
    const start = drag.current;
    if (!start) return;
    const to = shifted(
      start.from,
      Math.round((nativeEvent.pageY - start.y) / rowHeight),
      Math.round((nativeEvent.pageX - start.x) / cellWidth),
      dates,
    );
    if (to.row === start.to?.row && to.date === start.to.date) return;
    drag.current = { ...start, to, apply: start.apply ?? painting.begin() };
    drag.current.apply?.((paint) => paintCells(paint, cellsOf(start.from, to), brush));
  }

  function beginsDrag({ nativeEvent }: GestureResponderEvent): boolean {
    if (!drag.current || (typeof brush === 'object' && !isOvertimeAllowed(brush.overtime_hours))) return false;
    const [across, down] = [Math.abs(nativeEvent.pageX - drag.current.x), Math.abs(nativeEvent.pageY - drag.current.y)];
    const isMouse = Reflect.get(nativeEvent, 'type') === 'mousemove';
    return (across > cellWidth / 2 && across > down) || (isMouse && down > rowHeight / 2);
  }

  const grid = useRef<View>(null);
  useScreenKeys(grid, (press, isOnGrid) => {
    const [step, keyBrush] = [arrowSteps[press.key], keyBrushes[press.key]];
    const isPress = isOnGrid && ['Enter', ' '].includes(press.key);
    if ((!step && !keyBrush && !isPress) || press.altKey || press.metaKey || press.ctrlKey || !people[cursor.row])
      return false;
    if (isPress) {
      if (!press.repeat) tap(cursor);
      return true;
    }
    const isMark = keyBrush !== undefined && keyBrush !== 'erase';
    // One key too many must not land on the row's last day.
    if (isMark && cursor.isPastEnd) return true;
    const next = shifted(cursor, ...(step ?? [0, isMark ? 1 : 0]), days);
    if (keyBrush) {
      explainErasing(keyBrush, cellsOf(cursor));
      painting.begin()((paint) => paintCells(paint, cellsOf(cursor), keyBrush));
    } else if (press.shiftKey) stroke((paint) => paintCells(paint, cellsOf(cursor, next), brush));
    setCursor({ ...next, isPastEnd: isMark && next.date === cursor.date });
    weeks.show(next.date);
    options.onRowReached(next.row);
    return true;
  });

  const endDrag = (): void => void setTimeout(() => (drag.current = undefined));
  return {
    cursor,
    actions,
    fillColumn: (date) => stroke((paint) => fillCells(paint, crewFor(paint, people, date), brush)),
    gridProps: {
      // A touch that lands on no cell begins no drag.
      onStartShouldSetResponderCapture: () => Boolean((drag.current = undefined)),
      onMoveShouldSetResponderCapture: beginsDrag,
      onResponderGrant(event) {
        paintTo(event);
        // Keeps Android's list from taking the touch over.
        return true;
      },
      onResponderMove: paintTo,
      onResponderTerminationRequest: () => false,
      onResponderRelease: endDrag,
      onResponderTerminate: endDrag,
      tabIndex: 0,
      ref: grid,
    },
  };
}
