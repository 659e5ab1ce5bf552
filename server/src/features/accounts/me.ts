import type {Me} from '@group-fitness/domain/api/accounts';
import {planStateAt} from '@group-fitness/domain/plans';
import {toIso} from '@group-fitness/domain/time';
import {homeZoneOf} from '../../platform/access/caller';
import type {Reader} from '../../platform/database/queryRunner';
import {statement, type Slots} from '../../platform/database/statement';
import {orNotFound} from '../../platform/refusal';
import {readMyTribes} from '../tribes/myTribes';

const findUser = statement((db, {userId}: Slots<{userId: string}>) =>
  db
    .selectFrom('users')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('notices')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('notices.userId', '=', 'users.id')
        .where('read', '=', 0)
        .$asScalar()
        .$notNull()
        .as('unreadNotices'),
    )
    .where('id', '=', userId),
);

export async function readMe(
  read: Reader,
  userId: string,
  now: number,
): Promise<Me> {
  const [[found], memberships] = await Promise.all([
    findUser(read, {userId}),
    readMyTribes(read, userId, now),
  ]);
  const user = orNotFound(found);
  return {
    id: user.id,
    email: user.email,
    emailConfirmed: user.emailConfirmed === 1,
    hasPassword: user.passwordHash !== null,
    name: user.name,
    birthday: user.birthday,
    avatarId: user.avatarId,
    weeklyGoal: user.weeklyGoal,
    homeZone: homeZoneOf(user),
    prefersNoPhotos: user.prefersNoPhotos === 1,
    celebrated: user.celebrated === 1,
    createdAt: toIso(user.createdAt),
    unreadNotices: user.unreadNotices,
    ...planStateAt(user, now),
    ...memberships,
  };
}
