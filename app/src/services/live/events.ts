import type {ClassEvent, LiveEvent} from '@group-fitness/domain/api/live';
import {queryClient} from '../../core/queryClient';
import {CLASS_READS, myClassesQuery, patchClass} from '../classes.api';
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
  const mine = queryClient
    .getQueryData(myClassesQuery.queryKey)
    ?.items.find(({id}) => id === classId);
  patchClass(classId, counts);
  rereadSoon(['GET /classes/:id/attendance', {id: classId}]);

  // Counts cannot tell my place in the line, nor when a class was cancelled.
  const needsMore =
    type === 'class.cancelled' ||
    (type === 'booking.changed' && mine?.myBooking === 'waitlisted');
  if (needsMore) CLASS_READS.forEach(route => rereadSoon(route));

  // An answer already on its way may be older than this event.
  const underWay = CLASS_READS.flatMap(route =>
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
  else if (event.type === 'notice') rereadSoon('GET /me');
  else if ('classId' in event) applyClassEvent(event);
  listeners.forEach(listener => listener(event));
}
