import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** The translucent ground of the header and the tab bar. */
export function Bar({ children, ...props }: ViewProps): ReactElement {
  const theme = useTheme();
  return (
    <View {...props}>
      <BlurView tint={theme.scheme} intensity={60} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.bar }]} />
      {children}
    </View>
  );
}
