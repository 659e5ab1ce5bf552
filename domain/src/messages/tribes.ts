import type {Messages} from './message';

export const tribes = {
  errors: {
    code_not_found: {status: 404, message: 'Code not found'},
    tribe_full: {status: 409, message: 'Tribe is full'},
    too_many_tribes: {
      status: 409,
      message:
        'You are in as many tribes as one account can be. Leave one first.',
    },
    owns_tribes: {
      status: 409,
      message: 'Transfer or delete the tribe that you own first.',
    },
    not_pending: {
      status: 409,
      message: 'That person is no longer waiting for approval.',
    },
    not_coinstructor: {
      status: 409,
      message: 'That person is not a co-instructor.',
    },
  },
  notices: {
    member_approved: {
      title: 'Welcome to {{tribe}}',
      body: 'You are in. Book your first class.',
      opens: 'today',
    },
    member_removed: {
      title: 'You are no longer in {{tribe}}',
      body: 'Your bookings there are cancelled. Your streak and trophies stay.',
      opens: 'profile',
    },
  },
} as const satisfies Messages;
