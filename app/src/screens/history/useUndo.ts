import { historyRoutes, type BalanceMove, type Change } from '@timesheet/domain/history/contract';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { call, send } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { showToast } from '@/services/overlays';
import { wordBalance } from '@/utils/balance';
import type { Locale } from '@/utils/locale';
import { describeChange, rowCount, undoWording } from './describe-change';

function describeMove(locale: Locale, { type, name, before, after }: BalanceMove): string {
  const word = (balance: string): string =>
    type === 'account'
      ? locale.money(balance)
      : wordBalance(locale, balance, type === 'project' ? 'collection' : undefined).text;
  return locale.t('cash.goes', { name, before: word(before), after: word(after) });
}

/** Takes a change back after a question. A filter may show part of a save, so the question is about all of it. */
export function useUndo(): { undo(change: Change): Promise<void>; canUndo: boolean } {
  const locale = useLocale();
  const { t, problem } = locale;
  const { run, canRun } = useAction();
  const [isLoading, setIsLoading] = useState(false);

  async function load(change_id: string): Promise<{ whole: Change; moves: BalanceMove[] } | undefined> {
    setIsLoading(true);
    try {
      const [changes, preview] = await Promise.all([
        send(call(historyRoutes.changes, { query: { change_id } })),
        send(call(historyRoutes.previewUndo, { body: { change_id } })),
      ]);
      const [whole] = changes.items;
      if (!whole) throw new ApiError('not_found');
      return { whole, moves: preview.items };
    } catch (error) {
      showToast({ message: problem(ApiError.from(error)) });
      return undefined;
    } finally {
      setIsLoading(false);
    }
  }

  async function undo(shown: Change, hasMoved = false): Promise<void> {
    const loaded = await load(shown.id);
    if (!loaded) return;
    const { whole, moves } = loaded;
    const wording = undoWording(whole);
    const paragraphs = [
      hasMoved && t('history.balancesMoved'),
      describeChange(locale, whole),
      rowCount(whole) > rowCount(shown) && t('history.wholeSave'),
      t(wording.message),
      moves.map((move) => describeMove(locale, move)).join('\n'),
    ];
    const expected_balances = moves.length > 0 ? moves.map(({ id, before }) => ({ id, balance: before })) : undefined;
    await run(call(historyRoutes.undo, { body: { change_id: whole.id, expected_balances } }), {
      question: {
        title: t(wording.title),
        message: paragraphs.filter(Boolean).join('\n\n'),
        confirmLabel: t(wording.button),
      },
      onDone: () => showToast({ message: t(wording.done) }),
      onBalanceMoved: () => undo(shown, true),
    });
  }

  return { undo, canUndo: canRun && !isLoading };
}
