import type {SelectQueryBuilder} from 'kysely';
import type {Reader, Selects} from '../../platform/database/queryRunner';
import type {OrSlot} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound} from '../../platform/refusal';
import {withdrawNotices} from '../notices/notify';

export function listBlocks(
  {db}: Reader,
  userId: string,
): Promise<{userId: string; name: string}[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'id', 'blockedUserId')
    .select(['id as userId', 'name'])
    .where('userId', '=', userId)
    .orderBy('searchName')
    .execute();
}

/** Only someone who shares or shared a tribe, since the list of blocks shows names. */
export async function block(
  tx: Transaction,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  orNotFound(
    await tx.db
      .selectFrom('memberships as mine')
      .innerJoin('memberships as theirs', 'theirs.tribeId', 'mine.tribeId')
      .select('mine.id')
      .where('mine.userId', '=', userId)
      .where('mine.status', '=', 'active')
      .where('theirs.userId', '=', blockedUserId)
      .where('theirs.userId', '!=', userId)
      .executeTakeFirst(),
  );
  await tx.db
    .insertInto('blocks')
    .values({userId, blockedUserId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await withdrawNotices(tx, {
    kind: ['message_received', 'request_received', 'photos_posted'],
    userId,
    aboutUserId: blockedUserId,
  });
  tx.changed('blocks', {userIds: [userId]});
}

export async function unblock(
  tx: Transaction,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await tx.db
    .deleteFrom('blocks')
    .where(eb => eb.and({userId, blockedUserId}))
    .execute();
  tx.changed('blocks', {userIds: [userId]});
}

/** The ids of those whom a person has blocked, as a subquery. */
export function blockedBy(
  db: Selects,
  userId: OrSlot<string>,
): SelectQueryBuilder<Tables, 'blocks', {blockedUserId: string}> {
  return db
    .selectFrom('blocks')
    .select('blockedUserId')
    .where('blocks.userId', '=', userId);
}

export async function withoutBlockersOf(
  {db}: Reader,
  senderId: string,
  userIds: string[],
): Promise<string[]> {
  const blockers = await db
    .selectFrom('blocks')
    .select('userId')
    .where('blockedUserId', '=', senderId)
    .execute();
  return userIds.filter(id => !blockers.some(({userId}) => userId === id));
}
