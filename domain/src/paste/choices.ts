import type { Day } from '../calendar/dates';
import type { Language } from '../text/language';
import type { Columns } from './headings';
import type { Cells } from './list';
import type { Answers } from './reading';

/** What the user has said about a table. Each is kept by the text that it is about, so it survives an edit elsewhere. */
export interface Choices<Field extends string> {
  /** By the table's `key`. */
  columns?: Partial<Record<string, Columns<Field>>>;
  answers?: Answers;
  /** Cells typed again, by their row's `key`. */
  mended?: Partial<Record<string, Cells<Field>>>;
  leftOut?: Partial<Record<string, boolean>>;
}

export interface Setting<Field extends string> {
  language: Language;
  today: Day;
  savedNames?: readonly string[];
  choices?: Choices<Field>;
}
