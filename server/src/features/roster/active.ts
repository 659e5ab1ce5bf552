import {hasAuthority, type Authority} from '@group-fitness/domain/permissions';
import type {SelectQueryBuilder} from 'kysely';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';
import {unpackPermissions} from '../../platform/database/values';
import {orNotFound} from '../../platform/refusal';

/** The user ids of a tribe's active members, as a subquery. */
export function activeUserIds(
  {db}: Reader,
  tribeId: string,
): SelectQueryBuilder<Tables, 'memberships', {userId: string}> {
  return db
    .selectFrom('memberships')
    .select('userId')
    .where('tribeId', '=', tribeId)
    .where('status', '=', 'active');
}

/** The user ids of the active members with that authority. */
export async function membersWith(
  read: Reader,
  tribeId: string,
  needs: Authority,
): Promise<string[]> {
  const rows = await activeUserIds(read, tribeId)
    .select(['role', 'permissions'])
    .$if(needs !== 'member', query => query.where('role', '!=', 'student'))
    .execute();
  return rows
    .filter(({role, permissions}) =>
      hasAuthority({role, permissions: unpackPermissions(permissions)}, needs),
    )
    .map(row => row.userId);
}

export async function activeMember(
  {db}: Reader,
  membershipId: string,
): Promise<{tribeId: string; userId: string; celebrated: number}> {
  return orNotFound(
    await db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'userId')
      .select(['tribeId', 'userId', 'celebrated'])
      .where('memberships.id', '=', membershipId)
      .where('status', '=', 'active')
      .executeTakeFirst(),
  );
}
