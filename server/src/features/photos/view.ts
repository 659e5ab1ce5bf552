import type {PhotoSize} from '@group-fitness/domain/photos';
import {lockClass} from '../../platform/database/locks';
import {statement, type Slots} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound, Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {photosOpenTo} from './audience';
import {readPhotoFile} from './files';

interface Viewing {
  photoId: string;
  userId: string;
  now: number;
}

export const findOpenPhoto = statement(
  (db, {photoId, userId, now}: Slots<Viewing>) =>
    photosOpenTo(db, userId, now)
      .selectAll('photos')
      .select(['checkIns.id as checkInId', 'checkIns.photosSeen'])
      .where('photos.id', '=', photoId),
);

/** An undo takes the same lock, so either it is refused or the photo is. */
async function markSeen(
  tx: Transaction,
  userId: string,
  {classId, checkInId}: {classId: string; checkInId: string},
): Promise<void> {
  await lockClass(tx, classId);
  orNotFound(
    await tx.db
      .updateTable('checkIns')
      .set({photosSeen: 1})
      .where('classId', '=', classId)
      .where('userId', '=', userId)
      .where('id', '=', checkInId)
      .returning('id')
      .executeTakeFirst(),
  );
  tx.changed('myClasses', {userIds: [userId]});
}

/** Staff of `moderatedTribeId` must have attended like anyone, but can look at a reported photo to decide on it. */
export async function readPhoto(
  {read, write, settings}: Services,
  viewing: Viewing,
  size: PhotoSize,
  moderatedTribeId?: string,
): Promise<Buffer> {
  const photo = orNotFound((await findOpenPhoto(read, viewing))[0]);
  const isShown = moderatedTribeId
    ? photo.tribeId === moderatedTribeId
    : photo.reportedAt === null;
  if (!isShown) throw new Refusal('not_found');
  const jpeg = await readPhotoFile(settings, photo.storagePath, size);
  if (!photo.photosSeen) await write(tx => markSeen(tx, viewing.userId, photo));
  return jpeg;
}
