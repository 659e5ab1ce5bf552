// Who may see what. Every read, list and notice starts from these queries.
import type {InputOf} from '@group-fitness/domain/api/routes';
import type {SelectQueryBuilder} from 'kysely';
import type {Reader, Selects} from '../../platform/database/queryRunner';
import type {OrSlot} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {blockedBy} from '../moderation/blocks';

type From<Table extends keyof Tables> = SelectQueryBuilder<
  Tables,
  Table,
  object
>;

/** The check-ins that open a class's photos: those of active members, less late walk-ins not yet confirmed. */
export function viewers(db: Selects): From<'checkIns' | 'memberships'> {
  return db
    .selectFrom('checkIns')
    .innerJoin('memberships', join =>
      join
        .onRef('memberships.tribeId', '=', 'checkIns.tribeId')
        .onRef('memberships.userId', '=', 'checkIns.userId'),
    )
    .where('memberships.status', '=', 'active')
    .where('checkIns.unconfirmed', '=', 0);
}

/** Posted and not expired, whether or not the clean-up has run. */
export function livePhotos(db: Selects, now: OrSlot<number>): From<'photos'> {
  return db
    .selectFrom('photos')
    .where('photos.postedAt', 'is not', null)
    .where('photos.expiresAt', '>', now);
}

/** The live photos of the classes that a person attended. Reported ones are included, even from someone blocked, since staff must judge them. */
export function photosOpenTo(
  db: Selects,
  userId: OrSlot<string>,
  now: OrSlot<number>,
): From<'checkIns' | 'memberships' | 'photos'> {
  return viewers(db)
    .innerJoin(livePhotos(db, now).selectAll().as('photos'), join =>
      join
        .onRef('photos.classId', '=', 'checkIns.classId')
        .onRef('photos.tribeId', '=', 'memberships.tribeId'),
    )
    .where('memberships.userId', '=', userId)
    .where(eb =>
      eb('photos.postedBy', 'not in', blockedBy(db, userId)).or(
        'photos.reportedAt',
        'is not',
        null,
      ),
    );
}

/** A reported photo counts, since staff may show it again. */
export async function hasPhotos(
  {db}: Reader,
  classId: string,
  now: number,
): Promise<boolean> {
  const photo = await livePhotos(db, now)
    .select('id')
    .where('classId', '=', classId)

    .executeTakeFirst();
  return photo !== undefined;
}

async function audienceOf({db}: Reader, classId: string): Promise<string[]> {
  const rows = await viewers(db)
    .select('checkIns.userId')
    .where('checkIns.classId', '=', classId)
    .execute();
  return rows.map(row => row.userId);
}

/** Refreshes the open apps of the audience, which it returns, and of staff. The rest of the tribe hears nothing. */
export async function announcePhotos(
  tx: Transaction,
  {tribeId, classId}: {tribeId: string; classId: string},
): Promise<string[]> {
  const userIds = await audienceOf(tx, classId);
  tx.changed('photos', {tribeId, userIds});
  return userIds;
}

export async function describeAudience(
  read: Reader,
  classId: string,
  now: number,
): Promise<InputOf<'GET /classes/:id/photo-audience', 'response'>> {
  const {db} = read;
  // People tap on their way out, so someone who booked may well be in the picture.
  const present = db
    .selectFrom('checkIns')
    .select('userId')
    .where('classId', '=', classId)
    .union(
      db
        .selectFrom('bookings')
        .select('userId')
        .where('classId', '=', classId)
        .where('status', '=', 'booked'),
    );
  const [audience, posted, unwilling] = await Promise.all([
    audienceOf(read, classId),
    livePhotos(db, now).select('id').where('classId', '=', classId).execute(),
    db
      .selectFrom('users')
      .select('name')
      .where('id', 'in', present)
      .where('prefersNoPhotos', '=', 1)
      .orderBy('searchName')
      .execute(),
  ]);
  return {
    audience: audience.length,
    posted: posted.length,
    prefersNoPhotos: unwilling.map(person => person.name),
  };
}
