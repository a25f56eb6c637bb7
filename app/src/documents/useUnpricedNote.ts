import { wageChecksRoute, type WageCheck } from '@timesheet/domain/staff/wage-checks';
import { useLastLoaded } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { describeUnpriced } from '@/hooks/useWageChecks';
import { call, send } from '@/services/api';
import type { Document } from './document';

/** Gives a function that has a document say whose days stand at zero in its totals. */
export function useUnpricedNote(): (document: Document) => Promise<Document> {
  const locale = useLocale();
  const isOnline = useOnline();
  const lastLoaded = useLastLoaded();
  const seesWages = useCan(wageChecksRoute.access);

  async function readChecks(): Promise<WageCheck[]> {
    if (isOnline) return (await send(call(wageChecksRoute))).items;
    try {
      return lastLoaded.answer(call(wageChecksRoute)).items;
    } catch {
      // A file made offline says that it may be out of date.
      return [];
    }
  }

  return async (document) => {
    const { holdsDays, opening, tables } = document;
    const note = holdsDays && seesWages && describeUnpriced(locale, await readChecks(), holdsDays);
    if (!note) return document;
    if (tables.some(({ bare }) => !bare)) return { ...document, opening: [opening, note].filter(Boolean).join(' ') };
    const name = locale.t('wageCheck.needsWage');
    return { ...document, tables: [{ name, columns: [{ title: name }], rows: [[note]], bare: true }, ...tables] };
  };
}
