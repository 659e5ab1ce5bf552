import {CONFIRMATION_LINK_DAYS, MAGIC_LINK_MINUTES} from '../limits';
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
      message: 'That email already has an account.',
    },
    fresh_link_needed: {
      status: 403,
      message: 'Open a sign-in link first, to show that this account is yours.',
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

/** These go to unconfirmed addresses, so they hold nothing that the sender typed. */
export const LINK_MAILS = {
  signIn: {
    subject: 'Sign in to Group Fitness',
    body: linkMail('sign in', `${MAGIC_LINK_MINUTES} minutes`),
  },
  resetPassword: {
    subject: 'Reset your Group Fitness password',
    body: linkMail(
      'sign in and choose a new password',
      `${MAGIC_LINK_MINUTES} minutes`,
    ),
  },
  confirm: {
    subject: 'Confirm your email for Group Fitness',
    body: linkMail('confirm your address', `${CONFIRMATION_LINK_DAYS} days`),
  },
  changeEmail: {
    subject: 'Confirm your new email for Group Fitness',
    body: linkMail(
      'use this address from now on',
      `${CONFIRMATION_LINK_DAYS} days`,
    ),
  },
};

/** Goes to the address that was given up. */
export const EMAIL_CHANGED_MAIL = {
  subject: 'Your Group Fitness email was changed',
  body: 'Your account now has another address, and this one no longer signs in. If you did not change it, tell whoever runs the server: {{link}}',
};

function linkMail(action: string, lasts: string): string {
  return `Open this link to ${action}:\n\n{{link}}\n\nIt works once, for ${lasts}. If you did not ask for it, ignore this mail.`;
}
