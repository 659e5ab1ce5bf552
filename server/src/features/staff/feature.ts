import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {inviteStaff, listStaff, setPermissions, withdrawInvite} from './staff';

export function staffFeature({read, write}: Services): ServerFeature {
  const handlers: HandlersOf<'staff'> = {
    'GET /tribes/:id/staff': ({tribe, now}) => listStaff(read, tribe.id, now),
    'POST /tribes/:id/staff-invites': {
      first: (tx, call) =>
        inviteStaff(tx, call, call.id, call.body.permissions),
      again: 'sameAnswer',
    },
    'DELETE /staff-invites/:id': ({tribe, params}) =>
      write(tx => withdrawInvite(tx, tribe.id, params.id)),
    'PUT /memberships/:id/permissions': call =>
      write(tx =>
        setPermissions(tx, call, call.params.id, call.body.permissions),
      ),
    'PATCH /memberships/:id/permissions': call =>
      write(tx =>
        setPermissions(tx, call, call.params.id, call.body.permissions),
      ),
    'DELETE /memberships/:id/permissions': call =>
      write(tx => setPermissions(tx, call, call.params.id, null)),
  };
  return {handlers};
}
