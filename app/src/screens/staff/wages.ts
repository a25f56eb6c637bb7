import type { Period } from '@timesheet/domain/calendar/dates';
import { wageRoutes, type Repricing, type Wage } from '@timesheet/domain/staff/contract';
import { useAll, type Loadable } from '@/hooks/useApi';
import { wordPeriod } from '@/utils/periods';
import { call, send, type Call } from '@/services/api';
import type { Locale } from '@/utils/locale';

/** A person's wages in date order. */
export const useWages = (staff_id: string): Loadable<Wage[]> => useAll(call(wageRoutes.list, { query: { staff_id } }));

export function describePeriod(locale: Locale, { from_date, to_date, is_first }: Wage): string {
  if (!to_date) return locale.t('wages.openPeriod', { from: locale.day(from_date) });
  return is_first
    ? locale.t('wages.firstPeriod', { to: locale.day(to_date) })
    : wordPeriod(locale, { from: from_date, to: to_date });
}

export const previewReprice = (id: string, period: Period): Call<Repricing> =>
  call(wageRoutes.reprice, { id, body: { ...period, preview: true } });

/** The period, if it holds days that were saved at another wage or the server cannot say. */
export async function periodToReprice(staffId: string, period: Period | undefined): Promise<Period | undefined> {
  const preview = period && (await send(previewReprice(staffId, period)).catch(() => undefined));
  return preview?.changed === 0 ? undefined : period;
}

export const repricingFacts = (
  { t, money, quantity }: Locale,
  totals: Repricing,
): { label: string; value: string }[] => [
  { label: t('reprice.changed'), value: quantity(totals.changed) },
  { label: t('reprice.oldTotal'), value: money(totals.old_total) },
  { label: t('reprice.newTotal'), value: money(totals.new_total) },
];
