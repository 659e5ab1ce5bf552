// The one file that knows time zones. moment-timezone carries its own zone
// data, so every phone and server gives the same answer.
import moment from 'moment-timezone';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970 as ISO 8601 in UTC, the API's form of an instant. */
export function toIso(instant: number): string {
  return new Date(instant).toISOString();
}

/** The zone's own spelling, whatever the case of `name`; undefined if unknown. */
export function findZone(name: string): string | undefined {
  // moment looks names up in a plain object, where `constructor` exists too.
  return name.toLowerCase() in {} ? undefined : moment.tz.zone(name)?.name;
}

export function zoneNames(): string[] {
  return moment.tz.names();
}

export function deviceZone(): string {
  // moment passes over a name as short as UTC, and guesses a city with the same clock.
  const {timeZone = ''}: {timeZone?: string} =
    Intl.DateTimeFormat().resolvedOptions();
  return findZone(timeZone) ?? moment.tz.guess(true);
}

/** Minutes that the zone's clock is ahead of UTC at that instant. */
export function zoneOffset(instant: number, zone: string): number {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new RangeError(`Unknown time zone ${zone}`);
  return 0 - rules.utcOffset(instant);
}

/** The wall clock in a zone, as `2027-03-23T18:00`. */
export function localDateTime(instant: number, zone: string): string {
  return toIso(instant + zoneOffset(instant, zone) * MINUTE).slice(0, 16);
}

/** The date in a zone, as `2027-03-23`. */
export function localDate(instant: number, zone: string): string {
  return localDateTime(instant, zone).slice(0, 10);
}

/**
 * When a zone's wall clock shows `local` (a date alone means midnight).
 * A skipped time moves forward, and a repeated one means the first.
 */
export function instantOf(local: string, zone: string): number {
  return moment.tz(local, zone).valueOf();
}

/** Formats with moment's tokens, such as `ddd D MMM, HH:mm`. */
export function formatInZone(
  instant: number,
  zone: string,
  pattern: string,
): string {
  return moment.tz(instant, zone).format(pattern);
}

/** Formats a date (`2027-03-23`) or a month (`2027-03`) with moment's tokens. */
export function formatDate(date: string, pattern: string): string {
  return moment.utc(date).format(pattern);
}
