import type {SeriesScope} from '@group-fitness/domain/api/schedule';
import {addDays} from '@group-fitness/domain/dates';
import {problem} from '@group-fitness/domain/messages/problems';
import {endOf} from '@group-fitness/domain/schedule';
import {instantOf, localDate} from '@group-fitness/domain/time';
import {
  lockTribe,
  type ClassRow,
  type TribeRow,
} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {inBatches} from '../../platform/database/values';
import {invalidInput} from '../../platform/refusal';
import {announceClass, classFacts} from '../classes/announce';
import {notify, withdrawClassNotices} from '../notices/notify';
import {lockScope, peopleAffected} from './affected';
import {requirePlausibleStart} from './create';
import {layOutSeries} from './series';

/** Bookings stay, so that their holders still see the class, marked as cancelled. */
async function cancelClasses(
  tx: Transaction,
  tribeId: string,
  ids: string[],
): Promise<number> {
  const cancelled: ClassRow[] = [];
  for (const batch of inBatches(ids)) {
    const rows = await tx.db
      .updateTable('classes')
      .set(eb => ({cancelledAt: tx.now, revision: eb('revision', '+', 1)}))
      .where('id', 'in', batch)
      .where('cancelledAt', 'is', null)
      .returningAll()
      .execute();
    cancelled.push(...rows);
  }
  const notOver = cancelled.filter(row => endOf(row) > tx.now);
  await withdrawClassNotices(
    tx,
    ['class_changed', 'waitlist_promoted', 'place_free'],
    notOver.map(({id}) => id),
  );
  for (const {userIds, classes} of await peopleAffected(tx, notOver)) {
    await notify(
      tx,
      {userIds, tribeId, subject: classes[0]?.id},
      'class_cancelled',
      {
        classes: classes.map(classFacts),
      },
    );
  }
  for (const row of cancelled) announceClass(tx, 'class.cancelled', row);
  tx.changed('schedule', {tribeId});
  return cancelled.length;
}

export async function cancelClass(
  tx: Transaction,
  tribeId: string,
  classId: string,
  scope: SeriesScope,
): Promise<void> {
  await lockTribe(tx, tribeId);
  const {seriesId, following} = await lockScope(tx, classId, scope);
  if (seriesId)
    await tx.db
      .updateTable('classSeries')
      .set({nextStartsAt: null})
      .where('id', '=', seriesId)
      .execute();
  await cancelClasses(tx, tribeId, [classId, ...following.map(row => row.id)]);
}

/** A frozen tribe lays nothing out, so its later classes would appear uncancelled on renewal. */
async function requireLaidOut(
  tx: Transaction,
  tribe: TribeRow,
  end: number,
): Promise<void> {
  const missing = await tx.db
    .selectFrom('classSeries')
    .select('nextStartsAt')
    .where('tribeId', '=', tribe.id)
    .where('nextStartsAt', '<', end)
    .orderBy('nextStartsAt')
    .executeTakeFirst();
  if (missing?.nextStartsAt)
    throw invalidInput({
      to: problem('notLaidOut', {
        date: localDate(missing.nextStartsAt, tribe.timezone),
      }),
    });
}

export async function cancelDates(
  tx: Transaction,
  tribeId: string,
  {from, to}: {from: string; to: string},
): Promise<{cancelled: number}> {
  const tribe = await lockTribe(tx, tribeId);
  const end = instantOf(addDays(to, 1), tribe.timezone);
  requirePlausibleStart(end, tx.now, 'to');
  // A holiday may lie beyond what is laid out; its classes must exist to stay cancelled.
  await layOutSeries(tx, tribe, end);
  await requireLaidOut(tx, tribe, end);
  const classes = await tx.db
    .selectFrom('classes')
    .select('id')
    .where('tribeId', '=', tribeId)
    .where('startsAt', '>=', Math.max(instantOf(from, tribe.timezone), tx.now))
    .where('startsAt', '<', end)
    .execute();
  return {
    cancelled: await cancelClasses(
      tx,
      tribeId,
      classes.map(row => row.id),
    ),
  };
}
