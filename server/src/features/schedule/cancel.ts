import type {OutputOf} from '@group-fitness/domain/api/routes';
import type {SeriesScope} from '@group-fitness/domain/api/schedule';
import {localDate} from '@group-fitness/domain/time';
import {closureOn, wasHeld} from '@group-fitness/domain/timetable';
import {lockTribe} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {withdrawClassNotices} from '../notices/notify';
import {lockScope} from './scope';
import {endSeries, saveRule} from './series';
import {closuresOf, ON, setStatuses, statusOn} from './status';

/** With `following` it ends the series, and leaves the classes that were held. */
export async function cancelClass(
  tx: Transaction,
  tribeId: string,
  classId: string,
  {scope, reason}: OutputOf<'POST /classes/:id/cancel', 'body'>,
): Promise<void> {
  await lockTribe(tx, tribeId);
  const {chosen, series, following} = await lockScope(tx, classId, scope);
  if (series) await endSeries(tx, series);
  const reached = series
    ? [chosen, ...following].filter(row => !wasHeld(row, row.checkedIn, tx.now))
    : [chosen];
  // One that a closure cancelled now stays off without it.
  await setStatuses(tx, tribeId, reached, ({cancelledAt, cancelReason}) =>
    cancelledAt === null
      ? {cancelledAt: tx.now, cancelReason: reason, closure: null}
      : {cancelledAt, cancelReason, closure: null},
  );
}

/** The chosen class is on even inside a closure. With `following` its series carries on, around the closures. */
export async function restoreClass(
  tx: Transaction,
  tribeId: string,
  classId: string,
  scope: SeriesScope,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  const {chosen, series, following} = await lockScope(tx, classId, scope);
  const closures = await closuresOf(tx, tribe, tx.now);
  const cancelled = [
    chosen,
    ...following.filter(({startsAt}) => startsAt > tx.now),
  ].filter(({cancelledAt}) => cancelledAt !== null);
  await setStatuses(tx, tribeId, cancelled, row => {
    const date = localDate(row.startsAt, tribe.timezone);
    return row === chosen
      ? {...ON, closure: closureOn(closures, date) ? 'exempt' : null}
      : statusOn(date, {...row, closure: 'cancelled'}, closures, tx.now);
  });
  if (series) await saveRule(tx, tribe, series);
}

/** For a class that was made by mistake. */
export async function deleteClass(
  tx: Transaction,
  tribeId: string,
  classId: string,
  scope: SeriesScope,
): Promise<void> {
  await lockTribe(tx, tribeId);
  const {chosen, series, following} = await lockScope(tx, classId, scope);
  const ids = [chosen, ...following].map(({id}) => id);
  for (const table of ['bookings', 'checkIns'] as const) {
    const used = await tx.db
      .selectFrom(table)
      .select('userId')
      .where('classId', 'in', ids)
      .limit(1)
      .executeTakeFirst();
    if (used) throw new Refusal('class_in_use');
  }
  await tx.db.deleteFrom('classes').where('id', 'in', ids).execute();
  if (series) await endSeries(tx, series, chosen.occurrence - 1);
  await withdrawClassNotices(
    tx,
    ['class_cancelled', 'class_changed', 'class_restored', 'check_in_removed'],
    ids,
  );
  tx.changed('schedule', {tribeId});
}
