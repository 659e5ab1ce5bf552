import {
  bookingRefusal,
  mustWait,
  placesLeft,
  takesPlace,
} from '@group-fitness/domain/schedule';
import type {Kysely} from 'kysely';
import type {MemberScope} from '../../platform/access/guard';
import {lockClass, type ClassRow} from '../../platform/database/locks';
import {statement, type Slots} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound, Refusal} from '../../platform/refusal';
import {withdrawNotices} from '../notices/notify';
import {addBooking, booking, takePlace, updateBookings} from './rows';
import {announceBookings, settleBookings} from './waitlist';

function requireBookingOpen(row: ClassRow, now: number): void {
  const refusal = bookingRefusal(row, now);
  if (refusal) throw new Refusal(refusal);
}

const bookingOf = (
  db: Kysely<Tables>,
  {classId, userId}: Slots<{classId: string; userId: string}>,
) =>
  db
    .selectFrom('bookings')
    .select('status')
    .where('classId', '=', classId)
    .where('userId', '=', userId);

const findBooking = statement(bookingOf);

const findRole = statement((db, {id}: Slots<{id: string}>) =>
  db
    .selectFrom('memberships')
    .select('role')
    .where('id', '=', id)
    .where('status', '=', 'active'),
);

const findFull = statement(
  (db, {classId, userId}: Slots<{classId: string; userId: string}>) =>
    db
      .selectFrom('classes')
      .selectAll()
      .where('id', '=', classId)
      .whereRef('booked', '>=', 'capacity')
      .where(eb =>
        eb.not(
          eb.exists(
            bookingOf(db, {classId, userId}).where('status', '=', 'booked'),
          ),
        ),
      ),
);

/** Takes no lock, so that the crowd who came too late does not queue for its answer. */
async function refuseIfFull(
  tx: Transaction,
  classId: string,
  userId: string,
): Promise<void> {
  const [full] = await findFull(tx, {classId, userId});
  if (full) throw new Refusal(bookingRefusal(full, tx.now) ?? 'class_full');
}

export interface Outcome {
  changed: boolean;
  /** Set when this is all that the caller holds in the class, which spares reading it again. */
  justBooked?: ClassRow;
}

/** Every case but a student's first booking of a free place. */
async function decide(
  tx: Transaction,
  member: MemberScope,
  row: ClassRow,
  whenFull: 'refuse' | 'wait',
): Promise<Outcome> {
  const key = {classId: row.id, userId: member.userId};
  const {role} = orNotFound((await findRole(tx, {id: member.id}))[0]);

  const [held] = await findBooking(tx, key);
  const status =
    held?.status !== 'booked' && mustWait(role, placesLeft(row))
      ? 'waitlisted'
      : 'booked';
  if (held?.status !== 'booked') requireBookingOpen(row, tx.now);
  if (status === 'waitlisted' && whenFull === 'refuse')
    throw new Refusal('class_full');

  if (!held) {
    if (!(await addBooking(tx, {...member, role}, row, status)))
      throw new Refusal('not_found');
  } else if (held.status !== status) {
    await updateBookings(tx, booking.and(key), {status, role});
    await withdrawNotices(tx, {
      kind: 'place_free',
      subject: row.id,
      userId: member.userId,
    });
  }
  await settleBookings(tx, row);
  return {changed: held?.status !== status};
}

export async function book(
  tx: Transaction,
  member: MemberScope,
  classId: string,
  whenFull: 'refuse' | 'wait',
): Promise<Outcome> {
  const needsPlace = takesPlace(member.role);
  const [row] = needsPlace ? await takePlace(tx, {classId}) : [];
  if (!row && needsPlace && whenFull === 'refuse')
    await refuseIfFull(tx, classId, member.userId);
  if (!row) return decide(tx, member, await lockClass(tx, classId), whenFull);

  const isFirst =
    !bookingRefusal(row, tx.now) &&
    (await addBooking(tx, member, row, 'booked'));
  // The place just taken is given back by the recount.
  if (!isFirst)
    return decide(tx, member, {...row, booked: row.booked - 1}, whenFull);
  await announceBookings(tx, row);
  return {changed: true, justBooked: row};
}
