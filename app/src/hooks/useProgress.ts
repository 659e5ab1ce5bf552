import type {Progress} from '@group-fitness/domain/api/progress';
import {weekOf} from '@group-fitness/domain/dates';
import {
  standingIn,
  weekIn,
  type Standing,
  type Week,
} from '@group-fitness/domain/streak';
import {localDate, MINUTE} from '@group-fitness/domain/time';
import {trophiesReached, type TrophyCode} from '@group-fitness/domain/trophies';
import {useMemo} from 'react';
import type {LoadState} from '../components/layout/loadState';
import {progressQuery} from '../services/progress.api';
import {useEntries} from './useEntries';
import {useMe} from './useMe';
import {useNow} from './useNow';
import {useRead} from './useRead';

export interface MyProgress extends Standing {
  today: string;
  week: Week;
  recent: Progress['recent'];
  unlocked: TrophyCode[];
}

/** Worked out on the phone from saved entries, the queue and the clock, so it is right offline too. */
export function useProgress(): LoadState & {data: MyProgress | undefined} {
  const {data: saved, error, refetch} = useRead(progressQuery);
  const entries = useEntries(saved?.recent.entries);
  const today = localDate(useNow(MINUTE), useMe().homeZone);

  const data = useMemo(() => {
    if (!saved || !entries) return undefined;
    const recent = {...saved.recent, entries};
    const week = weekIn(recent, weekOf(today));
    const {streak, classes} = standingIn(recent, week.id);
    const reached = trophiesReached({best: streak.best, classes}, entries);
    const unlocked = [
      ...new Set([...saved.trophies, ...reached].map(({code}) => code)),
    ];
    return {today, week, recent, streak, classes, unlocked};
  }, [saved, entries, today]);

  return {data, error, refetch};
}
