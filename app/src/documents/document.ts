import type { Me } from '@timesheet/domain/members/contract';
import type { DaysOfTotal } from '@timesheet/domain/staff/wage-checks';
import type { Locale } from '@/utils/locale';

export type Format = 'pdf' | 'xlsx';

/**
 * `money` and `number` take a decimal string or a number, and `day` a `YYYY-MM-DD`: each is written the user's way in a
 * PDF, and is a real number or date in a workbook. `narrow` is a day of the month sheet: a number, or a very short text
 * that may have a second line. `signature` is left empty, with room to sign.
 */
export type ValueType = 'text' | 'money' | 'number' | 'day' | 'narrow' | 'signature';

/** `{ text }` is text whatever its column's type, such as "Total" under the dates. */
export type Cell = string | number | null | { text: string };

export interface Column {
  title: string;
  /** `text` unless given. */
  type?: ValueType;
  /** On a grey ground in a PDF, such as a day off. */
  shaded?: boolean;
}

export interface Table {
  /** Its sheet's name in a workbook, and its heading in a PDF that has several tables. */
  name: string;
  columns: Column[];
  rows: Cell[][];
  /** A last row, in bold. */
  totals?: Cell[];
  /** In a workbook its sheet holds only the table, ready to sort and filter. */
  bare?: boolean;
}

export interface Fact {
  label: string;
  value: Cell;
  type?: ValueType;
}

/** What a PDF or a workbook says, from top to bottom. The company's header and page numbers are added to it. */
export interface Document {
  title: string;
  /** Whose or which it is: a person, a month, a number. With the title it names the file. */
  subject: string;
  /** Above the tables: the period, the client. */
  facts?: Fact[];
  /** A sentence between the facts and the tables. */
  opening?: string;
  /** The timesheet days in its totals. If some wait for a wage, the export says so. */
  holdsDays?: DaysOfTotal;
  /** Each is a sheet of a workbook. A PDF fits the columns to the page by itself. */
  tables: Table[];
  /** Under the tables, on the right, the last in bold. */
  figures?: Fact[];
  /** Free text such as terms. Line breaks are kept. */
  paragraphs?: { title?: string; text: string }[];
  /** One line to sign on for each, with this under it. */
  signatures?: string[];
  /** For a PDF, in place of the content above: each starts on a new page, under its own title and subject. */
  parts?: Document[];
  /** A4 on its side. */
  landscape?: boolean;
}

/** A document with all that a renderer needs besides. */
export interface Printable extends Document {
  company: Pick<Me['company'], 'name' | 'address' | 'phone' | 'tax_no'>;
  /** The day that it is made. */
  today: string;
  locale: Locale;
}

/** What stands under each letterhead of a PDF. */
export const partsOf = (document: Printable): Printable[] =>
  document.parts?.map((part) => ({ ...document, ...part })) ?? [document];
