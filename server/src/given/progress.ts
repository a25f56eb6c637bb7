import type { Page, Received } from '@timesheet/domain/api/route';
import {
  progressRoutes,
  type MeasuredJobLine,
  type measuredJobsRoute,
  type ProgressEntry,
} from '@timesheet/domain/given/contract';
import { measureOfWork, withTermsOn } from '@timesheet/domain/given/progress';
import type { Money } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { latestDateFirst, oldestFirst, pageOf } from '../db/paging';
import { Table } from '../db/table';
import { Refusal } from '../refusal';
import { assignments } from './assignments';
import { matchingWork } from './filters';

type Query = Received<typeof progressRoutes.list>['query'];
type NewEntry = Received<typeof progressRoutes.create>['body'];
type Changes = Received<typeof progressRoutes.update>['body'];
type Revision = Pick<Changes, 'revise_to' | 'expected_agreed'>;
type MeasuredQuery = Received<typeof measuredJobsRoute>['query'];

export const progressEntries = new Table(progressRoutes.list, 'progress_entries', 'progress_rows');

export const listProgress = (db: Queries, { limit, cursor, ...filters }: Query): Promise<Page<ProgressEntry>> =>
  pageOf(db, sql`select * from progress_rows where ${matchingWork(filters)}`, latestDateFirst, { limit, cursor });

/** Saves an entry with the revision that makes room for it. The two are judged together. */
async function revising(
  db: Queries,
  { revise_to, expected_agreed }: Revision,
  save: () => Promise<ProgressEntry>,
): Promise<ProgressEntry> {
  if (revise_to === undefined) return save();
  await db.script('set constraints all deferred');
  const entry = await save();
  const current = await assignments.get(db, entry.assignment_id);
  const job = withTermsOn(current, entry.date);
  if (expected_agreed && expected_agreed !== job.agreed_amount) {
    throw new Refusal('agreed_moved', { params: { agreed: job.agreed_amount } });
  }
  const quantity = measureOfWork(job, revise_to, 'quantity');
  await assignments.update(db, job.id, { agreed_amount: revise_to, quantity, effective_date: entry.date });
  await db.script('set constraints all immediate');
  return entry;
}

/** With `expected_progress`, two people who enter one measurement cannot have it count twice. */
export async function addProgress(db: Queries, body: NewEntry): Promise<ProgressEntry> {
  const { expected_progress, revise_to: _to, expected_agreed: _agreed, ...entry } = body;
  const moved = await db.first<{ progress: Money }>(sql`
    select progress from job_totals where assignment_id = ${entry.assignment_id} and progress <> ${expected_progress ?? null}`);
  if (moved) throw new Refusal('progress_moved', { params: moved });
  return revising(db, body, () => progressEntries.create(db, entry));
}

export function changeProgress(db: Queries, id: string, body: Changes): Promise<ProgressEntry> {
  const { revise_to: _to, expected_agreed: _agreed, ...changes } = body;
  return revising(db, body, () => progressEntries.update(db, id, changes));
}

export function listMeasuredJobs(db: Queries, id: string, query: MeasuredQuery): Promise<Page<MeasuredJobLine>> {
  const { from = '-infinity', to = 'infinity', taken_project_id } = query;
  const jobs = sql`select * from measured_jobs(${id}, ${from}, ${to}) where ${matchingWork({ taken_project_id })}`;
  return pageOf(db, jobs, oldestFirst, query);
}
