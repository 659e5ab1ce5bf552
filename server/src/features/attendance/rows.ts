// Adds and removes check-ins, and keeps the class's count, the streak and the photos' audience in step.
import {checkInWindow} from '@group-fitness/domain/checkIn';
import {weekOf} from '@group-fitness/domain/dates';
import {localDate} from '@group-fitness/domain/time';
import {sql, type Insertable} from 'kysely';
import type {ClassRow} from '../../platform/database/locks';
import {pick, statement, type Slots} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {toFlag, type Flag} from '../../platform/database/values';
import {orNotFound, Refusal} from '../../platform/refusal';
import {announceClass} from '../classes/announce';
import {withdrawNotices} from '../notices/notify';
import {announcePhotos, hasPhotos} from '../photos/audience';
import {addEntry, recountFrom} from '../progress/recount';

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

const insertCheckIn = statement((db, values: Slots<NewCheckIn>) => {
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
    .returning(eb =>
      eb
        .exists(
          db
            .selectFrom('photos')
            .select('id')
            .where('classId', '=', values.classId),
        )
        .as('hasPhotos'),
    );
});

function announce(
  tx: Transaction,
  type: 'checkin.added' | 'checkin.removed',
  row: ClassRow,
  userId: string,
): void {
  announceClass(tx, type, row);
  tx.changed('myClasses', {userIds: [userId]});
  tx.changed('checkIns', {tribeId: row.tribeId});
}

const adjustCount = statement(
  (db, {classId, by}: Slots<{classId: string; by: number}>) =>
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
  const insert = insertCheckIn.step({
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
  });
  const inserted = await addEntry(tx, userId, week, insert);
  if (!inserted) throw new Refusal('already_checked_in');
  announce(tx, 'checkin.added', row, userId);
  if (row.corrections > 0)
    await withdrawNotices(tx, {
      kind: 'check_in_removed',
      subject: classId,
      userId,
    });
  if (inserted.hasPhotos) await announcePhotos(tx, {tribeId, classId});
}

/** Call with the class locked. False if they were not in. */
export async function removeCheckIn(
  tx: Transaction,
  classId: string,
  userId: string,
): Promise<boolean> {
  const removed = await tx.db
    .deleteFrom('checkIns')
    .where('classId', '=', classId)
    .where('userId', '=', userId)
    .returning(['isStaff', 'week'])
    .executeTakeFirst();
  if (!removed) return false;
  const row = orNotFound(
    (await adjustCount(tx, {classId, by: removed.isStaff ? 0 : -1}))[0],
  );
  await recountFrom(tx, userId, removed.week);
  announce(tx, 'checkin.removed', row, userId);
  // No hint of that class's photos stays with them.
  await withdrawNotices(tx, {kind: 'photos_posted', subject: classId, userId});
  const {tribeId} = row;
  tx.changed('photos', {tribeId, userIds: [userId]});
  if (await hasPhotos(tx, classId, tx.now))
    await announcePhotos(tx, {tribeId, classId});
  return true;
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

/** Before an account is deleted: takes it out of its classes' counts. Its rows then go by cascade. */
export async function uncountCheckIns(
  {db}: Transaction,
  userId: string,
): Promise<void> {
  const attended = db
    .selectFrom('checkIns')
    .select('classId')
    .where('userId', '=', userId)
    .where('isStaff', '=', 0);
  await db
    .updateTable('classes')
    .set(eb => ({
      checkedIn: eb('checkedIn', '-', 1),
      revision: eb('revision', '+', 1),
    }))
    .where('id', 'in', attended)
    .execute();
}
