import {emptySqliteLog} from '../../platform/database/emptySqliteLog';
import {lockUser, type UserRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {removeOutboxMail} from '../../platform/mail/outbox';
import {Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {uncountCheckIns} from '../attendance/rows';
import {uncountBookings} from '../booking/rows';
import {unlinkFees} from '../fees/fees';
import {endMembership} from '../members/departure';
import {removeAvatarFile} from '../publicProfile/avatars';
import {announceName} from '../roster/names';
import {purgeTribes} from './purge';

async function deleteRows(tx: Transaction, userId: string): Promise<UserRow> {
  const memberships = await tx.db
    .selectFrom('memberships')
    .innerJoin('tribes', 'tribes.id', 'tribeId')
    .select(['memberships.id', 'tribeId', 'role'])
    .where('userId', '=', userId)
    .where('deletedAt', 'is', null)
    .orderBy('tribeId')
    .execute();
  for (const {id, tribeId, role} of memberships) {
    await endMembership(tx, tribeId, id, {userId, role});
    // Their counts and votes go, and others' notices about them.
    for (const topic of ['schedule', 'polls', 'tribe'] as const)
      tx.changed(topic, {tribeId});
  }
  const user = await lockUser(tx, userId);
  // A tribe may have been created before the lock was taken.
  const owned = await tx.db
    .selectFrom('tribes')
    .select('id')
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  if (owned) throw new Refusal('owns_tribes');

  await uncountBookings(tx, userId);
  await uncountCheckIns(tx, userId);
  await announceName(tx, userId);
  await unlinkFees(tx, userId);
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
  services: Services,
  userId: string,
): Promise<void> {
  const {write, read, settings} = services;
  await purgeTribes(services, userId);
  const {email, avatarId} = await write(tx => deleteRows(tx, userId));
  await removeAvatarFile(settings, avatarId);
  await removeOutboxMail(settings, email);
  if (read.engine === 'sqlite') emptySqliteLog(settings);
}
