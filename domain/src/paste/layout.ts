import { countOf, headingReader, isOnlyTotal, isStatistic, mentionsTotal, type Columns } from './headings';
import { requiredOf, type Cells, type ListKind } from './list';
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
const isFigure = (cell = ''): boolean => /^\W*\d[\d\W]*(tl)?$/i.test(cell);
const hasNumber = ({ cells }: Line): boolean => cells.some(isFigure);

/** The headings are the first row that names every required column, else the one that names the most. */
export function layoutOf<Field extends string, Row>(lines: Line[], kind: ListKind<Field, Row>): Layout<Field> {
  const columnsOf = headingReader(kind.columns);
  const firstFigures = lines.find(hasNumber)?.number ?? Infinity;
  // Among figures, one known word such as "Worker" is more likely a cell than a heading.
  const candidates = lines
    .filter((line, index) => index < headingsWithin || !hasNumber(line))
    .map((line) => ({ line, columns: columnsOf(line) }))
    .filter(({ line, columns }) => countOf(columns) > (line.number < firstFigures ? 0 : 1));
  const early = candidates.filter(({ line }) => line.number <= (lines[headingsWithin]?.number ?? Infinity));
  const best =
    early.find(({ columns }) => requiredOf(kind).every((field) => columns.includes(field))) ??
    early.sort((a, b) => countOf(b.columns) - countOf(a.columns))[0];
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

/** `above` would be an entry if it stood under the headings. */
export type Role = 'entry' | 'title' | 'above' | 'headings' | 'total';

export function roleOf<Field extends string, Row>(
  line: Line,
  cells: Cells<Field>,
  layout: Layout<Field>,
  kind: ListKind<Field, Row>,
): Role {
  if (line.number < (layout.headingLine?.number ?? 0)) {
    const isFilled = (field: Field): boolean => (field === kind.label ? !!cells[field] : isFigure(cells[field]));
    return requiredOf(kind).every(isFilled) ? 'above' : 'title';
  }
  if (line === layout.headingLine || layout.repeats.has(line)) return 'headings';
  // A total's label stands in the names' column, or wherever there was room.
  const label = cells[kind.label];
  const labels = label ? [label] : line.cells;
  if (labels.some(isOnlyTotal) || (labels.some(mentionsTotal) && !kind.isCertain(cells))) return 'total';
  return kind.isEntry(cells) && !labels.some(isStatistic) ? 'entry' : 'title';
}
