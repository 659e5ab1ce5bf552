import type {Permissions} from '@group-fitness/domain/permissions';
import type {Reply} from './http';
import {read, type Read} from './reads';
import {request} from './request';

export function staffQuery(id: string): Read<Reply<'GET /tribes/:id/staff'>> {
  return read('GET /tribes/:id/staff', {params: {id}});
}

export function inviteStaff(
  tribeId: string,
  id: string,
  permissions: Permissions,
): Promise<unknown> {
  return request('POST /tribes/:id/staff-invites', {
    params: {id: tribeId},
    id,
    body: {permissions},
  });
}

export function withdrawStaffInvite(id: string): Promise<void> {
  return request('DELETE /staff-invites/:id', {params: {id}});
}

export function changePermissions(
  id: string,
  permissions: Partial<Permissions>,
): Promise<void> {
  return request('PATCH /memberships/:id/permissions', {
    params: {id},
    body: {permissions},
  });
}

export function makeStudent(id: string): Promise<void> {
  return request('DELETE /memberships/:id/permissions', {params: {id}});
}
