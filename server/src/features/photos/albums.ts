import type {Album, Photo, StaffAlbum} from '@group-fitness/domain/api/photos';
import {limits} from '@group-fitness/domain/limits';
import {POSTING_HOURS, postingRefusal} from '@group-fitness/domain/photos';
import type {ClassTimes} from '@group-fitness/domain/schedule';
import {HOUR, MINUTE, toIso} from '@group-fitness/domain/time';
import {sql} from 'kysely';
import {wholeList, type Page} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import {statement, type Slots} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import {livePhotos, photosOpenTo, viewers} from './audience';

const OLDEST_POSTABLE = POSTING_HOURS * HOUR + limits.classMinutes.max * MINUTE;

export function toPhoto({
  id,
  postedBy,
  width,
  height,
  expiresAt,
}: Pick<Tables['photos'], keyof Photo>): Photo {
  return {id, postedBy, width, height, expiresAt: toIso(expiresAt)};
}

/** What an album says of each of these classes, latest first. */
async function albumHeads(
  {db}: Reader,
  classIds: string[],
): Promise<{head: Omit<Album, 'photos'>; times: ClassTimes}[]> {
  if (classIds.length === 0) return [];
  const rows = await db
    .selectFrom('classes')
    .innerJoin('tribes', 'tribes.id', 'classes.tribeId')
    .select([
      'classes.id as classId',
      'tribeId',
      'discipline',
      'startsAt',
      'durationMin',
      'cancelledAt',
      'timezone',
      viewers(db)
        .select(eb => eb.fn.countAll().as('count'))
        .where('checkIns.classId', '=', sql.ref<string>('classes.id'))
        .as('audience'),
    ])
    .where('classes.id', 'in', [...new Set(classIds)])
    .orderBy('startsAt', 'desc')
    .orderBy('classes.id')
    .execute();
  return rows.map(
    ({durationMin, cancelledAt, startsAt, audience, ...rest}) => ({
      head: {...rest, startsAt: toIso(startsAt), audience: Number(audience)},
      times: {startsAt, durationMin, cancelledAt},
    }),
  );
}

// Every open app asks for this after its check-in.
const findMyPhotos = statement(
  (db, {userId, now}: Slots<{userId: string; now: number}>) =>
    photosOpenTo(db, userId, now)
      .selectAll('photos')
      .where('photos.reportedAt', 'is', null)
      .orderBy('photos.postedAt')
      .orderBy('photos.id'),
);

export async function listMyAlbums(
  read: Reader,
  userId: string,
  now: number,
): Promise<Page<Album>> {
  const photos = await findMyPhotos(read, {userId, now});
  const heads = await albumHeads(
    read,
    photos.map(photo => photo.classId),
  );
  return wholeList(
    heads.map(({head}) => ({
      ...head,
      photos: photos
        .filter(photo => photo.classId === head.classId)
        .map(toPhoto),
    })),
  );
}

export async function listStaffAlbums(
  read: Reader,
  tribeId: string,
  userId: string,
  now: number,
): Promise<Page<StaffAlbum>> {
  const [photos, recent] = await Promise.all([
    livePhotos(read.db, now)
      .leftJoin('users', 'users.id', 'photos.reportedBy')
      .selectAll('photos')
      .select('users.name as reporter')
      .where('photos.tribeId', '=', tribeId)
      .orderBy('photos.postedAt')
      .orderBy('photos.id')
      .execute(),
    read.db
      .selectFrom('classes')
      .select('id as classId')
      .where('tribeId', '=', tribeId)
      .where('startsAt', '>=', now - OLDEST_POSTABLE)
      .where('startsAt', '<=', now)
      .execute(),
  ]);
  const classIds = [...photos, ...recent].map(row => row.classId);
  if (classIds.length === 0) return wholeList([]);
  const [heads, attended] = await Promise.all([
    albumHeads(read, classIds),
    viewers(read.db)
      .select('checkIns.classId')
      .where('checkIns.userId', '=', userId)
      .where('checkIns.classId', 'in', classIds)
      .execute(),
  ]);
  const albums = heads.map(({head, times}) => {
    const own = photos.filter(photo => photo.classId === head.classId);
    return {
      ...head,
      photos: own.map(photo => ({
        ...toPhoto(photo),
        report: photo.reportedAt === null ? null : {byName: photo.reporter},
      })),
      canSee: attended.some(row => row.classId === head.classId),
      canPost: postingRefusal(times, own.length, now) === null,
    };
  });
  return wholeList(
    albums.filter(album => album.canPost || album.photos.length > 0),
  );
}
