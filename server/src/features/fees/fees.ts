import {randomUUID} from 'node:crypto';
import {
  feeInput,
  type Fee,
  type FeeDetails,
  type FeeInput,
} from '@group-fitness/domain/api/fees';
import {check} from '@group-fitness/domain/api/issues';
import {inputOfFee} from '@group-fitness/domain/fees';
import {requireRoom} from '../../platform/database/ceilings';
import {insertMany} from '../../platform/database/insertMany';
import {lockTribe} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {invalidInput, orNotFound} from '../../platform/refusal';
import {activeMember} from '../roster/active';
import {findFee} from './lists';

const requireRoomForFees = (
  {db}: Reader,
  tribeId: string,
  adding: number,
): Promise<void> =>
  requireRoom(
    'fees',
    db.selectFrom('fees').where('tribeId', '=', tribeId),
    adding,
  );

export async function recordFee(
  tx: Transaction,
  membershipId: string,
  id: string,
  details: FeeDetails,
): Promise<Fee> {
  const {tribeId, userId} = await activeMember(tx, membershipId);
  await requireRoomForFees(tx, tribeId, 1);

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
        .where('period', '=', details.period)
        // One null would make `not in` true of nobody.
        .where('membershipId', 'is not', null),
    )
    .execute();
  await requireRoomForFees(tx, tribeId, students.length);
  await insertMany(
    tx,
    'fees',
    students.map(student => ({
      ...details,
      ...student,
      tribeId,
      id: randomUUID(),
    })),
  );
  if (students.length > 0)
    tx.changed('fees', {tribeId, userIds: students.map(({userId}) => userId)});
  return {recorded: students.length};
}

function announce(tx: Transaction, fee: Tables['fees'] | undefined): void {
  const {tribeId, userId} = orNotFound(fee);
  tx.changed('fees', {tribeId, userIds: userId ? [userId] : []});
}

function lockFee(
  {db}: Transaction,
  id: string,
): Promise<Tables['fees'] | undefined> {
  return db
    .updateTable('fees')
    .set(eb => ({note: eb.ref('note')}))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

/** Makes the new details from the fee as it stands. */
async function updateFee(
  tx: Transaction,
  id: string,
  detailsFor: (fee: Fee) => FeeDetails,
): Promise<Fee> {
  const locked = await lockFee(tx, id);
  const details = detailsFor(await findFee(tx, id, tx.now));
  await tx.db.updateTable('fees').set(details).where('id', '=', id).execute();
  announce(tx, locked);
  return findFee(tx, id, tx.now);
}

/** Sending back an `overdue` that only the calendar made does not record it. */
export function replaceFee(
  tx: Transaction,
  id: string,
  details: FeeDetails,
): Promise<Fee> {
  return updateFee(tx, id, ({status, recordedStatus}) =>
    details.status === status ? {...details, status: recordedStatus} : details,
  );
}

export function changeFee(
  tx: Transaction,
  id: string,
  changes: Partial<FeeInput>,
): Promise<Fee> {
  return updateFee(tx, id, fee => {
    // Without its zero decimals, the amount also fits a currency that has none.
    const {amount, ...input} = inputOfFee(fee);
    const checked = check(feeInput, {
      ...input,
      amount: amount.replace(/\.0+$/, ''),
      status: fee.recordedStatus,
      ...changes,
    });
    if ('problems' in checked) throw invalidInput(checked.problems);
    return checked.data;
  });
}

/** Before an account is deleted: the tribe keeps amount, month and status. */
export async function unlinkFees(
  {db}: Transaction,
  userId: string,
): Promise<void> {
  await db
    .updateTable('fees')
    .set({userId: null, membershipId: null, note: ''})
    .where('userId', '=', userId)
    .execute();
}

export async function deleteFee(tx: Transaction, id: string): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('fees')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  announce(tx, deleted);
}
