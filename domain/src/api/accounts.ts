import {z} from 'zod';
import {DEFAULT_WEEKLY_GOAL, limits} from '../limits';
import {isAscii} from '../text';
import {
  anyEmail,
  date,
  email,
  instant,
  line,
  timezone,
  wholeNumber,
} from './fields';
import {issue} from './issues';
import type {RouteSpecs} from './route';
import {myTribe, planState} from './tribes';

const {min, max} = limits.password;
const anyPassword = z.string().max(max).normalize('NFC');
const newPassword = anyPassword.min(min);
const linkToken = z.string().trim().max(200);

const newcomer = z.object({
  name: line(limits.name),
  birthday: date.nullish(),
  timezone: timezone.default('UTC'),
  weeklyGoal: wholeNumber(limits.weeklyGoal).default(DEFAULT_WEEKLY_GOAL),
});
export type Newcomer = z.output<typeof newcomer>;

const signedIn = z.object({
  token: z.string(),
  user: z.object({id: z.string()}),
});

const me = planState.extend({
  id: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  name: z.string(),
  birthday: z.string().nullable(),
  avatarId: z.string().nullable(),
  weeklyGoal: z.int().describe('The latest choice, which may start next week'),
  homeZone: z.string().describe('The zone of "this week" and "today"'),
  prefersNoPhotos: z.boolean(),
  celebrated: z.boolean(),
  createdAt: instant,
  unreadNotices: z.int(),
  tribes: z
    .array(myTribe)
    .describe('Where the person is active, first joined first'),
  applications: z.array(
    z.object({
      membershipId: z.string(),
      tribeName: z.string(),
      status: z.enum(['pending', 'rejected']),
    }),
  ),
});
export type Me = z.output<typeof me>;

export const accountRoutes = {
  'GET /server': {
    summary: 'What this server is set up to do',
    access: 'public',
    response: z.object({publicUrl: z.string(), mailConfigured: z.boolean()}),
  },
  'POST /auth/sign-up': {
    summary: 'Open an account and mail a confirmation link',
    access: 'public',
    repeat: 'never',
    body: newcomer.extend({email, password: newPassword}),
    response: signedIn,
    status: 201,
  },
  'POST /auth/sign-in': {
    summary: 'Sign in with a password',
    access: 'public',
    repeat: 'never',
    body: z.object({
      email: anyEmail.refine(isAscii, issue('emailLetters')),
      password: anyPassword,
    }),
    response: signedIn,
  },
  'POST /auth/sign-out': {
    summary: 'End this sign-in',
    access: 'signedIn',
    repeat: 'harmless',
  },
  'POST /auth/magic-link': {
    summary:
      'Mail a link that signs in or signs up; the reply is the same for any address',
    access: 'public',
    repeat: 'never',
    body: z.object({email, resetPassword: z.boolean().default(false)}),
    response: z.object({mailConfigured: z.boolean()}),
    status: 202,
  },
  'POST /auth/magic-link/redeem': {
    summary:
      'Sign in with a link; a new address without `newcomer` gets `name_required` and keeps its link',
    access: 'public',
    repeat: 'never',
    body: z.object({token: linkToken, newcomer: newcomer.optional()}),
    response: signedIn.extend({
      offerPassword: z.boolean(),
      passwordErased: z
        .boolean()
        .describe(
          'It was set before the address was confirmed, perhaps by someone else',
        ),
    }),
  },
  'GET /me': {
    summary: 'My account and tribes',
    access: 'signedIn',
    response: me,
  },
  'PATCH /me': {
    summary: 'Change my details; a new weekly goal starts next week',
    access: 'signedIn',
    body: z
      .object({
        name: line(limits.name),
        birthday: date.nullable(),
        weeklyGoal: wholeNumber(limits.weeklyGoal),
        prefersNoPhotos: z.boolean(),
        celebrated: z.boolean(),
      })
      .partial(),
    response: me,
  },
  'PUT /me/password': {
    summary:
      'Set a password and end my other sign-ins; just after a magic link the current one is not needed',
    access: 'signedIn',
    body: z.object({
      password: newPassword,
      currentPassword: anyPassword.optional(),
    }),
  },
  'POST /me/email-change': {
    summary:
      'Mail a link that makes this my address; just after a magic link no password is needed',
    access: 'signedIn',
    repeat: 'once',
    body: z.object({email, currentPassword: anyPassword.optional()}),
  },
  'POST /me/email-confirmation': {
    summary: 'Mail the confirmation link again',
    access: 'signedIn',
    repeat: 'once',
  },
  'POST /me/email-confirmation/redeem': {
    summary: 'Confirm my address, or my new one, with the mailed token',
    access: 'signedIn',
    repeat: 'harmless',
    body: z.object({token: linkToken}),
  },
} as const satisfies RouteSpecs;
