import type {Role} from './permissions';
import {DAY, HOUR, MINUTE} from './time';

/** How far ahead a weekly class is always laid out. Later weeks are laid out when someone looks at them. */
export const WEEKS_LAID_OUT = 8;
export const CLASS_BACKDATE_DAYS = 7;
export const CLASS_AHEAD_DAYS = 366;

/** How far ahead the phone keeps the schedule, to open without signal. */
export const CACHED_SCHEDULE_DAYS = 14;

export const REMINDER_LEAD = 60 * MINUTE;
export const WAITLIST_CUTOFF = 2 * HOUR;

export interface ClassTimes {
  startsAt: number;
  durationMin: number;
  cancelledAt: number | null;
}

/** The times of a class as the API sends it. */
export function classTimes(sent: {
  startsAt: string;
  durationMin: number;
  cancelledAt: string | null;
}): ClassTimes {
  return {
    startsAt: Date.parse(sent.startsAt),
    durationMin: sent.durationMin,
    cancelledAt:
      sent.cancelledAt === null ? null : Date.parse(sent.cancelledAt),
  };
}

export function endOf({
  startsAt,
  durationMin,
}: Omit<ClassTimes, 'cancelledAt'>): number {
  return startsAt + durationMin * MINUTE;
}

export const CLASS_STATUSES = ['scheduled', 'cancelled', 'done'] as const;

export function classStatus(
  times: ClassTimes,
  now: number,
): (typeof CLASS_STATUSES)[number] {
  if (times.cancelledAt !== null) return 'cancelled';
  return now >= endOf(times) ? 'done' : 'scheduled';
}

export function startProblem(
  startsAt: number,
  now: number,
): 'tooOld' | 'tooFar' | null {
  if (startsAt < now - CLASS_BACKDATE_DAYS * DAY) return 'tooOld';
  return startsAt > now + CLASS_AHEAD_DAYS * DAY ? 'tooFar' : null;
}

/** Lowering capacity evicts nobody, so bookings can exceed it. */
export function placesLeft({
  capacity,
  booked,
}: {
  capacity: number;
  booked: number;
}): number {
  return Math.max(0, capacity - booked);
}

/** Staff may book and check in, but take no place and are in no count. */
export function takesPlace(role: Role): boolean {
  return role === 'student';
}

/** Whether someone who does not hold a place yet would have to wait for one. */
export function mustWait(role: Role, placesFree: number): boolean {
  return takesPlace(role) && placesFree === 0;
}

export function bookingRefusal(
  times: ClassTimes,
  now: number,
): 'class_cancelled' | 'booking_closed' | null {
  if (times.cancelledAt !== null) return 'class_cancelled';
  return now >= times.startsAt ? 'booking_closed' : null;
}

/** Until the cut-off a freed place goes to the first in line; then to the first to book. */
export function waitlistPromotes(startsAt: number, now: number): boolean {
  return now <= startsAt - WAITLIST_CUTOFF;
}
