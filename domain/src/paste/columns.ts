import { foldText } from '../text/search';
import { added, areEqual, figuresOf, sizesOf, type Figures } from './arithmetic';
import { isMisaligned, type Headings } from './headings';
import type { ListKind } from './list';
import type { Line } from './split';
import { isBlank, isFigure, isOnlyTotal, keyOf } from './words';

/** What each column means, from the left. Columns of figures with one meaning are added up. */
export type Columns<Field> = (Field | null)[];

export interface SheetColumn<Field> {
  at: number;
  heading: string;
  /** The heading, folded. */
  words: string;
  /** As the heading says. */
  field: Field | undefined;
  rank: number;
  /** Those that are filled, in the sampled rows. */
  cells: string[];
  holds: 'nothing' | 'numbering' | 'figures' | 'text';
  figures: Figures;
}

/** One way to read some columns. */
export type Option<Field> = [SheetColumn<Field>, Field][];

/** The user is asked unless it is sure of its first option. */
export interface Proposal<Field> {
  field: Field;
  options: Option<Field>[];
  isSure: boolean;
  /** Columns of this field count against the one asked about. */
  against?: Field;
}

const sampledRows = 60;
const mostSearched = 16;
const numberingHeading = /^(s|sn|sno|no|nr|sira|sirano|sr|srno|poz|pozno|poznumarasi|kod|kodu|item|itemno|ref|code)$/;

export const isMostly = <Item>(items: Item[], test: (item: Item, at: number) => boolean): boolean =>
  items.filter(test).length * 2 > items.length;

/** Each column as its heading and a spread of its rows show it. */
export function sheetColumns<Field extends string, Row>(
  body: Line[],
  headings: Headings<Field>,
  kind: ListKind<Field, Row>,
): SheetColumn<Field>[] {
  const width = [...headings.lines, ...body].reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const aligned = body.filter((line) => !isMisaligned(line, headings));
  const withFigures = aligned.filter(({ cells }) => cells.some(isFigure));
  const pool = withFigures.length > 0 ? withFigures : aligned;
  const step = Math.ceil(pool.length / sampledRows);
  const rows = pool.filter(({ cells }, index) => index % step === 0 && !cells.some(isOnlyTotal));

  return Array.from({ length: width }, (_, at) => {
    const { text: heading = '', meanings = [] } = headings.columns[at] ?? {};
    const sampled = rows.map(({ cells }) => cells[at] ?? '').filter((cell) => !isBlank(cell));
    // A column may be filled in a few rows only.
    const cells = sampled.length > 0 || step < 2 ? sampled : pool.flatMap((line) => line.cells[at] || []).slice(0, 5);
    const counts = at === 0 && !heading && isMostly(cells, (cell, row) => parseInt(cell) === row * step + 1);
    const isNumbering = counts || heading === '#' || numberingHeading.test(keyOf(heading));
    const isWords = isMostly(cells, (cell) => /\p{L}{3}/u.test(cell) && !isFigure(cell));
    const holds =
      cells.length === 0
        ? 'nothing'
        : isNumbering && !(isWords && meanings.length > 0)
          ? 'numbering'
          : isMostly(cells, (cell) => !isFigure(cell)) ||
              (meanings[0]?.field === kind.label && !isMostly(cells, isFigure))
            ? 'text'
            : 'figures';
    const fits = (field: Field): boolean =>
      holds === 'text' || holds === 'nothing' || (holds === 'figures' && field !== kind.label && field !== kind.detail);
    const { field, rank = 0 } = meanings.find((meaning) => fits(meaning.field)) ?? {};
    const figures = figuresOf(rows.map((line) => line.cells[at] ?? ''));
    return { at, heading, words: foldText(heading), field, rank, cells, holds, figures };
  });
}

/** The columns among which arithmetic is looked for. A month's 31 marks give way to those with larger figures. */
export function searched<Field>(columns: SheetColumn<Field>[]): SheetColumn<Field>[] {
  const largestIn = ({ figures }: SheetColumn<Field>): number => Math.max(0, ...sizesOf(figures));
  return columns
    .filter((column) => column.holds === 'figures' && largestIn(column) > 0 && largestIn(column) < 1e10)
    .sort((a, b) => largestIn(b) - largestIn(a))
    .slice(0, mostSearched)
    .sort((a, b) => a.at - b.at);
}

export const sumOf = <Field>([first, ...others]: SheetColumn<Field>[]): Figures =>
  first ? added(first.figures, ...others.map(({ figures }) => figures)) : [[], []];

/** Columns that hold the same figures are one reading. */
export const distinct = <Item>(items: Item[], figuresIn: (item: Item) => Figures): Item[] =>
  items.filter((item, at) => items.findIndex((other) => areEqual(figuresIn(other), figuresIn(item))) === at);

export const taking = <Field>(field: Field, ...columns: (SheetColumn<Field> | undefined)[]): Option<Field> =>
  columns.flatMap((column) => (column ? [[column, field] as [SheetColumn<Field>, Field]] : []));
