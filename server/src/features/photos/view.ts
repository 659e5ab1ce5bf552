import type {PhotoSize} from '@group-fitness/domain/photos';
import type {Database} from '../../platform/database/database';
import {lockClass} from '../../platform/database/locks';
import {statement, type Slots} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {unlessOutage} from '../../platform/outage';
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

/** Looks that a full disk kept from being noted, by check-in. */
export type Unnoted = Map<string, (tx: Transaction) => Promise<void>>;

export async function noteLooks(
  {write}: Database,
  unnoted: Unnoted,
): Promise<void> {
  for (const [key, note] of unnoted) {
    // The check-in may have gone since.
    await write(note).catch((error: Error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    unnoted.delete(key);
  }
}

/** Staff of `moderatedTribeId` must have attended like anyone, but can look at a reported photo to decide on it. */
export async function readPhoto(
  {read, write, settings, unnoted}: Services & {unnoted: Unnoted},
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
  const note = (tx: Transaction): Promise<void> =>
    markSeen(tx, viewing.userId, photo);
  if (!photo.photosSeen)
    await write(note).catch((error: Error) => {
      unlessOutage(error);
      unnoted.set(photo.classId + viewing.userId, note);
    });
  return jpeg;
}
