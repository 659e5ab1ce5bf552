import {z} from 'zod';
import {PROFILE_SWITCHES} from '../publicProfile';
import {someOf} from './fields';
import type {RouteSpecs} from './route';

const switches = z.object({
  enabled: z.boolean(),
  showStreak: z.boolean().default(false),
  showTrophies: z.boolean().default(false),
  showMonthly: z.boolean().default(false),
  showAvatar: z.boolean().default(false),
});

const myPublicProfile = switches.extend({
  available: z
    .boolean()
    .describe('I have Elite, or am an active member of an Elite tribe'),
  url: z.string().nullable().describe('Null when off or not available'),
});
export type MyPublicProfile = z.output<typeof myPublicProfile>;

const publicView = z.object({
  name: z.string(),
  avatarId: z.string().nullable(),
  streak: z.object({current: z.int(), best: z.int()}).nullable(),
  trophies: z.array(z.object({code: z.string(), title: z.string()})).nullable(),
  month: z
    .object({id: z.string(), classes: z.int(), disciplines: z.int()})
    .nullable(),
});

export const publicProfileRoutes = {
  'GET /me/public-profile': {
    summary: "My public profile's switches and link",
    access: 'signedIn',
    response: myPublicProfile,
  },
  'PUT /me/public-profile': {
    summary:
      'Set the switches, and bring the figures up to now; off ends the link for good',
    access: 'signedIn',
    body: switches,
    response: myPublicProfile,
  },
  'PATCH /me/public-profile': {
    summary: 'The same, for only the switches given',
    access: 'signedIn',
    body: someOf(PROFILE_SWITCHES),
    response: myPublicProfile,
  },
  'POST /me/public-profile/link': {
    summary: 'Replace the link; the old one stops working',
    access: 'signedIn',
    repeat: 'once',
    response: myPublicProfile,
  },
  'POST /me/public-profile/refresh': {
    summary: 'Bring the figures up to now, as sharing does',
    access: 'signedIn',
    repeat: 'harmless',
  },
  'GET /me/public-profile/preview': {
    summary: 'What a stranger gets at my link; 404 when they get nothing',
    access: 'signedIn',
    response: publicView,
  },
  'GET /me/public-profile/picture': {
    summary: "My link's preview picture; 404 when off",
    access: 'signedIn',
    produces: 'image/png',
  },
  'GET /me/avatar': {
    summary: 'My avatar',
    access: 'signedIn',
    produces: 'image/jpeg',
  },
  'PUT /me/avatar': {
    summary: 'Set my avatar, cropped square and without metadata',
    access: 'signedIn',
    upload: 'photo',
    response: z.object({avatarId: z.string()}),
  },
  'DELETE /me/avatar': {summary: 'Remove my avatar', access: 'signedIn'},
} as const satisfies RouteSpecs;
