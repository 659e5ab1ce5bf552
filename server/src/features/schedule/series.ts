// A weekly class's rule, and laying its weeks out as classes.

import {randomUUID} from 'node:crypto';
import type {Closure} from '@group-fitness/domain/api/schedule';
import {addLocalDays} from '@group-fitness/domain/dates';
import {WEEKS_LAID_OUT} from '@group-fitness/domain/schedule';
import {DAY, instantOf} from '@group-fitness/domain/time';
import {
  DETAIL_FIELDS,
  joinLocal,
  splitLocal,
  type ClassPlan,
} from '@group-fitness/domain/timetable';
import type {TribeRow} from '../../platform/database/locks';
import {pick} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {quotaOf} from '../roster/quota';
import type {SeriesRow} from './scope';
import {closuresOf, ON, statusOn} from './status';

export const LAID_OUT = WEEKS_LAID_OUT * 7 * DAY;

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

/** Weeks that went by while the server was off, or the plan had lapsed, had no class. Gives the first that did not. */
async function skipPastWeeks(
  tx: Transaction,
  series: SeriesRow,
  zone: string,
): Promise<number> {
  const {id: seriesId, nextOccurrence, lastOccurrence} = series;
  const startOfWeek = (occurrence: number): number =>
    startOf(planOfWeek(series, occurrence), zone);
  const behind = tx.now - DAY - startOfWeek(nextOccurrence);
  if (behind < 0) return nextOccurrence;
  const last = Math.min(
    nextOccurrence + Math.floor(behind / (7 * DAY)),
    lastOccurrence ?? Infinity,
  );
  await tx.db
    .insertInto('skippedWeeks')
    .values({
      seriesId,
      firstOccurrence: nextOccurrence,
      lastStartsAt: startOfWeek(last),
    })
    .execute();
  return last + 1;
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
    nextOccurrence: await skipPastWeeks(tx, series, zone),
    nextStartsAt: null,
  };
  for (const {occurrence, plan, startsAt} of weeksToCome(
    {...series, ...next},
    zone,
  )) {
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
    classes.push({...row, ...statusOn(plan.localDate, row, closures, tx.now)});
  }
  if (classes.length > 0)
    await tx.db
      .insertInto('classes')
      .values(classes)
      // A week that someone used under a wrong clock is there already.
      .onConflict(conflict => conflict.doNothing())
      .execute();
  await tx.db
    .updateTable('classSeries')
    .set(next)
    .where('id', '=', seriesId)
    .execute();
}

/** Makes the weeks of these series of a locked tribe exist up to `horizon`. False if its plan allows none. */
export async function layOutSeries(
  tx: Transaction,
  tribe: TribeRow,
  due: SeriesRow[],
  horizon: number,
): Promise<boolean> {
  if ((await quotaOf(tx, tribe.id, tx.now)).frozen) return false;
  const closures = await closuresOf(tx, tribe, tx.now);
  for (const series of due)
    await layOut(tx, series, tribe.timezone, closures, horizon);
  return true;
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
  const horizon = tx.now + LAID_OUT;
  if (
    next &&
    next.startsAt <= horizon &&
    (await layOutSeries(tx, tribe, [row], horizon))
  )
    tx.changed('schedule', {tribeId: tribe.id});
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
