import type * as z from 'zod';
import type { Day } from '../calendar/dates';
import type { Money } from '../money/decimal';
import type { NumberKind } from '../money/typed-number';

export interface ColumnRule {
  type: NumberKind | 'text' | 'day' | 'yesOrNo';
  /** In both languages, between commas. Where a table has two of them, the earlier one wins. */
  headings: string;
  required?: boolean;
  /** Only compared with what the other columns give, so a cell that cannot be read does no harm. */
  isCheck?: boolean;
}

/** A row's cells by what they mean. An empty cell is missing. */
export type Cells<Field extends string> = Partial<Record<Field, string>>;

/** All that tells one kind of pasted list from another. */
export interface ListKind<Field extends string, Row> {
  columns: Record<Field, ColumnRule>;
  /** The column that names a row. */
  label: Field;
  /** Whether the row could be one of the list's, and is not a heading or a note between them. */
  isEntry(cells: Cells<Field>): boolean;
  /** Whether it is one for certain, even with a word such as "total" in its name. */
  isCertain(cells: Cells<Field>): boolean;
  /** From cells that have been read into the API's forms. */
  rowOf(values: Cells<Field>, today: Day): object;
  schema: z.ZodType<Row>;
  nameOf(row: Row): string;
  /** What is added up, by the column in which the sheet has its own figure. The first is the list's total. */
  sums: [Field, (row: Row) => Money][];
}

export const fieldsOf = <Field extends string, Row>({ columns }: ListKind<Field, Row>): Field[] =>
  Object.keys(columns) as Field[];

export const requiredOf = <Field extends string, Row>(kind: ListKind<Field, Row>): Field[] =>
  fieldsOf(kind).filter((field) => kind.columns[field].required);
