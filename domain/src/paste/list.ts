import type * as z from 'zod';
import type { Day } from '../calendar/dates';
import type { Money } from '../money/decimal';
import type { NumberKind } from '../money/typed-number';
import type { Proposal, SheetColumn } from './columns';
import type { SheetRow } from './roles';

export interface ColumnRule {
  type: NumberKind | 'text' | 'day' | 'yesOrNo';
  /** In both languages, between commas. Of two columns that are not figures, the earlier heading wins. */
  headings: string;
  /** Tells the column by its cells where no heading does. */
  looksLike?: RegExp;
  /** Only compared with what the other columns give, so a cell that cannot be read does no harm. */
  isCheck?: boolean;
}

/** A row's cells by what they mean. An empty cell is missing. */
export type Cells<Field extends string> = Partial<Record<Field, string>>;

export interface Sum<Field extends string, Row> {
  field: Field;
  ofRow(row: Row): Money;
  /** The sheet's own figure, from the cells of a row or of a total. */
  stated(values: Cells<Field>): Money | undefined;
}

/** All that tells one kind of pasted list from another. */
export interface ListKind<Field extends string, Row> {
  columns: Record<Field, ColumnRule>;
  /** The column that names a row. */
  label: Field;
  /** The sheet's own proof of a row: count × rate = amount. */
  product: { count: Field; rate: Field; amount: Field };
  /** A bill's row may be an amount alone, and its amounts are what is saved. A crew's only check the wages. */
  isBill: boolean;
  /** What the columns of figures mean. */
  propose(columns: SheetColumn<Field>[]): Proposal<Field>[];
  /** Whether the row could be one of the list's, and is not a heading or a note between them. */
  isEntry(cells: Cells<Field>): boolean;
  /** Whether it is one for certain, even if it says "total" or adds up to other rows. */
  isCertain(cells: Cells<Field>): boolean;
  /** What a total or a section's heading seldom has. */
  detail?: Field;
  /** Brings in what the sheet says outside its columns. */
  withRemarks?(rows: SheetRow<Field>[], columns: (Field | null)[]): SheetRow<Field>[];
  /** From cells that have been read into the API's forms. */
  rowOf(values: Cells<Field>, today: Day, columns: (Field | null)[]): object;
  schema: z.ZodType<Row>;
  nameOf(row: Row): string;
  isInactive?(row: Row): boolean;
  ibanOf?(row: Row): string | null | undefined;
  /** What is added up. The first is the list's total. */
  sums: [Sum<Field, Row>, ...Sum<Field, Row>[]];
}

export const fieldsOf = <Field extends string, Row>({ columns }: ListKind<Field, Row>): Field[] =>
  Object.keys(columns) as Field[];

export const holdsNumbers = ({ type }: ColumnRule): boolean => type === 'money' || type === 'quantity';
