import {OWNER} from './callers';

const invite = async ({tribe}) =>
  (
    await tribe.owner.post(`/tribes/${tribe.id}/staff-invites`, {
      permissions: {},
    })
  ).id;

export default {
  'GET /tribes/:id/staff': {allowed: OWNER},
  'POST /tribes/:id/staff-invites': {allowed: OWNER},
  'DELETE /staff-invites/:id': {allowed: OWNER, create: invite},
  'PUT /memberships/:id/permissions': {allowed: OWNER},
  'PATCH /memberships/:id/permissions': {allowed: OWNER},
  'DELETE /memberships/:id/permissions': {allowed: OWNER},
};
