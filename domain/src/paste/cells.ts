import { sum } from '../money/decimal';
import { readTypedNumber } from '../money/typed-number';
import { foldText } from '../text/search';
import type { Setting } from './choices';
import type { Columns } from './columns';
import { dateReading, readTypedDay } from './dates';
import { fieldsOf, type Cells, type ListKind } from './list';
import { numberReading } from './numbers';
import type { CellQuestion, ReadCell } from './reading';
import type { Line } from './split';
import { isBlank } from './words';

export interface CellReader<Field extends string> {
  questions: CellQuestion[];
  /** A cell that the user typed is read as any form would read it. */
  read(field: Field, cell: string, isTyped?: boolean): ReadCell;
}

/** Joins the cells of columns that are added up, such as a material's price and a labour's. */
const plus = ' + ';

export function cellsOf<Field extends string>(line: Line, columns: Columns<Field>): Cells<Field> {
  const cells: Cells<Field> = {};
  columns.forEach((field, at) => {
    const cell = line.cells[at];
    if (field && !isBlank(cell)) cells[field] = cells[field] ? `${cells[field]}${plus}${cell}` : cell;
  });
  return cells;
}

/** A formula's error, a column too narrow for its value, or a long number that has lost its digits. */
const spoiled = /^(#[\p{Lu}/0]+[!?]|#N\/A|#YOK|#{3,}|\d([.,]\d+)?E\+\d+)$/u;
const yes = /^(aktif|calisiyor|devam|devam ediyor|evet|dogru|active|working|yes|true|[1eyx✓])$/;
const no = /^(pasif|ayrildi|cikti|calismiyor|hayir|yanlis|inactive|left|no|false|[0hn])$/;

function readYesOrNo(text: string): ReadCell {
  const word = foldText(text);
  return yes.test(word) ? { value: 'yes' } : no.test(word) ? { value: 'no' } : { problem: 'invalid_value' };
}

/** Settles how these rows write their numbers and dates. */
export function cellReader<Field extends string, Row>(
  rows: Cells<Field>[],
  kind: ListKind<Field, Row>,
  provenMark: string | undefined,
  { language, choices = {} }: Setting<Field>,
): CellReader<Field> {
  const fields = fieldsOf(kind);
  const textsOf = (type: string): string[] =>
    fields.flatMap((field) => (kind.columns[field].type === type ? rows.flatMap((cells) => cells[field] ?? []) : []));
  const numberCells = (['quantity', 'money'] as const).flatMap((type) =>
    textsOf(type).flatMap((cell) => cell.split(plus).map((text) => ({ text, kind: type }))),
  );
  const numbers = numberReading(numberCells, language, choices.answers ?? {}, provenMark);
  const dates = dateReading(textsOf('day'), choices.answers ?? {});

  function read(field: Field, cell: string, isTyped = false): ReadCell {
    const { type } = kind.columns[field];
    if (type === 'text') return spoiled.test(cell) ? { problem: 'invalid_value' } : { value: cell };
    if (type === 'yesOrNo') return readYesOrNo(cell);
    // A column of leaving dates may say that someone is still working.
    if (type === 'day' && cell.length > 1 && yes.test(foldText(cell))) return { value: '' };
    if (type === 'day') return isTyped ? readTypedDay(cell) : dates.read(cell);
    const parts = (type === 'money' ? cell.split(plus) : [cell]).map((text) =>
      isTyped ? readTypedNumber(text, type, language) : numbers.read({ text, kind: type }),
    );
    const values = parts.flatMap((part) => ('value' in part ? [part.value] : []));
    return parts.find((part) => parts.length === 1 || !('value' in part)) ?? { value: sum(values) };
  }

  // The sheet's totals and its rows both read a cell.
  const known = new Map<string, ReadCell>();
  function readOnce(field: Field, cell: string, isTyped = false): ReadCell {
    const key = `${field} ${isTyped} ${cell}`;
    const found = known.get(key) ?? read(field, cell, isTyped);
    known.set(key, found);
    return found;
  }

  return { read: readOnce, questions: [numbers.question, dates.question].filter((asked) => asked !== undefined) };
}
