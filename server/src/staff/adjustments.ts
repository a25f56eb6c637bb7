import { adjustmentRoutes } from '@timesheet/domain/staff/contract';
import { openingCheckRoutes, type OpeningCheck } from '@timesheet/domain/staff/opening-checks';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { latestDateFirst } from '../db/paging';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';

const adjustments = new Table(adjustmentRoutes.list, 'staff_adjustments', 'staff_adjustments', latestDateFirst);

const checksOf = (db: Queries): Promise<OpeningCheck[]> => db.all(sql`select * from opening_check_rows order by seq`);

export const adjustmentEndpoints: Endpoint[] = [
  ...crudEndpoints(adjustments, adjustmentRoutes),

  endpoint(openingCheckRoutes.list, async ({ db }) => ({
    items: await checksOf(db),
  })),

  endpoint(openingCheckRoutes.answer, async ({ db, body: { answers } }) => {
    const open = new Map((await checksOf(db)).map((check) => [check.id, check]));
    if (answers.some(({ id, earlier }) => earlier !== undefined && earlier !== open.get(id)?.earlier))
      throw new Refusal('question_moved');
    const corrections = answers.filter(({ amount }) => amount !== undefined);
    const kept = answers.filter(({ amount }) => amount === undefined);
    await db.run(sql`select settle_opening_checks(${kept.map(({ id }) => id)}, ${corrections.map(({ id }) => id)})`);
    for (const { id, amount, version } of corrections) await adjustments.update(db, id, { amount, version });
    return { corrected: corrections.length };
  }),
];
