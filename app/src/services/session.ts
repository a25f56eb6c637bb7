import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { dayIn, dayNumber } from '@timesheet/domain/calendar/dates';
import type { Me } from '@timesheet/domain/members/contract';
import { create } from 'zustand';
import { tokenStore } from './token-store';

interface Session {
  token: string | null;
  me: Me | null;
  /** By how many days the server's today was ahead of this device's, for a device whose clock is wrong. */
  clockError: number;
  /** Whether the server, rather than the user, ended the last session. */
  wasEnded: boolean;
}

const signedOut: Session = { token: null, me: null, clockError: 0, wasEnded: false };
const userPrefix = 'user/';

export const useSession = create<Session>(() => signedOut);

/** Storage that is wiped at sign-out, for anything that came from the user or their company. */
export const userStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(userPrefix + key),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(userPrefix + key),
  async setItem(key: string, value: string): Promise<void> {
    // A delayed write must not bring anything back after the wipe.
    if (useSession.getState().token) await AsyncStorage.setItem(userPrefix + key, value);
  },
};

async function wipeUserStorage(): Promise<void> {
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(userPrefix)));
}

export async function restoreSession(): Promise<void> {
  const [token, stored] = await Promise.all([tokenStore.read(), userStorage.getItem('session')]);
  useSession.setState(
    token && stored ? { ...signedOut, ...(JSON.parse(stored) as Partial<Session>), token } : signedOut,
  );
}

export async function rememberMe(fresh: Me): Promise<void> {
  const me = replaceEqualDeep(useSession.getState().me, fresh);
  const clockError = dayNumber(me.today) - dayNumber(dayIn(me.company.time_zone, new Date()));
  useSession.setState({ me, clockError });
  await userStorage.setItem('session', JSON.stringify({ me, clockError }));
}

export async function beginSession(token: string, me: Me): Promise<void> {
  await Promise.all([tokenStore.write(token), wipeUserStorage()]);
  useSession.setState({ ...signedOut, token });
  await rememberMe(me);
}

export async function forgetSession({ wasEnded = false } = {}): Promise<void> {
  useSession.setState({ ...signedOut, wasEnded });
  await Promise.all([tokenStore.clear(), wipeUserStorage()]);
}
