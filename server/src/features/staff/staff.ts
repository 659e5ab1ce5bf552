import type {InputOf} from '@group-fitness/domain/api/routes';
import type {StaffInvite} from '@group-fitness/domain/api/staff';
import {STAFF_INVITE_DAYS} from '@group-fitness/domain/limits';
import type {Permissions} from '@group-fitness/domain/permissions';
import {DAY, toIso} from '@group-fitness/domain/time';
import type {TribeCaller} from '../../platform/access/guard';
import {requireRoom} from '../../platform/database/ceilings';
import {wholeList} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {
  packPermissions,
  unpackPermissions,
} from '../../platform/database/values';
import {orNotFound, Refusal} from '../../platform/refusal';
import {recountFutureBookings} from '../booking/follow';
import {unusedCode} from '../tribes/codes';
import {lockOwnTribe} from '../tribes/tribes';

function toInvite({
  id,
  code,
  permissions,
  expiresAt,
}: Tables['staffInvites']): StaffInvite {
  return {
    id,
    code,
    permissions: unpackPermissions(permissions),
    expiresAt: toIso(expiresAt),
  };
}

export async function listStaff(
  {db}: Reader,
  tribeId: string,
  now: number,
): Promise<InputOf<'GET /tribes/:id/staff', 'response'>> {
  const [staff, invites] = await Promise.all([
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['memberships.id', 'userId', 'name', 'permissions'])
      .where('tribeId', '=', tribeId)
      .where('role', '=', 'coinstructor')
      .orderBy('searchName')
      .execute(),
    db
      .selectFrom('staffInvites')
      .selectAll()
      .where('tribeId', '=', tribeId)
      .where('expiresAt', '>', now)
      .orderBy('expiresAt', 'desc')
      .execute(),
  ]);
  return {
    ...wholeList(
      staff.map(row => ({
        ...row,
        permissions: unpackPermissions(row.permissions),
      })),
    ),
    invites: invites.map(toInvite),
  };
}

export async function inviteStaff(
  tx: Transaction,
  {tribe, caller}: TribeCaller,
  id: string,
  permissions: Permissions,
): Promise<StaffInvite> {
  const {id: tribeId} = await lockOwnTribe(tx, tribe.id, caller.id);
  await tx.db
    .deleteFrom('staffInvites')
    .where('tribeId', '=', tribeId)
    .where('expiresAt', '<=', tx.now)
    .execute();
  await requireRoom(
    'staff_invites',
    tx.db.selectFrom('staffInvites').where('tribeId', '=', tribeId),
  );
  const invite = {
    id,
    tribeId,
    code: await unusedCode(tx),
    permissions: packPermissions(permissions),
    expiresAt: tx.now + STAFF_INVITE_DAYS * DAY,
  };
  await tx.db.insertInto('staffInvites').values(invite).execute();
  tx.changed('staff', {tribeId});
  return toInvite(invite);
}

export async function withdrawInvite(
  tx: Transaction,
  tribeId: string,
  id: string,
): Promise<void> {
  await tx.db.deleteFrom('staffInvites').where('id', '=', id).execute();
  tx.changed('staff', {tribeId});
}

/** Changes the flags given. With null, the co-instructor becomes a student. */
export async function setPermissions(
  tx: Transaction,
  {tribe, caller}: TribeCaller,
  membershipId: string,
  permissions: Partial<Permissions> | null,
): Promise<void> {
  await lockOwnTribe(tx, tribe.id, caller.id);
  const before = orNotFound(
    await tx.db
      .selectFrom('memberships')
      .select('permissions')
      .where('id', '=', membershipId)
      .executeTakeFirst(),
  );
  const changed = await tx.db
    .updateTable('memberships')
    .set(
      permissions
        ? {
            permissions: packPermissions({
              ...unpackPermissions(before.permissions),
              ...permissions,
            }),
          }
        : {role: 'student', permissions: ''},
    )
    .where('id', '=', membershipId)
    // Making a student of a student is a repeat.
    .where(
      'role',
      'in',
      permissions ? ['coinstructor'] : ['coinstructor', 'student'],
    )
    .returning('userId')
    .executeTakeFirst();
  if (!changed) throw new Refusal('not_coinstructor');
  if (!permissions)
    await recountFutureBookings(tx, tribe.id, changed.userId, 'student');
  tx.accessChanged(changed.userId);
  tx.changed(permissions ? 'staff' : 'roster', {tribeId: tribe.id});
}
