import type { Answer, Endpoint, Sent } from '@aplomb/domain/api/endpoint';
import type { Page } from '@aplomb/domain/api/paging';
import type { Topic } from '@aplomb/domain/notifications/live';
import {
  keepPreviousData,
  QueryClient,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { describeFailure } from './failure';
import { call } from './http';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { follows?: readonly Topic[] };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5000,
      retry: (failures, error) => failures < 1 && describeFailure(error).code === 'unreachable',
    },
    mutations: { networkMode: 'always' },
  },
});

/** What failed together is tried again together, so that one press mends a whole screen. */
export function retryFailed(): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );
}

/** The one place that builds query keys. Without an input, it matches every query of the endpoint. */
export function keyOf<E extends Endpoint>(endpoint: E, input?: Sent<E> | null): QueryKey {
  return input === undefined ? [endpoint.path] : [endpoint.path, input];
}

export function queryOf<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
): UseQueryOptions<Answer<E>> {
  return {
    queryKey: keyOf(endpoint, input),
    queryFn: ({ signal }) => call(endpoint, input, { signal }),
    meta: { follows: endpoint.follows },
  };
}

export interface Remote<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/**
 * Reads an endpoint. A null input waits. `keepPrevious` holds the last answer while the next loads.
 * `unchanging` is for reference data, which no change and no return to the app reads again.
 */
export function useRemote<E extends Endpoint>(
  endpoint: E,
  input: Sent<E> | null,
  { keepPrevious = false, unchanging = false } = {},
): Remote<Answer<E>> {
  const { data, error, refetch } = useQuery({
    ...queryOf(endpoint, input as Sent<E>),
    enabled: input !== null,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...(unchanging && { staleTime: 'static' }),
  });
  return { data, error, refetch };
}

export interface RemoteList<Item> extends Remote<Item[]> {
  /** The items answer an earlier input, and stand in while the new one loads. */
  outdated?: boolean;
  hasMore: boolean;
  loadMore(): void;
}

type ListEndpoint = Endpoint<z.ZodType, z.ZodType<Page<unknown>>>;

export function useRemoteList<E extends ListEndpoint>(
  endpoint: E,
  input: Sent<E>,
): RemoteList<Answer<E>['items'][number]> {
  const { data, error, refetch, hasNextPage, fetchNextPage, isPlaceholderData } = useInfiniteQuery({
    queryKey: [...keyOf(endpoint, input), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      call(endpoint, { ...(input as object), cursor: pageParam } as Sent<E>, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { follows: endpoint.follows },
  });
  return {
    data: data?.pages.flatMap((page) => page.items),
    error,
    refetch,
    outdated: isPlaceholderData,
    hasMore: hasNextPage,
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Makes a change, then refreshes what is on screen, so that no list is left behind. */
export async function change<E extends Endpoint>(endpoint: E, input: Sent<E>): Promise<Answer<E>> {
  try {
    return await call(endpoint, input);
  } finally {
    void queryClient.invalidateQueries();
  }
}
