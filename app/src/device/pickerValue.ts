import {uses24HourClock} from './clockFormat';

// The system's pickers speak in Dates on the phone's own clock, while a form
// holds a plain day or time that belongs to no zone.

export type PickerMode = 'date' | 'time';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Midday, and a day without a clock change, exist in every zone. */
export const toPickerDate = (mode: PickerMode, value: string): Date =>
  new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-15T${value}:00`);

export const fromPickerDate = (mode: PickerMode, date: Date): string =>
  mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()]
        .map(twoDigits)
        .join('-')
    : [date.getHours(), date.getMinutes()].map(twoDigits).join(':');

export function displayValue(mode: PickerMode, value: string): string {
  if (mode === 'time' && uses24HourClock()) {
    return value;
  }
  return new Intl.DateTimeFormat(
    undefined,
    mode === 'date'
      ? {day: 'numeric', month: 'short', year: 'numeric'}
      : {hour: 'numeric', minute: '2-digit', hour12: true},
  ).format(toPickerDate(mode, value));
}
