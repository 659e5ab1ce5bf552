import type {Closure} from '@group-fitness/domain/api/schedule';
import {addDays} from '@group-fitness/domain/dates';
import {instantOf, localDate} from '@group-fitness/domain/time';
import type {DateRange} from '@group-fitness/domain/timetable';
import {
  lockTribe,
  type ClassRow,
  type TribeRow,
} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound} from '../../platform/refusal';
import {requirePlausibleStart} from './create';
import {layOutSeries} from './series';
import {closuresOf, offBy, setStatuses, statusOn} from './status';

/** Locks the classes on those dates that have not started. */
function lockComing(
  tx: Transaction,
  {id, timezone}: TribeRow,
  {from, to}: DateRange,
): Promise<ClassRow[]> {
  return tx.db
    .updateTable('classes')
    .set(eb => ({revision: eb('revision', '+', 1)}))
    .where('tribeId', '=', id)
    .where('startsAt', '>=', Math.max(instantOf(from, timezone), tx.now))
    .where('startsAt', '<', instantOf(addDays(to, 1), timezone))
    .returningAll()
    .execute();
}

export async function addClosure(
  tx: Transaction,
  tribeId: string,
  closure: Closure,
): Promise<{cancelled: number}> {
  const tribe = await lockTribe(tx, tribeId);
  const {from, to, reason} = closure;
  const end = instantOf(addDays(to, 1), tribe.timezone);
  requirePlausibleStart(end, tx.now, 'to');
  // So that the count is whole.
  await layOutSeries(tx, tribe, end);
  await tx.db
    .deleteFrom('closures')
    .where(eb => eb.and({tribeId, from, to}))
    .execute();
  await tx.db
    .insertInto('closures')
    .values({...closure, tribeId})
    .execute();
  // A holiday that was cancelled before closures were kept becomes this one's.
  const taken = (await lockComing(tx, tribe, closure)).filter(
    ({cancelledBy}) => cancelledBy === null,
  );
  await setStatuses(tx, tribeId, taken, row =>
    offBy('closure', row, reason, tx.now),
  );
  return {
    cancelled: taken.filter(({cancelledAt}) => cancelledAt === null).length,
  };
}

export async function removeClosure(
  tx: Transaction,
  tribeId: string,
  id: string,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  const removed = orNotFound(
    await tx.db
      .deleteFrom('closures')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );
  const closures = await closuresOf(tx, tribe, tx.now);
  const touched = (await lockComing(tx, tribe, removed)).filter(
    row => row.cancelledBy === 'closure' || row.despiteClosure,
  );
  await setStatuses(tx, tribeId, touched, row =>
    statusOn(localDate(row.startsAt, tribe.timezone), row, closures, tx.now),
  );
}
