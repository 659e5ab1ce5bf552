import type {Transaction} from '../../platform/database/database';
import {inBatches} from '../../platform/database/values';
import {announceSchedule} from '../classes/announce';
import {notify} from '../notices/notify';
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
    .where('status', '!=', 'left')
    .execute();
  await tx.db.deleteFrom('tribes').where('id', '=', tribeId).execute();

  const members = people
    .filter(({userId, status}) => status === 'active' && userId !== ownerId)
    .map(({userId}) => userId);
  await notify(tx, {userIds: members}, 'tribe_deleted', {tribe: name});
  for (const batch of inBatches(people.map(({userId}) => userId))) {
    tx.accessChanged(...batch);
    tx.markStale({userIds: batch}, 'GET /me', 'GET /me/transfers');
    announceSchedule(tx, {userIds: batch});
  }
}
