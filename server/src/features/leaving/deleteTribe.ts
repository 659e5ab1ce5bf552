import type {Transaction} from '../../platform/database/transaction';
import {notify} from '../notices/notify';
import {announceQuotas} from '../roster/quota';
import {lockOwnTribe} from '../tribes/tribes';
import {purgeSome} from './purge';

/** It ends for everyone at once. A small tribe's rows go with it, and a large one's soon after. */
export async function deleteTribe(
  tx: Transaction,
  tribeId: string,
  ownerId: string,
): Promise<void> {
  const {db} = tx;
  const {name} = await lockOwnTribe(tx, tribeId, ownerId);
  const people = await db
    .selectFrom('memberships')
    .select(['userId', 'status'])
    .where('tribeId', '=', tribeId)
    .execute();

  // No code can be typed that looks like an id.
  await db
    .updateTable('tribes')
    .set({deletedAt: tx.now, inviteCode: tribeId})
    .where('id', '=', tribeId)
    .execute();
  await db
    .updateTable('memberships')
    .set({status: 'left', role: 'student', permissions: '', joinedAt: null})
    .where('tribeId', '=', tribeId)
    .execute();
  await db.deleteFrom('staffInvites').where('tribeId', '=', tribeId).execute();
  await db
    .updateTable('classSeries')
    .set({nextStartsAt: null})
    .where('tribeId', '=', tribeId)
    .execute();
  if (await purgeSome(tx, tribeId)) tx.wake('purgeTribes');

  const members = people
    .filter(({userId, status}) => status === 'active' && userId !== ownerId)
    .map(({userId}) => userId);
  await notify(tx, {userIds: members}, 'tribe_deleted', {tribe: name});
  tx.accessChanged(...people.map(({userId}) => userId));
  await announceQuotas(tx, ownerId);
}
