import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type FocusEvent, type KeyboardEvent } from 'react';
import type * as phone from './keyboard';

const arrowSteps: Record<string, number | undefined> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function chooseNeighbour(choice: HTMLElement, step: number): void {
  const choices = [...(choice.parentElement?.children ?? [])] as HTMLElement[];
  const neighbour = choices.at((choices.indexOf(choice) + step) % choices.length);
  neighbour?.focus();
  neighbour?.click();
}

export const keyProps: typeof phone.keyProps = ({ role, onPress, disabled, isTabStop }) => ({
  ...(!isTabStop && { tabIndex: -1 }),
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    // Only buttons answer to the space bar by themselves. With Alt, an arrow is the browser's Back or Forward.
    if (role === 'button' || disabled || event.altKey || event.metaKey) return;
    const step = role === 'radio' || role === 'tab' ? arrowSteps[event.key] : undefined;
    if (!step && event.key !== ' ') return;
    event.preventDefault();
    if (step) chooseNeighbour(event.currentTarget, step);
    else onPress?.();
  },
});

export const focusMark: typeof phone.focusMark = (mark) => ({ dataSet: { [mark]: '' } });

// `selectTextOnFocus` selects after a timer, which on a busy page swallows the first digit of 100.
export const selectOnFocus = { onFocus: ({ target }: FocusEvent<HTMLInputElement>): void => target.select() };

export const useScreenFocus: typeof phone.useScreenFocus = () => {
  const screen = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      // The navigator shows the screen a moment after it says so.
      const frame = requestAnimationFrame(() => {
        const { activeElement } = document;
        if (screen.current?.contains(activeElement) || activeElement?.closest('[aria-modal]')) return;
        // Whoever walks along the main tabs with the arrow keys stays on them.
        if (activeElement?.closest('[role=navigation]')) return;
        const last = lastFocused.current;
        const resumes = last?.isConnected && !last.matches('input, textarea');
        (resumes ? last : screen.current)?.focus({ preventScroll: true });
      });
      return () => cancelAnimationFrame(frame);
    }, []),
  );
  return {
    ref: screen as never,
    tabIndex: -1,
    onFocus({ target, currentTarget }: FocusEvent<HTMLElement>): void {
      if (currentTarget.contains(target)) lastFocused.current = target;
    },
  };
};
