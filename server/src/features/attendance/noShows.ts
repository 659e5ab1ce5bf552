import {WINDOW_AFTER_END} from '@group-fitness/domain/checkIn';
import {MINUTE} from '@group-fitness/domain/time';
import {expressionBuilder, sql, type Expression, type SqlBool} from 'kysely';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';

const eb = expressionBuilder<Tables, 'bookings' | 'classes'>();

/** For a row of `bookings`: a student with a place and no check-in. */
export const isNotIn: Expression<SqlBool> = eb.and([
  eb('bookings.status', '=', 'booked'),
  eb('bookings.isStaff', '=', 0),
  eb.not(
    eb.exists(
      eb
        .selectFrom('checkIns')
        .select('checkIns.id')
        .whereRef('checkIns.classId', '=', 'bookings.classId')
        .whereRef('checkIns.userId', '=', 'bookings.userId'),
    ),
  ),
]);

/** For `bookings` joined to `classes`: still not in when the window of a class that took place closed. */
export function isNoShow(now: number): Expression<SqlBool> {
  const endsAt = sql<number>`${eb.ref('classes.startsAt')} + ${eb.ref('classes.durationMin')} * ${sql.lit(MINUTE)}`;
  return eb.and([
    isNotIn,
    eb('classes.cancelledAt', 'is', null),
    eb(endsAt, '<', now - WINDOW_AFTER_END),
  ]);
}

export async function noShowCount(
  {db}: Reader,
  tribeId: string,
  userId: string,
  now: number,
): Promise<number> {
  const {count} = await db
    .selectFrom('bookings')
    .innerJoin('classes', 'classes.id', 'bookings.classId')
    .select(eb.fn.countAll<number>().as('count'))
    .where('bookings.userId', '=', userId)
    .where('classes.tribeId', '=', tribeId)
    .where(isNoShow(now))
    .executeTakeFirstOrThrow();
  return count;
}
