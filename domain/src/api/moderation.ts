import {z} from 'zod';
import {listOf} from './fields';
import type {RouteSpecs} from './route';

export const moderationRoutes = {
  'PUT /me/reported-messages/:id': {
    summary:
      "Report a message or request that I received to the server's operator",
    access: 'signedIn',
  },
  'GET /me/blocks': {
    summary: 'The people that I have blocked',
    access: 'signedIn',
    response: listOf(z.object({userId: z.string(), name: z.string()})),
  },
  'PUT /me/blocks/:id': {
    summary: 'Block someone from one of my tribes, by their user id',
    access: 'signedIn',
  },
  'DELETE /me/blocks/:id': {summary: 'Unblock someone', access: 'signedIn'},
} as const satisfies RouteSpecs;
