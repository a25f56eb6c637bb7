import type { ListKind } from '@timesheet/domain/paste/list';
import type { TextKey } from '@/locales';
import type { Call } from '@/services/api';

/** What a pasted list is saved as, and how its rows are worded. */
export interface Target<Field extends string, Row> {
  name: 'people' | 'items';
  kind: ListKind<Field, Row>;
  labels: Record<Field, TextKey>;
  savedNames: readonly string[] | undefined;
  savedIbans?: readonly string[] | undefined;
  /** All that was read of a row besides its name and amount. */
  factsOf(row: Row): string;
  request(rows: Row[]): Call<{ items: unknown[]; change_id: string }>;
}
