import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { View } from '@/components/elements';
import { space } from '@/constants/theme';
import type { Loadable } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { CardSlice } from '../Card';
import { EmptyState } from '../EmptyState';
import { LoadState } from '../Loaded';
import { TableHeadings, type TableColumn } from '../Table';
import { Blocks, useScreenScrolling } from './Screen';

interface Props<Row> extends Pick<FlatListProps<Row>, 'extraData' | 'initialNumToRender' | 'onScrollToIndexFailed'> {
  /** Gives the loading and error states, and the next page when it has one. */
  query: Loadable<unknown> & { loadMore?(): void };
  rows: readonly Row[] | undefined;
  renderRow(row: Row): ReactNode;
  /** Scrolls away above the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** For rows that are a table's. */
  columns?: readonly TableColumn<never>[] | false;
  /** Over the first row, in place of `columns`. */
  totals?: ReactNode;
  /** Shown when the list has loaded and has no rows. */
  empty: ReactNode;
  /** What was typed into its search field. With it, no rows means that nothing matches. */
  search?: string;
  ref?: Ref<FlatList<Row>>;
}

/** A screen's long list, drawn as one card and only as far as it is seen. */
export function ScreenList<Row extends { id: string }>(props: Props<Row>): ReactElement {
  const { query, rows = [], renderRow, header, footer, columns, totals, empty, search, ...listProps } = props;
  const { t } = useLocale();
  const noRows = search ? <EmptyState icon="search" message={t('common.nothingFound')} /> : <View>{empty}</View>;
  const headings = rows.length > 0 && (columns ? <TableHeadings columns={columns} /> : totals);
  return (
    <FlatList
      initialNumToRender={columns ? 12 : 10}
      maxToRenderPerBatch={4}
      windowSize={4}
      {...useScreenScrolling()}
      {...listProps}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <Item row={item} render={renderRow} isFirst={index === 0 && !headings} isLast={index === rows.length - 1} />
      )}
      onEndReached={query.loadMore}
      ListHeaderComponent={
        <>
          <View style={!!header && styles.header}>
            <Blocks>
              {header}
              <LoadState query={query} />
            </Blocks>
          </View>
          {!!headings && (
            <CardSlice isFirst isLast={false}>
              {headings}
            </CardSlice>
          )}
        </>
      }
      ListEmptyComponent={query.data === undefined ? null : noRows}
      ListFooterComponent={footer ? <Blocks>{footer}</Blocks> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

interface ItemProps {
  row: unknown;
  render(row: unknown): ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** The list asks for all its rows again each time that it adds a few. */
const Item = memo(function Item({ row, render, isFirst, isLast }: ItemProps): ReactElement {
  return <CardSlice {...{ isFirst, isLast }}>{render(row)}</CardSlice>;
});

const styles = StyleSheet.create({
  header: { marginBottom: space.m - space.xs },
  footer: { marginTop: space.m - space.xs },
});
