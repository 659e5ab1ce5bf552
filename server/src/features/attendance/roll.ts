import type {Attendee, Roll} from '@group-fitness/domain/api/attendance';
import {arrivalMarks, syncedLate} from '@group-fitness/domain/attendance';
import {REACTIONS} from '@group-fitness/domain/checkIn';
import {localDate, toIso} from '@group-fitness/domain/time';
import {expressionBuilder} from 'kysely';
import {wholeList} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import {statement, type Slots} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import {toIsoOrNull, type Flag} from '../../platform/database/values';
import {readClass, type Viewer} from '../classes/views';
import {isNotIn} from './noShows';

// Only this tribe's classes: staff never see what someone does elsewhere.
const earlier = expressionBuilder<Tables, 'classes' | 'users'>()
  .selectFrom('checkIns as earlier')
  .whereRef('earlier.tribeId', '=', 'classes.tribeId')
  .whereRef('earlier.userId', '=', 'users.id')
  .whereRef('earlier.startsAt', '<', 'classes.startsAt');

const PERSON = [
  'users.id as userId',
  'users.name',
  'users.prefersNoPhotos',
  earlier
    .select(eb => eb.fn.max('earlier.startsAt').as('latest'))
    .as('lastAttendedAt'),
] as const;

const findAttendees = statement((db, {classId}: Slots<{classId: string}>) =>
  db
    .selectFrom('checkIns')
    .innerJoin('classes', 'classes.id', 'checkIns.classId')
    .innerJoin('users', 'users.id', 'checkIns.userId')
    .select([
      ...PERSON,
      'at',
      'receivedAt',
      'date',
      'source',
      'isStaff',
      'walkIn',
      'unconfirmed',
      'reaction',
    ])
    .select(
      earlier.select(eb => eb.fn.countAll<number>().as('count')).as('classes'),
    )
    .where('checkIns.classId', '=', classId)
    .orderBy('at', 'desc'),
);

const findExpected = statement((db, {classId}: Slots<{classId: string}>) =>
  db
    .selectFrom('bookings')
    .innerJoin('classes', 'classes.id', 'bookings.classId')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .select([...PERSON, 'status', 'turn'])
    .where('bookings.classId', '=', classId)
    .where(eb => eb.or([isNotIn, eb('status', '=', 'waitlisted')]))
    .orderBy('searchName'),
);

function toPerson({
  userId,
  name,
  prefersNoPhotos,
}: {
  userId: string;
  name: string;
  prefersNoPhotos: Flag;
}): Roll['waiting'][number] {
  return {userId, name, prefersNoPhotos: prefersNoPhotos === 1};
}

function toAttendee(
  row: Awaited<ReturnType<typeof findAttendees>>[number],
  zone: string,
): Attendee {
  return {
    ...toPerson(row),
    at: toIso(row.at),
    source: row.source,
    isStaff: row.isStaff === 1,
    walkIn: isWalkIn(row),
    syncedLate: row.source === 'self' && syncedLate(row),
    unconfirmed: row.unconfirmed === 1,
    ...arrivalMarks(row.date, {
      classes: row.classes ?? 0,
      lastDate:
        row.lastAttendedAt === null
          ? null
          : localDate(row.lastAttendedAt, zone),
    }),
  };
}

export async function readRoll(
  read: Reader,
  viewer: Viewer,
  classId: string,
): Promise<Roll> {
  const [session, attendees, expected] = await Promise.all([
    readClass(read, viewer, classId),
    findAttendees(read, {classId}),
    findExpected(read, {classId}),
  ]);
  const isIn = new Set(attendees.map(row => row.userId));
  const notIn = expected.filter(row => !isIn.has(row.userId));
  return {
    ...wholeList(attendees.map(row => toAttendee(row, viewer.tribe.timezone))),
    class: session,
    notIn: notIn
      .filter(row => row.status === 'booked')
      .map(row => ({
        ...toPerson(row),
        lastAttendedAt: toIsoOrNull(row.lastAttendedAt),
      })),
    waiting: notIn
      .filter(row => row.status === 'waitlisted')
      .sort((a, b) => a.turn - b.turn)
      .map(toPerson),
    reactions: REACTIONS.map(emoji => ({
      emoji,
      count: attendees.filter(row => row.reaction === emoji && !row.isStaff)
        .length,
    })),
  };
}

/** Staff come without booking. */
export function isWalkIn(row: {walkIn: number; isStaff: number}): boolean {
  return row.walkIn === 1 && row.isStaff === 0;
}
