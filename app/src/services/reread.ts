import type {ReadRoute} from '@group-fitness/domain/api/routes';
import {hashKey, type Query, type QueryKey} from '@tanstack/react-query';
import {queryClient} from '../core/queryClient';
import {saveToDisk} from '../core/savedCache';
import {ApiError, codeOf, isWithdrawn} from '../utils/apiError';
import {coalescing} from '../utils/turns';
import {fetchAllPages, fetchOne, type ReadKey} from './reads';

/** All the reads of a route, or only those with these params. */
export type Stale = ReadRoute | readonly [ReadRoute, Record<string, string>];

export const REST_BETWEEN_REREADS = 400;

const cache = queryClient.getQueryCache();
const coalesce = coalescing(REST_BETWEEN_REREADS);
// A rush of votes or check-ins outdates whole routes on many phones at once.
const coalesceAndSlow = coalescing(
  REST_BETWEEN_REREADS,
  8 * REST_BETWEEN_REREADS,
);

const keyOf = (stale: Stale): QueryKey =>
  typeof stale === 'string' ? [stale] : stale;

async function invalidate(queryKey: QueryKey): Promise<void> {
  await Promise.all(
    cache.findAll({queryKey}).map(async query => {
      // react-query would settle for a first load that left before the change.
      if (
        query.state.data === undefined &&
        query.state.fetchStatus === 'fetching'
      ) {
        await Promise.allSettled([query.fetch()]);
      }
      await queryClient.invalidateQueries({
        queryKey: query.queryKey,
        exact: true,
      });
    }),
  );
}

/** Reads again what is on screen, and the rest when it is next shown. Never rejects. */
export async function reread(reads: readonly Stale[]): Promise<void> {
  await Promise.all(reads.map(keyOf).map(invalidate));
}

export function rereadEverything(): Promise<void> {
  return invalidate([]);
}

/** For events: a burst makes few requests, and one always follows the last event. */
export function rereadSoon(stale?: Stale): void {
  const key = stale ? keyOf(stale) : [];
  const soon = typeof stale === 'string' ? coalesceAndSlow : coalesce;
  soon(hashKey(key), () => invalidate(key));
}

const FETCHERS = {one: fetchOne, allPages: fetchAllPages};

/** Resolves only on an answer to a request that left after this call. */
async function fetchAfresh(query: Query): Promise<void> {
  const shape = query.meta?.shape;
  // A read restored from disk has no function until a screen asks for it.
  const queryFn =
    query.options.queryFn ??
    (shape && (() => FETCHERS[shape](query.queryKey as ReadKey)));
  if (!queryFn || !(query.meta?.saved || query.getObserversCount()))
    return cache.remove(query);

  await query.cancel({revert: true});
  let answered = false;
  const stop = cache.subscribe(event => {
    answered ||=
      event.query === query &&
      event.type === 'updated' &&
      event.action.type === 'success' &&
      !event.action.manual;
  });
  try {
    await query.fetch({...query.options, queryFn});
    if (!answered) throw new ApiError('unavailable');
  } catch (error) {
    if (!isWithdrawn(codeOf(error))) throw error;
  } finally {
    stop();
  }
}

/** Rejects unless every copy of these reads, on screen and on disk, is newer than this call. */
export async function rereadToDisk(reads: readonly Stale[]): Promise<void> {
  const queries = new Set(
    reads.flatMap(stale => cache.findAll({queryKey: keyOf(stale)})),
  );
  await Promise.all(
    [...queries].map(async query => {
      await fetchAfresh(query);
      await saveToDisk(query);
    }),
  );
}
