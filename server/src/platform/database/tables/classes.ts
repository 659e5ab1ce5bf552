import type {Reaction} from '@group-fitness/domain/checkIn';
import type {ClassDetails} from '@group-fitness/domain/timetable';
import type {Generated} from 'kysely';
import type {Flag} from '../values';

type Details = ClassDetails & {id: string; tribeId: string};

export interface ClassTables {
  /** The rule of a weekly class. Occurrence n is n weeks after `firstLocalStart`. */
  classSeries: Details & {
    firstLocalStart: string;
    nextOccurrence: number;
    /** Null if it was given no last date. It counts weeks, so that a move to another weekday loses none. */
    lastOccurrence: number | null;
    /** Null once the series has ended. */
    nextStartsAt: number | null;
  };
  classes: Details & {
    seriesId: string | null;
    occurrence: number;
    startsAt: number;
    cancelledAt: number | null;
    cancelReason: Generated<string>;
    /** Null if it is on, or was cancelled before this was kept. */
    cancelledBy: 'staff' | 'seriesEnd' | 'closure' | null;
    /** Staff restored it inside a closure. */
    despiteClosure: Generated<Flag>;
    /** Raised by every change, which is also how the row is locked. */
    revision: Generated<number>;
    /** These three cache counts of students' rows. */
    booked: Generated<number>;
    waiting: Generated<number>;
    checkedIn: Generated<number>;
    /** How many attendance changes it has, so that most taps need not look. */
    corrections: Generated<number>;
  };
  /** A run of weeks that were over before they could be laid out, if the clock was right. */
  skippedWeeks: {
    seriesId: string;
    firstOccurrence: number;
    lastStartsAt: number;
  };
  /** Dates on which no weekly class runs, both included. */
  closures: {
    id: string;
    tribeId: string;
    from: string;
    to: string;
    reason: string;
  };
  /** What the class form suggests. A class keeps its own copy of name and address. */
  rooms: {
    tribeId: string;
    key: string;
    name: string;
    address: string;
    usedAt: number;
  };
  bookings: {
    classId: string;
    userId: string;
    /** The class's, so that a person's bookings can be found by time. */
    startsAt: number;
    status: 'booked' | 'waitlisted';
    isStaff: Flag;
    /** The class's revision when it was made: the order of the line. */
    turn: number;
    createdAt: number;
  };
  /** Only check-ins that stand. Each keeps what the streak needs, and outlives its tribe. */
  checkIns: {
    /** Tells one tap from another in the same class. Rows are found by class and person. */
    id: string;
    userId: string;
    classId: string | null;
    tribeId: string | null;
    at: number;
    receivedAt: number;
    /** The latest tap or addition that found them in already; 0 if there was none. */
    affirmedAt: Generated<number>;
    source: 'self' | 'manual';
    startsAt: number;
    week: string;
    date: string;
    discipline: string;
    isStaff: Flag;
    walkIn: Flag;
    /** A walk-in's tap that arrived after the window: it opens no photos. */
    unconfirmed: Flag;
    /** Once set, the tap cannot be undone. */
    photosSeen: Generated<Flag>;
    reaction: Reaction | null;
  };
  /** Staff's manual changes, and undone taps under the tap's own id. */
  attendanceChanges: {
    classId: string;
    id: string;
    userId: string;
    action: 'add' | 'remove' | 'undo';
    reason: string;
    byUserId: string | null;
    /** It arrived after a later act, and is only a record. */
    overruled: Flag;
    at: number;
    /** The class's revision when it arrived, which orders changes with the same `at`. */
    turn: number;
  };
}
