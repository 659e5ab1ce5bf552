// The read that every count starts from. It goes no further back than it is asked to.
import type {Entry} from '@group-fitness/domain/api/progress';
import type {History} from '@group-fitness/domain/streak';
import type {TrophyCode} from '@group-fitness/domain/trophies';
import {sql, type Kysely} from 'kysely';
import {listsStatement} from '../../platform/database/lists';
import {
  runnable,
  statement,
  type Slots,
  type Step,
} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';

interface Span {
  userId: string;
  /** Totals are from before this week, and goals from it on. */
  week: string;
  /** The entries' dates, both included. */
  from: string;
  to: string;
  /** The latest time of arrival at the server. */
  cutoff: number;
}

function entries(db: Kysely<Tables>, {userId, from, to, cutoff}: Slots<Span>) {
  const within = (table: 'checkIns' | 'workouts') =>
    db
      .selectFrom(table)
      .select(['id', 'week', 'date', 'discipline'])
      .where('userId', '=', userId)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where('receivedAt', '<=', cutoff);
  const columns = (kind: Entry['kind'], classId: string, minutes: string) => [
    sql.lit(kind).as('kind'),
    sql.raw<string | null>(classId).as('classId'),
    sql.raw<number | null>(minutes).as('durationMin'),
  ];
  return within('checkIns')
    .select(columns('class', '"classId"', 'cast(null as integer)'))
    .unionAll(
      within('workouts').select(columns('workout', 'null', '"durationMin"')),
    )
    .orderBy('date')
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

const totalsBefore = (
  db: Kysely<Tables>,
  {userId, week, cutoff}: Slots<Omit<Span, 'from' | 'to'>>,
) =>
  db
    .selectFrom('weekTotals')
    .select(['week', 'run', 'best', 'classes'])
    .where('userId', '=', userId)
    .where('week', '<', week)
    .where('countedAt', '<=', cutoff)
    .orderBy('week', 'desc')
    .limit(sql.lit(1));

export const findTotalsBefore = statement(totalsBefore);

const trophies = (db: Kysely<Tables>, {userId, cutoff}: Slots<Span>) =>
  db
    .selectFrom('userTrophies')
    .select(['code', 'unlockedAt'])
    .where('userId', '=', userId)
    .where('unlockedAt', '<=', cutoff)
    .orderBy('unlockedAt');

const findHistory = listsStatement((db, span: Slots<Span>, asList) =>
  db.selectNoFrom([
    asList(entries(db, span)).as('entries'),
    asList(goals(db, span)).as('goals'),
    asList(totalsBefore(db, span)).as('before'),
    asList(trophies(db, span)).as('trophies'),
  ]),
);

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
