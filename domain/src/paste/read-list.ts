import { limits } from '../api/fields';
import { sum, type Money } from '../money/decimal';
import { cellReader } from './cells';
import type { Setting } from './choices';
import { currenciesIn } from './currency';
import type { Columns } from './headings';
import { cellsOf, layoutOf, roleOf, type Role } from './layout';
import { requiredOf, type ListKind } from './list';
import type { Question } from './reading';
import { rowReader, type PastedRow } from './rows';
import { isTooLarge, splitLines, type Line } from './split';

export interface PastedList<Field extends string, Row> {
  key: string;
  columns: Columns<Field>;
  /** For each column: its heading, and its first cell. */
  samples: { heading: string; cell: string }[];
  /** Required, and no column has them. No row is read until one does. */
  missing: Field[];
  questions: Question[];
  rows: PastedRow<Field, Row>[];
  passedOver: { line: Line; role: Exclude<Role, 'entry'> }[];
  /** The ones named in its amounts, in their headings or in a currency column. */
  currencies: string[];
  /** How many rows would be saved. */
  count: number;
  /** Of the rows that would be saved, beside the sheet's own. */
  totals: { field: Field; total: Money; own: Money | undefined }[];
  /** Missing until every row that is not left out can be saved. */
  toSave: Row[] | undefined;
}

export type Refusal = 'too_large' | 'too_many_rows' | 'several_tables';

/** Of a sheet's total rows, the one that agrees, or all together if they are its sections'; else the last. */
const ownTotal = (total: Money, stated: Money[]): Money | undefined =>
  stated.length > 0 && (stated.includes(total) || sum(stated) === total) ? total : stated.at(-1);

/** Reads a pasted table as a person would, and never guesses between two readings. */
export function readList<Field extends string, Row>(
  text: string,
  kind: ListKind<Field, Row>,
  setting: Setting<Field>,
): PastedList<Field, Row> | Refusal {
  if (isTooLarge(text)) return 'too_large';
  const lines = splitLines(text);
  if (!lines) return 'too_many_rows';
  const layout = layoutOf(lines, kind);
  if (layout.hasSeveralTables) return 'several_tables';

  const { headingLine } = layout;
  const key = JSON.stringify([(headingLine ?? lines[0])?.cells, layout.columns.length]);
  const columns = setting.choices?.columns?.[key] ?? layout.columns;
  const missing = requiredOf(kind).filter((field) => !columns.includes(field));
  const sorted = lines.map((line) => {
    const cells = cellsOf(line, columns);
    return { line, cells, role: roleOf(line, cells, layout, kind) };
  });
  const entries = sorted.filter(({ role }) => role === 'entry');
  if (entries.length > limits.bulkRows) return 'too_many_rows';

  const figures = sorted.filter(({ role }) => role === 'entry' || role === 'total');
  const reader = cellReader(
    figures.map(({ cells }) => cells),
    kind,
    setting,
  );
  const { amountIn } = reader;
  const readRow = rowReader(kind, reader, headingLine?.cells.length ?? Infinity, setting);

  // A last row with no name and a figure is a total that nobody labelled, if it is the sum of the others.
  const all = missing.length > 0 ? [] : entries.map(({ line, cells }) => readRow(line, cells));
  const rowsIn = (list: typeof all): Row[] => list.flatMap(({ row }) => (row ? [row] : []));
  const last = entries.at(-1);
  const addsUp = ([field, amountOf]: (typeof kind.sums)[number]): boolean =>
    !!last && amountIn(last.cells, field) === sum(rowsIn(all).map(amountOf));
  if (last && all.length > 2 && !last.cells[kind.label] && kind.sums.slice(0, 1).every(addsUp)) {
    all.pop();
    last.role = 'total';
  }

  const kept = all.filter(({ isLeftOut }) => !isLeftOut);
  const good = rowsIn(kept);
  const totals = kind.sums
    .filter(([field], index) => index === 0 || columns.includes(field))
    .map(([field, amountOf]) => {
      const total = sum(good.map(amountOf));
      const stated = sorted.flatMap(({ role, cells }) => (role === 'total' ? (amountIn(cells, field) ?? []) : []));
      return { field, total, own: ownTotal(total, stated) };
    });
  const body = [...entries, ...sorted]
    .map(({ line }) => line)
    .filter(({ number }) => number > (headingLine?.number ?? 0));
  const amounts = [...(headingLine ? [headingLine] : []), ...kept.map(({ line }) => line)].flatMap(({ cells }) =>
    cells.filter((cell, at) => (columns[at] ? kind.columns[columns[at]].type === 'money' : cell.length <= 5)),
  );

  return {
    key,
    columns,
    samples: columns.map((_, at) => ({
      heading: headingLine?.cells[at] ?? '',
      cell: body.find(({ cells }) => cells[at])?.cells[at] ?? '',
    })),
    missing,
    questions: missing.length > 0 ? [] : reader.questions,
    rows: all,
    passedOver: sorted.flatMap(({ line, role }) => (role === 'entry' || line === headingLine ? [] : [{ line, role }])),
    currencies: currenciesIn(amounts),
    count: good.length,
    totals,
    toSave: good.length > 0 && good.length === kept.length ? good : undefined,
  };
}
