// Arithmetic on dates (`2027-03-23`) and ISO weeks (`2027-W12`). Neither has a
// zone, and both sort as text.
import {DAY, toIso} from './time';

const toDate = (midnightUtc: number): string => toIso(midnightUtc).slice(0, 10);

export function isDate(text: string): boolean {
  const midnight = Date.parse(text);
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(midnight) &&
    toDate(midnight) === text
  );
}

export function addDays(date: string, days: number): string {
  return toDate(Date.parse(date) + days * DAY);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** Moves a wall-clock time (`2027-03-23T18:00`) by whole days. */
export function addLocalDays(local: string, days: number): string {
  return addDays(local.slice(0, 10), days) + local.slice(10);
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function weekOf(date: string): string {
  const thursday = addDays(date, 3 - weekdayOf(date));
  const year = thursday.slice(0, 4);
  const week = Math.floor(daysBetween(`${year}-01-01`, thursday) / 7) + 1;
  return `${year}-W${String(week).padStart(2, '0')}`;
}

export function mondayOf(week: string): string {
  const inFirstWeek = `${week.slice(0, 4)}-01-04`;
  return addDays(
    inFirstWeek,
    (Number(week.slice(6)) - 1) * 7 - weekdayOf(inFirstWeek),
  );
}

export function addWeeks(week: string, weeks: number): string {
  return weekOf(addDays(mondayOf(week), weeks * 7));
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  return monthOf(toDate(first.setUTCMonth(first.getUTCMonth() + months)));
}
