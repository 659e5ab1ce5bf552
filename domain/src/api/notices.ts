import {z} from 'zod';
import {NOTICE_KINDS} from '../messages/all';
import {instant, listOf, pageQuery} from './fields';
import type {RouteSpecs} from './route';

export const classFacts = z.object({
  id: z.string(),
  discipline: z.string(),
  startsAt: instant,
  durationMin: z.int(),
  room: z.string(),
  title: z.string().optional(),
  teacher: z.string().optional(),
  address: z.string().optional(),
});
export type ClassFacts = z.output<typeof classFacts>;

const facts = z
  .object({
    tribe: z.string().describe("The tribe's name"),
    timezone: z.string().describe("The tribe's"),
    name: z.string().describe('Of the person whom it is about'),
    classes: z.array(classFacts),
    before: z.array(classFacts).describe('The classes before a change'),
    reason: z.string(),
    question: z.string(),
    discipline: z.string(),
    date: z.string(),
    month: z.string(),
    year: z.int(),
    years: z.int(),
    classCount: z.int(),
    disciplineCount: z.int(),
  })
  .partial();
export type NoticeFacts = z.output<typeof facts>;

const notice = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  params: z
    .record(z.string(), z.string())
    .describe("The facts as English text, to fill the kind's title and body"),
  facts: facts
    .nullable()
    .describe('Null for an old notice that has only its `params`'),
  subject: z
    .string()
    .nullable()
    .describe(
      'What it is about: a month, or the id of a class, poll, photo, message or offered tribe',
    ),
  tribeId: z.string().nullable(),
  createdAt: instant,
  read: z.boolean(),
});
export type Notice = z.output<typeof notice>;

export const noticeRoutes = {
  'GET /me/notices': {
    summary: 'My inbox, latest first',
    access: 'signedIn',
    query: pageQuery,
    response: listOf(notice),
  },
  'POST /me/notices/deliver': {
    summary:
      'Take the notices that no device has shown yet, earliest first; each comes once',
    access: 'signedIn',
    repeat: 'harmless',
    response: listOf(notice),
  },
  'POST /me/notices/read': {
    summary: 'Mark my inbox as read',
    access: 'signedIn',
    repeat: 'harmless',
  },
} as const satisfies RouteSpecs;
