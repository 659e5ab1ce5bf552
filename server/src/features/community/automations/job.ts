import {
  CELEBRATION_DAYS,
  morningOf,
  morningsDue,
} from '@group-fitness/domain/community';
import {addDays} from '@group-fitness/domain/dates';
import {DAY, localDate} from '@group-fitness/domain/time';
import {lockTribe} from '../../../platform/database/locks';
import type {Transaction} from '../../../platform/database/transaction';
import type {Job} from '../../../platform/feature';
import {isClockTrusted} from '../../../platform/forget';
import {inSlices} from '../../../platform/slices';
import {markAnniversaries} from './anniversaries';
import {sendMonthlySummaries} from './monthlySummary';

/** Does the next morning that is due, and says whether more are. The date reached is saved with the work, under the tribe's lock, so no date is done twice. */
async function doMorning(tx: Transaction, tribeId: string): Promise<boolean> {
  const tribe = await lockTribe(tx, tribeId);
  const reached = await tx.db
    .selectFrom('mornings')
    .select('lastDate')
    .where('tribeId', '=', tribeId)
    .executeTakeFirst();
  let lastDate =
    reached?.lastDate ??
    addDays(localDate(tribe.createdAt, tribe.timezone), -1);

  const [date, next] = morningsDue(lastDate, tribe.timezone, tx.now);
  if (date) {
    await markAnniversaries(tx, tribe, date);
    if (date.endsWith('-01'))
      await sendMonthlySummaries(tx, tribe, addDays(date, -1));
    lastDate = date;
  }

  const progress = {
    lastDate,
    nextAt: morningOf(addDays(lastDate, 1), tribe.timezone),
  };
  await tx.db
    .insertInto('mornings')
    .values({tribeId, ...progress})
    .onConflict(conflict => conflict.column('tribeId').doUpdateSet(progress))
    .execute();
  if (next) return true;

  if (await isClockTrusted(tx, tx.now))
    await tx.db
      .deleteFrom('posts')
      .where('tribeId', '=', tribeId)
      .where('celebration', '!=', 'studentOfMonth')
      .where('shownAt', '<', tx.now - CELEBRATION_DAYS * DAY)
      .execute();
  tx.changed('feed', {tribeId});
  return false;
}

export const runMornings: Job = async services => {
  const {read, clock, log} = services;
  const due = await read.db
    .selectFrom('tribes')
    .leftJoin('mornings', 'tribeId', 'id')
    .select('id')
    .where('deletedAt', 'is', null)
    .where(eb => eb('nextAt', 'is', null).or('nextAt', '<=', clock()))
    .execute();
  for (const {id} of due)
    await inSlices(services, tx => doMorning(tx, id)).catch((err: unknown) =>
      log.error(
        {err, tribeId: id},
        "A tribe's automations failed and will be tried again",
      ),
    );
};
