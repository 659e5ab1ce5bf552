import {addDays, addMonths, addWeeks, mondayOf, monthOf, weekOf} from './dates';
import {DEFAULT_WEEKLY_GOAL} from './limits';
import {disciplineKey} from './text';
import {localDate} from './time';

/** The weeks before this one that a phone holds entry by entry: more than anything queued can reach back. */
export const RECENT_WEEKS = 10;

/** Sorts before every real week, so that the goal chosen at sign-up also judges back-dated entries. */
export const FIRST_WEEK = '0000-W01';

const WEEKS_PER_MILESTONE = 4;

/** A check-in or a workout, as far as counting goes. */
export interface Counted {
  kind: 'class' | 'workout';
  week: string;
  date: string;
  discipline: string;
}

export interface Goal {
  fromWeek: string;
  goal: number;
}

/** Where a person stood at the end of a week. */
export interface Totals {
  week: string;
  /** Met weeks in a row ending with this one; 0 if it was not met. */
  run: number;
  best: number;
  classes: number;
}

export interface History<Entry extends Counted = Counted> {
  /** Sums up every week through its own. Null if there was nothing before. */
  before: Totals | null;
  entries: Entry[];
  /** Oldest first. */
  goals: Goal[];
}

export interface Week {
  id: string;
  count: number;
  goal: number;
}

export interface MonthSummary {
  id: string;
  classes: number;
  /** Of classes only. */
  disciplines: number;
  workouts: number;
}

export function weekAt(now: number, homeZone: string): string {
  return weekOf(localDate(now, homeZone));
}

export function goalIn(goals: Goal[], week: string): number {
  const inForce = goals.filter(({fromWeek}) => fromWeek <= week).at(-1);
  return inForce?.goal ?? DEFAULT_WEEKLY_GOAL;
}

export function weekIn(
  {entries, goals}: Omit<History, 'before'>,
  id: string,
): Week {
  const count = entries.filter(({week}) => week === id).length;
  return {id, count, goal: goalIn(goals, id)};
}

export const isMet = ({count, goal}: Week): boolean => count >= goal;

export const toGo = ({count, goal}: Week): number => Math.max(0, goal - count);

/** The totals after each week that has an entry and comes after `before`, oldest first. */
export function runningTotals({before, entries, goals}: History): Totals[] {
  const counts = new Map<string, {all: number; classes: number}>();
  for (const {week, kind} of entries) {
    if (before && week <= before.week) continue;
    const count = counts.get(week) ?? {all: 0, classes: 0};
    count.all += 1;
    if (kind === 'class') count.classes += 1;
    counts.set(week, count);
  }
  let last = before ?? {week: FIRST_WEEK, run: 0, best: 0, classes: 0};
  return [...counts]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([week, {all, classes}]) => {
      const carried = last.run > 0 && follows(week, last.week) ? last.run : 0;
      const run = all >= goalIn(goals, week) ? carried + 1 : 0;
      const best = Math.max(last.best, run);
      last = {week, run, best, classes: last.classes + classes};
      return last;
    });
}

/** Only New Year needs the calendar, which costs more than the rest of a count. */
function follows(week: string, earlier: string): boolean {
  return week.endsWith('W01')
    ? addWeeks(earlier, 1) === week
    : week.slice(0, 4) === earlier.slice(0, 4) &&
        Number(week.slice(6)) === Number(earlier.slice(6)) + 1;
}

export interface Standing {
  streak: {current: number; best: number};
  classes: number;
}

/** A run is alive if it reached last week, since an unfinished week breaks nothing. */
export function standingIn(history: History, thisWeek: string): Standing {
  const {before} = history;
  const totals = [...(before ? [before] : []), ...runningTotals(history)];
  const lastWeek = addWeeks(thisWeek, -1);
  const alive = totals.filter(({week}) => week >= lastWeek);
  const {best = 0, classes = 0} = totals.at(-1) ?? {};
  const current = Math.max(0, ...alive.map(({run}) => run));
  return {streak: {current, best}, classes};
}

/** The streaks that a tribe celebrates. */
export function isStreakMilestone(weeks: number): boolean {
  return weeks > 0 && weeks % WEEKS_PER_MILESTONE === 0;
}

export function entriesOfMonth<Entry extends Counted>(
  entries: Entry[],
  month: string,
): Entry[] {
  return entries.filter(({date}) => monthOf(date) === month);
}

export function countDisciplines(entries: {discipline: string}[]): number {
  const spellings = new Set(entries.map(({discipline}) => discipline));
  return new Set([...spellings].map(disciplineKey)).size;
}

export function summaryOf(entries: Counted[], month: string): MonthSummary {
  const all = entriesOfMonth(entries, month);
  const classes = all.filter(({kind}) => kind === 'class');
  return {
    id: month,
    classes: classes.length,
    disciplines: countDisciplines(classes),
    workouts: all.length - classes.length,
  };
}

/** The whole weeks that a month touches: the first one's Monday to the last one's Sunday. */
export function weeksAround(month: string): {
  firstWeek: string;
  from: string;
  to: string;
} {
  const firstWeek = weekOf(`${month}-01`);
  const nextMonth = addMonths(month, 1);
  const lastWeek = weekOf(addDays(`${nextMonth}-01`, -1));
  return {
    firstWeek,
    from: mondayOf(firstWeek),
    to: addDays(mondayOf(lastWeek), 6),
  };
}
