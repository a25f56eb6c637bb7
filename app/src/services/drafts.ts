// What was entered and is not known to be saved. It belongs to one user, and outlasts a sign-in that the server ends.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Day, Month } from '@timesheet/domain/calendar/dates';
import type { Ticks } from '@timesheet/domain/timesheet/crew-draft';
import type { Paint } from '@timesheet/domain/timesheet/painting';
import { create } from 'zustand';
import { userStorage, useSession, type Session } from './session';
import { watchStorage } from './storage-events';
import type { Write } from './write';

export interface CrewDraft {
  ticks: Ticks;
  projectId: string | null;
  /** By staff id, to name someone who is deleted meanwhile. */
  names?: Record<string, string>;
}

/** Each is stored under a key of its own, so that two windows never write over each other's dates. */
export interface Drafts {
  [date: `crew/${Day}`]: CrewDraft | undefined;
  [month: `paint/${Month}`]: Paint | undefined;
  [key: `write/${string}`]: Write | undefined;
  /** The project last chosen, which a new draft starts with. */
  site?: string | null;
}

/** `prefix` is set once the signed-in user's drafts are read. */
export const useDrafts = create<{ prefix?: string; drafts: Drafts }>(() => ({ drafts: {} }));

const prefixOf = ({ me }: Session): string | undefined => (me ? `drafts/${me.company.id}/${me.user_id}/` : undefined);

const remember = (name: string, value: unknown): void =>
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: value } }));

/** One user's drafts, also after someone else has signed in. */
export interface Shelf {
  /** From the storage, where another window's change is seen first. */
  get<Name extends keyof Drafts>(name: Name): Promise<Drafts[Name]>;
  set<Name extends keyof Drafts>(name: Name, value: Drafts[Name], options?: { inMemoryOnly: boolean }): Promise<void>;
}

/** What the storage may not or could not take lasts while the app runs. */
const inMemory = new Map<string, unknown>();

export function draftShelf(): Shelf {
  const { prefix } = useDrafts.getState();
  return {
    get: async (name) =>
      prefix &&
      (inMemory.get(prefix + name) ?? JSON.parse((await AsyncStorage.getItem(prefix + name)) ?? 'null') ?? undefined),
    async set(name, value, options) {
      if (!prefix) return;
      const key = prefix + name;
      if (prefix === useDrafts.getState().prefix) remember(name, value);
      inMemory.delete(key);
      if (value === undefined) await AsyncStorage.removeItem(key);
      else if (options?.inMemoryOnly) inMemory.set(key, value);
      else await AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => inMemory.set(key, value));
    },
  };
}

export const setDraft = <Name extends keyof Drafts>(name: Name, value: Drafts[Name]): void =>
  void draftShelf().set(name, value);

/** The dates or months that have a draft, oldest first. */
export const drafted = (drafts: Drafts, kind: 'crew' | 'paint'): string[] =>
  Object.entries(drafts)
    .flatMap(([name, draft]) => (draft && name.startsWith(`${kind}/`) ? name.slice(kind.length + 1) : []))
    .sort();

const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function discardAllDrafts(): Promise<void> {
  const { prefix } = useDrafts.getState();
  inMemory.clear();
  if (prefix) await AsyncStorage.multiRemove(await keysUnder(prefix));
}

/** Version 0.1.0 kept all dates under one key, among what a sign-out wipes. */
async function moveFirstFormat(prefix: string): Promise<void> {
  const stored = await userStorage.getItem('crew-drafts');
  if (!stored) return;
  const { byDate, projectId } = JSON.parse(stored) as { byDate: Record<Day, CrewDraft>; projectId: string | null };
  const moved = Object.entries(byDate).map(([date, draft]): [string, string] => [
    `${prefix}crew/${date}`,
    JSON.stringify(draft),
  ]);
  await AsyncStorage.multiSet([...moved, [`${prefix}site`, JSON.stringify(projectId)]]);
  await userStorage.removeItem('crew-drafts');
}

async function read(prefix: string | undefined): Promise<void> {
  useDrafts.setState({ prefix: undefined, drafts: {} });
  if (!prefix) return;
  await moveFirstFormat(prefix);
  const stored = await AsyncStorage.multiGet(await keysUnder(prefix));
  const drafts = Object.fromEntries(
    stored.map(([key, value]) => [key.slice(prefix.length), JSON.parse(value ?? 'null')]),
  );
  if (prefix === prefixOf(useSession.getState())) useDrafts.setState({ prefix, drafts });
}

useSession.subscribe((session, before) => prefixOf(session) !== prefixOf(before) && read(prefixOf(session)));
void read(prefixOf(useSession.getState()));

watchStorage((key, value) => {
  const { prefix } = useDrafts.getState();
  if (prefix && key.startsWith(prefix))
    remember(key.slice(prefix.length), value === null ? undefined : JSON.parse(value));
});
