import { adjustmentRoutes } from '@timesheet/domain/staff/contract';
import { openingCheckRoutes, type OpeningCheck } from '@timesheet/domain/staff/opening-checks';
import sql from 'sql-template-tag';
import { latestDateFirst } from '../db/paging';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';

const adjustments = new Table(adjustmentRoutes.list, 'staff_adjustments', 'staff_adjustments', latestDateFirst);

export const adjustmentEndpoints: Endpoint[] = [
  ...crudEndpoints(adjustments, adjustmentRoutes),

  endpoint(openingCheckRoutes.list, async ({ db }) => ({
    items: await db.all<OpeningCheck>(sql`select * from opening_check_rows order by seq`),
  })),

  endpoint(openingCheckRoutes.answer, async ({ db, body: { answers } }) => {
    const corrections = answers.filter(({ amount }) => amount !== undefined);
    for (const { id, amount, version } of corrections) await adjustments.update(db, id, { amount, version });
    await db.run(sql`select settle_opening_checks(${answers.map(({ id }) => id)})`);
    return { corrected: corrections.length };
  }),
];
