import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View, type ViewProps } from '@/components/elements';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left, and lets its text shrink to it. */
  grow?: boolean;
}

export function Column({ gap = 's', grow, style, ...props }: Props): ReactElement {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  s: { gap: space.s },
  m: { gap: space.m },
  l: { gap: space.l },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
