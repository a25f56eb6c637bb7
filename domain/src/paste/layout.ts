import { countOf, headingReader, isOnlyTotal, mentionsTotal, type Columns } from './headings';
import type { Cells, ListKind } from './list';
import type { Line } from './split';

export interface Layout<Field> {
  headingLine: Line | undefined;
  /** As the headings say. */
  columns: Columns<Field>;
  /** Later rows that repeat the headings, as each page of a long table does. */
  repeats: Set<Line>;
  /** Whether later headings put the columns in another order. */
  hasSeveralTables: boolean;
}

const headingsWithin = 40;
const hasNumber = ({ cells }: Line): boolean => cells.some((cell) => /^\W*\d[\d\W]*(tl)?$/i.test(cell));

/** The headings are the row that names the most columns. */
export function layoutOf<Field extends string, Row>(lines: Line[], kind: ListKind<Field, Row>): Layout<Field> {
  const columnsOf = headingReader(kind.columns);
  const candidates = lines
    .filter((line, index) => index < headingsWithin || !hasNumber(line))
    .map((line) => ({ line, columns: columnsOf(line) }))
    .filter(({ line, columns }) => countOf(columns) > (hasNumber(line) ? 1 : 0));
  const [best] = candidates
    .filter(({ line }) => line.number <= (lines[headingsWithin]?.number ?? Infinity))
    .sort((a, b) => countOf(b.columns) - countOf(a.columns));
  const later = candidates.filter(
    ({ line, columns }) => best && line.number > best.line.number && countOf(columns) > 1 && !hasNumber(line),
  );
  const width = lines.reduce((most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1), 0);
  return {
    headingLine: best?.line,
    columns: Array.from({ length: width }, (_, index) => best?.columns[index] ?? null),
    repeats: new Set(later.map(({ line }) => line)),
    hasSeveralTables: later.some(({ columns }) => columns.some((field, at) => field && field !== best?.columns[at])),
  };
}

/** A dash is how a sheet shows nothing. */
export function cellsOf<Field extends string>({ cells }: Line, columns: Columns<Field>): Cells<Field> {
  const filled = columns.flatMap((field, at) =>
    field && !/^[₺$€£]? ?[-–—]? ?(₺|TL)?$/.test(cells[at] ?? '') ? [[field, cells[at]]] : [],
  );
  return Object.fromEntries(filled) as Cells<Field>;
}

export type Role = 'entry' | 'title' | 'headings' | 'total';

export function roleOf<Field extends string, Row>(
  line: Line,
  cells: Cells<Field>,
  layout: Layout<Field>,
  kind: ListKind<Field, Row>,
): Role {
  if (line.number < (layout.headingLine?.number ?? 0)) return 'title';
  if (line === layout.headingLine || layout.repeats.has(line)) return 'headings';
  // A total's label stands in the names' column, or wherever there was room.
  const label = cells[kind.label];
  const labels = label ? [label] : line.cells;
  if (labels.some(isOnlyTotal) || (labels.some(mentionsTotal) && !kind.isCertain(cells))) return 'total';
  return kind.isEntry(cells) ? 'entry' : 'title';
}
