import { useDeferredValue } from 'react';

/** False in a component's first picture. What is out of sight waits for it, and is then drawn in slices that a tap can interrupt. */
export const useAfterFirstDraw = (): boolean => useDeferredValue(true, false);
