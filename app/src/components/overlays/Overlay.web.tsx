import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { isUsingKeys } from '../keyboard';
import type { OverlayProps } from './Overlay';

/** For each open dialog: the control that opened it, then the one that opened that control's dialog, and so on. */
const openersOf = new WeakMap<Element, HTMLElement[]>();

const openDialogs = (): Element[] => [...document.querySelectorAll('[aria-modal]')];

function currentOpeners(): HTMLElement[] {
  const opener = document.activeElement as HTMLElement;
  const around = opener.closest('[aria-modal], [role=main]');
  return around ? [opener, ...(openersOf.get(around) ?? [around as HTMLElement])] : [opener];
}

function giveFocusBack(openers: HTMLElement[]): void {
  const topmost = openDialogs().at(-1) ?? document.body;
  openers.find((opener) => topmost.contains(opener))?.focus({ preventScroll: true });
}

/** Touch users get the on-screen keyboard only where a field asks for it. A question starts on its first answer. */
function focusFirstField(dialog: HTMLElement, byKeyboard: boolean): void {
  const isQuestion = !dialog.querySelector('[data-fields]');
  const controls = isQuestion
    ? 'button:enabled:not([aria-disabled])'
    : '[data-fields] :is(input, textarea, [tabindex="0"])';
  const first = byKeyboard || isQuestion ? dialog.querySelector<HTMLElement>(controls) : null;
  (dialog.querySelector<HTMLElement>('[data-autofocus]') ?? first)?.focus();
}

/** The web's Modal traps focus, but starts on Close, and loses the opener when a field takes focus by itself. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const [openers] = useState(currentOpeners);
  const [byKeyboard] = useState(isUsingKeys);
  const [dialog, setDialog] = useState<HTMLElement | null>(null);

  useEffect(() => {
    if (!dialog) return undefined;
    openersOf.set(dialog, openers);
    const dialogs = openDialogs();
    const covered = dialogs[dialogs.indexOf(dialog) - 1];
    covered?.toggleAttribute('inert', true);
    const enter = (): void => focusFirstField(dialog, byKeyboard);
    // Until its own trap has taken focus, the trap of a dialog below would take it back.
    if (dialog.contains(document.activeElement)) enter();
    else dialog.addEventListener('focusin', enter, { once: true });
    return () => {
      covered?.removeAttribute('inert');
      queueMicrotask(() => giveFocusBack(openers));
    };
  }, [dialog, openers, byKeyboard]);

  return (
    <Modal transparent {...{ ref: setDialog as never }} aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
