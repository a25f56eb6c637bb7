import { createContext, useContext } from 'react';
import type { ControllerRenderProps } from 'react-hook-form';
import { View } from 'react-native';
import { focusWithin } from '../keyboard';

/** Scrolls a sheet to one of its fields. */
export const RevealContext = createContext<(field: View) => void>(() => undefined);

/** For the frame of a field that is no text input: a refusal scrolls to it, and on the web focuses its control. */
export function useReveal(inputRef: ControllerRenderProps['ref']): (frame: View | null) => void {
  const reveal = useContext(RevealContext);
  function show(frame: View): void {
    focusWithin(frame);
    reveal(frame);
  }
  return (frame) => inputRef(frame && { focus: () => show(frame) });
}
