import type { Money } from '../money/decimal';
import { readTypedNumber } from '../money/typed-number';
import { foldText } from '../text/search';
import type { Setting } from './choices';
import { dateReading, readTypedDay } from './dates';
import { fieldsOf, type Cells, type ListKind } from './list';
import { numberReading } from './numbers';
import type { Question, ReadCell } from './reading';

export interface CellReader<Field extends string> {
  questions: Question[];
  /** A cell that the user typed is read as any form would read it. */
  read(field: Field, cell: string, isTyped?: boolean): ReadCell;
  amountIn(cells: Cells<Field>, field: Field): Money | undefined;
}

/** A formula's error, a column too narrow for its value, or a long number that has lost its digits. */
const spoiled = /^(#[\p{Lu}/0]+[!?]|#N\/A|#YOK|#{3,}|\d([.,]\d+)?E\+\d+)$/u;
const yes = /^(aktif|calisiyor|evet|dogru|active|working|yes|true|[1eyx✓])$/;
const no = /^(pasif|ayrildi|cikti|calismiyor|hayir|yanlis|inactive|left|no|false|[0hn])$/;

function readYesOrNo(text: string): ReadCell {
  const word = foldText(text);
  return yes.test(word) ? { value: 'yes' } : no.test(word) ? { value: 'no' } : { problem: 'invalid_value' };
}

/** Settles how these rows write their numbers and dates. */
export function cellReader<Field extends string, Row>(
  rows: Cells<Field>[],
  kind: ListKind<Field, Row>,
  { language, choices = {} }: Setting<Field>,
): CellReader<Field> {
  const fields = fieldsOf(kind);
  const textsOf = (type: string): string[] =>
    fields.flatMap((field) => (kind.columns[field].type === type ? rows.flatMap((cells) => cells[field] ?? []) : []));
  const numberCells = (['quantity', 'money'] as const).flatMap((type) =>
    textsOf(type).map((cell) => ({ text: cell, kind: type })),
  );
  const numbers = numberReading(numberCells, language, choices.answers ?? {});
  const dates = dateReading(textsOf('day'), choices.answers ?? {});

  function read(field: Field, cell: string, isTyped = false): ReadCell {
    const { type } = kind.columns[field];
    if (type === 'text') return spoiled.test(cell) ? { problem: 'invalid_value' } : { value: cell };
    if (type === 'yesOrNo') return readYesOrNo(cell);
    if (type === 'day') return isTyped ? readTypedDay(cell) : dates.read(cell);
    return isTyped ? readTypedNumber(cell, type, language) : numbers.read({ text: cell, kind: type });
  }

  function amountIn(cells: Cells<Field>, field: Field): Money | undefined {
    const cell = read(field, cells[field] ?? '');
    return 'value' in cell ? cell.value : undefined;
  }

  return { read, amountIn, questions: [numbers.question, dates.question].filter((asked) => asked !== undefined) };
}
