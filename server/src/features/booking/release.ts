import type {Role} from '@group-fitness/domain/permissions';
import {bookingRefusal} from '@group-fitness/domain/schedule';
import {expressionBuilder, type Expression, type SqlBool} from 'kysely';
import type {Transaction} from '../../platform/database/database';
import {lockClass} from '../../platform/database/locks';
import {statement} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import {toFlag} from '../../platform/database/values';
import {Refusal} from '../../platform/refusal';
import {announceSchedule, type TribeLabel} from '../classes/announce';
import {settleBookings} from './waitlist';

interface Held {
  classId: string;
  userId: string;
  status: 'booked' | 'waitlisted';
}

const deleteBooking = statement((db, {classId, userId, status}: Held) =>
  db
    .deleteFrom('bookings')
    .where('classId', '=', classId)
    .where('userId', '=', userId)
    .where('status', '=', status)
    .returning('status'),
);

/** Giving up what one does not hold changes nothing. */
export async function release(
  tx: Transaction,
  tribe: TribeLabel,
  held: Held,
): Promise<void> {
  const row = await lockClass(tx, held.classId);
  if ((await deleteBooking(tx, held)).length === 0) return;
  // Otherwise a no-show could erase itself.
  if (
    held.status === 'booked' &&
    bookingRefusal(row, tx.now) === 'booking_closed'
  )
    throw new Refusal('booking_closed');
  await settleBookings(tx, tribe, row);
  announceSchedule(tx, {userIds: [held.userId]});
}

/** Every future class is locked, so that no booking can slip in behind the change. */
async function changeFutureBookings(
  tx: Transaction,
  tribe: TribeLabel,
  change: (isFuture: Expression<SqlBool>) => Promise<{classId: string}[]>,
): Promise<void> {
  const future = await tx.db
    .updateTable('classes')
    .set(eb => ({revision: eb('revision', '+', 1)}))
    .where('tribeId', '=', tribe.id)
    .where('startsAt', '>', tx.now)
    .returningAll()
    .execute();
  const changed = await change(
    expressionBuilder<Tables, 'bookings'>()(
      'classId',
      'in',
      tx.db
        .selectFrom('classes')
        .select('id')
        .where('tribeId', '=', tribe.id)
        .where('startsAt', '>', tx.now),
    ),
  );
  const changedIds = new Set(changed.map(booking => booking.classId));
  for (const row of future)
    if (changedIds.has(row.id)) await settleBookings(tx, tribe, row);
}

/** Call with the tribe locked, in the transaction that ends the membership. */
export function freeFutureBookings(
  tx: Transaction,
  tribe: TribeLabel,
  userId: string,
): Promise<void> {
  return changeFutureBookings(tx, tribe, isFuture =>
    tx.db
      .deleteFrom('bookings')
      .where('userId', '=', userId)
      .where(isFuture)
      .returning('classId')
      .execute(),
  );
}

/** Call with the tribe locked when a role changes: staff take no place, and nobody is evicted. */
export function recountFutureBookings(
  tx: Transaction,
  tribe: TribeLabel,
  userId: string,
  role: Role,
): Promise<void> {
  const isStaff = toFlag(role !== 'student');
  return changeFutureBookings(tx, tribe, isFuture =>
    tx.db
      .updateTable('bookings')
      .set({isStaff, status: 'booked'})
      .where('userId', '=', userId)
      .where('isStaff', '!=', isStaff)
      .where(isFuture)
      .returning('classId')
      .execute(),
  );
}
