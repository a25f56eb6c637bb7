import type { Route } from '@timesheet/domain/api/route';
import { confirm, type Question } from '@/services/overlays';
import { useLocale } from './useLocale';
import type { SaveOutcomes, Saver } from './useSave';

/** Its message names what will go, and which balance will change. */
export type DeleteQuestion = Pick<Question, 'title' | 'message'>;

export interface SavedRow {
  id: string;
  version: number;
}

type Delete = (route: Route, row: SavedRow, question: DeleteQuestion, outcomes: SaveOutcomes<unknown>) => Promise<void>;

/** Deletes a row after a question, unless it has changed since it was shown. A failure shows in the saver's form. */
export function useDelete(saver: Saver): Delete {
  const { t } = useLocale();
  return async (route, { id, version }, question, outcomes) => {
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await saver.save({ route, id, query: { version } }, { ...outcomes, subject: `delete ${id} ${version}` });
  };
}
