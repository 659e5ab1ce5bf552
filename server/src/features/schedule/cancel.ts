import type {OutputOf} from '@group-fitness/domain/api/routes';
import type {SeriesScope} from '@group-fitness/domain/api/schedule';
import {endOf} from '@group-fitness/domain/schedule';
import {localDate} from '@group-fitness/domain/time';
import {closureOn, wasHeld} from '@group-fitness/domain/timetable';
import {lockTribe} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {toFlag} from '../../platform/database/values';
import {Refusal} from '../../platform/refusal';
import {dropBookings} from '../booking/follow';
import {withdrawClassNotices} from '../notices/notify';
import {requireRoomForSeries} from './ceilings';
import {lockScope} from './scope';
import {endSeries, saveRule} from './series';
import {closuresOf, offBy, ON, setStatuses, statusOn} from './status';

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
  const touched = reached.filter(
    row => row.cancelledAt === null || row.cancelledBy === 'closure',
  );
  await setStatuses(tx, tribeId, touched, row =>
    offBy(series ? 'seriesEnd' : 'staff', row, reason, tx.now),
  );
}

/** The chosen class is on even inside a closure. With `following`, a series that was ended carries on, around the closures. */
export async function restoreClass(
  tx: Transaction,
  tribeId: string,
  classId: string,
  scope: SeriesScope,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  const {chosen, series, following} = await lockScope(tx, classId, scope);
  const closures = await closuresOf(tx, tribe, tx.now);
  const reached = [
    chosen,
    ...following.filter(({cancelledBy}) => cancelledBy === 'seriesEnd'),
  ];
  const restored = reached.filter(
    row => row.cancelledAt !== null && (!series || endOf(row) > tx.now),
  );
  await setStatuses(tx, tribeId, restored, row => {
    const date = localDate(row.startsAt, tribe.timezone);
    return row === chosen
      ? {...ON, despiteClosure: toFlag(!!closureOn(closures, date))}
      : statusOn(date, {...row, ...ON}, closures, tx.now);
  });
  // People who were told that it was off are no no-shows.
  for (const row of restored)
    if (
      endOf(row) <= tx.now &&
      row.cancelledAt !== null &&
      row.cancelledAt < row.startsAt
    )
      await dropBookings(tx, row);
  if (!series) return;
  await saveRule(tx, tribe, series);
  if (series.nextStartsAt === null) await requireRoomForSeries(tx, tribeId, 0);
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
  if (series && chosen.occurrence === 0)
    await tx.db.deleteFrom('classSeries').where('id', '=', series.id).execute();
  else if (series) await endSeries(tx, series, chosen.occurrence - 1);
  await withdrawClassNotices(
    tx,
    ['class_cancelled', 'class_changed', 'class_restored', 'check_in_removed'],
    ids,
  );
  tx.changed('schedule', {tribeId});
}
