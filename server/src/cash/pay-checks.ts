import type { Day } from '@timesheet/domain/calendar/dates';
import {
  payCheckRoutes,
  usualCutOff,
  type EarlierPayment,
  type PaidUpTo,
  type PayDayStart,
  type PayMark,
} from '@timesheet/domain/cash/pay-checks';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { oldestFirst, pageOf } from '../db/paging';
import { matching } from '../db/table';
import { endpoint, type Endpoint } from '../http/endpoint';

/** A pay day that has just been undone is most likely to be paid again, so it starts as it was. */
async function readStart(db: Queries, today: Day): Promise<PayDayStart> {
  const undone = await db.first<PayDayStart>(sql`
    select up_to, paid_date as date from (select up_to, paid_date, undone_on from pay_runs order by seq desc limit 1) latest
    where undone_on >= ${today}::date - 1`);
  if (undone) return undone;
  const last = await db.first<{ up_to: Day }>(
    sql`select up_to from pay_runs where standing_since is not null and not only_advances order by seq desc limit 1`,
  );
  return { up_to: usualCutOff(last?.up_to, today), date: today };
}

export const payCheckEndpoints: Endpoint[] = [
  endpoint(payCheckRoutes.start, ({ db, caller }) => readStart(db, caller.today)),

  endpoint(payCheckRoutes.marks, async ({ db }) => ({
    items: await db.all<PayMark>(sql`select * from pay_marks()`),
  })),

  endpoint(payCheckRoutes.earlier, ({ db, query }) =>
    pageOf<EarlierPayment>(
      db,
      sql`select staff_id, date, amount, is_same_run, seq,
                 (select name from cash_accounts where id = cash_account_id) as account_name,
                 (select my_authors()) ->> created_by::text as created_by_name
          from (select distinct on (id) * from (
                  select p.id, staff_id, date, amount, cash_account_id, created_by, p.seq, true as is_same_run
                  from pay_runs r, lateral (select * from run_payments where pay_run_id = r.id offset 0) p
                  where r.up_to = ${query.up_to} and p.cash_account_id = ${query.cash_account_id}
                  union all
                  select id, staff_id, date, amount, cash_account_id, created_by, seq, false from cash_movements
                  where date = ${query.date} and kind = 'staff_payment' and direction = 'out') either
                order by id, is_same_run desc) paid
          where ${matching({ staff_id: query.staff_id })}`,
      oldestFirst,
      query,
    ),
  ),

  endpoint(payCheckRoutes.paidDays, async ({ db, query: { from = '1900-01-01' } }) => ({
    items: await db.all<PaidUpTo>(sql`select * from paid_days(${from})`),
  })),
];
