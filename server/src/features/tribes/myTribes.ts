import type {Me} from '@group-fitness/domain/api/accounts';
import {
  hasAuthority,
  permissionsWhere,
} from '@group-fitness/domain/permissions';
import {planStateAt} from '@group-fitness/domain/plans';
import {toIso} from '@group-fitness/domain/time';
import type {Reader} from '../../platform/database/queryRunner';
import {statement, type Slots} from '../../platform/database/statement';
import {unpackPermissions} from '../../platform/database/values';
import {isFrozen, memberCount, oldestTribeId} from '../roster/quota';

const findMemberships = statement((db, {userId}: Slots<{userId: string}>) =>
  db
    .selectFrom('memberships')
    .innerJoin('tribes', 'tribes.id', 'memberships.tribeId')
    .innerJoin('users as owners', 'owners.id', 'tribes.ownerId')
    .select(eb => [
      'tribes.id',
      'tribes.name',
      'tribes.disciplines',
      'tribes.timezone',
      'tribes.inviteCode',
      'tribes.inheritedPlan',
      'owners.proUntil',
      'owners.eliteUntil',
      'memberships.id as membershipId',
      'memberships.role',
      'memberships.status',
      'memberships.permissions',
      'memberships.joinedAt',
      oldestTribeId.as('oldestTribeId'),
      eb
        .case()
        .when('memberships.role', '!=', 'student')
        .then(memberCount(eb.ref('tribes.id'), 'pending'))
        .end()
        .as('pendingCount'),
    ])
    .where('memberships.userId', '=', userId)
    .orderBy('memberships.joinedAt'),
);

export async function readMyTribes(
  read: Reader,
  userId: string,
  now: number,
): Promise<Pick<Me, 'tribes' | 'applications'>> {
  const mine: Pick<Me, 'tribes' | 'applications'> = {
    tribes: [],
    applications: [],
  };
  for (const row of await findMemberships(read, {userId})) {
    const {id, name, timezone, membershipId, role, status, joinedAt} = row;
    if (status === 'pending' || status === 'rejected')
      mine.applications.push({membershipId, tribeName: name, status});
    if (joinedAt === null) continue;
    const rights = {role, permissions: unpackPermissions(row.permissions)};
    const permissions = permissionsWhere(flag => hasAuthority(rights, flag));
    mine.tribes.push({
      id,
      name,
      disciplines: JSON.parse(row.disciplines) as string[],
      timezone,
      membershipId,
      role,
      permissions,
      joinedAt: toIso(joinedAt),
      frozen: isFrozen(row, now),
      inviteCode: permissions.members ? row.inviteCode : null,
      pendingCount: permissions.members ? row.pendingCount : null,
      ...planStateAt(row, now),
    });
  }
  return mine;
}
