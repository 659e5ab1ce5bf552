import {expect, test} from 'vitest';
import {planReminders, suggestClass} from './reminders';
import {HOUR, instantOf, MINUTE, toIso} from './time';

const homeZone = 'Europe/Madrid';
const at = local => instantOf(local, homeZone);
const now = at('2027-03-23T12:00');
const settings = {beforeClass: true, afterClass: true, streakAtRisk: true};
const session = (id, start, more = {}) => ({
  id,
  startsAt: toIso(start),
  timezone: homeZone,
  durationMin: 60,
  cancelledAt: null,
  myBooking: null,
  checkedIn: false,
  placesLeft: 5,
  ...more,
});
const booked = (id, start, more = {}) =>
  session(id, start, {myBooking: 'booked', ...more});
const withGoal = (
  goal,
  before = {week: '2027-W11', run: 2, best: 2, classes: 6},
) => ({before, entries: [], goals: [{fromWeek: '2027-W01', goal}]});
const plan = (classes, more = {}) =>
  planReminders({classes, homeZone, settings, ...more}, now);

test('a booked class gets a reminder before it and a nudge at its end', () => {
  const start = at('2027-03-23T18:00');
  const classes = [
    booked('a', start),
    booked('cancelled', start, {cancelledAt: toIso(now)}),
    booked('attended', now - MINUTE, {checkedIn: true}),
    session('waiting', start, {myBooking: 'waitlisted'}),
  ];
  expect(plan(classes)).toMatchObject([
    {id: 'before-a', at: start - HOUR},
    {id: 'after-a', at: start + HOUR},
  ]);
  expect(
    plan(classes, {settings: {...settings, beforeClass: false}}),
  ).toMatchObject([{id: 'after-a'}]);
});

test('of 80 bookings the soonest are planned, 50 at most and none in the past', () => {
  const classes = Array.from({length: 80}, (_, n) =>
    booked(`c${n}`, now + 20 * MINUTE + n * 3 * HOUR),
  ).reverse();
  const ids = plan(classes).map(({id}) => id);
  expect(ids).toHaveLength(50);
  expect(ids.slice(0, 3)).toEqual(['after-c0', 'before-c1', 'after-c1']);
  expect(ids.at(-1)).toBe('before-c25');
});

test('Thursday’s alert needs more to go than the classes left plus one', () => {
  const classes = [
    session('early', at('2027-03-25T17:59')),
    session('sunday', at('2027-03-28T23:30')),
    session('cancelled', at('2027-03-27T10:00'), {cancelledAt: toIso(now)}),
    session('monday', at('2027-03-29T00:00')),
  ];
  const nextWeek = {id: 'streak-2027-W13', at: Date.parse('2027-04-01T16:00Z')};
  expect(plan(classes, {history: withGoal(1)})).toEqual([]);
  expect(plan(classes, {history: withGoal(2)})).toMatchObject([nextWeek]);
  expect(plan(classes, {history: withGoal(3)})).toMatchObject([
    {id: 'streak-2027-W12', at: Date.parse('2027-03-25T17:00Z'), toGo: 3},
    nextWeek,
  ]);
});

test('the alert speaks of a streak only to someone who has one, and not at all before a first session', () => {
  const streaks = history =>
    plan([], {history}).map(({hasStreak}) => hasStreak);
  expect(streaks(withGoal(3))).toEqual([true, false]);
  expect(
    streaks(withGoal(3, {week: '2027-W05', run: 0, best: 0, classes: 1})),
  ).toEqual([false, false]);
  expect(streaks(withGoal(3, null))).toEqual([]);
});

test('a class with room is suggested only while bookings fall short', () => {
  const classes = [
    booked('missed', at('2027-03-22T10:00')),
    booked('mine', at('2027-03-24T10:00')),
    session('full', at('2027-03-25T10:00'), {placesLeft: 0}),
    session('open', at('2027-03-26T10:00')),
  ];
  const week = {id: '2027-W12', count: 1, goal: 3};
  expect(suggestClass(week, classes, now)).toMatchObject({
    short: 1,
    session: {id: 'open'},
  });
  expect(suggestClass({...week, goal: 5}, classes, now)).toMatchObject({
    short: 3,
    bookable: 1,
  });
  expect(suggestClass({...week, goal: 2}, classes, now)).toBeNull();
  expect(
    suggestClass(week, [session('later', at('2027-03-29T10:00'))], now),
  ).toBeNull();
});
