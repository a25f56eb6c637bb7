// Which firm's server a phone talks to.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ErrorCode } from '@timesheet/domain/api/errors';
import { isInOffice, readServerAddress } from '@timesheet/domain/members/addresses';
import { Platform } from 'react-native';
import { apiUrl, choosesServer, defaultUrl } from './api-url';
import { askHealth } from './connection';
import { preferencesKey, usePreferences } from './preferences';
import { forgetSession } from './session';
import { useHeldWrites } from './unresolved-writes';

/** Nothing from one server may reach another, so the token, cache, drafts and writes go before the address changes. */
async function moveTo(url: string): Promise<void> {
  const last = usePreferences.getState().server?.url ?? defaultUrl();
  if (last !== url) {
    useHeldWrites.setState({}, true);
    await forgetSession();
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key !== preferencesKey));
  }
  usePreferences.setState({ server: { url, isChosen: url !== defaultUrl() } });
}

/** At launch. A new build may name another server than the last one did. */
export async function settleServer(): Promise<void> {
  if (!choosesServer) return;
  // A build that names none keeps the last one's.
  await moveTo(apiUrl() || (usePreferences.getState().server?.url ?? ''));
}

/** An iPhone reaches an office network, also over HTTP, once its user allows that. Elsewhere a release build needs HTTPS. */
function whySilent(url: string): ErrorCode {
  if (Platform.OS === 'ios' && isInOffice(url)) return 'server_needs_local_network';
  return url.startsWith('http:') && !__DEV__ ? 'server_needs_https' : 'server_unreachable';
}

/** Checks a typed address, and makes it the server. Otherwise gives what is wrong with it. */
export async function connectTo(typed: string): Promise<ErrorCode | undefined> {
  const url = readServerAddress(typed);
  if (!url) return 'invalid_server';
  const health = await askHealth(url);
  if (health === 'silent') return whySilent(url);
  if (health !== 'ok') return health === 'unwell' ? 'database_unavailable' : 'not_our_server';
  await moveTo(url);
  return undefined;
}
