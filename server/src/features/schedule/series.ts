// A weekly class's rule, and laying its weeks out as classes.

import {randomUUID} from 'node:crypto';
import type {Closure} from '@group-fitness/domain/api/schedule';
import {addLocalDays} from '@group-fitness/domain/dates';
import {CLASS_AHEAD_DAYS, WEEKS_LAID_OUT} from '@group-fitness/domain/schedule';
import {DAY, instantOf} from '@group-fitness/domain/time';
import {
  DETAIL_FIELDS,
  joinLocal,
  splitLocal,
  type ClassPlan,
} from '@group-fitness/domain/timetable';
import {expressionBuilder, sql, type Expression, type SqlBool} from 'kysely';
import {lockTribe, type TribeRow} from '../../platform/database/locks';
import {pick} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import type {Job} from '../../platform/feature';
import type {Services} from '../../platform/services';
import {isFrozen, oldestTribeId, quotaOf} from '../roster/quota';
import type {SeriesRow} from './scope';
import {closuresOf, ON, statusOn} from './status';

const LAID_OUT = WEEKS_LAID_OUT * 7 * DAY;
/** To the end of the month in which the last day that can be chosen falls. */
const FURTHEST = (CLASS_AHEAD_DAYS + 31) * DAY;

/** What the rule says of one week. It is counted on the wall clock, so a class keeps its time over clock changes. */
export function planOfWeek(series: SeriesRow, occurrence: number): ClassPlan {
  return {
    ...pick(series, DETAIL_FIELDS),
    ...splitLocal(addLocalDays(series.firstLocalStart, occurrence * 7)),
  };
}

export const startOf = (plan: ClassPlan, zone: string): number =>
  instantOf(joinLocal(plan), zone);

/** The weeks that are not laid out yet, without end unless the series has one. */
export function* weeksToCome(
  series: SeriesRow,
  zone: string,
): Generator<{occurrence: number; plan: ClassPlan; startsAt: number}> {
  for (
    let occurrence = series.nextOccurrence;
    occurrence <= (series.lastOccurrence ?? Infinity);
    occurrence++
  ) {
    const plan = planOfWeek(series, occurrence);
    yield {occurrence, plan, startsAt: startOf(plan, zone)};
  }
}

async function layOut(
  tx: Transaction,
  series: SeriesRow,
  zone: string,
  closures: Closure[],
  horizon: number,
): Promise<void> {
  const {id: seriesId, tribeId} = series;
  const classes = [];
  const next: Pick<SeriesRow, 'nextOccurrence' | 'nextStartsAt'> = {
    nextOccurrence: series.nextOccurrence,
    nextStartsAt: null,
  };
  for (const {occurrence, plan, startsAt} of weeksToCome(series, zone)) {
    if (startsAt > horizon) {
      next.nextStartsAt = startsAt;
      break;
    }
    next.nextOccurrence = occurrence + 1;
    const row = {
      id: randomUUID(),
      tribeId,
      seriesId,
      occurrence,
      startsAt,
      ...pick(plan, DETAIL_FIELDS),
      ...ON,
    };
    // Weeks that went by while the server was off, or the plan had lapsed, had no class.
    if (startsAt > tx.now - DAY)
      classes.push({
        ...row,
        ...statusOn(plan.localDate, row, closures, tx.now),
      });
  }
  if (classes.length > 0)
    await tx.db.insertInto('classes').values(classes).execute();
  await tx.db
    .updateTable('classSeries')
    .set(next)
    .where('id', '=', seriesId)
    .execute();
}

/** Makes a locked tribe's weekly classes exist eight weeks ahead, or up to `until` if that is later. */
export async function layOutSeries(
  tx: Transaction,
  tribe: TribeRow,
  until = 0,
): Promise<void> {
  const horizon = Math.max(until, tx.now + LAID_OUT);
  const due = await tx.db
    .selectFrom('classSeries')
    .selectAll()
    .where('tribeId', '=', tribe.id)
    .where('nextStartsAt', '<=', horizon)
    .execute();
  if (due.length === 0 || (await quotaOf(tx, tribe.id, tx.now)).frozen) return;
  const closures = await closuresOf(tx, tribe, tx.now);
  for (const series of due)
    await layOut(tx, series, tribe.timezone, closures, horizon);
  tx.changed('schedule', {tribeId: tribe.id});
}

/** Stores a rule, and lays out what is due if it `goesOn`. */
export async function saveRule(
  tx: Transaction,
  tribe: TribeRow,
  series: SeriesRow,
  goesOn = true,
): Promise<void> {
  const [next] = goesOn ? weeksToCome(series, tribe.timezone) : [];
  const row = {...series, nextStartsAt: next?.startsAt ?? null};
  await tx.db
    .insertInto('classSeries')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  await layOutSeries(tx, tribe);
}

/** A series that is ended without a `lastOccurrence` can be resumed. */
export async function endSeries(
  {db}: Transaction,
  {id}: SeriesRow,
  lastOccurrence?: number,
): Promise<void> {
  await db
    .updateTable('classSeries')
    .set({nextStartsAt: null, lastOccurrence})
    .where('id', '=', id)
    .execute();
}

/** Lays out these tribes, or all, up to `until`. It takes no lock where nothing is due. */
async function layOutDue(
  {read, write, clock}: Pick<Services, 'read' | 'write' | 'clock'>,
  until: number,
  which: Expression<SqlBool>,
): Promise<void> {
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
    await write(async tx => layOutSeries(tx, await lockTribe(tx, id), until));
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
