import { limits } from '../api/fields';
import { compare, type Money } from '../money/decimal';
import { cellReader, cellsOf } from './cells';
import type { Setting } from './choices';
import { chooseColumns } from './choose-columns';
import { sheetColumns, type Columns } from './columns';
import { currenciesIn } from './currency';
import { looseDiscounts, settleDiscounts } from './discounts';
import { settleDisputes, totalOf } from './disputes';
import { headingsOf, isMisaligned } from './headings';
import type { ListKind } from './list';
import type { Question } from './reading';
import { roleOf, type Role, type SheetRow } from './roles';
import { readRow, withMarks, type PastedRow } from './rows';
import { isTooLarge, splitLines, type Line } from './split';
import { statedReader } from './stated';
import { withSums } from './summing-rows';
import { ownTotalOf } from './totals';
import { isFigure } from './words';

export interface PassedOver {
  line: Line;
  role: Exclude<Role, 'entry'>;
  /** It could be a row of the list, and no arithmetic shows that it is not. */
  isDoubtful: boolean;
}

export interface PastedList<Field extends string, Row> {
  key: string;
  columns: Columns<Field>;
  /** For each column: its heading, and its first cell. */
  samples: { heading: string; cell: string }[];
  /** The places of the columns of figures that nothing is read from. */
  unused: number[];
  /** Required, and no column has them or is asked about. No row is read until one does. */
  missing: Field[];
  questions: Question<Field>[];
  rows: PastedRow<Field, Row>[];
  passedOver: PassedOver[];
  /** The ones named in its amounts, in their headings or in a currency column. */
  currencies: string[];
  /** How many rows would be saved. */
  count: number;
  /** Of the rows that would be saved, beside the sheet's grand total. `isBeforeTax` if a tax is all that parts them. */
  totals: { field: Field; total: Money; own: Money | undefined; isBeforeTax: boolean }[];
  /** Missing until every question is answered, and every row that is not left out can be saved. */
  toSave: Row[] | undefined;
}

export type Refusal = 'too_large' | 'too_many_rows' | 'several_tables';

const isOpen = ({ chosen }: { chosen: string | undefined }): boolean => !chosen;

