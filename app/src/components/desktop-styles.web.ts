import { StyleSheet, type ViewStyle } from 'react-native';
import type * as phone from './desktop-styles';

export const desktopStyles: typeof phone.desktopStyles = StyleSheet.create({
  /** Holds in a column that would stretch it, and in a row where it would grow. */
  naturalWidth: { maxWidth: 'max-content' } as unknown as ViewStyle,
  /** A scroll bar's room is kept, so that a short tab is as wide as a long one. */
  steadyWidth: { scrollbarGutter: 'stable' } as ViewStyle,
});
