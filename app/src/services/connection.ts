import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { apiUrl } from './api-url';

const probeTimeout = 5000;
const probeInterval = 3000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Online means that our server answers, which on an office network needs no internet. */
export async function probeConnection(): Promise<void> {
  const isOnline = await axios.get(`${apiUrl}/health`, { timeout: probeTimeout }).then(
    () => true,
    () => false,
  );
  onlineManager.setOnline(isOnline);
  clearTimeout(nextProbe);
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
