import { historyRoutes } from '@timesheet/domain/history/contract';
import { call, type Call } from '@/services/api';
import { confirm, showToast, type Question, type Toast } from '@/services/overlays';
import { useLocale } from './useLocale';
import { useSave } from './useSave';

interface ActionOptions<Answer> {
  /** Asked first. */
  question?: Question;
  onDone?(answer: Answer): unknown;
  /** Asks again on the fresh figures, in place of the toast. */
  onBalanceMoved?(): unknown;
}

interface Action {
  run<Answer>(request: Call<Answer>, options?: ActionOptions<Answer>): Promise<void>;
  /** A toast's button that takes a save back. It still works after the screen has closed. */
  undoAction(changeId: string): Toast['action'];
  isRunning: boolean;
  canRun: boolean;
}

/** A write that has no form: a change of status, an undo. A failure shows as a toast. */
export function useAction(): Action {
  const { t, problem } = useLocale();
  const { save, isSaving, canSave } = useSave();

  const run: Action['run'] = async (request, { question, ...outcomes } = {}) => {
    if (question && !(await confirm(question))) return;
    const retry = { label: t('common.retry'), onPress: () => void run(request, outcomes) };
    await save(request, {
      subject: JSON.stringify([request.route.method, request.route.path, request.id, request.query, request.body]),
      onSaved: outcomes.onDone,
      onRefused: (error) =>
        error.code === 'balance_moved' && outcomes.onBalanceMoved
          ? outcomes.onBalanceMoved()
          : showToast({ message: problem(error), action: error.isIndefinite ? retry : undefined }),
    });
  };

  return {
    run,
    undoAction: (change_id) => ({
      label: t('common.undo'),
      onPress: () =>
        void run(call(historyRoutes.undo, { body: { change_id } }), {
          onDone: () => showToast({ message: t('common.undone') }),
        }),
    }),
    isRunning: isSaving,
    canRun: canSave,
  };
}
