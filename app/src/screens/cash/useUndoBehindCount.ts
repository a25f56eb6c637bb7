import type { Day } from '@timesheet/domain/calendar/dates';
import { historyRoutes, type BalanceMove } from '@timesheet/domain/history/contract';
import { useLocale } from '@/hooks/useLocale';
import { call, send } from '@/services/api';
import type { Locale } from '@/utils/locale';
import { wordShift } from './describe-movement';
import { useAccounts } from './useAccounts';

/** Nothing for a move that is not a count's. */
export const describeShift = (locale: Locale, { name, date, before, after }: BalanceMove): string | undefined =>
  date ? `${name}\n${wordShift(locale, date, before, after)}` : undefined;

/** For an Undo whose question has no preview of its own: what it would do to counts from its date on. */
export function useUndoBehindCount(): (change_id: string, date: Day) => Promise<string[]> {
  const locale = useLocale();
  const { accounts } = useAccounts();
  return async (change_id, date) => {
    if (!accounts.some(({ last_count }) => last_count && last_count.date >= date)) return [];
    // Whatever stops the preview stops the undo too, which then says why.
    const preview = await send(call(historyRoutes.previewUndo, { body: { change_id } })).catch(() => undefined);
    return preview?.items.flatMap((move) => describeShift(locale, move) ?? []) ?? [];
  };
}
