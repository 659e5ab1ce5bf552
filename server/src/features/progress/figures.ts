import type {Progress} from '@group-fitness/domain/api/progress';
import type {InputOf} from '@group-fitness/domain/api/routes';
import {addWeeks, mondayOf, monthOf, weekOf} from '@group-fitness/domain/dates';
import {
  RECENT_WEEKS,
  weeksAround,
  standingIn,
  summaryOf,
  weekAt,
  weekIn,
  FIRST_WEEK,
  type MonthSummary,
  type Standing,
} from '@group-fitness/domain/streak';
import {localDate, toIso} from '@group-fitness/domain/time';
import {TROPHIES, type Trophy} from '@group-fitness/domain/trophies';
import {homeZoneOf, type Caller} from '../../platform/access/caller';
import type {Reader} from '../../platform/database/queryRunner';
import {orNotFound} from '../../platform/refusal';
import {findTotalsBefore, readHistory} from './history';

export async function readProgress(
  read: Reader,
  {id, homeZone}: Caller,
  now: number,
): Promise<Progress> {
  const today = localDate(now, homeZone);
  const thisWeek = weekOf(today);
  const fromWeek = addWeeks(thisWeek, -RECENT_WEEKS);
  const {trophies, ...history} = await readHistory(read, {
    userId: id,
    week: fromWeek,
    from: mondayOf(fromWeek),
  });
  const recent = {fromWeek, ...history};
  return {
    streak: standingIn(recent, thisWeek).streak,
    week: weekIn(recent, thisWeek),
    month: summaryOf(recent.entries, monthOf(today)),
    trophies: trophies.map(({code, unlockedAt}) => ({
      code,
      unlockedAt: toIso(unlockedAt),
    })),
    recent,
  };
}

export async function readMonth(
  read: Reader,
  userId: string,
  month: string,
): Promise<InputOf<'GET /me/progress/month', 'response'>> {
  const {firstWeek, from, to} = weeksAround(month);
  const {goals, entries} = await readHistory(read, {
    userId,
    week: firstWeek,
    from,
    to,
  });
  return {month: summaryOf(entries, month), entries, goals};
}

interface PastFigures {
  streak: Standing['streak'];
  trophies: Trophy[];
  /** The month that ran up to the cutoff. */
  month: Omit<MonthSummary, 'workouts'>;
}

/** Counts only what had reached the server by `cutoff`, and judges the streak at `now`, so it reveals nothing later. */
export async function figuresAsOf(
  read: Reader,
  userId: string,
  cutoff: number,
  now: number,
): Promise<PastFigures> {
  const zone = homeZoneOf(
    orNotFound(
      await read.db
        .selectFrom('users')
        .select(['signUpZone', 'firstTribeZone'])
        .where('id', '=', userId)
        .executeTakeFirst(),
    ),
  );
  const month = monthOf(localDate(cutoff - 1, zone));
  const thisWeek = weekAt(now, zone);
  const [oldest = thisWeek] = [
    weeksAround(month).firstWeek,
    addWeeks(thisWeek, -1),
  ].sort();
  const [before = null] = await findTotalsBefore(read, {
    userId,
    week: oldest,
    cutoff,
  });
  // Totals that were counted again after the cutoff are passed over, so `before` can be much older.
  const {goals, entries, trophies} = await readHistory(read, {
    userId,
    week: before?.week ?? FIRST_WEEK,
    from: before ? mondayOf(before.week) : '',
    cutoff,
  });
  const {classes, disciplines} = summaryOf(entries, month);
  return {
    streak: standingIn({before, goals, entries}, thisWeek).streak,
    trophies: TROPHIES.filter(({code}) =>
      trophies.some(held => held.code === code),
    ),
    month: {id: month, classes, disciplines},
  };
}
