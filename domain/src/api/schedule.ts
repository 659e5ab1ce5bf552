import {z} from 'zod';
import {REACTIONS} from '../checkIn';
import {limits} from '../limits';
import {CLASS_STATUSES} from '../schedule';
import {
  date,
  instant,
  instantInput,
  line,
  listOf,
  pageQuery,
  wallClock,
  wholeNumber,
} from './fields';
import {issue} from './issues';
import type {RouteSpecs} from './route';

const classCounts = z.object({
  revision: z
    .int()
    .describe('Rises with each change, so that a late event can be ignored'),
  placesLeft: z.int(),
  bookedCount: z.int(),
  waitingCount: z.int(),
  checkedInCount: z.int(),
});
export type ClassCounts = z.output<typeof classCounts>;

export const classSession = classCounts.extend({
  id: z.string(),
  tribeId: z.string(),
  seriesId: z.string().nullable(),
  discipline: z.string(),
  room: z.string(),
  startsAt: instant,
  timezone: z.string(),
  durationMin: z.int(),
  capacity: z.int(),
  status: z.enum(CLASS_STATUSES),
  cancelledAt: instant.nullable(),
  myBooking: z.enum(['booked', 'waitlisted']).nullable(),
  waitlistPosition: z.int().nullable(),
  checkedIn: z.boolean().describe('Whether the caller has checked in'),
  myCheckIn: z
    .object({
      id: z.string(),
      at: instant,
      undoable: z.boolean().describe('While the window is open'),
      reaction: z.enum(REACTIONS).nullable(),
    })
    .nullable(),
});
export type ClassSession = z.output<typeof classSession>;

const classDetails = z.object({
  discipline: line(limits.discipline),
  room: line(limits.room),
  localStart: wallClock.describe("On the tribe's wall clock"),
  durationMin: wholeNumber(limits.classMinutes),
  capacity: wholeNumber(limits.capacity),
});
export type ClassDetails = z.output<typeof classDetails>;

const scope = z.enum(['this', 'following']).default('this');
export type SeriesScope = z.output<typeof scope>;

const classQuery = pageQuery.extend({
  from: instantInput
    .optional()
    .describe(
      'Included; by default, the classes whose window may still be open',
    ),
  to: instantInput.optional().describe('Included'),
});
export type ClassQuery = z.output<typeof classQuery>;

export const scheduleRoutes = {
  'GET /me/classes': {
    summary: 'The classes of all my tribes, earliest first',
    access: 'signedIn',
    query: classQuery,
    response: listOf(classSession),
  },
  'GET /tribes/:id/classes': {
    summary: "A tribe's classes, earliest first",
    access: {needs: 'member'},
    table: 'tribes',
    query: classQuery,
    response: listOf(classSession),
  },
  'POST /tribes/:id/classes': {
    summary: 'Add a class, once or weekly; answers with the first',
    access: {needs: 'schedule'},
    table: 'tribes',
    repeat: 'once',
    body: classDetails.extend({
      room: line(limits.room).default(''),
      repeatWeekly: z.boolean().default(false),
    }),
    response: classSession,
    status: 201,
  },
  'POST /tribes/:id/cancel-dates': {
    summary:
      'Cancel every class that has not started between two dates, both included',
    access: {needs: 'schedule'},
    table: 'tribes',
    repeat: 'once',
    body: z.object({from: date, to: date}).refine(({from, to}) => from <= to, {
      path: ['to'],
      error: issue('beforeFirstDay'),
    }),
    response: z.object({cancelled: z.int()}),
  },
  'GET /classes/:id': {
    summary: 'One class',
    access: {needs: 'member'},
    table: 'classes',
    response: classSession,
  },
  'PATCH /classes/:id': {
    summary: 'Edit this class, or this and all following',
    access: {needs: 'schedule'},
    table: 'classes',
    body: classDetails.partial().extend({scope}),
    response: classSession,
  },
  'POST /classes/:id/cancel': {
    summary: 'Cancel this class, or this and all following',
    access: {needs: 'schedule'},
    table: 'classes',
    repeat: 'harmless',
    body: z.object({scope}),
    response: classSession,
  },
} as const satisfies RouteSpecs;
