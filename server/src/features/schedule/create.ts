import {randomUUID} from 'node:crypto';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {
  CLASS_AHEAD_DAYS,
  CLASS_BACKDATE_DAYS,
  startProblem,
} from '@group-fitness/domain/schedule';
import {instantOf} from '@group-fitness/domain/time';
import type {Transaction} from '../../platform/database/database';
import {lockTribe} from '../../platform/database/locks';
import {invalidInput, Refusal} from '../../platform/refusal';
import {announceSchedule} from '../classes/announce';
import {quotaOf} from '../roster/quota';
import {layOutSeries, startOfOccurrence} from './series';

const START_PROBLEMS = {
  tooOld: `Must be at most ${CLASS_BACKDATE_DAYS} days ago`,
  tooFar: `Must be within ${CLASS_AHEAD_DAYS} days`,
};

export function requirePlausibleStart(
  startsAt: number,
  now: number,
  field: string,
): void {
  const problem = startProblem(startsAt, now);
  if (problem) throw invalidInput({[field]: START_PROBLEMS[problem]});
}

/** Returns the id of the class, or of the first of a weekly series. */
export async function createClass(
  tx: Transaction,
  tribeId: string,
  {
    localStart,
    repeatWeekly,
    ...details
  }: OutputOf<'POST /tribes/:id/classes', 'body'>,
): Promise<string> {
  const tribe = await lockTribe(tx, tribeId);
  if ((await quotaOf(tx, tribeId, tx.now)).frozen)
    throw new Refusal('plan_required');
  const startsAt = instantOf(localStart, tribe.timezone);
  requirePlausibleStart(startsAt, tx.now, 'localStart');

  const id = randomUUID();
  const seriesId = repeatWeekly ? randomUUID() : null;
  if (seriesId) {
    const nextStartsAt = startOfOccurrence(localStart, 1, tribe.timezone);
    await tx.db
      .insertInto('classSeries')
      .values({
        id: seriesId,
        tribeId,
        ...details,
        firstLocalStart: localStart,
        nextOccurrence: 1,
        nextStartsAt,
      })
      .execute();
  }
  await tx.db
    .insertInto('classes')
    .values({id, tribeId, ...details, seriesId, occurrence: 0, startsAt})
    .execute();
  await layOutSeries(tx, tribe);
  announceSchedule(tx, {tribeId});
  return id;
}
