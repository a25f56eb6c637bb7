import { useId, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { keyProps } from './keyboard';
import { isStrayTap } from './stray-taps';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  /** Of a group of choices only one is: the arrow keys reach the others. */
  isTabStop?: boolean;
  children?: ReactNode;
}

// On the web a press would show only after 50 ms, and a quick tap not at all.
const showsAtOnce = { delayPressIn: 0 };

/** The light base of every control: it has a role, shows that it was pressed, and works by keyboard. */
export function Touchable({ role = 'button', style, onPress, isTabStop = true, ...props }: Props): ReactElement {
  const id = useId();
  return (
    <Pressable
      role={role}
      {...showsAtOnce}
      {...props}
      {...keyProps({ role, onPress, isTabStop, disabled: props.disabled })}
      onPress={(event) => !isStrayTap(id, event) && onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
