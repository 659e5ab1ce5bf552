// How many tribes and members the owner's plan allows.
import {
  MEMBER_LIMITS,
  planAt,
  planIncludes,
  type PaidUntil,
  type Plan,
} from '@group-fitness/domain/plans';
import {
  expressionBuilder,
  type AliasableExpression,
  type Expression,
} from 'kysely';
import type {Reader} from '../../platform/database/queryRunner';
import {statement, type Slots} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound} from '../../platform/refusal';

const eb = expressionBuilder<Tables, 'tribes'>();

/** The id of the first tribe of the same owner as `tribes`. */
export const oldestTribeId: AliasableExpression<string> = eb
  .selectFrom('tribes as owned')
  .select('owned.id')
  .whereRef('owned.ownerId', '=', 'tribes.ownerId')
  .where('owned.deletedAt', 'is', null)
  .orderBy('owned.createdAt')
  .orderBy('owned.id')
  .limit(1)
  .$asScalar();

export function memberCount(
  tribeId: Expression<string> | string,
  status: 'active' | 'pending',
): AliasableExpression<number> {
  return eb
    .selectFrom('memberships as counted')
    .select(eb.fn.countAll<number>().as('count'))
    .where('counted.tribeId', '=', tribeId)
    .where('counted.status', '=', status)
    .$asScalar();
}

/** Without Pro, an owner's tribes beyond the oldest take no new classes or members. */
export function isFrozen(
  tribe: PaidUntil & {id: string; oldestTribeId: string},
  now: number,
): boolean {
  return (
    tribe.id !== tribe.oldestTribeId &&
    !planIncludes(planAt(tribe, now), 'moreTribes')
  );
}

const findQuota = statement((db, {tribeId}: Slots<{tribeId: string}>) =>
  db
    .selectFrom('tribes')
    .innerJoin('users', 'users.id', 'tribes.ownerId')
    .select([
      'tribes.id',
      'proUntil',
      'eliteUntil',
      oldestTribeId.as('oldestTribeId'),
      memberCount(tribeId, 'active').as('activeCount'),
      memberCount(tribeId, 'pending').as('pendingCount'),
    ])
    .where('tribes.id', '=', tribeId),
);

export interface Quota {
  plan: Plan;
  frozen: boolean;
  activeCount: number;
  pendingCount: number;
  memberLimit: number;
  /** How many more members it can take. */
  places: number;
}

export async function quotaOf(
  read: Reader,
  tribeId: string,
  now: number,
): Promise<Quota> {
  const tribe = orNotFound((await findQuota(read, {tribeId}))[0]);
  const {activeCount, pendingCount} = tribe;
  const plan = planAt(tribe, now);
  const frozen = isFrozen(tribe, now);
  const memberLimit = MEMBER_LIMITS[plan];
  return {
    plan,
    frozen,
    activeCount,
    pendingCount,
    memberLimit,
    places: frozen ? 0 : Math.max(0, memberLimit - activeCount),
  };
}

/** Call when a person's plan changes, or which tribes they own. */
export async function announceQuotas(
  tx: Transaction,
  ownerId: string,
): Promise<void> {
  const owned = await tx.db
    .selectFrom('tribes')
    .select('id')
    .where('ownerId', '=', ownerId)
    .execute();
  for (const {id} of owned) tx.changed('plan', {tribeId: id});
}
