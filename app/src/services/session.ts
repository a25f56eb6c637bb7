import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { hasLostBox, hiddenModules } from '@timesheet/domain/access/permissions';
import { dayIn, dayNumber } from '@timesheet/domain/calendar/dates';
import type { Me } from '@timesheet/domain/members/contract';
import { create } from 'zustand';
import { noteLooseEnd } from './loose-ends';
import { whileUnstacked } from './overlays';
import { keysUnder } from './stored-keys';
import { tokenStore } from './token-store';

export interface Session {
  token: string | null;
  me: Me | null;
  /** By how many days the server's today was ahead of this device's, for a device whose clock is wrong. */
  clockError: number;
  /** When a module was last taken away in this session. What was loaded until then is dropped. */
  narrowedAt: number;
  /** Whether the server, rather than the user, ended the last session. */
  wasEnded: boolean;
  /** Sign in says so, until someone does. */
  companyWasDeleted: boolean;
}

const signedOut: Session = {
  token: null,
  me: null,
  clockError: 0,
  narrowedAt: 0,
  wasEnded: false,
  companyWasDeleted: false,
};
const userPrefix = 'user/';
export const cacheKey = 'cache';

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
  await AsyncStorage.multiRemove(await keysUnder(userPrefix));
}

async function readSession(): Promise<Session> {
  const [token, stored] = await Promise.all([tokenStore.read(), userStorage.getItem('session')]);
  return token && stored ? { ...signedOut, ...(JSON.parse(stored) as Partial<Session>), token } : signedOut;
}

export async function restoreSession(): Promise<void> {
  const session = await readSession();
  // Half a session is what an interrupted sign-out leaves, or an iPhone's keychain after a reinstall.
  if (session.token) useSession.setState(session);
  else await forgetSession();
}

/** A browser's tabs share their storage, so signing in or out in one does so in all. Gives a way to stop. */
export const followOtherWindows = (): (() => void) =>
  tokenStore.watch(async () => {
    const session = await readSession();
    if (session.token === useSession.getState().token) return;
    useSession.setState(session);
    // This window may have stored something since the other one wiped.
    if (!(await tokenStore.read())) await wipeUserStorage();
  });

export async function rememberMe(fresh: Me): Promise<void> {
  const known = useSession.getState();
  const isNarrower =
    known.me !== null &&
    (hiddenModules(known.me.permissions, fresh.permissions).length > 0 || hasLostBox(known.me, fresh));
  const remembered = {
    me: replaceEqualDeep(known.me, fresh),
    clockError: dayNumber(fresh.today) - dayNumber(dayIn(fresh.company.time_zone, new Date())),
    narrowedAt: isNarrower ? Date.now() : known.narrowedAt,
  };
  if (isNarrower) {
    await whileUnstacked(() => useSession.getState().token === known.token && useSession.setState(remembered));
    await userStorage.removeItem(cacheKey);
  } else useSession.setState(remembered);
  await userStorage.setItem('session', JSON.stringify(remembered));
}

export async function beginSession(token: string, me: Me): Promise<void> {
  await wipeUserStorage();
  await tokenStore.write(token);
  useSession.setState({ ...signedOut, token });
  await rememberMe(me);
}

export async function forgetSession({ wasEnded = false } = {}): Promise<void> {
  const { me } = useSession.getState();
  if (wasEnded && me) await noteLooseEnd('company', me.company.id);
  await whileUnstacked(() => useSession.setState({ ...signedOut, wasEnded }));
  await Promise.all([tokenStore.clear(), wipeUserStorage()]);
}
