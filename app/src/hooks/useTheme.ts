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

/** Wide enough for all that belongs to one row to stand side by side. */
export const useIsDesktop = (): boolean =>
  useSyncExternalStore(watchWindow, () => Dimensions.get('window').width >= size.desktopFrom);

/** A small phone, or large text, leaves fewer letters to a line than the screens are drawn for. */
export const useIsTight = (): boolean =>
  useSyncExternalStore(watchWindow, () => {
    const { width, fontScale } = Dimensions.get('window');
    return width / fontScale < size.tightBelow;
  });

/** Wide enough for the side rail and for columns. */
export const useIsWide = (): boolean => useSyncExternalStore(watchWindow, isWide);
