import {z} from 'zod';
import {CELEBRATION_KINDS, communityLimits} from '../community';
import {
  id,
  instant,
  line,
  listOf,
  pageQuery,
  paragraph,
  wallClock,
  wholeNumber,
} from './fields';
import {issue} from './issues';
import {mix} from './mixes';
import type {RouteSpecs} from './route';

const poll = z.object({
  id: z.string(),
  question: z.string(),
  options: z.array(z.string()),
  closesAt: instant,
  myVote: z.int().nullable(),
  votes: z
    .array(z.int())
    .nullable()
    .describe(
      'For each option. Null until the caller votes or the poll closes, except with the `community` flag',
    ),
});
export type Poll = z.output<typeof poll>;

const celebration = z.object({
  kind: z.enum(CELEBRATION_KINDS),
  name: z.string().describe("The person's, or the tribe's on its anniversary"),
  detail: z
    .string()
    .describe("The facts as text: years, weeks, a trophy's title or a month"),
  facts: z
    .object({
      count: z.int().describe("An anniversary's years, or a streak's weeks"),
      trophy: z.string().describe("A trophy's code"),
      month: z.string().describe('Of a student of the month'),
    })
    .partial(),
});
export type Celebration = z.output<typeof celebration>;

const post = z.object({
  id: z.string(),
  tribeId: z.string(),
  shownAt: instant,
  celebration: celebration.optional(),
  poll: poll.optional(),
  mix: mix.optional(),
});
export type Post = z.output<typeof post>;

const message = z.object({
  id: z.string(),
  tribeId: z.string(),
  fromUserId: z.string(),
  fromName: z.string(),
  toName: z
    .string()
    .nullable()
    .describe('Null for a request, which goes to the staff'),
  body: z.string(),
  sentAt: instant,
  status: z.enum(['open', 'answered']).nullable().describe('Of a request'),
  inAnswerTo: z.string().nullable().describe("The request's text"),
});
export type Message = z.output<typeof message>;

const request = message.extend({
  answers: z
    .array(message.pick({id: true, fromName: true, body: true, sentAt: true}))
    .describe('Oldest first'),
});

export type MemberRequest = z.output<typeof request>;

const {options, option, question} = communityLimits;
const sending = {
  body: z.object({body: paragraph(communityLimits.message)}),
  response: z.object({id: z.string()}),
  status: 201,
} as const;
const messaging = {needs: 'community', feature: 'messages'} as const;

export const communityRoutes = {
  'GET /me/feed': {
    summary: 'Celebrations, polls and playlists of my tribes, newest first',
    access: 'signedIn',
    query: pageQuery.extend({tribeId: id.optional()}),
    response: listOf(post),
  },
  'GET /tribes/:id/polls': {
    summary: "A tribe's polls with their results, latest closing first",
    access: {needs: 'community', feature: 'polls'},
    table: 'tribes',
    query: pageQuery,
    response: listOf(poll),
  },
  'POST /tribes/:id/polls': {
    summary: "Start a poll, which closes at a time on the tribe's clock",
    access: {needs: 'community', feature: 'polls'},
    table: 'tribes',
    repeat: 'once',
    body: z.object({
      question: line(question),
      options: z
        .array(line(option))
        .min(options.min)
        .max(options.max)
        .refine(
          all =>
            new Set(all.map(text => text.toLowerCase())).size === all.length,
          issue('optionsRepeat'),
        ),
      localClose: wallClock,
    }),
    response: z.object({id: z.string()}),
    status: 201,
  },
  'GET /polls/:id': {
    summary: 'One poll',
    access: {needs: 'member'},
    table: 'polls',
    response: poll,
  },
  'PUT /polls/:id/vote': {
    summary: 'Vote, or change my vote',
    access: {needs: 'member', feature: 'polls'},
    table: 'polls',
    body: z.object({optionIndex: wholeNumber({min: 0, max: options.max - 1})}),
  },
  'DELETE /polls/:id': {
    summary: 'Delete a poll and its votes',
    access: {needs: 'community'},
    table: 'polls',
  },
  'GET /me/messages': {
    summary: 'Requests, answers and messages from or to me, newest first',
    access: 'signedIn',
    query: pageQuery,
    response: listOf(message),
  },
  'GET /tribes/:id/requests': {
    summary: "Members' requests, newest first",
    access: messaging,
    table: 'tribes',
    query: pageQuery,
    response: listOf(request).extend({openCount: z.int()}),
  },
  'POST /tribes/:id/requests': {
    summary: 'Send a request to the staff',
    access: {needs: 'member', feature: 'messages'},
    table: 'tribes',
    repeat: 'once',
    ...sending,
  },
  'POST /messages/:id/answer': {
    summary: 'Answer a request',
    access: messaging,
    table: 'messages',
    repeat: 'once',
    ...sending,
  },
  'POST /memberships/:id/messages': {
    summary: 'Send a member a personal message',
    access: messaging,
    table: 'memberships',
    repeat: 'once',
    ...sending,
  },
  'PUT /memberships/:id/student-of-the-month': {
    summary: "Name this month's student, in place of any named before",
    access: {needs: 'community', feature: 'studentOfMonth'},
    table: 'memberships',
  },
  'GET /tribes/:id/student-of-the-month': {
    summary: "This month's student",
    access: {needs: 'community', feature: 'studentOfMonth'},
    table: 'tribes',
    response: z.object({name: z.string().nullable()}),
  },
  'GET /tribes/:id/referrals': {
    summary: 'How many came through the referral link',
    access: {needs: 'owner', feature: 'referrals'},
    table: 'tribes',
    response: z.object({joined: z.int(), waiting: z.int()}),
  },
} as const satisfies RouteSpecs;
