// What a change affects. The server names a topic when it changes something, and the app after its own write.
import type {WatchedRoute} from './api/routes';
import type {Authority} from './permissions';

/** The reads that change for the people concerned (`person`), and for a tribe's members by their authority. */
type Affected = Partial<Record<'person' | Authority, readonly WatchedRoute[]>>;

const CLASSES = [
  'GET /me/classes',
  'GET /tribes/:id/classes',
  'GET /classes/:id',
] as const;
const ROLL = [
  'GET /classes/:id/attendance',
  'GET /classes/:id/attendance-changes',
] as const;
const ATTENDANCE = [...ROLL, 'GET /tribes/:id/attendance-report'] as const;
const RECORDS = [
  'GET /tribes/:id/members',
  'GET /memberships/:id',
  'GET /memberships/:id/attendance',
] as const;
const ALBUMS = [
  'GET /tribes/:id/photos',
  'GET /classes/:id/photo-audience',
] as const;
const PROFILE = [
  'GET /me/public-profile',
  'GET /me/public-profile/preview',
] as const;
const POLL = ['GET /me/feed', 'GET /polls/:id'] as const;
const MIXES = ['GET /tribes/:id/mixes', 'GET /mixes/:id'] as const;
const HONOUR = 'GET /tribes/:id/student-of-the-month';
const REQUESTS = 'GET /tribes/:id/requests';
const OVERVIEW = 'GET /tribes/:id/overview';

export const TOPICS = {
  // One person's own
  account: {person: ['GET /me', 'GET /me/public-profile/preview']},
  inbox: {person: ['GET /me', 'GET /me/notices']},
  myClasses: {person: [...CLASSES, 'GET /classes/:id/attendance']},
  progress: {
    person: [
      'GET /me/progress',
      'GET /me/progress/month',
      'GET /me/public-profile/preview',
    ],
  },
  publicProfile: {person: PROFILE},
  calendar: {person: ['GET /me/calendar']},
  billing: {person: ['GET /me', 'GET /me/billing', ...PROFILE]},
  offers: {person: ['GET /me/transfers']},
  messages: {person: ['GET /me/messages']},
  blocks: {
    person: [
      'GET /me/blocks',
      'GET /me/photos',
      'GET /me/messages',
      REQUESTS,
      OVERVIEW,
    ],
  },

  // What a tribe sees of a person
  name: {
    member: [
      'GET /me/feed',
      'GET /me/fees',
      'GET /me/messages',
      'GET /me/notices',
      'GET /me/transfers',
    ],
    staff: ['GET /tribes/:id/roster'],
    members: RECORDS,
    attendance: ATTENDANCE,
    fees: ['GET /tribes/:id/fees'],
    community: [...ALBUMS, REQUESTS, HONOUR],
    owner: ['GET /tribes/:id/staff'],
  },
  photoWishes: {attendance: ROLL, community: ALBUMS},

  // A tribe's
  tribe: {
    member: [
      'GET /me',
      'GET /me/feed',
      'GET /me/fees',
      'GET /me/notices',
      'GET /me/transfers',
    ],
    fees: ['GET /tribes/:id/fees'],
  },
  plan: {
    member: ['GET /me', ...PROFILE],
    staff: [OVERVIEW],
    members: RECORDS,
    attendance: ROLL,
    fees: ['GET /tribes/:id/fees'],
    community: [...ALBUMS, REQUESTS, HONOUR, 'GET /tribes/:id/polls'],
    owner: ['GET /tribes/:id/referrals'],
  },
  /** The invitation code, and who is waiting for approval. */
  applications: {
    members: ['GET /me', ...RECORDS],
    owner: ['GET /tribes/:id/referrals'],
  },
  /** Who is active, and in which role. Someone who is not shows in no feed, audience or offer. */
  roster: {
    member: ['GET /me/feed', 'GET /me/photos'],
    staff: ['GET /tribes/:id/roster', OVERVIEW],
    members: ['GET /me', ...RECORDS],
    community: [...ALBUMS, REQUESTS, HONOUR],
    owner: [
      'GET /tribes/:id/staff',
      'GET /tribes/:id/referrals',
      'GET /me/transfers',
    ],
  },
  staff: {owner: ['GET /tribes/:id/staff']},
  schedule: {
    member: [...CLASSES, 'GET /me/photos', 'GET /tribes/:id/closures'],
    staff: [OVERVIEW],
    schedule: ['GET /tribes/:id/class-defaults'],
    members: RECORDS,
    attendance: ATTENDANCE,
    community: ALBUMS,
  },
  /** In place of the events of several classes. */
  counts: {member: CLASSES, attendance: ROLL, community: ALBUMS},
  /** For staff alone: other students learn only the count, from the class's event. */
  checkIns: {
    members: [...RECORDS, OVERVIEW],
    attendance: ATTENDANCE,
    community: ALBUMS,
  },
  roll: {attendance: ROLL},
  photos: {person: ['GET /me/photos'], community: [...ALBUMS, OVERVIEW]},
  fees: {person: ['GET /me/fees'], fees: ['GET /tribes/:id/fees', OVERVIEW]},
  mixes: {schedule: MIXES},
  feed: {member: ['GET /me/feed'], community: [HONOUR]},
  polls: {member: POLL, community: ['GET /tribes/:id/polls']},
  /** Results show to those who have voted, and to staff. */
  votes: {person: POLL, community: [...POLL, 'GET /tribes/:id/polls']},
  requests: {community: [REQUESTS, OVERVIEW]},
} as const satisfies Record<string, Affected>;

export type Topic = keyof typeof TOPICS;
export type Watcher = keyof Affected;

/** The topics that concern particular people, and those that concern a tribe. */
export type PersonalTopic = {
  [Name in Topic]: 'person' extends keyof (typeof TOPICS)[Name] ? Name : never;
}[Topic];
export type TribeTopic = {
  [Name in Topic]: keyof (typeof TOPICS)[Name] extends 'person' ? never : Name;
}[Topic];

/** The reads that these topics change, for the watchers that pass `isWatching`. */
export function readsOf(
  topics: readonly Topic[],
  isWatching: (watcher: Watcher) => boolean = () => true,
): WatchedRoute[] {
  const reads = topics.flatMap(topic =>
    Object.entries<readonly WatchedRoute[]>(TOPICS[topic]).flatMap(
      ([watcher, routes]) => (isWatching(watcher as Watcher) ? routes : []),
    ),
  );
  return [...new Set(reads)];
}

/** A class's event carries the new counts for the reads that hold the class. */
export const READS_WITH_COUNTS = TOPICS.myClasses.person;

/** It outdates these, for that class alone. */
export const READS_OF_A_CLASS = [
  'GET /classes/:id/attendance',
  'GET /classes/:id/photo-audience',
] as const satisfies WatchedRoute[];
