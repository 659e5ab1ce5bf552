import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {i18n} from '../../core/i18n';
import {dotted} from '../../utils/format';

/** Such as "12 of 20 booked · 2 waiting". */
export function countsText({
  bookedCount,
  capacity,
  waitingCount,
  checkedInCount,
}: ClassSession): string {
  return dotted(
    i18n.t('schedule:booked', {booked: bookedCount, capacity}),
    waitingCount > 0 && i18n.t('schedule:waiting', {total: waitingCount}),
    checkedInCount > 0 && i18n.t('schedule:checkedIn', {total: checkedInCount}),
  );
}
