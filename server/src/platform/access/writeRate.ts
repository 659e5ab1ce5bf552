import {
  WRITES_PER_DAY,
  WRITES_PER_MINUTE,
} from '@group-fitness/domain/ceilings';
import {DAY, MINUTE} from '@group-fitness/domain/time';
import {Refusal} from '../refusal';

/** Stops one runaway client from filling the database. Each server counts for itself. */
export function createWriteRate(): (userId: string, now: number) => void {
  const windows = [
    {
      length: MINUTE,
      max: WRITES_PER_MINUTE,
      refusal: 'too_many_requests' as const,
    },
    {length: DAY, max: WRITES_PER_DAY, refusal: 'too_many_today' as const},
  ].map(window => ({...window, number: 0, writes: new Map<string, number>()}));

  return (userId, now) => {
    for (const window of windows) {
      const number = Math.floor(now / window.length);
      if (number !== window.number) window.writes.clear();
      window.number = number;
      const count = (window.writes.get(userId) ?? 0) + 1;
      if (count > window.max) throw new Refusal(window.refusal);
      window.writes.set(userId, count);
    }
  };
}
