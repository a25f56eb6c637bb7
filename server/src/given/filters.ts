import sql, { type Sql } from 'sql-template-tag';
import { holds, matching, type Columns } from '../db/table';

/** The filters that assignments, progress and given projects share. */
export function matchingWork({ taken_project_id, unpaid, ...columns }: Columns): Sql {
  const project = holds('taken_project_id', taken_project_id);
  return sql`${matching(columns)} and ${project} and ${unpaid ? sql`left_to_pay > 0` : sql`true`}`;
}
