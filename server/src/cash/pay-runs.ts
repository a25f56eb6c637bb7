import { payRunRoutes, type RunPayment } from '@timesheet/domain/cash/pay-runs';
import sql from 'sql-template-tag';
import { newestFirst } from '../db/paging';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';

export const payRuns = new Table(payRunRoutes.list, 'pay_runs', 'pay_run_rows', newestFirst);

export const payRunEndpoints: Endpoint[] = [
  ...crudEndpoints(payRuns, { list: payRunRoutes.list }),
  endpoint(payRunRoutes.get, async ({ db, id }) => ({
    ...(await payRuns.get(db, id)),
    payments: await db.all<RunPayment>(sql`select * from run_payment_rows where pay_run_id = ${id} order by seq`),
  })),
];
