import type {TribeAccess} from '@group-fitness/domain/api/route';
import {hasAuthority, type Rights} from '@group-fitness/domain/permissions';
import {
  featureAccess,
  planStateAt,
  type Feature,
  type PlanState,
} from '@group-fitness/domain/plans';
import type {Database} from '../database/database';
import {statement, type Slots} from '../database/statement';
import type {Tables} from '../database/tables/all';
import {unpackPermissions} from '../database/values';
import {Refusal} from '../refusal';
import {callerFrom, signInQuery, type Caller} from './caller';

export interface TribeScope extends PlanState {
  id: string;
  name: string;
  timezone: string;
  ownerId: string;
}

export interface MemberScope extends Rights {
  /** The membership's id. */
  id: string;
  userId: string;
  /** Null unless active. */
  joinedAt: number | null;
}

export interface TribeCaller {
  caller: Caller;
  tribe: TribeScope;
  member: MemberScope;
}

/** After a lapse, what a feature stored can still be read. */
export function requireFeature(
  plan: PlanState,
  feature: Feature,
  use: 'read' | 'write',
): void {
  const access = featureAccess(plan, feature);
  if (access === 'none' || (access === 'readOnly' && use === 'write'))
    throw new Refusal('plan_required');
}

type TableInTribe =
  | 'tribes'
  | {
      [Name in keyof Tables]: Tables[Name] extends {id: string; tribeId: string}
        ? Name
        : never;
    }[keyof Tables];

type TribeGuard = (
  database: Database,
  tokenHash: string,
  id: string,
  now: number,
) => Promise<TribeCaller>;

/** Checks sign-in, membership, plan and flag for a row of `table`, in that order and in one query. */
export function tribeGuard(
  table: TableInTribe,
  access: TribeAccess,
  use: 'read' | 'write',
): TribeGuard {
  const findScope = statement(
    (db, values: Slots<{tokenHash: string; id: string}>) =>
      signInQuery(db, values)
        // Typed as one such table; the others have the same `id` and `tribeId`.
        .leftJoin(`${table as 'memberships'} as subject`, join =>
          join.on('subject.id', '=', values.id),
        )
        .leftJoin(
          'tribes',
          'tribes.id',
          table === 'tribes' ? 'subject.id' : 'subject.tribeId',
        )
        .leftJoin('users as owners', 'owners.id', 'tribes.ownerId')
        .leftJoin('memberships', join =>
          join
            .onRef('memberships.tribeId', '=', 'tribes.id')
            .onRef('memberships.userId', '=', 'sessions.userId'),
        )
        .select([
          'tribes.id as tribeId',
          'tribes.name',
          'tribes.timezone',
          'tribes.ownerId',
          'tribes.inheritedPlan',
          'owners.proUntil',
          'owners.eliteUntil',
          'memberships.id as membershipId',
          'memberships.role',
          'memberships.status',
          'memberships.joinedAt',
          'memberships.permissions',
        ])
        .$if(access.orSelf === true, query =>
          query.select('subject.userId as subjectUserId'),
        ),
  );

  return async (database, tokenHash, id, now) => {
    const [found] = await findScope(database.read, {tokenHash, id});
    const caller = await callerFrom(database, tokenHash, found, now);
    if (!found?.membershipId) throw new Refusal('not_found');
    // With a membership, every join found its row.
    const row = found as {
      [Column in keyof typeof found]: NonNullable<(typeof found)[Column]>;
    };
    const tribe = {
      id: row.tribeId,
      name: row.name,
      timezone: row.timezone,
      ownerId: row.ownerId,
      ...planStateAt(row, now),
    };
    const member = {
      id: row.membershipId,
      userId: caller.id,
      joinedAt: found.joinedAt,
      role: row.role,
      permissions: unpackPermissions(row.permissions),
    };

    const isSelf = row.subjectUserId === caller.id;
    if (row.status !== 'active' && !isSelf && !access.orFormerMember)
      throw new Refusal('not_found');
    if (access.feature) requireFeature(tribe, access.feature, use);
    if (!isSelf && !hasAuthority(member, access.needs))
      throw new Refusal('permission_denied');
    return {caller, tribe, member};
  };
}
