import type {ClassSession} from './api/schedule';
import {windowState} from './checkIn';
import {addDays, addWeeks, mondayOf, weekOf} from './dates';
import {classTimes, endOf, REMINDER_LEAD} from './schedule';
import {
  standingIn,
  toGo,
  weekAt,
  weekIn,
  type History,
  type Week,
} from './streak';
import {instantOf, localDate} from './time';

/** Android keeps no more than this for one app. */
const MAX_REMINDERS = 50;
const THURSDAY = 3;
const ALERT_TIME = '18:00';

export interface ReminderSettings {
  beforeClass: boolean;
  afterClass: boolean;
  streakAtRisk: boolean;
}

export type Reminder = {id: string; at: number} & (
  | {kind: 'beforeClass' | 'afterClass'; session: ClassSession}
  | {kind: 'streakAtRisk'; toGo: number; hasStreak: boolean}
);

interface Situation {
  /** Of all the person's tribes. */
  classes: ClassSession[];
  /** Without it, no streak alert is planned. */
  history?: History;
  homeZone: string;
  settings: ReminderSettings;
}

function classReminders(session: ClassSession): Reminder[] {
  const {id, myBooking, cancelledAt, checkedIn} = session;
  if (myBooking !== 'booked' || cancelledAt !== null || checkedIn) return [];
  const times = classTimes(session);
  return [
    {
      kind: 'beforeClass',
      id: `before-${id}`,
      at: times.startsAt - REMINDER_LEAD,
      session,
    },
    {kind: 'afterClass', id: `after-${id}`, at: endOf(times), session},
  ];
}

function streakAlert(
  history: History,
  weekId: string,
  classes: ClassSession[],
  homeZone: string,
): Reminder[] {
  const week = weekIn(history, weekId);
  const monday = mondayOf(week.id);
  const at = instantOf(`${addDays(monday, THURSDAY)}T${ALERT_TIME}`, homeZone);
  const weekEnd = instantOf(addDays(monday, 7), homeZone);
  const left = classes
    .map(classTimes)
    .filter(
      ({startsAt, cancelledAt}) =>
        cancelledAt === null && startsAt >= at && startsAt < weekEnd,
    );
  if (toGo(week) <= left.length + 1) return [];
  const hasStreak = standingIn(history, weekId).streak.current > 0;
  return [
    {
      kind: 'streakAtRisk',
      id: `streak-${weekId}`,
      at,
      toGo: toGo(week),
      hasStreak,
    },
  ];
}

/** Everything that the phone should have scheduled. Streak alerts are never crowded out by bookings. */
export function planReminders(
  {classes, history, homeZone, settings}: Situation,
  now: number,
): Reminder[] {
  const thisWeek = weekAt(now, homeZone);
  const hasTrained = history && (history.before || history.entries.length > 0);
  const alerts = hasTrained
    ? [thisWeek, addWeeks(thisWeek, 1)].flatMap(id =>
        streakAlert(history, id, classes, homeZone),
      )
    : [];
  return [
    ...alerts,
    ...classes.flatMap(classReminders).sort((a, b) => a.at - b.at),
  ]
    .filter(({kind, at}) => settings[kind] && at > now)
    .slice(0, MAX_REMINDERS);
}

/** When the bookings will not reach the goal: by how many, how many of the week's classes have room, and the next of them. */
export function suggestClass(
  week: Week,
  classes: ClassSession[],
  now: number,
): {short: number; bookable: number; session: ClassSession} | null {
  const ahead = classes.filter(
    ({startsAt, timezone, cancelledAt, checkedIn}) =>
      cancelledAt === null &&
      !checkedIn &&
      weekOf(localDate(Date.parse(startsAt), timezone)) === week.id,
  );
  const booked = ahead.filter(
    session =>
      session.myBooking === 'booked' &&
      windowState(classTimes(session), now) !== 'closed',
  );
  const short = toGo(week) - booked.length;
  const open = ahead.filter(
    ({myBooking, placesLeft, startsAt}) =>
      myBooking !== 'booked' && placesLeft > 0 && Date.parse(startsAt) > now,
  );
  const [session] = open;
  return short > 0 && session ? {short, bookable: open.length, session} : null;
}
