import { latestSavedDay, type Day } from '@timesheet/domain/calendar/dates';
import type { Standing, StatementQuery } from '@timesheet/domain/statements/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { holds } from '../db/table';

/** How a contractor's work, or their work on one project, stood at the end of a statement's period. */
export function readStanding(
  db: Queries,
  id: string,
  { project_id, to }: StatementQuery,
  today: Day,
): Promise<Standing> {
  const projects =
    to && to < latestSavedDay(today)
      ? sql`select * from given_totals_on(${id}, ${to})`
      : sql`select * from given_totals where contractor_id = ${id}`;
  return db.one(sql`
    with projects as (${projects})
    select left_to_pay, paid_ahead, done, retention,
           case when exists (select from projects where progress > 0)
                then due_now(done, retention, agreed, left_to_pay - paid_ahead) end as due
    from (select coalesce(sum(agreed), 0)::numeric(30, 2) as agreed, coalesce(sum(left_to_pay), 0)::numeric(30, 2) as left_to_pay,
                 coalesce(sum(paid_ahead), 0)::numeric(30, 2) as paid_ahead, coalesce(sum(done), 0)::numeric(30, 2) as done,
                 coalesce(sum(retention), 0)::numeric(30, 2) as retention
          from projects where ${holds('project_id', project_id)}) totals`);
}
