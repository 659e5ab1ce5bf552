import {randomUUID} from 'node:crypto';
import {
  NOTICES,
  type NoticeKind,
  type NoticeParams,
} from '@group-fitness/domain/messages/all';
import type {NoticeSpec} from '@group-fitness/domain/messages/message';
import type {Transaction} from '../../platform/database/database';
import {inBatches} from '../../platform/database/values';
import {queueMail} from '../../platform/mail/queue';

interface Recipients {
  userIds: string[];
  tribeId?: string;
  /** Whose name or words the notice holds, so that it is deleted with their account. */
  aboutUserId?: string;
  subject?: string;
}

function fill(text: string, params: Record<string, string>): string {
  return text.replace(
    /{{(\w+)}}/g,
    (_blank, name: string) => params[name] ?? '',
  );
}

/** Writes a notice for each person, and a mail if its kind has one. Both leave after the commit. */
export async function notify<Kind extends NoticeKind>(
  tx: Transaction,
  {userIds, tribeId, aboutUserId, subject}: Recipients,
  kind: Kind,
  params: NoticeParams<Kind>,
): Promise<void> {
  const {title, body, mail}: NoticeSpec = NOTICES[kind];
  const notice = {
    tribeId,
    aboutUserId,
    subject,
    kind,
    params: JSON.stringify(params),
    createdAt: tx.now,
  };
  for (const batch of inBatches(userIds)) {
    await tx.db
      .insertInto('notices')
      .values(batch.map(userId => ({id: randomUUID(), userId, ...notice})))
      .execute();
    tx.publish({userIds: batch}, {type: 'notice'});
    if (!mail) continue;
    const confirmed = await tx.db
      .selectFrom('users')
      .select(['id as userId', 'email as recipient'])
      .where('id', 'in', batch)
      .where('emailConfirmed', '=', 1)
      .execute();
    await queueMail(
      tx,
      confirmed.map(person => ({
        ...person,
        subject: fill(title, params),
        body: fill(body, params),
      })),
    );
  }
}

/** Takes a notice back, whether or not it has been delivered. */
export async function withdrawNotice(
  tx: Transaction,
  notice: {userId: string; kind: NoticeKind; subject: string},
): Promise<void> {
  await tx.db
    .deleteFrom('notices')
    .where(eb => eb.and(notice))
    .execute();
  tx.markStale({userIds: [notice.userId]}, 'GET /me', 'GET /me/notices');
}
