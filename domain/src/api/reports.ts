import {z} from 'zod';
import {date} from './fields';
import type {RouteSpecs} from './route';

const tally = z.object({
  classes: z.int(),
  places: z.int(),
  checkIns: z.int(),
  noShows: z.int(),
});
export type Tally = z.output<typeof tally>;

const attendanceReport = z.object({
  from: z.string().describe('The first Monday'),
  total: tally,
  weeks: z.array(tally.extend({id: z.string()})),
  slots: z
    .array(tally.extend({discipline: z.string(), localStart: z.string()}))
    .describe('Classes by discipline, weekday and time, with the latest start'),
  noShows: z.array(
    z.object({userId: z.string(), name: z.string(), count: z.int()}),
  ),
});
export type AttendanceReport = z.output<typeof attendanceReport>;

export const reportsRoutes = {
  'GET /tribes/:id/attendance-report': {
    summary: "Students' attendance in the last 12 weeks, by week and by class",
    access: {needs: 'attendance'},
    table: 'tribes',
    response: attendanceReport,
  },
  'GET /tribes/:id/attendance-export': {
    summary: "Students' check-ins and no-shows as CSV",
    access: {needs: 'attendance'},
    table: 'tribes',
    query: z.object({
      from: date.optional().describe('Without it, from the first class'),
    }),
    produces: 'text/csv; charset=utf-8',
  },
} as const satisfies RouteSpecs;
