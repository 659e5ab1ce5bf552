import {z} from 'zod';
import {NOTICE_KINDS} from '../messages/all';
import {instant, listOf, pageQuery} from './fields';
import type {RouteSpecs} from './route';

const notice = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  params: z
    .record(z.string(), z.string())
    .describe("Fills the kind's title and body"),
  subject: z
    .string()
    .nullable()
    .describe("A class's id for its photos, or a month for its summary"),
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
    response: listOf(notice),
  },
  'POST /me/notices/read': {
    summary: 'Mark my inbox as read',
    access: 'signedIn',
  },
} as const satisfies RouteSpecs;
