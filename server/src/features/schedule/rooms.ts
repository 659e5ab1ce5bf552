import type {InputOf} from '@group-fitness/domain/api/routes';
import {ROOMS_KEPT} from '@group-fitness/domain/ceilings';
import {toIso} from '@group-fitness/domain/time';
import {roomKey} from '@group-fitness/domain/timetable';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';

const SUGGESTED = 12;

interface Place {
  room?: string;
  address?: string;
}

/** A new room that comes without an address gets the one that it had last. */
export async function withRoomAddress<Given extends Place>(
  {db}: Reader,
  tribeId: string,
  given: Given,
  oldRoom = '',
): Promise<Given> {
  const key = roomKey(given.room ?? oldRoom);
  if (key === roomKey(oldRoom) || given.address !== undefined) return given;
  const known = await db
    .selectFrom('rooms')
    .select('address')
    .where(eb => eb.and({tribeId, key}))
    .executeTakeFirst();
  return known?.address ? {...given, address: known.address} : given;
}

export async function rememberRoom(
  {db, now}: Transaction,
  tribeId: string,
  {room, address}: Required<Place>,
): Promise<void> {
  if (!room) return;
  const used = {name: room, address, usedAt: now};
  await db
    .insertInto('rooms')
    .values({tribeId, key: roomKey(room), ...used})
    .onConflict(conflict =>
      conflict
        .columns(['tribeId', 'key'])
        .doUpdateSet({...used, address: address || undefined}),
    )
    .execute();
  const latest = db
    .selectFrom('rooms')
    .select('key')
    .where('tribeId', '=', tribeId)
    .orderBy('usedAt', 'desc')
    .limit(ROOMS_KEPT);
  await db
    .deleteFrom('rooms')
    .where('tribeId', '=', tribeId)
    .where('key', 'not in', latest)
    .execute();
}

export async function classDefaults(
  {db}: Reader,
  tribeId: string,
): Promise<InputOf<'GET /tribes/:id/class-defaults', 'response'>> {
  const [rooms, last] = await Promise.all([
    db
      .selectFrom('rooms')
      .select(['name', 'address'])
      .where('tribeId', '=', tribeId)
      .orderBy('usedAt', 'desc')
      .orderBy('key')
      .limit(SUGGESTED)
      .execute(),
    db
      .selectFrom('tribes')
      .innerJoin('classes', 'classes.id', 'tribes.lastClassId')
      .selectAll('classes')
      .where('tribes.id', '=', tribeId)
      .executeTakeFirst(),
  ]);
  return {
    rooms,
    lastClass: last ? {...last, startsAt: toIso(last.startsAt)} : null,
  };
}
