import type {Entry} from '@group-fitness/domain/api/progress';
import {startTransition, useEffect, useMemo, useRef, useState} from 'react';
import {useQueueItems} from '../services/queue/items';
import {
  type EntryChange,
  entryChanges,
  withQueued,
} from '../services/queuedEntries';

const queuedChanges = (): EntryChange[] =>
  entryChanges(useQueueItems.getState().items);
const idsOf = (changes: EntryChange[]): string =>
  changes.map(({id}) => id).join();

/**
 * The server's entries with my queue laid over them. Much is drawn from these,
 * so they follow the queue in the background, after the tapped control has answered.
 */
export function useEntries(entries: Entry[] | undefined): Entry[] | undefined {
  const [changes, setChanges] = useState(queuedChanges);
  const followed = useRef(changes);
  useEffect(() => {
    const follow = (): void => {
      const latest = queuedChanges();
      if (idsOf(latest) !== idsOf(followed.current))
        startTransition(() => setChanges(latest));
      followed.current = latest;
    };
    follow();
    return useQueueItems.subscribe(follow);
  }, []);
  return useMemo(
    () => entries && withQueued(entries, changes),
    [entries, changes],
  );
}
