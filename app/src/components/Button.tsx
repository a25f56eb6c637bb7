import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { inkOn, radius, size, space, type Tone } from '@/constants/theme';
import { useIsWide, useTheme } from '@/hooks/useTheme';
import { desktopStyles } from './desktop-styles';
import { Icon, type IconName } from './Icon';
import { Column } from './layout/Stack';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In a wide window a footer's buttons stand at its end. */
export const InFooter = createContext(false);

interface ButtonProps {
  label: string;
  /** When the label alone does not say what the button is for. */
  accessibleName?: string;
  onPress(): void;
  /** `solid` for a screen's one main action. */
  look?: 'solid' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** For a button that shows and hides something. */
  expanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  look = 'solid',
  tone = 'blue',
  icon,
  disabled,
  busy,
  expanded,
  style,
}: ButtonProps): ReactElement {
  const shades = useTheme()[tone];
  const isWide = useIsWide();
  const isAtEnd = useContext(InFooter) && isWide;
  const isSolid = look === 'solid';
  const color = isSolid ? inkOn(tone) : tone;
  const backgroundColor = { solid: shades.solid, tinted: shades.tint, plain: undefined }[look];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={busy}
      aria-expanded={expanded}
      {...{ onPress, disabled }}
      style={[
        styles.button,
        isSolid && styles.tall,
        { backgroundColor },
        isWide && desktopStyles.naturalWidth,
        isAtEnd && styles.atEnd,
        isAtEnd && isSolid && styles.main,
        style,
      ]}
    >
      {busy ? (
        <Spinner color={shades[isSolid ? 'tint' : 'text']} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={isSolid ? 'heading' : 'strong'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Several buttons: under each other on a phone, and side by side in a wide window. */
export function Buttons({ children }: { children: ReactNode }): ReactElement {
  const isAtEnd = useContext(InFooter);
  return <Column style={useIsWide() && [styles.beside, isAtEnd && styles.toEnd]}>{children}</Column>;
}

interface IconButtonProps {
  icon: IconName;
  /** Its accessible name. */
  label: string;
  onPress(): void;
  tone?: Tone;
  look?: 'round' | 'square' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'blue',
  look = 'round',
  disabled,
}: IconButtonProps): ReactElement {
  const { tint } = useTheme()[tone];
  const shape = look !== 'plain' && { backgroundColor: tint, borderRadius: look === 'round' ? radius.pill : radius.m };
  return (
    <Touchable
      aria-label={label}
      tooltip={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.iconButton, shape]}
    >
      <Icon name={icon} size={22} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: size.touch,
    minWidth: size.touch,
    paddingHorizontal: space.m - space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.m,
  },
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  toEnd: { justifyContent: 'flex-end' },
  atEnd: { alignSelf: 'flex-end' },
  main: { minWidth: 128 },
  label: { flexShrink: 1 },
  tall: { minHeight: space.xxl, paddingHorizontal: space.l },
  iconButton: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
