import {daysBetween} from '@group-fitness/domain/dates';
import {localDate} from '@group-fitness/domain/time';
import {i18n} from '../../core/i18n';
import {serverNow} from '../../core/serverClock';

/** "today", "yesterday" or "5 days ago", by the tribe's calendar. */
export function daysAgo(instant: string, zone: string): string {
  const count = daysBetween(
    localDate(Date.parse(instant), zone),
    localDate(serverNow(), zone),
  );
  return count > 0
    ? i18n.t('members:daysAgo', {count})
    : i18n.t('members:today');
}

export function lastClassText(at: string | null, zone: string): string {
  return at
    ? i18n.t('members:list.lastClass', {when: daysAgo(at, zone)})
    : i18n.t('members:list.noClass');
}
