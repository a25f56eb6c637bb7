import { noProject } from '@timesheet/domain/given/contract';
import sql, { type Sql } from 'sql-template-tag';
import { matching, type Columns } from '../db/table';

/** The filters that assignments, progress and given projects share. */
export function matchingWork({ taken_project_id, unpaid, ...columns }: Columns): Sql {
  const project = taken_project_id === noProject ? sql`taken_project_id is null` : matching({ taken_project_id });
  return sql`${matching(columns)} and ${project} and ${unpaid ? sql`left_to_pay > 0` : sql`true`}`;
}
