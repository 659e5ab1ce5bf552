// How much one account or tribe can pile up. Each is well above what a large studio uses.

export const CEILINGS = {
  /** Of a tribe, that have not ended. */
  weekly_classes: 300,
  /** Of a tribe, from a week ago on. */
  classes: 20_000,
  /** Of a tribe, from a week ago on. */
  closures: 200,
  mixes: 1000,
  polls: 2000,
  fees: 500_000,
  /** Of a tribe, that have not expired. */
  photos: 1000,
  /** Of a tribe, that are still open. */
  staff_invites: 100,
  /** Of a person, for classes to come. */
  bookings: 500,
  /** A person's check-ins and workouts in one week. */
  sessions: 200,
  /** Undone taps and changes by hand, of one person in one class. */
  corrections: 100,
  /** From one person in 24 hours. */
  messages: 500,
  /** To one request. */
  answers: 50,
  /** Of a person, on one server. */
  sockets: 30,
} as const;

export type Ceiling = keyof typeof CEILINGS;

/** Above a full roll call of the largest tribe, synced at once. */
export const WRITES_PER_MINUTE = 5000;
export const WRITES_PER_DAY = 20_000;
export const UPLOADS_AT_ONCE = 40;

/** Past these, the one that was used longest ago gives way. */
export const SIGN_INS_KEPT = 100;
export const ROOMS_KEPT = 200;
