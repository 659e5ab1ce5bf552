import {randomUUID} from 'node:crypto';
import type {NoticeFacts} from '@group-fitness/domain/api/notices';
import {NOTICES, type NoticeKind} from '@group-fitness/domain/messages/all';
import type {NoticeSpec} from '@group-fitness/domain/messages/message';
import type {StoredFacts} from '@group-fitness/domain/notices';
import {insertMany} from '../../platform/database/insertMany';
import type {Transaction} from '../../platform/database/transaction';
import {inBatches, toFlag} from '../../platform/database/values';

interface Recipients {
  userIds: string[];
  tribeId?: string;
  /** Whom it names, or whose doing it tells of. It goes with their account. */
  aboutUserId?: string;
  /** What it opens, and what it is withdrawn by. */
  subject?: string;
}

type FactsOf<Kind extends NoticeKind> =
  unknown extends StoredFacts<Kind> ? [] : [StoredFacts<Kind>];

/** Like `notify`, where people are told different things. */
export async function notifyEach<Kind extends NoticeKind>(
  tx: Transaction,
  kind: Kind,
  groups: (Recipients & {facts: StoredFacts<Kind>})[],
): Promise<void> {
  const {mail}: NoticeSpec = NOTICES[kind];
  const rows = groups.flatMap(
    ({userIds, tribeId, aboutUserId, subject, facts}) => {
      const notice = {
        tribeId,
        aboutUserId,
        subject,
        kind,
        facts: JSON.stringify(facts ?? {}),
        createdAt: tx.now,
        mailDue: toFlag(mail === true),
      };
      return userIds.map(userId => ({id: randomUUID(), userId, ...notice}));
    },
  );
  if (rows.length === 0) return;
  await insertMany(tx, 'notices', rows);
  tx.publish({userIds: rows.map(({userId}) => userId)}, {type: 'notice'});
  if (mail) tx.wake('mailNotices');
}

/** Writes a notice for each person. It leaves after the commit, and so does its mail if its kind has one. */
export function notify<Kind extends NoticeKind>(
  tx: Transaction,
  to: Recipients,
  kind: Kind,
  ...[facts]: FactsOf<Kind>
): Promise<void> {
  return notifyEach(tx, kind, [{...to, facts: facts as StoredFacts<Kind>}]);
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
