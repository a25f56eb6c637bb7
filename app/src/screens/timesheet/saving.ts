import { timesheetRoutes, type NewEntry, type SaveResult } from '@timesheet/domain/timesheet/contract';
import type { SaveTotals } from '@timesheet/domain/timesheet/crew-draft';
import type { Saver } from '@/hooks/useSave';
import { call, type Call } from '@/services/api';
import { ask } from '@/services/overlays';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

type Rest = Pick<SaveTotals, 'written' | 'amount'>;

/** The entries that lie before a start date. */
interface Early {
  includes(entry: NewEntry): boolean;
  message: string;
  /** What the save comes to without them. */
  rest?: Rest;
}

function describeRest({ t, money }: Locale, dropped: number, { written, amount }: Rest): string {
  const rest = joinFacts(t('timesheet.pastDays.entries', { count: written }), amount && money(amount));
  return t('timesheet.beforeStart.without', { count: dropped, rest });
}

/** For the toast: how many of the wanted entries were left out at the question about start dates. */
export function describeDropped({ t }: Locale, wanted: number, { written, skipped }: SaveResult): string {
  const count = wanted - written - skipped;
  return count > 0 ? ` ${t('timesheet.beforeStart.dropped', { count })}` : '';
}

/** Makes the request that saves these entries, after one question about any early ones. */
export async function requestToSave(
  locale: Locale,
  wanted: NewEntry[],
  early: Early,
): Promise<Call<SaveResult> | undefined> {
  const { t } = locale;
  const others = wanted.filter((entry) => !early.includes(entry));
  const reply =
    others.length < wanted.length &&
    (await ask({
      title: t('timesheet.beforeStart.title'),
      message: [
        early.message,
        others.length > 0 && early.rest && describeRest(locale, wanted.length - others.length, early.rest),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('timesheet.beforeStart.include'),
      alternativeLabel: others.length > 0 ? t('timesheet.beforeStart.leaveOut') : undefined,
    }));
  if (reply === 'cancel') return undefined;
  const move_start_date = reply === 'confirm';
  const entries = move_start_date ? wanted : others;
  return call(timesheetRoutes.save, { body: { entries, move_start_date } });
}

/** The rows that a refusal names, each with what is wrong there. */
export function refusedRows(
  { problem }: Locale,
  { error, sent }: Pick<Saver, 'error' | 'sent'>,
): { entry: NewEntry; message: string }[] {
  const { entries = [] } = (sent?.body ?? {}) as { entries?: NewEntry[] };
  return Object.entries(error?.fields ?? {}).flatMap(([path, code]) => {
    const entry = entries[Number(path.split('.')[1])];
    return entry ? [{ entry, message: problem({ code, params: error?.params }) }] : [];
  });
}
