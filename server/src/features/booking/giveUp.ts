import {bookingRefusal} from '@group-fitness/domain/schedule';
import {lockClass} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {withdrawNotices} from '../notices/notify';
import {booking, deleteBookings, type BookingStatus} from './rows';
import {settleBookings} from './waitlist';

/** Giving up what one does not hold changes nothing. */
export async function giveUp(
  tx: Transaction,
  held: {classId: string; userId: string; status: BookingStatus},
): Promise<void> {
  const {classId, userId, status} = held;
  const row = await lockClass(tx, classId);
  if ((await deleteBookings(tx, booking.and(held))).length === 0) return;
  // Otherwise a no-show could erase itself.
  if (status === 'booked' && bookingRefusal(row, tx.now) === 'booking_closed')
    throw new Refusal('booking_closed');
  await withdrawNotices(tx, {
    kind: status === 'booked' ? 'waitlist_promoted' : 'place_free',
    subject: classId,
    userId,
  });
  await settleBookings(tx, row);
}
