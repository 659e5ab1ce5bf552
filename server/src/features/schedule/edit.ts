import type {OutputOf} from '@group-fitness/domain/api/routes';
import type {ClassDetails} from '@group-fitness/domain/api/schedule';
import {addLocalDays} from '@group-fitness/domain/dates';
import {endOf} from '@group-fitness/domain/schedule';
import {instantOf} from '@group-fitness/domain/time';
import type {Transaction} from '../../platform/database/database';
import {lockTribe, type ClassRow} from '../../platform/database/locks';
import {Refusal} from '../../platform/refusal';
import {renameCheckIns} from '../attendance/rows';
import {settleBookings} from '../booking/waitlist';
import {
  announceSchedule,
  describeClass,
  type TribeLabel,
} from '../classes/announce';
import {notify} from '../notices/notify';
import {activeUserIds} from '../roster/active';
import {lockScope, peopleAffected} from './affected';
import {requirePlausibleStart} from './create';
import {layOutSeries, startOfOccurrence} from './series';

type Changes = Partial<Omit<ClassDetails, 'localStart'>>;

async function applyChanges(
  tx: Transaction,
  tribe: TribeLabel,
  before: ClassRow,
  changes: Changes,
  startsAt: number,
): Promise<ClassRow> {
  if (startsAt !== before.startsAt) {
    const attended = await tx.db
      .selectFrom('checkIns')
      .select('id')
      .where('classId', '=', before.id)
      .limit(1)
      .executeTakeFirst();
    if (attended) throw new Refusal('class_has_check_ins');
    await tx.db
      .updateTable('bookings')
      .set({startsAt})
      .where('classId', '=', before.id)
      .execute();
  }
  // Leaving frees only future bookings, and this class has just become a future one again.
  if (before.startsAt <= tx.now && startsAt > tx.now)
    await tx.db
      .deleteFrom('bookings')
      .where('classId', '=', before.id)
      .where('userId', 'not in', activeUserIds(tx, tribe.id))
      .execute();
  await tx.db
    .updateTable('classes')
    .set({...changes, startsAt})
    .where('id', '=', before.id)
    .execute();
  const after = {...before, ...changes, startsAt};
  if (after.discipline !== before.discipline) await renameCheckIns(tx, after);
  await settleBookings(tx, tribe, before);
  return after;
}

async function changeSeries(
  tx: Transaction,
  tribe: TribeLabel,
  id: string,
  changes: Changes,
  firstLocalStart?: string,
): Promise<void> {
  const series = await tx.db
    .selectFrom('classSeries')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const first = firstLocalStart ?? series.firstLocalStart;
  const nextStartsAt =
    series.nextStartsAt &&
    startOfOccurrence(first, series.nextOccurrence, tribe.timezone);
  await tx.db
    .updateTable('classSeries')
    .set({...changes, firstLocalStart: first, nextStartsAt})
    .where('id', '=', id)
    .execute();
  await layOutSeries(tx, tribe);
}

/** Changes only the fields given, so that "following" keeps what was set on single classes. */
export async function editClass(
  tx: Transaction,
  tribeId: string,
  classId: string,
  {scope, localStart, ...changes}: OutputOf<'PATCH /classes/:id', 'body'>,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  const {chosen, seriesId, following} = await lockScope(tx, classId, scope);
  if (chosen.cancelledAt !== null) throw new Refusal('class_cancelled');
  const newStart = localStart && instantOf(localStart, tribe.timezone);
  if (typeof newStart === 'number' && newStart !== chosen.startsAt)
    requirePlausibleStart(newStart, tx.now, 'localStart');
  const firstLocalStart =
    localStart && addLocalDays(localStart, -7 * chosen.occurrence);

  const describe = (row: ClassRow): string =>
    describeClass(row, tribe.timezone);
  const wasBefore = new Map<ClassRow, string>();
  for (const before of [chosen, ...following]) {
    const startsAt = firstLocalStart
      ? startOfOccurrence(firstLocalStart, before.occurrence, tribe.timezone)
      : before.startsAt;
    const after = await applyChanges(tx, tribe, before, changes, startsAt);
    const staysOver = Math.max(endOf(before), endOf(after)) <= tx.now;
    if (!staysOver && describe(after) !== describe(before))
      wasBefore.set(after, describe(before));
  }
  if (seriesId)
    await changeSeries(tx, tribe, seriesId, changes, firstLocalStart);

  for (const {userIds, classes} of await peopleAffected(tx, [
    ...wasBefore.keys(),
  ])) {
    await notify(tx, {userIds, tribeId}, 'class_changed', {
      tribe: tribe.name,
      before: classes.map(row => wasBefore.get(row)).join('; '),
      after: classes.map(describe).join('; '),
    });
  }
  announceSchedule(tx, {tribeId});
}
