import type {PaidPlan} from '@group-fitness/domain/plans';
import {lockUser, type UserRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {announceQuotas} from '../roster/quota';

/** Rewrites the cached ends of a locked person's plans from their grants and subscriptions. */
export async function recomputePlan(
  tx: Transaction,
  user: UserRow,
): Promise<void> {
  const {db} = tx;
  const holdings = await db
    .selectFrom('planGrants')
    .select(['plan', 'expiresAt'])
    .where('userId', '=', user.id)
    .unionAll(
      db
        .selectFrom('subscriptions')
        .select(['plan', 'expiresAt'])
        .where('userId', '=', user.id),
    )
    .unionAll(
      db
        .selectFrom('subscriptions')
        .select(['plan', 'graceUntil as expiresAt'])
        .where('userId', '=', user.id),
    )
    .execute();
  // A plan once held keeps an end in the past, so that its data stays readable.
  const endOf = (plan: PaidPlan): number =>
    Math.max(
      Math.min(user[`${plan}Until`], tx.now),
      ...holdings
        .filter(each => each.plan === plan)
        .map(each => each.expiresAt),
    );
  const ends = {proUntil: endOf('pro'), eliteUntil: endOf('elite')};
  await db.updateTable('users').set(ends).where('id', '=', user.id).execute();

  tx.changed('billing', {userIds: [user.id]});
  await announceQuotas(tx, user.id);
}

/** Replaces any earlier grant of that plan. */
export async function grantPlan(
  tx: Transaction,
  userId: string,
  plan: PaidPlan,
  expiresAt: number,
): Promise<void> {
  const user = await lockUser(tx, userId);
  await tx.db
    .insertInto('planGrants')
    .values({userId, plan, expiresAt})
    .onConflict(conflict =>
      conflict.columns(['userId', 'plan']).doUpdateSet({expiresAt}),
    )
    .execute();
  await recomputePlan(tx, user);
}
