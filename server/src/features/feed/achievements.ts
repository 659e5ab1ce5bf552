import {achievementShownAt} from '@group-fitness/domain/community';
import type {Transaction} from '../../platform/database/database';
import {statement} from '../../platform/database/statement';
import {addPosts} from './posts';

export type Achievement =
  | {kind: 'streak'; weeks: number; week: string}
  | {kind: 'trophy'; code: string; title: string};

const findCelebratingTribes = statement((db, {userId}: {userId: string}) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('tribes', 'tribes.id', 'tribeId')
    .select(['tribeId', 'timezone'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .where('celebrated', '=', 1),
);

/** Posts it once in each of the person's tribes. */
export async function celebrateAchievement(
  tx: Transaction,
  userId: string,
  achievement: Achievement,
): Promise<void> {
  const [key, detail] =
    achievement.kind === 'streak'
      ? [achievement.week, String(achievement.weeks)]
      : [achievement.code, achievement.title];
  const tribes = await findCelebratingTribes(tx, {userId});
  await addPosts(
    tx,
    tribes.map(({tribeId, timezone}) => ({
      tribeId,
      userId,
      detail,
      celebration: achievement.kind,
      occasion: `${achievement.kind} ${userId} ${key}`,
      shownAt: achievementShownAt(tx.now, timezone),
    })),
  );
  // Not the tribe: beside the class's own event, this would name who just checked in.
  tx.markStale({userIds: [userId]}, 'GET /me/feed');
}
