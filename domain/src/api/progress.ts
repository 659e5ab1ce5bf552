import {z} from 'zod';
import {limits} from '../limits';
import {TROPHIES} from '../trophies';
import {WORKOUT_MINUTES} from '../workouts';
import {
  date,
  id,
  instant,
  instantInput,
  line,
  month,
  wholeNumber,
} from './fields';
import type {RouteSpecs} from './route';

const weekId = z.string().describe('An ISO week, such as 2027-W01');

const entry = z.object({
  kind: z.enum(['class', 'workout']),
  id: z.string(),
  classId: z
    .string()
    .nullable()
    .describe('Null for a workout, and once the tribe is gone'),
  week: weekId,
  date: z.string(),
  discipline: z.string(),
  durationMin: z.int().nullable().describe('Of a workout'),
  standsFor: z
    .string()
    .nullable()
    .describe('The class that a workout was logged in place of'),
});
export type Entry = z.output<typeof entry>;

const weeks = z.object({
  entries: z.array(entry).describe('Oldest first'),
  goals: z.array(z.object({fromWeek: weekId, goal: z.int()})),
});

const monthSummary = z.object({
  id: z.string(),
  classes: z.int(),
  disciplines: z.int().describe('Of classes only'),
  workouts: z.int(),
});

const progress = z.object({
  streak: z.object({current: z.int(), best: z.int()}),
  week: z.object({id: weekId, count: z.int(), goal: z.int()}),
  month: monthSummary,
  trophies: z
    .array(
      z.object({
        code: z.enum(TROPHIES.map(({code}) => code)),
        unlockedAt: instant,
      }),
    )
    .describe('Those unlocked'),
  recent: weeks
    .extend({
      fromWeek: weekId,
      before: z
        .object({week: weekId, run: z.int(), best: z.int(), classes: z.int()})
        .nullable()
        .describe('The totals at the last active week before `fromWeek`'),
    })
    .describe('What a phone needs to work the figures out offline'),
});
export type Progress = z.output<typeof progress>;

const workoutDetails = z.object({
  date: date.describe('The day of `loggedAt`, or up to 7 days before'),
  discipline: line(limits.discipline),
  durationMin: wholeNumber(WORKOUT_MINUTES),
  loggedAt: instantInput
    .optional()
    .describe('When it was entered on the phone; now by default'),
});

const workout = z.object({
  id: z.string(),
  date: z.string(),
  discipline: z.string(),
  durationMin: z.int(),
});
export type Workout = z.output<typeof workout>;

export const progressRoutes = {
  'GET /me/progress': {
    summary: 'My streak, week, month and trophies',
    access: 'signedIn',
    response: progress,
  },
  'GET /me/progress/month': {
    summary:
      'A month’s summary, with the entries and goals of every week that touches it',
    access: 'signedIn',
    query: z.object({month}),
    response: weeks.extend({month: monthSummary}),
  },
  'POST /workouts': {
    summary: 'Log a workout; a repeat of the id changes nothing',
    access: 'signedIn',
    repeat: 'ownId',
    body: workoutDetails.extend({
      id,
      standsFor: id
        .optional()
        .describe(
          'A class whose check-in was refused. That class counts once: a check-in to it replaces the workout',
        ),
    }),
    response: workout,
    status: 201,
  },
  'PUT /workouts/:id': {
    summary: 'Correct a workout of mine; its date may also stay as it is',
    access: 'signedIn',
    body: workoutDetails,
    response: workout,
  },
  'DELETE /workouts/:id': {
    summary: 'Delete a workout of mine',
    access: 'signedIn',
  },
} as const satisfies RouteSpecs;
