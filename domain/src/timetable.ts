// A weekly class is a rule, and each week may differ from it field by field.

import {windowState} from './checkIn';
import {addDays, weekdayOf} from './dates';
import {endOf, type ClassTimes} from './schedule';
import {searchWords} from './search';
import {disciplineKey} from './text';

export const DETAIL_FIELDS = [
  'discipline',
  'title',
  'teacher',
  'durationMin',
  'capacity',
  'room',
  'address',
  'note',
] as const;

/** Day and time are two fields, so that a week can keep one and take the other from the rule. */
export const CLASS_FIELDS = [
  'localDate',
  'localTime',
  ...DETAIL_FIELDS,
] as const;

export type ClassField = (typeof CLASS_FIELDS)[number];

/** All that staff decide about a class. */
export type ClassPlan = {
  [Field in ClassField]: Field extends 'durationMin' | 'capacity'
    ? number
    : string;
};

export type ClassDetails = Pick<ClassPlan, (typeof DETAIL_FIELDS)[number]>;

export function splitLocal(
  local: string,
): Pick<ClassPlan, 'localDate' | 'localTime'> {
  return {localDate: local.slice(0, 10), localTime: local.slice(11)};
}

export function joinLocal({
  localDate,
  localTime,
}: Pick<ClassPlan, 'localDate' | 'localTime'>): string {
  return `${localDate}T${localTime}`;
}

/** 1 for Monday to 7 for Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const isoWeekday = (date: string): number => weekdayOf(date) + 1;

/** The first date of each of these weekdays, from `date` through `lastDate`, earliest first. */
export function firstDates(
  date: string,
  weekdays = [isoWeekday(date)],
  lastDate?: string,
): string[] {
  return WEEKDAYS.map(day => addDays(date, day - 1)).filter(
    each =>
      weekdays.includes(isoWeekday(each)) && (!lastDate || each <= lastDate),
  );
}

/** Both dates are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function closureOn<Closure extends DateRange>(
  closures: readonly Closure[],
  date: string,
): Closure | undefined {
  return closures.find(({from, to}) => from <= date && date <= to);
}

/** "Studio 2" and "studio2" are one room. */
export const roomKey = (room: string): string => disciplineKey(room);

/** One may start as the other ends. */
export function overlaps(
  a: Omit<ClassTimes, 'cancelledAt'>,
  b: typeof a,
): boolean {
  return a.startsAt < endOf(b) && b.startsAt < endOf(a);
}

/** It took place, so ending its series leaves it as it is. */
export function wasHeld(
  times: ClassTimes,
  checkedInCount: number,
  now: number,
): boolean {
  return (
    times.cancelledAt === null && (checkedInCount > 0 || endOf(times) <= now)
  );
}

/** Whether a move would take a class that people have booked out of their reach. */
export function movesIntoPast(
  before: ClassTimes,
  after: ClassTimes,
  now: number,
): boolean {
  return before.startsAt > now
    ? after.startsAt <= now
    : windowState(before, now) === 'open' &&
        windowState(after, now) === 'closed';
}

/** Whether a class's teacher, as typed, is this person: "Olga" is Olga Marín. */
export function namesTeacher(teacher: string, name: string): boolean {
  const [typed = [], own = []] = [teacher, name].map(text =>
    searchWords(text).filter(Boolean),
  );
  return (
    typed.length > 0 &&
    (typed.every(word => own.includes(word)) ||
      own.every(word => typed.includes(word)))
  );
}

/** Such as "Yoga · Beginners". */
export function classTitle({
  discipline,
  title,
}: {
  discipline: string;
  title?: string;
}): string {
  return title ? `${discipline} · ${title}` : discipline;
}
