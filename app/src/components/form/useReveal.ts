import { createContext, useContext } from 'react';
import type { ControllerRenderProps } from 'react-hook-form';
import { View } from 'react-native';

/** Scrolls a sheet to one of its fields. */
export const RevealContext = createContext<(field: View) => void>(() => undefined);

/** For the frame of a field that takes no focus: when a refusal would focus the field, it is scrolled into view. */
export function useReveal(inputRef: ControllerRenderProps['ref']): (frame: View | null) => void {
  const reveal = useContext(RevealContext);
  return (frame) => inputRef(frame && { focus: () => reveal(frame) });
}
