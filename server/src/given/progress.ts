import type { Page, Received } from '@timesheet/domain/api/route';
import { progressRoutes, type ProgressEntry } from '@timesheet/domain/given/contract';
import type { Money } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { latestDateFirst, pageOf } from '../db/paging';
import { Table } from '../db/table';
import { Refusal } from '../refusal';
import { matchingWork } from './filters';

type Query = Received<typeof progressRoutes.list>['query'];
type NewEntry = Received<typeof progressRoutes.create>['body'];

export const progressEntries = new Table(progressRoutes.list, 'progress_entries', 'progress_rows');

export const listProgress = (db: Queries, { limit, cursor, ...filters }: Query): Promise<Page<ProgressEntry>> =>
  pageOf(db, sql`select * from progress_rows where ${matchingWork(filters)}`, latestDateFirst, { limit, cursor });

/** With `expected_progress`, two people who enter one measurement cannot have it count twice. */
export async function addProgress(db: Queries, { expected_progress, ...entry }: NewEntry): Promise<ProgressEntry> {
  const moved = await db.first<{ progress: Money }>(sql`
    select progress from job_totals where assignment_id = ${entry.assignment_id} and progress <> ${expected_progress ?? null}`);
  if (moved) throw new Refusal('progress_moved', { params: moved });
  return progressEntries.create(db, entry);
}
