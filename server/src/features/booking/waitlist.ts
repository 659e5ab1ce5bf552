import {
  bookingRefusal,
  placesLeft,
  waitlistPromotes,
} from '@group-fitness/domain/schedule';
import type {ClassRow} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {announceClass, classFacts} from '../classes/announce';
import {notify, withdrawNotices} from '../notices/notify';
import {booking, recount, updateBookings} from './rows';

/** The people waiting for a class, first in line first. */
async function lineOf({db}: Reader, classId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('bookings')
    .select('userId')
    .where(booking.and({classId, status: 'waitlisted'}))
    .orderBy('turn')
    .execute();
  return rows.map(({userId}) => userId);
}

async function offerPlaces(
  tx: Transaction,
  row: ClassRow,
  wasFull: boolean,
): Promise<ClassRow> {
  const promotes = waitlistPromotes(row.startsAt, tx.now);
  if (!promotes && !wasFull) return row;
  const line = await lineOf(tx, row.id);
  const userIds = promotes ? line.slice(0, placesLeft(row)) : line;
  await notify(
    tx,
    {userIds, tribeId: row.tribeId, subject: row.id},
    promotes ? 'waitlist_promoted' : 'place_free',
    {classes: [classFacts(row)]},
  );
  if (!promotes) return row;
  await updateBookings(
    tx,
    booking('classId', '=', row.id).and('userId', 'in', userIds),
    {status: 'booked'},
  );
  return recount(tx, row.id);
}

/** Tells the tribe a class's new counts. Once it is full, no notice says that a place is free. */
export async function announceBookings(
  tx: Transaction,
  row: ClassRow,
): Promise<void> {
  if (row.waiting > 0 && placesLeft(row) === 0)
    await withdrawNotices(tx, {kind: 'place_free', subject: row.id});
  announceClass(tx, 'booking.changed', row);
}

/**
 * Call after changing a locked class or its bookings: recounts, hands free
 * places to those waiting, and announces the counts. `before` is the class as it was locked.
 */
export async function settleBookings(
  tx: Transaction,
  before: ClassRow,
): Promise<void> {
  let row = await recount(tx, before.id);
  if (row.waiting > 0 && placesLeft(row) > 0 && !bookingRefusal(row, tx.now))
    row = await offerPlaces(tx, row, placesLeft(before) === 0);
  if (row.waiting > 0 && row.waiting < before.waiting)
    tx.changed('myClasses', {userIds: await lineOf(tx, row.id)});
  await announceBookings(tx, row);
}
