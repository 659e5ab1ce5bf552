import {randomUUID} from 'node:crypto';
import type {Fee, FeeDetails} from '@group-fitness/domain/api/fees';
import type {Transaction} from '../../platform/database/database';
import {lockTribe} from '../../platform/database/locks';
import {inBatches} from '../../platform/database/values';
import {orNotFound} from '../../platform/refusal';
import {activeMember} from '../roster/active';
import {findFee} from './lists';

function announce(tx: Transaction, tribeId: string, userIds: string[]): void {
  tx.markStale({tribeId, needs: 'fees'}, 'GET /tribes/:id/fees');
  tx.markStale({userIds}, 'GET /me/fees');
}

export async function recordFee(
  tx: Transaction,
  membershipId: string,
  details: FeeDetails,
): Promise<Fee> {
  const {tribeId, userId} = await activeMember(tx, membershipId);
  const id = randomUUID();
  await tx.db
    .insertInto('fees')
    .values({...details, tribeId, userId, id, membershipId})
    .execute();
  announce(tx, tribeId, [userId]);
  return findFee(tx, id);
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
    announce(
      tx,
      tribeId,
      batch.map(({userId}) => userId),
    );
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
  announce(tx, tribeId, [userId]);
  return findFee(tx, id);
}

export async function deleteFee(tx: Transaction, id: string): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('fees')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  const {tribeId, userId} = orNotFound(deleted);
  announce(tx, tribeId, [userId]);
}
