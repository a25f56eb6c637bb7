import { readServerAddress } from '@timesheet/domain/members/addresses';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { usePreferences } from './preferences';

/** The web app belongs to the server that serves it. */
export const choosesServer = Platform.OS !== 'web';

/** `API_URL`, if the app was built with one. */
export const configuredUrl = (): string | undefined => readServerAddress(Constants.expoConfig?.extra?.apiUrl ?? '');

/** Else the web app's own origin, or the computer that serves a development build. A store build may have none. */
export function defaultUrl(): string {
  if (!choosesServer) return configuredUrl() ?? `${location.origin}/api`;
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return configuredUrl() ?? (developmentHost ? `http://${developmentHost}:3000/api` : '');
}

export function apiUrl(): string {
  const { server } = usePreferences.getState();
  return server?.isChosen ? server.url : defaultUrl();
}
