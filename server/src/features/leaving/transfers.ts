import type {Transfer} from '@group-fitness/domain/api/leaving';
import {problem} from '@group-fitness/domain/messages/problems';
import {MEMBER_LIMITS, planAt, planStateAt} from '@group-fitness/domain/plans';
import {
  lockTribe,
  lockUser,
  type TribeRow,
} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {invalidInput, Refusal} from '../../platform/refusal';
import {recountFutureBookings} from '../booking/follow';
import {notify, withdrawNotices} from '../notices/notify';
import {announceQuotas, quotaOf} from '../roster/quota';
import {lockOwnTribe, requireTribeQuota} from '../tribes/tribes';

const openOffers = ({db}: Reader) =>
  db
    .selectFrom('transfers')
    .innerJoin('memberships', join =>
      join
        .onRef('memberships.tribeId', '=', 'transfers.tribeId')
        .onRef('memberships.userId', '=', 'transfers.userId')
        .onRef('memberships.joinedAt', '=', 'transfers.joinedAt'),
    )
    .innerJoin('tribes', 'tribes.id', 'transfers.tribeId')
    .innerJoin('users as owners', 'owners.id', 'tribes.ownerId')
    .innerJoin('users as recipients', 'recipients.id', 'transfers.userId')
    .select([
      'transfers.tribeId',
      'transfers.userId',
      'tribes.name as tribeName',
      'owners.name as ownerName',
      'recipients.name as recipientName',
    ]);

const offerOf = (read: Reader, tribeId: string) =>
  openOffers(read).where('transfers.tribeId', '=', tribeId).executeTakeFirst();

export async function listTransfers(
  read: Reader,
  myId: string,
): Promise<Transfer[]> {
  const offers = await Promise.all([
    openOffers(read).where('transfers.userId', '=', myId).execute(),
    openOffers(read).where('tribes.ownerId', '=', myId).execute(),
  ]);
  return offers
    .flat()
    .map(({userId, ...offer}) => ({...offer, toMe: userId === myId}));
}

async function closeOffer(
  tx: Transaction,
  {id, ownerId}: TribeRow,
): Promise<void> {
  const closed = await tx.db
    .deleteFrom('transfers')
    .where('tribeId', '=', id)
    .returning('userId')
    .execute();
  await withdrawNotices(tx, {kind: 'transfer_offered', tribeId: id});
  tx.changed('offers', {
    userIds: [ownerId, ...closed.map(offer => offer.userId)],
  });
}

export async function offerTribe(
  tx: Transaction,
  tribeId: string,
  ownerId: string,
  userId: string,
): Promise<void> {
  const tribe = await lockOwnTribe(tx, tribeId, ownerId);
  const {joinedAt = null} =
    (await tx.db
      .selectFrom('memberships')
      .select('joinedAt')
      .where('tribeId', '=', tribeId)
      .where('userId', '=', userId)
      .executeTakeFirst()) ?? {};
  if (joinedAt === null || userId === ownerId)
    throw invalidInput({userId: problem('otherMember')});
  if ((await offerOf(tx, tribeId))?.userId === userId) return;

  await closeOffer(tx, tribe);
  await tx.db
    .insertInto('transfers')
    .values({tribeId, userId, joinedAt})
    .execute();
  await notify(
    tx,
    {userIds: [userId], tribeId, aboutUserId: ownerId, subject: tribeId},
    'transfer_offered',
  );
  tx.changed('offers', {userIds: [userId]});
}

function tellOwner(
  tx: Transaction,
  tribe: TribeRow,
  offer: {userId: string},
  kind: 'transfer_accepted' | 'transfer_declined',
): Promise<void> {
  return notify(
    tx,
    {userIds: [tribe.ownerId], tribeId: tribe.id, aboutUserId: offer.userId},
    kind,
  );
}

/** Changes nothing for someone who is neither side of the offer. */
export async function endOffer(
  tx: Transaction,
  tribeId: string,
  myId: string,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  const offer = await offerOf(tx, tribeId);
  if (offer?.userId === myId)
    await tellOwner(tx, tribe, offer, 'transfer_declined');
  else if (tribe.ownerId !== myId) return;
  await closeOffer(tx, tribe);
}

export async function acceptTribe(
  tx: Transaction,
  tribeId: string,
  myId: string,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  if (tribe.ownerId === myId) return;
  const offer = await offerOf(tx, tribeId);
  if (offer?.userId !== myId) throw new Refusal('no_transfer');
  const roles = [
    [tribe.ownerId, 'student'],
    [myId, 'owner'],
  ] as const;
  // Classes are locked before people; a refusal below rolls this back.
  for (const [userId, role] of roles)
    await recountFutureBookings(tx, tribeId, userId, role);
  await requireTribeQuota(tx, myId);
  const giver = await tx.db
    .selectFrom('users')
    .select(['proUntil', 'eliteUntil'])
    .where('id', '=', tribe.ownerId)
    .executeTakeFirstOrThrow();
  const {highestPlan} = planStateAt({...giver, ...tribe}, tx.now);
  const {activeCount} = await quotaOf(tx, tribeId, tx.now);
  if (activeCount > MEMBER_LIMITS[planAt(await lockUser(tx, myId), tx.now)])
    throw new Refusal('plan_required');

  await closeOffer(tx, tribe);
  await tx.db
    .updateTable('tribes')
    .set({ownerId: myId, inheritedPlan: highestPlan})
    .where('id', '=', tribeId)
    .execute();
  for (const [userId, role] of roles)
    await tx.db
      .updateTable('memberships')
      .set({role, permissions: ''})
      .where('tribeId', '=', tribeId)
      .where('userId', '=', userId)
      .execute();
  // Otherwise the former owner could come back as staff with a code of their own.
  await tx.db
    .deleteFrom('staffInvites')
    .where('tribeId', '=', tribeId)
    .execute();
  await tellOwner(tx, tribe, offer, 'transfer_accepted');
  tx.accessChanged(tribe.ownerId, myId);
  tx.changed('roster', {tribeId});
  for (const [userId] of roles) await announceQuotas(tx, userId);
}
