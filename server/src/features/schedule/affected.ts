// Which classes, and which people, a change to the schedule touches.
import type {SeriesScope} from '@group-fitness/domain/api/schedule';
import {lockClass, type ClassRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {activeUserIds} from '../roster/active';

export interface Scope {
  chosen: ClassRow;
  /** The series, if the change reaches the classes after this one. */
  seriesId: string | null;
  following: ClassRow[];
}

/** Call with the tribe locked. */
export async function lockScope(
  tx: Transaction,
  classId: string,
  scope: SeriesScope,
): Promise<Scope> {
  const chosen = await lockClass(tx, classId);
  const seriesId = scope === 'following' ? chosen.seriesId : null;
  if (seriesId === null) return {chosen, seriesId, following: []};
  const following = await tx.db
    .updateTable('classes')
    .set(eb => ({revision: eb('revision', '+', 1)}))
    .where('seriesId', '=', seriesId)
    .where('occurrence', '>', chosen.occurrence)
    .where('cancelledAt', 'is', null)
    .returningAll()
    .execute();
  return {chosen, seriesId, following};
}

export interface Affected {
  userIds: string[];
  /** Earliest first. */
  classes: ClassRow[];
}

/** Members booked or waiting, grouped by which of these classes they hold, so that each is told once. */
export async function peopleAffected(
  tx: Transaction,
  classes: ClassRow[],
): Promise<Affected[]> {
  const classesOf = new Map<string, ClassRow[]>();
  for (const row of classes.toSorted((a, b) => a.startsAt - b.startsAt)) {
    for (const {userId} of await tx.db
      .selectFrom('bookings')
      .select('userId')
      .where('classId', '=', row.id)
      .where('userId', 'in', activeUserIds(tx, row.tribeId))
      .execute()) {
      classesOf.set(userId, [...(classesOf.get(userId) ?? []), row]);
    }
  }
  const groups = new Map<string, Affected>();
  for (const [userId, held] of classesOf) {
    const key = held.map(row => row.id).join();
    const group = groups.get(key) ?? {userIds: [], classes: held};
    group.userIds.push(userId);
    groups.set(key, group);
  }
  return [...groups.values()];
}
