import type { Cell, Column, Printable, Table, ValueType } from './document';
import { isGridTable, wordBareMoney, wordCell } from './wording';

/** All lengths are in points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

export const paperOf = ({ landscape }: Printable): Paper =>
  landscape ? { width: 842, height: 595, margin: 22 } : { width: 595, height: 842, margin: 40 };

export const ink = { text: '#1C1C1E', muted: '#5C5C60', accent: '#005FC7', line: '#C9C9CF', shade: '#EEEFF3' };
export const typeSizes = { company: 14, title: 14, subject: 11, body: 9, footer: 7.5 };

export interface FittedColumn extends Column {
  /** With its padding. */
  width: number;
  align: 'left' | 'center' | 'right';
}

/** A table in words, with its columns fitted to the page. Both PDF renderers draw this. */
export interface FittedTable {
  heading: string | undefined;
  columns: FittedColumn[];
  rows: string[][];
  totals: string[] | undefined;
  fontSize: number;
  padding: { x: number; y: number };
  /** Has days of a month, and so lines between its columns. */
  isGrid: boolean;
}

const alignments: Record<ValueType, FittedColumn['align']> = {
  text: 'left',
  day: 'left',
  signature: 'left',
  narrow: 'center',
  money: 'right',
  number: 'right',
};

/** Generous for Roboto and Helvetica, in ems. */
export const widthOf = (text: string): number =>
  0.58 * text.length -
  0.28 * (text.match(/[ .,:'iıjlIİtfr/]/g)?.length ?? 0) +
  0.2 * (text.match(/[A-HJ-ZÇĞÖŞÜmw½]/g)?.length ?? 0);

const widest = (texts: string[]): number => texts.reduce((most, text) => Math.max(most, widthOf(text)), 0);
const total = (numbers: number[]): number => numbers.reduce((sum, number) => sum + number, 0);

const textEms = { least: 9, most: 40 };
const signatureEms = 6.5;
/** In a grid, totals and second lines are set as small as this share rather than widen their columns. */
const smallestShare = 0.75;

/** The least that a column needs and the most that it can use, in ems. Only text wraps. */
function measure(
  { title, type = 'text' }: Column,
  cells: string[],
  sum: string,
  share: number,
): { least: number; most: number } {
  const lines = [...cells, sum].flatMap((cell) => cell.split('\n'));
  const firstLines = cells.map((cell) => cell.split('\n')[0] ?? '');
  const content = type === 'signature' ? signatureEms : Math.max(widest(firstLines), share * widest(lines));
  const least = Math.max(
    share * widest(title.split(/\s/)),
    type === 'text' ? Math.min(content, textEms.least) : content,
    1.2,
  );
  return { least, most: Math.max(least, Math.min(content, textEms.most)) };
}

/** A cell's lines in a grid, each at the size at which it fits its column. */
export const fittedLines = (
  { fontSize, padding }: FittedTable,
  { width }: FittedColumn,
  text: string,
): { text: string; fontSize: number }[] =>
  text
    .split('\n')
    .map((line) => ({ text: line, fontSize: Math.min(fontSize, (width - 2 * padding.x) / widest(line.split(' '))) }));

export function fitTable(document: Printable, table: Table): FittedTable {
  const { locale, tables } = document;
  const isGrid = isGridTable(table);
  const word = (row: Cell[]): string[] =>
    table.columns.map(({ type }, index) => {
      const cell = row[index];
      return isGrid && type === 'money' && typeof cell === 'string'
        ? wordBareMoney(locale, cell)
        : wordCell(locale, cell, type);
    });
  const rows = table.rows.map(word);
  const totals = table.totals && word(table.totals);

  const paper = paperOf(document);
  const room = paper.width - 2 * paper.margin;
  const paddingEms = isGrid ? 0.2 : 0.5;
  const needs = table.columns.map((column, index) => {
    const { least, most } = measure(
      column,
      rows.map((row) => row[index] ?? ''),
      totals?.[index] ?? '',
      isGrid ? smallestShare : 1,
    );
    return { column, least: least + 2 * paddingEms, wish: most - least };
  });
  const leastEms = total(needs.map(({ least }) => least));
  const fontSize = Math.min(typeSizes.body, room / leastEms);

  // Text that would wrap gets the spare room first, and what is still left is spread over all columns.
  const spare = room / fontSize - leastEms;
  const wishes = total(needs.map(({ wish }) => wish));
  const granted = Math.min(spare, wishes);
  const columns = needs.map(({ column, least, wish }) => ({
    ...column,
    align: alignments[column.type ?? 'text'],
    width: fontSize * (least + (wish && (wish / wishes) * granted) + ((spare - granted) * least) / leastEms),
  }));

  const isSigned = columns.some(({ type }) => type === 'signature');
  const padding = { x: paddingEms * fontSize, y: isSigned ? 4.5 : 2.5 };
  return { heading: tables.length > 1 ? table.name : undefined, columns, rows, totals, fontSize, padding, isGrid };
}
