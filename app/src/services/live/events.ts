import type {ClassEvent, LiveEvent} from '@group-fitness/domain/api/live';
import {
  READS_OF_A_CLASS,
  READS_WITH_COUNTS,
  readsOf,
} from '@group-fitness/domain/topics';
import {queryClient} from '../../core/queryClient';
import {patchClass} from '../classes.api';
import {rereadSoon} from '../reread';

/** `connected` follows each (re)connection, when events may have been missed. */
export type HeardEvent = LiveEvent | {type: 'connected'};

const listeners = new Set<(event: HeardEvent) => void>();

/** Returns a function that stops listening, so it suits `useEffect`. */
export function onLiveEvent(listener: (event: HeardEvent) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function applyClassEvent(event: ClassEvent): void {
  const {type, tribeId, classId, ...counts} = event;

  patchClass(classId, counts);
  READS_OF_A_CLASS.forEach(route => rereadSoon([route, {id: classId}]));

  // An answer already on its way may be older than this event.
  const underWay = READS_WITH_COUNTS.flatMap(route =>
    queryClient
      .getQueryCache()
      .findAll({queryKey: [route], fetchStatus: 'fetching'}),
  );
  for (const query of underWay) {
    void Promise.allSettled([query.fetch()]).then(() =>
      patchClass(classId, counts),
    );
  }
}

export function handleEvent(event: HeardEvent): void {
  if (event.type === 'connected') rereadSoon();
  else if (event.type === 'stale')
    event.routes.forEach(route => rereadSoon(route));
  else if (event.type === 'notice')
    readsOf(['inbox']).forEach(route => rereadSoon(route));
  else if ('classId' in event) applyClassEvent(event);
  listeners.forEach(listener => listener(event));
}
