import type {Mix, MixInput} from '@group-fitness/domain/api/mixes';
import {requireRoom} from '../../platform/database/ceilings';
import type {Transaction} from '../../platform/database/transaction';
import {addPosts} from '../feed/posts';

interface MixKey {
  id: string;
  tribeId: string;
}

function announce(tx: Transaction, tribeId: string): void {
  tx.changed('mixes', {tribeId});
  tx.changed('feed', {tribeId});
}

export async function createMix(
  tx: Transaction,
  {id, tribeId}: MixKey,
  mix: MixInput,
): Promise<Mix> {
  await requireRoom(
    'mixes',
    tx.db.selectFrom('mixes').where('tribeId', '=', tribeId),
  );
  await tx.db
    .insertInto('mixes')
    .values({
      ...mix,
      id,
      tribeId,
      tracks: JSON.stringify(mix.tracks),
      createdAt: tx.now,
    })
    .execute();
  tx.changed('mixes', {tribeId});
  return {...mix, id, sharedAt: null};
}

export async function changeMix(
  tx: Transaction,
  {id, tribeId}: MixKey,
  changes: Partial<MixInput>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await tx.db
    .updateTable('mixes')
    .set({...changes, tracks: changes.tracks && JSON.stringify(changes.tracks)})
    .where('id', '=', id)
    .execute();
  announce(tx, tribeId);
}

export async function deleteMix(
  tx: Transaction,
  {id, tribeId}: MixKey,
): Promise<void> {
  await tx.db.deleteFrom('mixes').where('id', '=', id).execute();
  announce(tx, tribeId);
}

export async function shareMix(
  tx: Transaction,
  {id, tribeId}: MixKey,
): Promise<void> {
  await addPosts(tx, [{tribeId, occasion: id, mixId: id, shownAt: tx.now}]);
  announce(tx, tribeId);
}

export async function unshareMix(
  tx: Transaction,
  {id, tribeId}: MixKey,
): Promise<void> {
  await tx.db.deleteFrom('posts').where('mixId', '=', id).execute();
  announce(tx, tribeId);
}
