import type {Generated} from 'kysely';
import type {Flag} from '../values';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    emailConfirmed: Generated<Flag>;
    passwordHash: string | null;
    name: string;
    searchName: string;
    birthday: string | null;
    avatarId: string | null;
    /** The latest choice. */
    weeklyGoal: number;
    signUpZone: string;
    firstTribeZone: string | null;
    prefersNoPhotos: Generated<Flag>;
    celebrated: Generated<Flag>;
    /** These two cache the person's subscriptions and grants. */
    proUntil: Generated<number>;
    eliteUntil: Generated<number>;
    createdAt: number;
  };
  /** One for each sign-in. */
  sessions: {
    tokenHash: string;
    userId: string;
    lastUsedAt: number;
    /** Until then, having come by magic link stands in for the current password. */
    mayResetUntil: number;
    /** When this sign-in last set the password; 0 if it never has. */
    passwordSetAt: Generated<number>;
  };
  mailedLinks: {
    tokenHash: string;
    email: string;
    purpose: 'signIn' | 'resetPassword' | 'confirm';
    expiresAt: number;
  };
  /** The address that someone asked to move to. It stays after its link is used, so that a repeat succeeds. */
  emailChanges: {
    userId: string;
    email: string;
    tokenHash: string;
    expiresAt: number;
  };
  /** Addresses that work without signing in. Not hashed, since the app shows them again. */
  privateLinks: {
    token: string;
    userId: string;
    kind: 'calendar' | 'publicProfile';
  };
  throttles: {key: string; count: number; resetsAt: number};
  /** Mail not yet handed over. */
  mails: {
    id: string;
    userId: string | null;
    recipient: string;
    subject: string;
    body: string;
    /** Someone is waiting for it, so it queues behind no other kind. */
    hasLink: Generated<Flag>;
    attempts: Generated<number>;
    nextAttemptAt: number;
    expiresAt: number;
  };
}
