import {anniversaryYears, morningOf} from '@group-fitness/domain/community';
import {localDate} from '@group-fitness/domain/time';
import type {Transaction} from '../../platform/database/transaction';
import {addPosts} from '../feed/posts';
import {notify, withdrawNotices} from '../notices/notify';
import {membersWith} from '../roster/active';

interface Member {
  tribeId: string;
  timezone: string;
  userId: string;
  birthday: string | null;
}

/** Greets them if `date` is their birthday, and only once. */
export async function greetBirthday(
  tx: Transaction,
  {tribeId, timezone, userId, birthday}: Member,
  date: string,
): Promise<void> {
  if (!birthday || anniversaryYears(birthday, date) === 0) return;
  const added = await addPosts(tx, [
    {
      tribeId,
      userId,
      celebration: 'birthday',
      occasion: `birthday ${userId} ${date}`,
      shownAt: morningOf(date, timezone),
    },
  ]);
  if (added === 0) return;
  await notify(tx, {userIds: [userId], tribeId}, 'birthday');
  const staff = await membersWith(tx, tribeId, 'community');
  await notify(
    tx,
    {userIds: staff.filter(id => id !== userId), tribeId, aboutUserId: userId},
    'member_birthday',
    {date},
  );
  tx.changed('feed', {tribeId});
}

/** Call when people join, or change their birthday or their wish to be celebrated: this morning's greetings may have gone already. */
export async function greetLatecomers(
  tx: Transaction,
  userIds: string[],
): Promise<void> {
  const members = await tx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('tribes', 'tribes.id', 'tribeId')
    .select(['tribeId', 'timezone', 'userId', 'birthday'])
    .where('userId', 'in', userIds)
    .where('status', '=', 'active')
    .where('celebrated', '=', 1)
    .where('birthday', 'is not', null)
    .execute();
  for (const member of members) {
    const today = localDate(tx.now, member.timezone);
    if (morningOf(today, member.timezone) <= tx.now)
      await greetBirthday(tx, member, today);
  }
}

/** Call when a birthday turns out to be on another day. */
export async function withdrawGreetings(
  tx: Transaction,
  userId: string,
): Promise<void> {
  const greeted = await tx.db
    .deleteFrom('posts')
    .where('userId', '=', userId)
    .where('celebration', '=', 'birthday')
    .returning('tribeId')
    .execute();
  for (const {tribeId} of greeted) {
    await withdrawNotices(tx, {kind: 'birthday', tribeId, userId});
    await withdrawNotices(tx, {
      kind: 'member_birthday',
      tribeId,
      aboutUserId: userId,
    });
    tx.changed('feed', {tribeId});
  }
}
