import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useIsDesktop } from '@/hooks/useTheme';
import { joinFacts } from '@/utils/join-facts';
import { View } from './elements';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TableColumn<Row> {
  title: string;
  /** What it holds, which gives its width and alignment. `controls` keeps room for a row's own buttons, and comes last. */
  kind: 'date' | 'time' | 'main' | 'fact' | 'word' | 'wordy' | 'money' | 'controls';
  text?(row: Row): string | false | null | undefined;
  /** Where the whole list has one. */
  total?: string;
}

const isMinor = ({ kind }: TableColumn<never>): boolean => kind !== 'main' && kind !== 'money' && kind !== 'controls';

/** Below a desktop's width, the minor columns go under the main one. */
function useShown<Row>(columns: readonly TableColumn<Row>[]): readonly TableColumn<Row>[] {
  return useIsDesktop() ? columns : columns.filter((column) => !isMinor(column));
}

/** The totals stand above the rows, since a long list has no end in view. */
export function TableHeadings({ columns }: { columns: readonly TableColumn<never>[] }): ReactElement {
  const { t } = useLocale();
  const shown = useShown(columns);
  const alignOf = ({ kind }: TableColumn<never>): 'right' | undefined => (kind === 'money' ? 'right' : undefined);
  return (
    <View style={styles.headings}>
      <View style={styles.line}>
        {shown.map((column, index) => (
          <Text
            key={index}
            variant="label"
            color="muted"
            align={alignOf(column)}
            style={[widths[column.kind], column.kind === 'money' && styles.moneyTitle]}
          >
            {column.title}
          </Text>
        ))}
      </View>
      {shown.some(({ total }) => total) && (
        <View testID="totals" style={styles.line}>
          {shown.map((column, index) => (
            <Text key={index} variant="strong" tabular align={alignOf(column)} style={widths[column.kind]}>
              {index === 0 ? t('common.total') : column.total}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

interface RowProps<Row> {
  columns: readonly TableColumn<Row>[];
  row: Row;
  onPress?(): void;
  controls?: ReactNode;
}

/** One record on one line. */
export function TableRow<Row>({ columns, row, onPress, controls }: RowProps<Row>): ReactElement {
  const shown = useShown(columns);
  const folded = shown !== columns && joinFacts(...columns.filter(isMinor).map(({ text }) => text?.(row)));
  const cells = shown.map(({ kind, text }, index) => {
    const [content, style] = [text?.(row) || '', widths[kind]];
    if (kind === 'controls') return null;
    if (kind === 'money')
      return (
        <Text key={index} align="right" tabular style={style}>
          {content}
        </Text>
      );
    if (kind !== 'main')
      return (
        <Text key={index} variant="caption" color="muted" numberOfLines={kind === 'time' ? 1 : 2} style={style}>
          {content}
        </Text>
      );
    return (
      <View key={index} style={style}>
        <Text numberOfLines={folded ? 1 : 2}>{content}</Text>
        {!!folded && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {folded}
          </Text>
        )}
      </View>
    );
  });
  const hasControls = columns.at(-1)?.kind === 'controls';
  const style = [styles.line, styles.row, hasControls && styles.beforeControls];
  const line = onPress ? <Touchable {...{ onPress, style }}>{cells}</Touchable> : <View style={style}>{cells}</View>;
  if (!hasControls) return line;
  return (
    <View style={styles.withControls}>
      {line}
      <View style={[widths.controls, styles.controls]}>{controls}</View>
    </View>
  );
}

const moneyWidth = 116;

const widths = StyleSheet.create({
  date: { width: 84 },
  time: { width: 140 },
  main: { flex: 7 },
  fact: { flex: 4 },
  wordy: { flex: 10 },
  word: { width: 72 },
  money: { minWidth: moneyWidth },
  controls: { width: 176 },
});

const styles = StyleSheet.create({
  headings: { gap: space.xs, paddingVertical: space.s },
  moneyTitle: { width: moneyWidth },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.m },
  row: { minHeight: size.touch, paddingVertical: 2, borderRadius: radius.l, outlineOffset: -2 },
  withControls: { flexDirection: 'row', paddingRight: space.m },
  beforeControls: { flex: 1, paddingRight: space.s },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
