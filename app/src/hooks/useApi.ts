import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@timesheet/domain/api/route';
import { useMemo } from 'react';
import { pageCall, send, sendForAllPages, type Call } from '@/services/api';
import { ApiError } from '@/services/api-error';

/** Server data for a screen. The last loaded answer stays readable offline and after a failed refresh. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: ApiError | null;
  /** Whether a request is under way. */
  isLoading: boolean;
  /** With `keepPrevious`: the data answers the request before this one. */
  isPrevious: boolean;
  reload(): void;
}

export interface PagedList<Answer extends Page<unknown>> extends Loadable<Answer['items']> {
  /** For what an answer holds beside its items. */
  firstPage: Answer | undefined;
  loadMore(): void;
}

interface Options {
  /** Shows the last answer while the next one loads, as when a filter changes. */
  keepPrevious?: boolean;
}

/** Anything falsy in place of a call loads nothing. */
type MaybeCall<Answer> = Call<Answer> | false | null | undefined | '';

const keyOf = (shape: string, request: MaybeCall<unknown>): QueryKey =>
  request ? [request.route.path, shape, request.id ?? null, request.query ?? request.body ?? {}] : [shape];

type Result<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching' | 'isPlaceholderData' | 'isPaused'> & {
  refetch(): unknown;
};

function loadable<Data>(result: Result<Data>): Loadable<Data> {
  const error = result.error && ApiError.from(result.error);
  // What is gone or no longer permitted must not linger, nor may another request's answer stand in for good.
  const isGone =
    error?.code === 'not_found' || error?.code === 'not_permitted' || (result.isPlaceholderData && result.isPaused);
  return {
    data: isGone ? undefined : result.data,
    error,
    isLoading: result.isFetching,
    isPrevious: result.isPlaceholderData,
    reload: () => void result.refetch(),
  };
}

/** Screens under the top one stay mounted; they catch up when they are shown again. */
function useQueryOptions({ keepPrevious }: Options): {
  subscribed: boolean;
  placeholderData?: typeof keepPreviousData;
} {
  return { subscribed: useIsFocused(), placeholderData: keepPrevious ? keepPreviousData : undefined };
}

export function useApi<Answer>(request: MaybeCall<Answer>, options: Options = {}): Loadable<Answer> {
  const queryFn = request ? () => send(request) : skipToken;
  return loadable<Answer>(useQuery({ queryKey: keyOf('one', request), queryFn, ...useQueryOptions(options) }));
}

/** Every row of a list that is searched and sorted on the device: people, accounts, projects. */
export function useAll<Row>(request: MaybeCall<Page<Row>>, options: Options = {}): Loadable<Row[]> {
  const queryFn = request ? async () => (await sendForAllPages(request)).items : skipToken;
  return loadable<Row[]>(useQuery({ queryKey: keyOf('all', request), queryFn, ...useQueryOptions(options) }));
}

/** A list that grows with the years, loaded as it is scrolled. */
export function usePages<Answer extends Page<unknown>>(
  request: Call<Answer>,
  options: Options = {},
): PagedList<Answer> {
  const result = useInfiniteQuery({
    queryKey: keyOf('pages', request),
    queryFn: ({ pageParam }) => send(pageCall(request, pageParam, 50)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    ...useQueryOptions(options),
  });
  const { data, ...state } = loadable(result);
  return {
    ...state,
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    firstPage: data?.pages[0],
    loadMore() {
      if (result.hasNextPage && !result.isFetching && !result.isError) void result.fetchNextPage();
    },
  };
}
