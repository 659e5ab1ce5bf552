import {z} from 'zod';
import {limits} from '../limits';
import {ROLES} from '../permissions';
import {MAX_PENDING} from '../plans';
import {id, instant, line, listOf, pageQuery} from './fields';
import type {RouteSpecs} from './route';
import {membershipState} from './tribes';

const person = z.object({
  id: z.string().describe("The membership's id"),
  userId: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  joinedAt: instant.nullable(),
});
export type RosterEntry = z.output<typeof person>;

const member = person.extend({
  status: membershipState.shape.status,
  requestedAt: instant,
  lastAttendedAt: instant.nullable(),
  atRisk: z.boolean().nullable().describe('Null without Pro'),
});
export type Member = z.output<typeof member>;

export const memberRoutes = {
  'GET /tribes/:id/members': {
    summary:
      'Members by name; `atRisk` is the active students who have stopped coming (Pro)',
    access: {needs: 'members'},
    table: 'tribes',
    query: pageQuery.extend({
      status: z.enum(['active', 'pending', 'atRisk']).default('active'),
      search: line(limits.search).default(''),
    }),
    response: listOf(member).extend({
      activeCount: z.int(),
      pendingCount: z.int(),
      memberLimit: z.int(),
    }),
  },
  'GET /tribes/:id/roster': {
    summary: 'The name of every active member, for staff to choose from',
    access: {needs: 'staff'},
    table: 'tribes',
    response: listOf(person),
  },
  'POST /tribes/:id/approve-all': {
    summary: 'Approve those waiting, earliest first, while there is room',
    access: {needs: 'members'},
    table: 'tribes',
    repeat: 'once',
    body: z.object({
      membershipIds: z
        .array(id)
        .max(MAX_PENDING)
        .optional()
        .describe('Only these; everyone by default'),
    }),
    response: z.object({approved: z.int(), stillPending: z.int()}),
  },
  'GET /memberships/:id': {
    summary: "A member's record in this tribe",
    access: {needs: 'members'},
    table: 'memberships',
    response: member.extend({classesAttended: z.int(), noShows: z.int()}),
  },
  'GET /memberships/:id/attendance': {
    summary: 'The classes that a member attended in this tribe, latest first',
    access: {needs: 'members'},
    table: 'memberships',
    query: pageQuery,
    response: listOf(
      z.object({
        id: z.string(),
        discipline: z.string(),
        startsAt: instant,
        source: z.enum(['self', 'manual']),
        walkIn: z.boolean(),
      }),
    ),
  },
  'POST /memberships/:id/approve': {
    summary: 'Let someone in',
    access: {needs: 'members'},
    table: 'memberships',
    repeat: 'harmless',
    response: membershipState,
  },
  'POST /memberships/:id/reject': {
    summary: 'Turn someone down',
    access: {needs: 'members'},
    table: 'memberships',
    repeat: 'harmless',
    response: membershipState,
  },
  'DELETE /memberships/:id': {
    summary:
      'Leave, withdraw an application, or remove a member; only the owner removes staff',
    access: {needs: 'members', orSelf: true},
    table: 'memberships',
  },
} as const satisfies RouteSpecs;
