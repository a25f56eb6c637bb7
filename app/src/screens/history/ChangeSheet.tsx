import type { Sent } from '@timesheet/domain/api/route';
import { historyRoutes, type Change } from '@timesheet/domain/history/contract';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Stack';
import { LoadState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { ChangedRow } from './ChangedRow';
import { describeAuthor, describeChange, describeRow, rowCount } from './describe-change';

interface Props {
  change: Change;
  /** The filters of the list that it was opened from. */
  query: Sent<typeof historyRoutes.list>['query'];
  onClose(): void;
}

/** Every row of a save, in full. Those that came with it show at once. */
export function ChangeSheet({ change, query, onClose }: Props): ReactElement {
  const locale = useLocale();
  const known = change.parts.flatMap((part) => part.rows);
  const isWhole = known.length === rowCount(change);
  const rows = usePages(call(historyRoutes.list, { query: { ...query, change_id: change.id } }));
  return (
    <Sheet list title={describeChange(locale, change)} onClose={onClose}>
      <FlatList
        tabIndex={0}
        data={isWhole ? known : (rows.data ?? known)}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <ChangedRow row={item} />}
        onEndReached={rows.loadMore}
        ListHeaderComponent={
          <Column>
            <Text color="muted">{describeAuthor(locale, change)}</Text>
            {change.in_the_way && (
              <Notice
                message={locale.t('history.inTheWay', { what: describeRow(locale, change.in_the_way).subject })}
              />
            )}
          </Column>
        }
        ListFooterComponent={isWhole ? null : <LoadState query={rows} />}
        contentContainerStyle={styles.rows}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.m - space.xs, padding: space.m, paddingTop: space.s } });
