import type {MemberScope} from '../../platform/access/guard';
import {lockTribe} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound, Refusal} from '../../platform/refusal';
import {freeFutureBookings} from '../booking/follow';
import {notify, withdrawNotices} from '../notices/notify';

/** Leaving or removal: ends all access at once and frees future bookings. */
export async function endMembership(
  tx: Transaction,
  tribeId: string,
  id: string,
  by: Pick<MemberScope, 'userId' | 'role'>,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  const {userId, role, joinedAt} = orNotFound(
    await tx.db
      .selectFrom('memberships')
      .select(['userId', 'role', 'joinedAt'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const isLeaving = userId === by.userId;
  if (!isLeaving && role !== 'student' && by.role !== 'owner')
    throw new Refusal('permission_denied');
  if (role === 'owner') throw new Refusal('owns_tribes');

  if (joinedAt !== null) {
    await freeFutureBookings(tx, tribeId, userId);
    await tx.db
      .insertInto('pastMemberships')
      .values({membershipId: id, joinedAt, leftAt: tx.now})
      .execute();
    await withdrawNotices(tx, {userId, tribeId});
    if (!isLeaving)
      await notify(tx, {userIds: [userId], tribeId}, 'member_removed', {
        tribe: tribe.name,
      });
  }
  await tx.db
    .updateTable('memberships')
    .set({status: 'left', role: 'student', permissions: '', joinedAt: null})
    .where('id', '=', id)
    .execute();
  tx.accessChanged(userId);
  tx.changed(joinedAt === null ? 'applications' : 'roster', {tribeId});
}
