import {randomUUID} from 'node:crypto';
import type {NoticeFacts} from '@group-fitness/domain/api/notices';
import {NOTICES, type NoticeKind} from '@group-fitness/domain/messages/all';
import {fill, type NoticeSpec} from '@group-fitness/domain/messages/message';
import type {StoredFacts} from '@group-fitness/domain/notices';
import type {Transaction} from '../../platform/database/transaction';
import {inBatches} from '../../platform/database/values';
import {queueMail} from '../../platform/mail/queue';
import {noticesWithNames, toNotice} from './views';

interface Recipients {
  userIds: string[];
  tribeId?: string;
  /** Whom it names, or whose doing it tells of. It goes with their account. */
  aboutUserId?: string;
  /** What it opens, and what it is withdrawn by. */
  subject?: string;
}

async function mailNotice(tx: Transaction, ids: string[]): Promise<void> {
  const rows = await noticesWithNames(tx)
    .innerJoin('users as readers', 'readers.id', 'notices.userId')
    .select('readers.email')
    .where('notices.id', 'in', ids)
    .where('readers.emailConfirmed', '=', 1)
    .execute();
  if (!rows[0]) return;
  const {kind, params} = toNotice(rows[0]);
  const subject = fill(NOTICES[kind].title, params);
  const body = fill(NOTICES[kind].body, params);
  await queueMail(
    tx,
    rows.map(({userId, email}) => ({userId, recipient: email, subject, body})),
  );
}

/** Writes a notice for each person, and a mail if its kind has one. Both leave after the commit. */
export async function notify<Kind extends NoticeKind>(
  tx: Transaction,
  {userIds, tribeId, aboutUserId, subject}: Recipients,
  kind: Kind,
  ...[facts]: unknown extends StoredFacts<Kind> ? [] : [StoredFacts<Kind>]
): Promise<void> {
  const {mail}: NoticeSpec = NOTICES[kind];
  const notice = {
    tribeId,
    aboutUserId,
    subject,
    kind,
    facts: JSON.stringify(facts ?? {}),
    createdAt: tx.now,
  };
  for (const batch of inBatches(userIds)) {
    const rows = batch.map(userId => ({id: randomUUID(), userId, ...notice}));
    await tx.db.insertInto('notices').values(rows).execute();
    tx.publish({userIds: batch}, {type: 'notice'});
    if (mail)
      await mailNotice(
        tx,
        rows.map(({id}) => id),
      );
  }
}

type OneOrAny<Value> = Value | Value[];

interface Filter {
  id?: OneOrAny<string>;
  kind?: OneOrAny<NoticeKind>;
  userId?: OneOrAny<string>;
  subject?: string;
  tribeId?: string;
  aboutUserId?: string;
}

/** Without one of these it would take every tribe's notices. */
type Withdrawn = Filter &
  ({id: unknown} | {subject: string} | {tribeId: string} | {userId: unknown});

/** Takes back the notices that have stopped being true, whether or not they were delivered. */
export async function withdrawNotices(
  tx: Transaction,
  which: Withdrawn,
): Promise<void> {
  const withdrawn = await tx.db
    .deleteFrom('notices')
    .where(eb =>
      eb.and(
        Object.entries(which).map(([column, values]) =>
          eb(column as keyof Filter, 'in', [values as string].flat()),
        ),
      ),
    )
    .returning('userId')
    .execute();
  tx.changed('inbox', {
    userIds: [...new Set(withdrawn.map(({userId}) => userId))],
  });
}

/** Takes back the notices that tell of no class but these. */
export async function withdrawClassNotices(
  tx: Transaction,
  kinds: NoticeKind[],
  classIds: string[],
): Promise<void> {
  const isAmong = new Set(classIds);
  for (const subjects of inBatches(classIds)) {
    const found = await tx.db
      .selectFrom('notices')
      .select(['id', 'facts'])
      .where('kind', 'in', kinds)
      .where('subject', 'in', subjects)
      .execute();
    const outdated = found.filter(({facts}) =>
      (JSON.parse(facts) as NoticeFacts).classes?.every(({id}) =>
        isAmong.has(id),
      ),
    );
    for (const id of inBatches(outdated.map(notice => notice.id)))
      await withdrawNotices(tx, {id});
  }
}
