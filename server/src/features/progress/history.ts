// The read that every count starts from. It goes no further back than it is asked to.
import type {Entry} from '@group-fitness/domain/api/progress';
import {WINDOW_AFTER_END} from '@group-fitness/domain/checkIn';
import {mondayOf, monthOf} from '@group-fitness/domain/dates';
import type {Disclosed} from '@group-fitness/domain/publicProfile';
import {FIRST_WEEK, type History} from '@group-fitness/domain/streak';
import type {TrophyCode} from '@group-fitness/domain/trophies';
import {sql, type Expression, type Kysely, type SqlBool} from 'kysely';
import {listsStatement} from '../../platform/database/lists';
import {
  runnable,
  type Slots,
  type Step,
} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';

interface Span extends Disclosed {
  userId: string;
  /** Totals are from before this week, and goals from it on. */
  week: string;
  /** The entries' dates, both included. */
  from: string;
  to: string;
}

/** `Disclosed` as a condition on a row of that table. */
function isDisclosed(
  table: 'checkIns' | 'workouts',
  {cutoff, openWeek, settledAt}: Slots<Span>,
): Expression<SqlBool> {
  const isSettled =
    table === 'checkIns'
      ? sql`(at < ${settledAt} or "startsAt" + ${sql.lit(WINDOW_AFTER_END)} < ${settledAt})`
      : sql`true`;
  return sql`("receivedAt" <= ${cutoff} or (week < ${openWeek} and ${isSettled}))`;
}

function entries(db: Kysely<Tables>, span: Slots<Span>) {
  const within = (table: 'checkIns' | 'workouts') =>
    db
      .selectFrom(table)
      .select(['id', 'week', 'date', 'discipline'])
      .where('userId', '=', span.userId)
      .where('date', '>=', span.from)
      .where('date', '<=', span.to)
      .where(isDisclosed(table, span));
  const columns = (
    kind: Entry['kind'],
    own: Record<'classId' | 'minutes' | 'standsFor' | 'time', string>,
  ) => [
    sql.lit(kind).as('kind'),
    sql.raw<string | null>(own.classId).as('classId'),
    sql.raw<number | null>(own.minutes).as('durationMin'),
    sql.raw<string | null>(own.standsFor).as('standsFor'),
    sql.raw<number>(own.time).as('time'),
  ];
  return within('checkIns')
    .select(
      columns('class', {
        classId: '"classId"',
        minutes: 'cast(null as integer)',
        standsFor: 'null',
        time: '"startsAt"',
      }),
    )
    .unionAll(
      within('workouts').select(
        columns('workout', {
          classId: 'null',
          minutes: '"durationMin"',
          standsFor: '"standsFor"',
          time: '"receivedAt"',
        }),
      ),
    )
    .orderBy('date')
    .orderBy('time')
    .orderBy('id');
}

function goals(db: Kysely<Tables>, {userId, week}: Slots<Span>) {
  const mine = db.selectFrom('weeklyGoals').where('userId', '=', userId);
  const inForce = mine
    .select('fromWeek')
    .where('fromWeek', '<=', week)
    .orderBy('fromWeek', 'desc')
    .limit(sql.lit(1));
  return mine
    .select(['fromWeek', 'goal'])
    .where('fromWeek', '>=', inForce)
    .orderBy('fromWeek');
}

const totalsBefore = (db: Kysely<Tables>, {userId, week}: Slots<Span>) =>
  db
    .selectFrom('weekTotals')
    .select(['week', 'run', 'best', 'classes'])
    .where('userId', '=', userId)
    .where('week', '<', week)

    .orderBy('week', 'desc')
    .limit(sql.lit(1));

const trophies = (db: Kysely<Tables>, {userId}: Slots<Span>) =>
  db
    .selectFrom('userTrophies')
    .select(['code', 'unlockedAt'])
    .where('userId', '=', userId)

    .orderBy('unlockedAt');

const findHistory = listsStatement((db, span: Slots<Span>, asList) =>
  db.selectNoFrom([
    asList(entries(db, span)).as('entries'),
    asList(goals(db, span)).as('goals'),
    asList(totalsBefore(db, span)).as('before'),
    asList(trophies(db, span)).as('trophies'),
  ]),
);

/** The challenge needs the whole of the month in which the week begins. */
export const spanFrom = (
  userId: string,
  week: string,
): Pick<Span, 'userId' | 'week' | 'from'> => ({
  userId,
  week,
  from: `${monthOf(mondayOf(week))}-01`,
});

export interface StoredHistory extends History<Entry> {
  trophies: {code: TrophyCode; unlockedAt: number}[];
}

export const readHistory = runnable(
  (
    span: Pick<Span, 'userId' | 'week' | 'from'> & Partial<Span>,
  ): Step<StoredHistory> => {
    const {query, result} = findHistory.step({
      to: '9999',
      cutoff: Number.MAX_SAFE_INTEGER,
      openWeek: FIRST_WEEK,
      settledAt: 0,
      ...span,
    });
    return {
      query,
      result(rows) {
        const found = result(rows);
        return {...found, before: found.before[0] ?? null};
      },
    };
  },
);
