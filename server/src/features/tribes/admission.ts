import {randomUUID} from 'node:crypto';
import {MAX_MEMBERSHIPS} from '@group-fitness/domain/limits';
import type {Role} from '@group-fitness/domain/permissions';
import type {TribeRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {greetLatecomers} from '../greetings/birthdays';
import {withdrawNotices} from '../notices/notify';

/** Makes a membership pending, reusing the row of someone who was here before. */
export async function applyTo(
  tx: Transaction,
  tribeId: string,
  userId: string,
  referredBy: string | null = null,
): Promise<string> {
  const {count} = await tx.db
    .selectFrom('memberships')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('tribeId', '!=', tribeId)
    .where('status', 'in', ['active', 'pending'])
    .executeTakeFirstOrThrow();
  if (count >= MAX_MEMBERSHIPS) throw new Refusal('too_many_tribes');
  const application = {
    role: 'student',
    status: 'pending',
    permissions: '',
    requestedAt: tx.now,
    referredBy,
  } as const;
  const {id} = await tx.db
    .insertInto('memberships')
    .values({id: randomUUID(), tribeId, userId, ...application})
    .onConflict(conflict =>
      conflict.columns(['userId', 'tribeId']).doUpdateSet(application),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Makes pending memberships of a locked tribe active, and returns whose they are. */
export async function admit(
  tx: Transaction,
  tribe: Pick<TribeRow, 'id' | 'timezone'>,
  membershipIds: string[],
  rights: {role: Role; permissions: string} = {
    role: 'student',
    permissions: '',
  },
): Promise<string[]> {
  const admitted = await tx.db
    .updateTable('memberships')
    .set({status: 'active', joinedAt: tx.now, ...rights})
    .where('id', 'in', membershipIds)
    .returning('userId')
    .execute();
  const userIds = admitted.map(row => row.userId);
  await tx.db
    .updateTable('users')
    .set({firstTribeZone: tribe.timezone})
    .where('id', 'in', userIds)
    .where('firstTribeZone', 'is', null)
    .execute();
  tx.accessChanged(...userIds);
  tx.changed('roster', {tribeId: tribe.id});
  await withdrawNotices(tx, {
    kind: 'member_removed',
    tribeId: tribe.id,
    userId: userIds,
  });
  await greetLatecomers(tx, userIds);
  return userIds;
}
