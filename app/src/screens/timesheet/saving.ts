import { timesheetRoutes, type NewEntry, type SaveResult } from '@timesheet/domain/timesheet/contract';
import { call, type Call } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import { ask } from '@/services/overlays';
import type { Locale } from '@/utils/locale';

interface EntriesCall extends Call<SaveResult> {
  entries: NewEntry[];
}

/** The request that saves these entries, after one question about those that lie before a start date. */
export async function requestToSave(
  { t }: Locale,
  wanted: NewEntry[],
  early: { includes(entry: NewEntry): boolean; message: string },
): Promise<EntriesCall | undefined> {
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
  return { ...call(timesheetRoutes.save, { body: { entries, move_start_date } }), entries };
}

/** The rows that a refusal names, each with what is wrong there. */
export const refusedRows = (
  { problem }: Locale,
  error: ApiError,
  entries: readonly NewEntry[],
): { entry: NewEntry; message: string }[] =>
  Object.entries(error.fields).flatMap(([path, code]) => {
    const entry = entries[Number(path.split('.')[1])];
    return entry ? [{ entry, message: problem({ code, params: error.params }) }] : [];
  });
