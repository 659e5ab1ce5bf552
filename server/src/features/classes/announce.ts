import type {ClassEvent} from '@group-fitness/domain/api/live';
import type {ClassFacts} from '@group-fitness/domain/api/notices';
import type {ClassCounts} from '@group-fitness/domain/api/schedule';
import {placesLeft} from '@group-fitness/domain/schedule';
import {toIso} from '@group-fitness/domain/time';
import type {ClassRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';

export function countsOf(
  row: Pick<
    ClassRow,
    'revision' | 'capacity' | 'booked' | 'waiting' | 'checkedIn'
  >,
): ClassCounts {
  return {
    revision: row.revision,
    placesLeft: placesLeft(row),
    bookedCount: row.booked,
    waitingCount: row.waiting,
    checkedInCount: row.checkedIn,
  };
}

export function announceClass(
  tx: Transaction,
  type: ClassEvent['type'],
  row: ClassRow,
): void {
  tx.classChanged({
    type,
    tribeId: row.tribeId,
    classId: row.id,
    ...countsOf(row),
  });
}

/** What a notice keeps of a class. */
export function classFacts(row: ClassRow): ClassFacts {
  const {id, discipline, title, teacher, durationMin, room, address} = row;
  return {
    id,
    discipline,
    title,
    teacher,
    startsAt: toIso(row.startsAt),
    durationMin,
    room,
    address,
  };
}
