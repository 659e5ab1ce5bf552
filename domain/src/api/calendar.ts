import {z} from 'zod';
import type {RouteSpecs} from './route';

const feed = z.object({url: z.string().nullable().describe('Null when off')});

export const calendarRoutes = {
  'GET /me/calendar': {
    summary: 'The private address of my booked classes as iCalendar',
    access: 'signedIn',
    response: feed,
  },
  'POST /me/calendar': {
    summary: 'Make a new address; the one before it stops working',
    access: 'signedIn',
    repeat: 'once',
    response: feed,
  },
  'DELETE /me/calendar': {summary: 'Turn the feed off', access: 'signedIn'},
} as const satisfies RouteSpecs;
