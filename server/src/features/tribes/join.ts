import type {OutputOf} from '@group-fitness/domain/api/routes';
import {MAX_PENDING, planIncludes} from '@group-fitness/domain/plans';
import {throttleGuess} from '../../platform/access/throttle';
import type {Database} from '../../platform/database/database';
import {lockTribe, type TribeRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {recountFutureBookings} from '../booking/follow';
import {quotaOf} from '../roster/quota';
import {admit, applyTo} from './admission';
import {findInvitation} from './codes';

// Per 15 minutes. A whole studio shares one network address.
const WRONG_PER_ACCOUNT = 10;
const WRONG_PER_ADDRESS = 2000;

interface Joined {
  id: string;
  status: 'pending' | 'active';
  changed: boolean;
}

type Current = {id: string; status: string; role: string} | undefined;

async function joinAsStudent(
  tx: Transaction,
  tribe: TribeRow,
  userId: string,
  current: Current,
  referral: boolean,
): Promise<Joined> {
  if (current?.status === 'active' || current?.status === 'pending')
    return {id: current.id, status: current.status, changed: false};
  const quota = await quotaOf(tx, tribe.id, tx.now);
  if (quota.places === 0 || quota.pendingCount >= MAX_PENDING)
    throw new Refusal('tribe_full');
  const referredBy =
    referral && planIncludes(quota.plan, 'referrals') ? tribe.ownerId : null;
  const id = await applyTo(tx, tribe.id, userId, referredBy);
  tx.changed('applications', {tribeId: tribe.id});
  tx.changed('account', {userIds: [userId]});
  return {id, status: 'pending', changed: true};
}

async function joinAsStaff(
  tx: Transaction,
  tribe: TribeRow,
  userId: string,
  current: Current,
  inviteId: string,
): Promise<Joined> {
  if (current?.role === 'owner')
    return {id: current.id, status: 'active', changed: false};
  const invite = await tx.db
    .deleteFrom('staffInvites')
    .where('id', '=', inviteId)
    .returning('permissions')
    .executeTakeFirst();
  if (!invite) throw new Refusal('code_not_found');
  const rights = {
    role: 'coinstructor',
    permissions: invite.permissions,
  } as const;
  if (current?.status === 'active') {
    await tx.db
      .updateTable('memberships')
      .set(rights)
      .where('id', '=', current.id)
      .execute();
    await recountFutureBookings(tx, tribe.id, userId, rights.role);
    tx.accessChanged(userId);
    tx.changed('roster', {tribeId: tribe.id});
    return {id: current.id, status: 'active', changed: true};
  }
  if ((await quotaOf(tx, tribe.id, tx.now)).places === 0)
    throw new Refusal('tribe_full');
  const id = await applyTo(tx, tribe.id, userId);
  await admit(tx, tribe, [id], rights);
  return {id, status: 'active', changed: true};
}

/** Refuses a wrong code, and anyone who has tried too many. */
export async function checkCode(
  database: Database,
  {userId, ip, now}: {userId: string; ip: string; now: number},
  code: string,
): Promise<void> {
  const invitation = await throttleGuess(
    database,
    [
      [`code ${userId}`, WRONG_PER_ACCOUNT],
      [`code ${ip}`, WRONG_PER_ADDRESS],
    ],
    () => findInvitation(database.read, code, now),
  );
  if (!invitation) throw new Refusal('code_not_found');
}

export async function joinTribe(
  tx: Transaction,
  userId: string,
  {code, referral}: OutputOf<'POST /tribes/join', 'body'>,
): Promise<Joined & {tribeId: string; tribeName: string}> {
  const invitation = await findInvitation(tx, code, tx.now);
  if (!invitation) throw new Refusal('code_not_found');
  const tribe = await lockTribe(tx, invitation.tribeId);
  const current = await tx.db
    .selectFrom('memberships')
    .select(['id', 'status', 'role'])
    .where('tribeId', '=', tribe.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  const joined = invitation.staffInviteId
    ? await joinAsStaff(tx, tribe, userId, current, invitation.staffInviteId)
    : await joinAsStudent(tx, tribe, userId, current, referral);
  return {...joined, tribeId: tribe.id, tribeName: tribe.name};
}
