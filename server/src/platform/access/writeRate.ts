import {MINUTE} from '@group-fitness/domain/time';
import {Refusal} from '../refusal';

/** Above a full roll call of the largest tribe, synced at once. */
const WRITES_PER_MINUTE = 5000;

/** Stops one runaway client from filling the database. Each server counts for itself. */
export function createWriteRate(): (userId: string, now: number) => void {
  const writes = new Map<string, number>();
  let countedMinute = 0;
  return (userId, now) => {
    const minute = Math.floor(now / MINUTE);
    if (minute !== countedMinute) writes.clear();
    countedMinute = minute;
    const count = (writes.get(userId) ?? 0) + 1;
    if (count > WRITES_PER_MINUTE) throw new Refusal('too_many_requests');
    writes.set(userId, count);
  };
}
