// Whether a class is on. Bookings stay through a cancellation, so that their holders see it and a restore has them.
import type {Closure} from '@group-fitness/domain/api/schedule';
import {addDays} from '@group-fitness/domain/dates';
import {CLASS_BACKDATE_DAYS} from '@group-fitness/domain/schedule';
import {localDate} from '@group-fitness/domain/time';
import {closureOn} from '@group-fitness/domain/timetable';
import type {ClassRow} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import {pick} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {inBatches} from '../../platform/database/values';
import {settleBookings} from '../booking/waitlist';
import {tellOfChanges, type Change} from './tell';

export const STATUS_COLUMNS = [
  'cancelledAt',
  'cancelReason',
  'cancelledBy',
  'despiteClosure',
] as const;

export type Status = Pick<ClassRow, (typeof STATUS_COLUMNS)[number]>;

export const ON: Status = {
  cancelledAt: null,
  cancelReason: '',
  cancelledBy: null,
  despiteClosure: 0,
};

/** One that is off already keeps its time and reason. */
export function offBy(
  cancelledBy: Status['cancelledBy'],
  row: Status,
  reason: string,
  now: number,
): Status {
  return row.cancelledAt === null
    ? {...ON, cancelledBy, cancelledAt: now, cancelReason: reason}
    : {...pick(row, STATUS_COLUMNS), cancelledBy};
}

/** Those that can still matter, earliest first. */
export function closuresOf(
  {db}: Reader,
  tribe: {id: string; timezone: string},
  now: number,
): Promise<Closure[]> {
  return db
    .selectFrom('closures')
    .select(['id', 'from', 'to', 'reason'])
    .where('tribeId', '=', tribe.id)
    .where(
      'to',
      '>=',
      addDays(localDate(now, tribe.timezone), -CLASS_BACKDATE_DAYS),
    )
    .orderBy('from')
    .orderBy('to')
    .execute();
}

/** How a class that has just been put on `date` stands with the closures. */
export function statusOn(
  date: string,
  row: Status & Pick<ClassRow, 'seriesId' | 'startsAt'>,
  closures: Closure[],
  now: number,
): Status {
  const asItWas = pick(row, STATUS_COLUMNS);
  const byClosure = row.cancelledBy === 'closure';
  if (row.startsAt <= now || (row.cancelledAt !== null && !byClosure))
    return asItWas;
  const closure = closureOn(closures, date);
  if (!closure) return ON;
  // A one-off class was put there on purpose.
  if (row.despiteClosure || (row.seriesId === null && !byClosure))
    return asItWas;
  return {...offBy('closure', row, '', now), cancelReason: closure.reason};
}

/** Gives locked classes each its status, and tells those concerned. */
export async function setStatuses(
  tx: Transaction,
  tribeId: string,
  rows: ClassRow[],
  statusOf: (row: ClassRow) => Status,
): Promise<void> {
  const alike = new Map<string, {status: Status; ids: string[]}>();
  const changes = rows.map(before => {
    const status = statusOf(before);
    const key = JSON.stringify(status);
    const group = alike.get(key) ?? {status, ids: []};
    group.ids.push(before.id);
    alike.set(key, group);
    return {before, after: {...before, ...status}};
  });
  for (const {status, ids} of alike.values())
    for (const batch of inBatches(ids))
      await tx.db
        .updateTable('classes')
        .set(status)
        .where('id', 'in', batch)
        .execute();
  await followStatuses(tx, tribeId, changes);
}

/** Call once locked classes have been cancelled or restored. */
export async function followStatuses(
  tx: Transaction,
  tribeId: string,
  changes: Change[],
): Promise<void> {
  await tellOfChanges(tx, tribeId, changes);
  // Places that came free while it was off were offered to nobody.
  for (const {before, after} of changes)
    if (
      before.cancelledAt !== null &&
      after.cancelledAt === null &&
      before.waiting > 0
    )
      await settleBookings(tx, before);
}
