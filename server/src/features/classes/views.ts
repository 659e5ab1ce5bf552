// Classes as one person sees them.
import type {
  ClassQuery,
  ClassSession,
} from '@group-fitness/domain/api/schedule';
import {isUndoable, WINDOW_AFTER_END} from '@group-fitness/domain/checkIn';
import {limits} from '@group-fitness/domain/limits';
import {FOREVER} from '@group-fitness/domain/plans';
import {classStatus} from '@group-fitness/domain/schedule';
import {MINUTE, toIso} from '@group-fitness/domain/time';
import {
  numberCursor,
  pageOf,
  type Page,
  type Position,
} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import {toIsoOrNull} from '../../platform/database/values';
import {orNotFound} from '../../platform/refusal';
import {countsOf} from './announce';
import {
  findInMyTribes,
  findInTribe,
  findOne,
  type MyBooking,
  type MyCheckIn,
  type Range,
  type ShownClass,
} from './queries';

const LONGEST_WINDOW = limits.classMinutes.max * MINUTE + WINDOW_AFTER_END;

export function toClassSession(
  row: ShownClass,
  {booking, checkIn}: {booking?: Partial<MyBooking>; checkIn?: MyCheckIn},
  timezone: string,
  now: number,
): ClassSession {
  return {
    id: row.id,
    tribeId: row.tribeId,
    seriesId: row.seriesId,
    discipline: row.discipline,
    title: row.title,
    teacher: row.teacher,
    room: row.room,
    address: row.address,
    note: row.note,
    startsAt: toIso(row.startsAt),
    timezone,
    durationMin: row.durationMin,
    capacity: row.capacity,
    status: classStatus(row, now),
    cancelledAt: toIsoOrNull(row.cancelledAt),
    cancelReason: row.cancelReason,
    myBooking: booking?.status ?? null,
    waitlistPosition: booking?.placeInLine ?? null,
    checkedIn: checkIn !== undefined,
    myCheckIn: checkIn
      ? {
          id: checkIn.id,
          at: toIso(checkIn.at),
          undoable: isUndoable(checkIn),
          reaction: checkIn.reaction,
        }
      : null,
    ...countsOf(row),
  };
}

/** Gives what draws each of the classes that were found with these rows. */
function seenWith(
  mine: {bookings: MyBooking[]; checkIns: MyCheckIn[]},
  tribes: Viewer['tribe'][],
  now: number,
): (row: ShownClass) => ClassSession {
  const bookings = new Map(mine.bookings.map(row => [row.classId, row]));
  const checkIns = new Map(mine.checkIns.map(row => [row.classId, row]));
  return row =>
    toClassSession(
      row,
      {booking: bookings.get(row.id), checkIn: checkIns.get(row.id)},
      orNotFound(tribes.find(({id}) => id === row.tribeId)).timezone,
      now,
    );
}

function rangeOf(
  userId: string,
  {from, to = FOREVER, cursor, limit}: ClassQuery,
  now: number,
): Range {
  const [afterStart, afterId] = numberCursor(cursor) ?? [
    from ?? now - LONGEST_WINDOW,
    '',
  ];
  return {userId, afterStart, afterId, to, rows: limit + 1};
}

const positionOf = (row: ShownClass): Position => [row.startsAt, row.id];

export interface Viewer {
  caller: {id: string};
  tribe: {id: string; timezone: string};
  now: number;
}

export async function listTribeClasses(
  read: Reader,
  {caller, tribe, now}: Viewer,
  query: ClassQuery,
): Promise<Page<ClassSession>> {
  const found = await findInTribe(read, {
    tribeId: tribe.id,
    ...rangeOf(caller.id, query, now),
  });
  return pageOf(
    found.classes,
    query.limit,
    positionOf,
    seenWith(found, [tribe], now),
  );
}

export async function listMyClasses(
  read: Reader,
  userId: string,
  query: ClassQuery,
  now: number,
): Promise<Page<ClassSession>> {
  const found = await findInMyTribes(read, rangeOf(userId, query, now));
  return pageOf(
    found.classes,
    query.limit,
    positionOf,
    seenWith(found, found.tribes, now),
  );
}

export async function readClass(
  read: Reader,
  {caller, tribe, now}: Viewer,
  classId: string,
): Promise<ClassSession> {
  const found = await findOne(read, {userId: caller.id, classId});
  return seenWith(found, [tribe], now)(orNotFound(found.classes[0]));
}
