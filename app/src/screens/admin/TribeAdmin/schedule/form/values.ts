import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {limits} from '@group-fitness/domain/limits';
import {tidyLine} from '@group-fitness/domain/text';
import {localDateTime} from '@group-fitness/domain/time';
import {
  DETAIL_FIELDS,
  splitLocal,
  type ClassField,
  type ClassPlan,
} from '@group-fitness/domain/timetable';
import {object} from 'yup';
import {
  dateRule,
  textRule,
  timeRule,
  wholeNumberRule,
} from '../../../../../utils/fieldRules';

/** A `ClassPlan` as it is typed. */
export type ClassValues = Record<ClassField, string>;

export const classSchema = object({
  discipline: textRule(limits.discipline),
  localDate: dateRule(),
  localTime: timeRule(),
  durationMin: wholeNumberRule(limits.classMinutes),
  capacity: wholeNumberRule(limits.capacity),
  room: textRule(limits.room),
  title: textRule(limits.classTitle),
  teacher: textRule(limits.teacher),
  address: textRule(limits.address),
  note: textRule(limits.classNote),
});

export function valuesOf(
  session: Pick<ClassSession, 'startsAt' | 'timezone'> & Partial<ClassSession>,
): ClassValues {
  return {
    ...(Object.fromEntries(
      DETAIL_FIELDS.map(field => [field, String(session[field] ?? '')]),
    ) as ClassValues),
    ...splitLocal(
      localDateTime(Date.parse(session.startsAt), session.timezone),
    ),
  };
}

export function planOf(values: ClassValues): ClassPlan {
  return {
    localDate: values.localDate,
    localTime: values.localTime,
    discipline: tidyLine(values.discipline),
    title: tidyLine(values.title),
    teacher: tidyLine(values.teacher),
    room: tidyLine(values.room),
    address: tidyLine(values.address),
    note: values.note.trim(),
    durationMin: Number(values.durationMin),
    capacity: Number(values.capacity),
  };
}
