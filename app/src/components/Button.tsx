import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { radius, size, space, typeScale, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  /** `solid` for a screen's one main action. */
  look?: 'solid' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'solid',
  tone = 'blue',
  icon,
  disabled,
  busy,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isSolid = look === 'solid';
  return (
    <PaperButton
      mode={look === 'plain' ? 'text' : 'contained'}
      onPress={() => onPress()}
      disabled={disabled}
      loading={busy}
      accessibilityLabel={label}
      icon={icon && (() => <Icon name={icon} size={18} color={disabled ? 'muted' : isSolid ? 'onSolid' : tone} />)}
      buttonColor={look === 'plain' ? undefined : theme[tone][isSolid ? 'solid' : 'tint']}
      textColor={isSolid ? theme.onSolid : theme[tone].text}
      style={[styles.button, style]}
      contentStyle={isSolid ? styles.tall : styles.content}
      labelStyle={isSolid ? typeScale.heading : typeScale.strong}
    >
      {label}
    </PaperButton>
  );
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
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={[styles.iconButton, shape]}>
      <Icon name={icon} size={22} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.m },
  content: { minHeight: size.touch },
  tall: { minHeight: space.xxl },
  iconButton: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
