import { historyRoutes } from '@timesheet/domain/history/contract';
import { call, type Call } from '@/services/api';
import { confirm, showToast, type Question } from '@/services/overlays';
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
  /** A toast for a save, with Undo if it changed anything. The button still works after the screen has closed. */
  announce(message: string, saved: { change_id?: string | null; written?: number }): void;
  isRunning: boolean;
  canRun: boolean;
}

/** A write that has no form: a change of status, an undo. A refusal shows as a toast, and a lost reply in the app's list. */
export function useAction(): Action {
  const { t, problem } = useLocale();
  const { save, letGo, isSaving, canSave } = useSave();

  const run: Action['run'] = async (request, { question, onDone, onBalanceMoved } = {}) => {
    if (question && !(await confirm(question))) return;
    await save(request, {
      subject: JSON.stringify([request.route.method, request.route.path, request.id, request.query, request.body]),
      onSaved: onDone,
      onRefused: (error) =>
        error.code === 'balance_moved' && onBalanceMoved ? onBalanceMoved() : showToast({ message: problem(error) }),
    });
    letGo();
  };

  const undo = (change_id: string): void =>
    void run(call(historyRoutes.undo, { body: { change_id } }), {
      onDone: () => showToast({ message: t('common.undone') }),
    });

  return {
    run,
    announce: (message, { change_id, written }) =>
      showToast({
        message,
        action: change_id && written !== 0 ? { label: t('common.undo'), onPress: () => undo(change_id) } : undefined,
      }),
    isRunning: isSaving,
    canRun: canSave,
  };
}
