import {z} from 'zod';
import {PERMISSIONS} from '../permissions';
import {instant, listOf, someOf} from './fields';
import type {RouteSpecs} from './route';
import {permissions} from './tribes';

const staffInvite = z.object({
  id: z.string(),
  code: z.string(),
  permissions,
  expiresAt: instant,
});
export type StaffInvite = z.output<typeof staffInvite>;

const coinstructor = z.object({
  id: z.string().describe("The membership's id"),
  userId: z.string(),
  name: z.string(),
  permissions,
});
export type Coinstructor = z.output<typeof coinstructor>;

export const staffRoutes = {
  'GET /tribes/:id/staff': {
    summary: 'Co-instructors, and the invitations not yet used',
    access: {needs: 'owner'},
    table: 'tribes',
    response: listOf(coinstructor).extend({invites: z.array(staffInvite)}),
  },
  'POST /tribes/:id/staff-invites': {
    summary: 'Make a single-use code that carries the flags',
    access: {needs: 'owner'},
    table: 'tribes',
    repeat: 'once',
    body: z.object({permissions}),
    response: staffInvite,
    status: 201,
  },
  'DELETE /staff-invites/:id': {
    summary: 'Withdraw an invitation',
    access: {needs: 'owner'},
    table: 'staffInvites',
  },
  'PUT /memberships/:id/permissions': {
    summary: "Set a co-instructor's flags",
    access: {needs: 'owner'},
    table: 'memberships',
    body: z.object({permissions}),
  },
  'PATCH /memberships/:id/permissions': {
    summary: 'Change only the flags given',
    access: {needs: 'owner'},
    table: 'memberships',
    body: z.object({
      permissions: someOf(PERMISSIONS),
    }),
  },
  'DELETE /memberships/:id/permissions': {
    summary: 'Make a co-instructor a student',
    access: {needs: 'owner'},
    table: 'memberships',
  },
} as const satisfies RouteSpecs;
