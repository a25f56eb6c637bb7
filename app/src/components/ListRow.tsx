import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { Cells } from './Columns';
import { View } from './elements';
import { Icon } from './Icon';
import { Column, Row } from './layout/Stack';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** A second line under the title. */
  remark?: string;
  /** Labelled amounts, side by side under the rest. */
  figures?: readonly { label: string; value: string }[];
  /** Right-aligned: an amount. */
  value?: string;
  /** Under the value: what it means. */
  valueNote?: string;
  valueColor?: TextColor;
  /** In a list with columns, in place of the value. */
  cells?: readonly string[] | false;
  /** As low as a thumb allows, for a list that is read many lines at a time. */
  dense?: boolean;
  leading?: ReactNode;
  /** Never a control when the row itself has `onPress`. */
  trailing?: ReactNode;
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
  cells,
  dense,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={dense ? 1 : 2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant={dense ? 'small' : 'caption'} color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {!!remark && <Text variant="caption">{remark}</Text>}
        {figures && (
          <Row wrap style={styles.figures}>
            {figures.map((figure) => (
              <View key={figure.label} style={styles.figure}>
                <Text variant="small" color="muted">
                  {figure.label}
                </Text>
                <Text variant="label">{figure.value}</Text>
              </View>
            ))}
          </Row>
        )}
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
      {trailing ?? (onPress && !value && !figures && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  const style = [styles.row, dense && styles.dense];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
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
  dense: { paddingVertical: space.xs },
  figures: { marginTop: space.xs },
  figure: { flexGrow: 1, minWidth: '30%' },
});
