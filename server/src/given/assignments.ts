import type { Page, Received } from '@timesheet/domain/api/route';
import { assignmentRoutes, type Assignment } from '@timesheet/domain/given/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { insertRows, type Inserted } from '../db/insert-rows';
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

function insertJobs(db: Queries, { jobs, ...place }: NewJobs): Promise<Inserted> {
  // Null has today worked out once for the save, rather than for each row.
  const date = place.date ?? null;
  const insert = insertRows(
    db,
    'assignments',
    jobs.map((job) => ({ ...job, ...place, date })),
  );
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
  const { ids } = await namingUnknownIds(db, links, () => insertJobs(db, work));
  return assignments.getMany(db, ids);
}
