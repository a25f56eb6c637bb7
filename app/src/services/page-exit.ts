import { Platform } from 'react-native';

const page = Platform.OS === 'web' ? window : undefined;
let guards = 0;

/** Counts a form as unsaved, and has a browser ask before a reload or a closed tab, until the returned function is called. */
export function guardPageExit(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  page?.addEventListener('beforeunload', ask);
  guards += 1;
  return () => {
    page?.removeEventListener('beforeunload', ask);
    guards -= 1;
  };
}

/** Whether a reload or a sign-out would throw input away, in any tab. Safari on an iPhone never asks. */
export const isPageExitGuarded = (): boolean => guards > 0;
