import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {windowState} from '@group-fitness/domain/checkIn';
import {classTimes, endOf, REMINDER_LEAD} from '@group-fitness/domain/schedule';
import {localDate} from '@group-fitness/domain/time';

export const dateOf = ({
  startsAt,
  timezone,
}: Pick<ClassSession, 'startsAt' | 'timezone'>): string =>
  localDate(Date.parse(startsAt), timezone);

const isBooked = (session: ClassSession): boolean =>
  session.myBooking === 'booked';

export function comingReminder(
  {startsAt}: ClassSession,
  now: number,
): number | undefined {
  const at = Date.parse(startsAt) - REMINDER_LEAD;
  return at > now ? at : undefined;
}

/** Under way first, then by how near their start or end is. Of two as near, the later. */
function nearestFirst(classes: ClassSession[], now: number): ClassSession[] {
  const distance = (session: ClassSession): number => {
    const times = classTimes(session);
    return Math.max(0, times.startsAt - now, now + 1 - endOf(times));
  };
  return [...classes].reverse().sort((a, b) => distance(a) - distance(b));
}

const isOn = (session: ClassSession): boolean => session.cancelledAt === null;

const inState = (
  classes: readonly ClassSession[],
  state: 'before' | 'open',
  now: number,
): ClassSession[] =>
  classes.filter(session => windowState(classTimes(session), now) === state);

/** The class whose roll staff most likely want. `classes` come earliest first. */
export function likeliestRoll(
  classes: readonly ClassSession[],
  now: number,
): ClassSession | undefined {
  const held = classes.filter(isOn);
  const near = [
    ...inState(held, 'open', now),
    ...inState(held, 'before', now).slice(0, 1),
  ];
  return nearestFirst(near, now)[0] ?? held.at(-1);
}

interface Agenda {
  /** Those with a Check in button: every open one, and the one that I am likely to attend next. Mine come first. */
  featured: ClassSession[];
  upcoming: ClassSession[];
}

/** `classes` come earliest first. */
export function agendaAt(
  classes: readonly ClassSession[],
  now: number,
): Agenda {
  const upcoming = inState(classes, 'before', now);
  const open = inState(classes, 'open', now).filter(isOn);
  const soonest = upcoming.find(isOn);
  const mine = upcoming.find(session => isOn(session) && isBooked(session));

  if (open.length > 0) {
    const imminent = mine && !comingReminder(mine, now) ? [mine] : [];
    const near = nearestFirst([...open, ...imminent], now);
    return {
      featured: [
        ...near.filter(isBooked),
        ...near.filter(session => !isBooked(session)),
      ],
      upcoming,
    };
  }
  if (!soonest) return {featured: [], upcoming};
  return {
    featured: [mine && dateOf(mine) === dateOf(soonest) ? mine : soonest],
    upcoming,
  };
}
