import type { Period } from '@timesheet/domain/calendar/dates';
import { progressRoutes } from '@timesheet/domain/given/contract';
import { sum } from '@timesheet/domain/money/decimal';
import type { Table } from '@/documents/document';
import { call, sendForAllPages } from '@/services/api';
import type { Locale } from '@/utils/locale';

type Query = Partial<Period> & { contractor_id: string; taken_project_id?: string };

/** The measured work of a statement's period, oldest first. No table when there is none. */
export async function progressTables({ t }: Locale, query: Query): Promise<Table[]> {
  const { items } = await sendForAllPages(call(progressRoutes.list, { query }));
  if (items.length === 0) return [];
  return [
    {
      name: t('progress.title'),
      columns: [
        { title: t('common.date'), type: 'day' },
        { title: t('given.job') },
        { title: t('common.description') },
        { title: t('given.workDone'), type: 'money' },
      ],
      rows: items.reverse().map(({ date, job, description, amount }) => [date, job, description, amount]),
      totals: [{ text: t('common.total') }, null, null, sum(items.map(({ amount }) => amount))],
    },
  ];
}
