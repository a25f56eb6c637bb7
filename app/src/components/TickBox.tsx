import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { View } from './elements';

/** Only the picture of a checkbox: the row around it is the control. */
export function TickBox({ checked }: { checked: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.picture}>
      <Checkbox value={checked} color={checked ? theme.blue.fill : theme.outline} style={styles.box} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  box: { width: size.tick, height: size.tick, borderRadius: radius.s },
});
