import type { Day } from '../calendar/dates';
import type { Language } from '../text/language';
import type { Cells } from './list';
import type { Answers } from './reading';

/** What the user has said about a table. Each is kept by the text that it is about, so it survives an edit elsewhere. */
export interface Choices<Field extends string> {
  /** Columns set by hand, by the table's `key` and then by their place. */
  columns?: Partial<Record<string, Partial<Record<number, Field | null>>>>;
  answers?: Answers;
  /** Cells typed again, by their row's `key`. */
  mended?: Partial<Record<string, Cells<Field>>>;
  /** `false` takes in a row that was passed over. */
  leftOut?: Partial<Record<string, boolean>>;
}

export interface Setting<Field extends string> {
  language: Language;
  today: Day;
  savedNames?: readonly string[];
  savedIbans?: readonly string[];
  choices?: Choices<Field>;
}
