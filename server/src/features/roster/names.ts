import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';

/** Every tribe that the person is in, has asked to join or has left: its records may name them. */
export async function tribesKnowing(
  {db}: Reader,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('tribeId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({tribeId}) => tribeId);
}

/** Call when a person's name changes, or before their account goes. */
export async function announceName(
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const tribeId of await tribesKnowing(tx, userId))
    tx.changed('name', {tribeId});
  const blockers = await tx.db
    .selectFrom('blocks')
    .select('userId')
    .where('blockedUserId', '=', userId)
    .execute();
  tx.changed('blocks', {userIds: blockers.map(blocker => blocker.userId)});
}
