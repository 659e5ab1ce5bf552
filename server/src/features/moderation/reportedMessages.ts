import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound, Refusal} from '../../platform/refusal';
import {withdrawNotices} from '../notices/notify';
import {membersWith} from '../roster/active';

interface ReportedMessage {
  id: string;
  body: string;
  tribeName: string;
  sentByEmail: string;
  reportedByEmail: string;
  reportedAt: number;
}

export async function reportMessage(
  tx: Transaction,
  userId: string,
  messageId: string,
): Promise<void> {
  const {tribeId, toUserId} = orNotFound(
    await tx.db
      .selectFrom('messages')
      .select(['tribeId', 'toUserId'])
      .where('id', '=', messageId)
      .executeTakeFirst(),
  );
  const readers = toUserId
    ? [toUserId]
    : await membersWith(tx, tribeId, 'community');
  if (!readers.includes(userId)) throw new Refusal('not_found');
  await tx.db
    .insertInto('messageReports')
    .values({messageId, userId, reportedAt: tx.now})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function listReportedMessages({db}: Reader): Promise<ReportedMessage[]> {
  return db
    .selectFrom('messageReports')
    .innerJoin('messages', 'messages.id', 'messageId')
    .innerJoin('tribes', 'tribes.id', 'tribeId')
    .innerJoin('users as senders', 'senders.id', 'fromUserId')
    .innerJoin('users as reporters', 'reporters.id', 'userId')
    .select([
      'messages.id',
      'body',
      'tribes.name as tribeName',
      'senders.email as sentByEmail',
      'reporters.email as reportedByEmail',
      'reportedAt',
    ])
    .orderBy('reportedAt')
    .execute();
}

/** False if there is no such message. */
export async function takeDownMessage(
  tx: Transaction,
  id: string,
): Promise<boolean> {
  // An answer quotes its request.
  const thread = await tx.db
    .selectFrom('messages')
    .select(['tribeId', 'fromUserId', 'toUserId'])
    .where(eb => eb.or({id, requestId: id}))
    .execute();
  await tx.db.deleteFrom('messages').where('id', '=', id).execute();
  await withdrawNotices(tx, {
    kind: ['message_received', 'request_received'],
    subject: id,
  });
  for (const {tribeId, fromUserId, toUserId} of thread) {
    tx.changed('messages', {userIds: [fromUserId, toUserId ?? []].flat()});
    tx.changed('requests', {tribeId});
  }
  return thread.length > 0;
}

/** False if the message has no report. */
export async function dismissReports(
  tx: Transaction,
  messageId: string,
): Promise<boolean> {
  const deleted = await tx.db
    .deleteFrom('messageReports')
    .where('messageId', '=', messageId)
    .returning('userId')
    .execute();
  return deleted.length > 0;
}
