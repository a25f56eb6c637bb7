import type { Headings } from './headings';
import type { Cells, ListKind } from './list';
import type { Line } from './split';
import { isDiscount, isFigure, isOnlyTotal, isStatistic, isTax, mentionsTotal } from './words';

/** `above` would be an entry if it stood under the headings. A `section` adds up the rows under it. */
export type Role = 'entry' | 'title' | 'above' | 'headings' | 'total' | 'section' | 'tax' | 'discount';

export interface SheetRow<Field extends string> {
  line: Line;
  cells: Cells<Field>;
  role: Role;
}

/** A row's role as far as its place and its words tell. */
export function roleOf<Field extends string, Row>(
  line: Line,
  cells: Cells<Field>,
  { headings, labelAt }: { headings: Headings<Field>; labelAt: number },
  kind: ListKind<Field, Row>,
): Role {
  const label = cells[kind.label];
  if (headings.repeats.has(line)) return 'headings';
  if (line.number < headings.start) return label && isFigure(cells[kind.product.rate]) ? 'above' : 'title';

  // A total's word stands in the names' column or before it, or wherever there was room.
  const labels = (label ? line.cells.slice(0, labelAt + 1) : line.cells).filter(
    (cell) => /\p{L}/u.test(cell) && (!label || cell !== cells[kind.detail ?? kind.label] || cell === label),
  );
  const isBare = !kind.isCertain(cells) && !(label && kind.detail && cells[kind.detail]);
  if (kind.isBill && (isBare || line.cells.includes('%'))) {
    if (labels.some(isTax)) return 'tax';
    if (labels.some(isDiscount)) return 'discount';
  }
  if (labels.some(isOnlyTotal) || (isBare && labels.some(mentionsTotal))) return 'total';
  return kind.isEntry(cells) && !labels.some(isStatistic) ? 'entry' : 'title';
}
