import {nextMorning} from '@group-fitness/domain/community';
import {statement, type Slots} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {addPosts} from './posts';

export type Achievement =
  | {kind: 'streak'; weeks: number; week: string}
  | {kind: 'trophy'; code: string};

const findCelebratingTribes = statement(
  (db, {userId}: Slots<{userId: string}>) =>
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'userId')
      .innerJoin('tribes', 'tribes.id', 'tribeId')
      .select(['tribeId', 'timezone'])
      .where('userId', '=', userId)
      .where('status', '=', 'active')
      .where('celebrated', '=', 1),
);

/** Posts it once in each of the person's tribes. The morning's job announces it. */
export async function celebrateAchievement(
  tx: Transaction,
  userId: string,
  achievement: Achievement,
): Promise<void> {
  const [key, fact] =
    achievement.kind === 'streak'
      ? [achievement.week, String(achievement.weeks)]
      : [achievement.code, achievement.code];
  const tribes = await findCelebratingTribes(tx, {userId});
  await addPosts(
    tx,
    tribes.map(({tribeId, timezone}) => ({
      tribeId,
      userId,
      fact,
      celebration: achievement.kind,
      occasion: `${achievement.kind} ${userId} ${key}`,
      // They show together, since the moment that one appeared would name its class.
      shownAt: nextMorning(tx.now, timezone),
    })),
  );
}
