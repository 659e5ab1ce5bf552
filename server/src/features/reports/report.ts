import type {AttendanceReport, Tally} from '@group-fitness/domain/api/reports';
import {
  addDays,
  mondayOf,
  weekdayOf,
  weekOf,
} from '@group-fitness/domain/dates';
import {
  REPORT_NO_SHOWS,
  REPORT_WEEKS,
  reportWeeks,
} from '@group-fitness/domain/reports';
import {disciplineKey} from '@group-fitness/domain/text';
import {instantOf, localDate, localDateTime} from '@group-fitness/domain/time';
import type {TribeScope} from '../../platform/access/guard';
import type {Reader} from '../../platform/database/queryRunner';
import {isNoShow} from '../attendance/noShows';

interface HeldClass extends Omit<Tally, 'classes'> {
  discipline: string;
  localStart: string;
}

function tally(classes: HeldClass[]): Tally {
  const sum = (figure: keyof Tally & keyof HeldClass): number =>
    classes.reduce((total, each) => total + each[figure], 0);
  return {
    classes: classes.length,
    places: sum('places'),
    checkIns: sum('checkIns'),
    noShows: sum('noShows'),
  };
}

/** Best attended first. `classes` are in the order that they were held. */
function bySlot(classes: HeldClass[]): AttendanceReport['slots'] {
  const slots = new Map<string, [HeldClass, ...HeldClass[]]>();
  for (const held of classes) {
    const {discipline, localStart} = held;
    const key = `${weekdayOf(localStart.slice(0, 10))}${localStart.slice(10)}${disciplineKey(discipline)}`;
    slots.set(key, [held, ...(slots.get(key) ?? [])]);
  }
  return [...slots.values()]
    .map(slot => ({...slot[0], ...tally(slot)}))
    .sort((a, b) => b.checkIns / b.classes - a.checkIns / a.classes);
}

export async function attendanceReport(
  {db}: Reader,
  tribe: TribeScope,
  now: number,
): Promise<AttendanceReport> {
  const today = localDate(now, tribe.timezone);
  const from = addDays(mondayOf(weekOf(today)), 7 * (1 - REPORT_WEEKS));
  const started = db
    .selectFrom('classes')
    .where('classes.tribeId', '=', tribe.id)
    .where('classes.startsAt', '>=', instantOf(from, tribe.timezone))
    .where('classes.startsAt', '<=', now);

  const [rows, noShows] = await Promise.all([
    started
      .where(eb => eb('cancelledAt', 'is', null).or('checkedIn', '>', 0))
      .select(eb => [
        'discipline',
        'startsAt',
        'capacity as places',
        'checkedIn as checkIns',
        eb
          .selectFrom('bookings')
          .select(eb.fn.countAll<number>().as('count'))
          .whereRef('bookings.classId', '=', 'classes.id')
          .where(isNoShow(now))
          .$asScalar()
          .$notNull()
          .as('noShows'),
      ])
      .orderBy('startsAt')
      .execute(),
    started
      .innerJoin('bookings', 'bookings.classId', 'classes.id')
      .innerJoin('users', 'users.id', 'bookings.userId')
      .where(isNoShow(now))
      .select(eb => [
        'users.id as userId',
        'users.name',
        eb.fn.countAll<number>().as('count'),
      ])
      .groupBy(['users.id', 'users.name', 'searchName'])
      .orderBy('count', 'desc')
      .orderBy('searchName')
      .limit(REPORT_NO_SHOWS)
      .execute(),
  ]);

  const classes = rows.map(({startsAt, ...row}) => {
    const localStart = localDateTime(startsAt, tribe.timezone);
    return {...row, localStart, week: weekOf(localStart.slice(0, 10))};
  });
  return {
    from,
    total: tally(classes),
    weeks: reportWeeks(today).map(id => ({
      id,
      ...tally(classes.filter(({week}) => week === id)),
    })),
    slots: bySlot(classes),
    noShows,
  };
}
