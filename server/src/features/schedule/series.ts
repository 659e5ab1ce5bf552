import {randomUUID} from 'node:crypto';
import {addLocalDays} from '@group-fitness/domain/dates';
import {WEEKS_LAID_OUT} from '@group-fitness/domain/schedule';
import {DAY, instantOf} from '@group-fitness/domain/time';
import {lockTribe, type TribeRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import type {Job} from '../../platform/feature';
import {isFrozen, oldestTribeId, quotaOf} from '../roster/quota';

const LAID_OUT = WEEKS_LAID_OUT * 7 * DAY;

/** Counted on the wall clock, so a class keeps its time over clock changes. */
export function startOfOccurrence(
  firstLocalStart: string,
  occurrence: number,
  zone: string,
): number {
  return instantOf(addLocalDays(firstLocalStart, occurrence * 7), zone);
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

  for (const {
    id: seriesId,
    firstLocalStart,
    nextOccurrence,
    nextStartsAt,
    ...details
  } of due) {
    const classes = [];
    let occurrence = nextOccurrence;
    let startsAt: number;
    for (
      ;
      (startsAt = startOfOccurrence(
        firstLocalStart,
        occurrence,
        tribe.timezone,
      )) <= horizon;
      occurrence++
    ) {
      // Weeks that went by while the server was off, or the plan had lapsed, had no class.
      if (startsAt > tx.now - DAY)
        classes.push({
          id: randomUUID(),
          seriesId,
          occurrence,
          startsAt,
          ...details,
        });
    }
    if (classes.length > 0)
      await tx.db.insertInto('classes').values(classes).execute();
    await tx.db
      .updateTable('classSeries')
      .set({nextOccurrence: occurrence, nextStartsAt: startsAt})
      .where('id', '=', seriesId)
      .execute();
  }
  tx.changed('schedule', {tribeId: tribe.id});
}

export const keepSeriesLaidOut: Job = async ({read, write, clock}) => {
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
        .where('nextStartsAt', '<=', clock() + LAID_OUT),
    )
    .execute();
  for (const {id: tribeId} of due.filter(tribe => !isFrozen(tribe, clock())))
    await write(async tx => layOutSeries(tx, await lockTribe(tx, tribeId)));
};
