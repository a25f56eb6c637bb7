import type { ViewStyle } from 'react-native';

/** What only a browser has. */
export const desktopStyles: Record<'naturalWidth' | 'steadyWidth', ViewStyle | undefined> = {
  naturalWidth: undefined,
  steadyWidth: undefined,
};
