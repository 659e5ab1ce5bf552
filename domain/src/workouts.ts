import {addDays} from './dates';
import {localDate} from './time';

export const WORKOUT_MINUTES = {min: 5, max: 300} as const;
export const WORKOUT_DAYS_BACK = 7;

/** The dates that a workout entered at `loggedAt` may have, latest first. */
export function workoutDates(loggedAt: number, homeZone: string): string[] {
  const today = localDate(loggedAt, homeZone);
  return Array.from({length: WORKOUT_DAYS_BACK + 1}, (_, back) =>
    addDays(today, -back),
  );
}

/** An edit that changes more than the minutes makes it another workout, which no longer stands for a class. */
export function isSameSession(
  a: {date: string; discipline: string},
  b: typeof a,
): boolean {
  return a.date === b.date && a.discipline === b.discipline;
}
