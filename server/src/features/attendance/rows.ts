// The only code that writes check-in rows, so that counts, streaks and photo access always follow.
import {checkInWindow} from '@group-fitness/domain/checkIn';
import {weekOf} from '@group-fitness/domain/dates';
import {localDate} from '@group-fitness/domain/time';
import {sql, type Insertable} from 'kysely';
import type {Transaction} from '../../platform/database/database';
import type {ClassRow} from '../../platform/database/locks';
import {pick, statement} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import {toFlag, type Flag} from '../../platform/database/values';
import {orNotFound, Refusal} from '../../platform/refusal';
import {announceClass, announceSchedule} from '../classes/announce';
import {photoAccessChanged, photoAccessEnded} from '../photos/hooks';
import {countEntry, recountFrom} from '../progress/recount';

export interface Arrival {
  id: string;
  userId: string;
  at: number;
  source: 'self' | 'manual';
  isStaff: boolean;
}

type NewCheckIn = Omit<
  Insertable<Tables['checkIns']>,
  'walkIn' | 'unconfirmed'
> & {classId: string; late: Flag};

const COPIED = [
  'id',
  'userId',
  'classId',
  'tribeId',
  'at',
  'receivedAt',
  'source',
  'startsAt',
  'week',
  'date',
  'discipline',
  'isStaff',
] as const;

const insertCheckIn = statement((db, values: NewCheckIn) => {
  const booking = db
    .selectFrom('bookings')
    .select('status')
    .where('classId', '=', values.classId)
    .where('userId', '=', values.userId)
    .where('status', '=', 'booked');
  const walkIn = sql<Flag>`case when exists ${booking} then 0 else 1 end`;
  return db
    .insertInto('checkIns')
    .values({
      ...pick(values, COPIED),
      walkIn,
      unconfirmed: sql<Flag>`${values.late} * ${walkIn}`,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id');
});

const adjustCount = statement(
  (db, {classId, by}: {classId: string; by: number}) =>
    db
      .updateTable('classes')
      .set(eb => ({
        checkedIn: eb('checkedIn', '+', by),
        revision: eb('revision', '+', 1),
      }))
      .where('id', '=', classId)
      .returningAll(),
);

/** Locks the class and counts the arrival in one step; a refusal rolls the count back. */
export async function countArrival(
  tx: Transaction,
  classId: string,
  isStaff: boolean,
): Promise<ClassRow> {
  return orNotFound((await adjustCount(tx, {classId, by: isStaff ? 0 : 1}))[0]);
}

/** Follows `countArrival`. Refuses a person who is in already. */
export async function addCheckIn(
  tx: Transaction,
  row: ClassRow,
  zone: string,
  arrival: Arrival,
): Promise<void> {
  const {id: classId, tribeId, startsAt, discipline} = row;
  const date = localDate(startsAt, zone);
  const week = weekOf(date);
  const {id, userId, at, source} = arrival;
  // Sent together. If nothing is inserted, the refusal undoes the count.
  const [inserted] = await Promise.all([
    insertCheckIn(tx, {
      id,
      userId,
      at,
      source,
      classId,
      tribeId,
      startsAt,
      week,
      date,
      discipline,
      receivedAt: tx.now,
      isStaff: toFlag(arrival.isStaff),
      late: toFlag(source === 'self' && tx.now > checkInWindow(row).closesAt),
    }),
    countEntry(tx, userId, week),
  ]);
  if (inserted.length === 0) throw new Refusal('already_checked_in');
  announceClass(tx, 'checkin.added', row);
  announceSchedule(tx, {userIds: [userId]});
  photoAccessChanged(tx, userId);
}

/** Call with the class locked. */
export async function removeCheckIn(
  tx: Transaction,
  classId: string,
  userId: string,
): Promise<void> {
  const removed = await tx.db
    .deleteFrom('checkIns')
    .where('classId', '=', classId)
    .where('userId', '=', userId)
    .returning(['isStaff', 'week'])
    .executeTakeFirst();
  if (!removed) return;
  const row = orNotFound(
    (await adjustCount(tx, {classId, by: removed.isStaff ? 0 : -1}))[0],
  );
  await recountFrom(tx, userId, removed.week);
  announceClass(tx, 'checkin.removed', row);
  announceSchedule(tx, {userIds: [userId]});
  await photoAccessEnded(tx, userId, classId);
}

/** Carries a corrected discipline to those who came. Call with the class locked. */
export async function renameCheckIns(
  tx: Transaction,
  {id, discipline}: ClassRow,
): Promise<void> {
  const renamed = await tx.db
    .updateTable('checkIns')
    .set({discipline})
    .where('classId', '=', id)
    .returning(['userId', 'week'])
    .execute();
  for (const {userId, week} of renamed) await recountFrom(tx, userId, week);
}
