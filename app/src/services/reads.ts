// The key of a read is [route, params, query], so that a route's name finds all of its reads.
import type {ReadRoute} from '@group-fitness/domain/api/routes';
import {limits} from '@group-fitness/domain/limits';
import {
  type DataTag,
  type InfiniteData,
  infiniteQueryOptions,
  queryOptions,
  type UnusedSkipTokenInfiniteOptions,
  type UnusedSkipTokenOptions,
} from '@tanstack/react-query';
import {type Address, type Reply, send} from './http';

export type ReadKey = readonly [
  route: ReadRoute,
  params: Record<string, string>,
  query: object,
];

interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

type ListRoute = {
  [R in ReadRoute]: Reply<R> extends Page ? R : never;
}[ReadRoute];

interface Keeping {
  /** Keeps it on disk, to open offline. Never for photos. */
  saved?: boolean;
}

type Input<R extends ReadRoute> =
  object extends Address<R>
    ? [(Address<R> & Keeping)?]
    : [Address<R> & Keeping];

export type Read<Data> = UnusedSkipTokenOptions<Data, Error, Data, ReadKey> & {
  queryKey: DataTag<ReadKey, Data, Error>;
};

export type PagedRead<Data> = UnusedSkipTokenInfiniteOptions<
  Data,
  Error,
  InfiniteData<Data>,
  ReadKey,
  string | undefined
> & {
  queryKey: DataTag<ReadKey, InfiniteData<Data>, Error>;
};

function basics(route: ReadRoute, input: unknown, shape?: 'one' | 'allPages') {
  const {
    params = {},
    query = {},
    saved = false,
  } = (input ?? {}) as Keeping & {params?: ReadKey[1]; query?: object};
  const queryKey: ReadKey = [route, params, query];
  return {queryKey, meta: {saved, shape}, ...(saved && {gcTime: Infinity})};
}

export function fetchOne(
  [route, params, query]: ReadKey,
  paging?: {cursor?: string; limit?: number},
): Promise<unknown> {
  return send(route, {params, query: {...query, ...paging}});
}

export async function fetchAllPages(key: ReadKey): Promise<Page> {
  const limit = limits.pageSize.max;
  let all = (await fetchOne(key, {limit})) as Page;
  while (all.nextCursor !== null) {
    const page = (await fetchOne(key, {limit, cursor: all.nextCursor})) as Page;
    all = {...page, items: [...all.items, ...page.items]};
  }
  return all;
}

/** One response, for `useQuery`. */
export function read<R extends ReadRoute>(
  route: R,
  ...[input]: Input<R>
): Read<Reply<R>> {
  return queryOptions({
    ...basics(route, input, 'one'),
    queryFn: ({queryKey}) => fetchOne(queryKey) as Promise<Reply<R>>,
  });
}

/** A list of bounded length with all of its pages as one, for `useQuery`. */
export function readAll<R extends ListRoute>(
  route: R,
  ...[input]: Input<R>
): Read<Reply<R>> {
  return queryOptions({
    ...basics(route, input, 'allPages'),
    queryFn: ({queryKey}) => fetchAllPages(queryKey) as Promise<Reply<R>>,
  });
}

/** A list that loads as it scrolls, for `useInfiniteQuery`. */
export function readPages<R extends ListRoute>(
  route: R,
  ...[input]: Input<R>
): PagedRead<Reply<R>> {
  return infiniteQueryOptions({
    ...basics(route, input),
    queryFn: ({queryKey, pageParam}) =>
      fetchOne(queryKey, {cursor: pageParam}) as Promise<Reply<R>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => (page as Page).nextCursor,
  });
}

/** The items of the pages loaded so far. */
export function itemsOf<Item>(
  data: {pages: Page<Item>[]} | undefined,
): Item[] | undefined {
  return data?.pages.flatMap(page => page.items);
}
