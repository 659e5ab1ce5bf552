import {expect, test} from 'vitest';
import {progressTowards, TROPHIES, trophiesReached} from './trophies';

const reached = (figures, entries = []) =>
  trophiesReached({best: 0, classes: 0, ...figures}, entries).map(
    ({code}) => code,
  );

test.for([
  ['first_class', 'classes', 1],
  ['classes_10', 'classes', 10],
  ['classes_50', 'classes', 50],
  ['classes_100', 'classes', 100],
  ['streak_4', 'best', 4],
  ['streak_12', 'best', 12],
  ['streak_26', 'best', 26],
])('%s is reached when %s is %i, and not before', ([code, figure, at]) => {
  expect(reached({[figure]: at - 1})).not.toContain(code);
  expect(reached({[figure]: at})).toEqual([
    ...reached({[figure]: at - 1}),
    code,
  ]);
});

const on = (date, discipline, kind = 'class') => ({kind, date, discipline});
const TWO = [on('2027-03-01', 'Yoga'), on('2027-03-02', 'Dance')];

test('the challenge needs three disciplines in one calendar month, workouts included', () => {
  expect(reached({}, [...TWO, on('2027-03-31', 'Running', 'workout')])).toEqual(
    ['disciplines_3'],
  );
  expect(reached({}, [...TWO, on('2027-02-28', 'Running')])).toEqual([]);
  expect(reached({}, [...TWO, on('2027-03-03', ' YOGA')])).toEqual([]);
});

test('progress counts all classes, the running streak and this month', () => {
  const standing = {streak: {current: 2, best: 3}, classes: 38};
  expect(
    Object.fromEntries(
      TROPHIES.map(trophy => [
        trophy.kind,
        progressTowards(trophy, standing, TWO),
      ]),
    ),
  ).toEqual({milestone: 38, consistency: 2, challenge: 2});
});
