import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {notify} from '../notices/notify';
import {membersWith} from '../roster/active';
import {removePhotoFiles} from './files';
import {settlePhoto} from './settle';
import {findOpenPhoto} from './view';

interface ReportedPhoto {
  id: string;
  tribeName: string;
  postedByEmail: string;
  reportedByEmail: string | null;
  reportedAt: number;
  expiresAt: number;
}

/** Reporting a photo that is hidden already changes nothing. */
export async function reportPhoto(
  tx: Transaction,
  photoId: string,
  userId: string,
): Promise<void> {
  const photo = orNotFound(
    (await findOpenPhoto(tx, {photoId, userId, now: tx.now}))[0],
  );
  const hidden = await tx.db
    .updateTable('photos')
    .set({reportedAt: tx.now, reportedBy: userId})
    .where('id', '=', photoId)
    .where('reportedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!hidden) return;
  await settlePhoto(tx, photo);
  const {tribeId, postedBy} = photo;
  const userIds = await membersWith(tx, tribeId, 'community');
  await notify(
    tx,
    {userIds, tribeId, aboutUserId: postedBy, subject: photoId},
    'photo_reported',
  );
}

export async function showPhotoAgain(
  tx: Transaction,
  photoId: string,
  tribeId: string,
): Promise<void> {
  const photo = await tx.db
    .updateTable('photos')
    .set({reportedAt: null, reportedBy: null})
    .where('id', '=', photoId)
    .where('tribeId', '=', tribeId)
    .returningAll()
    .executeTakeFirst();
  await settlePhoto(tx, orNotFound(photo));
}

/** False if there is no such photo. Only the operator leaves `tribeId` out. */
export async function deletePhoto(
  {write, settings}: Pick<Services, 'write' | 'settings'>,
  photoId: string,
  tribeId?: string,
): Promise<boolean> {
  const photo = await write(async tx => {
    const deleted = await tx.db
      .deleteFrom('photos')
      .where(eb => eb.and({id: photoId, tribeId}))
      .returningAll()
      .executeTakeFirst();
    if (deleted) await settlePhoto(tx, deleted);
    return deleted;
  });
  if (photo) await removePhotoFiles(settings, photo.storagePath);
  return photo !== undefined;
}

/** Every tribe's undecided reports, oldest first. */
export function listReportedPhotos({db}: Reader): Promise<ReportedPhoto[]> {
  return db
    .selectFrom('photos')
    .innerJoin('tribes', 'tribes.id', 'tribeId')
    .innerJoin('users as posters', 'posters.id', 'postedBy')
    .leftJoin('users as reporters', 'reporters.id', 'reportedBy')
    .select([
      'photos.id',
      'tribes.name as tribeName',
      'posters.email as postedByEmail',
      'reporters.email as reportedByEmail',
      'reportedAt',
      'expiresAt',
    ])
    .where('reportedAt', 'is not', null)
    .$narrowType<{reportedAt: number}>()
    .orderBy('reportedAt')
    .execute();
}
