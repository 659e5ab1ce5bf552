// Nothing is written during a leap, so a clock that falls back into one shows that the leap was false.
import {DAY, HOUR} from '@group-fitness/domain/time';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {DRIFT, LEAP} from '../../platform/forget';

export type Run = Tables['clockRuns'];

/** Long enough for someone to notice over a weekend. */
export const DOUBT_DAYS = 3;
/** After this long, a leap is taken for time that really passed. */
const SETTLED_AFTER = 60 * DAY;

/** For data from before runs were kept: its latest morning. */
async function firstRun({db, now}: Transaction): Promise<Run> {
  const {nextAt} = await db
    .selectFrom('mornings')
    .select(eb => eb.fn.max<number | null>('nextAt').as('nextAt'))
    .executeTakeFirstOrThrow();
  return {
    startedAt: 0,
    seenAt: nextAt === null ? now : nextAt - DAY - HOUR,
    doubtUntil: 0,
  };
}

/** Locks them, and gives the latest first. */
export async function lockRuns(
  tx: Transaction,
): Promise<{runs: [Run, ...Run[]]; isFirstLook: boolean}> {
  const stored = await tx.db
    .updateTable('clockRuns')
    .set(eb => ({seenAt: eb.ref('seenAt')}))
    .returningAll()
    .execute();
  const [latest, ...earlier] = stored.sort((a, b) => b.startedAt - a.startedAt);
  return {
    runs: [latest ?? (await firstRun(tx)), ...earlier],
    isFirstLook: !latest,
  };
}

async function keep({db}: Transaction, run: Run): Promise<void> {
  await db
    .insertInto('clockRuns')
    .values(run)
    .onConflict(conflict => conflict.column('startedAt').doUpdateSet(run))
    .execute();
}

/** Makes `run` the latest, and then carries it on to now, or starts another after a gap. */
export async function goOnFrom(tx: Transaction, run: Run): Promise<void> {
  const {db, now} = tx;
  await db
    .deleteFrom('clockRuns')
    .where('startedAt', '>', run.startedAt)
    .execute();
  const gap = now - run.seenAt;
  await keep(tx, gap > DRIFT ? run : {...run, seenAt: now});
  const doubtUntil = gap > LEAP ? now + DOUBT_DAYS * DAY : run.doubtUntil;
  if (gap > DRIFT) await keep(tx, {startedAt: now, seenAt: now, doubtUntil});
  if (now < doubtUntil) return;

  const lastSettled = db
    .selectFrom('clockRuns')
    .select(eb => eb.fn.max('startedAt').as('startedAt'))
    .where('startedAt', '<', now - SETTLED_AFTER);
  await db
    .deleteFrom('clockRuns')
    .where('startedAt', '<', lastSettled)
    .execute();
}

/** The run that ended where the gap that holds `now` began. `runs` has the latest first. */
export function runBeforeGap(runs: Run[], now: number): Run | undefined {
  const index = runs.findIndex(run => run.startedAt <= now + DRIFT);
  const [run, next] = [runs[index], runs[index - 1]];
  if (!run || !next) return undefined;
  // The longer the leap, the less exactly the clock is put back.
  const slack = Math.min(
    LEAP,
    Math.max(DRIFT, (next.startedAt - run.seenAt) / 10),
  );
  return now >= run.seenAt - slack ? run : undefined;
}
