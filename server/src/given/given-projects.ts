import type { AnswerOf, Received } from '@timesheet/domain/api/route';
import type { GivenProject, givenProjectRoutes, GivenTotals } from '@timesheet/domain/given/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';
import { newestFirst, pageOf } from '../db/paging';
import { matchingWork } from './filters';

type List = typeof givenProjectRoutes.list;
type Query = Received<List>['query'];
type Filters = Omit<Query, 'limit' | 'cursor'>;

const hasJob = {
  assigned: sql`jobs > jobs_in_progress + jobs_done`,
  in_progress: sql`jobs_in_progress > 0`,
  done: sql`jobs_done > 0`,
};

const rowsMatching = ({ job_status, ...filters }: Filters): Sql =>
  sql`select * from given_project_rows where ${matchingWork(filters)} and ${job_status ? hasJob[job_status] : sql`true`}`;

/** What is owed and what is paid ahead are added up apart, so that one's advance hides no other's claim. */
function totalsOf(db: Queries, filters: Filters): Promise<GivenTotals> {
  const { contractor_id, ...narrower } = filters;
  const rows = Object.values(narrower).some(Boolean)
    ? rowsMatching(filters)
    : sql`select agreed, paid, greatest(balance, 0.00) as left_to_pay, greatest(-balance, 0.00) as paid_ahead
          from contractor_totals where ${matchingWork({ contractor_id })}`;
  return db.one(sql`
    select coalesce(sum(agreed), 0.00) as agreed, coalesce(sum(paid), 0.00) as paid,
           coalesce(sum(left_to_pay), 0.00) as owed, coalesce(sum(paid_ahead), 0.00) as paid_ahead
    from (${rows}) matched`);
}

export async function listGivenProjects(db: Queries, { limit, cursor, ...filters }: Query): Promise<AnswerOf<List>> {
  const page = await pageOf<GivenProject>(db, rowsMatching(filters), newestFirst, { limit, cursor });
  return { ...page, totals: cursor ? null : await totalsOf(db, filters) };
}
