import {z} from 'zod';
import {REACTIONS} from '../checkIn';
import {limits} from '../limits';
import {id, instant, instantInput, line, listOf} from './fields';
import type {RouteSpecs} from './route';
import {classSession} from './schedule';

const person = z.object({
  userId: z.string(),
  name: z.string(),
  prefersNoPhotos: z.boolean(),
});

const attendee = person.extend({
  at: instant.describe('When they tapped, or when staff added them'),
  source: z.enum(['self', 'manual']),
  isStaff: z.boolean().describe('Listed, but in no count'),
  walkIn: z.boolean(),
  syncedLate: z.boolean(),
  unconfirmed: z
    .boolean()
    .describe(
      'A walk-in whose tap arrived after the window; sees no photos yet',
    ),
  firstClass: z.boolean(),
  milestone: z.int().nullable(),
  backAfterDays: z.int().nullable(),
});
export type Attendee = z.output<typeof attendee>;

const absentee = person.extend({lastAttendedAt: instant.nullable()});
export type Absentee = z.output<typeof absentee>;

const roll = listOf(attendee).extend({
  class: classSession,
  notIn: z.array(absentee).describe('Booked and not checked in'),
  waiting: z.array(person).describe('First in line first'),
  reactions: z.array(z.object({emoji: z.enum(REACTIONS), count: z.int()})),
});
export type Roll = z.output<typeof roll>;

const madeAt = instantInput
  .optional()
  .describe('When it was done on the phone; now by default');

export const attendanceRoutes = {
  'POST /classes/:id/check-ins': {
    summary: 'Check in; the window is judged by `at`',
    access: {needs: 'member', orFormerMember: true},
    table: 'classes',
    repeat: 'ownId',
    body: z.object({id: id.optional(), at: madeAt}),
    response: z.object({id: z.string(), at: instant}),
    status: 201,
  },
  'POST /classes/:id/check-ins/undo': {
    summary:
      'Take back the tap with this id, even one that has not arrived yet',
    access: {needs: 'member', orFormerMember: true},
    table: 'classes',
    repeat: 'ownId',
    body: z.object({id, at: madeAt}),
  },
  'PUT /classes/:id/reaction': {
    summary: 'Say how the class felt',
    access: {needs: 'member'},
    table: 'classes',
    body: z.object({emoji: z.enum(REACTIONS)}),
  },
  'GET /classes/:id/attendance': {
    summary:
      'Who came, latest first, and who is still expected; always one page',
    access: {needs: 'attendance'},
    table: 'classes',
    response: roll,
  },
  'POST /classes/:id/attendance-changes': {
    summary:
      'Add or remove a check-in by hand; a repeat of the id changes nothing',
    access: {needs: 'attendance', feature: 'manualAttendance'},
    table: 'classes',
    repeat: 'ownId',
    body: z.object({
      id: id.optional(),
      userId: id,
      action: z.enum(['add', 'remove']),
      reason: line(limits.reason),
      at: madeAt,
    }),
    response: z.object({id: z.string()}),
    status: 201,
  },
  'GET /classes/:id/attendance-changes': {
    summary: 'Who changed the list by hand, when and why, latest first',
    access: {needs: 'attendance', feature: 'manualAttendance'},
    table: 'classes',
    response: listOf(
      z.object({
        id: z.string(),
        name: z.string(),
        action: z.enum(['add', 'remove']),
        reason: z.string(),
        byName: z.string().nullable(),
        overruled: z
          .boolean()
          .describe('It arrived after a later act, and changed nothing'),
        at: instant,
      }),
    ),
  },
  'POST /classes/:id/attendance-confirmations': {
    summary: 'Confirm a late walk-in, which opens the photos to them',
    access: {needs: 'attendance'},
    table: 'classes',
    repeat: 'harmless',
    body: z.object({userId: id}),
  },
} as const satisfies RouteSpecs;
