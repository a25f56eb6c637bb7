import { createContext, useContext, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, useColorScheme } from 'react-native';
import { size, themes, type Theme } from '@/constants/theme';
import { usePreferences } from '@/services/preferences';

/** Every text reads the theme, and a context costs far less than a subscription to the device each. */
export const ThemeContext = createContext(themes.light);
export const useTheme = (): Theme => useContext(ThemeContext);

export function useChosenTheme(): Theme {
  const choice = usePreferences((preferences) => preferences.theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[choice === 'automatic' ? deviceScheme : choice];
}

/** Makes a hook that gives these styles in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (theme: Theme) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(define(themes.light)), dark: StyleSheet.create(define(themes.dark)) };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}

export const isWide = (): boolean => Dimensions.get('window').width >= size.wideFrom;

function watchWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Wide enough for the side rail and for columns. */
export const useIsWide = (): boolean => useSyncExternalStore(watchWindow, isWide);
