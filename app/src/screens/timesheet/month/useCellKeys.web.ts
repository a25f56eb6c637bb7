// Only the browser's focus moves, so a cell holds nothing for this and an arrow draws nothing again.
import { useLayoutEffect, useRef, type FocusEvent, type KeyboardEvent } from 'react';
import { isUsingKeys } from '@/components/keyboard';
import { arrowSteps } from './grid-layout';
import type * as phone from './useCellKeys';

const steps: typeof arrowSteps = { ...arrowSteps, Home: [0, -Infinity], End: [0, Infinity] };

function goTo(cell: Element | undefined): void {
  (cell as HTMLElement | undefined)?.focus({ preventScroll: true });
  // The scroll margin of `index.html` keeps the next row in view, and so drawn.
  cell?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

const placeOf = (element: Element): number => [...(element.parentElement?.children ?? [])].indexOf(element);

export const useCellKeys: typeof phone.useCellKeys = (start) => {
  const ref = useRef<HTMLElement>(null);
  const last = useRef<Element>(null);
  const isLastGone = (): boolean => last.current?.isConnected === false;
  const enter = (grid: Element): void => goTo(last.current ?? grid.children[start.row]?.children[start.column]);

  // A row that is scrolled far away is no longer drawn. The grid then keeps its focus, and an arrow starts from the top row.
  useLayoutEffect(() => {
    if (!isLastGone()) return;
    if (document.activeElement === document.body) ref.current?.focus({ preventScroll: true });
    last.current = null;
  });

  return {
    ref,
    tabIndex: 0,
    onFocus({ target, currentTarget: grid, relatedTarget }: FocusEvent): void {
      if (target !== grid) last.current = target;
      else if (isUsingKeys() && !grid.contains(relatedTarget) && !isLastGone()) enter(grid);
    },
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      const [grid, cell, step] = [event.currentTarget, event.target as Element, steps[event.key]];
      // The grid's own stop comes before its cells, so the way back starts from there.
      if (event.key === 'Tab' && event.shiftKey) grid.focus({ preventScroll: true });
      if (!step || event.altKey || event.metaKey) return;
      event.preventDefault();
      if (cell === grid) return enter(grid);
      const row = cell.parentElement as Element;
      const column = Math.min(Math.max(placeOf(cell) + step[1], 0), row.children.length - 1);
      goTo(grid.children[placeOf(row) + step[0]]?.children[column]);
    },
  };
};
