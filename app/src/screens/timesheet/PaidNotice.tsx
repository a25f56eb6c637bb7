import { monthOf, type Day } from '@timesheet/domain/calendar/dates';
import { payCheckRoutes } from '@timesheet/domain/cash/pay-checks';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';

interface Props {
  /** The days that the form would add, change or delete. */
  days: readonly { staff_id: string; date: Day }[];
  /** Any day that the form shows, so that the answer is there before the first mark. */
  from: Day;
}

/** Says that a form reaches into days that were paid. It shows no money, and asks nothing. */
export function PaidNotice({ days, from }: Props): ReactElement | null {
  const { t, day } = useLocale();
  const earliest = days.reduce((first, { date }) => (date < first ? date : first), from);
  const items = useApi(call(payCheckRoutes.paidDays, { query: { from: `${monthOf(earliest)}-01` } })).data?.items;
  const cutOffs = new Map(items?.map(({ staff_id, up_to }) => [staff_id, up_to]));
  const paid = new Map(
    days.flatMap(({ staff_id, date }) => {
      const upTo = cutOffs.get(staff_id);
      return upTo && date <= upTo ? [[staff_id, upTo] as const] : [];
    }),
  );
  const latest = [...paid.values()].sort().at(-1);
  if (!latest) return null;
  const isOfOne = days.every(({ staff_id }) => paid.has(staff_id)) && paid.size === 1;
  return (
    <Notice
      kind="warning"
      message={t(isOfOne ? 'timesheet.paid.person' : 'timesheet.paid.people', { count: paid.size, date: day(latest) })}
    />
  );
}
