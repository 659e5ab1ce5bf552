import {z} from 'zod';
import {REACTIONS} from '../checkIn';
import {limits} from '../limits';
import {CLASS_STATUSES} from '../schedule';
import {CLASS_FIELDS} from '../timetable';
import {
  clockTime,
  date,
  instant,
  instantInput,
  line,
  listOf,
  pageQuery,
  paragraph,
  wallClock,
  wholeNumber,
} from './fields';
import {issue} from './issues';
import {classFacts} from './notices';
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
  title: z.string(),
  teacher: z.string(),
  room: z.string(),
  address: z.string(),
  note: z.string(),
  startsAt: instant,
  timezone: z.string(),
  durationMin: z.int(),
  capacity: z.int(),
  status: z.enum(CLASS_STATUSES),
  cancelledAt: instant.nullable(),
  cancelReason: z.string(),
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
  title: line(limits.classTitle),
  teacher: line(limits.teacher),
  room: line(limits.room),
  address: line(limits.address).describe("By default, the room's last one"),
  note: paragraph(limits.classNote),
  localStart: wallClock.describe("On the tribe's wall clock"),
  durationMin: wholeNumber(limits.classMinutes),
  capacity: wholeNumber(limits.capacity),
});

const newClass = classDetails
  .partial({title: true, teacher: true, room: true, address: true, note: true})
  .extend({
    repeatWeekly: z.boolean().default(false),
    weekdays: z
      .array(wholeNumber({min: 1, max: 7}))
      .min(1)
      .max(7)
      .optional()
      .describe(
        "1 is Monday. Each gets a series of its own; by default, the first day's",
      ),
    lastDate: date.optional().describe('Included; by default there is no end'),
  });

export type NewClass = z.output<typeof newClass>;

const scope = z.enum(['this', 'following']).default('this');

export type SeriesScope = z.output<typeof scope>;

const classFields = z.array(z.enum(CLASS_FIELDS)).max(CLASS_FIELDS.length);

const classEdit = classDetails
  .extend({
    localStart: wallClock.describe(
      "Only the part that differs from this class's own is a change",
    ),
    localDate: date,
    localTime: clockTime,
    asRule: classFields.describe(
      'With `following`: the fields that later weeks take from this class. By default those given, or with none given, all that differ from the rule',
    ),
  })
  .partial()
  .extend({scope});

export type ClassEdit = z.output<typeof classEdit>;

const preview = z.object({
  next: z
    .array(z.object({startsAt: instant, cancelled: z.boolean()}))
    .describe('The first few classes'),
  closed: z.boolean().describe('The first would newly fall in a closure'),
  clash: classFacts
    .nullable()
    .describe(
      'The first other class that would have the same room at the same time',
    ),
});

export type Preview = z.output<typeof preview>;

const reason = line(limits.cancelReason).default('');

const closure = z.object({
  id: z.string(),
  from: z.string(),
  to: z.string(),
  reason: z.string(),
});

export type Closure = z.output<typeof closure>;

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
    body: newClass,
    response: classSession,
    status: 201,
  },
  'POST /tribes/:id/class-preview': {
    summary: 'What adding this class would do; it saves nothing',
    access: {needs: 'schedule'},
    table: 'tribes',
    repeat: 'harmless',
    body: newClass,
    response: preview,
  },
  'GET /tribes/:id/class-defaults': {
    summary:
      'The rooms used lately with their addresses, and the class that was added last',
    access: {needs: 'schedule'},
    table: 'tribes',
    response: z.object({
      rooms: z.array(z.object({name: z.string(), address: z.string()})),
      lastClass: classSession
        .pick({
          discipline: true,
          startsAt: true,
          durationMin: true,
          capacity: true,
          room: true,
          address: true,
        })
        .nullable(),
    }),
  },
  'POST /tribes/:id/cancel-dates': {
    summary:
      'Store a closure, and cancel every class in it that has not started; both dates are included',
    access: {needs: 'schedule'},
    table: 'tribes',
    repeat: 'once',
    body: z
      .object({from: date, to: date, reason})
      .refine(({from, to}) => from <= to, {
        path: ['to'],
        error: issue('beforeFirstDay'),
      }),
    response: z.object({cancelled: z.int()}),
  },
  'GET /tribes/:id/closures': {
    summary: 'The closures that are not long over, earliest first',
    access: {needs: 'member'},
    table: 'tribes',
    response: listOf(closure),
  },
  'DELETE /closures/:id': {
    summary:
      'Take a closure back, which restores the coming classes that it cancelled',
    access: {needs: 'schedule'},
    table: 'closures',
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
    body: classEdit,
    response: classSession,
  },
  'POST /classes/:id/edit-preview': {
    summary: 'What this edit would do; it saves nothing',
    access: {needs: 'schedule'},
    table: 'classes',
    repeat: 'harmless',
    body: classEdit,
    response: preview.extend({
      differing: classFields.describe(
        'Where this class would differ from its rule',
      ),
      told: z.int().describe('How many people booked or waiting would be told'),
    }),
  },
  'DELETE /classes/:id': {
    summary:
      'Delete this class, or this and all following, if nobody booked or came',
    access: {needs: 'schedule'},
    table: 'classes',
    query: z.object({scope}),
  },
  'POST /classes/:id/restore': {
    summary:
      'Restore a cancelled class with its bookings; with `following`, its series carries on',
    access: {needs: 'schedule'},
    table: 'classes',
    repeat: 'harmless',
    body: z.object({scope}),
    response: classSession,
  },
  'POST /classes/:id/cancel': {
    summary:
      'Cancel this class, or end its series here; that leaves the classes that were held',
    access: {needs: 'schedule'},
    table: 'classes',
    repeat: 'harmless',
    body: z.object({scope, reason}),
    response: classSession,
  },
} as const satisfies RouteSpecs;
