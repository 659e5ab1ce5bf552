// Nothing is written during a leap, so a clock that falls back into one shows that the leap was false.
import {DAY, MINUTE} from '@group-fitness/domain/time';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import type {Job} from '../../platform/feature';
import {DOUBT_DAYS, DRIFT, LEAP} from '../../platform/forget';
import {runMornings} from '../community/automations/job';
import {undoMornings} from '../community/automations/undo';
import {keepSeriesLaidOut} from '../schedule/layOutDue';
import {rewindSeries} from '../schedule/rewind';
import {redate} from './redate';

/** After this long, a leap is taken for time that really passed. */
const SETTLED_AFTER = 60 * DAY;

type Run = Tables['clockRuns'];
type Finding = 'steady' | 'leapt' | 'fellBack' | 'behind';

const WARNINGS: Record<Finding, string | undefined> = {
  steady: undefined,
  leapt: `the clock has leapt ahead, or the server was off: nothing old is deleted for ${DOUBT_DAYS} days`,
  fellBack: 'the clock has fallen back: what it had dated ahead is repaired',
  behind: 'the clock is behind the data, and should be set right',
};

async function keepRun({db}: Transaction, run: Run): Promise<void> {
  await db
    .insertInto('clockRuns')
    .values(run)
    .onConflict(conflict => conflict.column('startedAt').doUpdateSet(run))
    .execute();
}

async function fallBack(
  tx: Transaction,
  {startedAt, seenAt}: Run,
): Promise<void> {
  await tx.db
    .deleteFrom('clockRuns')
    .where('startedAt', '>', startedAt)
    .execute();
  await keepRun(tx, {startedAt, seenAt: tx.now});
  await rewindSeries(tx);
  await undoMornings(tx, Math.min(seenAt, tx.now));
  await redate(tx);
  tx.signals.push({kind: 'missed', everywhere: true});
}

async function lookAtClock(
  tx: Transaction,
): Promise<{finding: Finding; moved: number}> {
  const {db, now} = tx;
  const runs = await db
    .updateTable('clockRuns')
    .set(eb => ({seenAt: eb.ref('seenAt')}))
    .returningAll()
    .execute();
  runs.sort((a, b) => b.startedAt - a.startedAt);
  const [latest = {startedAt: 0, seenAt: now}] = runs;
  const moved = now - latest.seenAt;

  if (moved > LEAP) {
    await keepRun(tx, {startedAt: now, seenAt: now});
    return {finding: 'leapt', moved};
  }
  if (moved >= -DRIFT) {
    await keepRun(tx, {...latest, seenAt: Math.max(now, latest.seenAt)});
    if (now > latest.startedAt + SETTLED_AFTER)
      await db
        .deleteFrom('clockRuns')
        .where('startedAt', '<', latest.startedAt)
        .execute();
    return {finding: 'steady', moved};
  }
  // A machine that starts in 1970 must not have everything dated back to then.
  const resumed = runs.find(run => run.startedAt <= now + DRIFT);
  if (!resumed || now < resumed.seenAt - LEAP)
    return {finding: 'behind', moved};
  await fallBack(tx, resumed);
  return {finding: 'fellBack', moved};
}

export function createClockWatch(): Job {
  let last: Finding | undefined;
  return async services => {
    const {finding, moved} = await services.write(lookAtClock);
    const warning =
      finding === 'steady' && last && moved > DRIFT
        ? 'the clock has leapt ahead'
        : WARNINGS[finding];
    if (warning && !(finding === 'behind' && last === 'behind'))
      services.log.warn({minutes: Math.round(moved / MINUTE)}, warning);
    last = finding;
    if (finding !== 'fellBack') return;
    await keepSeriesLaidOut(services);
    await runMornings(services);
  };
}
