import {DAY} from '@group-fitness/domain/time';
import type {TribeCaller} from '../../../platform/access/guard';
import {requireRoom} from '../../../platform/database/ceilings';
import type {Transaction} from '../../../platform/database/transaction';
import {orNotFound} from '../../../platform/refusal';
import {withoutBlockersOf} from '../../moderation/blocks';
import {notify} from '../../notices/notify';
import {activeMember, activeUserIds, membersWith} from '../../roster/active';

interface Sending extends TribeCaller {
  id: string;
  body: {body: string};
}

/** Without `toUserId` it is a request to the staff. The sender gets the same answer whether or not they are blocked. */
export async function send(
  tx: Transaction,
  {id, body: {body}, tribe: {id: tribeId}, caller}: Sending,
  {toUserId, requestId}: {toUserId?: string; requestId?: string} = {},
): Promise<{id: string}> {
  const messages = tx.db.selectFrom('messages');
  await requireRoom(
    'messages',
    messages
      .where('fromUserId', '=', caller.id)
      .where('sentAt', '>', tx.now - DAY),
  );
  if (requestId)
    await requireRoom('answers', messages.where('requestId', '=', requestId));
  await tx.db
    .insertInto('messages')
    .values({
      id,
      tribeId,
      fromUserId: caller.id,
      toUserId,
      requestId,
      body,
      sentAt: tx.now,
    })
    .execute();
  const addressed = toUserId
    ? [toUserId]
    : await membersWith(tx, tribeId, 'community');
  const userIds = await withoutBlockersOf(tx, caller.id, addressed);
  await notify(
    tx,
    {userIds, tribeId, aboutUserId: caller.id, subject: id},
    toUserId ? 'message_received' : 'request_received',
  );
  tx.changed('messages', {userIds: [caller.id, toUserId ?? []].flat()});
  if (!toUserId || requestId) tx.changed('requests', {tribeId});
  return {id};
}

export async function sendToMember(
  tx: Transaction,
  sending: Sending,
  membershipId: string,
): Promise<{id: string}> {
  const {userId} = await activeMember(tx, membershipId);
  return send(tx, sending, {toUserId: userId});
}

export async function answerRequest(
  tx: Transaction,
  sending: Sending,
  requestId: string,
): Promise<{id: string}> {
  const tribeId = sending.tribe.id;
  const {fromUserId} = orNotFound(
    await tx.db
      .updateTable('messages')
      .set({answered: 1})
      .where('id', '=', requestId)
      .where('toUserId', 'is', null)
      .where('fromUserId', 'in', activeUserIds(tx, tribeId))
      .returning('fromUserId')
      .executeTakeFirst(),
  );
  return send(tx, sending, {toUserId: fromUserId, requestId});
}
