import {DAY, MINUTE} from '@group-fitness/domain/time';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import type {Job} from '../../platform/feature';
import {DRIFT, LEAP} from '../../platform/forget';
import {runMornings} from '../community/automations/job';
import {undoMornings} from '../community/automations/undo';
import {keepSeriesLaidOut} from '../schedule/layOutDue';
import {rewindSeries} from '../schedule/rewind';
import {
  DOUBT_DAYS,
  goOnFrom,
  lockRuns,
  runBeforeGap,
  type Run,
} from './clockRuns';
import {redate} from './redate';

/** This program is no older, so a machine that starts in 1970 never has everything dated back to then. */
const EARLIEST = Date.UTC(2027, 0);

type Finding = 'steady' | 'leapt' | 'fellBack' | 'behind';

interface Look {
  finding: Finding;
  /** How far the clock was from where the database last saw it. */
  moved: number;
  /** What the database had seen afterwards. */
  seenAt: number;
  behindSince?: number;
}

async function repair(tx: Transaction, run: Run): Promise<void> {
  await goOnFrom(tx, run);
  await rewindSeries(tx);
  await undoMornings(tx, Math.min(run.seenAt, tx.now));
  await redate(tx);
  tx.signals.push({kind: 'missed', everywhere: true});
}

const isEmpty = async ({db}: Reader): Promise<boolean> =>
  !(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

async function lookAtClock(
  tx: Transaction,
  last: Look | undefined,
): Promise<Look> {
  const {now} = tx;
  const {runs, isFirstLook} = await lockRuns(tx);
  const [latest] = runs;
  const moved = now - latest.seenAt;
  if (moved >= -DRIFT) {
    await goOnFrom(tx, latest);
    // A restart explains a short gap.
    const leapt = moved > (last ? DRIFT : LEAP);
    return {finding: leapt ? 'leapt' : 'steady', moved, seenAt: now};
  }

  const behindSince =
    last?.behindSince !== undefined && Math.abs(moved - last.moved) <= LEAP
      ? last.behindSince
      : now;
  const behind: Look = {
    finding: 'behind',
    moved,
    seenAt: latest.seenAt,
    behindSince,
  };
  // Another server is running on the later time, and would undo any repair.
  if (last && latest.seenAt > last.seenAt) return {...behind, behindSince: now};

  // With no leap on record, the clock is believed only if nothing speaks against it, or once it has insisted.
  const isBelieved =
    now >= EARLIEST &&
    moved < -LEAP &&
    (isFirstLook ||
      now >= behindSince + DOUBT_DAYS * DAY ||
      (await isEmpty(tx)));
  const run =
    runBeforeGap(runs, now) ??
    (isBelieved && {startedAt: 0, seenAt: now, doubtUntil: 0});
  if (!run) return behind;
  await repair(tx, run);
  return {finding: 'fellBack', moved, seenAt: now};
}

function warningOf(
  {finding, moved}: Look,
  last: Look | undefined,
): string | undefined {
  if (finding === 'fellBack')
    return 'the clock has fallen back: what it had dated ahead is repaired';
  if (finding === 'behind' && last?.finding !== 'behind')
    return 'the clock is behind the data, or behind another server';
  if (finding !== 'leapt') return undefined;
  return moved > LEAP
    ? `the clock has leapt ahead, or the server was off: nothing old is deleted for ${DOUBT_DAYS} days`
    : 'the clock has leapt ahead';
}

export function createClockWatch(): Job {
  let last: Look | undefined;
  return async services => {
    const look = await services.write(tx => lookAtClock(tx, last));
    const warning = warningOf(look, last);
    if (warning)
      services.log.warn({minutes: Math.round(look.moved / MINUTE)}, warning);
    last = look;
    if (look.finding !== 'fellBack') return;
    await keepSeriesLaidOut(services);
    await runMornings(services);
  };
}
