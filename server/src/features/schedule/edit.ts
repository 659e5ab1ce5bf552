import {isDeepStrictEqual} from 'node:util';
import type {ClassEdit} from '@group-fitness/domain/api/schedule';
import {DETAIL_FIELDS} from '@group-fitness/domain/timetable';
import {lockTribe} from '../../platform/database/locks';
import {pick} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {renameCheckIns} from '../attendance/rows';
import {followClass} from '../booking/follow';
import {planEdit} from './editPlan';
import {rememberRoom, withRoomAddress} from './rooms';
import {lockScope} from './scope';
import {saveRule} from './series';
import {closuresOf, STATUS_COLUMNS} from './status';
import {tellOfChanges, type Change} from './tell';

async function saveChange(
  tx: Transaction,
  {before, after}: Change,
): Promise<void> {
  if (isDeepStrictEqual(before, after)) return;
  if (after.startsAt !== before.startsAt) {
    // Staff are in no count, so only the rows tell.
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
    .set(pick(after, [...DETAIL_FIELDS, 'startsAt', ...STATUS_COLUMNS]))
    .where('id', '=', before.id)
    .execute();
  if (after.discipline !== before.discipline) await renameCheckIns(tx, after);
  await followClass(tx, before, after);
}

export async function editClass(
  tx: Transaction,
  tribeId: string,
  classId: string,
  edit: ClassEdit,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  const scope = await lockScope(tx, classId, edit.scope);
  const {changes, series} = planEdit(
    scope,
    await withRoomAddress(tx, tribeId, edit, scope.chosen.room),
    {
      zone: tribe.timezone,
      closures: await closuresOf(tx, tribe, tx.now),
      now: tx.now,
    },
  );
  for (const change of changes) await saveChange(tx, change);
  if (series) await saveRule(tx, tribe, series, series.nextStartsAt !== null);
  const [{before, after}] = changes;
  if (after.room !== before.room || after.address !== before.address)
    await rememberRoom(tx, tribeId, {
      room: after.room,
      address: edit.address ?? '',
    });
  await tellOfChanges(tx, tribeId, changes);
}
