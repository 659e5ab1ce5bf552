import type {Member, RosterEntry} from '@group-fitness/domain/api/members';
import type {InputOf, OutputOf} from '@group-fitness/domain/api/routes';
import {isAtRisk} from '@group-fitness/domain/attendance';
import {featureAccess} from '@group-fitness/domain/plans';
import {toIso} from '@group-fitness/domain/time';
import {type InferResult} from 'kysely';
import {requireFeature, type TribeScope} from '../../platform/access/guard';
import {inPage} from '../../platform/database/inPage';
import {
  numberCursor,
  pageOf,
  past,
  textCursor,
} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import {toIsoOrNull} from '../../platform/database/values';
import {orNotFound} from '../../platform/refusal';
import {noShowCount} from '../attendance/noShows';
import {isWalkIn} from '../attendance/roll';
import {quotaOf} from '../roster/quota';
import {nameHas} from '../roster/search';

const people = ({db}: Reader) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'userId', 'name', 'role', 'joinedAt'])
    .orderBy('searchName')
    .orderBy('memberships.id');

const members = (read: Reader) =>
  people(read).select(eb => [
    'searchName',
    'status',
    'requestedAt',
    eb
      .selectFrom('checkIns')
      .select(inner => inner.fn.max('startsAt').as('latest'))
      .whereRef('checkIns.tribeId', '=', 'memberships.tribeId')
      .whereRef('checkIns.userId', '=', 'memberships.userId')
      .as('lastAttendedAt'),
  ]);

type MemberRow = InferResult<ReturnType<typeof members>>[number];

function hasStoppedComing(
  {role, joinedAt, lastAttendedAt}: MemberRow,
  now: number,
): boolean {
  return (
    role === 'student' &&
    joinedAt !== null &&
    isAtRisk({joinedAt, lastAttendedAt}, now)
  );
}

function toMember(row: MemberRow, tribe: TribeScope, now: number): Member {
  const {id, userId, name, role, status} = row;
  return {
    id,
    userId,
    name,
    role,
    status,
    requestedAt: toIso(row.requestedAt),
    joinedAt: toIsoOrNull(row.joinedAt),
    lastAttendedAt: toIsoOrNull(row.lastAttendedAt),
    atRisk:
      featureAccess(tribe, 'retention') === 'none'
        ? null
        : hasStoppedComing(row, now),
  };
}

export async function listMembers(
  read: Reader,
  tribe: TribeScope,
  {status, search, cursor, limit}: OutputOf<'GET /tribes/:id/members', 'query'>,
  now: number,
): Promise<InputOf<'GET /tribes/:id/members', 'response'>> {
  const onlyAtRisk = status === 'atRisk';
  if (onlyAtRisk) requireFeature(tribe, 'retention', 'read');
  const [found, {activeCount, pendingCount, memberLimit}] = await Promise.all([
    members(read)
      .where('tribeId', '=', tribe.id)
      .where('status', '=', onlyAtRisk ? 'active' : status)
      .where(nameHas(search))
      .where(past(textCursor(cursor), ['searchName', 'memberships.id'], 'asc'))
      // The rule for "at risk" is domain's, so that list is cut after filtering; the plan bounds its size.
      .$if(!onlyAtRisk, query => query.limit(limit + 1))
      .execute(),
    quotaOf(read, tribe.id, now),
  ]);
  const rows = onlyAtRisk
    ? found.filter(row => hasStoppedComing(row, now))
    : found;
  const page = pageOf(
    rows,
    limit,
    row => [row.searchName, row.id],
    row => toMember(row, tribe, now),
  );
  return {...page, activeCount, pendingCount, memberLimit};
}

export async function countAtRisk(
  read: Reader,
  tribeId: string,
  now: number,
): Promise<number> {
  const active = await members(read)
    .clearOrderBy()
    .where('tribeId', '=', tribeId)
    .where('status', '=', 'active')
    .execute();
  return active.filter(row => hasStoppedComing(row, now)).length;
}

export async function listRoster(
  read: Reader,
  tribeId: string,
): Promise<RosterEntry[]> {
  const rows = await people(read)
    .where('tribeId', '=', tribeId)
    .where('status', '=', 'active')
    .execute();
  return rows.map(row => ({...row, joinedAt: toIsoOrNull(row.joinedAt)}));
}

export async function readRecord(
  read: Reader,
  tribe: TribeScope,
  id: string,
  now: number,
): Promise<InputOf<'GET /memberships/:id', 'response'>> {
  const row = orNotFound(
    await members(read).where('memberships.id', '=', id).executeTakeFirst(),
  );
  const [{classesAttended}, noShows] = await Promise.all([
    read.db
      .selectFrom('checkIns')
      .select(eb => eb.fn.countAll<number>().as('classesAttended'))
      .where('tribeId', '=', tribe.id)
      .where('userId', '=', row.userId)
      .executeTakeFirstOrThrow(),
    noShowCount(read, tribe.id, row.userId, now),
  ]);
  return {...toMember(row, tribe, now), classesAttended, noShows};
}

export async function listAttended(
  {db}: Reader,
  membershipId: string,
  {cursor, limit}: OutputOf<'GET /memberships/:id/attendance', 'query'>,
): Promise<InputOf<'GET /memberships/:id/attendance', 'response'>> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('checkIns', join =>
      join
        .onRef('checkIns.tribeId', '=', 'memberships.tribeId')
        .onRef('checkIns.userId', '=', 'memberships.userId'),
    )
    .select([
      'checkIns.id',
      'discipline',
      'startsAt',
      'source',
      'walkIn',
      'isStaff',
    ])
    .where('memberships.id', '=', membershipId)
    .$call(
      inPage(numberCursor(cursor), limit, ['startsAt', 'checkIns.id'], 'desc'),
    )
    .execute();
  return pageOf(
    rows,
    limit,
    row => [row.startsAt, row.id],
    row => ({...row, startsAt: toIso(row.startsAt), walkIn: isWalkIn(row)}),
  );
}
