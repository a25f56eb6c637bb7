import { addDays, monthOf, type Day } from '@timesheet/domain/calendar/dates';
import { payRunRoutes } from '@timesheet/domain/cash/pay-runs';
import type { ReactElement } from 'react';
import { useApi } from '@/hooks/useApi';
import { TimesheetGaps } from '@/screens/timesheet';
import { call } from '@/services/api';

/**
 * What a pay day's timesheet lacks. The last cut-off may have been for one person or an advance, so the period reaches back
 * to the first of that one's month. The first pay day covers all open days.
 */
export function PeriodGaps({ upTo }: { upTo: Day }): ReactElement | null {
  const runs = useApi(call(payRunRoutes.list, { query: { limit: 20 } }));
  if (!runs.data && !runs.error) return null;
  const cutOffs = (runs.data?.items ?? []).map(({ up_to }) => up_to).filter((cutOff) => cutOff < upTo);
  const last = cutOffs.sort().at(-1);
  return <TimesheetGaps from={last && `${monthOf(addDays(last, 1))}-01`} to={upTo} />;
}
