import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

/** From left to right. */
export function Gradient({ colors, ...props }: ViewProps & { colors: [string, string] }): ReactElement {
  return <LinearGradient {...props} colors={colors} start={[0, 0]} end={[1, 0]} />;
}
