import type { ErrorCode } from '../api/errors';
import { check } from '../api/field-errors';
import { absolute, compare, subtract, type Money } from '../money/decimal';
import { foldText } from '../text/search';
import type { CellReader } from './cells';
import type { Setting } from './choices';
import { fieldsOf, type Cells, type ListKind } from './list';
import type { CellProblem } from './reading';
import type { Line } from './split';

export interface PastedRow<Field extends string, Row> {
  key: string;
  line: Line;
  cells: Cells<Field>;
  /** Missing while the row has a problem or waits for an answer. */
  row: Row | undefined;
  problems: Partial<Record<Field, ErrorCode | CellProblem>>;
  /** It has more cells than the headings, so a separator inside a cell may have moved the others. */
  isMisaligned: boolean;
  isBad: boolean;
  namesake: 'saved' | 'pasted' | undefined;
  /** The sheet's own total of the row, where it is another. */
  otherTotal: Money | undefined;
  isLeftOut: boolean;
}

/** Tells each text from the same one before it. */
function numbering(): (text: string) => number {
  const counts = new Map<string, number>();
  return (text) => counts.set(text, (counts.get(text) ?? 0) + 1).get(text) ?? 0;
}

/** Gives the reader of a table's rows, to be called in their order. `width` is the number of its headings. */
export function rowReader<Field extends string, Row>(
  kind: ListKind<Field, Row>,
  { read, amountIn }: CellReader<Field>,
  width: number,
  { today, savedNames = [], choices = {} }: Setting<Field>,
): (line: Line, cells: Cells<Field>) => PastedRow<Field, Row> {
  const fields = fieldsOf(kind);
  const saved = new Set(savedNames.map(foldText));
  const [copyOf, namesakeOf] = [numbering(), numbering()];

  return (line, pasted) => {
    const content = line.cells.join('\t').trimEnd();
    const rowKey = `${copyOf(content)} ${content}`;
    const mended: Cells<Field> = choices.mended?.[rowKey] ?? {};
    const cells = { ...pasted, ...mended };
    const values: Cells<Field> = {};
    const unread: PastedRow<Field, Row>['problems'] = {};
    const waiting = new Set<string>();
    for (const field of fields) {
      const cell = cells[field]?.trim();
      if (!cell || kind.columns[field].isCheck) continue;
      const found = read(field, cell, field in mended);
      if ('value' in found) values[field] = found.value;
      else if ('problem' in found) unread[field] = found.problem;
      else waiting.add(field);
    }
    const checked = check(kind.schema, kind.rowOf(values, today));
    const broken = Object.entries(checked.fields ?? {}).filter(([field]) => !waiting.has(field));
    const problems = { ...Object.fromEntries(broken), ...unread };
    const isMisaligned = line.cells.slice(width).some((cell) => cell || line.maySplitNumber);
    const isBad = isMisaligned || Object.keys(problems).length > 0;
    const row = checked.fields || isBad || waiting.size > 0 ? undefined : checked.value;

    const isLeftOut = choices.leftOut?.[rowKey] === true;
    const name = row && foldText(kind.nameOf(row));
    const namesake = !name
      ? undefined
      : saved.has(name)
        ? 'saved'
        : !isLeftOut && namesakeOf(name) > 1
          ? 'pasted'
          : undefined;
    const [otherTotal] = kind.sums.flatMap(([field, amountOf]) => {
      const own = kind.columns[field].isCheck && amountIn(cells, field);
      return row && own && compare(absolute(subtract(own, amountOf(row))), '0.01') > 0 ? [own] : [];
    });
    return { key: rowKey, line, cells, row, problems, isMisaligned, isBad, namesake, otherTotal, isLeftOut };
  };
}
