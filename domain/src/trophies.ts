import {monthOf} from './dates';
import {
  countDisciplines,
  entriesOfMonth,
  type Counted,
  type Standing,
} from './streak';

/** Milestones count classes, consistency counts weeks, and the challenge counts a month's disciplines. */
export const TROPHIES = [
  {code: 'first_class', title: 'First class', kind: 'milestone', threshold: 1},
  {code: 'classes_10', title: '10 classes', kind: 'milestone', threshold: 10},
  {code: 'classes_50', title: '50 classes', kind: 'milestone', threshold: 50},
  {
    code: 'classes_100',
    title: '100 classes',
    kind: 'milestone',
    threshold: 100,
  },
  {code: 'streak_4', title: '4-week streak', kind: 'consistency', threshold: 4},
  {
    code: 'streak_12',
    title: '12-week streak',
    kind: 'consistency',
    threshold: 12,
  },
  {
    code: 'streak_26',
    title: '26-week streak',
    kind: 'consistency',
    threshold: 26,
  },
  {
    code: 'disciplines_3',
    title: '3 disciplines in one month',
    kind: 'challenge',
    threshold: 3,
  },
] as const;

export type Trophy = (typeof TROPHIES)[number];
export type TrophyCode = Trophy['code'];

/** Those that these figures deserve. One that was awarded before stays, whatever this says. */
export function trophiesReached(
  {best, classes}: {best: number; classes: number},
  entries: Counted[],
): Trophy[] {
  const months = [...new Set(entries.map(({date}) => monthOf(date)))];
  const variety = months.map(month =>
    countDisciplines(entriesOfMonth(entries, month)),
  );
  const reached = {
    milestone: classes,
    consistency: best,
    challenge: Math.max(0, ...variety),
  };
  return TROPHIES.filter(({kind, threshold}) => reached[kind] >= threshold);
}

/** How far a locked trophy has come. A broken streak and a new month start again. */
export function progressTowards(
  {kind}: Trophy,
  {streak, classes}: Standing,
  thisMonth: Counted[],
): number {
  if (kind === 'challenge') return countDisciplines(thisMonth);
  return kind === 'milestone' ? classes : streak.current;
}
