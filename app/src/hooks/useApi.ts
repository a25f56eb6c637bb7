import { useNavigation } from '@react-navigation/native';
import {
  QueryClient,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@timesheet/domain/api/route';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { pageCall, send, sendForAllPages, type Call } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { onAnswers, refreshWhenDrawn, together } from '@/services/refreshing';
import { useHeldAnswer } from './useHeldFigures';

/** Server data for a screen. The last loaded answer stays readable offline and after a failed refresh. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: ApiError | null;
  /** Whether a request is under way. */
  isLoading: boolean;
  reload(): void;
}

export interface PagedList<Answer extends Page<unknown>> extends Loadable<Answer['items']> {
  /** For what an answer holds beside its items. */
  firstPage: Answer | undefined;
  hasMore: boolean;
  loadMore(): void;
}

/** Anything falsy in place of a call loads nothing. */
type MaybeCall<Answer> = Call<Answer> | false | null | undefined | '';

const keyOf = (shape: string, request: MaybeCall<unknown>): QueryKey =>
  request ? [request.route.path, shape, request.id ?? null, request.query ?? request.body ?? {}] : [shape];

type Result<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
  refetch(): unknown;
};

function useLoadable<Data>(queryKey: QueryKey, result: Result<Data>): Loadable<Data> {
  const held = useHeldAnswer<Data>(queryKey);
  const error = result.error && ApiError.from(result.error);
  return {
    // What is gone or no longer permitted must not linger.
    data: held ?? (error?.isGone ? undefined : result.data),
    error,
    // A getter, so that only the screens that ask are drawn again at each refresh.
    get isLoading() {
      return result.isFetching;
    },
    reload: () => void result.refetch(),
  };
}

interface QueryOptions {
  queryKey: QueryKey;
  enabled(query: { state: { status: string } }): boolean;
}

/** Screens out of view load only what they have never had. They catch up when they are shown, without being drawn again for it. */
function useQueryOptions(queryKey: QueryKey): QueryOptions {
  const navigation = useNavigation();
  const client = useQueryClient();
  useEffect(() => navigation.addListener('focus', () => refreshWhenDrawn(client)), [navigation, client]);
  // Draws the answers that came together in one pass.
  useSyncExternalStore(onAnswers, () => client.getQueryData(queryKey));
  return {
    queryKey,
    enabled: ({ state }) => navigation.isFocused() || state.status === 'pending',
  };
}

/** A record's page opens at once from its row in the list that led to it. */
function listedRow(client: QueryClient, request: MaybeCall<unknown>): unknown {
  if (!request || !request.route.path.endsWith('/:id')) return undefined;
  const list = { route: { ...request.route, path: request.route.path.slice(0, -'/:id'.length) } };
  return client.getQueryData<{ id: string }[]>(keyOf('all', list))?.find(({ id }) => id === request.id);
}

export function useApi<Answer>(request: MaybeCall<Answer>): Loadable<Answer> {
  const queryFn = request
    ? (query: QueryFunctionContext) => together(query, (onRevision) => send(request, { onRevision }))
    : skipToken;
  const client = useQueryClient();
  const placeholderData = (() => listedRow(client, request)) as () => undefined;
  const key = keyOf('one', request);
  return useLoadable<Answer>(key, useQuery({ queryFn, placeholderData, ...useQueryOptions(key) }));
}

/** Every row of a list that is searched and sorted on the device: people, accounts, projects. */
export function useAll<Row>(request: MaybeCall<Page<Row>>): Loadable<Row[]> {
  const queryFn = request
    ? async (query: QueryFunctionContext) =>
        (await together(query, (onRevision) => sendForAllPages(request, { onRevision }))).items
    : skipToken;
  const key = keyOf('all', request);
  return useLoadable<Row[]>(key, useQuery({ queryFn, ...useQueryOptions(key) }));
}

/** Several whole lists as one answer. None loads nothing. */
export function useAllOfEach<Row>(requests: Call<Page<Row>>[]): Loadable<Row[][]> {
  const queryFn = (query: QueryFunctionContext): Promise<Row[][]> =>
    together(query, (onRevision) =>
      Promise.all(requests.map(async (request) => (await sendForAllPages(request, { onRevision })).items)),
    );
  const key = requests.map((request) => keyOf('each', request));
  return useLoadable(key, useQuery({ queryFn: requests.length > 0 ? queryFn : skipToken, ...useQueryOptions(key) }));
}

/** A list that grows with the years, loaded as it is scrolled. */
export function usePages<Answer extends Page<unknown>>(request: Call<Answer>): PagedList<Answer> {
  const key = keyOf('pages', request);
  const result = useInfiniteQuery({
    // A list is as old as its first page.
    queryFn: (query) =>
      together(query, (onRevision) =>
        send(pageCall(request, query.pageParam, 50), query.pageParam ? {} : { onRevision }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    ...useQueryOptions(key),
  });
  const paged = useLoadable(key, result);
  const pages = paged.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  // Assigned rather than spread, which would read `isLoading`.
  return Object.assign(paged, {
    data: items,
    firstPage: paged.data?.pages[0],
    hasMore: Boolean(pages?.at(-1)?.next_cursor),
    loadMore() {
      if (result.hasNextPage && !result.isError) void result.fetchNextPage({ cancelRefetch: false });
    },
  });
}

interface LastLoaded {
  /** What `useApi` last got for this call. */
  answer<Answer>(request: Call<Answer>): Answer;
  /** What `usePages` last got, as one page. */
  list<Answer extends Page<unknown>>(request: Call<Answer>): Answer;
}

/** For an export without a connection. Both throw unless the whole answer is on this device. */
export function useLastLoaded(): LastLoaded {
  const client = useQueryClient();
  function read<Data>(key: QueryKey): Data {
    const state = client.getQueryState<Data>(key);
    if (!state?.data || (state.error && ApiError.from(state.error).isGone)) throw new ApiError('no_answer');
    return state.data;
  }
  return {
    answer: (request) => read(keyOf('one', request)),
    list<Answer extends Page<unknown>>(request: Call<Answer>): Answer {
      const { pages } = read<InfiniteData<Answer>>(keyOf('pages', request));
      if (!pages[0] || pages.at(-1)?.next_cursor) throw new ApiError('no_answer');
      return { ...pages[0], items: pages.flatMap((page) => page.items), next_cursor: null };
    },
  };
}
