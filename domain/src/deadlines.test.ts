import {expect, test} from 'vitest';
import {ranOut} from './deadlines';

const at = clock => Date.parse(`2027-03-09T${clock}Z`);

test('a feed runs out once, when a poll in it closes', () => {
  const feed = {items: [{}, {poll: {closesAt: '2027-03-09T12:07:00.000Z'}}]};
  const between = (since, now) =>
    ranOut('GET /me/feed', feed, at(since), at(now));
  expect([
    between('11:00', '12:06'),
    between('12:06', '12:07'),
    between('12:07', '13:00'),
  ]).toEqual([false, true, false]);
});

test('fees run out at each quarter hour, since a month may end on any', () => {
  const between = (since, now) =>
    ranOut('GET /me/fees', {items: []}, at(since), at(now));
  expect([between('18:15', '18:29'), between('18:29', '18:30')]).toEqual([
    false,
    true,
  ]);
});
