import type {OutputOf} from '@group-fitness/domain/api/routes';
import {planAt, planIncludes} from '@group-fitness/domain/plans';
import {
  lockTribe,
  lockUser,
  type TribeRow,
} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {admit, applyTo} from './admission';
import {unusedCode} from './codes';

/** The guard ran before the lock, and the tribe may have changed hands since. */
export async function lockOwnTribe(
  tx: Transaction,
  tribeId: string,
  ownerId: string,
): Promise<TribeRow> {
  const tribe = await lockTribe(tx, tribeId);
  if (tribe.ownerId !== ownerId) throw new Refusal('permission_denied');
  return tribe;
}

/** Locks the person, and refuses unless their plan allows one more tribe. */
export async function requireTribeQuota(
  tx: Transaction,
  userId: string,
): Promise<void> {
  const owner = await lockUser(tx, userId);
  if (planIncludes(planAt(owner, tx.now), 'moreTribes')) return;
  const owned = await tx.db
    .selectFrom('tribes')
    .select('id')
    .where('ownerId', '=', userId)
    .where('deletedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (owned) throw new Refusal('plan_required');
}

export async function createTribe(
  tx: Transaction,
  ownerId: string,
  id: string,
  {name, disciplines, timezone}: OutputOf<'POST /tribes', 'body'>,
): Promise<{id: string; inviteCode: string}> {
  await requireTribeQuota(tx, ownerId);

  const inviteCode = await unusedCode(tx);
  await tx.db
    .insertInto('tribes')
    .values({
      id,
      ownerId,
      name,
      disciplines: JSON.stringify(disciplines),
      timezone,
      inviteCode,
      createdAt: tx.now,
    })
    .execute();
  await admit(tx, {id, timezone}, [await applyTo(tx, id, ownerId)], {
    role: 'owner',
    permissions: '',
  });
  return {id, inviteCode};
}

export async function updateTribe(
  tx: Transaction,
  tribeId: string,
  {name, disciplines}: OutputOf<'PATCH /tribes/:id', 'body'>,
): Promise<void> {
  if (!name && !disciplines) return;
  await tx.db
    .updateTable('tribes')
    .set({name, disciplines: disciplines && JSON.stringify(disciplines)})
    .where('id', '=', tribeId)
    .execute();
  tx.changed('tribe', {tribeId});
  const applicants = await tx.db
    .selectFrom('memberships')
    .select('userId')
    .where('tribeId', '=', tribeId)
    .where('status', 'in', ['pending', 'rejected'])
    .execute();
  tx.changed('account', {userIds: applicants.map(({userId}) => userId)});
}

export async function replaceInviteCode(
  tx: Transaction,
  tribeId: string,
): Promise<{inviteCode: string}> {
  const inviteCode = await unusedCode(tx);
  await tx.db
    .updateTable('tribes')
    .set({inviteCode})
    .where('id', '=', tribeId)
    .execute();
  tx.changed('applications', {tribeId});
  return {inviteCode};
}
