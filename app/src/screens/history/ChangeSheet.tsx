import type { Sent } from '@timesheet/domain/api/route';
import { historyRoutes, type Change } from '@timesheet/domain/history/contract';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LoadState } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { space } from '@/constants/theme';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { ChangedRow } from './ChangedRow';
import { describeChange } from './describe-change';

interface Props {
  change: Change;
  /** The filters of the list that it was opened from. */
  query: Sent<typeof historyRoutes.list>['query'];
  onClose(): void;
}

/** Every row of a large save. */
export function ChangeSheet({ change, query, onClose }: Props): ReactElement {
  const rows = usePages(call(historyRoutes.list, { query: { ...query, change_id: change.id } }));
  return (
    <Sheet list title={describeChange(useLocale(), change)} onClose={onClose}>
      <FlatList
        tabIndex={0}
        data={rows.data}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <ChangedRow row={item} />}
        onEndReached={rows.loadMore}
        ListFooterComponent={<LoadState query={rows} />}
        contentContainerStyle={styles.rows}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.m - space.xs, padding: space.m, paddingTop: space.s } });
