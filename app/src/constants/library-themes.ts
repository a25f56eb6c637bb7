import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { fonts, type Theme } from './theme';

/** `base` is what Paper's `useTheme` gives outside its provider. Importing its themes would bundle the whole library. */
export function paperTheme(theme: Theme, base: MD3Theme): MD3Theme {
  return {
    ...base,
    dark: theme.scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: theme.blue.text,
      onPrimary: theme.onSolid,
      background: theme.card,
      surface: theme.card,
      surfaceVariant: theme.track,
      surfaceDisabled: theme.track,
      onSurface: theme.text,
      onSurfaceVariant: theme.muted,
      onSurfaceDisabled: theme.muted,
      outline: theme.outline,
      error: theme.red.text,
      backdrop: theme.backdrop,
    },
  };
}

export const navigationTheme = (theme: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark: theme.scheme === 'dark',
  colors: {
    primary: theme.blue.text,
    background: theme.background,
    card: theme.card,
    text: theme.text,
    border: theme.line,
    notification: theme.red.fill,
  },
});
