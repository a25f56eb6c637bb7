import { Linking } from 'react-native';

/** Calls back with each link that is opened while the app runs. Gives a way to stop. */
export function onLink(receive: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}

/** Takes a spent invitation out of the address bar, which a phone has none of. */
export const dropFragment = (): void => undefined;
