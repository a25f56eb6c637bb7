import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from './elements';
import { keyProps } from './keyboard';
import { isStrayTap } from './stray-taps';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?(): void;
  /** Of a group of choices only one is: the arrow keys reach the others. */
  isTabStop?: boolean;
}

/** The light base of every control: it has a role, shows that it was pressed, and works by keyboard. */
export function Touchable({ role = 'button', style, onPress, isTabStop = true, ...props }: Props): ReactElement {
  const id = useId();
  return (
    <Pressable
      role={role}
      {...props}
      {...keyProps({ role, isTabStop })}
      onPress={(event) => !isStrayTap(id, event) && onPress?.()}
      style={props.disabled ? [style, styles.disabled] : style}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
