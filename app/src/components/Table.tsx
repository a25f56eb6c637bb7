import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { CardSlice } from './Card';
import { View } from './elements';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

/** What a column holds, which gives its width and alignment. */
export type CellKind = 'date' | 'main' | 'fact' | 'word' | 'money';

export interface Cell {
  kind: CellKind;
  text: string;
}

/** Whether the window has room for a row's facts side by side. */
export const useHasTable = (): boolean => useWindowDimensions().width >= size.tableFrom;

interface LineProps {
  cells: readonly Cell[];
  variant?: 'label' | 'strong';
  color?: TextColor;
}

function Line({ cells, variant, color }: LineProps): ReactElement[] {
  return cells.map(({ kind, text }, index) => {
    const [isMoney, isMinor] = [kind === 'money', kind !== 'money' && kind !== 'main'];
    return (
      <Text
        key={index}
        variant={variant ?? (isMinor ? 'caption' : 'body')}
        color={color ?? (isMinor && !variant ? 'muted' : 'text')}
        align={isMoney ? 'right' : undefined}
        tabular={isMoney}
        numberOfLines={isMoney ? undefined : isMinor ? 2 : 1}
        style={widths[kind]}
      >
        {text}
      </Text>
    );
  });
}

/** The totals stand above the rows, since a long list has no end in view. */
export function TableHeadings({ titles, totals }: { titles: Cell[]; totals?: Cell[] | false }): ReactElement {
  return (
    <CardSlice isFirst isLast={false}>
      <View style={styles.headings}>
        <View style={styles.line}>
          <Line cells={titles} variant="label" color="muted" />
        </View>
        {totals && (
          <View testID="column-totals" style={styles.line}>
            <Line cells={totals} variant="strong" />
          </View>
        )}
      </View>
    </CardSlice>
  );
}

/** One record on one line. */
export function TableRow({ cells, onPress }: { cells: readonly Cell[]; onPress?(): void }): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.line, styles.row]}>
      <Line cells={cells} />
    </Touchable>
  ) : (
    <View style={[styles.line, styles.row]}>
      <Line cells={cells} />
    </View>
  );
}

const widths = StyleSheet.create({
  date: { width: 84 },
  main: { flex: 7 },
  fact: { flex: 4 },
  word: { width: 72 },
  money: { minWidth: 116 },
});

const styles = StyleSheet.create({
  headings: { gap: space.xs, paddingVertical: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.m },
  row: { minHeight: size.touch, borderRadius: radius.l, outlineOffset: -2 },
});
