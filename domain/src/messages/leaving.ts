import type {Messages} from './message';

export const leaving = {
  errors: {
    no_transfer: {status: 409, message: 'That offer is no longer open.'},
  },
  notices: {
    transfer_offered: {
      title: '{{name}} offers you {{tribe}}',
      body: 'Accept it to become its owner.',
      opens: 'offer',
    },
    transfer_accepted: {
      title: '{{name}} now owns {{tribe}}',
      body: 'You stay in the tribe as a student.',
      opens: 'profile',
    },
    transfer_declined: {
      title: '{{name}} declined {{tribe}}',
      body: 'You are still its owner.',
      opens: 'profile',
    },
    tribe_deleted: {
      title: '{{tribe}} has closed',
      body: 'Its classes and your bookings there are cancelled. Your streak and trophies stay.',
      opens: 'profile',
      mail: true,
    },
  },
} as const satisfies Messages;
