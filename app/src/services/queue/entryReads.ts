import type {Stale} from '../reread';

/** The reads that a check-in or a workout makes stale. */
export const ENTRY_READS: readonly Stale[] = [
  'GET /me/progress',
  'GET /me/progress/month',
];
