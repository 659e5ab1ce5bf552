import {daysBetween} from '@group-fitness/domain/dates';
import {formatDate} from '@group-fitness/domain/time';
import {commonText} from './commonText';

type DateStyle =
  | 'weekday'
  | 'fullWeekday'
  | 'dayOfMonth'
  | 'day'
  | 'date'
  | 'fullDate'
  | 'month';

const NEARBY_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** `2027-03-23` in one of the patterns of `common.patterns`, such as "Tue 23 Mar". */
export function dateLabel(date: string, style: DateStyle = 'day'): string {
  return formatDate(date, commonText()(`patterns.${style}`));
}

/** Like `dateLabel`, but "Yesterday", "Today" or "Tomorrow" where they apply. */
export function dayLabel(
  date: string,
  today: string,
  style: DateStyle = 'day',
): string {
  const nearby = NEARBY_DAYS[daysBetween(today, date) + 1];
  return nearby ? commonText()(nearby) : dateLabel(date, style);
}

/** `America/New_York` as "New York". */
export function zonePlace(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Joins the parts that are present with middle dots. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
