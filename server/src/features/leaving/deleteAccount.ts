import type {Transaction} from '../../platform/database/database';
import {emptySqliteLog} from '../../platform/database/emptySqliteLog';
import {lockUser, type UserRow} from '../../platform/database/locks';
import {removeOutboxMail} from '../../platform/mail/removeOutboxMail';
import {Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {announceSchedule} from '../classes/announce';
import {endMembership} from '../members/departure';
import {removeAvatarFile} from '../publicProfile/avatars';

/** Takes the person out of past classes' cached counts; their rows go by cascade. */
async function uncount({db}: Transaction, userId: string): Promise<void> {
  const bookings = db
    .selectFrom('bookings')
    .select('classId')
    .where('userId', '=', userId)
    .where('isStaff', '=', 0);
  const classesBy = {
    booked: bookings.where('status', '=', 'booked'),
    waiting: bookings.where('status', '=', 'waitlisted'),
    checkedIn: db
      .selectFrom('checkIns')
      .select('classId')
      .where('userId', '=', userId)
      .where('isStaff', '=', 0),
  };
  for (const count of ['booked', 'waiting', 'checkedIn'] as const)
    await db
      .updateTable('classes')
      .set(count, eb => eb(count, '-', 1))
      .set('revision', eb => eb('revision', '+', 1))
      .where('id', 'in', classesBy[count])
      .execute();
}

async function deleteRows(tx: Transaction, userId: string): Promise<UserRow> {
  const memberships = await tx.db
    .selectFrom('memberships')
    .select(['id', 'tribeId', 'role'])
    .where('userId', '=', userId)
    .orderBy('tribeId')
    .execute();
  for (const {id, tribeId, role} of memberships) {
    await endMembership(tx, tribeId, id, {userId, role});
    announceSchedule(tx, {tribeId});
  }
  const user = await lockUser(tx, userId);
  // A tribe may have been created before the lock was taken.
  const owned = await tx.db
    .selectFrom('tribes')
    .select('id')
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  if (owned) throw new Refusal('owns_tribes');

  await uncount(tx, userId);
  await tx.db
    .deleteFrom('mailedLinks')
    .where('email', '=', user.email)
    .execute();
  await tx.db.deleteFrom('mails').where('recipient', '=', user.email).execute();
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  tx.accessChanged(userId);
  return user;
}

export async function deleteAccount(
  {write, read, settings}: Services,
  userId: string,
): Promise<void> {
  const {email, avatarId} = await write(tx => deleteRows(tx, userId));
  await removeAvatarFile(settings, avatarId);
  await removeOutboxMail(settings, email);
  if (read.engine === 'sqlite') emptySqliteLog(settings);
}
