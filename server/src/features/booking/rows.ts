// The one writer of bookings and their counts. It tells each holder; `settleBookings` then tells the tribe.
import type {Role} from '@group-fitness/domain/permissions';
import {takesPlace} from '@group-fitness/domain/schedule';
import {expressionBuilder, sql, type Expression, type SqlBool} from 'kysely';
import type {MemberScope} from '../../platform/access/guard';
import {refuseOver} from '../../platform/database/ceilings';
import type {ClassRow} from '../../platform/database/locks';
import type {Selects} from '../../platform/database/queryRunner';
import {statement, type Slots} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {toFlag} from '../../platform/database/values';
import {orNotFound} from '../../platform/refusal';

export type BookingStatus = Tables['bookings']['status'];
type Booking = Pick<Tables['bookings'], 'classId' | 'userId'>;

/** For building the conditions that these take. */
export const booking = expressionBuilder<Tables, 'bookings'>();

function tellHolders(tx: Transaction, changed: Booking[]): Booking[] {
  const userIds = [...new Set(changed.map(({userId}) => userId))];
  tx.changed('myClasses', {userIds});
  return changed;
}

/** Locks the class and counts one more, if it has a free place. */
export const takePlace = statement((db, {classId}: Slots<{classId: string}>) =>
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

type NewBooking = Omit<Tables['bookings'], 'userId'> & {
  membershipId: string;
  role: Role;
};

const GIVEN = [
  'classId',
  'startsAt',
  'status',
  'isStaff',
  'turn',
  'createdAt',
] as const;

/** Reads the membership again under the class's lock, since it may have changed after the guard. */
const insertBooking = statement((db, values: Slots<NewBooking>) =>
  db
    .insertInto('bookings')
    .columns(['userId', ...GIVEN])
    .expression(
      db
        .selectFrom('memberships')
        .select(['userId', ...GIVEN.map(name => sql`${values[name]}`.as(name))])
        .where('id', '=', values.membershipId)
        .where('role', '=', values.role)
        .where('memberships.status', '=', 'active'),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning([
      'classId',
      'userId',
      sql<number>`(select count(*) from bookings as held where held."userId" = bookings."userId"
        and held."startsAt" > ${values.createdAt} and held."classId" != ${values.classId})`.as(
        'others',
      ),
    ]),
);

/** False if they hold one already, or their membership has changed. */
export async function addBooking(
  tx: Transaction,
  {id, role}: MemberScope,
  row: ClassRow,
  status: BookingStatus,
): Promise<boolean> {
  const inserted = await insertBooking(tx, {
    classId: row.id,
    startsAt: row.startsAt,
    membershipId: id,
    role,
    status,
    isStaff: toFlag(!takesPlace(role)),
    turn: row.revision,
    createdAt: tx.now,
  });
  for (const {others} of inserted) refuseOver('bookings', others + 1);
  return tellHolders(tx, inserted).length > 0;
}

export async function updateBookings(
  tx: Transaction,
  which: Expression<SqlBool>,
  {role, ...changes}: {status?: BookingStatus; startsAt?: number; role?: Role},
): Promise<Booking[]> {
  const updated = await tx.db
    .updateTable('bookings')
    .set({...changes, isStaff: role && toFlag(!takesPlace(role))})
    .where(which)
    .returning(['classId', 'userId'])
    .execute();
  return tellHolders(tx, updated);
}

export async function deleteBookings(
  tx: Transaction,
  which: Expression<SqlBool>,
): Promise<Booking[]> {
  const deleted = await tx.db
    .deleteFrom('bookings')
    .where(which)
    .returning(['classId', 'userId'])
    .execute();
  return tellHolders(tx, deleted);
}

const countOf = (db: Selects, status: BookingStatus) =>
  db
    .selectFrom('bookings')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('classId', '=', sql.ref<string>('classes.id'))
    .where('status', '=', status)
    .where('isStaff', '=', 0);

const recountClass = statement((db, {classId}: Slots<{classId: string}>) =>
  db
    .updateTable('classes')
    .set({booked: countOf(db, 'booked'), waiting: countOf(db, 'waitlisted')})
    .where('id', '=', classId)
    .returningAll(),
);

export async function recount(
  tx: Transaction,
  classId: string,
): Promise<ClassRow> {
  return orNotFound((await recountClass(tx, {classId}))[0]);
}

/** Before an account is deleted: takes it out of its past classes' counts. Its rows then go by cascade. */
export async function uncountBookings(
  {db}: Transaction,
  userId: string,
): Promise<void> {
  for (const [count, status] of [
    ['booked', 'booked'],
    ['waiting', 'waitlisted'],
  ] as const) {
    const held = db
      .selectFrom('bookings')
      .select('classId')
      .where(booking.and({userId, status, isStaff: 0}));
    await db
      .updateTable('classes')
      .set(count, eb => eb(count, '-', 1))
      .set('revision', eb => eb('revision', '+', 1))
      .where('id', 'in', held)
      .execute();
  }
}
