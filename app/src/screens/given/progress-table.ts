import type { Period } from '@timesheet/domain/calendar/dates';
import {
  measuredJobsRoute,
  progressRoutes,
  type MeasuredJobLine,
  type ProgressEntry,
} from '@timesheet/domain/given/contract';
import { signOf, subtract, sum, zero, type Money } from '@timesheet/domain/money/decimal';
import type { Table } from '@/documents/document';
import { call, sendForAllPages } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

interface Measuring {
  contractorId: string;
  query: Partial<Period> & { taken_project_id?: string };
  /** The statement's work done in all. */
  done: Money | undefined;
  projectOf(job: MeasuredJobLine): string | undefined;
}

function jobsTable({ t }: Locale, jobs: MeasuredJobLine[], { done, projectOf }: Measuring): Table {
  const measured = sum(jobs.map((job) => job.done));
  const others = subtract(done ?? measured, measured);
  return {
    name: t('progress.measuredJobs'),
    columns: [
      { title: t('given.job') },
      { title: t('given.unit') },
      { title: t('taken.unitPrice'), type: 'money' },
      { title: t('progress.columns.earlier'), type: 'number' },
      { title: t('progress.columns.period'), type: 'number' },
      { title: t('progress.spans.total'), type: 'number' },
      { title: t('given.workDone'), type: 'money' },
      { title: t('given.retention'), type: 'money' },
    ],
    rows: [
      ...jobs.map((job) => [
        joinFacts(job.description, projectOf(job), job.is_done && t('given.status.done')),
        ...[job.unit, job.unit_price, job.earlier_quantity, job.quantity, job.total_quantity, job.done, job.retention],
      ]),
      ...(signOf(others) === 0 ? [] : [[t('given.otherJobs'), null, null, null, null, null, others, zero]]),
    ],
    totals: [
      { text: t('common.total') },
      null,
      null,
      null,
      null,
      null,
      done ?? measured,
      sum(jobs.map((job) => job.retention)),
    ],
  };
}

const entriesTable = ({ t }: Locale, entries: ProgressEntry[]): Table => ({
  name: t('progress.title'),
  columns: [
    { title: t('common.date'), type: 'day' },
    { title: t('given.job') },
    { title: t('common.description') },
    { title: t('given.quantity'), type: 'number' },
    { title: t('given.workDone'), type: 'money' },
  ],
  rows: entries.map(({ date, job, description, quantity, amount }) => [date, job, description, quantity, amount]),
  totals: [{ text: t('common.total') }, null, null, null, sum(entries.map(({ amount }) => amount))],
});

/** What a contractor checks a statement by: the period's measurements, and each measured job at its end. */
export async function progressTables(locale: Locale, measuring: Measuring): Promise<Table[]> {
  const { contractorId, query } = measuring;
  const [entries, jobs] = await Promise.all([
    sendForAllPages(call(progressRoutes.list, { query: { ...query, contractor_id: contractorId } })),
    sendForAllPages(call(measuredJobsRoute, { id: contractorId, query })),
  ]);
  return [
    ...(entries.items.length > 0 ? [entriesTable(locale, entries.items.reverse())] : []),
    ...(jobs.items.length > 0 ? [jobsTable(locale, jobs.items, measuring)] : []),
  ];
}
