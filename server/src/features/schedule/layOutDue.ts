// Keeps weekly classes laid out as time passes, and as far ahead as someone looks.
import {CLASS_AHEAD_DAYS} from '@group-fitness/domain/schedule';
import {DAY} from '@group-fitness/domain/time';
import {expressionBuilder, sql, type Expression, type SqlBool} from 'kysely';
import {lockTribe} from '../../platform/database/locks';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import type {Job} from '../../platform/feature';
import {Lanes} from '../../platform/lanes';
import type {Services} from '../../platform/services';
import {firstSlice, inSlices} from '../../platform/slices';
import {isFrozen, oldestTribeId} from '../roster/quota';
import {LAID_OUT, layOutSeries} from './series';

/** To the end of the month in which the last day that can be chosen falls. */
const FURTHEST = (CLASS_AHEAD_DAYS + 31) * DAY;
const SERIES_PER_SLICE = 40;
/** Working a week out takes longer than writing its row. */
const WEEK_WEIGHT = 3;

// Many who look at once would each hold a connection, only to wait for the tribe's lock.
const tribesInHand = new Lanes(1);

async function layOutSome(
  tx: Transaction,
  tribeId: string,
  until: number,
): Promise<boolean> {
  const tribe = await lockTribe(tx, tribeId);
  const due = await tx.db
    .selectFrom('classSeries')
    .selectAll()
    .where('tribeId', '=', tribeId)
    .where('nextStartsAt', '<=', until)
    .$narrowType<{nextStartsAt: number}>()
    .limit(SERIES_PER_SLICE + 1)
    .execute();
  const slice = firstSlice(
    due.slice(0, SERIES_PER_SLICE),
    ({nextStartsAt}) =>
      (WEEK_WEIGHT * (until - Math.max(nextStartsAt, tx.now))) / (7 * DAY),
  );
  if (slice.length === 0 || !(await layOutSeries(tx, tribe, slice, until)))
    return false;
  const isLast = slice.length === due.length;
  if (isLast) tx.changed('schedule', {tribeId});
  return !isLast;
}

/** Lays out these tribes, or all, up to `until`. It takes no lock where nothing is due. */
async function layOutDue(
  services: Services,
  until: number,
  which: Expression<SqlBool>,
): Promise<void> {
  const {read, clock} = services;
  const due = await read.db
    .selectFrom('tribes')
    .innerJoin('users', 'users.id', 'tribes.ownerId')
    .select([
      'tribes.id',
      'proUntil',
      'eliteUntil',
      oldestTribeId.as('oldestTribeId'),
    ])
    .where(
      'tribes.id',
      'in',
      read.db
        .selectFrom('classSeries')
        .select('tribeId')
        .where('nextStartsAt', '<=', until)
        .where(which),
    )
    .execute();
  for (const {id} of due.filter(tribe => !isFrozen(tribe, clock())))
    await tribesInHand.run(id, () =>
      inSlices(services, tx => layOutSome(tx, id, until)),
    );
}

export const keepSeriesLaidOut: Job = services =>
  layOutDue(services, services.clock() + LAID_OUT, sql`true`);

/** Call before reading the classes of a tribe, or of a person's tribes, in a range that may lie past the eight weeks. */
export async function layOutRange(
  services: Services,
  whose: {tribeId: string} | {userId: string},
  {from = 0, to}: {from?: number; to?: number},
): Promise<void> {
  const now = services.clock();
  const until = to ?? (from > now + LAID_OUT ? from + LAID_OUT : 0);
  if (until <= now + LAID_OUT) return;
  const tribeIds =
    'tribeId' in whose
      ? [whose.tribeId]
      : services.read.db
          .selectFrom('memberships')
          .select('tribeId')
          .where('userId', '=', whose.userId)
          .where('status', '=', 'active');
  await layOutDue(
    services,
    Math.min(until, now + FURTHEST),
    expressionBuilder<Tables, 'classSeries'>()('tribeId', 'in', tribeIds),
  );
}
