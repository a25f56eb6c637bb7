import type { AnswerOf, Received } from '@timesheet/domain/api/route';
import type { GivenProject, givenProjectRoutes, GivenTotals } from '@timesheet/domain/given/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { newestFirst, pageOf } from '../db/paging';
import { matchingWork } from './filters';

type List = typeof givenProjectRoutes.list;
type Query = Received<List>['query'];

/** Each contractor's rows are netted first, so that one's advance hides no other's claim. */
function totalsOf(db: Queries, filters: Omit<Query, 'limit' | 'cursor'>): Promise<GivenTotals> {
  const coversWholeContractors = !filters.taken_project_id && !filters.status && !filters.unpaid;
  return db.one(sql`
    select coalesce(sum(agreed), 0.00) as agreed, coalesce(sum(paid), 0.00) as paid,
           coalesce(sum(agreed - paid) filter (where agreed > paid), 0.00) as owed,
           coalesce(sum(paid - agreed) filter (where paid > agreed), 0.00) as paid_ahead
    from (select sum(agreed) as agreed, sum(paid) as paid
          from ${coversWholeContractors ? sql`contractor_totals` : sql`given_project_rows`}
          where ${matchingWork(filters)} group by contractor_id) by_contractor`);
}

export async function listGivenProjects(db: Queries, { limit, cursor, ...filters }: Query): Promise<AnswerOf<List>> {
  const rows = sql`select * from given_project_rows where ${matchingWork(filters)}`;
  const page = await pageOf<GivenProject>(db, rows, newestFirst, { limit, cursor });
  return { ...page, totals: cursor ? null : await totalsOf(db, filters) };
}
