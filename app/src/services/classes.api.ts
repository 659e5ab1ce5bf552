import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {CACHED_SCHEDULE_DAYS} from '@group-fitness/domain/schedule';
import {DAY, toIso} from '@group-fitness/domain/time';
import {READS_WITH_COUNTS} from '@group-fitness/domain/topics';
import {queryClient} from '../core/queryClient';
import {serverNow} from '../core/serverClock';
import type {Reply} from './http';
import {fetchAllPages, read, readAll, type Read} from './reads';

/** Takes in all of yesterday in any zone, whose windows may still be open. */
const DAYS_BACK = 2;

type MyClasses = Reply<'GET /me/classes'>;

/** The dates are left out of the key, so that it still opens offline days later. */
export const myClassesQuery: Read<MyClasses> = {
  ...readAll('GET /me/classes', {saved: true}),
  queryFn() {
    const now = serverNow();
    const range = {
      from: toIso(now - DAYS_BACK * DAY),
      to: toIso(now + (CACHED_SCHEDULE_DAYS + 1) * DAY),
    };
    return fetchAllPages(['GET /me/classes', {}, range]) as Promise<MyClasses>;
  },
};

export function classQuery(id: string): Read<ClassSession> {
  return read('GET /classes/:id', {params: {id}});
}

/** The shapes of `READS_WITH_COUNTS`: a class, a list, a list in pages, and a roll. */
type Holder =
  | ClassSession
  | {class: ClassSession}
  | {items: ClassSession[]}
  | {pages: Holder[]};

function mapClasses(
  data: Holder,
  change: (session: ClassSession) => ClassSession,
): Holder {
  if ('pages' in data)
    return {...data, pages: data.pages.map(page => mapClasses(page, change))};
  if ('class' in data) return {...data, class: change(data.class)};
  if ('items' in data) return {...data, items: data.items.map(change)};
  return change(data);
}

/**
 * Changes a class wherever it is cached. With a `revision` older than the
 * cached one, the counts stay and only what is mine (such as `myBooking`) changes.
 */
export function patchClass(id: string, patch: Partial<ClassSession>): void {
  const patched = (session: ClassSession): ClassSession => {
    const next = {...session, ...patch};
    if (next.revision >= session.revision) return next;
    const {myBooking, waitlistPosition, checkedIn, myCheckIn} = next;
    return {...session, myBooking, waitlistPosition, checkedIn, myCheckIn};
  };
  for (const route of READS_WITH_COUNTS) {
    for (const query of queryClient
      .getQueryCache()
      .findAll({queryKey: [route]})) {
      const {data, dataUpdatedAt, isInvalidated} = query.state;
      let holdsIt = false;
      const next =
        data &&
        mapClasses(data as Holder, session => {
          holdsIt ||= session.id === id;
          return session.id === id ? patched(session) : session;
        });
      if (!holdsIt) continue;
      // A patch must not make an old list pass for a fresh one.
      query.setData(next, {updatedAt: dataUpdatedAt, manual: true});
      if (isInvalidated) query.invalidate();
    }
  }
}
