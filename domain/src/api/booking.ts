import type {RouteSpecs} from './route';
import {classSession} from './schedule';

export const bookingRoutes = {
  'POST /classes/:id/booking': {
    summary: 'Book a place; booking twice holds one',
    access: {needs: 'member'},
    table: 'classes',
    repeat: 'once',
    response: classSession,
    status: 201,
  },
  'DELETE /classes/:id/booking': {
    summary: 'Give up my place',
    access: {needs: 'member'},
    table: 'classes',
  },
  'POST /classes/:id/waitlist': {
    summary: 'Wait for a place; if one is free by now, it is booked',
    access: {needs: 'member'},
    table: 'classes',
    repeat: 'once',
    response: classSession,
    status: 201,
  },
  'DELETE /classes/:id/waitlist': {
    summary: 'Leave the waitlist',
    access: {needs: 'member'},
    table: 'classes',
  },
} as const satisfies RouteSpecs;
