// Each read that opts in is one entry on disk, so that a change writes only itself.
import {CACHED_SCHEDULE_DAYS} from '@group-fitness/domain/schedule';
import {DAY} from '@group-fitness/domain/time';
import {hashKey, type Query} from '@tanstack/react-query';
import {coalescing} from '../utils/turns';
import {CACHE_UPGRADES, type SavedRead} from './cacheUpgrades';
import {accountPrefix, disk, inBackground} from './disk';
import {queryClient} from './queryClient';
import {upgraded, versionAfter} from './upgrade';

const REST_BETWEEN_SAVES = 100;

const cache = queryClient.getQueryCache();
const coalesce = coalescing(REST_BETWEEN_SAVES);
let owner: string | null = null;

const prefixOf = (accountId: string): string =>
  `${accountPrefix(accountId)}cache.`;

/** Brings the disk in line with what the cache now holds for this read. */
export async function saveToDisk({queryHash}: Query): Promise<void> {
  if (!owner) return;
  const key = prefixOf(owner) + queryHash;
  const query = cache.get(queryHash);
  if (!query?.meta?.saved || query.state.data === undefined)
    return disk.remove(key);
  const {queryKey, meta, state} = query;
  const entry: SavedRead = {
    version: versionAfter(CACHE_UPGRADES),
    queryKey,
    meta,
    data: state.data,
    updatedAt: state.dataUpdatedAt,
  };
  await disk.write(key, entry);
}

cache.subscribe(event => {
  const query = event.query as Query;
  const changed =
    event.type === 'removed' ||
    (event.type === 'updated' &&
      ['success', 'setState'].includes(event.action.type));
  if (owner && changed && query.meta?.saved) {
    coalesce(query.queryHash, () => saveToDisk(query));
  }
});

/** Reads with parameters would pile up, one for each class ever opened. */
function isWorthKeeping({queryKey, updatedAt}: SavedRead): boolean {
  const hasParameters = queryKey
    .slice(1)
    .some(part => Object.keys(part ?? {}).length > 0);
  const isOld = Date.now() - updatedAt > CACHED_SCHEDULE_DAYS * DAY;
  return !(hasParameters && isOld);
}

/** Fills the cache from this account's entries, and saves its changes from then on. */
export async function openCache(accountId: string): Promise<void> {
  for (const stored of await disk.readUnder<SavedRead>(prefixOf(accountId))) {
    const entry = upgraded(stored, CACHE_UPGRADES);
    if (entry && isWorthKeeping(entry)) {
      const {queryKey, meta, data, updatedAt} = entry;
      const query = cache.build(
        queryClient,
        queryClient.defaultQueryOptions({queryKey, meta, gcTime: Infinity}),
      );
      query.setData(data, {updatedAt, manual: true});
      query.invalidate();
    } else {
      inBackground(disk.remove(prefixOf(accountId) + hashKey(stored.queryKey)));
    }
  }
  owner = accountId;
}

/** Empties the cache in memory and leaves the disk alone. */
export function closeCache(): void {
  owner = null;
  queryClient.clear();
}
