import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useStableCallback from 'use-latest-callback';
import { useOverlays } from '@/services/overlays';
import type * as phone from './useScreenKeys';

export const useScreenKeys: typeof phone.useScreenKeys = (grid, onKey) => {
  const listener = useStableCallback((event: KeyboardEvent) => {
    const { sheets, question } = useOverlays.getState();
    const target = event.target as Element;
    if (event.defaultPrevented || sheets.length > 0 || question || target.closest('input, textarea')) return;
    const element = grid.current as HTMLElement | null;
    if (!element || !onKey(event, target.contains(element))) return;
    event.preventDefault();
    // Space would else press the cell, name or brush that was last clicked, wherever the cursor has gone since.
    element.focus({ preventScroll: true });
  });
  useFocusEffect(
    useCallback(() => {
      window.addEventListener('keydown', listener);
      return () => window.removeEventListener('keydown', listener);
    }, [listener]),
  );
};
