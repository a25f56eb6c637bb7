import type { DaysOfTotal } from '@timesheet/domain/staff/wage-checks';
import type { ReactElement } from 'react';
import { useUnpriced } from '@/hooks/useWageChecks';
import { Notice } from './Notice';

/** Stands beside a total of days, and shows when some of them wait for a wage. */
export function UnpricedDays(total: DaysOfTotal): ReactElement | null {
  const message = useUnpriced(total);
  return message ? <Notice kind="warning" message={message} /> : null;
}
