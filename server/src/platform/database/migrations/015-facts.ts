// Notices and celebrations held English. This recovers the facts that the words were made from.
import {addDays} from '@group-fitness/domain/dates';
import {instantOf, localDate, MINUTE, toIso} from '@group-fitness/domain/time';
import {sql, type Kysely} from 'kysely';
import type {Migration} from './ddl';

/** The tables as they are at this step, whatever later ones make of them. */
type Db = Kysely<Record<string, Record<string, string | number | null>>>;

/** Those that one event sent. */
interface OldNotices {
  kind: string;
  facts: string;
  createdAt: number;
  tribeId: string | null;
  aboutUserId: string | null;
  subject: string | null;
  timezone: string;
}

interface Recovered {
  facts: object;
  subject?: string | null;
}

const MONTHS = 'JanFebMarAprMayJunJulAugSepOctNovDec';
const WEEKDAYS = 'SunMonTueWedThuFriSat';
const CLASS =
  /(.+?) on (\w{3}) (\d+) (\w{3}), (\d\d:\d\d)–(\d\d:\d\d)(?: \((.+?)\))?(?:; |$)/gy;

/** The words gave no year, so each of these may be meant. */
function datesNear(notice: OldNotices, day: string, month: string): string[] {
  const year = new Date(notice.createdAt).getUTCFullYear();
  const number = MONTHS.indexOf(month.slice(0, 3)) / 3 + 1;
  return [2, 1, 0, -1].map(
    ahead =>
      `${year + ahead}-${String(number).padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
}

/** Reads "Yoga on Tue 23 Mar, 18:00–19:00 (Studio 2); …". Empty unless all of it can be read. */
function readClasses(notice: OldNotices, text = '') {
  const parts = [...text.matchAll(CLASS)];
  const classes = parts.flatMap(
    ([
      ,
      discipline = '',
      weekday = '',
      day = '',
      month = '',
      start = '',
      end = '',
      room = '',
    ]) => {
      const date = datesNear(notice, day, month).find(
        each => new Date(each).getUTCDay() === WEEKDAYS.indexOf(weekday) / 3,
      );
      if (!date) return [];
      const startsAt = instantOf(`${date}T${start}`, notice.timezone);
      const endsAt = instantOf(
        `${addDays(date, end > start ? 0 : 1)}T${end}`,
        notice.timezone,
      );
      return {
        discipline,
        room,
        startsAt,
        durationMin: (endsAt - startsAt) / MINUTE,
      };
    },
  );
  const isWhole = parts.map(([part]) => part).join('') === text;
  return isWhole && classes.length === parts.length ? classes : [];
}

/** Undefined unless exactly one row has these values. */
async function onlyRow(
  db: Db,
  table: string,
  values: Record<string, string | number | null>,
): Promise<string | undefined> {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where(eb => eb.and(values))
    .execute();
  return rows.length === 1 ? String(rows[0]?.id) : undefined;
}

async function recoverClasses(
  db: Db,
  notice: OldNotices,
  words: Record<string, string>,
): Promise<Recovered | undefined> {
  const {tribeId, createdAt, kind} = notice;
  const classes = readClasses(
    notice,
    words.classes ?? words.class ?? words.after,
  );
  const before = readClasses(notice, words.before);
  const ids: string[] = [];
  for (const session of classes) {
    const id = await onlyRow(db, 'classes', {
      tribeId,
      ...session,
      ...(kind === 'class_cancelled' && {cancelledAt: createdAt}),
    });
    if (!id) return undefined;
    ids.push(id);
  }
  if (ids.length === 0 || (words.before && before.length !== ids.length))
    return undefined;
  const withIds = (list: typeof classes): object[] =>
    list.map((each, index) => ({
      ...each,
      id: ids[index],
      startsAt: toIso(each.startsAt),
    }));
  return {
    subject: ids[0],
    facts: {classes: withIds(classes), before: words.before && withIds(before)},
  };
}

async function recover(
  db: Db,
  notice: OldNotices,
): Promise<Recovered | undefined> {
  const {kind, tribeId, aboutUserId, createdAt, subject, timezone} = notice;
  const words = JSON.parse(notice.facts) as Record<string, string>;
  const today = localDate(createdAt, timezone);
  switch (kind) {
    case 'class_cancelled':
    case 'class_changed':
    case 'waitlist_promoted':
    case 'place_free':
      return recoverClasses(db, notice, words);
    case 'poll_started': {
      const {question = ''} = words;
      const id = await onlyRow(db, 'polls', {tribeId, question});
      return id ? {subject: id, facts: {question}} : undefined;
    }
    case 'request_received':
    case 'message_received': {
      const sent = {tribeId, fromUserId: aboutUserId, sentAt: createdAt};
      return {subject: await onlyRow(db, 'messages', sent), facts: {}};
    }
    case 'photo_reported': {
      const reported = {tribeId, reportedAt: createdAt};
      return {subject: await onlyRow(db, 'photos', reported), facts: {}};
    }
    case 'photos_posted':
      return {facts: {discipline: words.discipline}};
    case 'member_birthday': {
      const [day = '', month = ''] = words.day?.split(' ') ?? [];
      const date = datesNear(notice, day, month).find(each => each <= today);
      return {facts: {date}};
    }
    case 'join_anniversary':
      return {facts: {year: Number(words.year)}};
    case 'tribe_anniversary':
      return {facts: {years: Number(words.years)}};
    case 'monthly_summary':
      return {
        facts: {
          month: subject,
          classCount: Number(words.classes),
          disciplineCount: Number(words.disciplines),
        },
      };
    case 'student_of_month':
      return {subject: today.slice(0, 7), facts: {}};
    case 'transfer_offered':
      return {subject: tribeId, facts: {}};
    case 'member_removed':
    case 'tribe_deleted':
      return {facts: {tribe: words.tribe}};
    default:
      return {facts: {}};
  }
}

export const facts: Migration = async runner => {
  const db = runner.db as unknown as Db;
  await db.schema
    .alterTable('notices')
    .renameColumn('params', 'facts')
    .execute();
  await db.schema.alterTable('posts').renameColumn('detail', 'fact').execute();
  await db.schema
    .createIndex('notices_subject')
    .on('notices')
    .column('subject')
    .execute();

  // The occasion is "trophy <user id> <code>".
  await db
    .updateTable('posts')
    .set({fact: sql`substr(occasion, length("userId") + 9)`})
    .where('celebration', '=', 'trophy')
    .execute();

  const {rows} = await sql<OldNotices>`
    select distinct kind, facts, notices."createdAt", "tribeId", "aboutUserId", subject,
      coalesce(timezone, 'UTC') as timezone
    from notices left join tribes on tribes.id = "tribeId"`.execute(db);
  for (const notice of rows) {
    const {timezone, ...same} = notice;
    const recovered = await recover(db, notice);
    const words: unknown = JSON.parse(notice.facts);
    await db
      .updateTable('notices')
      .set({
        facts: JSON.stringify(recovered?.facts ?? {words}),
        subject: recovered?.subject,
      })
      .where(eb => eb.and(same))
      .execute();
  }
};
