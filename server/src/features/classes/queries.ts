// Reads classes together with one person's bookings and check-ins in them.
import {
  sql,
  type Expression,
  type InferResult,
  type Kysely,
  type SqlBool,
} from 'kysely';
import {listsStatement, type AsList} from '../../platform/database/lists';
import {past} from '../../platform/database/paging';
import type {Slots} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';

const SHOWN = [
  'id',
  'tribeId',
  'seriesId',
  'discipline',
  'title',
  'teacher',
  'room',
  'address',
  'note',
  'startsAt',
  'durationMin',
  'capacity',
  'cancelledAt',
  'cancelReason',
  'revision',
  'booked',
  'waiting',
  'checkedIn',
] as const;

const classes = (db: Kysely<Tables>) => db.selectFrom('classes').select(SHOWN);

const bookingsOf = (db: Kysely<Tables>, userId: Expression<string>) =>
  db
    .selectFrom('bookings')
    .select(eb => [
      'classId',
      'status',
      eb
        .case()
        .when('status', '=', 'waitlisted')
        .then(
          eb
            .selectFrom('bookings as ahead')
            .select(eb.fn.countAll<number>().as('count'))
            .whereRef('ahead.classId', '=', 'bookings.classId')
            .where('ahead.status', '=', 'waitlisted')
            .whereRef('ahead.turn', '<=', 'bookings.turn')
            .$asScalar(),
        )
        .end()
        .as('placeInLine'),
    ])
    .where('userId', '=', userId);

const checkInsOf = (db: Kysely<Tables>, userId: Expression<string>) =>
  db
    .selectFrom('checkIns')
    .select(['classId', 'id', 'at', 'source', 'photosSeen', 'reaction'])
    .where('userId', '=', userId);

export type ShownClass = InferResult<ReturnType<typeof classes>>[number];
export type MyBooking = InferResult<ReturnType<typeof bookingsOf>>[number];
export type MyCheckIn = InferResult<ReturnType<typeof checkInsOf>>[number];

export interface Range {
  userId: string;
  afterStart: number;
  afterId: string;
  to: number;
  rows: number;
}

function inRange(
  db: Kysely<Tables>,
  {userId, afterStart, afterId, to, rows}: Slots<Range>,
  inTribes: Expression<SqlBool>,
  asList: AsList,
) {
  const withPage = db.with('page', () =>
    classes(db)
      .where(inTribes)
      .where(past([afterStart, afterId], ['startsAt', 'id'], 'asc'))
      .where('startsAt', '<=', to)
      .orderBy('startsAt')
      .orderBy('id')
      // The subquery hides the limit from the planners, which would otherwise plan the statement again for each value.
      .limit(sql<number>`(select cast(${rows} as integer))`),
  );
  // The person's rows are found by the page's span of time: one index search, not one for each class.
  const duringPage = sql<boolean>`"startsAt" between ${afterStart} and (select max("startsAt") from page)`;
  return withPage.selectNoFrom([
    asList(withPage.selectFrom('page').select(SHOWN)).as('classes'),
    asList(bookingsOf(db, userId).where(duringPage)).as('bookings'),
    asList(checkInsOf(db, userId).where(inTribes).where(duringPage)).as(
      'checkIns',
    ),
  ]);
}

export const findInTribe = listsStatement(
  (db, range: Slots<Range & {tribeId: string}>, asList) =>
    inRange(db, range, sql`"tribeId" = ${range.tribeId}`, asList),
);

export const findInMyTribes = listsStatement(
  (db, range: Slots<Range>, asList) => {
    const mine = db
      .selectFrom('memberships')
      .select('tribeId')
      .where('userId', '=', range.userId)
      .where('status', '=', 'active');
    return inRange(db, range, sql`"tribeId" in ${mine}`, asList).select(
      asList(
        db
          .selectFrom('tribes')
          .select(['id', 'timezone'])
          .where('id', 'in', mine),
      ).as('tribes'),
    );
  },
);

export const findOne = listsStatement(
  (db, {userId, classId}: Slots<{userId: string; classId: string}>, asList) =>
    db.selectNoFrom([
      asList(classes(db).where('id', '=', classId)).as('classes'),
      asList(bookingsOf(db, userId).where('classId', '=', classId)).as(
        'bookings',
      ),
      asList(checkInsOf(db, userId).where('classId', '=', classId)).as(
        'checkIns',
      ),
    ]),
);
