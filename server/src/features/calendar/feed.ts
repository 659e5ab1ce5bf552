import {endOf} from '@group-fitness/domain/schedule';
import {DAY} from '@group-fitness/domain/time';
import {classTitle} from '@group-fitness/domain/timetable';
import ical, {ICalEventStatus} from 'ical-generator';
import type {Reader} from '../../platform/database/queryRunner';

const KEPT_FOR = 30 * DAY;
const REFRESH_SECONDS = 3600;

/** Times are in UTC, so that a calendar with old zone data still shows the right moment. */
export async function calendarOf(
  {db}: Reader,
  userId: string,
  now: number,
): Promise<string> {
  const classes = await db
    .selectFrom('memberships')
    .innerJoin('tribes', 'tribes.id', 'memberships.tribeId')
    .innerJoin('classes', 'classes.tribeId', 'tribes.id')
    .innerJoin('bookings', 'bookings.classId', 'classes.id')
    .selectAll('classes')
    .select('tribes.name as tribeName')
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', 'active')
    .where('bookings.userId', '=', userId)
    .where('bookings.status', '=', 'booked')
    .where('bookings.startsAt', '>', now - KEPT_FOR)
    .orderBy('bookings.startsAt')
    .execute();
  return ical({
    name: 'Group Fitness',
    prodId: {company: 'Group Fitness', product: 'Booked classes'},
    ttl: REFRESH_SECONDS,
    events: classes.map(row => ({
      id: row.id,
      sequence: row.revision,
      stamp: new Date(now),
      start: new Date(row.startsAt),
      end: new Date(endOf(row)),
      summary: `${classTitle(row)} · ${row.tribeName}`,
      location: [row.room, row.address].filter(Boolean).join(', ') || null,
      description: [row.teacher, row.note].filter(Boolean).join('\n') || null,
      status:
        row.cancelledAt === null
          ? ICalEventStatus.CONFIRMED
          : ICalEventStatus.CANCELLED,
    })),
  }).toString();
}
