import {addDays} from './dates';
import {DAY, instantOf, localDate} from './time';

export const communityLimits = {
  question: {min: 1, max: 200},
  option: {min: 1, max: 80},
  options: {min: 2, max: 6},
  message: {min: 1, max: 2000},
} as const;

export const LONGEST_POLL_DAYS = 90;
export const CELEBRATION_DAYS = 90;
const CATCH_UP_DAYS = 31;

export const CELEBRATION_KINDS = [
  'birthday',
  'anniversary',
  'tribeAnniversary',
  'streak',
  'trophy',
  'studentOfMonth',
] as const;
export type CelebrationKind = (typeof CELEBRATION_KINDS)[number];

export function isPollOpen(closesAt: number, now: number): boolean {
  return now < closesAt;
}

export function canClosePollAt(closesAt: number, now: number): boolean {
  return isPollOpen(closesAt, now) && closesAt <= now + LONGEST_POLL_DAYS * DAY;
}

/** When the automations of that date are due. */
export function morningOf(date: string, zone: string): number {
  return instantOf(`${date}T08:00`, zone);
}

/** The dates after `lastDone` whose morning has come, oldest first. */
export function morningsDue(
  lastDone: string,
  zone: string,
  now: number,
): string[] {
  const today = localDate(now, zone);
  return Array.from({length: CATCH_UP_DAYS + 1}, (_, day) =>
    addDays(today, day - CATCH_UP_DAYS),
  ).filter(date => date > lastDone && morningOf(date, zone) <= now);
}

/** Whole years since `origin` if `date` is its anniversary, else 0. 29 February falls on the 28th in other years. */
export function anniversaryYears(origin: string, date: string): number {
  const standsForLeapDay =
    origin.endsWith('-02-29') && addDays(date, 1).endsWith('-03-01');
  return standsForLeapDay || origin.slice(4) === date.slice(4)
    ? Math.max(0, Number(date.slice(0, 4)) - Number(origin.slice(0, 4)))
    : 0;
}

export function nextMorning(now: number, zone: string): number {
  const today = localDate(now, zone);
  const morning = morningOf(today, zone);
  return morning > now ? morning : morningOf(addDays(today, 1), zone);
}
