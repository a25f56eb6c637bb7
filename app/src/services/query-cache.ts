import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { shallow } from 'zustand/shallow';
import { ApiError } from './api-error';
import { cacheKey, userStorage, useSession, type Session } from './session';

const mostStoredCharacters = 1_000_000;
const freshFor = 1000;
const storedFor = 14 * 24 * 60 * 60 * 1000;

/** Changes with the user. A cache from another scope is thrown away. */
export const scopeOf = ({ me }: Session): string =>
  JSON.stringify(me && [Constants.expoConfig?.version, me.user_id, me.company.id, me.role]);

export const isCurrentScope = (scope: string): boolean => scopeOf(useSession.getState()) === scope;

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        staleTime: freshFor,
        gcTime: storedFor,
        // `refreshing.ts` first asks whether anything has changed.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
    },
  });

const isFromWiderAccess = ({ dataUpdatedAt }: { dataUpdatedAt: number }): boolean =>
  dataUpdatedAt <= useSession.getState().narrowedAt;

/**
 * After a module is taken away, any answer may hold amounts that are now hidden. Those in view are replaced in place, so
 * that an open form stays. One that cannot be replaced goes too.
 */
export async function dropWiderAnswers(client: QueryClient): Promise<void> {
  await client.cancelQueries();
  await client.resetQueries({ type: 'inactive' });
  await client.invalidateQueries();
  await client.resetQueries({ predicate: ({ state }) => state.data !== undefined && isFromWiderAccess(state) });
}

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const storable = ({ clientState }: PersistedClient): PersistedClient['clientState']['queries'] =>
  clientState.queries.filter(({ state }) => !isFromWiderAccess(state));

/** Keeps the most recently loaded answers that fit, and only the first page of a long list. */
function serializeRecent(cache: PersistedClient): string {
  let room = mostStoredCharacters;
  const queries = storable(cache)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state, ...query }) => {
      const data = isPaged(state.data)
        ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
        : state.data;
      // Stored as stale, so that a restart shows it at once and then loads it afresh.
      const stale = { ...state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
      const json = JSON.stringify({ ...query, state: stale });
      if (json.length > room) return [];
      room -= json.length;
      return [json];
    });
  // Joined as text, so that each answer is written out only once.
  const state = `{"mutations":[],"queries":[${queries.join()}]}`;
  return `{"buster":${JSON.stringify(cache.buster)},"timestamp":${cache.timestamp},"clientState":${state}}`;
}

export function persistenceFor(scope: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  async function setItem(key: string, value: string): Promise<void> {
    if (isCurrentScope(scope)) await userStorage.setItem(key, value);
  }
  const persister = createAsyncStoragePersister({
    key: cacheKey,
    storage: { ...userStorage, setItem },
    // Data arrives just as a screen is being drawn, and storing it can wait.
    serialize: (cache) => new Promise((resolve) => setTimeout(() => resolve(serializeRecent(cache)), 700)),
  });
  // Most refreshes bring what is stored already, and an answer that has not changed stays the same object.
  let stored: unknown[] | undefined;
  function persistClient(cache: PersistedClient): ReturnType<typeof persister.persistClient> {
    const answers = storable(cache).map(({ state }) => state.data);
    if (shallow(answers, stored)) return undefined;
    stored = answers;
    return persister.persistClient(cache);
  }
  return {
    buster: scope,
    maxAge: storedFor,
    persister: { ...persister, persistClient },
    // By default a query is dropped once a refetch fails, which is just when it is needed.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && !(state.error instanceof ApiError && state.error.isGone),
    },
  };
}
