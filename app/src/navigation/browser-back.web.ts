import { useOverlays } from '@/services/overlays';
import type * as phone from './browser-back';

// Sheets get no history entries, since the navigator counts its way back through those. A Back is undone instead.

const position = (): number => navigation.currentEntry?.index ?? 0;

const pressEscape = (): boolean => document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));

export const closeOverlaysOnBack: typeof phone.closeOverlaysOnBack = () => {
  // Only the Navigation API tells the user's Back from the navigator's own. Safari has it from 26.2.
  if (!window.navigation) return undefined;
  const stop = new AbortController();
  const { signal } = stop;
  /** The position to return to, while a Back is being undone. */
  let heldAt: number | undefined;
  /** The key of the first page's second entry. */
  let doubled: string | undefined;
  let isLeaving = false;

  // A Back that leaves the page cannot be undone, so the first page is entered twice before it shows a sheet.
  const unsubscribe = useOverlays.subscribe(({ sheets }, before) => {
    if (sheets.length <= before.sheets.length || navigation.entries()[position() - 1]?.sameDocument) return;
    history.pushState(history.state, '');
    doubled = navigation.currentEntry?.key;
  });

  function noteBack({ navigationType, userInitiated, destination }: NavigateEvent): void {
    if (navigationType !== 'traverse' || !userInitiated || !destination.sameDocument) return;
    const { sheets, question } = useOverlays.getState();
    if (sheets.length > 0 || question) heldAt ??= position();
    else isLeaving = navigation.currentEntry?.key === doubled && destination.index < position();
  }

  function answerBack(event: PopStateEvent): void {
    if (heldAt === undefined && !isLeaving) return;
    event.stopImmediatePropagation();
    if (heldAt === undefined) {
      isLeaving = false;
      history.back();
    } else if (heldAt === position()) {
      heldAt = undefined;
      pressEscape();
    } else history.go(heldAt - position());
  }

  navigation.addEventListener('navigate', noteBack, { signal });
  window.addEventListener('popstate', answerBack, { signal });
  return () => {
    unsubscribe();
    stop.abort();
  };
};
