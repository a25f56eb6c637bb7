import { timesheetRoutes, type NewEntry, type SaveResult } from '@timesheet/domain/timesheet/contract';
import { useRef } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { isInDoubt, type Saver } from '@/hooks/useSave';
import { call, type Call } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import { ask } from '@/services/overlays';
import type { Locale } from '@/utils/locale';

interface EntriesCall extends Call<SaveResult> {
  entries: NewEntry[];
}

/** The entries that lie before a start date. */
interface Early {
  includes(entry: NewEntry): boolean;
  message: string;
}

async function askAboutEarly({ t }: Locale, wanted: NewEntry[], early: Early): Promise<EntriesCall | undefined> {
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

/**
 * Makes the request that saves these entries, after one question about any early ones. After a lost reply the same
 * input gives the same request, though the days that it wrote may be showing by then.
 */
export function useRequestToSave(): (
  saver: Saver,
  wanted: NewEntry[],
  early: Early,
) => Promise<EntriesCall | undefined> {
  const locale = useLocale();
  const last = useRef<{ input: string; request: EntriesCall }>(undefined);
  return async (saver, wanted, early) => {
    const input = JSON.stringify(wanted.map(({ replaces_id, ...entry }) => entry));
    if (isInDoubt(saver) && last.current?.input === input) return last.current.request;
    const request = await askAboutEarly(locale, wanted, early);
    if (request) last.current = { input, request };
    return request;
  };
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
