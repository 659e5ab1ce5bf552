import type {Me} from '@group-fitness/domain/api/accounts';
import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {windowState} from '@group-fitness/domain/checkIn';
import {classTimes, endOf} from '@group-fitness/domain/schedule';
import {namesTeacher} from '@group-fitness/domain/timetable';
import {dateOf} from '../../../widgets/classes/agenda';

/** A class that names no teacher is the owner's, and a co-instructor's too unless some class names her. */
export function taughtBy(
  {name, tribes}: Pick<Me, 'name' | 'tribes'>,
  classes: readonly ClassSession[],
): ClassSession[] {
  const staffOf = tribes.filter(({role}) => role !== 'student');
  const named = classes.filter(
    ({tribeId, teacher}) =>
      staffOf.some(({id}) => id === tribeId) && namesTeacher(teacher, name),
  );
  const takesUnnamed = staffOf.filter(
    ({id, role}) =>
      role === 'owner' || !named.some(({tribeId}) => tribeId === id),
  );
  return classes.filter(session =>
    session.teacher
      ? named.includes(session)
      : takesUnnamed.some(({id}) => id === session.tribeId),
  );
}

export interface TeachingDay {
  /** The class under way or next, else the last whose check-in is open. */
  lead: ClassSession | undefined;
  /** The others of its day, and any earlier one whose check-in is open. */
  rest: ClassSession[];
  open: ClassSession[];
}

/** `taught` come earliest first. */
export function teachingDay(
  taught: readonly ClassSession[],
  now: number,
): TeachingDay {
  const live = taught.filter(
    session => windowState(classTimes(session), now) !== 'closed',
  );
  const on = live.filter(({cancelledAt}) => cancelledAt === null);
  const open = on.filter(({startsAt}) => Date.parse(startsAt) <= now);
  const lead =
    on.find(session => endOf(classTimes(session)) > now) ?? open.at(-1);
  const rest = live.filter(
    session =>
      session !== lead &&
      lead !== undefined &&
      (open.includes(session) || dateOf(session) === dateOf(lead)),
  );
  return {lead, rest, open};
}
