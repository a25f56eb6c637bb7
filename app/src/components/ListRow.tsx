import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { Amounts, type Amount } from './Amounts';
import { View } from './elements';
import { Icon } from './Icon';
import { Column } from './layout/Stack';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** A second line under the title. */
  remark?: string;
  /** Labelled amounts, side by side under the rest. */
  figures?: readonly Amount[];
  /** Right-aligned: an amount. */
  value?: string;
  /** Under the value: what it means. */
  valueNote?: string;
  valueColor?: TextColor;
  /** As low as a thumb allows, for a list that is read many lines at a time. */
  dense?: boolean;
  leading?: ReactNode;
  /** Never a control when the row itself has `onPress`. */
  trailing?: ReactNode;
  /** Buttons of its own, at its end. */
  controls?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  remark,
  figures,
  value,
  valueNote,
  valueColor,
  dense,
  leading,
  trailing,
  controls,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant={dense ? 'small' : 'caption'} color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {!!remark && (
          <Text variant={dense ? 'small' : 'caption'} numberOfLines={dense ? 1 : undefined}>
            {remark}
          </Text>
        )}
        {figures && <Amounts amounts={figures} style={styles.figures} />}
      </Column>
      {!!(value || valueNote) && (
        <View>
          <Text variant="strong" color={valueColor} align="right" tabular>
            {value}
          </Text>
          {!!valueNote && (
            <Text variant={dense ? 'small' : 'caption'} color="muted" align="right" tabular={!dense}>
              {valueNote}
            </Text>
          )}
        </View>
      )}
      {trailing ?? (onPress && !value && !figures && !dense && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  const style = [styles.row, dense && styles.dense, !!controls && styles.beforeControls];
  const row = onPress ? <Touchable {...{ onPress, style }}>{content}</Touchable> : <View style={style}>{content}</View>;
  if (!controls) return row;
  return (
    <View style={styles.withControls}>
      {row}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m - space.xs,
    minHeight: 56,
    paddingHorizontal: space.m,
    paddingVertical: space.s + 2,
    borderRadius: radius.l,
    outlineOffset: -2,
  },
  dense: { minHeight: 48, paddingVertical: 3 },
  beforeControls: { flex: 1, paddingRight: space.xs },
  withControls: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  figures: { marginTop: space.xs },
});