/** Reads a pasted table as a person would. Between two readings its own arithmetic chooses, or else the user. */
export function readList<Field extends string, Row>(
  text: string,
  kind: ListKind<Field, Row>,
  setting: Setting<Field>,
): PastedList<Field, Row> | Refusal {
  if (isTooLarge(text)) return 'too_large';
  const all = splitLines(text, !kind.isBill);
  if (!all) return 'too_many_rows';
  const headings = headingsOf(all, kind);
  if (headings.hasSeveralTables) return 'several_tables';
  const { choices = {} } = setting;

  const lines = all.filter((line) => !headings.lines.includes(line));
  const { start } = headings;
  const body = lines.filter((line) => line.number >= start && !headings.repeats.has(line));
  const sheet = sheetColumns(body, headings, kind);
  const key = JSON.stringify([all.find(({ number }) => number === start)?.cells, sheet.length]);
  const { columns, mark, questions: ofColumns } = chooseColumns(sheet, kind, key, choices);

  const { count, rate, amount } = kind.product;
  const needed =
    columns.includes(amount) && (kind.isBill || columns.includes(count)) ? [kind.label] : [kind.label, rate];
  const lacking = needed.filter((field) => !columns.includes(field));
  const isReadable = lacking.length === 0 && !ofColumns.some(isOpen);
  const place = { headings, labelAt: columns.indexOf(kind.label) };
  const placed = lines.map((line) => {
    const cells = cellsOf(line, columns);
    return { line, cells, role: roleOf(line, cells, place, kind) };
  });
  const worded = kind.withRemarks?.(placed, columns) ?? placed;
  const isRow = ({ line, role }: SheetRow<Field>): boolean => role === 'entry' || choices.leftOut?.[line.key] === false;
  const figured = worded.filter((row) => isRow(row) || row.role === 'total').map(({ cells }) => cells);
  const reader = cellReader(figured, kind, mark, setting);
  const canAddUp = isReadable && !reader.questions.some((question) => question.about === 'number' && isOpen(question));

  const statedIn = statedReader(worded, kind, reader, columns);
  const sorted = withSums(
    canAddUp ? worded : [],
    {
      figureOf: (row) => Number(statedIn(kind.sums[0], row) ?? 0),
      numberingAt: sheet.findIndex(({ holds }) => holds === 'numbering'),
      answers: choices.answers,
    },
    kind,
  );
  const sheetRows = canAddUp ? sorted.rows : worded;
  if (sheetRows.filter(isRow).length > limits.bulkRows) return 'too_many_rows';

  const read = isReadable
    ? sheetRows
        .filter(isRow)
        .map((row) => readRow(row, kind, { reader, columns, isMisaligned: isMisaligned(row.line, headings) }, setting))
    : [];
  const sums = kind.sums.filter(({ field }, at) => at === 0 || columns.includes(field));
  const counted = sheetRows.map((row) => (isRow(row) ? { ...row, role: 'entry' as const } : row));
  const owns = sums.map((sum) => ownTotalOf(counted, (row) => statedIn(sum, row)));
  const earlier = [
    ...ofColumns,
    ...(isReadable ? reader.questions : []),
    ...(sorted.question ? [sorted.question] : []),
  ];
  const isWhole = isReadable && !earlier.some(isOpen) && read.every(({ row, isLeftOut }) => row ?? isLeftOut);
  // A row of discount under the bill has worked them out.
  const discounts = isWhole && !owns[0]?.hasDiscount ? looseDiscounts(sheet, columns, kind) : [];
  const discounted = settleDiscounts(read, discounts, kind, { reader, answers: choices.answers });
  const isPriced = isWhole && !(discounted.question && isOpen(discounted.question));
  const settled = isPriced ? settleDisputes(discounted.rows, owns, kind, choices.answers) : { rows: read };
  const questions = [...earlier, ...[discounted.question, settled.question].filter((asked) => asked !== undefined)];

  const rows = withMarks(settled.rows, kind, setting);
  const kept = rows.filter(({ isLeftOut }) => !isLeftOut);
  const good = kept.flatMap(({ row }) => (row ? [row] : []));
  const unexplained = new Set(owns.flatMap((own) => own.unexplained.map(({ line }) => line)));
  const amounts = [sheet.map(({ heading }) => heading), ...kept.map(({ line }) => line.cells)].flatMap((cells) =>
    cells.filter((cell, at) => (columns[at] ? kind.columns[columns[at]].type === 'money' : cell.length <= 5)),
  );

  function isDoubtful({ line, cells, role }: SheetRow<Field>): boolean {
    if (role !== 'title') return role === 'above' || role === 'tax' || role === 'discount' || unexplained.has(line);
    if (line.number < start) return headings.lines.length === 0;
    return (
      line.cells.some((cell, at) => sheet[at]?.holds !== 'numbering' && isFigure(cell) && /[1-9]/.test(cell)) ||
      !!(kind.detail && cells[kind.detail])
    );
  }

  return {
    key,
    columns,
    samples: sheet.map(({ heading, cells: [cell = ''] }) => ({ heading, cell })),
    unused: sheet
      .filter((column) => column.holds === 'figures' && !columns[column.at] && !discounts.includes(column))
      .map(({ at }) => at),
    missing: ofColumns.some(isOpen) ? [] : lacking,
    questions,
    rows,
    passedOver: sheetRows.flatMap((row) =>
      row.role === 'entry' || isRow(row) || !isReadable
        ? []
        : [{ line: row.line, role: row.role, isDoubtful: isDoubtful(row) }],
    ),
    currencies: currenciesIn(amounts),
    count: good.length,
    totals: sums.map(({ field, ofRow }, at) => {
      const [total, { lastWord, net = '0' } = {}] = [totalOf(rows, ofRow), owns[at]];
      return { field, total, own: lastWord, isBeforeTax: !!lastWord && lastWord !== net && compare(total, net) === 0 };
    }),
    toSave: isWhole && good.length > 0 && !questions.some(isOpen) ? good : undefined,
  };
}
