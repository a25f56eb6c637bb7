import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View, type ViewProps } from '@/components/elements';
import { themedStyles, useTheme } from '@/hooks/useTheme';

/** The translucent ground of the header and the tab bar. */
export function Bar({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.bar, style]}>
      <BlurView tint={useTheme().scheme} intensity={60} style={styles.ground} />
      <View style={[styles.ground, styles.tint]} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { position: 'relative', zIndex: 2 },
  ground: { ...StyleSheet.absoluteFill, zIndex: -1 },
  tint: { backgroundColor: theme.bar },
}));
