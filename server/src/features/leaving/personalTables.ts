import {PROFILE_SWITCHES} from '@group-fitness/domain/publicProfile';
import type {Tables} from '../../platform/database/tables/all';

// What the data download holds. A test fails for a table or column that is named nowhere here.
type Columns<Table extends keyof Tables> = (keyof Tables[Table] & string)[];

export interface Personal<Table extends keyof Tables> {
  /** The columns that make a row the person's own, or addressed to them. */
  whose: Columns<Table>;
  shown: Columns<Table>;
  /** Shown as ISO 8601, or as null for 0. */
  instants?: Columns<Table>;
  /** What would open something, and who reported the person. */
  withheld?: Columns<Table>;
}

const whose: 'userId'[] = ['userId'];

export const PERSONAL_TABLES: {
  [Table in keyof Tables]: Personal<Table> | 'leftOut';
} = {
  users: {
    whose: ['id'],
    shown: [
      'id',
      'email',
      'emailConfirmed',
      'name',
      'searchName',
      'birthday',
      'avatarId',
      'weeklyGoal',
      'signUpZone',
      'firstTribeZone',
      'prefersNoPhotos',
      'celebrated',
    ],
    instants: ['proUntil', 'eliteUntil', 'createdAt'],
    withheld: ['passwordHash'],
  },
  sessions: {
    whose,
    shown: ['userId'],
    instants: ['lastUsedAt', 'mayResetUntil', 'passwordSetAt'],
    withheld: ['tokenHash'],
  },
  emailChanges: {
    whose,
    shown: ['userId', 'email'],
    instants: ['expiresAt'],
    withheld: ['tokenHash'],
  },
  privateLinks: {whose, shown: ['userId', 'kind'], withheld: ['token']},
  doneWrites: {
    whose,
    shown: ['id', 'userId', 'request'],
    instants: ['doneAt'],
    withheld: ['bodyHash', 'answer'],
  },
  tribes: {
    whose: ['ownerId'],
    shown: [
      'id',
      'ownerId',
      'name',
      'disciplines',
      'timezone',
      'inheritedPlan',
      'lastClassId',
    ],
    instants: ['createdAt', 'deletedAt'],
    withheld: ['inviteCode'],
  },
  memberships: {
    whose,
    shown: [
      'id',
      'tribeId',
      'userId',
      'role',
      'status',
      'permissions',
      'referredBy',
    ],
    instants: ['requestedAt', 'joinedAt'],
  },
  pastMemberships: {
    whose: ['membershipId'],
    shown: ['membershipId'],
    instants: ['joinedAt', 'leftAt'],
  },
  transfers: {whose, shown: ['tribeId', 'userId'], instants: ['joinedAt']},
  notices: {
    whose,
    shown: [
      'id',
      'userId',
      'tribeId',
      'aboutUserId',
      'kind',
      'facts',
      'subject',
      'delivered',
      'read',
      'mailDue',
    ],
    instants: ['createdAt'],
  },
  bookings: {
    whose,
    shown: ['classId', 'userId', 'status', 'isStaff', 'turn'],
    instants: ['startsAt', 'createdAt'],
  },
  checkIns: {
    whose,
    shown: [
      'id',
      'userId',
      'classId',
      'tribeId',
      'source',
      'week',
      'date',
      'discipline',
      'isStaff',
      'walkIn',
      'unconfirmed',
      'photosSeen',
      'reaction',
    ],
    instants: ['at', 'receivedAt', 'affirmedAt', 'startsAt'],
  },
  attendanceChanges: {
    whose,
    shown: [
      'classId',
      'id',
      'userId',
      'action',
      'reason',
      'byUserId',
      'overruled',
      'turn',
    ],
    instants: ['at'],
  },
  workouts: {
    whose,
    shown: [
      'id',
      'userId',
      'date',
      'week',
      'discipline',
      'durationMin',
      'standsFor',
    ],
    instants: ['receivedAt'],
  },
  deletedWorkouts: {whose, shown: ['userId', 'id']},
  weeklyGoals: {whose, shown: ['userId', 'fromWeek', 'goal']},
  weekTotals: {whose, shown: ['userId', 'week', 'run', 'best', 'classes']},
  userTrophies: {whose, shown: ['userId', 'code'], instants: ['unlockedAt']},
  photos: {
    whose: ['postedBy'],
    shown: ['id', 'tribeId', 'classId', 'postedBy', 'width', 'height'],
    instants: ['postedAt', 'expiresAt', 'reportedAt'],
    withheld: ['storagePath', 'reportedBy'],
  },
  publicProfiles: {
    whose,
    shown: ['userId', ...PROFILE_SWITCHES],
    instants: ['sharedAt'],
  },
  planGrants: {whose, shown: ['userId', 'plan'], instants: ['expiresAt']},
  subscriptions: {
    whose,
    shown: ['userId', 'plan', 'store', 'storeProductId', 'periodStart', 'asOf'],
    instants: ['expiresAt', 'graceUntil', 'recheckAt'],
    withheld: ['reference'],
  },
  fees: {
    whose,
    shown: [
      'id',
      'tribeId',
      'membershipId',
      'userId',
      'amountMinor',
      'currency',
      'period',
      'status',
      'note',
    ],
  },
  votes: {whose, shown: ['pollId', 'userId', 'optionIndex']},
  posts: {
    whose,
    shown: [
      'id',
      'tribeId',
      'occasion',
      'celebration',
      'userId',
      'fact',
      'pollId',
      'mixId',
    ],
    instants: ['shownAt'],
  },
  messages: {
    whose: ['fromUserId', 'toUserId'],
    shown: [
      'id',
      'tribeId',
      'fromUserId',
      'toUserId',
      'requestId',
      'answered',
      'body',
    ],
    instants: ['sentAt'],
  },
  blocks: {whose, shown: ['userId', 'blockedUserId']},
  messageReports: {
    whose,
    shown: ['messageId', 'userId'],
    instants: ['reportedAt'],
  },

  // These hold sign-in links, or only digests.
  mails: 'leftOut',
  mailedLinks: 'leftOut',
  throttles: 'leftOut',
  // These are a tribe's or the server's, and name nobody.
  staffInvites: 'leftOut',
  classSeries: 'leftOut',
  classes: 'leftOut',
  skippedWeeks: 'leftOut',
  closures: 'leftOut',
  rooms: 'leftOut',
  mixes: 'leftOut',
  polls: 'leftOut',
  mornings: 'leftOut',
  migrations: 'leftOut',
  clockRuns: 'leftOut',
  origin: 'leftOut',
  commandSignals: 'leftOut',
};
