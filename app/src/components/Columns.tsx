import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Stack';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { CardSlice } from './Card';
import { View } from './elements';
import { Text, type TextColor } from './Text';

/** The headings of a list's columns in a wide window, with their totals where the whole list has them. */
export interface ListColumns {
  /** Over the rows' titles. */
  title: string;
  columns: { title: string; total?: string }[];
}

/** A row's figures, each under its column's heading. */
export function Cells({
  cells,
  variant = 'body',
  color,
}: {
  cells: readonly string[];
  variant?: 'body' | 'strong' | 'label';
  color?: TextColor;
}): ReactElement[] {
  return cells.map((cell, index) => (
    <Text key={index} tabular align="right" {...{ variant, color }} style={styles.cell}>
      {cell}
    </Text>
  ));
}

/** The totals stand above the rows, since a long list has no end in view. */
export function ColumnHeadings({ title, columns }: ListColumns): ReactElement {
  const { t } = useLocale();
  return (
    <CardSlice isFirst isLast={false}>
      <Column gap="xs" style={styles.headings}>
        <View style={styles.line}>
          <Text variant="label" color="muted" style={styles.title}>
            {title}
          </Text>
          <Cells variant="label" color="muted" cells={columns.map((column) => column.title)} />
        </View>
        {columns.some(({ total }) => total) && (
          <View testID="column-totals" style={styles.line}>
            <Text variant="strong" style={styles.title}>
              {t('common.total')}
            </Text>
            <Cells variant="strong" cells={columns.map(({ total }) => total ?? '')} />
          </View>
        )}
      </Column>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: space.m, paddingVertical: space.m - space.xs },
  line: { flexDirection: 'row', gap: space.m - space.xs },
  title: { flex: 1 },
  cell: { width: '17%', maxWidth: 150 },
});
