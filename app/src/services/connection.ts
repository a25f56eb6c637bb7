import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { apiUrl } from './api-url';

const probeTimeout = 5000;
const probeInterval = 3000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;
let probesStarted = 0;

/** Online means that our server answers, which on an office network needs no internet. */
export async function probeConnection(): Promise<void> {
  const probe = ++probesStarted;
  clearTimeout(nextProbe);
  const isOnline = await axios.get(`${apiUrl}/health`, { timeout: probeTimeout }).then(
    ({ data }) => data?.status === 'ok',
    () => false,
  );
  // A slow answer must not overrule a later probe's.
  if (probe !== probesStarted) return;
  onlineManager.setOnline(isOnline);
  if (!isOnline) nextProbe = setTimeout(probeConnection, probeInterval);
}

export function watchConnection(): void {
  // Left on, NetInfo would test the connection against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== onlineManager.isOnline()) void probeConnection();
    }),
  );
}
