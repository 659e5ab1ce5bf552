import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {
  addDays,
  addWeeks,
  daysBetween,
  isDate,
  mondayOf,
  weekdayOf,
  weekOf,
} from './dates';

const seeded = {seed: 1, numRuns: 1000};
const date = fc.nat(20_000).map(days => addDays('2000-01-01', days));

test('weeks and weekdays agree with an independent calendar', () => {
  const newYear = fc
    .tuple(fc.integer({min: 2000, max: 2060}), fc.integer({min: -7, max: 7}))
    .map(([year, days]) => addDays(`${year}-01-01`, days));
  fc.assert(
    fc.property(fc.oneof(date, newYear), day => {
      expect(weekOf(day)).toBe(moment.utc(day).format('GGGG-[W]WW'));
      expect(weekdayOf(day)).toBe(moment.utc(day).isoWeekday() - 1);
      expect(daysBetween(mondayOf(weekOf(day)), day)).toBe(weekdayOf(day));
    }),
    seeded,
  );
});

test('weeks add like days, and sort as text', () => {
  fc.assert(
    fc.property(date, fc.integer({min: -200, max: 200}), (day, weeks) => {
      const moved = addWeeks(weekOf(day), weeks);
      expect(moved).toBe(weekOf(addDays(day, weeks * 7)));
      expect(moved > weekOf(day)).toBe(weeks > 0);
    }),
    seeded,
  );
});

test('only days that exist are dates', () => {
  const texts = [
    '2028-02-29',
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-3-1',
    '',
  ];
  expect(texts.filter(isDate)).toEqual(['2028-02-29']);
});
