import type { Page, Received } from '@timesheet/domain/api/route';
import { assignmentRoutes, type Assignment } from '@timesheet/domain/given/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { namingUnknownIds, type Link } from '../db/links';
import { newestFirst, pageOf } from '../db/paging';
import { namingRows, refusalFrom } from '../db/refusals';
import { Table } from '../db/table';
import { matchingWork } from './filters';

type Query = Received<typeof assignmentRoutes.list>['query'];
type NewJobs = Received<typeof assignmentRoutes.createMany>['body'];

export const assignments = new Table(assignmentRoutes.list, 'assignments', 'assignment_rows');

export function listAssignments(db: Queries, { limit, cursor, paid, ...filters }: Query): Promise<Page<Assignment>> {
  const rows = sql`select * from assignment_rows where ${matchingWork(filters)} and ${paid ? sql`paid > 0` : sql`true`}`;
  return pageOf(db, rows, newestFirst, { limit, cursor });
}

function insertJobs(db: Queries, { jobs, ...place }: NewJobs): Promise<{ id: string }[]> {
  const insert = db.all<{ id: string }>(sql`
    insert into assignments (contractor_id, taken_project_id, date, work_item_id, description, agreed_amount,
                             quantity, unit, unit_price, retention_percent, status)
    select ${place.contractor_id}, ${place.taken_project_id ?? null}, coalesce(${place.date ?? null}, (select today())),
           work_item_id, description, agreed_amount, quantity, unit, unit_price, coalesce(retention_percent, 0),
           coalesce(status, 'assigned')
    from json_populate_recordset(null::assignments, ${JSON.stringify(jobs)})
    returning id`);
  // Only a work item is one job's own fault; the contractor, project and date are the whole save's.
  return insert.catch((error: unknown) =>
    refusalFrom(error)?.code === 'item_of_other_project' ? namingRows('jobs', jobs, insert) : insert,
  );
}

export async function assignJobs(db: Queries, work: NewJobs): Promise<Assignment[]> {
  const links = work.jobs.map(({ work_item_id: id }, index): Link => ({
    column: 'work_item_id',
    id,
    path: `jobs.${index}.work_item_id`,
  }));
  const added = await namingUnknownIds(db, links, () => insertJobs(db, work));
  return assignments.getMany(
    db,
    added.map(({ id }) => id),
  );
}
