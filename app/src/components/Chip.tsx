import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { inkOn, radius, size, space, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** When the label alone does not say what the chip is for. */
  accessibleName?: string;
  /** Makes the chip a toggle. */
  selected?: boolean;
  /** Shows that the chip opens a list. */
  opensList?: boolean;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibleName,
  selected,
  opensList,
  icon,
  tone = 'blue',
  disabled,
}: Props): ReactElement {
  const shades = useTheme()[tone];
  const color = selected ? inkOn(tone) : tone;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibleName}
      onPress={onPress}
      disabled={disabled}
      style={[styles.chip, { backgroundColor: selected ? shades.solid : shades.tint }]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {opensList && <Icon name="caret-down" size={12} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.m - 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
