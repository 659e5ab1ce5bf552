// When the clock alone changes an answer. Nothing is written then, so no event tells of it.
import type {OutputOf, WatchedRoute} from './api/routes';
import {MINUTE} from './time';

type Deadlines = {
  [R in WatchedRoute]?: (answer: OutputOf<R, 'response'>) => string[];
};

const expiries = (things: {expiresAt: string}[]): string[] =>
  things.map(({expiresAt}) => expiresAt);

const DEADLINES: Deadlines = {
  'GET /me/feed': ({items}) => items.flatMap(({poll}) => poll?.closesAt ?? []),
  'GET /polls/:id': ({closesAt}) => [closesAt],
  'GET /me/photos': ({items}) => items.flatMap(({photos}) => expiries(photos)),
  'GET /tribes/:id/photos': ({items}) =>
    items.flatMap(({photos}) => expiries(photos)),
  'GET /tribes/:id/staff': ({invites}) => expiries(invites),
  'GET /me/billing': ({subscriptions}) => expiries(subscriptions),
};

/** Every zone's midnight falls on one. */
const QUARTER_HOUR = 15 * MINUTE;

/** These turn with the date, a class's window or a plan's end, and do not say when. */
const EVERY_QUARTER_HOUR: WatchedRoute[] = [
  'GET /me',
  'GET /me/fees',
  'GET /me/public-profile',
  'GET /me/public-profile/preview',
  'GET /tribes/:id/fees',
  'GET /tribes/:id/members',
  'GET /tribes/:id/overview',
  'GET /tribes/:id/photos',
  'GET /tribes/:id/attendance-report',
  'GET /tribes/:id/student-of-the-month',
  'GET /memberships/:id',
];

/** Whether an answer that was right at `since` may have run out by `now`. Quarter hours count from `lag` after them. */
export function ranOut<R extends WatchedRoute>(
  route: R,
  answer: OutputOf<R, 'response'>,
  since: number,
  now: number,
  lag = 0,
): boolean {
  const lastQuarter = now - ((now - lag) % QUARTER_HOUR);
  return [
    ...(DEADLINES[route]?.(answer) ?? []).map(Date.parse),
    ...(EVERY_QUARTER_HOUR.includes(route) ? [lastQuarter] : []),
  ].some(at => since < at && at <= now);
}
