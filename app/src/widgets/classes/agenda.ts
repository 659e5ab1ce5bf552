import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {windowState} from '@group-fitness/domain/checkIn';
import {classTimes, REMINDER_LEAD} from '@group-fitness/domain/schedule';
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

interface Agenda {
  /** Those with a Check in button: every open one, else the one that I am likely to attend next. */
  featured: ClassSession[];
  upcoming: ClassSession[];
}

/** `classes` come earliest first. */
export function agendaAt(
  classes: readonly ClassSession[],
  now: number,
): Agenda {
  const inState = (state: 'before' | 'open'): ClassSession[] =>
    classes.filter(session => windowState(classTimes(session), now) === state);
  const isOn = (session: ClassSession): boolean => session.cancelledAt === null;

  const upcoming = inState('before');
  const open = inState('open').filter(isOn).reverse();
  if (open.length > 0)
    return {
      featured: [
        ...open.filter(isBooked),
        ...open.filter(session => !isBooked(session)),
      ],
      upcoming,
    };

  const soonest = upcoming.find(isOn);
  if (!soonest) return {featured: [], upcoming};
  const booked = upcoming.find(
    session =>
      isOn(session) && isBooked(session) && dateOf(session) === dateOf(soonest),
  );
  return {featured: [booked ?? soonest], upcoming};
}
