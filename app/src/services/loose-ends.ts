// What is left to do after a sign-in has ended. It is stored, since there may be no connection until a later launch.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keysUnder } from './stored-keys';

/** By id: a session that the server has yet to end, or a company that may have been deleted. */
export type LooseEnd = 'session' | 'company';

const prefixOf = (kind: LooseEnd): string => `ended/${kind}/`;

/** A full storage must not stop a sign-out. */
export const noteLooseEnd = (kind: LooseEnd, id: string): Promise<void> =>
  AsyncStorage.setItem(prefixOf(kind) + id, '1').catch(() => undefined);

export const dropLooseEnd = (kind: LooseEnd, id: string): Promise<void> => AsyncStorage.removeItem(prefixOf(kind) + id);

export const looseEnds = async (kind: LooseEnd): Promise<string[]> =>
  (await keysUnder(prefixOf(kind))).map((key) => key.slice(prefixOf(kind).length));
