// Call these with the tribe locked.
import {CLASS_BACKDATE_DAYS} from '@group-fitness/domain/schedule';
import {DAY} from '@group-fitness/domain/time';
import {requireRoom} from '../../platform/database/ceilings';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';

export function requireRoomForSeries(
  {db}: Reader,
  tribeId: string,
  adding: number,
): Promise<void> {
  return requireRoom(
    'weekly_classes',
    db
      .selectFrom('classSeries')
      .where('tribeId', '=', tribeId)
      .where('nextStartsAt', 'is not', null),
    adding,
  );
}

export function requireRoomForClass(
  {db, now}: Transaction,
  tribeId: string,
): Promise<void> {
  return requireRoom(
    'classes',
    db
      .selectFrom('classes')
      .where('tribeId', '=', tribeId)
      .where('startsAt', '>=', now - CLASS_BACKDATE_DAYS * DAY),
  );
}
