import type {Overview} from '@group-fitness/domain/api/overview';
import {hasAuthority, type Authority} from '@group-fitness/domain/permissions';
import {
  featureAccess,
  planIncludes,
  type Feature,
} from '@group-fitness/domain/plans';
import type {TribeCaller} from '../../platform/access/guard';
import type {Reader} from '../../platform/database/queryRunner';
import {countOpenRequests} from '../community/messages/lists';
import {countOverdue} from '../fees/lists';
import {countAtRisk} from '../members/lists';
import {livePhotos} from '../photos/audience';
import {activeUserIds} from '../roster/active';

async function firstSteps(
  read: Reader,
  tribeId: string,
): Promise<Overview['firstSteps']> {
  const firstIn = (table: 'classes' | 'checkIns') =>
    read.db
      .selectFrom(table)
      .select('tribeId')
      .where('tribeId', '=', tribeId)
      .limit(1)
      .executeTakeFirst();
  const [session, student, checkIn] = await Promise.all([
    firstIn('classes'),
    activeUserIds(read, tribeId)
      .where('role', '=', 'student')
      .limit(1)
      .executeTakeFirst(),
    firstIn('checkIns'),
  ]);
  return {hasClass: !!session, hasStudent: !!student, hasCheckIn: !!checkIn};
}

async function reportedPhotoIds(
  {db}: Reader,
  tribeId: string,
  now: number,
): Promise<string[]> {
  const photos = await livePhotos(db, now)
    .select('id')
    .where('tribeId', '=', tribeId)
    .where('reportedAt', 'is not', null)
    .orderBy('reportedAt')
    .orderBy('id')
    .execute();
  return photos.map(({id}) => id);
}

/** Only what the caller could do something about. */
export async function readOverview(
  read: Reader,
  {tribe, member}: TribeCaller,
  now: number,
): Promise<Overview> {
  const may = (needs: Authority, feature: Feature): boolean =>
    hasAuthority(member, needs) && planIncludes(tribe.plan, feature);
  // A report can be judged after a lapse too.
  const mayJudge =
    hasAuthority(member, 'community') &&
    featureAccess(tribe, 'photos') !== 'none';
  return {
    openRequests: may('community', 'messages')
      ? await countOpenRequests(read, member.userId, tribe.id)
      : null,
    reportedPhotoIds: mayJudge
      ? await reportedPhotoIds(read, tribe.id, now)
      : null,
    overdueFees: may('fees', 'fees')
      ? await countOverdue(read, tribe, now)
      : null,
    atRisk: may('members', 'retention')
      ? await countAtRisk(read, tribe.id, now)
      : null,
    firstSteps:
      member.role === 'owner' ? await firstSteps(read, tribe.id) : null,
  };
}
