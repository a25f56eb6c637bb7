import { historyRoutes, type BalanceMove, type Change, type UndoPreview } from '@timesheet/domain/history/contract';
import { compare, negate, signOf } from '@timesheet/domain/money/decimal';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { describeShift } from '@/screens/cash';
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

const mostWarnings = 5;

/** What would be paid twice, and who would be paid ahead. */
function warningsOf({ t, money, day }: Locale, { items, repeats = [] }: UndoPreview): string[] {
  const ahead = items.filter(
    ({ type, before, after }) =>
      (type === 'staff' || type === 'contractor') && signOf(after) < 0 && compare(after, before) < 0,
  );
  const warnings = [
    ...repeats.map(({ name, amount, date }) => t('history.repeats', { name, amount: money(amount), date: day(date) })),
    ...ahead.map(({ name, after }) => t('history.leavesAhead', { name, amount: money(negate(after)) })),
  ];
  const listed = warnings.slice(0, mostWarnings);
  const rest = warnings.length - listed.length;
  return rest > 0 ? [t('timesheet.andMore', { listed: listed.join('\n'), count: rest })] : listed;
}

/** Takes a change back after a question. A filter may show part of a save, so the question is about all of it. */
export function useUndo(): { undo(change: Change): Promise<void>; canUndo: boolean } {
  const locale = useLocale();
  const { t, problem } = locale;
  const action = useAction();
  const [isLoading, setIsLoading] = useState(false);

  async function load(change_id: string): Promise<{ whole: Change; preview: UndoPreview } | undefined> {
    setIsLoading(true);
    try {
      const [changes, preview] = await Promise.all([
        send(call(historyRoutes.changes, { query: { change_id } })),
        send(call(historyRoutes.previewUndo, { body: { change_id } })),
      ]);
      const [whole] = changes.items;
      if (!whole) throw new ApiError('not_found');
      return { whole, preview };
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
    const { whole, preview } = loaded;
    const { items: moves, to_reprice } = preview;
    const warnings = warningsOf(locale, preview);
    const wording = undoWording(whole);
    const paragraphs = [
      hasMoved && t('history.balancesMoved'),
      warnings.join('\n'),
      describeChange(locale, whole),
      rowCount(whole) > rowCount(shown) && t('history.wholeSave'),
      t(wording.message),
      to_reprice && t('reprice.leftBehind', { count: to_reprice.changed }),
      moves.map((move) => describeShift(locale, move) ?? describeMove(locale, move)).join('\n'),
    ];
    const expected_balances = moves.length > 0 ? moves.map(({ id, before }) => ({ id, balance: before })) : undefined;
    await action.undo(
      { change_id: whole.id, expected_balances },
      {
        question: {
          title: t(preview.repeats ? 'history.payTwiceTitle' : wording.title),
          message: paragraphs.filter(Boolean).join('\n\n'),
          confirmLabel: t(wording.button),
          destructive: warnings.length > 0,
        },
        onDone: () => showToast({ message: t(wording.done) }),
        onBalanceMoved: () => undo(shown, true),
      },
    );
  }

  return { undo, canUndo: action.canRun && !isLoading };
}
