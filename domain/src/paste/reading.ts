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

/** A cell that can be read in two ways. Its answer holds for the whole table. */
export interface Question {
  about: 'number' | 'day';
  text: string;
  readings: string[];
  chosen: string | undefined;
}

/** The chosen reading by the text that was asked about, so that no answer outlives its table. */
export type Answers = Partial<Record<string, string>>;

export interface Reading<Cell> {
  question: Question | undefined;
  read(cell: Cell): ReadCell;
}
