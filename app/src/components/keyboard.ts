import { createContext, useContext, useEffect, useState, type Ref, type RefObject } from 'react';
import { Platform, type Role, type TextInput, type View } from 'react-native';

interface Control {
  role: Role;
  isTabStop: boolean;
  /** Choosing it writes to the books, so an arrow key only moves to it. */
}

// Phones move focus by themselves. The web's versions of these are in keyboard.web.ts.

/** Props that make a control answer to the keys that its role promises. */
export const keyProps: (control: Control) => object = () => ({});

/** Props for a cell that the arrow keys reach. */
export const noTabStop: object = {};

/** Puts focus on the first control in a box, or on the chosen one of a group. */
export const focusWithin: (box: View | null) => void = () => undefined;

export const isUsingKeys = (): boolean => false;

/** Where there is one, focus brings up no keyboard over the screen. */
export const hasMouse = (): boolean => false;

/** Whether the last press was a mouse's, and not a finger's. */
export const wasMousePress = (): boolean => false;

/** Props that tell a dialog where its fields are, and which of them starts with focus. */
export const focusMark: (mark: 'fields' | 'autofocus') => object = () => ({});

/** False in a phone's dialog until it has shown. */
export const HasShownContext = createContext(true);

/**
 * Props for an input that may start with focus. A phone's own `autoFocus` skips `selectTextOnFocus` on iOS, and on
 * Android asks for the keyboard while the dialog's window cannot have it yet.
 */
export function useAutoFocus(input: RefObject<TextInput | null>, autoFocus: boolean | undefined): object {
  const [isWanted] = useState(autoFocus);
  const hasShown = useContext(HasShownContext);
  useEffect(() => {
    if (isWanted && hasShown) input.current?.focus();
  }, [input, isWanted, hasShown]);
  return {};
}

/** Props for an input whose text is replaced by what is typed next. */
export const selectOnFocus: object = Platform.select<object>({
  // There `selectTextOnFocus` selects again at the next layout, which the first digit causes. The end is cut to the text.
  android: { onFocus: ({ currentTarget }: { currentTarget: TextInput }) => currentTarget.setSelection(0, 10_000) },
  default: { selectTextOnFocus: true },
});

/** Props for a screen's root, so that focus follows the user to the screen and back. */
export const useScreenFocus: () => { ref?: Ref<View> } = () => ({});
