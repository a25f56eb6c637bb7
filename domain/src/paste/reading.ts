import type { Money } from '../money/decimal';

export type CellProblem =
  | 'required'
  | 'invalid_number'
  | 'too_many_decimals'
  | 'amount_too_large'
  | 'ambiguous_number'
  | 'invalid_date'
  | 'invalid_value';

/** `waits` until the table's question is answered. */
export type ReadCell = { value: string } | { problem: CellProblem } | { waits: true };

interface Asked {
  /** What the answer is kept by, so that none outlives its table. */
  text: string;
  readings: string[];
  chosen: string | undefined;
}

/** A cell that can be read in two ways. */
export interface CellQuestion extends Asked {
  about: 'number' | 'day';
}

/** Which column holds a field. Each reading has its columns' headings and a cell, or nothing for "none". */
export interface ColumnQuestion<Field> extends Asked {
  about: 'column';
  field: Field;
  labels: string[];
}

/** Whether the rows that `text` names are `totals` of others, or `rows` of their own. */
export interface SumsQuestion extends Asked {
  about: 'sums';
}

/** The rows make `total` and the sheet says `own`. They are saved as the `rows` are, or repriced by the `sheet`. */
export interface AmountsQuestion<Field> extends Asked {
  about: 'amounts';
  field: Field;
  total: Money;
  own: Money;
  repriced: Money | undefined;
}

/** Whether discounts that the sheet has not worked out come off the prices. Each reading has the total that it makes. */
export interface DiscountQuestion extends Asked {
  about: 'discount';
  headings: string;
  readings: ('rows' | 'percent' | 'money')[];
  totals: Money[];
}

/** Its answer holds for the whole table. */
export type Question<Field> =
  CellQuestion | ColumnQuestion<Field> | SumsQuestion | DiscountQuestion | AmountsQuestion<Field>;

export type Answers = Partial<Record<string, string>>;

export const asking = (text: string, readings: string[], answers: Answers = {}): Asked => ({
  text,
  readings,
  chosen: readings.find((reading) => reading === answers[text]),
});

export interface Reading<Cell> {
  question: CellQuestion | undefined;
  read(cell: Cell): ReadCell;
}
