import type {ClassFacts, NoticeFacts} from './api/notices';
import {NOTICES, type NoticeKind} from './messages/all';
import {NOTICE_PHRASES} from './messages/classes';
import {blanksIn, fill} from './messages/message';
import {endOf} from './schedule';
import {formatDate, formatInZone} from './time';
import {classTitle} from './timetable';

/** What each kind stores. Names of tribes and people are looked up when it is shown. */
interface Stored {
  class_cancelled: 'classes' | 'reason';
  class_restored: 'classes';
  class_changed: 'before' | 'classes';
  check_in_removed: 'classes';
  waitlist_promoted: 'classes';
  place_free: 'classes';
  poll_started: 'question';
  photos_posted: 'discipline';
  member_birthday: 'date';
  server_restored: 'date';
  join_anniversary: 'year';
  tribe_anniversary: 'years';
  monthly_summary: 'month' | 'classCount' | 'disciplineCount';
  // Their readers are no longer in the tribe.
  member_removed: 'tribe';
  tribe_deleted: 'tribe';
}

export type StoredFacts<Kind extends NoticeKind> = Kind extends keyof Stored
  ? Required<Pick<NoticeFacts, Stored[Kind]>>
  : unknown;

/** These say all that may have changed, since each takes the place of the notice before it. */
const IN_FULL: NoticeKind[] = ['class_changed', 'class_restored'];

/** Such as "Yoga on Tue 23 Mar, 18:00–19:00 (Studio 2)", and `inFull` with its teacher and address. */
function describeClass(
  session: ClassFacts,
  zone: string,
  inFull: boolean,
): string {
  const {classAt, withTeacher, inPlace, start, end} = NOTICE_PHRASES;
  const startsAt = Date.parse(session.startsAt);
  const teacher = inFull && session.teacher;
  const place = [session.room, inFull && session.address]
    .filter(Boolean)
    .join(', ');
  let words = fill(classAt, {
    name: classTitle(session),
    start: formatInZone(startsAt, zone, start),
    end: formatInZone(endOf({...session, startsAt}), zone, end),
  });
  if (teacher) words = fill(withTeacher, {class: words, teacher});
  return place ? fill(inPlace, {class: words, place}) : words;
}

/** The text for each blank in the kind's title and body. */
export function noticeParams(
  kind: NoticeKind,
  {
    timezone = 'UTC',
    classes,
    before,
    date,
    month,
    reason,
    ...plain
  }: NoticeFacts,
): Record<string, string> {
  const list = (sessions?: ClassFacts[]): string | undefined =>
    sessions
      ?.map(each => describeClass(each, timezone, IN_FULL.includes(kind)))
      .join('; ');
  const listed = list(classes);
  const values: Record<string, string | number | undefined> = {
    ...plain,
    class: listed,
    classes: listed ?? plain.classCount,
    before: list(before),
    because: reason && fill(NOTICE_PHRASES.because, {reason}),
    after: listed,
    disciplines: plain.disciplineCount,
    day: date && formatDate(date, NOTICE_PHRASES.day),
    month: month && formatDate(month, NOTICE_PHRASES.month),
  };
  const {title, body} = NOTICES[kind];
  return Object.fromEntries(
    blanksIn(title + body).map(name => [name, String(values[name] ?? '')]),
  );
}
