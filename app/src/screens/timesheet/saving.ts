import { timesheetRoutes, type NewEntry, type SaveResult } from '@timesheet/domain/timesheet/contract';
import type { Saver } from '@/hooks/useSave';
import { call, type Call } from '@/services/api';
import { ask } from '@/services/overlays';
import type { Locale } from '@/utils/locale';

/** The entries that lie before a start date. */
interface Early {
  includes(entry: NewEntry): boolean;
  message: string;
}

/** Makes the request that saves these entries, after one question about any early ones. */
export async function requestToSave(
  { t }: Locale,
  wanted: NewEntry[],
  early: Early,
): Promise<Call<SaveResult> | undefined> {
  const others = wanted.filter((entry) => !early.includes(entry));
  const reply =
    others.length < wanted.length &&
    (await ask({
      title: t('timesheet.beforeStart.title'),
      message: early.message,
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
