import { unpricedIn, wageChecksRoute, type DaysOfTotal, type WageCheck } from '@timesheet/domain/staff/wage-checks';
import { call } from '@/services/api';
import type { Locale } from '@/utils/locale';
import { useApi, type Loadable } from './useApi';
import { useLocale } from './useLocale';
import { useCan } from './useMe';

export const useWageChecks = (): Loadable<{ items: WageCheck[] }> =>
  useApi(useCan(wageChecksRoute.access) && call(wageChecksRoute));

/** Says whose days stand at zero in a total, if anyone's do. */
export function describeUnpriced({ t }: Locale, checks: readonly WageCheck[], total: DaysOfTotal): string | undefined {
  const names = unpricedIn(checks, total).map(({ name }) => name);
  return names.length > 0 ? t('wageCheck.unpriced', { names: names.join(', '), count: names.length }) : undefined;
}

export const useUnpriced = (total: DaysOfTotal): string | undefined =>
  describeUnpriced(useLocale(), useWageChecks().data?.items ?? [], total);
