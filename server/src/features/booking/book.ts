import type {Role} from '@group-fitness/domain/permissions';
import {bookingRefusal, placesLeft} from '@group-fitness/domain/schedule';
import {sql, type Kysely} from 'kysely';
import type {MemberScope, TribeCaller} from '../../platform/access/guard';
import type {Transaction} from '../../platform/database/database';
import {lockClass, type ClassRow} from '../../platform/database/locks';
import {statement} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import {toFlag, type Flag} from '../../platform/database/values';
import {orNotFound, Refusal} from '../../platform/refusal';
import {announceClass, announceSchedule} from '../classes/announce';
import {settleBookings} from './waitlist';

type Status = 'booked' | 'waitlisted';

function requireBookingOpen(row: ClassRow, now: number): void {
  const refusal = bookingRefusal(row, now);
  if (refusal) throw new Refusal(refusal);
}

const takePlace = statement((db, {classId}: {classId: string}) =>
  db
    .updateTable('classes')
    .set(eb => ({
      booked: eb('booked', '+', 1),
      revision: eb('revision', '+', 1),
    }))
    .where('id', '=', classId)
    .whereRef('booked', '<', 'capacity')
    .returningAll(),
);

interface NewBooking {
  classId: string;
  startsAt: number;
  membershipId: string;
  role: Role;
  status: Status;
  isStaff: Flag;
  turn: number;
  createdAt: number;
}

const GIVEN = [
  'classId',
  'startsAt',
  'status',
  'isStaff',
  'turn',
  'createdAt',
] as const;

/** Reads the membership again under the class's lock, since it may have changed after the guard. */
const insertBooking = statement((db, booking: NewBooking) =>
  db
    .insertInto('bookings')
    .columns(['userId', ...GIVEN])
    .expression(
      db
        .selectFrom('memberships')
        .select([
          'userId',
          ...GIVEN.map(name => sql.val(booking[name]).as(name)),
        ])
        .where('id', '=', booking.membershipId)
        .where('role', '=', booking.role)
        .where('memberships.status', '=', 'active'),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('status'),
);

/** False if they hold one already, or their membership has changed. */
async function addBooking(
  tx: Transaction,
  member: MemberScope,
  row: ClassRow,
  status: Status,
): Promise<boolean> {
  const inserted = await insertBooking(tx, {
    classId: row.id,
    startsAt: row.startsAt,
    membershipId: member.id,
    role: member.role,
    status,
    isStaff: toFlag(member.role !== 'student'),
    turn: row.revision,
    createdAt: tx.now,
  });
  return inserted.length > 0;
}

const bookingOf = (
  db: Kysely<Tables>,
  {classId, userId}: {classId: string; userId: string},
) =>
  db
    .selectFrom('bookings')
    .select('status')
    .where('classId', '=', classId)
    .where('userId', '=', userId);

const findBooking = statement(bookingOf);

const findRole = statement((db, {id}: {id: string}) =>
  db
    .selectFrom('memberships')
    .select('role')
    .where('id', '=', id)
    .where('status', '=', 'active'),
);

const findFull = statement(
  (db, {classId, userId}: {classId: string; userId: string}) =>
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
  {tribe, member}: TribeCaller,
  row: ClassRow,
  whenFull: 'refuse' | 'wait',
): Promise<Outcome> {
  const key = {classId: row.id, userId: member.userId};
  const {role} = orNotFound((await findRole(tx, {id: member.id}))[0]);
  const isStaff = role !== 'student';
  const [held] = await findBooking(tx, key);
  const status: Status =
    isStaff || held?.status === 'booked' || placesLeft(row) > 0
      ? 'booked'
      : 'waitlisted';
  if (held?.status !== 'booked') requireBookingOpen(row, tx.now);
  if (status === 'waitlisted' && whenFull === 'refuse')
    throw new Refusal('class_full');

  if (!held) {
    if (!(await addBooking(tx, {...member, role}, row, status)))
      throw new Refusal('not_found');
  } else if (held.status !== status) {
    await tx.db
      .updateTable('bookings')
      .set({status, isStaff: toFlag(isStaff)})
      .where('classId', '=', row.id)
      .where('userId', '=', member.userId)
      .execute();
  }
  await settleBookings(tx, tribe, row);
  announceSchedule(tx, {userIds: [member.userId]});
  return {changed: held?.status !== status};
}

/** Staff may book, for the reminder, and take no place. */
export async function book(
  tx: Transaction,
  call: TribeCaller,
  classId: string,
  whenFull: 'refuse' | 'wait',
): Promise<Outcome> {
  const {member} = call;
  const isStudent = member.role === 'student';
  const [row] = isStudent ? await takePlace(tx, {classId}) : [];
  if (!row && isStudent && whenFull === 'refuse')
    await refuseIfFull(tx, classId, member.userId);
  if (!row) return decide(tx, call, await lockClass(tx, classId), whenFull);

  const isFirst =
    !bookingRefusal(row, tx.now) &&
    (await addBooking(tx, member, row, 'booked'));
  // The place just taken is given back by the recount.
  if (!isFirst)
    return decide(tx, call, {...row, booked: row.booked - 1}, whenFull);
  announceClass(tx, 'booking.changed', row);
  announceSchedule(tx, {userIds: [member.userId]});
  return {changed: true, justBooked: row};
}
