import { limits } from '@timesheet/domain/api/fields';
import { addDays, monthOf, type Day } from '@timesheet/domain/calendar/dates';
import { payRunRoutes, type PayRun, type RunPayment, type Slip, type Slips } from '@timesheet/domain/cash/pay-runs';
import { add, subtract, sum } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { newestFirst } from '../db/paging';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';

export const payRuns = new Table(payRunRoutes.list, 'pay_runs', 'pay_run_rows', newestFirst);

/** Advances settle no days, so a run of nothing else does not end a period. */
async function firstDayOf(db: Queries, { up_to }: PayRun): Promise<Day> {
  const earlier = await db.first<{ up_to: Day }>(sql`
    select up_to from pay_runs r
    where up_to < ${up_to} and exists (select from run_payments p where p.pay_run_id = r.id and not advance)
    order by up_to desc limit 1`);
  return earlier ? addDays(earlier.up_to, 1) : `${monthOf(up_to)}-01`;
}

/**
 * Works back from the kept balances, so that nothing before the period is read. A person gets one slip, for their last
 * payment of the run, and any others are among its lines.
 */
async function readSlips(db: Queries, id: string): Promise<Slips> {
  const run = await payRuns.get(db, id);
  const from = await firstDayOf(db, run);
  const rows = await db.all<Omit<Slip, 'brought_forward'>>(sql`
    select p.*, t.balance - part.later as "left", part.lines
    from (select distinct on (staff_id) * from run_payment_rows where pay_run_id = ${id} order by staff_id, date desc, seq desc) p
    join staff_totals t on t.staff_id = p.staff_id,
    lateral (
      select coalesce(sum(amount) filter (where is_later), 0) as later,
             coalesce(json_agg(json_build_object(
               'date', date, 'kind', kind, 'description', left(description, ${limits.name}), 'amount', amount::text,
               'entry', case source when 'entry' then facts end, 'movement', case source when 'movement' then facts end)
               order by date, seq) filter (where not is_later and date >= ${from} and id <> p.id), '[]') as lines
      from (select *, case source when 'movement' then (date, seq) > (p.date, p.seq) else date > ${run.up_to} end as is_later
            from statement_lines
            where module = 'staff' and subject_id = p.staff_id and date >= least(${from}, p.date)) line) part
    order by p.seq`);
  const items = rows.map((slip) => ({
    ...slip,
    brought_forward: subtract(add(slip.left, slip.amount), sum(slip.lines.map(({ amount }) => amount))),
  }));
  return { from, to: run.up_to, items };
}

export const payRunEndpoints: Endpoint[] = [
  ...crudEndpoints(payRuns, { list: payRunRoutes.list }),
  endpoint(payRunRoutes.get, async ({ db, id }) => ({
    ...(await payRuns.get(db, id)),
    payments: await db.all<RunPayment>(sql`select * from run_payment_rows where pay_run_id = ${id} order by seq`),
  })),
  endpoint(payRunRoutes.slips, ({ db, id }) => readSlips(db, id)),
];
