import '../../test/english';
import {dayLabel} from './format';
import {timeFormat} from './timeFormat';

const MADRID = 'Europe/Madrid';
const inMadrid = timeFormat(() => true, MADRID);

test('a weekly class keeps its wall-clock time over the clock change', () => {
  expect(inMadrid.time('2027-03-23T17:00:00Z', MADRID)).toBe('18:00');
  expect(inMadrid.time('2027-03-30T16:00:00Z', MADRID)).toBe('18:00');
});

test("a time is labelled only when the phone's clock differs", () => {
  const at = '2027-01-15T20:00:00Z';
  expect(inMadrid.time(at, 'America/Vancouver')).toBe('13:00 Vancouver time');
  expect(inMadrid.clock(at, 'America/Vancouver')).toBe('13:00');
  expect(inMadrid.time(at, 'Europe/Paris')).toBe('21:00');
});

test("the day is the tribe's, not the phone's", () => {
  expect(inMadrid.dayAndTime('2027-01-16T02:00:00Z', 'America/New_York')).toBe(
    'Fri 15 Jan, 21:00 New York time',
  );
});

test('a 12-hour phone gets 12-hour times', () => {
  expect(
    timeFormat(() => false, MADRID).range('2027-03-23T10:30:00Z', 60, MADRID),
  ).toBe('11:30 AM–12:30 PM');
});

test.each([
  ['2026-12-30', 'Wed 30 Dec'],
  ['2026-12-31', 'Yesterday'],
  ['2027-01-01', 'Today'],
  ['2027-01-02', 'Tomorrow'],
  ['2027-01-03', 'Sun 3 Jan'],
])('on New Year’s Day, %s reads %s', (date, label) => {
  expect(dayLabel(date, '2027-01-01')).toBe(label);
});
