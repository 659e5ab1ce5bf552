import {endOf, type ClassTimes} from './schedule';
import {HOUR} from './time';

export const PHOTO_HOURS = 24;
export const POSTING_HOURS = 24;
export const MAX_PHOTOS_PER_CLASS = 20;

/** The longest side, in pixels, of a photo and of its version for the feed. */
export const PHOTO_EDGES = {full: 1600, small: 800} as const;
export type PhotoSize = keyof typeof PHOTO_EDGES;

export function photoExpiry(postedAt: number): number {
  return postedAt + PHOTO_HOURS * HOUR;
}

/** Why a class that has `posted` photos takes no more `now`, if it does not. */
export function postingRefusal(
  times: ClassTimes,
  posted: number,
  now: number,
): 'class_cancelled' | 'posting_closed' | 'too_many_photos' | null {
  if (times.cancelledAt !== null) return 'class_cancelled';
  if (now < times.startsAt || now > endOf(times) + POSTING_HOURS * HOUR)
    return 'posting_closed';
  return posted >= MAX_PHOTOS_PER_CLASS ? 'too_many_photos' : null;
}
