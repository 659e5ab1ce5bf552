import type {Progress} from '@group-fitness/domain/api/progress';
import type {InputOf} from '@group-fitness/domain/api/routes';
import {addWeeks, mondayOf, monthOf, weekOf} from '@group-fitness/domain/dates';
import type {Disclosed} from '@group-fitness/domain/publicProfile';
import {
  RECENT_WEEKS,
  standingIn,
  summaryOf,
  weekIn,
  weeksAround,
  type MonthSummary,
  type Standing,
} from '@group-fitness/domain/streak';
import {localDate, toIso} from '@group-fitness/domain/time';
import {
  TROPHIES,
  trophiesReached,
  type Trophy,
} from '@group-fitness/domain/trophies';
import type {Caller} from '../../platform/access/caller';
import type {Reader} from '../../platform/database/queryRunner';
import {readHistory, spanFrom} from './history';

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

/** Counts only the entries that are disclosed, so it reveals nothing of the others. */
export async function disclosedFigures(
  read: Reader,
  {id: userId, homeZone}: Pick<Caller, 'id' | 'homeZone'>,
  disclosed: Disclosed,
): Promise<PastFigures> {
  const {cutoff, openWeek} = disclosed;
  const month = monthOf(localDate(cutoff - 1, homeZone));
  const [week = openWeek] = [
    weeksAround(month).firstWeek,
    addWeeks(openWeek, -1),
  ].sort();
  const {trophies, ...history} = await readHistory(read, {
    ...spanFrom(userId, week),
    ...disclosed,
  });
  const {streak, classes: allClasses} = standingIn(history, openWeek);
  const deserved = trophiesReached(
    {best: streak.best, classes: allClasses},
    history.entries,
  );
  const {classes, disciplines} = summaryOf(history.entries, month);
  return {
    streak,
    trophies: TROPHIES.filter(trophy =>
      trophies.some(
        ({code, unlockedAt}) =>
          code === trophy.code &&
          (unlockedAt <= cutoff || deserved.includes(trophy)),
      ),
    ),
    month: {id: month, classes, disciplines},
  };
}
