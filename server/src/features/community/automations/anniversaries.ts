import {
  anniversaryYears,
  morningOf,
  type CelebrationKind,
} from '@group-fitness/domain/community';
import {localDate} from '@group-fitness/domain/time';
import type {TribeRow} from '../../../platform/database/locks';
import type {Transaction} from '../../../platform/database/transaction';
import {addPosts} from '../../feed/posts';
import {greetBirthday} from '../../greetings/birthdays';
import {notify} from '../../notices/notify';
import {membersWith} from '../../roster/active';

/** Birthdays, join anniversaries and the tribe's own that fall on `date`. */
export async function markAnniversaries(
  tx: Transaction,
  {id: tribeId, timezone, createdAt}: TribeRow,
  date: string,
): Promise<void> {
  const post = (
    celebration: CelebrationKind,
    userId: string | null,
    years?: number,
  ): Promise<number> =>
    addPosts(tx, [
      {
        tribeId,
        userId,
        celebration,
        fact: years?.toString(),
        occasion: `${celebration} ${userId ?? tribeId} ${date}`,
        shownAt: morningOf(date, timezone),
      },
    ]);
  const members = await tx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'birthday', 'joinedAt', 'role'])
    .where('tribeId', '=', tribeId)
    .where('status', '=', 'active')
    .where('celebrated', '=', 1)
    .$narrowType<{joinedAt: number}>()
    .execute();

  for (const {userId, birthday, joinedAt, role} of members) {
    const joined = localDate(joinedAt, timezone);
    if (joined > date) continue;
    await greetBirthday(tx, {tribeId, timezone, userId, birthday}, date);
    const years = anniversaryYears(joined, date);
    // The owner's is the tribe's own.
    if (years > 0 && role !== 'owner') {
      await post('anniversary', userId, years);
      await notify(tx, {userIds: [userId], tribeId}, 'join_anniversary', {
        year: Number(joined.slice(0, 4)),
      });
    }
  }

  const age = anniversaryYears(localDate(createdAt, timezone), date);
  if (age === 0) return;
  await post('tribeAnniversary', null, age);
  await notify(
    tx,
    {userIds: await membersWith(tx, tribeId, 'member'), tribeId},
    'tribe_anniversary',
    {years: age},
  );
}
