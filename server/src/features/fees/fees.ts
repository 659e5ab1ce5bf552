import {randomUUID} from 'node:crypto';
import type {Fee, FeeDetails} from '@group-fitness/domain/api/fees';
import {lockTribe} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {inBatches} from '../../platform/database/values';
import {orNotFound} from '../../platform/refusal';
import {activeMember} from '../roster/active';
import {findFee} from './lists';

export async function recordFee(
  tx: Transaction,
  membershipId: string,
  id: string,
  details: FeeDetails,
): Promise<Fee> {
  const {tribeId, userId} = await activeMember(tx, membershipId);

  await tx.db
    .insertInto('fees')
    .values({...details, tribeId, userId, id, membershipId})
    .execute();
  tx.changed('fees', {tribeId, userIds: [userId]});
  return findFee(tx, id, tx.now);
}

/** The tribe's lock keeps two calls at once from recording a fee twice. */
export async function recordForAll(
  tx: Transaction,
  tribeId: string,
  details: FeeDetails,
): Promise<{recorded: number}> {
  await lockTribe(tx, tribeId);
  const students = await tx.db
    .selectFrom('memberships')
    .select(['id as membershipId', 'userId'])
    .where('tribeId', '=', tribeId)
    .where('status', '=', 'active')
    .where('role', '=', 'student')
    .where(
      'id',
      'not in',
      tx.db
        .selectFrom('fees')
        .select('membershipId')
        .where('tribeId', '=', tribeId)
        .where('period', '=', details.period),
    )
    .execute();
  for (const batch of inBatches(students)) {
    await tx.db
      .insertInto('fees')
      .values(
        batch.map(student => ({
          ...details,
          ...student,
          tribeId,
          id: randomUUID(),
        })),
      )
      .execute();
    tx.changed('fees', {tribeId, userIds: batch.map(({userId}) => userId)});
  }
  return {recorded: students.length};
}

export async function changeFee(
  tx: Transaction,
  id: string,
  details: FeeDetails,
): Promise<Fee> {
  const changed = await tx.db
    .updateTable('fees')
    .set(details)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  const {tribeId, userId} = orNotFound(changed);
  tx.changed('fees', {tribeId, userIds: [userId]});
  return findFee(tx, id, tx.now);
}

export async function deleteFee(tx: Transaction, id: string): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('fees')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  const {tribeId, userId} = orNotFound(deleted);
  tx.changed('fees', {tribeId, userIds: [userId]});
}
