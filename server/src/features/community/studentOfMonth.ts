import {monthOf} from '@group-fitness/domain/dates';
import {localDate} from '@group-fitness/domain/time';
import type {TribeScope} from '../../platform/access/guard';
import {lockTribe} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {addPosts} from '../feed/posts';
import {notify, withdrawNotices} from '../notices/notify';
import {activeMember} from '../roster/active';

function thisMonth(
  tribe: TribeScope,
  now: number,
): {month: string; occasion: string} {
  const month = monthOf(localDate(now, tribe.timezone));
  return {month, occasion: `studentOfMonth ${month}`};
}

/** Nobody, once they have left or switched celebrations off, as in the feed. */
export function findStudentOfMonth(
  {db}: Reader,
  tribe: TribeScope,
  now: number,
): Promise<{id: string; name: string} | undefined> {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.userId')
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .select(['users.id', 'name'])
    .where('posts.tribeId', '=', tribe.id)
    .where('memberships.tribeId', '=', tribe.id)
    .where('status', '=', 'active')
    .where('celebrated', '=', 1)
    .where('occasion', '=', thisMonth(tribe, now).occasion)
    .executeTakeFirst();
}

export async function nameStudentOfMonth(
  tx: Transaction,
  tribe: TribeScope,
  membershipId: string,
): Promise<void> {
  const {id: tribeId} = await lockTribe(tx, tribe.id);
  const {userId, celebrated} = await activeMember(tx, membershipId);
  if (!celebrated) throw new Refusal('not_celebrated');
  if ((await findStudentOfMonth(tx, tribe, tx.now))?.id === userId) return;

  const {month, occasion} = thisMonth(tribe, tx.now);
  await tx.db
    .deleteFrom('posts')
    .where(eb => eb.and({tribeId, occasion}))
    .execute();
  await addPosts(tx, [
    {
      tribeId,
      userId,
      occasion,
      shownAt: tx.now,
      celebration: 'studentOfMonth',
      fact: month,
    },
  ]);
  const kind = 'student_of_month';
  await withdrawNotices(tx, {kind, tribeId, subject: month});
  await notify(tx, {userIds: [userId], tribeId, subject: month}, kind);
  tx.changed('feed', {tribeId});
}
