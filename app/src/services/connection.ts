import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { apiUrl, choosesServer } from './api-url';
import { watchNetwork } from './network-events';
import { useSession } from './session';

const probeTimeout = 5000;
const probeInterval = 3000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;
let probesStarted = 0;

/** `other` is an answer from something else, such as a Wi-Fi network's sign-in page. */
export const askHealth = (url: string): Promise<'ok' | 'unwell' | 'other' | 'silent'> =>
  axios.get(`${url}/health`, { timeout: probeTimeout, validateStatus: null }).then(
    ({ status, data }) => (status >= 500 ? 'unwell' : data?.status === 'ok' ? 'ok' : 'other'),
    () => 'silent',
  );

/** Online means that our server answers, which on an office network needs no internet. */
export async function probeConnection(): Promise<void> {
  const probe = ++probesStarted;
  clearTimeout(nextProbe);
  // A phone's Sign in stays usable, since it is where another server is named.
  const isOnline = (choosesServer && !useSession.getState().token) || (await askHealth(apiUrl())) === 'ok';
  // A slow answer must not overrule a later probe's.
  if (probe !== probesStarted) return;
  onlineManager.setOnline(isOnline);
  if (!isOnline) nextProbe = setTimeout(probeConnection, probeInterval);
}

/** Tells TanStack whether the app is in front, and whether it is online. */
export function watchConnection(): void {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  onlineManager.setEventListener(() =>
    watchNetwork((isConnected) => {
      if (isConnected !== onlineManager.isOnline()) void probeConnection();
    }),
  );
}
