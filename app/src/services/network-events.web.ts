import type * as phone from './network-events';

// In Chromium NetInfo listens only to `navigator.connection`, which can stay silent when the browser goes offline.
export const watchNetwork: typeof phone.watchNetwork = (onChange) => {
  const tell = (): void => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) addEventListener(event, tell);
  tell();
  return () => events.forEach((event) => removeEventListener(event, tell));
};
