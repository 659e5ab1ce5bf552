import type {Fee} from '@group-fitness/domain/api/fees';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {monthOf} from '@group-fitness/domain/dates';
import {
  feeStatusIn,
  NO_LONGER_NAMED,
  type FeeStatus,
} from '@group-fitness/domain/fees';
import {localDate} from '@group-fitness/domain/time';
import {expressionBuilder, sql, type Expression, type SqlBool} from 'kysely';
import type {TribeScope} from '../../platform/access/guard';
import {pageOf, textCursor, type Page} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';
import {orNotFound} from '../../platform/refusal';
import {nameHas} from '../roster/search';

interface Paging {
  cursor?: string;
  limit: number;
}

const eb = expressionBuilder<Tables, 'fees' | 'memberships'>();

/** The fees of deleted accounts come first in their month. */
const sortName = sql<string>`coalesce("searchName", '')`;

/** Months run backwards and names forwards, so the cursor's key is the two joined. */
function after(cursor: string | undefined): Expression<SqlBool> {
  const [key, id] = textCursor(cursor) ?? [];
  if (key === undefined || id === undefined) return eb.and([]);
  const period = monthOf(key);
  return eb('fees.period', '<=', period).and(
    eb('fees.period', '<', period).or(
      sql<SqlBool>`(${sortName}, fees.id) > (${key.slice(period.length)}, ${id})`,
    ),
  );
}

async function findFees(
  {db}: Reader,
  conditions: Expression<SqlBool>[],
  {cursor, limit}: Paging,
  now: number,
): Promise<Page<Fee>> {
  const rows = await db
    .selectFrom('fees')
    .leftJoin('memberships', 'memberships.id', 'fees.membershipId')
    .leftJoin('users', 'users.id', 'fees.userId')
    .innerJoin('tribes', 'tribes.id', 'fees.tribeId')
    .selectAll('fees')
    .select([
      'users.name',
      sortName.as('sortName'),
      'tribes.name as tribeName',
      'tribes.timezone',
    ])
    .where(eb.and(conditions))
    .where(after(cursor))
    .orderBy('fees.period', 'desc')
    .orderBy(sortName)
    .orderBy('fees.id')
    .limit(limit + 1)
    .execute();
  return pageOf(
    rows,
    limit,
    row => [row.period + row.sortName, row.id],
    row => ({
      ...row,
      name: row.name ?? NO_LONGER_NAMED,
      recordedStatus: row.status,
      status: feeStatusIn(row, monthOf(localDate(now, row.timezone))),
    }),
  );
}

/** `feeStatusIn` as a filter. */
function hasStatus(status: FeeStatus, thisMonth: string): Expression<SqlBool> {
  const recorded = eb('fees.status', '=', status);
  if (status === 'paid') return recorded;
  return status === 'pending'
    ? recorded.and('fees.period', '>=', thisMonth)
    : eb('fees.status', 'in', ['overdue', 'pending']).and(
        recorded.or('fees.period', '<', thisMonth),
      );
}

export function listTribeFees(
  read: Reader,
  tribe: TribeScope,
  {
    status,
    search,
    membershipId,
    period,
    ...paging
  }: OutputOf<'GET /tribes/:id/fees', 'query'>,
  now: number,
): Promise<Page<Fee>> {
  const thisMonth = monthOf(localDate(now, tribe.timezone));
  const conditions: Expression<SqlBool>[] = [
    eb('fees.tribeId', '=', tribe.id),
    nameHas(search),
  ];
  if (status) conditions.push(hasStatus(status, thisMonth));
  if (period) conditions.push(eb('fees.period', '=', period));
  if (membershipId) conditions.push(eb('fees.membershipId', '=', membershipId));
  return findFees(read, conditions, paging, now);
}

export async function countOverdue(
  {db}: Reader,
  tribe: TribeScope,
  now: number,
): Promise<number> {
  const {count} = await db
    .selectFrom('fees')
    .select(eb.fn.countAll<number>().as('count'))
    .where('tribeId', '=', tribe.id)
    .where(hasStatus('overdue', monthOf(localDate(now, tribe.timezone))))
    .executeTakeFirstOrThrow();
  return count;
}

export function listMyFees(
  read: Reader,
  userId: string,
  paging: Paging,
  now: number,
): Promise<Page<Fee>> {
  return findFees(
    read,
    [eb('fees.userId', '=', userId), eb('memberships.status', '=', 'active')],
    paging,
    now,
  );
}

export async function findFee(
  read: Reader,
  id: string,
  now: number,
): Promise<Fee> {
  const {items} = await findFees(
    read,
    [eb('fees.id', '=', id)],
    {limit: 1},
    now,
  );
  return orNotFound(items[0]);
}
