import {DAY, MINUTE} from '@group-fitness/domain/time';
import {sql} from 'kysely';
import type {Reader} from './database/queryRunner';
import type {Tables} from './database/tables/all';
import type {Job} from './feature';
import {inSlices, ROWS_PER_SLICE} from './slices';

/** A server looks at its clock every minute. After a gap this long, the clock is in doubt. */
export const LEAP = DAY;
/** Several servers' clocks, or one that is being corrected, may differ by this much. */
export const DRIFT = 10 * MINUTE;

/** Whether the clock has run steadily for long enough to delete things by it. */
export async function isClockTrusted(
  {db}: Reader,
  now: number,
): Promise<boolean> {
  const run = await db
    .selectFrom('clockRuns')
    .selectAll()
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (
    run !== undefined &&
    now >= run.doubtUntil &&
    now >= run.seenAt - DRIFT &&
    now <= run.seenAt + LEAP
  );
}

interface Lifetime<Table extends keyof Tables> {
  /** A unique column. */
  key: keyof Tables[Table] & string;
  /** The instant from which a row is kept for `keptFor`. */
  from: keyof Tables[Table] & string;
  keptFor?: number;
}

/** The job that deletes a table's old rows. It holds off after the clock has leapt. */
export function forgetting<Table extends keyof Tables>(
  table: Table,
  {key, from, keptFor = 0}: Lifetime<Table>,
): Job {
  return async services => {
    const now = services.clock();
    if (!(await isClockTrusted(services.read, now))) return;
    const [rows, id] = [sql.table(table), sql.ref(key)];
    await inSlices(services, async ({db}) => {
      const {numAffectedRows} = await sql`delete from ${rows} where ${id} in (
        select ${id} from ${rows} where ${sql.ref(from)} <= ${now - keptFor} limit ${ROWS_PER_SLICE}
      )`.execute(db);
      return Number(numAffectedRows) === ROWS_PER_SLICE;
    });
  };
}
