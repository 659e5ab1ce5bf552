// What staff do about other people's attendance.
import {randomUUID} from 'node:crypto';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {
  checkInWindow,
  isBelievableTime,
  tapRefusal,
} from '@group-fitness/domain/checkIn';
import {takesPlace} from '@group-fitness/domain/schedule';
import type {TribeCaller} from '../../platform/access/guard';
import {lockClass} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {toFlag} from '../../platform/database/values';
import {orNotFound, Refusal} from '../../platform/refusal';
import {classFacts} from '../classes/announce';
import {notify} from '../notices/notify';
import {announcePhotos} from '../photos/audience';
import {recordChange} from './changes';
import {isOverruled} from './laterActs';
import {wasMemberAt} from './membershipAt';
import {addCheckIn, countArrival, removeCheckIn} from './rows';

/** Staff may correct a class at any time after its start. */
export async function changeAttendance(
  tx: Transaction,
  {tribe, caller}: TribeCaller,
  classId: string,
  {
    id = randomUUID(),
    at = tx.now,
    userId,
    action,
    reason,
  }: OutputOf<'POST /classes/:id/attendance-changes', 'body'>,
): Promise<{id: string; isRepeat: boolean}> {
  const row = await lockClass(tx, classId);
  const person = orNotFound(
    await tx.db
      .selectFrom('memberships')
      .select(['id', 'role', 'joinedAt'])
      .where('tribeId', '=', tribe.id)
      .where('userId', '=', userId)
      .executeTakeFirst(),
  );
  const overruled = await isOverruled(tx, row, {userId, action, at});
  // A phone's clock may run a little ahead; the change must not outrank one made after it.
  const madeAt = Math.min(at, tx.now);
  if (
    !(await recordChange(tx, row, {
      id,
      userId,
      action,
      reason,
      byUserId: caller.id,
      overruled: toFlag(overruled),
      at: madeAt,
    }))
  )
    return {id, isRepeat: true};
  if (at < row.startsAt || !isBelievableTime(at, tx.now))
    throw new Refusal('outside_window');
  tx.changed('roll', {tribeId: tribe.id});

  if (overruled) return {id, isRepeat: false};
  if (action === 'remove') {
    const wasIn = await removeCheckIn(tx, classId, userId);
    if (wasIn && userId !== caller.id && person.joinedAt !== null)
      await notify(
        tx,
        {userIds: [userId], tribeId: tribe.id, subject: classId},
        'check_in_removed',
        {classes: [classFacts(row)]},
      );
    return {id, isRepeat: false};
  }

  const inWindow = Math.min(at, checkInWindow(row).closesAt);
  if (tapRefusal(row, inWindow, inWindow) === 'class_cancelled')
    throw new Refusal('class_cancelled');
  if (
    person.joinedAt === null &&
    !(await wasMemberAt(tx, person, row.startsAt))
  )
    throw new Refusal('not_a_member_then');
  const isStaff = !takesPlace(person.role);
  const counted = await countArrival(tx, classId, isStaff);
  await addCheckIn(tx, counted, tribe.timezone, {
    id: randomUUID(),
    userId,
    at: madeAt,
    source: 'manual',
    isStaff,
  });

  return {id, isRepeat: false};
}

export async function confirmWalkIn(
  tx: Transaction,
  tribeId: string,
  classId: string,
  userId: string,
): Promise<void> {
  orNotFound(
    await tx.db
      .updateTable('checkIns')
      .set({unconfirmed: 0})
      .where('classId', '=', classId)
      .where('userId', '=', userId)
      .returning('id')
      .executeTakeFirst(),
  );
  tx.changed('roll', {tribeId});
  await announcePhotos(tx, {tribeId, classId});
}
