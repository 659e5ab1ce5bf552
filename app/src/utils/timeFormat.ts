import {
  deviceZone,
  formatInZone,
  localDate,
  MINUTE,
  zoneOffset,
} from '@group-fitness/domain/time';
import {commonText} from './commonText';
import {dateLabel, zonePlace} from './format';

/** Milliseconds since 1970, or the API's ISO text. */
type Instant = number | string;

interface TimeFormat {
  /** "18:00" or "6:00 PM", never labelled: for tiles and other tight places. */
  clock: (at: Instant, zone: string) => string;
  /** "18:00", or "18:00 Madrid time" when the phone's clock differs. */
  time: (at: Instant, zone: string) => string;
  /** "18:00–19:00", labelled likewise. */
  range: (start: Instant, minutes: number, zone: string) => string;
  /** "Tue 23 Mar, 18:00", labelled likewise. */
  dayAndTime: (at: Instant, zone: string) => string;
}

const millis = (at: Instant): number => new Date(at).getTime();

/** Writes times on a tribe's wall clock, for a phone with these settings. */
export function timeFormat(
  uses24Hours: () => boolean,
  phoneZone: string = deviceZone(),
): TimeFormat {
  const clock = (at: Instant, zone: string): string =>
    formatInZone(
      millis(at),
      zone,
      commonText()(uses24Hours() ? 'patterns.clock24' : 'patterns.clock12'),
    );
  const labelled = (time: string, at: Instant, zone: string): string =>
    zoneOffset(millis(at), zone) === zoneOffset(millis(at), phoneZone)
      ? time
      : commonText()('inZone', {time, place: zonePlace(zone)});
  const time = (at: Instant, zone: string): string =>
    labelled(clock(at, zone), at, zone);

  return {
    clock,
    time,
    range: (start, minutes, zone) =>
      labelled(
        `${clock(start, zone)}–${clock(millis(start) + minutes * MINUTE, zone)}`,
        start,
        zone,
      ),
    dayAndTime: (at, zone) =>
      `${dateLabel(localDate(millis(at), zone))}, ${time(at, zone)}`,
  };
}
