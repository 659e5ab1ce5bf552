import {
  bookingRefusal,
  placesLeft,
  waitlistPromotes,
} from '@group-fitness/domain/schedule';
import type {Transaction} from '../../platform/database/database';
import type {ClassRow} from '../../platform/database/locks';
import {statement} from '../../platform/database/statement';
import {orNotFound} from '../../platform/refusal';
import {
  announceClass,
  announceSchedule,
  describeClass,
  type TribeLabel,
} from '../classes/announce';
import {notify} from '../notices/notify';

const recountRows = statement((db, {classId}: {classId: string}) => {
  const count = (status: 'booked' | 'waitlisted') =>
    db
      .selectFrom('bookings')
      .select(eb => eb.fn.countAll<number>().as('count'))
      .where('classId', '=', classId)
      .where('status', '=', status)
      .where('isStaff', '=', 0);
  return db
    .updateTable('classes')
    .set({booked: count('booked'), waiting: count('waitlisted')})
    .where('id', '=', classId)
    .returningAll();
});

async function recount(tx: Transaction, classId: string): Promise<ClassRow> {
  return orNotFound((await recountRows(tx, {classId}))[0]);
}

async function offerPlaces(
  tx: Transaction,
  tribe: TribeLabel,
  row: ClassRow,
  wasFull: boolean,
): Promise<ClassRow> {
  const promotes = waitlistPromotes(row.startsAt, tx.now);
  if (!promotes && !wasFull) return row;
  const inLine = await tx.db
    .selectFrom('bookings')
    .select('userId')
    .where('classId', '=', row.id)
    .where('status', '=', 'waitlisted')
    .orderBy('turn')
    .execute();
  const userIds = inLine
    .slice(0, promotes ? placesLeft(row) : undefined)
    .map(waiter => waiter.userId);
  await notify(
    tx,
    {userIds, tribeId: tribe.id},
    promotes ? 'waitlist_promoted' : 'place_free',
    {
      tribe: tribe.name,
      class: describeClass(row, tribe.timezone),
    },
  );
  if (!promotes) return row;
  await tx.db
    .updateTable('bookings')
    .set({status: 'booked'})
    .where('classId', '=', row.id)
    .where('userId', 'in', userIds)
    .execute();
  announceSchedule(tx, {userIds});
  return recount(tx, row.id);
}

/**
 * Call after changing a locked class or its bookings: recounts, hands free
 * places to those waiting, and announces the counts. `before` is the class as it was locked.
 */
export async function settleBookings(
  tx: Transaction,
  tribe: TribeLabel,
  before: ClassRow,
): Promise<ClassRow> {
  let row = await recount(tx, before.id);
  if (row.waiting > 0 && placesLeft(row) > 0 && !bookingRefusal(row, tx.now)) {
    row = await offerPlaces(tx, tribe, row, placesLeft(before) === 0);
  }
  announceClass(tx, 'booking.changed', row);
  return row;
}
