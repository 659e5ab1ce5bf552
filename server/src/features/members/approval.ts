import type {MembershipState} from '@group-fitness/domain/api/tribes';
import {lockTribe, type TribeRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound, Refusal} from '../../platform/refusal';
import {notify} from '../notices/notify';
import {quotaOf, type Quota} from '../roster/quota';
import {admit} from '../tribes/admission';

async function quotaToApprove(
  tx: Transaction,
  tribeId: string,
): Promise<Quota> {
  const quota = await quotaOf(tx, tribeId, tx.now);
  if (quota.frozen) throw new Refusal('plan_required');
  if (quota.places === 0) throw new Refusal('tribe_full');
  return quota;
}

async function welcome(
  tx: Transaction,
  tribe: TribeRow,
  membershipIds: string[],
): Promise<void> {
  if (membershipIds.length === 0) return;
  const userIds = await admit(tx, tribe, membershipIds);
  await notify(tx, {userIds, tribeId: tribe.id}, 'member_approved');
}

export async function approve(
  tx: Transaction,
  tribeId: string,
  id: string,
): Promise<MembershipState> {
  const tribe = await lockTribe(tx, tribeId);
  const {status} = orNotFound(
    await tx.db
      .selectFrom('memberships')
      .select('status')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (status !== 'active') {
    if (status !== 'pending') throw new Refusal('not_pending');
    await quotaToApprove(tx, tribeId);
    await welcome(tx, tribe, [id]);
  }
  return {id, tribeId, status: 'active'};
}

export async function approveAll(
  tx: Transaction,
  tribeId: string,
  only?: string[],
): Promise<{approved: number; stillPending: number}> {
  const tribe = await lockTribe(tx, tribeId);
  const {places} = await quotaToApprove(tx, tribeId);
  const waiting = await tx.db
    .selectFrom('memberships')
    .select('id')
    .where('tribeId', '=', tribeId)
    .where('status', '=', 'pending')
    .orderBy('requestedAt')
    .execute();
  const named = only && new Set(only);
  const chosen = waiting
    .map(({id}) => id)
    .filter(id => !named || named.has(id));
  const admitted = chosen.slice(0, places);
  await welcome(tx, tribe, admitted);
  return {
    approved: admitted.length,
    stillPending: chosen.length - admitted.length,
  };
}

export async function reject(
  tx: Transaction,
  tribeId: string,
  id: string,
): Promise<MembershipState> {
  await lockTribe(tx, tribeId);
  const rejected = await tx.db
    .updateTable('memberships')
    .set({status: 'rejected'})
    .where('id', '=', id)
    .where('status', 'in', ['pending', 'rejected'])
    .returning('userId')
    .executeTakeFirst();
  if (!rejected) throw new Refusal('not_pending');
  tx.changed('account', {userIds: [rejected.userId]});
  tx.changed('applications', {tribeId});
  return {id, tribeId, status: 'rejected'};
}
