import {setTimeout as pause} from 'node:timers/promises';
import {Readable} from 'node:stream';
import {wasAddedLater} from '@group-fitness/domain/attendance';
import {instantOf, localDateTime} from '@group-fitness/domain/time';
import {stringify} from 'csv-stringify/sync';
import type {TribeScope} from '../../platform/access/guard';
import {past, type Position} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import {firstSlice} from '../../platform/slices';
import {isNoShow} from '../attendance/noShows';

const COLUMNS = [
  'Date',
  'Time',
  'Class',
  'Member',
  'Attendance',
  'Checked in at',
  'Entered by',
];
const CLASSES_PER_READ = 50;
const REST = 2;

const toCsv = (lines: string[][], bom = false): string =>
  stringify(lines, {
    bom,
    escape_formulas: true,
    quoted: true,
    record_delimiter: 'windows',
  });

async function* chunks(
  {db}: Reader,
  {id, timezone}: TribeScope,
  since: number,
  now: number,
): AsyncGenerator<string> {
  // Excel reads UTF-8 only after a byte order mark.
  yield toCsv([COLUMNS], true);
  let position: Position | undefined;
  for (;;) {
    // SQLite answers without giving way, and so does a socket that has room.
    await pause(REST);
    const found = await db
      .selectFrom('classes')
      .select(['id', 'startsAt', 'discipline', 'booked', 'checkedIn'])
      .where('tribeId', '=', id)
      .where('startsAt', '>=', since)
      .where('startsAt', '<=', now)
      .where(past(position, ['startsAt', 'id'], 'asc'))
      .orderBy('startsAt')
      .orderBy('id')
      .limit(CLASSES_PER_READ)
      .execute();
    if (found.length === 0) return;
    const classes = firstSlice(found, held =>
      Math.max(held.booked, held.checkedIn),
    );
    const ids = classes.map(held => held.id);
    const checkIns = await db
      .selectFrom('checkIns')
      .innerJoin('users', 'users.id', 'checkIns.userId')
      .innerJoin('classes', 'classes.id', 'checkIns.classId')
      .select([
        'classId',
        'name',
        'at',
        'source',
        'walkIn',
        'classes.startsAt',
        'durationMin',
      ])
      .where('classId', 'in', ids)
      .$narrowType<{classId: string}>()
      .where('isStaff', '=', 0)
      .orderBy('searchName')
      .execute();
    const noShows = await db
      .selectFrom('bookings')
      .innerJoin('classes', 'classes.id', 'bookings.classId')
      .innerJoin('users', 'users.id', 'bookings.userId')
      .select(['classId', 'name'])
      .where('classId', 'in', ids)
      .where(isNoShow(now))
      .orderBy('searchName')
      .execute();

    const people = new Map(ids.map(classId => [classId, [] as string[][]]));
    for (const {classId, name, at, source, walkIn, ...times} of checkIns)
      people
        .get(classId)
        ?.push([
          name,
          walkIn ? 'Walk-in' : 'Attended',
          wasAddedLater({source, at}, times)
            ? ''
            : localDateTime(at, timezone).replace('T', ' '),
          source === 'self' ? 'Member' : 'Staff',
        ]);
    for (const {classId, name} of noShows)
      people.get(classId)?.push([name, 'No-show', '', '']);

    const lines: string[][] = [];
    for (const held of classes) {
      const start = [
        ...localDateTime(held.startsAt, timezone).split('T'),
        held.discipline,
      ];
      for (const person of people.get(held.id) ?? [])
        lines.push([...start, ...person]);
      position = [held.startsAt, held.id];
    }
    yield toCsv(lines);
  }
}

/** Streams, so that years of history take no more memory than a month. */
export function exportAttendance(
  read: Reader,
  tribe: TribeScope,
  from: string | undefined,
  now: number,
): Readable {
  const since = from ? instantOf(from, tribe.timezone) : 0;
  return Readable.from(chunks(read, tribe, since, now), {objectMode: false});
}
