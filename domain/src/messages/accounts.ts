import type {Messages} from './message';

export const accounts = {
  errors: {
    wrong_credentials: {
      status: 401,
      message: 'That email and password do not match.',
    },
    wrong_password: {
      status: 403,
      message: 'That is not your current password.',
    },
    email_taken: {
      status: 409,
      message: 'That email already has an account. Sign in instead.',
    },
    link_expired: {
      status: 410,
      message: 'That link has expired or was already used. Ask for a new one.',
    },
    wrong_account: {
      status: 403,
      message:
        'That link is for another account. Sign in with the address it was sent to.',
    },
    name_required: {
      status: 422,
      message: 'Tell us your name to open your account.',
    },
  },
  notices: {},
} as const satisfies Messages;
