// What a person does about their own attendance.
import {randomUUID} from 'node:crypto';
import {
  canUndo,
  isUndoable,
  tapRefusal,
  type Reaction,
} from '@group-fitness/domain/checkIn';
import {takesPlace} from '@group-fitness/domain/schedule';
import {toIso} from '@group-fitness/domain/time';
import type {TribeCaller} from '../../platform/access/guard';
import {lockClass} from '../../platform/database/locks';
import {statement, type Slots} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {changesOf, lastByStaff, recordChange} from './changes';
import {wasMemberAt} from './membershipAt';
import {addCheckIn, countArrival, removeCheckIn} from './rows';

const findCheckIn = statement(
  (db, {classId, userId}: Slots<{classId: string; userId: string}>) =>
    db
      .selectFrom('checkIns')
      .select(['id', 'source', 'photosSeen'])
      .where('classId', '=', classId)
      .where('userId', '=', userId),
);

/** Whether they were a member at `at`. Someone who was not, and is not now, learns nothing of the class. */
async function checkMembership(
  tx: Transaction,
  {member}: TribeCaller,
  at: number,
): Promise<boolean> {
  const wasMember = await wasMemberAt(tx, member, at);
  if (!wasMember && member.joinedAt === null) throw new Refusal('not_found');
  return wasMember;
}

export async function checkIn(
  tx: Transaction,
  call: TribeCaller,
  classId: string,
  {id = randomUUID(), at = tx.now}: {id?: string; at?: number},
): Promise<{id: string; at: string}> {
  const {userId, role} = call.member;
  const isStaff = !takesPlace(role);
  const wasMember = await checkMembership(tx, call, at);
  const row = await countArrival(tx, classId, isStaff);
  try {
    const refusal =
      tapRefusal(row, at, tx.now) ?? (wasMember ? null : 'not_a_member_then');
    if (refusal) throw new Refusal(refusal);
    const changes = await changesOf(tx, row, userId);
    if (lastByStaff(changes)?.action === 'remove')
      throw new Refusal('removed_by_staff');
    if (changes.some(change => change.id === id))
      throw new Refusal('check_in_undone');
    await addCheckIn(tx, row, call.tribe.timezone, {
      id,
      userId,
      at,
      source: 'self',
      isStaff,
    });
    return {id, at: toIso(at)};
  } catch (error) {
    // Whatever else is wrong with a tap, its owner is counted: the phone must not offer it as a workout too.
    // Past the ceiling, the row that would be found is this tap's own.
    const isIn =
      error instanceof Refusal &&
      error.code !== 'too_many_sessions' &&
      (await findCheckIn(tx, {classId, userId})).length > 0;
    throw isIn ? new Refusal('already_checked_in') : error;
  }
}

/** Remembers the tap's id, so that a retry which arrives later cannot revive it. */
export async function undoTap(
  tx: Transaction,
  call: TribeCaller,
  classId: string,
  {id, at = tx.now}: {id: string; at?: number},
): Promise<void> {
  const {userId} = call.member;
  await checkMembership(tx, call, at);
  const row = await lockClass(tx, classId);
  if (
    !(await recordChange(tx, row, {
      id,
      userId,
      action: 'undo',
      reason: '',
      byUserId: userId,
      overruled: 0,
      at: Math.min(at, tx.now),
    }))
  )
    return;
  const [current] = await findCheckIn(tx, {classId, userId});
  if (current?.id !== id) return;
  if (!canUndo({undoable: isUndoable(current)}, row, at, tx.now))
    throw new Refusal('cannot_undo');
  await removeCheckIn(tx, classId, userId);
}

export async function react(
  tx: Transaction,
  {tribe, caller}: TribeCaller,
  classId: string,
  reaction: Reaction,
): Promise<void> {
  const attended = await tx.db
    .updateTable('checkIns')
    .set({reaction})
    .where('classId', '=', classId)
    .where('userId', '=', caller.id)
    .returning('id')
    .executeTakeFirst();
  if (!attended) throw new Refusal('not_checked_in');
  tx.changed('roll', {tribeId: tribe.id});
  tx.changed('myClasses', {userIds: [caller.id]});
}
