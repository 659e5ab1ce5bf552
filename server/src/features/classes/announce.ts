import type {ClassEvent} from '@group-fitness/domain/api/live';
import type {ClassCounts} from '@group-fitness/domain/api/schedule';
import {endOf, placesLeft} from '@group-fitness/domain/schedule';
import {formatInZone} from '@group-fitness/domain/time';
import type {Transaction} from '../../platform/database/database';
import type {ClassRow} from '../../platform/database/locks';

/** What announcements need to know of a tribe. */
export interface TribeLabel {
  id: string;
  name: string;
  timezone: string;
}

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
  tx.publish(
    {tribeId: row.tribeId},
    {type, tribeId: row.tribeId, classId: row.id, ...countsOf(row)},
  );
}

export function announceSchedule(
  tx: Transaction,
  to: {tribeId: string} | {userIds: string[]},
): void {
  tx.markStale(
    to,
    'GET /me/classes',
    'GET /tribes/:id/classes',
    'GET /classes/:id',
  );
}

/** Such as "Yoga on Tue 23 Mar, 18:00–19:00 (Studio 2)". */
export function describeClass(
  row: Pick<ClassRow, 'discipline' | 'startsAt' | 'durationMin' | 'room'>,
  zone: string,
): string {
  const times = `${formatInZone(row.startsAt, zone, 'ddd D MMM, HH:mm')}–${formatInZone(endOf(row), zone, 'HH:mm')}`;
  return `${row.discipline} on ${times}${row.room && ` (${row.room})`}`;
}
