import type { RefObject } from 'react';
import type { View } from 'react-native';

export type KeyPress = Pick<
  KeyboardEvent,
  'key' | 'repeat' | 'shiftKey' | 'altKey' | 'metaKey' | 'ctrlKey' | 'preventDefault'
>;

/** Hands the grid the keys that are pressed on its screen. `isOnGrid` is false while a control has focus. Phones have none. */
export const useScreenKeys: (
  grid: RefObject<View | null>,
  /** Gives true for a key that it has used, after which the grid takes focus. */
  onKey: (press: KeyPress, isOnGrid: boolean) => boolean,
) => void = () => undefined;
