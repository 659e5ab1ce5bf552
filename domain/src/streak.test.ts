import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addWeeks, mondayOf} from './dates';
import {
  FIRST_WEEK,
  goalIn,
  isStreakMilestone,
  runningTotals,
  standingIn,
  summaryOf,
  weekAt,
  weeksAround,
} from './streak';

// 2026 has a week 53.
const START = '2026-W50';
const GOALS = [{fromWeek: FIRST_WEEK, goal: 2}];

/** So many entries in each week from START on. */
const entriesOf = counts =>
  counts.flatMap((count, index) => {
    const week = addWeeks(START, index);
    return Array(count).fill({
      kind: 'class',
      week,
      date: mondayOf(week),
      discipline: 'Yoga',
    });
  });

/** As seen in the last of these weeks. */
const streakAfter = (counts, goals = GOALS) =>
  standingIn(
    {before: null, entries: entriesOf(counts), goals},
    addWeeks(START, counts.length - 1),
  ).streak;

test.for([
  ['nothing yet', [0], 0, 0],
  ['a week counts as soon as it is met', [2], 1, 1],
  ['an unfinished week breaks nothing', [2, 2, 1], 2, 2],
  ['an empty week ends it, and the best stays', [2, 0, 0], 0, 1],
  ['so does a week that falls short', [2, 2, 1, 0], 0, 2],
  ['extra entries carry nothing over', [9, 1, 2], 1, 1],
  ['it runs through week 53 into the new year', [2, 2, 2, 2, 2, 2], 6, 6],
])('%s', ([, counts, current, best]) => {
  expect(streakAfter(counts)).toEqual({current, best});
});

test('each week is judged by the goal that was in force in it', () => {
  const goals = [...GOALS, {fromWeek: addWeeks(START, 1), goal: 3}];
  expect([goalIn(goals, START), goalIn(goals, '2027-W09')]).toEqual([2, 3]);
  expect(streakAfter([2, 3, 0], goals).current).toBe(2);
  expect(streakAfter([2, 2, 0], goals)).toEqual({current: 0, best: 1});
});

test('the streak is what a count by hand gives, from any saved total', () => {
  const weeks = fc.array(fc.nat(3), {minLength: 1, maxLength: 60, size: 'max'});
  fc.assert(
    fc.property(weeks, fc.nat(), (counts, cut) => {
      const marks = counts.map(count => (count >= 2 ? 'x' : ' ')).join('');
      const runs = text => text.split(' ').map(run => run.length);
      const byHand = {
        current: runs(marks.replace(/ $/, '')).at(-1),
        best: Math.max(...runs(marks)),
      };
      expect(streakAfter(counts)).toEqual(byHand);

      const history = {before: null, entries: entriesOf(counts), goals: GOALS};
      const thisWeek = addWeeks(START, counts.length - 1);
      const saved = runningTotals(history).filter(({week}) => week < thisWeek);
      const before = saved[cut % saved.length] ?? null;
      expect(standingIn({...history, before}, thisWeek)).toEqual({
        streak: byHand,
        classes: history.entries.length,
      });
    }),
    {seed: 1},
  );
});

test('a week ends at midnight on Sunday in the home zone', () => {
  const at = Date.parse('2027-03-14T23:30Z');
  expect([weekAt(at, 'UTC'), weekAt(at, 'Europe/Madrid')]).toEqual([
    '2027-W10',
    '2027-W11',
  ]);
});

test('every fourth week is a milestone', () => {
  expect([0, 1, 4, 6, 8].filter(isStreakMilestone)).toEqual([4, 8]);
});

test("a month's summary counts the disciplines of its classes only, however spelled", () => {
  const entry = (kind, date, discipline) => ({kind, date, discipline});
  const entries = [
    entry('class', '2027-02-28', 'Dance'),
    entry('class', '2027-03-01', 'Indoor cycling'),
    entry('class', '2027-03-31', 'indoorcycling'),
    entry('workout', '2027-03-15', 'Running'),
  ];
  expect(summaryOf(entries, '2027-03')).toEqual({
    id: '2027-03',
    classes: 2,
    disciplines: 1,
    workouts: 1,
  });
  expect(weeksAround('2027-01')).toEqual({
    firstWeek: '2026-W53',
    from: '2026-12-28',
    to: '2027-01-31',
  });
});
