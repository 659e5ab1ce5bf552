import {isDeepStrictEqual} from 'node:util';
import type {ClassFacts} from '@group-fitness/domain/api/notices';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import type {ClassDetails} from '@group-fitness/domain/api/schedule';
import {addLocalDays} from '@group-fitness/domain/dates';
import {endOf} from '@group-fitness/domain/schedule';
import {instantOf} from '@group-fitness/domain/time';
import {
  lockTribe,
  type ClassRow,
  type TribeRow,
} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {renameCheckIns} from '../attendance/rows';
import {followClass} from '../booking/follow';
import {classFacts} from '../classes/announce';
import {notify, withdrawClassNotices} from '../notices/notify';
import {lockScope, peopleAffected} from './affected';
import {requirePlausibleStart} from './create';
import {layOutSeries, startOfOccurrence} from './series';

type Changes = Partial<Omit<ClassDetails, 'localStart'>>;

async function applyChanges(
  tx: Transaction,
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
  }
  await tx.db
    .updateTable('classes')
    .set({...changes, startsAt})
    .where('id', '=', before.id)
    .execute();
  const after = {...before, ...changes, startsAt};
  if (after.discipline !== before.discipline) await renameCheckIns(tx, after);
  await followClass(tx, before, after);
  return after;
}

async function changeSeries(
  tx: Transaction,
  tribe: TribeRow,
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

  const wasBefore = new Map<ClassRow, ClassFacts>();
  for (const before of [chosen, ...following]) {
    const startsAt = firstLocalStart
      ? startOfOccurrence(firstLocalStart, before.occurrence, tribe.timezone)
      : before.startsAt;
    const after = await applyChanges(tx, before, changes, startsAt);
    const staysOver = Math.max(endOf(before), endOf(after)) <= tx.now;
    if (!staysOver && !isDeepStrictEqual(classFacts(after), classFacts(before)))
      wasBefore.set(after, classFacts(before));
  }
  if (seriesId)
    await changeSeries(tx, tribe, seriesId, changes, firstLocalStart);

  const changed = [...wasBefore.keys()];
  await withdrawClassNotices(
    tx,
    ['class_changed'],
    changed.map(({id}) => id),
  );
  for (const {userIds, classes} of await peopleAffected(tx, changed)) {
    await notify(
      tx,
      {userIds, tribeId, subject: classes[0]?.id},
      'class_changed',
      {
        before: classes.flatMap(row => wasBefore.get(row) ?? []),
        classes: classes.map(classFacts),
      },
    );
  }
  tx.changed('schedule', {tribeId});
}
