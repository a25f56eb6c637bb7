import type { Day } from '@timesheet/domain/calendar/dates';
import {
  crewFor,
  fillCells,
  paintCells,
  tapCell,
  workingDaysOf,
  type Brush,
  type Paint,
  type PaintCell,
} from '@timesheet/domain/timesheet/painting';
import { isOvertimeAllowed } from '@timesheet/domain/timesheet/rules';
import { useMemo, useRef, useState, type KeyboardEvent } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import useStableCallback from 'use-latest-callback';
import { arrowSteps, rowHeight } from '../month/grid-layout';
import type { Painting } from './usePainting';

/** A cell by its row and its column among those in view. */
interface Spot {
  row: number;
  column: number;
}

interface Options {
  painting: Painting;
  dates: Day[];
  brush: Brush;
  cellWidth: number;
  onCursorMoved(spot: Spot): void;
}

export interface Strokes {
  cursor: Spot | undefined;
  /** These never change, so that a stroke draws only the rows that it paints. */
  actions: {
    touch(spot: Spot, event: GestureResponderEvent): void;
    tap(spot: Spot): void;
    fillRow(row: number): void;
  };
  fillColumn(date: Day): void;
  gridProps: ViewProps;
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
  const { painting, dates, brush, cellWidth } = options;
  const { people, openDates } = painting;
  const [cursor, setCursor] = useState<Spot>();
  const drag = useRef<{ from: Spot; x: number; y: number; to?: Spot; apply?: ReturnType<Painting['begin']> }>(
    undefined,
  );

  const cellsOf = (a: Spot, b = a): PaintCell[] =>
    between(people, a.row, b.row).flatMap((person) =>
      between(dates, a.column, b.column).flatMap((date) => (openDates.includes(date) ? { person, date } : [])),
    );
  const stroke = (change: (paint: Paint) => Paint): void => {
    if (typeof brush === 'string' || isOvertimeAllowed(brush.overtime_hours)) painting.begin()(change);
  };
  const shifted = ({ row, column }: Spot, rows: number, columns: number): Spot => ({
    row: within(row + rows, people.length),
    column: within(column + columns, dates.length),
  });

  const tap = useStableCallback((spot: Spot) => {
    const [cell] = cellsOf(spot);
    // A browser ends a drag that returns to its first cell with a click.
    if (!cell || drag.current?.apply) return;
    setCursor(spot);
    stroke((paint) => tapCell(paint, cell, brush));
  });
  const fillRow = useStableCallback((row: number) => {
    const person = people[row];
    if (person)
      stroke((paint) =>
        fillCells(
          paint,
          brush === 'erase' ? openDates.map((date) => ({ person, date })) : workingDaysOf(person, openDates),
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
    );
    if (to.row === start.to?.row && to.column === start.to.column) return;
    drag.current = { ...start, to, apply: start.apply ?? painting.begin() };
    drag.current.apply?.((paint) => paintCells(paint, cellsOf(start.from, to), brush));
  }

  function beginsDrag({ nativeEvent }: GestureResponderEvent): boolean {
    if (!drag.current || (typeof brush === 'object' && !isOvertimeAllowed(brush.overtime_hours))) return false;
    const [across, down] = [Math.abs(nativeEvent.pageX - drag.current.x), Math.abs(nativeEvent.pageY - drag.current.y)];
    const isMouse = Reflect.get(nativeEvent, 'type') === 'mousemove';
    return (across > cellWidth / 2 && across > down) || (isMouse && down > rowHeight / 2);
  }

  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const at = cursor ?? { row: 0, column: 0 };
    const [step, keyBrush] = [arrowSteps[event.key], keyBrushes[event.key]];
    const isPress = event.target === event.currentTarget && ['Enter', ' '].includes(event.key);
    if ((!step && !keyBrush && !isPress) || event.altKey || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    if (isPress) return event.repeat ? undefined : tap(at);
    // Space would else press the cell, name or date that was last clicked, wherever the cursor has gone since.
    event.currentTarget.focus();
    const next = shifted(at, ...(step ?? [0, keyBrush === 'erase' ? 0 : 1]));
    if (keyBrush) painting.begin()((paint) => paintCells(paint, cellsOf(at), keyBrush));
    else if (event.shiftKey) stroke((paint) => paintCells(paint, cellsOf(at, next), brush));
    setCursor(next);
    options.onCursorMoved(next);
  }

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
      ...{ onKeyDown },
    },
  };
}
