import type {Messages} from './message';

export const billing = {
  errors: {
    store_not_set_up: {
      status: 422,
      message: 'This server is not set up for purchases from that store.',
    },
    receipt_invalid: {
      status: 422,
      message:
        'The store did not confirm that purchase. Your plan is unchanged.',
    },
    receipt_taken: {
      status: 409,
      message: 'That purchase belongs to another account. Sign in to that one.',
    },
  },
  notices: {},
} as const satisfies Messages;
