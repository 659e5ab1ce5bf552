import {checkInWindow} from './checkIn';
import {daysBetween} from './dates';
import type {ClassTimes} from './schedule';
import {DAY, MINUTE} from './time';

/** Days without a check-in after which a member is at risk, and then "back". */
export const ABSENCE_DAYS = 14;
const SYNCED_LATE_AFTER = 5 * MINUTE;
const EARLY_MILESTONES = [10, 25];
const MILESTONE_STEP = 50;

/** Counts from approval for someone who has never come. */
export function isAtRisk(
  member: {joinedAt: number; lastAttendedAt: number | null},
  now: number,
): boolean {
  return (
    now - Math.max(member.joinedAt, member.lastAttendedAt ?? 0) >=
    ABSENCE_DAYS * DAY
  );
}

export function syncedLate(tap: {at: number; receivedAt: number}): boolean {
  return tap.receivedAt - tap.at > SYNCED_LATE_AFTER;
}

/** Staff added them after the window, so nobody knows when they came. */
export function wasAddedLater(
  {source, at}: {source: 'self' | 'manual'; at: number},
  times: Omit<ClassTimes, 'cancelledAt'>,
): boolean {
  return source === 'manual' && at >= checkInWindow(times).closesAt;
}

export interface ArrivalMarks {
  firstClass: boolean;
  /** Which class this is for them in the tribe, when that is worth a word. */
  milestone: number | null;
  backAfterDays: number | null;
}

/** What the instructor may want to greet, from the person's earlier classes in the tribe. */
export function arrivalMarks(
  date: string,
  earlier: {classes: number; lastDate: string | null},
): ArrivalMarks {
  const nth = earlier.classes + 1;
  const daysAway = daysBetween(earlier.lastDate ?? date, date);
  return {
    firstClass: nth === 1,
    milestone:
      EARLY_MILESTONES.includes(nth) || nth % MILESTONE_STEP === 0 ? nth : null,
    backAfterDays: daysAway >= ABSENCE_DAYS ? daysAway : null,
  };
}
