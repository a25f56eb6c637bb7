import type { Period } from '@timesheet/domain/calendar/dates';
import { wageRoutes, type Repricing, type Wage } from '@timesheet/domain/staff/contract';
import { useAll, type Loadable } from '@/hooks/useApi';
import { wordPeriod } from '@/utils/periods';
import { call, send, type Call } from '@/services/api';
import type { Locale } from '@/utils/locale';

/** A person's wages in date order. */
export const useWages = (staff_id: string): Loadable<Wage[]> => useAll(call(wageRoutes.list, { query: { staff_id } }));

export const describePeriod = (locale: Locale, { from_date, to_date }: Wage): string =>
  to_date
    ? wordPeriod(locale, { from: from_date, to: to_date })
    : locale.t('wages.openPeriod', { from: locale.day(from_date) });

export const previewReprice = (id: string, period: Period): Call<Repricing> =>
  call(wageRoutes.reprice, { id, body: { ...period, preview: true } });

/** The period, if it holds days that were saved at another wage or the server cannot say. */
export async function periodToReprice(staffId: string, period: Period | undefined): Promise<Period | undefined> {
  const preview = period && (await send(previewReprice(staffId, period)).catch(() => undefined));
  return preview?.changed === 0 ? undefined : period;
}
