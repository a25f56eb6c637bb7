import type { Cell, Column, Printable, Table, ValueType } from './document';
import { fitGrid, gridType } from './grid-layout';
import { boldShare, widest } from './text-width';
import { isGridTable, wordBareMoney, wordCell } from './wording';

/** All lengths are in points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

export const paperOf = ({ landscape }: Printable): Paper =>
  landscape ? { width: 842, height: 595, margin: 18 } : { width: 595, height: 842, margin: 40 };

export const ink = { text: '#1C1C1E', muted: '#5C5C60', accent: '#005FC7', line: '#C9C9CF', shade: '#EEEFF3' };
export const typeSizes = { company: 14, title: 14, subject: 11, body: 9, footer: 7.5 };

export interface FittedColumn extends Column {
  /** With its padding. */
  width: number;
  align: 'left' | 'center' | 'right';
}

export type RowKind = 'titles' | 'row' | 'totals';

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

const total = (numbers: number[]): number => numbers.reduce((sum, number) => sum + number, 0);

const textEms = { least: 9, most: 40 };
const signatureEms = 6.5;
const paddingEms = 0.5;

/** The least that a column needs and the most that it can use, in ems. Only text wraps. */
function measure({ title, type = 'text' }: Column, cells: string[]): { least: number; most: number } {
  const content = type === 'signature' ? signatureEms : widest(cells.flatMap((cell) => cell.split('\n')));
  const least = Math.max(
    boldShare * widest(title.split(/\s/)),
    type === 'text' ? Math.min(content, textEms.least) : content,
    1.2,
  );
  return { least: least + 2 * paddingEms, most: Math.max(least, Math.min(content, textEms.most)) + 2 * paddingEms };
}

/** The smallest wishes are met first and in full, so that one long name wraps itself and not every IBAN beside it. */
function shareOut(spare: number, wishes: number[]): number[] {
  const grants = wishes.map(() => 0);
  [...wishes.entries()]
    .sort(([, one], [, other]) => one - other)
    .forEach(([index, wish], met) => (grants[index] = Math.min(wish, (spare - total(grants)) / (wishes.length - met))));
  return grants;
}

function fitColumns(columns: Column[], rows: string[][], room: number): { widths: number[]; fontSize: number } {
  const needs = columns.map((column, index) =>
    measure(
      column,
      rows.map((row) => row[index] ?? ''),
    ),
  );
  const leastEms = total(needs.map(({ least }) => least));
  const fontSize = Math.min(typeSizes.body, room / leastEms);

  // Text that would wrap gets the spare room first, and what is still left is spread over all columns.
  const spare = room / fontSize - leastEms;
  const grants = shareOut(
    spare,
    needs.map(({ least, most }) => most - least),
  );
  const left = spare - total(grants);
  const widths = needs.map(({ least }, index) => least + (grants[index] ?? 0) + (left * least) / leastEms);
  return { fontSize, widths: widths.map((width) => width * fontSize) };
}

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
  const { widths, fontSize } = isGrid
    ? fitGrid(table.columns, rows, totals, room)
    : fitColumns(table.columns, [...rows, totals ?? []], room);
  const columns = table.columns.map((column, index) => ({
    ...column,
    align: alignments[column.type ?? 'text'],
    width: widths[index] ?? 0,
  }));

  const isSigned = columns.some(({ type }) => type === 'signature');
  const padding = isGrid ? gridType.padding : { x: paddingEms * fontSize, y: isSigned ? 4.5 : 2.5 };
  return { heading: tables.length > 1 ? table.name : undefined, columns, rows, totals, fontSize, padding, isGrid };
}
