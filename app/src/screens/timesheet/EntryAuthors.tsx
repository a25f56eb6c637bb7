import { historyRoutes, type HistoryRow } from '@timesheet/domain/history/contract';
import type { Entry } from '@timesheet/domain/timesheet/contract';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';

/** Who entered a day and when, and who changed it last. An overwrite renames the entry's author, so History is asked. */
export function EntryAuthors({ entry }: { entry: Entry }): ReactElement {
  const { t, instant } = useLocale();
  const canRead = useCan(historyRoutes.list.access);
  const rows = useAll(canRead && call(historyRoutes.list, { query: { row_id: entry.id } })).data ?? [];
  const word = (key: 'enteredBy' | 'changedBy', row: Pick<HistoryRow, 'changed_by_name' | 'at'>): string =>
    joinFacts(row.changed_by_name && t(`timesheet.entry.${key}`, { name: row.changed_by_name }), instant(row.at));
  const [latest] = rows;
  const first = rows.at(-1) ?? { changed_by_name: entry.created_by_name, at: entry.created_at };
  return (
    <Text variant="caption" color="muted">
      {first.changed_by_name ? word('enteredBy', first) : joinFacts(t('timesheet.entry.entered'), instant(first.at))}
      {latest && latest !== first && `\n${word('changedBy', latest)}`}
    </Text>
  );
}
