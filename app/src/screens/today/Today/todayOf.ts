import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {agendaAt} from '../../../widgets/classes/agenda';
import {taughtBy, teachingDay, type TeachingDay} from './teaching';

export interface Today {
  /** The tribes in view where I am staff. */
  staffOf: MyTribe[];
  taught: ClassSession[];
  day: TeachingDay;
  /** The classes with a check-in card. */
  featured: ClassSession[];
  /** What is still to come, less what my teaching day shows. */
  upcoming: ClassSession[];
  /** My week's ring leads, as it does for anyone who teaches nowhere. */
  asStudent: boolean;
}

/** `tribes` and `classes` are those in view. */
export function todayOf(
  name: string,
  tribes: MyTribe[],
  classes: ClassSession[],
  now: number,
): Today {
  const staffOf = tribes.filter(tribe => hasAuthority(tribe, 'staff'));
  const taught = taughtBy({name, tribes}, classes);
  const day = teachingDay(taught, now);
  const hasStarted = ({startsAt}: ClassSession): boolean =>
    Date.parse(startsAt) <= now;
  const amStudent = ({tribeId}: ClassSession): boolean =>
    !staffOf.some(({id}) => id === tribeId);
  const mine = agendaAt(classes.filter(amStudent), now).featured;
  // A colleague's class gets a card only while I could check in to it.
  const colleagues = agendaAt(
    classes.filter(session => !amStudent(session) && !taught.includes(session)),
    now,
  ).featured.filter(hasStarted);
  return {
    staffOf,
    taught,
    day,
    featured: [...mine, ...colleagues],
    upcoming: classes.filter(
      session =>
        !hasStarted(session) &&
        session !== day.lead &&
        !day.rest.includes(session),
    ),
    asStudent: day.lead
      ? mine.some(hasStarted)
      : staffOf.length < tribes.length,
  };
}
