import {planAt, planIncludes} from '@group-fitness/domain/plans';
import {
  disclosedAt,
  publicViewOf,
  revealsMore,
  type ProfileSwitches,
  type PublicView,
} from '@group-fitness/domain/publicProfile';
import {homeZoneOf} from '../../platform/access/caller';
import {
  removePrivateLink,
  replacePrivateLink,
} from '../../platform/access/privateLinks';
import {lockUser} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import {statement, type Slots} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {toFlag} from '../../platform/database/values';
import {orNotFound, Refusal} from '../../platform/refusal';
import {disclosedFigures} from '../progress/figures';

const findProfile = statement((db, {userId}: Slots<{userId: string}>) =>
  db
    .selectFrom('users')
    .leftJoin('publicProfiles', 'publicProfiles.userId', 'users.id')
    .leftJoin('privateLinks', join =>
      join
        .onRef('privateLinks.userId', '=', 'users.id')
        .on('privateLinks.kind', '=', 'publicProfile'),
    )
    .select([
      'name',
      'avatarId',
      'signUpZone',
      'firstTribeZone',
      'proUntil',
      'eliteUntil',
      'token',
      'enabled',
      'showStreak',
      'showTrophies',
      'showMonthly',
      'showAvatar',
      'sharedAt',
    ])
    .where('users.id', '=', userId),
);

const findOwnersPlans = statement((db, {userId}: Slots<{userId: string}>) =>
  db
    .selectFrom('memberships')
    .innerJoin('tribes', 'tribes.id', 'memberships.tribeId')
    .innerJoin('users', 'users.id', 'tribes.ownerId')
    .select(['proUntil', 'eliteUntil'])
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', 'active'),
);

export interface Profile {
  person: {name: string; avatarId: string | null};
  switches: ProfileSwitches;
  available: boolean;

  /** Null unless strangers can open it. */
  liveToken: string | null;
  sharedAt: number;
  homeZone: string;
}

export async function readProfile(
  read: Reader,
  userId: string,
  now: number,
): Promise<Profile> {
  const row = orNotFound((await findProfile(read, {userId}))[0]);
  const available = [row, ...(await findOwnersPlans(read, {userId}))].some(
    paid => planIncludes(planAt(paid, now), 'publicProfile'),
  );
  const enabled = row.token !== null && row.enabled === 1;
  return {
    person: {name: row.name, avatarId: row.avatarId},
    switches: {
      enabled,
      showStreak: row.showStreak === 1,
      showTrophies: row.showTrophies === 1,
      showMonthly: row.showMonthly === 1,
      showAvatar: row.showAvatar === 1,
    },
    available,
    liveToken: enabled && available ? row.token : null,
    sharedAt: row.sharedAt ?? 0,
    homeZone: homeZoneOf(row),
  };
}

/** Undefined when a stranger gets nothing. */
export async function readPublicView(
  read: Reader,
  userId: string,
  now: number,
): Promise<PublicView | undefined> {
  const {person, switches, liveToken, sharedAt, homeZone} = await readProfile(
    read,
    userId,
    now,
  );
  if (liveToken === null) return undefined;
  return publicViewOf(
    person,
    switches,
    await disclosedFigures(
      read,
      {id: userId, homeZone},
      disclosedAt(sharedAt, homeZone, now),
    ),
  );
}

export async function saveSwitches(
  tx: Transaction,
  userId: string,
  changes: Partial<ProfileSwitches>,
): Promise<Profile> {
  await lockUser(tx, userId);
  const before = await readProfile(tx, userId, tx.now);
  const switches = {...before.switches, ...changes};
  if (!before.available && revealsMore(before.switches, switches))
    throw new Refusal('plan_required');
  const row = {
    enabled: toFlag(switches.enabled),
    showStreak: toFlag(switches.showStreak),
    showTrophies: toFlag(switches.showTrophies),
    showMonthly: toFlag(switches.showMonthly),
    showAvatar: toFlag(switches.showAvatar),
    sharedAt: tx.now,
  };
  await tx.db
    .insertInto('publicProfiles')
    .values({userId, ...row})
    .onConflict(conflict => conflict.column('userId').doUpdateSet(row))
    .execute();
  if (!switches.enabled) await removePrivateLink(tx, userId, 'publicProfile');
  else if (!before.switches.enabled)
    await replacePrivateLink(tx, userId, 'publicProfile');
  tx.changed('publicProfile', {userIds: [userId]});
  return readProfile(tx, userId, tx.now);
}

export async function replaceLink(
  tx: Transaction,
  userId: string,
): Promise<Profile> {
  await lockUser(tx, userId);
  // A first link would switch on a profile that reads as off.
  if ((await readProfile(tx, userId, tx.now)).switches.enabled)
    await replacePrivateLink(tx, userId, 'publicProfile');
  tx.changed('publicProfile', {userIds: [userId]});
  return readProfile(tx, userId, tx.now);
}

export async function refreshFigures(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.db
    .updateTable('publicProfiles')
    .set({sharedAt: tx.now})
    .where('userId', '=', userId)
    .execute();
  tx.changed('publicProfile', {userIds: [userId]});
}
