// The bounds that forms and the server both enforce. A feature's own numbers
// sit beside its rules.
export const limits = {
  name: {min: 1, max: 80},
  email: {min: 3, max: 254},
  password: {min: 8, max: 256},
  weeklyGoal: {min: 1, max: 7},
  tribeName: {min: 1, max: 60},
  discipline: {min: 1, max: 40},
  disciplinesPerTribe: {min: 1, max: 20},
  room: {min: 0, max: 60},
  classTitle: {min: 0, max: 60},
  teacher: {min: 0, max: 80},
  address: {min: 0, max: 200},
  classNote: {min: 0, max: 500},
  cancelReason: {min: 0, max: 200},
  classMinutes: {min: 5, max: 480},
  capacity: {min: 1, max: 2000},
  reason: {min: 1, max: 200},
  search: {min: 0, max: 80},
  pageSize: {min: 1, max: 500},
} as const;

export interface Bounds {
  min: number;
  max: number;
}

export const DEFAULT_WEEKLY_GOAL = 3;
export const DEFAULT_PAGE_SIZE = 100;
export const EARLIEST_BIRTHDAY = '1900-01-01';

/** Tribes that one person can belong to, or wait for, at once. */
export const MAX_MEMBERSHIPS = 50;

export const MAGIC_LINK_MINUTES = 15;
export const CONFIRMATION_LINK_DAYS = 7;
export const SIGN_IN_IDLE_DAYS = 90;
export const STAFF_INVITE_DAYS = 7;
