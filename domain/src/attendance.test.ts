import {expect, test} from 'vitest';
import {arrivalMarks} from './attendance';

test('the 10th, the 25th and every 50th class are milestones', () => {
  const marks = Array.from({length: 150}, (_, classes) =>
    arrivalMarks('2027-03-09', {classes, lastDate: null}),
  );
  expect(marks.flatMap(({milestone}) => milestone ?? [])).toEqual([
    10, 25, 50, 100, 150,
  ]);
  expect(marks[9].milestone).toBe(10);
});
