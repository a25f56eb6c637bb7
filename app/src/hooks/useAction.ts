import type { Sent } from '@timesheet/domain/api/route';
import { historyRoutes, type Undone } from '@timesheet/domain/history/contract';
import { wageRoutes } from '@timesheet/domain/staff/contract';
import { call, type Call } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import { confirm, showToast, type Question } from '@/services/overlays';
import { joinFacts } from '@/utils/join-facts';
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
  /** Takes a change back, and offers Reprice if that leaves saved days at another wage. */
  undo(body: Sent<typeof historyRoutes.undo>['body'], options: ActionOptions<Undone>): Promise<void>;
  /** A toast for a save, with Undo if it changed anything. The button still works after the screen has closed. */
  announce(message: string, saved: { change_id?: string | null; written?: number }): void;
  canRun: boolean;
}

/** A write that has no form: a change of status, an undo. A refusal shows as a toast, and a lost reply in the app's list. */
export function useAction(): Action {
  const { t, day, money, problem } = useLocale();
  const { save, letGo, canSave } = useSave();

  function explain(error: ApiError): string {
    const { name, date } = error.code === 'changed_since' ? (error.params ?? {}) : {};
    return name ? t('history.inTheWay', { what: joinFacts(name, date && day(date)) }) : problem(error);
  }

  const run: Action['run'] = async (request, { question, onDone, onBalanceMoved } = {}) => {
    if (question && !(await confirm(question))) return;
    await save(request, {
      subject: JSON.stringify([request.route.method, request.route.path, request.id, request.query, request.body]),
      onSaved: onDone,
      onRefused: (error) =>
        error.code === 'balance_moved' && onBalanceMoved ? onBalanceMoved() : showToast({ message: explain(error) }),
    });
    letGo();
  };

  const announce: Action['announce'] = (message, { change_id, written }) => {
    const onDone = (): void => showToast({ message: t('common.undone') });
    const canUndo = change_id && written !== 0;
    showToast({
      message,
      action: canUndo ? { label: t('common.undo'), onPress: () => void undo({ change_id }, { onDone }) } : undefined,
    });
  };

  function offerReprice({
    change_id,
    changed,
    old_total,
    new_total,
  }: NonNullable<Undone['to_reprice']>): Promise<void> {
    const totals = { count: changed, before: money(old_total), after: money(new_total) };
    return run(call(wageRoutes.repriceChange, { body: { change_id, expected_total: new_total } }), {
      question: {
        title: t('reprice.title'),
        message: t('reprice.afterUndo', totals),
        confirmLabel: t('reprice.confirm'),
        cancelLabel: t('reprice.keep'),
      },
      onDone: (saved) => announce(t('reprice.done', totals), saved),
    });
  }

  const undo: Action['undo'] = async (body, options) => {
    let undone: Undone | undefined;
    await run(call(historyRoutes.undo, { body }), {
      ...options,
      onDone: (answer) => options.onDone?.((undone = answer)),
    });
    if (undone?.to_reprice) await offerReprice(undone.to_reprice);
  };

  return { run, undo, announce, canRun: canSave };
}
