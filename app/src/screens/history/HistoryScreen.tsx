import { historyRoutes, type Change } from '@timesheet/domain/history/contract';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FilterButton } from '@/components/FilterBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useIsWide } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { periodOf } from '@/utils/periods';
import { changeColumns, ChangeItem } from './ChangeItem';
import { ChangeSheet } from './ChangeSheet';
import { HistoryFilters, noFilters } from './HistoryFilters';
import { useUndo } from './useUndo';

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const row_id = route.params?.row_id;
  const locale = useLocale();
  const { t } = locale;
  const columns = useIsWide() && changeColumns(locale);
  const today = useToday();
  const { undo, canUndo } = useUndo();
  const [filters, setFilters] = useState(noFilters);
  const [showsFilters, setShowsFilters] = useState(false);
  const [opened, setOpened] = useState<Change>();

  const { when, ...choices } = filters;
  const query = row_id ? { row_id } : { ...choices, ...periodOf(when, today) };
  const changes = usePages(call(historyRoutes.changes, { query: { ...query, limit: 20 } }));
  const isFiltered = Object.values(query).some(Boolean);
  const filterCount = [when !== 'allTime', ...Object.values(choices)].filter(Boolean).length;

  return (
    <Screen
      wide
      title={t(row_id ? 'history.ofRow' : 'common.history')}
      actions={!row_id && <FilterButton count={filterCount} isOpen={showsFilters} onToggle={setShowsFilters} />}
    >
      <ScreenList
        query={changes}
        rows={changes.data}
        extraData={canUndo}
        columns={columns}
        header={showsFilters && !row_id && <HistoryFilters filters={filters} onChange={setFilters} />}
        renderRow={(change) => (
          <ChangeItem {...{ change, columns, canUndo }} onUndo={() => undo(change)} onOpen={() => setOpened(change)} />
        )}
        empty={
          <EmptyState
            icon="time-outline"
            message={t(isFiltered ? 'history.noMatch' : 'history.empty')}
            action={isFiltered && !row_id && { label: t('history.clearFilters'), onPress: () => setFilters(noFilters) }}
          />
        }
      />
      {opened && <ChangeSheet change={opened} query={query} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
