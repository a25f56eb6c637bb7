// What was entered and is not known to be saved. It belongs to one user, and outlasts a sign-in that the server ends.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Day, Month } from '@timesheet/domain/calendar/dates';
import type { Paint } from '@timesheet/domain/timesheet/painting';
import type { WaitingDay } from '@timesheet/domain/timesheet/waiting-days';
import { create } from 'zustand';
import { moveOldDrafts } from './old-drafts';
import { useSession, type Session } from './session';
import { watchStorage } from './storage-events';
import { keysUnder } from './stored-keys';
import type { Write } from './write';

export interface CrewDraft extends WaitingDay {
  /** By staff id, to name someone who is deleted meanwhile. */
  names: Record<string, string>;
}

/** Each is stored under a key of its own, so that two windows never write over each other's dates. */
export interface Drafts {
  [dateAndSite: `crew/${Day}/${string}`]: CrewDraft | undefined;
  [month: `paint/${Month}`]: Paint | undefined;
  [key: `write/${string}`]: Write | undefined;
  /** The site whose form was open last. */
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
  /** Says whether the value will outlast the app. */
  set<Name extends keyof Drafts>(
    name: Name,
    value: Drafts[Name],
    options?: { inMemoryOnly: boolean },
  ): Promise<boolean>;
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
      if (!prefix) return false;
      const key = prefix + name;
      if (prefix === useDrafts.getState().prefix) remember(name, value);
      inMemory.delete(key);
      if (value === undefined) await AsyncStorage.removeItem(key);
      else if (options?.inMemoryOnly) inMemory.set(key, value);
      else await AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => inMemory.set(key, value));
      return !inMemory.has(key);
    },
  };
}

export const setDraft = <Name extends keyof Drafts>(name: Name, value: Drafts[Name]): void =>
  void draftShelf().set(name, value);

/** Oldest first. */
const namesUnder = (drafts: Drafts, kind: string): string[] =>
  Object.entries(drafts)
    .flatMap(([name, draft]) => (draft && name.startsWith(`${kind}/`) ? name : []))
    .sort();

export const crewDraftName = ({ date, site }: Pick<CrewDraft, 'date' | 'site'>): `crew/${Day}/${string}` =>
  `crew/${date}/${site ?? 'none'}`;

export const crewDrafts = (drafts: Drafts): CrewDraft[] =>
  // A tab of the last release may still write its own kind, which the next launch moves.
  namesUnder(drafts, 'crew')
    .map((name) => drafts[name as `crew/${Day}/${string}`] as CrewDraft)
    .filter(({ date }) => date);

export const paintedMonths = (drafts: Drafts): Month[] =>
  namesUnder(drafts, 'paint').map((name) => name.slice('paint/'.length));

export async function discardAllDrafts(): Promise<void> {
  const { prefix } = useDrafts.getState();
  inMemory.clear();
  if (prefix) await AsyncStorage.multiRemove(await keysUnder(prefix));
}

export const companiesWithDrafts = async (): Promise<string[]> =>
  (await keysUnder('drafts/')).flatMap((key) => key.split('/')[1] ?? []);

/** Every user's. */
export async function discardCompanyDrafts(company: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(`drafts/${company}/`));
}

/** What is stored for that date and site already is newer, and wins. */
async function addToStored(prefix: string, { date, site, ticks, names }: CrewDraft): Promise<void> {
  const key = prefix + crewDraftName({ date, site });
  const newer = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as CrewDraft | null;
  const draft: CrewDraft = { date, site, ticks: { ...ticks, ...newer?.ticks }, names: { ...names, ...newer?.names } };
  await AsyncStorage.setItem(key, JSON.stringify(draft));
}

async function read(prefix: string | undefined): Promise<void> {
  useDrafts.setState({ prefix: undefined, drafts: {} });
  if (!prefix) return;
  const keys = await keysUnder(prefix);
  const hasMoved = await moveOldDrafts(prefix, keys, (draft) => addToStored(prefix, draft));
  const stored = await AsyncStorage.multiGet(hasMoved ? await keysUnder(prefix) : keys);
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
