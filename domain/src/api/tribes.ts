import {z} from 'zod';
import {CODE_LENGTH, codesIn} from '../codes';
import {limits} from '../limits';
import {MEMBERSHIP_STATUSES, ROLES} from '../permissions';
import {PLANS} from '../plans';
import {disciplineKey} from '../text';
import {instant, line, timezone} from './fields';
import {issue} from './issues';
import type {RouteSpecs} from './route';

export const planState = z.object({
  plan: z.enum(PLANS),
  highestPlan: z
    .enum(PLANS)
    .describe('What it stored stays readable after a lapse'),
});

const flag = z.boolean().default(false);
export const permissions = z.object({
  attendance: flag,
  fees: flag,
  members: flag,
  community: flag,
  schedule: flag,
});

export const myTribe = planState.extend({
  id: z.string(),
  name: z.string(),
  disciplines: z.array(z.string()),
  timezone: z.string(),
  membershipId: z.string(),
  role: z.enum(ROLES),
  permissions,
  joinedAt: instant,
  frozen: z
    .boolean()
    .describe("Beyond the owner's plan: takes no new classes or members"),
  inviteCode: z.string().nullable().describe('With the `members` flag'),
  pendingCount: z.int().nullable().describe('With the `members` flag'),
});
export type MyTribe = z.output<typeof myTribe>;

export const membershipState = z.object({
  id: z.string(),
  tribeId: z.string(),
  status: z.enum(MEMBERSHIP_STATUSES),
});
export type MembershipState = z.output<typeof membershipState>;

const withoutRepeats = (names: string[]): string[] =>
  names.filter(
    (name, index) =>
      names.findIndex(other => disciplineKey(other) === disciplineKey(name)) ===
      index,
  );

const tribeDetails = z.object({
  name: line(limits.tribeName),
  disciplines: z
    .array(line(limits.discipline))
    .min(limits.disciplinesPerTribe.min, issue('noneChosen'))
    .max(
      limits.disciplinesPerTribe.max,
      issue('tooManyChosen', {max: limits.disciplinesPerTribe.max}),
    )
    .transform(withoutRepeats),
});

const LONGEST_PASTE = 2000;

export const tribeRoutes = {
  'POST /tribes': {
    summary: 'Create a tribe; a second one needs Pro',
    access: 'signedIn',
    repeat: 'once',
    body: tribeDetails.extend({timezone}),
    response: z.object({id: z.string(), inviteCode: z.string()}),
    status: 201,
  },
  'PATCH /tribes/:id': {
    summary: 'Rename a tribe or change its disciplines',
    access: {needs: 'owner'},
    table: 'tribes',
    body: tribeDetails.partial(),
  },
  'POST /tribes/join': {
    summary:
      "Join with a student's code (pending) or a co-instructor's (active at once)",
    access: 'signedIn',
    repeat: 'once',
    body: z.object({
      code: z
        .string()
        .max(LONGEST_PASTE)
        .check(({value, issues}) => {
          const [first, second] = codesIn(value);
          if (second)
            issues.push({
              code: 'custom',
              message: issue('twoCodes', {first, second}),
              input: value,
            });
        })
        .overwrite(text => codesIn(text)[0])
        .min(1)
        .max(40, issue('code', {length: CODE_LENGTH}))
        .describe('Or the invitation link, or a message that holds the code'),
      referral: z
        .boolean()
        .default(false)
        .describe("Came by the owner's referral link"),
    }),
    response: membershipState.extend({tribeName: z.string()}),
    status: 201,
  },
  'POST /tribes/:id/invite-code': {
    summary: 'Replace the invitation code',
    access: {needs: 'members'},
    table: 'tribes',
    repeat: 'once',
    response: z.object({inviteCode: z.string()}),
  },
} as const satisfies RouteSpecs;
