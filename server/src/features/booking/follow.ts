// How bookings follow a change to their holder's membership or to their class.
import {ROLES, type Role} from '@group-fitness/domain/permissions';
import {takesPlace} from '@group-fitness/domain/schedule';
import type {Expression, SqlBool} from 'kysely';
import {lockClass, type ClassRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {toFlag} from '../../platform/database/values';
import {activeUserIds} from '../roster/active';
import {booking, deleteBookings, updateBookings} from './rows';
import {settleBookings} from './waitlist';

/** Every future class is locked, so that no booking can slip in behind the change. */
async function changeFutureBookings(
  tx: Transaction,
  tribeId: string,
  change: (isFuture: Expression<SqlBool>) => Promise<{classId: string}[]>,
): Promise<void> {
  await tx.db
    .updateTable('classes')
    .set(eb => ({revision: eb('revision', '+', 1)}))
    .where('tribeId', '=', tribeId)
    .where('startsAt', '>', tx.now)
    .execute();
  const changed = await change(
    booking(
      'classId',
      'in',
      tx.db
        .selectFrom('classes')
        .select('id')
        .where('tribeId', '=', tribeId)
        .where('startsAt', '>', tx.now),
    ),
  );
  for (const {classId} of changed)
    await settleBookings(tx, await lockClass(tx, classId));
}

/** Call with the tribe locked, in the transaction that ends the membership. */
export function freeFutureBookings(
  tx: Transaction,
  tribeId: string,
  userId: string,
): Promise<void> {
  return changeFutureBookings(tx, tribeId, isFuture =>
    deleteBookings(tx, booking('userId', '=', userId).and(isFuture)),
  );
}

const heldInOtherRole = (role: Role): Expression<SqlBool> =>
  booking('isStaff', '=', toFlag(takesPlace(role)));

/** Call with the tribe locked when a role changes. Nobody is evicted. */
export function recountFutureBookings(
  tx: Transaction,
  tribeId: string,
  userId: string,
  role: Role,
): Promise<void> {
  const inOtherRole = booking('userId', '=', userId).and(heldInOtherRole(role));
  return changeFutureBookings(tx, tribeId, isFuture =>
    updateBookings(tx, inOtherRole.and(isFuture), {role, status: 'booked'}),
  );
}

/** Call after editing a locked class. */
export async function followClass(
  tx: Transaction,
  before: ClassRow,
  {startsAt}: ClassRow,
): Promise<void> {
  const inClass = booking('classId', '=', before.id);
  if (startsAt !== before.startsAt)
    await updateBookings(tx, inClass, {startsAt});
  // Leaving and changing role touch only future bookings, and this class has just become a future one again.
  if (before.startsAt <= tx.now && startsAt > tx.now) {
    const members = activeUserIds(tx, before.tribeId);
    await deleteBookings(tx, inClass.and('userId', 'not in', members));
    for (const role of ROLES)
      await updateBookings(
        tx,
        inClass
          .and(heldInOtherRole(role))
          .and('userId', 'in', members.where('role', '=', role)),
        {role, status: 'booked'},
      );
  }
  await settleBookings(tx, before);
}

/** Call with the class locked. */
export async function dropBookings(
  tx: Transaction,
  row: ClassRow,
): Promise<void> {
  await deleteBookings(tx, booking('classId', '=', row.id));
  await settleBookings(tx, row);
}
