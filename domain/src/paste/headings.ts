import { foldText } from '../text/search';
import { fieldsOf, holdsNumbers, type ListKind } from './list';
import type { Line } from './split';
import { isFigure, keyOf, otherPeriod } from './words';

export interface Meaning<Field> {
  field: Field;
  /** The heading's place among its field's. */
  rank: number;
}

export interface Heading<Field> {
  text: string;
  /** The likeliest first. */
  meanings: Meaning<Field>[];
}

export interface Headings<Field> {
  /** None, one or two. */
  lines: Line[];
  columns: Heading<Field>[];
  /** The number of the table's first line. Those before it are titles. */
  start: number;
  /** Later rows that repeat the headings, as each page of a long table does. */
  repeats: Set<Line>;
  /** Whether later headings put the columns in another order, or the same ones stand side by side. */
  hasSeveralTables: boolean;
}

const headingsWithin = 40;
const hasNumber = ({ cells }: Line): boolean => cells.some(isFigure);
const filledIn = ({ cells }: Line): number => cells.filter(Boolean).length;
const fieldsIn = <Field>(columns: Heading<Field>[]): Field[] => [
  ...new Set(columns.flatMap(({ meanings }) => meanings[0]?.field ?? [])),
];

/** It has more cells than the headings, so a separator inside a cell may have moved the others. */
export const isMisaligned = ({ cells, maySplitNumber }: Line, { columns }: Headings<unknown>): boolean =>
  columns.length > 0 && cells.slice(columns.length).some((cell) => cell || maySplitNumber);

/** Gives the reader of a row as headings, with the row above it where they take two. */
function headingReader<Field extends string, Row>(
  kind: ListKind<Field, Row>,
): (line: Line, upper?: Line) => Heading<Field>[] {
  const known = new Map(
    fieldsOf(kind).flatMap((field) =>
      kind.columns[field].headings.split(',').map((heading, rank) => [keyOf(heading), { field, rank }] as const),
    ),
  );
  const meaningsOf = (...texts: string[]): Meaning<Field>[] => texts.flatMap((text) => known.get(keyOf(text)) ?? []);

  return ({ cells }, upper) => {
    if (!upper) return cells.map((text) => ({ text, meanings: meaningsOf(text) }));
    // A merged cell is copied into its first column alone.
    let group = '';
    return Array.from({ length: Math.max(cells.length, upper.cells.length) }, (_, at) => {
      const [own = '', lower = ''] = [upper.cells[at], cells[at]];
      const top = own || (lower && group);
      group = lower && top;
      const whole = meaningsOf(`${top} ${lower}`, `${lower} ${top}`);
      // "Price" under "Old" need not be the price, nor "Date" under "Birth" the start.
      const alone = meaningsOf(lower).filter(
        ({ field }) => !own || (field !== kind.product.rate && !/^(date|tarih)$/.test(keyOf(lower))),
      );
      const text =
        !own && whole.length === 0 && alone.some(({ field }) => field !== kind.label) ? lower : `${top} ${lower}`;
      return { text: text.trim(), meanings: [...whole, ...alone, ...meaningsOf(own)] };
    });
  };
}

/** A row of words over the first figures may be headings or a row, so it names the columns and is listed as a title. */
function unknownHeadings<Field>(lines: Line[]): Headings<Field> {
  const firstAt = lines.findIndex((line) => filledIn(line) > 1 && hasNumber(line));
  const [above, first = lines.find((line) => filledIn(line) > 1) ?? lines[0]] = [lines[firstAt - 1], lines[firstAt]];
  // A title such as "Monthly salaries" heads every column.
  const title = above?.cells.find((cell) => otherPeriod.test(foldText(cell))) ?? '';
  const texts = above && filledIn(above) > 1 ? above.cells : title ? first?.cells.map(() => title) : [];
  const columns = (texts ?? []).map((text) => ({ text, meanings: [] }));
  return { lines: [], columns, start: first?.number ?? 0, repeats: new Set(), hasSeveralTables: false };
}

