import {wholeList} from '../../platform/database/paging';
import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {approve, approveAll, reject} from './approval';
import {endMembership} from './departure';
import {listAttended, listMembers, listRoster, readRecord} from './lists';

export function membersFeature({read, write}: Services): ServerFeature {
  const handlers: HandlersOf<'members'> = {
    'GET /tribes/:id/members': ({tribe, query, now}) =>
      listMembers(read, tribe, query, now),
    'GET /tribes/:id/roster': async ({tribe}) =>
      wholeList(await listRoster(read, tribe.id)),
    'POST /tribes/:id/approve-all': {
      first: (tx, {tribe, body}) =>
        approveAll(tx, tribe.id, body.membershipIds),
      again: 'sameAnswer',
    },
    'GET /memberships/:id': ({tribe, params, now}) =>
      readRecord(read, tribe, params.id, now),
    'GET /memberships/:id/attendance': ({params, query}) =>
      listAttended(read, params.id, query),
    'POST /memberships/:id/approve': ({tribe, params}) =>
      write(tx => approve(tx, tribe.id, params.id)),
    'POST /memberships/:id/reject': ({tribe, params}) =>
      write(tx => reject(tx, tribe.id, params.id)),
    'DELETE /memberships/:id': ({tribe, member, params}) =>
      write(tx => endMembership(tx, tribe.id, params.id, member)),
  };
  return {handlers};
}
