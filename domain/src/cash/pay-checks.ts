import * as z from 'zod';
import { view } from '../access/permissions';
import { day, id, out } from '../api/fields';
import { idFilters, pageOf, paging, route, shortRows } from '../api/route';
import { addDays, monthOf, periodOfMonth, type Day } from '../calendar/dates';
import { payRunReaders } from './pay-runs';

const start = z.object({
  up_to: out.day,
  date: out.day,
});
export type PayDayStart = z.output<typeof start>;

const names = z.array(out.text);

const mark = z.object({
  staff_id: out.id,
  late: z
    .object({ amount: out.money, by: names })
    .nullable()
    .meta({ description: 'The changes to paid days and adjustments since their last slip, and who made them' }),
  twin_advance: z
    .object({ amount: out.money, date: out.day, by: names })
    .nullable()
    .meta({ description: 'Two advances of one amount within three days, by different users, since their last slip' }),
});
export type PayMark = z.output<typeof mark>;

const earlierPayment = z.object({
  staff_id: out.id,
  date: out.day,
  amount: out.money,
  account_name: out.text,
  created_by_name: out.text.nullable(),
  is_same_run: z.boolean().meta({ description: 'It was in a pay day with this cut-off, from this account' }),
});
export type EarlierPayment = z.output<typeof earlierPayment>;

const paidUpTo = z.object({ staff_id: out.id, up_to: out.day });
export type PaidUpTo = z.output<typeof paidUpTo>;

export const payCheckRoutes = {
  start: route({
    method: 'GET',
    path: '/pay-day/start',
    summary: 'Read the cut-off and date that a new pay day starts with',
    access: payRunReaders,
    response: start,
  }),
  marks: route({
    method: 'GET',
    path: '/pay-day/marks',
    summary: 'List the people whose paid days have changed, or who may have one advance twice',
    access: view('staff'),
    response: z.object({ items: z.array(mark) }),
  }),
  earlier: route({
    method: 'GET',
    path: '/pay-day/earlier',
    summary: 'List the payments that a pay day could repeat: those of its date, and of its cut-off and account',
    access: payRunReaders,
    query: z.object({ ...paging, up_to: day, date: day, cash_account_id: id, ...idFilters('staff_id') }),
    response: pageOf(earlierPayment),
    rowBytes: shortRows,
  }),
  paidDays: route({
    method: 'GET',
    path: '/paid-days',
    summary: 'List the day that each person has been paid up to, where that is `from` or later',
    access: view('timesheet', 'staff'),
    query: z.object({ from: day.optional() }),
    response: z.object({ items: z.array(paidUpTo) }),
  }),
};

const isMonthEnd = (date: Day): boolean => date === periodOfMonth(monthOf(date)).to;

/** A firm that pays by the month starts on the latest month's end, and any other on today. */
export function usualCutOff(last: Day | undefined, today: Day): Day {
  if (!last || !isMonthEnd(last) || isMonthEnd(today)) return today;
  return addDays(`${monthOf(today)}-01`, -1);
}

/** The earlier payments that paying these people these amounts would repeat. */
export function repeatedBy(
  earlier: readonly EarlierPayment[],
  lines: readonly { id: string; amount: string }[],
  date: Day,
): EarlierPayment[] {
  const amounts = new Map(lines.map((line) => [line.id, line.amount]));
  return earlier.filter(
    (payment) =>
      amounts.has(payment.staff_id) &&
      (payment.is_same_run || (payment.date === date && payment.amount === amounts.get(payment.staff_id))),
  );
}
