import type {Messages} from './message';

export const general = {
  errors: {
    invalid_input: {status: 400, message: 'Some of that is not valid.'},
    unauthorized: {status: 401, message: 'Please sign in again.'},
    permission_denied: {
      status: 403,
      message: 'You do not have permission for that in this tribe.',
    },
    plan_required: {status: 403, message: 'That needs a higher plan.'},
    not_found: {status: 404, message: 'Not found. It may have been removed.'},
    too_large: {status: 413, message: 'That is too large to send.'},
    unsupported_type: {
      status: 415,
      message: 'That kind of content is not accepted here.',
    },
    too_many_requests: {
      status: 429,
      message: 'Too many tries. Wait a few minutes and try again.',
    },
    too_many_today: {
      status: 429,
      message: 'Too many changes for one day. Try again tomorrow.',
    },
    internal_error: {
      status: 500,
      message: 'Something went wrong on the server. Try again.',
    },
    unavailable: {
      status: 503,
      message: 'The server cannot do that right now. Try again in a moment.',
    },
  },
  notices: {
    server_restored: {
      title: 'Group Fitness went back to a backup',
      body: 'What was saved since {{day}} may be missing, so check your bookings. Everyone was signed out, and calendar links and public profiles were switched off: you can switch yours on again in Profile. If you have changed your password since, change it again.',
      opens: 'profile',
      mail: true,
    },
  },
} as const satisfies Messages;

/** Takes the place of the usual words for `unavailable`. */
export const DISK_FULL =
  'The server cannot save, because its disk is full or failing. Tell whoever runs it.';

export const DATABASE_DAMAGED =
  "The server's database is damaged. Tell whoever runs it.";