/** The headings are the first row that names the label and some figures, else the one that names the most. */
export function headingsOf<Field extends string, Row>(lines: Line[], kind: ListKind<Field, Row>): Headings<Field> {
  const read = headingReader(kind);
  const countIn = (line: Line, upper?: Line): number => fieldsIn(read(line, upper)).length;
  const labelAtIn = (line: Line): number => read(line).findIndex(({ meanings }) => meanings[0]?.field === kind.label);

  function isSecondRow(lower: Line, upper: Line): boolean {
    if (hasNumber(upper) || filledIn(upper) < 2 || upper.cells.some((cell) => cell.endsWith(':'))) return false;
    const [above, below] = [countIn(upper), countIn(lower)];
    if (hasNumber(lower) && below < 2) return false;
    const labelAt = labelAtIn(upper);
    const joined = lower.cells.map((cell, at) => (cell && upper.cells[at] ? `${upper.cells[at]} ${cell}` : ''));
    if (countIn({ ...lower, cells: joined }) > 0) return true;
    const fillsGap = labelAt < 0 && lower.cells.some((cell, at) => cell && !upper.cells[at]);
    return (
      countIn(lower, upper) > above ||
      (fillsGap && filledIn(lower) > 1) ||
      below > 1 ||
      (labelAt >= 0 && !lower.cells[labelAt] && filledIn(lower) > 1)
    );
  }

  /** The second row of headings may stand under a title, where it leaves the labels' column empty. */
  function secondRowOf(upper: Line, next?: Line, further?: Line): Line | undefined {
    if (!next || isSecondRow(next, upper)) return next;
    if (!further || filledIn(next) > 1 || hasNumber(next) || hasNumber(further)) return undefined;
    const labelAt = labelAtIn(upper);
    return labelAt >= 0 && !further.cells[labelAt] && isSecondRow(further, upper) ? further : undefined;
  }

  const firstFigures = lines.find(hasNumber)?.number ?? Infinity;
  const candidates = lines.slice(0, headingsWithin).flatMap((line, index) => {
    const lower = secondRowOf(line, lines[index + 1], lines[index + 2]);
    const columns = lower ? read(lower, line) : read(line);
    const fields = fieldsIn(columns);
    // Among figures, one known word such as "Worker" is more likely a cell than a heading.
    const isEnough = fields.length > (line.number < firstFigures && filledIn(line) > 1 ? 0 : 1);
    return isEnough ? [{ lines: lower ? [line, lower] : [line], columns, fields }] : [];
  });
  const first =
    candidates.find(
      ({ fields }) => fields.includes(kind.label) && fields.some((field) => holdsNumbers(kind.columns[field])),
    ) ?? [...candidates].sort((a, b) => b.fields.length - a.fields.length)[0];
  if (!first) return unknownHeadings(lines);
  // A row of particulars, such as "Site, Depot", may stand right above two rows of headings.
  const best =
    candidates.find(
      ({ lines: [upper, lower], fields }) => lower && upper === first.lines[1] && fields.length > first.fields.length,
    ) ?? first;

  const textOf = ({ cells }: Line): string => keyOf(cells.join());
  const own = new Set(best.lines.map(textOf));
  const later = lines.filter(({ number }) => number > (best.lines.at(-1)?.number ?? 0));
  const starts = new Set(best.lines.map(({ cells }) => cells.find(Boolean)));
  const isCopy = (line: Line): boolean =>
    (starts.has(line.cells.find(Boolean)) || !hasNumber(line)) && own.has(textOf(line));
  const repeats = later.filter((line) => isCopy(line) || (!hasNumber(line) && countIn(line) > 1));
  const differs = (line: Line): boolean =>
    read(line).some(
      ({ meanings: [meaning] }, at) =>
        meaning && !best.columns[at]?.meanings.some(({ field }) => field === meaning.field),
    );
  function comesTwice(field: Field): boolean {
    const texts = best.columns.filter(({ meanings }) => meanings[0]?.field === field).map(({ text }) => keyOf(text));
    return new Set(texts).size < texts.length;
  }
  return {
    lines: best.lines,
    columns: best.columns,
    start: best.lines[0]?.number ?? 0,
    repeats: new Set(repeats),
    hasSeveralTables:
      (comesTwice(kind.label) && comesTwice(kind.product.rate)) ||
      repeats.some((line) => !isCopy(line) && differs(line)),
  };
}
