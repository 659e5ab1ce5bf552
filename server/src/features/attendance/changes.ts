// The record of manual changes and undone taps.
import type {InputOf} from '@group-fitness/domain/api/routes';
import {TAP_MAX_AHEAD} from '@group-fitness/domain/checkIn';
import {toIso} from '@group-fitness/domain/time';
import {requireRoom} from '../../platform/database/ceilings';
import type {ClassRow} from '../../platform/database/locks';
import {wholeList} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';

type Change = Tables['attendanceChanges'];

/** One person's changes in a locked class, latest first. Those from before it was postponed no longer hold. */
export async function changesOf(
  tx: Transaction,
  row: ClassRow,
  userId: string,
): Promise<Change[]> {
  if (row.corrections === 0) return [];
  return tx.db
    .selectFrom('attendanceChanges')
    .selectAll()
    .where('classId', '=', row.id)
    .where('userId', '=', userId)
    .where('at', '>=', row.startsAt - TAP_MAX_AHEAD)
    .orderBy('at', 'desc')
    .orderBy('turn', 'desc')
    .execute();
}

export function lastByStaff(changes: Change[]): Change | undefined {
  return changes.find(change => change.action !== 'undo' && !change.overruled);
}

/** False for a repeat of the id. */
export async function recordChange(
  tx: Transaction,
  row: ClassRow,
  change: Omit<Change, 'classId' | 'turn'>,
): Promise<boolean> {
  const recorded = await tx.db
    .insertInto('attendanceChanges')
    .values({...change, classId: row.id, turn: row.revision})
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!recorded) return false;
  await requireRoom(
    'corrections',
    tx.db
      .selectFrom('attendanceChanges')
      .where('classId', '=', row.id)
      .where('userId', '=', change.userId),
    0,
  );
  await tx.db
    .updateTable('classes')
    .set({corrections: row.corrections + 1})
    .where('id', '=', row.id)
    .execute();
  return true;
}

export async function listManualChanges(
  {db}: Reader,
  classId: string,
): Promise<InputOf<'GET /classes/:id/attendance-changes', 'response'>> {
  const rows = await db
    .selectFrom('attendanceChanges')
    .innerJoin('users', 'users.id', 'userId')
    .leftJoin('users as staff', 'staff.id', 'byUserId')
    .select([
      'attendanceChanges.id',
      'users.name',
      'action',
      'reason',
      'staff.name as byName',
      'overruled',
      'at',
    ])
    .where('classId', '=', classId)
    .where('action', '!=', 'undo')
    .$narrowType<{action: 'add' | 'remove'}>()
    .orderBy('at', 'desc')
    .orderBy('turn', 'desc')
    .execute();
  return wholeList(
    rows.map(row => ({
      ...row,
      at: toIso(row.at),
      overruled: row.overruled === 1,
    })),
  );
}
