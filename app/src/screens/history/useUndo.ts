import { historyRoutes, type Change } from '@timesheet/domain/history/contract';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { call, send } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { showToast } from '@/services/overlays';
import { describeChange, rowCount, undoWording } from './describe-change';

/** Takes a change back after a question. A filter may show part of a save, so the question is about all of it. */
export function useUndo(): { undo(change: Change): Promise<void>; canUndo: boolean } {
  const locale = useLocale();
  const { t, problem } = locale;
  const { run, canRun } = useAction();
  const [isLoading, setIsLoading] = useState(false);

  async function loadWhole({ id }: Change): Promise<Change | undefined> {
    setIsLoading(true);
    try {
      const [whole] = (await send(call(historyRoutes.changes, { query: { change_id: id } }))).items;
      if (!whole) throw new ApiError('not_found');
      return whole;
    } catch (error) {
      showToast({ message: problem(ApiError.from(error)) });
      return undefined;
    } finally {
      setIsLoading(false);
    }
  }

  async function undo(shown: Change): Promise<void> {
    const whole = await loadWhole(shown);
    if (!whole) return;
    const wording = undoWording(whole);
    const paragraphs = [
      describeChange(locale, whole),
      rowCount(whole) > rowCount(shown) && t('history.wholeSave'),
      t(wording.message),
    ];
    await run(call(historyRoutes.undo, { body: { change_id: whole.id } }), {
      question: {
        title: t(wording.title),
        message: paragraphs.filter(Boolean).join('\n\n'),
        confirmLabel: t(wording.button),
      },
      onDone: () => showToast({ message: t(wording.done) }),
    });
  }

  return { undo, canUndo: canRun && !isLoading };
}
