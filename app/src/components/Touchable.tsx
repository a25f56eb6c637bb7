import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  children?: ReactNode;
}

/** The light base of every control: it has a role, shows that it was pressed, and works by keyboard. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps): ReactElement {
  // On the web only buttons answer to the space bar by themselves.
  const keyboard = role !== 'button' && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      {...props}
      {...keyboard}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
