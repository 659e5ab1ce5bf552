import {lockClass} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {withdrawNotices} from '../notices/notify';
import {announcePhotos, hasPhotos} from './audience';

/** Call when a photo has gone, been hidden or been shown again: refreshes open apps, and withdraws the notices that no longer hold. */
export async function settlePhoto(
  tx: Transaction,
  photo: {id: string; tribeId: string; classId: string},
): Promise<void> {
  // Otherwise the last two photos, deleted at once, would each count on the other.
  await lockClass(tx, photo.classId);
  await announcePhotos(tx, photo);
  await withdrawNotices(tx, {kind: 'photo_reported', subject: photo.id});
  if (!(await hasPhotos(tx, photo.classId, tx.now)))
    await withdrawNotices(tx, {kind: 'photos_posted', subject: photo.classId});
}
