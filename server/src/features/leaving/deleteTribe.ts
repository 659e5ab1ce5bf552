import type {Transaction} from '../../platform/database/transaction';
import {notify} from '../notices/notify';
import {announceQuotas} from '../roster/quota';
import {lockOwnTribe} from '../tribes/tribes';

/** Its rows go by cascade. Check-ins outlive it, so streaks and trophies stay whole. */
export async function deleteTribe(
  tx: Transaction,
  tribeId: string,
  ownerId: string,
): Promise<void> {
  const {name} = await lockOwnTribe(tx, tribeId, ownerId);
  const people = await tx.db
    .selectFrom('memberships')
    .select(['userId', 'status'])
    .where('tribeId', '=', tribeId)

    .execute();
  await tx.db.deleteFrom('tribes').where('id', '=', tribeId).execute();

  const members = people
    .filter(({userId, status}) => status === 'active' && userId !== ownerId)
    .map(({userId}) => userId);
  await notify(tx, {userIds: members}, 'tribe_deleted', {tribe: name});
  tx.accessChanged(...people.map(({userId}) => userId));
  await announceQuotas(tx, ownerId);
}
