import {randomUUID} from 'node:crypto';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {problem} from '@group-fitness/domain/messages/problems';
import {
  CLASS_AHEAD_DAYS,
  CLASS_BACKDATE_DAYS,
  startProblem,
} from '@group-fitness/domain/schedule';
import {instantOf} from '@group-fitness/domain/time';
import {lockTribe} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {invalidInput, Refusal} from '../../platform/refusal';
import {quotaOf} from '../roster/quota';
import {layOutSeries, startOfOccurrence} from './series';

const START_PROBLEMS = {
  tooOld: problem('startTooOld', {days: CLASS_BACKDATE_DAYS}),
  tooFar: problem('startTooFar', {days: CLASS_AHEAD_DAYS}),
};

export function requirePlausibleStart(
  startsAt: number,
  now: number,
  field: string,
): void {
  const found = startProblem(startsAt, now);
  if (found) throw invalidInput({[field]: START_PROBLEMS[found]});
}

/** `id` goes to the class, or to the first of a weekly series. */
export async function createClass(
  tx: Transaction,
  tribeId: string,
  id: string,
  {
    localStart,
    repeatWeekly,
    ...details
  }: OutputOf<'POST /tribes/:id/classes', 'body'>,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  if ((await quotaOf(tx, tribeId, tx.now)).frozen)
    throw new Refusal('plan_required');
  const startsAt = instantOf(localStart, tribe.timezone);
  requirePlausibleStart(startsAt, tx.now, 'localStart');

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
  tx.changed('schedule', {tribeId});
}
