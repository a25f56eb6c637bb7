import type { ErrorCode } from '../api/errors';
import { check } from '../api/field-errors';
import { signOf, type Money } from '../money/decimal';
import { lineTotal } from '../taken/rules';
import { foldText } from '../text/search';
import type { CellReader } from './cells';
import type { Setting } from './choices';
import type { Columns } from './columns';
import { fieldsOf, type Cells, type ListKind } from './list';
import type { CellProblem } from './reading';
import type { SheetRow } from './roles';
import type { Line } from './split';
import { agrees } from './totals';

/** What is worth a look in a row that can be saved. */
export type Mark = 'savedName' | 'pastedName' | 'sharedIban' | 'unusualRate' | 'inactive' | 'lumpSum' | 'takenIn';

export interface PastedRow<Field extends string, Row> {
  key: string;
  line: Line;
  cells: Cells<Field>;
  /** Missing while the row has a problem or waits for an answer. */
  row: Row | undefined;
  problems: Partial<Record<Field, ErrorCode | CellProblem>>;
  isMisaligned: boolean;
  isBad: boolean;
  marks: Mark[];
  /** Count × rate and the sheet's own amount, where they differ. */
  dispute: { worked: Money; own: Money } | undefined;
  isLeftOut: boolean;
}

export function readRow<Field extends string, Row>(
  { line, cells: pasted, role }: SheetRow<Field>,
  kind: ListKind<Field, Row>,
  { reader, columns, isMisaligned }: { reader: CellReader<Field>; columns: Columns<Field>; isMisaligned: boolean },
  { today, choices = {} }: Setting<Field>,
): PastedRow<Field, Row> {
  const mended: Cells<Field> = choices.mended?.[line.key] ?? {};
  const cells = { ...pasted, ...mended };
  const values: Cells<Field> = {};
  const unread: PastedRow<Field, Row>['problems'] = {};
  let waits = false;
  for (const field of fieldsOf(kind)) {
    const cell = cells[field]?.trim();
    if (!cell) continue;
    const found = reader.read(field, cell, field in mended);
    if ('value' in found) values[field] = found.value;
    else if ('waits' in found) waits = true;
    else if (!kind.columns[field].isCheck) unread[field] = found.problem;
  }
  const made = kind.rowOf(values, today, columns);
  const checked = check(kind.schema, made);
  const problems = { ...(waits ? {} : checked.fields), ...unread };
  const isBad = isMisaligned || Object.keys(problems).length > 0;
  const row = checked.fields || isBad || waits ? undefined : checked.value;

  const { count, amount } = kind.product;
  const [days, own] = [values[count], values[amount]];
  const worked =
    row &&
    (kind.isBill ? kind.sums[0].ofRow(row) : days && Number(days) > 0 && lineTotal(days, kind.sums[0].ofRow(row)));
  const marks: Mark[] =
    role !== 'entry' ? ['takenIn'] : row && kind.isBill && !values[count] && columns.includes(count) ? ['lumpSum'] : [];
  return {
    key: line.key,
    line,
    cells,
    row,
    problems,
    isMisaligned,
    isBad,
    marks,
    dispute: worked && own && !agrees(worked, own) ? { worked, own } : undefined,
    isLeftOut: choices.leftOut?.[line.key] === true,
  };
}

/** A wage this many times above or below the middle one may be a month's pay, or a count of days. */
const unusualTimes = 3;

/** Marks what only shows beside the other rows, and beside those already saved. */
export function withMarks<Field extends string, Row>(
  rows: PastedRow<Field, Row>[],
  kind: ListKind<Field, Row>,
  { savedNames = [], savedIbans = [] }: Setting<Field>,
): PastedRow<Field, Row>[] {
  const kept = rows.flatMap(({ row, isLeftOut }) => (row && !isLeftOut ? [row] : []));
  const saved = new Set(savedNames.map(foldText));
  const seen = new Set<string>();
  const holders = new Map<string | null | undefined, number>();
  for (const iban of [...savedIbans, ...kept.map((row) => kind.ibanOf?.(row))]) {
    if (iban) holders.set(iban, (holders.get(iban) ?? 0) + 1);
  }
  const sizeOf = (row: Row): number => Number(kind.sums[0].ofRow(row));
  const middle = kept.map(sizeOf).sort((a, b) => a - b)[Math.floor((kept.length - 1) / 2)] ?? 0;

  return rows.map((pasted) => {
    const { row, isLeftOut } = pasted;
    if (!row) return pasted;
    const name = foldText(kind.nameOf(row));
    const marks = [...pasted.marks];
    if (saved.has(name)) marks.push('savedName');
    else if (seen.has(name)) marks.push('pastedName');
    if (!isLeftOut) seen.add(name);
    if ((holders.get(kind.ibanOf?.(row)) ?? 0) > 1) marks.push('sharedIban');
    if (kind.isInactive?.(row)) marks.push('inactive');
    const isFar = !kind.isBill && Math.max(sizeOf(row) / middle, middle / sizeOf(row)) > unusualTimes;
    if (isFar || signOf(kind.sums[0].ofRow(row)) === 0) marks.push('unusualRate');
    return { ...pasted, marks };
  });
}
