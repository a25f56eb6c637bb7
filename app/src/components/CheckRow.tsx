import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/theme';
import { haptics } from '@/services/haptics';
import { Column } from './layout/Stack';
import { Text } from './Text';
import { TickBox } from './TickBox';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  caption?: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
  /** Takes the room that the rest of a row leaves. */
  grow?: boolean;
}

/** A checkbox whose whole label is the touch target. */
export function CheckRow({ label, caption, checked, onChange, disabled, grow }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={caption ? `${label}, ${caption}` : label}
      disabled={disabled}
      onPress={() => {
        haptics.selected();
        onChange(!checked);
      }}
      style={[styles.row, grow && styles.grow]}
    >
      <TickBox checked={checked} />
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={4}>
          {label}
        </Text>
        {!!caption && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m - space.xs, minHeight: size.touch },
  grow: { flex: 1, minWidth: 0 },
});
