import type {Preview} from '@group-fitness/domain/api/schedule';
import {classTitle} from '@group-fitness/domain/timetable';
import {times} from '../../../../../components/basics/times';
import {confirm} from '../../../../../components/overlays/confirm';
import {i18n} from '../../../../../core/i18n';

export function clashText(
  clash: NonNullable<Preview['clash']>,
  zone: string,
): string {
  return i18n.t('schedule:clash.message', {
    room: clash.room,
    name: classTitle(clash),
    time: times.dayAndTime(clash.startsAt, zone),
  });
}

/** Resolves to whether the class should be saved in spite of a closure or a room that is taken. */
export async function confirmWarnings(
  {closed, clash, next}: Preview,
  zone: string,
): Promise<boolean> {
  const confirmLabel = i18n.t('schedule:saveAnyway');
  const closedMessage = i18n.t(
    next[0]?.cancelled ? 'schedule:closed.weekly' : 'schedule:closed.once',
  );
  return (
    (!closed ||
      (await confirm({
        title: i18n.t('schedule:closed.title'),
        message: closedMessage,
        confirmLabel,
      }))) &&
    (!clash ||
      (await confirm({
        title: i18n.t('schedule:clash.title'),
        message: clashText(clash, zone),
        confirmLabel,
      })))
  );
}
