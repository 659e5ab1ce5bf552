import {randomUUID} from 'node:crypto';
import type {Photo} from '@group-fitness/domain/api/photos';
import {problem} from '@group-fitness/domain/messages/problems';
import {
  PHOTO_EDGES,
  photoExpiry,
  postingRefusal,
} from '@group-fitness/domain/photos';
import {MINUTE} from '@group-fitness/domain/time';
import pLimit from 'p-limit';
import {requireRoom} from '../../platform/database/ceilings';
import {lockClass} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {
  cleanImage,
  type CleanImage,
  type ImageSize,
} from '../../platform/images/clean';
import {invalidInput, orNotFound, Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {withoutBlockersOf} from '../moderation/blocks';
import {notify} from '../notices/notify';
import {toPhoto} from './albums';
import {announcePhotos, livePhotos} from './audience';
import {removePhotoFiles, writePhotoFiles} from './files';

/** After this, a row whose files were never finished is cleaned up like an expired one. */
const TIME_TO_WRITE_FILES = MINUTE;
/** Photos posted this close together make one notice. */
const ONE_NOTICE_WITHIN = 30 * MINUTE;

// A retry then finds the first try finished, unless that one crashed or is on another server.
const oneAtATime = pLimit(1);

type PhotoRow = Tables['photos'];

interface Posting {
  id: string;
  classId: string;
  tribe: {id: string};
  postedBy: string;
}

/** Refuses a photo that the class cannot take, and finds one that it took already. */
async function judgePosting(
  {db}: Reader,
  {id, classId, tribe}: Posting,
  now: number,
): Promise<PhotoRow | undefined> {
  const held = await db
    .selectFrom('photos')
    .selectAll()
    .where('classId', '=', classId)
    .where('expiresAt', '>', now)
    .execute();
  const earlier = held.find(
    photo => photo.id === id && photo.postedAt !== null,
  );
  if (earlier) return earlier;
  const times = orNotFound(
    await db
      .selectFrom('classes')
      .select(['startsAt', 'durationMin', 'cancelledAt'])
      .where('id', '=', classId)
      .executeTakeFirst(),
  );
  const refusal = postingRefusal(
    times,
    held.filter(photo => photo.id !== id).length,
    now,
  );
  if (refusal) throw new Refusal(refusal);
  await requireRoom(
    'photos',
    livePhotos(db, now).where('tribeId', '=', tribe.id),
  );
  return undefined;
}

/** Gives the row that holds the photo's place. A retry takes the row over from an attempt that has not finished. */
async function holdPlace(
  tx: Transaction,
  posting: Posting,
  {width, height}: CleanImage,
): Promise<PhotoRow> {
  const {id, classId, tribe, postedBy} = posting;
  await lockClass(tx, classId);
  const earlier = await judgePosting(tx, posting, tx.now);
  if (earlier) return earlier;
  const attempt = {
    storagePath: randomUUID(),
    width,
    height,
    expiresAt: tx.now + TIME_TO_WRITE_FILES,
  };
  const row = await tx.db
    .insertInto('photos')
    .values({id, classId, tribeId: tribe.id, postedBy, ...attempt})
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(attempt)
        .where('photos.classId', '=', classId)
        .where('photos.postedAt', 'is', null),
    )
    .returningAll()
    .executeTakeFirst();
  if (!row) throw invalidInput({id: problem('idTaken')});
  return row;
}

async function publish(
  tx: Transaction,
  {id, classId, tribe, postedBy}: Posting,
  storagePath: string,
): Promise<PhotoRow> {
  const {discipline} = await lockClass(tx, classId);
  const recent = await livePhotos(tx.db, tx.now)
    .select('id')
    .where('classId', '=', classId)
    .where('postedAt', '>', tx.now - ONE_NOTICE_WITHIN)
    .executeTakeFirst();
  const row = await tx.db
    .updateTable('photos')
    .set({postedAt: tx.now, expiresAt: photoExpiry(tx.now)})
    .where('id', '=', id)
    .where('storagePath', '=', storagePath)
    .where('expiresAt', '>', tx.now)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new Refusal('unavailable');
  const audience = await announcePhotos(tx, row);
  if (!recent)
    await notify(
      tx,
      {
        userIds: await withoutBlockersOf(
          tx,
          postedBy,
          audience.filter(userId => userId !== postedBy),
        ),
        tribeId: tribe.id,
        aboutUserId: postedBy,
        subject: classId,
      },
      'photos_posted',
      {discipline},
    );
  return row;
}

/** `receive` is called only if the class can take the photo. */
export async function postPhoto(
  {read, write, clock, settings}: Services,
  posting: Posting,
  receive: (size: ImageSize) => Promise<CleanImage>,
): Promise<{photo: Photo; isRepeat: boolean}> {
  const earlier = await judgePosting(read, posting, clock());
  if (earlier) return {photo: toPhoto(earlier), isRepeat: true};

  const full = await receive({edge: PHOTO_EDGES.full});
  const small = await cleanImage(posting.postedBy, () => full.jpeg, {
    edge: PHOTO_EDGES.small,
  });
  return oneAtATime(async () => {
    const held = await write(tx => holdPlace(tx, posting, full));
    if (held.postedAt !== null) return {photo: toPhoto(held), isRepeat: true};
    await writePhotoFiles(settings, held.storagePath, {
      full: full.jpeg,
      small: small.jpeg,
    });
    try {
      const row = await write(tx => publish(tx, posting, held.storagePath));
      return {photo: toPhoto(row), isRepeat: false};
    } catch (error) {
      if (error instanceof Refusal)
        await removePhotoFiles(settings, held.storagePath);
      throw error;
    }
  });
}
