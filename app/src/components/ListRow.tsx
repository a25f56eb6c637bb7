import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { Cells } from './Columns';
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
  /** Right-aligned: an amount. */
  value?: string;
  /** Under the value: what it means. */
  valueNote?: string;
  valueColor?: TextColor;
  /** In a list with columns, in place of the value. */
  cells?: readonly string[] | false;
  leading?: ReactNode;
  /** Never a control when the row itself has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  remark,
  value,
  valueNote,
  valueColor,
  cells,
  leading,
  trailing,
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
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {!!remark && <Text variant="caption">{remark}</Text>}
      </Column>
      {cells && <Cells cells={cells} />}
      {!cells && !!(value || valueNote) && (
        <View>
          <Text variant="strong" color={valueColor} align="right" tabular>
            {value}
          </Text>
          {!!valueNote && (
            <Text variant="caption" color="muted" align="right" tabular>
              {valueNote}
            </Text>
          )}
        </View>
      )}
      {trailing ?? (onPress && !value && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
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
});
