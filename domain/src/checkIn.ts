import {endOf, type ClassTimes} from './schedule';
import {DAY, HOUR, MINUTE} from './time';

export const WINDOW_AFTER_END = 3 * HOUR;
export const TAP_MAX_AGE = 30 * DAY;
export const TAP_MAX_AHEAD = 5 * MINUTE;

export const REACTIONS = ['🔥', '💪', '😄', '😅', '😴'] as const;
export type Reaction = (typeof REACTIONS)[number];

/** From the class's start until three hours after its end, both included. */
export function checkInWindow(times: Omit<ClassTimes, 'cancelledAt'>): {
  opensAt: number;
  closesAt: number;
} {
  return {opensAt: times.startsAt, closesAt: endOf(times) + WINDOW_AFTER_END};
}

export function windowState(
  times: Omit<ClassTimes, 'cancelledAt'>,
  at: number,
): 'before' | 'open' | 'closed' {
  const {opensAt, closesAt} = checkInWindow(times);
  if (at < opensAt) return 'before';
  return at > closesAt ? 'closed' : 'open';
}

/** Whether something done on a phone at `at` may still be taken `now`. */
export function isBelievableTime(at: number, now: number): boolean {
  return at >= now - TAP_MAX_AGE && at <= now + TAP_MAX_AHEAD;
}

/** Why a tap made at `at` and judged `now` is refused, if it is. */
export function tapRefusal(
  times: ClassTimes,
  at: number,
  now: number,
): 'outside_window' | 'class_cancelled' | null {
  if (times.cancelledAt !== null && at >= times.cancelledAt)
    return 'class_cancelled';
  return windowState(times, at) === 'open' && isBelievableTime(at, now)
    ? null
    : 'outside_window';
}

/** Only a person's own tap can be taken back, and not once it has opened the class's photos. */
export function isUndoable(checkIn: {
  source: 'self' | 'manual';
  photosSeen: number;
}): boolean {
  return checkIn.source === 'self' && !checkIn.photosSeen;
}

/** Whether an undo made at `at` and judged `now` goes through. */
export function canUndo(
  {undoable}: {undoable: boolean},
  times: Omit<ClassTimes, 'cancelledAt'>,
  at: number,
  now: number,
): boolean {
  return (
    undoable && windowState(times, at) === 'open' && isBelievableTime(at, now)
  );
}
