import {randomUUID} from 'node:crypto';
import type {TribeCaller} from '../../../platform/access/guard';
import type {Transaction} from '../../../platform/database/database';
import {orNotFound} from '../../../platform/refusal';
import {withoutBlockersOf} from '../../moderation/blocks';
import {notify} from '../../notices/notify';
import {activeMember, activeUserIds, membersWith} from '../../roster/active';

interface Letter {
  body: string;
  /** Without one, it is a request to the staff. */
  toUserId?: string;
  requestId?: string;
}

/** The sender gets the same answer whether or not they are blocked. */
export async function send(
  tx: Transaction,
  {tribe, caller}: TribeCaller,
  letter: Letter,
): Promise<{id: string}> {
  const id = randomUUID();
  const tribeId = tribe.id;
  await tx.db
    .insertInto('messages')
    .values({id, tribeId, fromUserId: caller.id, sentAt: tx.now, ...letter})
    .execute();

  const {name} = await tx.db
    .selectFrom('users')
    .select('name')
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  const addressed = letter.toUserId
    ? [letter.toUserId]
    : await membersWith(tx, tribeId, 'community');
  const userIds = await withoutBlockersOf(tx, caller.id, addressed);
  const recipients = {userIds, tribeId, aboutUserId: caller.id};
  await (letter.toUserId
    ? notify(tx, recipients, 'message_received', {name})
    : notify(tx, recipients, 'request_received', {name, tribe: tribe.name}));
  tx.markStale({userIds}, 'GET /me/messages', 'GET /tribes/:id/requests');
  return {id};
}

export async function sendToMember(
  tx: Transaction,
  sender: TribeCaller,
  membershipId: string,
  body: string,
): Promise<{id: string}> {
  const {userId} = await activeMember(tx, membershipId);
  return send(tx, sender, {body, toUserId: userId});
}

export async function answerRequest(
  tx: Transaction,
  sender: TribeCaller,
  requestId: string,
  body: string,
): Promise<{id: string}> {
  const tribeId = sender.tribe.id;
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
  tx.markStale({tribeId, needs: 'community'}, 'GET /tribes/:id/requests');
  return send(tx, sender, {body, toUserId: fromUserId, requestId});
}
