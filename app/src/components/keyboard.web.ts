import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type FocusEvent, type KeyboardEvent } from 'react';
import type * as phone from './keyboard';

const arrowSteps: Record<string, number | undefined> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function chooseNeighbour(event: KeyboardEvent<HTMLElement>): void {
  const step = arrowSteps[event.key];
  // With Alt, an arrow is the browser's Back or Forward.
  if (!step || event.altKey || event.metaKey) return;
  event.preventDefault();
  const choices = [...(event.currentTarget.parentElement?.children ?? [])] as HTMLElement[];
  const neighbour = choices.at((choices.indexOf(event.currentTarget) + step) % choices.length);
  neighbour?.focus();
  neighbour?.click();
}

/** A held Enter would go on to press whatever takes focus next, such as the Pay of a review. */
function ignoreHeldEnter(event: KeyboardEvent): void {
  if (event.repeat && event.key === 'Enter') event.preventDefault();
}

export const noTabStop = { tabIndex: -1 };

export const keyProps: typeof phone.keyProps = ({ role, isTabStop }) => ({
  onKeyDownCapture: ignoreHeldEnter,
  ...(!isTabStop && noTabStop),
  ...((role === 'radio' || role === 'tab') && { onKeyDown: chooseNeighbour }),
});

export const focusWithin: typeof phone.focusWithin = (box) =>
  (box as HTMLElement | null)?.querySelector<HTMLElement>('input, [tabindex="0"], [aria-disabled]')?.focus();

export const isUsingKeys: typeof phone.isUsingKeys = () => document.querySelector(':focus-visible') !== null;

export const hasMouse: typeof phone.hasMouse = () => matchMedia('(pointer: fine)').matches;

// Until 2025 WebKit called every click a mouse's, so the press before it is asked.
let lastPointer = '';
document.addEventListener('pointerdown', ({ pointerType }) => (lastPointer = pointerType), { capture: true });

export const wasMousePress: typeof phone.wasMousePress = () => lastPointer === 'mouse';

export const focusMark: typeof phone.focusMark = (mark) => ({ dataSet: { [mark]: '' } });

export const useAutoFocus: typeof phone.useAutoFocus = (_, autoFocus) =>
  autoFocus ? { autoFocus, ...focusMark('autofocus') } : {};

/** WebKit puts its caret where the mouse or the finger was, after the focus. So this holds until the user's next move. */
function keepSelected(input: HTMLInputElement): void {
  const done = new AbortController();
  const { signal } = done;
  function selectAgain(): void {
    if (input.value && input.selectionStart === input.selectionEnd) input.select();
  }
  input.select();
  input.addEventListener('click', selectAgain, { signal });
  document.addEventListener('selectionchange', selectAgain, { signal });
  for (const move of ['pointerdown', 'keydown', 'beforeinput', 'input', 'blur'])
    input.addEventListener(move, () => done.abort(), { signal });
}

// `selectTextOnFocus` selects after a timer, which on a busy page swallows the first digit of 100.
export const selectOnFocus = { onFocus: ({ target }: FocusEvent<HTMLInputElement>): void => keepSelected(target) };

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
