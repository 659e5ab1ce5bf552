import type {
  ClassDetails,
  ClassSession,
} from '@group-fitness/domain/api/schedule';
import {addDays} from '@group-fitness/domain/dates';
import {limits} from '@group-fitness/domain/limits';
import {
  CLASS_AHEAD_DAYS,
  CLASS_BACKDATE_DAYS,
} from '@group-fitness/domain/schedule';
import {tidyLine} from '@group-fitness/domain/text';
import {localDateTime} from '@group-fitness/domain/time';
import {object} from 'yup';
import {
  dateRule,
  textRule,
  timeRule,
  wholeNumberRule,
} from '../../../../utils/fieldRules';

export interface ClassValues {
  discipline: string;
  date: string;
  time: string;
  durationMin: string;
  capacity: string;
  room: string;
}

export const classSchema = object({
  discipline: textRule(limits.discipline),
  date: dateRule(),
  time: timeRule(),
  durationMin: wholeNumberRule(limits.classMinutes),
  capacity: wholeNumberRule(limits.capacity),
  room: textRule(limits.room),
});

export function newClassSchema(today: string): typeof classSchema {
  return classSchema.shape({
    date: dateRule({
      min: addDays(today, -CLASS_BACKDATE_DAYS),
      max: addDays(today, CLASS_AHEAD_DAYS),
    }),
  });
}

export function valuesOf(session: ClassSession): ClassValues {
  const start = localDateTime(Date.parse(session.startsAt), session.timezone);
  return {
    discipline: session.discipline,
    date: start.slice(0, 10),
    time: start.slice(11),
    durationMin: String(session.durationMin),
    capacity: String(session.capacity),
    room: session.room,
  };
}

export function detailsOf(values: ClassValues): ClassDetails {
  return {
    discipline: tidyLine(values.discipline),
    room: tidyLine(values.room),
    localStart: `${values.date}T${values.time}`,
    durationMin: Number(values.durationMin),
    capacity: Number(values.capacity),
  };
}
